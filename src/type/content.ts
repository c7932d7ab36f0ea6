import type { Arena, Game, Team } from '@contract/content';

/** The content as downloaded and cached. */
export type Content = { teams: Team[]; arenas: Arena[]; games: Game[] };

export type CachedContent = {
  content: Content;
  /** The server's `cursor`, sent back as `since`. */
  cursor: string;
  /** The phone's time at the last successful refresh, in milliseconds. */
  syncedAt: number;
};
