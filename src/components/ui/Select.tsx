import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/style/palette';
import { space } from '@/style/tokens';

import { inputStyles } from './Input';
import { Tap } from './Tap';
import { Text } from './Text';

const CHEVRON = 18;

type Props = {
  testID: string;
  label: string;
  value: string | null;
  placeholder: string;
  invalid: boolean;
  leading?: ReactNode;
  onPress: () => void;
};

/** Looks like an input and opens a picker. */
export function Select({
  label,
  value,
  placeholder,
  invalid,
  leading,
  ...tap
}: Props) {
  return (
    <Tap
      aria-label={`${label}: ${value ?? placeholder}`}
      style={[inputStyles.box, styles.choice, invalid && inputStyles.invalid]}
      {...tap}>
      {leading}
      <Text colour={value ? palette.ink : palette.muted} style={styles.value}>
        {value ?? placeholder}
      </Text>
      <View style={styles.chevron}>
        <ChevronDown size={CHEVRON} color={palette.muted} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.sm + CHEVRON + space.md,
  },
  chevron: { position: 'absolute', right: space.md },
  value: { flex: 1 },
});
