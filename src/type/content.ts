import type { Arena, Game, Team } from '@contract/content';

/** The content as downloaded and cached. */
export type Content = { teams: Team[]; arenas: Arena[]; games: Game[] };

export type CachedContent = {
  content: Content;
  /** The server's `cursor`, sent back as `since`. Null when rows or fields are missing, so that the next refresh downloads everything. */
  cursor: string | null;
  /** The phone's time at the last successful refresh, in milliseconds. */
  syncedAt: number;
  /** The cache was damaged, or written by another version: it is refreshed at once. */
  outdated?: boolean;
};
