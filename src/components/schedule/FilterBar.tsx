import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SearchBox } from '@/components/ui/SearchBox';
import { Segmented } from '@/components/ui/Segmented';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useNames } from '@/hooks/useNames';
import { VIEWS } from '@/rules/schedule/scheduleFilters';
import { space } from '@/style/tokens';

import { FilterSheet, type FilterName } from './FilterSheet';
import { TeamDot } from './TeamDot';
import type { Browsing } from './useGameBrowsing';

export function FilterBar({ browsing }: { browsing: Browsing }) {
  const { t } = useTranslation();
  const names = useNames();
  const dates = useDateFormat();
  const [open, setOpen] = useState<FilterName | null>(null);
  const { filters, choose, search, setSearch, inCalendar } = browsing;
  const { season, month, competition } = filters;
  const dayInSeason = season && `${season.slice(0, 4)}-12-31`;
  const team = filters.team ? names.team(filters.team, dayInSeason) : null;

  const chip = (name: FilterName, value?: string | null, colour?: string) => (
    <Chip
      testID={`filter-${name}`}
      label={value ?? t(`schedule.filter.${name}`)}
      aria-label={`${t(`schedule.filter.${name}`)}: ${value ?? t(`schedule.all.${name}`)}`}
      selected={Boolean(value)}
      leading={colour ? <TeamDot colour={colour} /> : null}
      icon={ChevronDown}
      onPress={() => setOpen(name)}
    />
  );

  return (
    <View>
      <View style={styles.stack}>
        {search !== null && (
          <SearchBox
            autoFocus
            label={t('schedule.search')}
            query={search}
            onChange={setSearch}
          />
        )}
        {!inCalendar && (
          <Segmented
            label={t('schedule.filter.view')}
            options={VIEWS.map(value => ({
              value,
              label: t(`schedule.view.${value}`),
            }))}
            value={filters.view}
            onChange={view => choose({ view })}
          />
        )}
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}>
        {chip('team', team?.short, team?.colour)}
        {chip('season', season)}
        {chip('month', month && dates.shortMonth(month))}
        {chip(
          'competition',
          competition && t(`schedule.competition.${competition}`),
        )}
      </ScrollView>
      {open && (
        <FilterSheet
          name={open}
          filters={filters}
          dayInSeason={dayInSeason}
          onChoose={choice => {
            setOpen(null);
            choose(choice);
          }}
          onClose={() => setOpen(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.xs, paddingTop: space.xs, paddingHorizontal: space.lg },
  chips: { gap: 6, paddingHorizontal: space.lg, paddingVertical: 2 },
});
