import { randomBytes } from 'node:crypto';

import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import {
  type CardReply,
  MUST_EXIST_HEADER,
  PAGE_PREFIX,
  SHARE_ID_HEADER,
  shareIdSchema,
} from '../../contract/cards';
import { type BlobStore, StoreError } from '../blobs/store';
import { Refusal } from '../errors';
import type { Settings } from '../settings';
import {
  cancelCard,
  findCard,
  findPicture,
  hasHeldCards,
  revokeCard,
  saveCard,
  slugOf,
} from './cardRepository';
import { renderImages } from './images';
import { cardPage, noticePage, pagePolicy } from './page';
import { checkUploadHeaders, readUpload } from './upload';
import { createUploadMemory } from './uploadMemory';

/** A revocation may store a marker, so it is limited too, but with room to clear a long list. */
const REVOCATIONS_PER_UPLOAD = 10;
/** How many addresses' counts are remembered. */
const ADDRESSES = 50_000;

const STATUS = { removed: 410, unknown: 404, unavailable: 503 };

type Options = {
  store: BlobStore;
  settings: Settings;
  publicUrl: () => string;
};

export async function cardRoutes(
  app: FastifyInstance,
  { store, settings, publicUrl }: Options,
): Promise<void> {
  // Any other body is left unread, for the route to refuse or ignore.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', async () => undefined);
  await app.register(multipart);
  await app.register(rateLimit, { global: false });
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
  const limited = (times: number) => ({
    onRequest: [
      limit(app, times * settings.uploadsPerMinute, 'minute'),
      limit(app, times * settings.uploadsPerDay, 'day'),
    ],
  });
  const openBuffer = createUploadMemory();

  app.post('/cards', limited(1), async (request, reply): Promise<CardReply> => {
    const shareId = checkedShareId(
      request.headers[SHARE_ID_HEADER] ?? randomBytes(32).toString('hex'),
    );
    checkUploadHeaders(request);
    const slug = slugOf(shareId);
    const buffer = openBuffer();
    try {
      const { fields, image } = await readUpload(request, buffer);
      const images = await renderImages(image, () => request.socket.destroyed);
      if (!(await saveCard(store, slug, { ...fields, ...images }))) {
        throw new Refusal(410, 'this shareId was revoked: use a new one');
      }
    } finally {
      buffer.release();
    }
    reply.code(201);
    return { shareId, url: urlOf(slug) };
  });

  app.delete<{ Params: { shareId: string } }>(
    '/cards/:shareId',
    limited(REVOCATIONS_PER_UPLOAD),
    async ({ params, headers }, reply) => {
      const slug = slugOf(checkedShareId(params.shareId));
      if (await revokeCard(store, slug)) return reply.code(204).send();
      if (headers[MUST_EXIST_HEADER] === 'true') {
        throw new Refusal(404, 'this store has never held that card');
      }
      await cancelCard(store, slug);
      // A server that was started without its DATA_DIR has such a store.
      if (!(await hasHeldCards(store))) {
        throw new Refusal(
          503,
          'this store is empty, so it may not be the one that holds the card: try again later',
        );
      }
      return reply.code(204).send();
    },
  );

  for (const picture of [undefined, 'card', 'preview'] as const) {
    app.get<{ Params: { slug: string } }>(
      `${PAGE_PREFIX}:slug${picture ? `/${picture}.jpg` : ''}`,
      async ({ params: { slug } }, reply) => {
        const found = await (
          picture ? findPicture(store, slug, picture) : findCard(store, slug)
        ).catch(error => {
          if (error instanceof StoreError) return 'unavailable' as const;
          throw error;
        });
        if (Buffer.isBuffer(found)) return reply.type('image/jpeg').send(found);
        reply.type('text/html; charset=utf-8');
        return typeof found === 'string'
          ? reply.code(STATUS[found]).send(noticePage(found))
          : cardPage(found, urlOf(slug), settings.contact);
      },
    );
  }
}

/** A hook that lets each address make `max` requests in a `period`. */
function limit(app: FastifyInstance, max: number, period: 'minute' | 'day') {
  const options = { max, timeWindow: `1 ${period}`, cache: ADDRESSES };
  const count = app.createRateLimit(options);
  return async (request: FastifyRequest) => {
    const use = await count(request);
    if (!use.isAllowed && use.isExceeded) {
      throw new Refusal(
        429,
        `too many requests: this address may make ${max} in a ${period}`,
        use.ttlInSeconds,
      );
    }
  };
}

function checkedShareId(given: unknown): string {
  const shareId = shareIdSchema.safeParse(given);
  if (shareId.success) return shareId.data;
  throw new Refusal(400, 'a shareId is 64 lower-case hexadecimal digits');
}
