import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';

import { StatsSection, type SectionProps } from './StatsSection';

type Props = SectionProps & {
  rows: { id: string; label: string; count: number }[];
};

export function BarList({ rows, ...section }: Props) {
  const { t } = useTranslation();
  const most = Math.max(...rows.map(({ count }) => count));
  return rows.length === 0 ? null : (
    <StatsSection {...section}>
      {rows.map(({ id, label, count }) => (
        <View key={id} accessible style={styles.row}>
          <View style={styles.words}>
            <Text style={styles.label}>{label}</Text>
            <Text variant="label">{t('stats.games', { count })}</Text>
          </View>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * count) / most}%` }]} />
          </View>
        </View>
      ))}
    </StatsSection>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs },
  words: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
  track: { borderRadius: radius.pill, backgroundColor: palette.mist },
  bar: { height: 8, borderRadius: radius.pill, backgroundColor: palette.green },
});
