import { memoize } from 'es-toolkit/function/memoize';

import {
  KNOWN_COMPETITIONS,
  type Arena,
  type Game,
  type Team,
} from '@contract/content';

import type { Content } from '@/type/content';
import { byId, compareText, groupBy } from '@/utils/collections';

/** The content, indexed. Every list of games is in playing order. */
export type Catalog = {
  teams: ReadonlyMap<string, Team>;
  arenas: ReadonlyMap<string, Arena>;
  games: ReadonlyMap<string, Game>;
  gamesByDay: ReadonlyMap<string, Game[]>;
  /** Oldest season first. */
  gamesBySeason: ReadonlyMap<string, Game[]>;
};

export const NO_CONTENT: Content = { teams: [], arenas: [], games: [] };

export function buildCatalog({ teams, arenas, games }: Content): Catalog {
  // Many games share a tip-off, and a sort asks for each several times.
  const timeOf = memoize(Date.parse);
  const byTipoff = (first: Game, second: Game) =>
    Number(second.timeKnown) - Number(first.timeKnown) ||
    (first.tipoff !== second.tipoff &&
      timeOf(first.tipoff) - timeOf(second.tipoff)) ||
    compareText(first.id, second.id);
  const days = groupBy(
    games.filter(game => KNOWN_COMPETITIONS.has(game.competition)),
    game => game.date,
  );
  const gamesByDay = new Map(
    [...days]
      .sort(([first], [second]) => compareText(first, second))
      .map(([day, sameDay]) => [day, sameDay.sort(byTipoff)]),
  );
  const ordered = [...gamesByDay.values()].flat();
  return {
    teams: byId(teams),
    arenas: byId(arenas),
    games: byId(ordered),
    gamesByDay,
    gamesBySeason: groupBy(ordered, game => game.season),
  };
}

export const EMPTY_CATALOG = buildCatalog(NO_CONTENT);
