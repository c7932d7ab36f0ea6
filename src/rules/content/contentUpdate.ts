import type { ContentReply, Game } from '@contract/content';

import type { Content } from '@/type/content';
import { byId } from '@/utils/collections';

import { NO_CONTENT } from './catalog';

function amended<Item extends { id: string }>(
  items: Item[],
  changed: Item[],
  removed: string[],
): Item[] {
  const kept = byId(items);
  removed.forEach(id => kept.delete(id));
  changed.forEach(item => kept.set(item.id, item));
  return [...kept.values()];
}

/** The content after a reply: the same object when the reply changes nothing. */
export function applyReply(cached: Content, reply: ContentReply): Content {
  const { teams, arenas, games, removed, complete } = reply;
  const changes = [teams, arenas, games, ...Object.values(removed)];
  if (!complete && changes.every(list => list.length === 0)) {
    return cached;
  }
  const base = complete ? NO_CONTENT : cached;
  return {
    teams: amended(base.teams, teams, removed.teams),
    arenas: amended(base.arenas, arenas, removed.arenas),
    games: amended(base.games, games, removed.games),
  };
}

/** A game whose team or arena the content does not hold. */
export function findDanglingGame(content: Content): Game | undefined {
  const teams = byId(content.teams);
  const arenas = byId(content.arenas);
  return content.games.find(
    game =>
      !teams.has(game.homeTeamId) ||
      !teams.has(game.awayTeamId) ||
      (game.arenaId !== null && !arenas.has(game.arenaId)),
  );
}

const REFRESH_AFTER_MS = 6 * 60 * 60 * 1000;

/** A last refresh in the future means that the phone's clock was put back. */
export const isRefreshDue = (syncedAt: number | null, now: number): boolean =>
  syncedAt === null || syncedAt > now || now - syncedAt > REFRESH_AFTER_MS;
