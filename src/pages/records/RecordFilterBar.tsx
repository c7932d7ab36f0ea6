import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { seasonOf } from '@contract/season';

import { Chip, ChipRow } from '@/components/ui/Chip';
import type { RecordFilters } from '@/rules/records/recordFilters';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';
import type { GameRecord } from '@/type/logbook';
import { memoized } from '@/utils/collections';

type Props = {
  /** Their seasons are the ones offered. */
  records: GameRecord[];
  filters: RecordFilters;
  onChange: (filters: RecordFilters) => void;
};

const FILTER_NAMES = ['season', 'result', 'side'] as const;

const seasonsOf = memoized((records: GameRecord[]) => [
  ...new Set(records.map(record => seasonOf(record.gameDate))),
]);

/** A chip for each filter, which opens its choices in place. */
export function RecordFilterBar({ records, filters, onChange }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<keyof RecordFilters | null>(null);
  const all = { value: null, label: t('records.filter.all') };
  const choices = {
    season: seasonsOf(records).map(value => ({ value, label: value })),
    result: (['win', 'loss', 'draw'] as const).map(value => ({
      value,
      label: t(`result.${value}`),
    })),
    side: (['home', 'away'] as const).map(value => ({
      value,
      label: t(`records.filter.${value}`),
    })),
  };

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.edgeToEdge}
        contentContainerStyle={styles.chips}>
        {FILTER_NAMES.map(name => {
          const title = t(`records.filter.${name}`);
          const chosen =
            choices[name].find(({ value }) => value === filters[name])?.label ??
            filters[name];
          return (
            <Chip
              key={name}
              testID={`records-filter-${name}`}
              label={chosen ?? title}
              aria-label={`${title}: ${chosen ?? all.label}`}
              aria-expanded={open === name}
              selected={chosen !== null}
              icon={open === name ? ChevronUp : ChevronDown}
              onPress={() => setOpen(open === name ? null : name)}
            />
          );
        })}
      </ScrollView>
      {open && (
        <View
          role="radiogroup"
          aria-label={t(`records.filter.${open}`)}
          style={styles.choices}>
          <ChipRow>
            {[all, ...choices[open]].map(({ value, label }) => (
              <Chip
                key={label}
                role="radio"
                aria-checked={filters[open] === value}
                label={label}
                selected={filters[open] === value}
                onPress={() => {
                  onChange({ ...filters, [open]: value });
                  setOpen(null);
                }}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.lg },
  chips: { gap: 6, paddingHorizontal: space.lg },
  choices: {
    marginBottom: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.panel,
    backgroundColor: palette.paper,
  },
});
