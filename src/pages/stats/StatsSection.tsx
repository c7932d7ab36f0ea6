import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { palette } from '@/style/palette';
import { space } from '@/style/tokens';

export type SectionProps = {
  testID: string;
  title: string;
  /** How the figures are counted and what they leave out. False is skipped. */
  notes?: (string | false)[];
};

export function StatsSection({
  testID,
  title,
  notes = [],
  children,
}: SectionProps & { children: ReactNode }) {
  const small = notes.filter(Boolean).join('\n');
  return (
    <View testID={testID} style={styles.section}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
      {small !== '' && <Text variant="caption">{small}</Text>}
    </View>
  );
}

export function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.fact}>
      <Text variant="secondary">{label}</Text>
      <Text variant="strong" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingBottom: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.divider,
  },
  value: { flex: 1, textAlign: 'right' },
});
