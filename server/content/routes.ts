import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyInstance } from 'fastify';

import { contentReplySchema } from '../../contract/content';
import { Refusal } from '../errors';
import type { LiveContent } from './live';

const gunzip = promisify(zlib.gunzip);

export function serveContent(app: FastifyInstance, content: LiveContent): void {
  app.get<{ Querystring: { since?: unknown } }>(
    '/content',
    async ({ query, headers }, reply) => {
      const answer = await content.answer(cursorFrom(query.since));
      reply.headers({
        etag: answer.etag,
        vary: 'accept-encoding',
        'cache-control': 'public, no-cache',
      });
      if (headers['if-none-match']?.includes(answer.etag.slice(2))) {
        return reply.code(304).send();
      }
      reply.type('application/json; charset=utf-8');
      const accepted = headers['accept-encoding'] ?? '';
      const encoding = negotiate(accepted, ['br', 'gzip']);
      if (encoding !== 'br' && encoding !== 'gzip') return gunzip(answer.gzip);
      reply.header('content-encoding', encoding);
      return answer[encoding];
    },
  );
}

function cursorFrom(since: unknown): string | null {
  if (since === undefined || since === '') return null;
  const time = contentReplySchema.shape.cursor.safeParse(since);
  if (time.success) return new Date(time.data).toISOString();
  throw new Refusal(
    400,
    'since must be an ISO time, such as the cursor of an earlier reply',
  );
}
