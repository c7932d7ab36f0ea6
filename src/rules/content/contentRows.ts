import type { z } from 'zod';

import { arenaSchema, gameSchema, teamSchema } from '@contract/content';

import type { Content } from '@/type/content';

export const CONTENT_KINDS = ['teams', 'arenas', 'games'] as const;

/** Rows from the server or the cache that have not been checked. */
export type UncheckedRows = Partial<Record<keyof Content, unknown[]>>;

export type CheckedRows = Content & { unreadable: unknown[] };

/** Every game of a team goes with it, so a damaged list of names does not cost the team. */
const tolerantTeamSchema = teamSchema.extend({
  aliases: teamSchema.shape.aliases.catch([]),
  formerNames: teamSchema.shape.formerNames.catch([]),
});

/** Gives rows the fields that they lack, and leaves out those that cannot be read. */
export function checkRows(rows: UncheckedRows): CheckedRows {
  const unreadable: unknown[] = [];
  const check = <Row>(
    unchecked: unknown[] = [],
    schema: z.ZodType<Row>,
    fallback = schema,
  ) =>
    unchecked.flatMap(row => {
      const { success, data } = schema.safeParse(row);
      if (success) {
        return [data];
      }
      unreadable.push(row);
      return fallback.safeParse(row).data ?? [];
    });
  return {
    teams: check<Content['teams'][number]>(
      rows.teams,
      teamSchema,
      tolerantTeamSchema,
    ),
    arenas: check(rows.arenas, arenaSchema),
    games: check(rows.games, gameSchema),
    unreadable,
  };
}

export const joinRows = (pieces: CheckedRows[]): CheckedRows => ({
  teams: pieces.flatMap(piece => piece.teams),
  arenas: pieces.flatMap(piece => piece.arenas),
  games: pieces.flatMap(piece => piece.games),
  unreadable: pieces.flatMap(piece => piece.unreadable),
});
