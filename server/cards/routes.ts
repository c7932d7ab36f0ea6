import { randomBytes } from 'node:crypto';

import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import {
  type CardReply,
  PAGE_PREFIX,
  SHARE_ID_HEADER,
  shareIdSchema,
} from '../../contract/cards';
import { type BlobStore, StoreError } from '../blobs/store';
import { Refusal } from '../errors';
import { renderImages } from './images';
import { cardPage, NOTICES, pagePolicy } from './page';
import { findCard, revokeCard, saveCard, slugOf } from './shelf';
import { readUpload } from './upload';

/** Bounds the memory that uploads hold while they arrive and wait their turn. */
export const MAX_UPLOADS_AT_ONCE = 64;
/** Each revocation stores a marker, so it is limited too, but with room to clear a long list. */
const REVOCATIONS_PER_UPLOAD = 10;

const STATUS = { removed: 410, unknown: 404, unavailable: 503 };

type Options = {
  store: BlobStore;
  uploadsPerMinute: number;
  publicUrl: () => string;
};

export async function cardRoutes(
  app: FastifyInstance,
  { store, uploadsPerMinute, publicUrl }: Options,
): Promise<void> {
  // Any other body is left unread, for the route to refuse or ignore.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', async () => undefined);
  await app.register(multipart);
  await app.register(rateLimit, {
    global: false,
    timeWindow: 60_000,
    errorResponseBuilder: (_request, { after }) =>
      new Refusal(429, `too many requests: try again in ${after}`),
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({
      // A revoked card must not outlive its link in any cache.
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex, noarchive',
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
      'content-security-policy': pagePolicy(publicUrl()),
    });
  });

  const urlOf = (slug: string) => `${publicUrl()}${PAGE_PREFIX}${slug}`;
  const perMinute = (max: number) => ({ config: { rateLimit: { max } } });
  let uploads = 0;

  app.post(
    '/cards',
    perMinute(uploadsPerMinute),
    async (request, reply): Promise<CardReply> => {
      const shareId = checkedShareId(
        request.headers[SHARE_ID_HEADER] ?? randomBytes(32).toString('hex'),
      );
      if (uploads >= MAX_UPLOADS_AT_ONCE) {
        reply.header('retry-after', 1);
        throw new Refusal(429, 'the server is busy with other uploads');
      }
      const slug = slugOf(shareId);
      uploads += 1;
      try {
        const { fields, image } = await readUpload(request);
        const images = await renderImages(
          image,
          () => request.socket.destroyed,
        );
        if (!(await saveCard(store, slug, { ...fields, ...images }))) {
          throw new Refusal(410, 'this shareId was revoked: use a new one');
        }
      } finally {
        uploads -= 1;
      }
      reply.code(201);
      return { shareId, url: urlOf(slug) };
    },
  );

  app.delete<{ Params: { shareId: string } }>(
    '/cards/:shareId',
    perMinute(uploadsPerMinute * REVOCATIONS_PER_UPLOAD),
    async ({ params }, reply) => {
      await revokeCard(store, slugOf(checkedShareId(params.shareId)));
      return reply.code(204).send();
    },
  );

  for (const part of ['page', 'card', 'preview'] as const) {
    app.get<{ Params: { slug: string } }>(
      `${PAGE_PREFIX}:slug${part === 'page' ? '' : `/${part}.jpg`}`,
      async ({ params: { slug } }, reply) => {
        const card = await findCard(store, slug).catch(error => {
          if (error instanceof StoreError) return 'unavailable' as const;
          throw error;
        });
        reply.type('text/html; charset=utf-8');
        if (typeof card === 'string') {
          return reply.code(STATUS[card]).send(NOTICES[card]);
        }
        if (part === 'page') return cardPage(card, urlOf(slug));
        return reply.type('image/jpeg').send(card[part]);
      },
    );
  }
}

function checkedShareId(given: unknown): string {
  const shareId = shareIdSchema.safeParse(given);
  if (shareId.success) return shareId.data;
  throw new Refusal(400, 'a shareId is 64 lower-case hexadecimal digits');
}
