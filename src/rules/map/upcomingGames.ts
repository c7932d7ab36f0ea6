import { difference } from 'es-toolkit/array/difference';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { Arena, Game } from '@contract/content';

import type { Catalog } from '@/rules/content/catalog';
import { findGames } from '@/rules/schedule/findGames';
import { NO_FILTERS } from '@/rules/schedule/scheduleFilters';
import { groupBy } from '@/utils/collections';

import type { Tally } from './progress';

/** From today on, at one arena or at any. */
export const upcomingGames = (
  catalog: Catalog,
  today: string,
  arena: string | null = null,
): Game[] =>
  findGames(catalog, { ...NO_FILTERS, view: 'upcoming', arena, today }).games;

export type ArenaToVisit = { arena: Arena; nextGameOn: string | undefined };

/** The arenas that a collection lacks, by their next game. Any with none come last. */
export function arenasToVisit(
  { arenas, visited }: Tally,
  catalog: Catalog,
  today: string,
): ArenaToVisit[] {
  const games = groupBy(
    upcomingGames(catalog, today).filter(game => game.status === 'scheduled'),
    game => game.arenaId,
  );
  const missing = difference(arenas, visited).map(arena => ({
    arena,
    nextGameOn: games.get(arena.id)?.[0]?.date,
  }));
  return sortBy(missing, [({ nextGameOn }) => nextGameOn ?? '9999']);
}
