import { useMemo, useState } from 'react';

import { seasonOf } from '@contract/season';

import { useToday } from '@/hooks/useToday';
import { BLANK_FORM } from '@/rules/records/recordForm';
import { recordsByArena } from '@/rules/records/records';
import { findGames, type GameQuery } from '@/rules/schedule/findGames';
import { suggestGames } from '@/rules/schedule/rankGames';
import {
  withFilter,
  type ScheduleFilters,
} from '@/rules/schedule/scheduleFilters';
import { FIRST_PAGE } from '@/rules/schedule/scheduleRows';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import { useSettings } from '@/stores/settings';
import { monthOf } from '@/utils/dates';

/** The search, the calendar and the games that they and the filters leave. */
export function useGameBrowsing(
  filters: ScheduleFilters,
  onFilters: (filters: ScheduleFilters) => void,
) {
  const today = useToday();
  const catalog = useContent(state => state.catalog);
  const favouriteTeamId = useSettings(settings => settings.favouriteTeamId);
  // Null while the search box is closed.
  const [search, setSearch] = useState<string | null>(null);
  const text = (search ?? '').trim();
  const [inCalendar, setInCalendar] = useState(false);
  const [tappedDay, setTappedDay] = useState<string | null>(null);

  const query = useMemo((): GameQuery => {
    const listed = { ...filters, text, today };
    if (!inCalendar) {
      return listed;
    }
    // A calendar shows a whole month, on both sides of today.
    const month =
      filters.month ??
      monthOf(findGames(catalog, listed, 1).games[0]?.date ?? today);
    return { ...listed, view: null, month, season: seasonOf(month) };
  }, [filters, text, today, inCalendar, catalog]);
  const day =
    inCalendar && tappedDay && monthOf(tappedDay) === query.month
      ? tappedDay
      : null;

  const listKey = JSON.stringify({ ...query, today: null });
  const [page, setPage] = useState({ listKey, enough: FIRST_PAGE });
  const enough = page.listKey === listKey ? page.enough : FIRST_PAGE;
  const found = useMemo(
    // A month is read whole, for the calendar's marks and to open at any of its days.
    () => findGames(catalog, query, query.month ? Infinity : enough),
    [catalog, query, enough],
  );
  // Only a calendar day is ranked, so a save leaves the plain list alone.
  const visitedArenas = useLogbook(({ records }) =>
    day ? recordsByArena(records) : null,
  );
  const games = useMemo(
    () =>
      day && visitedArenas
        ? suggestGames({ ...BLANK_FORM, gameDate: day }, catalog, {
            favouriteTeamId,
            visitedArenas,
          }).filter(game => found.games.includes(game))
        : found.games,
    [day, found, catalog, favouriteTeamId, visitedArenas],
  );

  return {
    filters,
    choose: (choice: Partial<ScheduleFilters>) =>
      onFilters(withFilter(filters, choice, catalog, today)),
    search,
    setSearch,
    inCalendar,
    setInCalendar,
    day,
    toggleDay: (tapped: string) => setTappedDay(tapped === day ? null : tapped),
    query,
    /** Changes when the fan asks for another list, and not when the same one is refreshed. */
    listKey,
    /** Before a day of the calendar narrows them. */
    found: found.games,
    games,
    showMore: () =>
      found.more && setPage({ listKey, enough: found.games.length * 4 }),
  };
}

export type Browsing = ReturnType<typeof useGameBrowsing>;
