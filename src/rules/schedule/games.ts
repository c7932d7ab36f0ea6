import { type Arena, type Game, JAPAN_OFFSET } from '@contract/content';

import type { Catalog } from '@/rules/content/catalog';
import { sideOf, type Pairing } from '@/rules/records/result';
import { groupBy, memoized } from '@/utils/collections';
import { wallClock } from '@/utils/dates';

export type Score = { homeScore: number; awayScore: number };

/** Only a final game has a score to copy; a postponed one never does. */
export function officialScore(game: Game): Score | null {
  const { status, homeScore, awayScore } = game;
  return status === 'final' && homeScore !== null && awayScore !== null
    ? { homeScore, awayScore }
    : null;
}

/** `HH:mm` on the arena's clock, or null when the time is not known. */
export function tipoffClock(game: Game, catalog: Catalog): string | null {
  if (!game.timeKnown) {
    return null;
  }
  const offset =
    catalog.arenas.get(game.arenaId ?? '')?.utcOffset ?? JAPAN_OFFSET;
  return wallClock(Date.parse(game.tipoff), offset).slice(11);
}

export function calledOff(game: Game): 'postponed' | 'cancelled' | null {
  if (game.status !== 'postponed') {
    return null;
  }
  return game.cancelled ? 'cancelled' : 'postponed';
}

export const involves = (pairing: Pairing, teamId: string | null): boolean =>
  sideOf(pairing, teamId) !== null;

/** Whether two games are between the same teams, whichever way round. */
export const samePairing = (first: Pairing, second: Pairing): boolean =>
  first.homeTeamId !== first.awayTeamId &&
  involves(second, first.homeTeamId) &&
  involves(second, first.awayTeamId);

const gamesByHomeTeam = memoized((catalog: Catalog) =>
  groupBy(catalog.games.values(), game => game.homeTeamId),
);

/** Where a club usually plays at home: most games in that season first, then in any. */
export function usualArenaIds(
  catalog: Catalog,
  teamId: string,
  season: string,
): string[] {
  const hosted = groupBy(
    gamesByHomeTeam(catalog).get(teamId) ?? [],
    game => game.arenaId,
  );
  return [...catalog.arenas.values()]
    .filter(arena => hosted.has(arena.id) || arena.homeOf.includes(teamId))
    .map(({ id }) => {
      const games = hosted.get(id) ?? [];
      const inSeason = games.filter(game => game.season === season).length;
      return { id, inSeason, ever: games.length };
    })
    .sort((a, b) => b.inSeason - a.inSeason || b.ever - a.ever)
    .map(({ id }) => id);
}

/** Each club's home arenas, and the others in which it has hosted a regular league game. */
const arenasByHost = memoized((catalog: Catalog) => {
  const hosting = new Map<string, Set<Arena>>();
  const add = (teamId: string, arena: Arena) =>
    hosting.set(teamId, (hosting.get(teamId) ?? new Set<Arena>()).add(arena));
  for (const arena of catalog.arenas.values()) {
    arena.homeOf.forEach(teamId => add(teamId, arena));
  }
  for (const { stage, arenaId, homeTeamId } of catalog.games.values()) {
    const arena = stage === 'regular' && catalog.arenas.get(arenaId ?? '');
    if (arena) {
      add(homeTeamId, arena);
    }
  }
  return hosting;
});

/** Where a game may have been played: its arena or, when none is listed, one of its home club's. */
export function possibleArenas(game: Game, catalog: Catalog): Arena[] {
  const listed = catalog.arenas.get(game.arenaId ?? '');
  return listed
    ? [listed]
    : [...(arenasByHost(catalog).get(game.homeTeamId) ?? [])];
}
