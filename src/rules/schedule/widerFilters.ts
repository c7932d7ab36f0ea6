import { seasonOf } from '@contract/season';

import type { Catalog } from '@/rules/content/catalog';
import { memoized } from '@/utils/collections';
import { monthOf } from '@/utils/dates';

import {
  VIEWS,
  type GameFilters,
  type GameQuery,
  type ScheduleView,
} from './findGames';
import {
  firstGame,
  nearestGame,
  NO_FILTERS,
  otherView,
  type ScheduleFilters,
} from './scheduleFilters';

// The ways out of an empty list. A query with no view is a calendar's.

export const inMonth = (month: string) => ({ month, season: seasonOf(month) });

/** The month nearest to a calendar's that has one of its games. */
function nearestMonth(catalog: Catalog, query: GameQuery): string | undefined {
  const nearest = nearestGame(catalog, {
    ...query,
    month: null,
    season: null,
    today: `${query.month}-15`,
  });
  return nearest && monthOf(nearest.game.date);
}

/** Moves a search that finds nothing to the view, or the calendar's month, that has its games. */
export function followSearch(catalog: Catalog, query: GameQuery): GameQuery {
  if (!query.terms?.length || firstGame(catalog, query)) {
    return query;
  }
  if (query.view === null) {
    const month = nearestMonth(catalog, query);
    return month ? { ...query, ...inMonth(month) } : query;
  }
  const turned = { ...query, view: otherView(query.view) };
  return !query.selecting && firstGame(catalog, turned) ? turned : query;
}

const CLEARED = {
  month: { month: null },
  season: { season: null, month: null },
  team: { team: null, side: null },
  side: { side: null },
  arena: { arena: null },
  competition: { competition: null },
} as const;

type Suggestion = {
  name: keyof typeof CLEARED | ScheduleView | 'otherMonth' | 'all';
  choice: Partial<ScheduleFilters>;
};

/** The choices that would give an empty list games: each filter that would do alone, or else all at once. */
export function suggestWiderFilters(
  catalog: Catalog,
  query: GameQuery,
): Suggestion[] {
  const helps = ({ choice }: Suggestion) =>
    firstGame(catalog, { ...query, ...choice }) !== undefined;
  const cleared = (names: (keyof typeof CLEARED)[]) =>
    names
      .filter(name => query[name])
      .map(name => ({ name, choice: CLEARED[name] }));
  const others = cleared(['team', 'side', 'arena', 'competition']);
  const { view: _, ...none } = NO_FILTERS;

  if (query.view === null) {
    const inItsMonth = ({ name, choice }: Suggestion) => {
      const wider = { ...query, ...choice, month: query.month };
      const month = firstGame(catalog, wider)
        ? query.month
        : nearestMonth(catalog, wider);
      return month ? { name, choice: { ...choice, ...inMonth(month) } } : [];
    };
    const alone = [
      { name: 'otherMonth' as const, choice: {} },
      ...others,
    ].flatMap(inItsMonth);
    return alone.length > 0
      ? alone
      : [{ name: 'all' as const, choice: none }].flatMap(inItsMonth);
  }

  // Only played games can be selected.
  const views = query.selecting ? (['finished'] as const) : VIEWS;
  const together = views
    .map((view): Suggestion => ({ name: 'all', choice: { ...none, view } }))
    .findLast(helps);
  if (!together) {
    return [];
  }
  const alone = [
    ...views
      .filter(view => view !== query.view)
      .map(view => ({ name: view, choice: { view } })),
    ...cleared(['month', 'season']),
    ...others,
  ].filter(helps);
  return alone.length > 0 ? alone : [together];
}

/** A server with no league schedule still has the finals and the cups. */
const clubsWithSchedule = memoized(
  ({ games }: Catalog) =>
    new Set(
      [...games.values()]
        .filter(
          ({ competition, stage = 'regular' }) =>
            competition === 'league' && stage === 'regular',
        )
        .flatMap(game => [game.homeTeamId, game.awayTeamId]),
    ),
);

/** Whether the filters ask for league games that the server does not have: a club's, or anyone's. */
export function lacksSchedule(
  catalog: Catalog,
  { team, competition }: GameFilters,
): boolean {
  const league = catalog.teams.get(team ?? '')?.league;
  if (
    (competition ?? 'league') !== 'league' ||
    league === 'national' ||
    league === 'guest'
  ) {
    return false;
  }
  const clubs = clubsWithSchedule(catalog);
  return team ? !clubs.has(team) : clubs.size === 0;
}
