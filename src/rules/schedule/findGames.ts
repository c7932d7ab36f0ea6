import { compact } from 'es-toolkit/array/compact';

import type { Game } from '@contract/content';

import type { Catalog } from '@/rules/content/catalog';
import { gameTest, meaningsOf, type GameTerm } from '@/rules/search/gameSearch';
import type { Side } from '@/type/logbook';
import { memoized } from '@/utils/collections';

import { daysToSearch, teamGamesByDay } from './gameDays';
import { officialScore } from './games';

export const VIEWS = ['upcoming', 'finished'] as const;
export const COMPETITIONS = ['league', 'cup', 'national'] as const;

/** In place of an arena's id: every arena that the fan has no record at. */
export const UNVISITED = 'unvisited';

export type ScheduleView = (typeof VIEWS)[number];

/** Null leaves a filter open. */
export type GameFilters = {
  view: ScheduleView | null;
  season: string | null;
  /** `YYYY-MM`. */
  month: string | null;
  team: string | null;
  /** Of `team`. */
  side: Side | null;
  arena: string | null;
  competition: (typeof COMPETITIONS)[number] | null;
};

export type GameQuery = GameFilters & {
  today: string;
  /** The search, as `readGameSearch` reads it. */
  terms?: GameTerm[];
  /** Whose home and away a search means, when no team is chosen or named. */
  favouriteTeamId?: string | null;
  visitedArenas?: { has: (arenaId: string) => boolean } | null;
  /** While the fan selects games, today's count as finished before they have a result. */
  selecting?: boolean;
};

const latestFirst = memoized((days: string[]) => [...days].reverse());

/** One test for each filter that is set, and each term but the dates. */
function gameTests(query: GameQuery): ((game: Game) => unknown)[] {
  const { season, team, side, arena, competition, terms = [] } = query;
  const viewers = [[team], meaningsOf(terms, 'team'), [query.favouriteTeamId]]
    .map(ids => compact(ids))
    .find(ids => ids.length > 0);
  return compact([
    season && ((game: Game) => game.season === season),
    team &&
      ((game: Game) =>
        (game.homeTeamId === team && side !== 'away') ||
        (game.awayTeamId === team && side !== 'home')),
    arena &&
      (({ arenaId }: Game) =>
        arena === UNVISITED
          ? arenaId && !query.visitedArenas?.has(arenaId)
          : arenaId === arena),
    competition && ((game: Game) => game.competition === competition),
    ...terms
      .filter(term => meaningsOf([term], 'period').length === 0)
      .map(term => gameTest(term, viewers ?? [])),
  ]);
}

/**
 * The games that pass every filter and meet every term, nearest to today
 * first; without a view, in playing order. It stops after the day on which it
 * has `enough`, and `more` says whether it left any unread.
 */
export function findGames(
  catalog: Catalog,
  query: GameQuery,
  enough = Infinity,
): { games: Game[]; more: boolean } {
  const found: Game[] = [];
  const { view, month, team, terms, today } = query;
  const finished = view === 'finished';
  const days = daysToSearch(catalog, terms);
  // Only a search has built the index of each team's games.
  const gamesByDay =
    team && terms?.length ? teamGamesByDay(catalog, team) : catalog.gamesByDay;
  const tests = gameTests(query);
  for (const day of finished ? latestFirst(days) : days) {
    const games = gamesByDay.get(day);
    if (
      !games ||
      (finished ? day > today : view && day < today) ||
      (month && !day.startsWith(month))
    ) {
      continue;
    }
    if (found.length >= enough) {
      return { games: found, more: true };
    }
    const unfinished = finished && day === today && !query.selecting;
    found.push(
      ...tests.reduce(
        (left: Game[], test) => left.filter(test),
        unfinished ? games.filter(officialScore) : games,
      ),
    );
  }
  return { games: found, more: false };
}
