import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/style/palette';
import { space } from '@/style/tokens';

import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

type Props = TapProps & {
  label: string;
  detail?: string;
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
};

export function ListRow({
  label,
  detail,
  leading,
  trailing = <ChevronRight size={20} color={palette.muted} />,
  style,
  ...rest
}: Props) {
  return (
    <Tap style={[styles.row, style]} {...rest}>
      {leading}
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {detail ? <Text variant="secondary">{detail}</Text> : null}
      </View>
      {trailing}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 60,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.divider,
  },
  words: { flex: 1 },
});
