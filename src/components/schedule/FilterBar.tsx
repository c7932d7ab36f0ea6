import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SearchBox } from '@/components/ui/SearchBox';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useNames } from '@/hooks/useNames';
import { UNVISITED } from '@/rules/schedule/findGames';
import type { ScheduleFilters } from '@/rules/schedule/scheduleFilters';
import { space, TOUCH_TARGET } from '@/style/tokens';
import type { Side } from '@/type/logbook';

import { FilterSheet, type FilterName } from './FilterSheet';
import { TeamDot } from './TeamDot';
import type { Browsing } from './useGameBrowsing';
import { ViewSwitch } from './ViewButtons';

type Props = { browsing: Browsing; viewInHeader?: boolean };

export function FilterBar({ browsing, viewInHeader }: Props) {
  const { t } = useTranslation();
  const names = useNames();
  const dates = useDateFormat();
  const [open, setOpen] = useState<FilterName | null>(null);
  // Home and away need a team. Without one, the side waits while the fan picks it.
  const [waitingSide, setWaitingSide] = useState<Side | null>(null);
  const { filters, choose, search, setSearch, viewer } = browsing;
  const { side, arena, competition } = filters;
  // A search can lead the calendar away from the chosen month.
  const season = filters.season && browsing.query.season;
  const month = filters.month && browsing.query.month;
  const dayInSeason = season && `${season.slice(0, 4)}-12-31`;
  const team = filters.team ? names.team(filters.team, dayInSeason) : null;

  const unvisited = arena === UNVISITED;

  // A link can set the arena, whose chip starts beyond the screen's edge.
  const chips = useRef<ScrollView>(null);
  const revealed = useRef<string>(null);
  function revealArena({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (arena && arena !== revealed.current) {
      chips.current?.scrollTo({ x: layout.x - TOUCH_TARGET, animated: false });
    }
    revealed.current = arena;
  }

  function close() {
    setOpen(null);
    setWaitingSide(null);
  }

  function apply(choice: Partial<ScheduleFilters>) {
    if (choice.side && !viewer) {
      setWaitingSide(choice.side);
      setOpen('team');
      return;
    }
    close();
    choose({
      ...(choice.side && { team: viewer }),
      ...(waitingSide && { side: waitingSide }),
      ...choice,
    });
  }

  const chip = (name: FilterName, value?: string | null, colour?: string) => (
    <Chip
      testID={`filter-${name}`}
      label={value ?? t(`schedule.filter.${name}`)}
      aria-label={`${t(`schedule.filter.${name}`)}: ${value ?? t(`schedule.all.${name}`)}`}
      selected={Boolean(value)}
      leading={colour ? <TeamDot colour={colour} /> : null}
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
        {!viewInHeader && <ViewSwitch browsing={browsing} />}
      </View>
      <ScrollView
        ref={chips}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}>
        {chip('team', team?.short, team?.colour)}
        {chip('side', side && t(`schedule.side.${side}`))}
        {chip('season', season)}
        {chip('month', month && dates.shortMonth(month))}
        <View onLayout={revealArena}>
          {chip('arena', arena && !unvisited ? names.arena(arena) : null)}
        </View>
        <Chip
          testID="filter-unvisited"
          role="checkbox"
          aria-checked={unvisited}
          aria-label={t('schedule.unvisited')}
          label={`☆ ${t('schedule.unvisited')}`}
          selected={unvisited}
          onPress={() => choose({ arena: unvisited ? null : UNVISITED })}
        />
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
          onChoose={apply}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.xs, paddingTop: space.xs, paddingHorizontal: space.lg },
  chips: { gap: 6, paddingHorizontal: space.lg, paddingVertical: 2 },
});
