import { z } from 'zod';

import type { ContentReply } from '@contract/content';

import type { CachedContent, Content } from '@/type/content';
import { byId } from '@/utils/collections';

import type { CheckedRows } from './contentRows';

export type ContentUpdate = ContentReply & CheckedRows;

const idOf = (row: unknown) =>
  z.object({ id: z.string() }).safeParse(row).data?.id;

/**
 * The content after an update: the same object when nothing changes. It is not
 * `whole` if a row had to be left out or kept as it was.
 */
export function applyUpdate(
  cached: Content,
  update: ContentUpdate,
): { content: Content; whole: boolean } {
  const { teams, arenas, games, removed, complete, unreadable } = update;
  const changes = [teams, arenas, games, ...Object.values(removed)];
  if (!complete && changes.every(list => list.length === 0)) {
    return { content: cached, whole: true };
  }

  // A cached row stays if its successor is unreadable, or if a game still names it.
  const needed = new Set<string | null | undefined>(unreadable.map(idOf));
  function amend<Row extends { id: string }>(
    rows: Row[],
    changed: Row[],
    removedIds: string[],
  ): Row[] {
    const gone = new Set(removedIds);
    const replaced = byId(changed);
    const stays = ({ id }: Row) =>
      !replaced.has(id) && (needed.has(id) || !(complete || gone.has(id)));
    return [...rows.filter(stays), ...replaced.values()];
  }

  const listed = amend(cached.games, games, removed.games);
  for (const game of listed) {
    needed.add(game.homeTeamId).add(game.awayTeamId).add(game.arenaId);
  }
  const content = withKnownNames({
    teams: amend(cached.teams, teams, removed.teams),
    arenas: amend(cached.arenas, arenas, removed.arenas),
    games: listed,
  });
  return {
    content,
    whole: unreadable.length === 0 && content.games === listed,
  };
}

/** Leaves out the games of unknown teams. A game at an unknown arena stays, without one. */
export function withKnownNames({ teams, arenas, games }: Content): Content {
  const teamIds = new Set(teams.map(team => team.id));
  const arenaIds = new Set([null, ...arenas.map(arena => arena.id)]);
  const playable = games.filter(
    game => teamIds.has(game.homeTeamId) && teamIds.has(game.awayTeamId),
  );
  const sound =
    playable.length === games.length &&
    games.every(game => arenaIds.has(game.arenaId));
  return {
    teams,
    arenas,
    games: sound
      ? games
      : playable.map(game =>
          arenaIds.has(game.arenaId) ? game : { ...game, arenaId: null },
        ),
  };
}

const MANY_GAMES = 500;
const GRACE_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * Whether a reply looks like that of a server started on an empty store by mistake.
 * A deliberate removal arrives as a delta, or is still there after a month.
 */
export const losesTheSchedule = (
  { content, syncedAt }: CachedContent,
  { complete, games }: ContentUpdate,
  now: number,
): boolean =>
  complete === true &&
  content.games.length - games.length > Math.max(MANY_GAMES, games.length) &&
  now - syncedAt < GRACE_MS;
