import { chunk } from 'es-toolkit/array/chunk';
import { delay } from 'es-toolkit/promise/delay';
import { z } from 'zod';

import { contentReplySchema } from '@contract/content';

import {
  checkRows,
  CONTENT_KINDS,
  joinRows,
} from '@/rules/content/contentRows';
import type { ContentUpdate } from '@/rules/content/contentUpdate';

import { ApiError, request } from './client';

const ROWS_PER_PIECE = 500;

const unchecked = z.custom<unknown[]>(Array.isArray);

const replySchema = contentReplySchema.extend({
  teams: unchecked,
  arenas: unchecked,
  games: unchecked,
});

/** What changed after `since`, or everything. A bad row costs only itself. */
export async function fetchContent(since?: string): Promise<ContentUpdate> {
  const reply = await request(
    { url: '/content', params: { since } },
    replySchema,
  );
  const pieces = [];
  for (const kind of CONTENT_KINDS) {
    for (const rows of chunk(reply[kind], ROWS_PER_PIECE)) {
      // Taps are answered between the pieces.
      await delay(0);
      pieces.push(checkRows({ [kind]: rows }));
    }
  }
  const rows = joinRows(pieces);
  if (
    rows.unreadable.length > 0 &&
    CONTENT_KINDS.every(kind => rows[kind].length === 0)
  ) {
    throw new ApiError('malformed', 'No row could be read.');
  }
  return { ...reply, ...rows };
}
