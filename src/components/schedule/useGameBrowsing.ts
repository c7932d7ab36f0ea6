import { useEffect, useMemo, useState } from 'react';

import { useToday } from '@/hooks/useToday';
import { BLANK_FORM } from '@/rules/records/recordForm';
import { recordsByArena } from '@/rules/records/records';
import {
  findGames,
  UNVISITED,
  type GameQuery,
} from '@/rules/schedule/findGames';
import { gameIndex } from '@/rules/schedule/gameDays';
import { suggestGames } from '@/rules/schedule/rankGames';
import {
  firstGame,
  withFilter,
  type ScheduleFilters,
} from '@/rules/schedule/scheduleFilters';
import { FIRST_PAGE } from '@/rules/schedule/scheduleRows';
import { followSearch, inMonth } from '@/rules/schedule/widerFilters';
import { gameSubjects, readGameSearch } from '@/rules/search/gameSearch';
import { nearestNames } from '@/rules/search/terms';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import { useSettings } from '@/stores/settings';
import { monthOf } from '@/utils/dates';

/** The search, the calendar and the games that they and the filters leave. */
export function useGameBrowsing(
  filters: ScheduleFilters,
  onFilters: (filters: ScheduleFilters) => void,
  selecting = false,
) {
  const today = useToday();
  const catalog = useContent(state => state.catalog);
  const favouriteTeamId = useSettings(settings => settings.favouriteTeamId);
  // Null while the search box is closed.
  const [search, setSearch] = useState<string | null>(null);
  const text = (search ?? '').trim();
  const terms = useMemo(() => readGameSearch(text, catalog), [text, catalog]);
  const searching = search !== null;
  // The search is prepared while the keyboard rises, so that the first keystroke is quick.
  useEffect(() => {
    if (searching) {
      gameSubjects(catalog);
      gameIndex(catalog);
    }
  }, [searching, catalog]);
  // The list follows a search to its games, until the fan picks a view or a month.
  const [following, setFollowing] = useState(true);
  const [inCalendar, setInCalendar] = useState(false);
  const [tappedDay, setTappedDay] = useState<string | null>(null);
  // Read only where it is used, so that a save leaves the plain list alone.
  const visitedArenas = useLogbook(({ records }) =>
    inCalendar || filters.arena === UNVISITED ? recordsByArena(records) : null,
  );

  const query = useMemo(() => {
    let asked: GameQuery = {
      ...filters,
      view: selecting ? 'finished' : filters.view,
      today,
      terms,
      favouriteTeamId,
      visitedArenas,
      selecting,
    };
    if (inCalendar) {
      // A calendar shows a whole month, on both sides of today.
      const month =
        filters.month ?? monthOf(firstGame(catalog, asked)?.date ?? today);
      asked = { ...asked, ...inMonth(month), view: null };
    }
    return following ? followSearch(catalog, asked) : asked;
  }, [
    filters,
    selecting,
    today,
    terms,
    favouriteTeamId,
    visitedArenas,
    inCalendar,
    following,
    catalog,
  ]);
  const day =
    inCalendar && tappedDay && monthOf(tappedDay) === query.month
      ? tappedDay
      : null;

  const listKey = JSON.stringify([filters, text, query.view]);
  const [page, setPage] = useState({ listKey, enough: FIRST_PAGE });
  const enough = page.listKey === listKey ? page.enough : FIRST_PAGE;
  const found = useMemo(
    // A month is read whole, for the calendar's marks and to open at any of its days.
    () => findGames(catalog, query, query.month ? Infinity : enough),
    [catalog, query, enough],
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
    choose(choice: Partial<ScheduleFilters>) {
      setFollowing(!choice.view && !(inCalendar && choice.month));
      onFilters(withFilter(filters, choice, catalog, today));
    },
    /** The team from whose side games are home or away. */
    viewer: filters.team ?? favouriteTeamId,
    search,
    setSearch(typed: string | null) {
      setFollowing(true);
      setSearch(typed);
    },
    nearest: nearestNames(terms),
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
