import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { newestFirst } from '@/rules/records/records';
import { seasonsOf } from '@/rules/stats/stats';
import { useLogbook } from '@/stores/logbook';
import { space } from '@/style/tokens';

/** The seasons that have a record. A wanted season that has none falls back to all time, which is null. */
export function usePeriod(wanted: string | null | undefined) {
  const records = useLogbook(logbook => newestFirst(logbook.records));
  const seasons = useMemo(() => seasonsOf(records), [records]);
  return { seasons, season: seasons.find(one => one === wanted) ?? null };
}

type Props = ReturnType<typeof usePeriod> & {
  onChange: (season: string | null) => void;
};

export function PeriodChips({ seasons, season, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <ChipStrip role="radiogroup" aria-label={t('stats.period')}>
      {[null, ...seasons].map(option => (
        <Chip
          key={option ?? 'all'}
          role="radio"
          aria-checked={option === season}
          selected={option === season}
          label={option ?? t('stats.allTime')}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipStrip>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipStrip({ children, ...group }: ViewProps) {
  return (
    <View {...group}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: 2 },
});
