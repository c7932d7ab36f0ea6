import { createHash } from 'node:crypto';

import type { CardFields } from '../../contract/cards';
import type { BlobStore } from '../blobs/store';
import type { CardImages } from './images';

export type Picture = 'card' | 'preview';
export type CardFacts = CardFields & Omit<CardImages, Picture>;
export type Absence = 'removed' | 'unknown';

const SLUG = /^[0-9a-f]{32}$/;
/** More than a card's line of JSON can take. */
const FACTS_BYTES = 4_096;
export const CANCELLATION_DAYS = 7;

/** One-way, so that nothing a viewer or the store holds can revoke a card. */
export const slugOf = (shareId: string): string =>
  createHash('sha256').update(shareId).digest('hex').slice(0, 32);

const cardKey = (slug: string) => `cards/${slug.slice(0, 2)}/${slug}`;
/** An empty marker for a card that was here. It stays, so that no restored backup brings the card back. */
const revokedKey = (slug: string) => `revoked/${slug.slice(0, 2)}/${slug}`;
/** A dated marker for a card that never arrived. It stops a late upload, and then expires. */
const cancelledKey = (slug: string) => `cancelled/${slug}`;

const markersOf = async (store: BlobStore, slug: string) => {
  const [revoked, cancelled] = await Promise.all([
    store.get(revokedKey(slug)),
    store.get(cancelledKey(slug)),
  ]);
  return { revoked: revoked !== null, any: (revoked ?? cancelled) !== null };
};

const isStored = async (store: BlobStore, slug: string) =>
  (await store.get(cardKey(slug), 1)) !== null;

/** False if the card was revoked first. A card that is already there stays as it is. */
export async function saveCard(
  store: BlobStore,
  slug: string,
  card: CardFields & CardImages,
): Promise<boolean> {
  if ((await markersOf(store, slug)).any) return false;
  await store.create(cardKey(slug), pack(card));
  // A revocation during the write found nothing to delete.
  if (!(await markersOf(store, slug)).any) return true;
  await store.remove(cardKey(slug));
  return false;
}

async function readCard(store: BlobStore, slug: string, maxBytes?: number) {
  if (!SLUG.test(slug)) return 'unknown';
  const [markers, bytes] = await Promise.all([
    markersOf(store, slug),
    store.get(cardKey(slug), maxBytes),
  ]);
  if (!bytes) return markers.revoked ? 'removed' : 'unknown';
  return markers.any ? 'removed' : unpack(bytes);
}

/** Reads only the start of the card's blob. */
export async function findCard(
  store: BlobStore,
  slug: string,
): Promise<CardFacts | Absence> {
  const card = await readCard(store, slug, FACTS_BYTES);
  return typeof card === 'string' ? card : card.facts;
}

export async function findPicture(
  store: BlobStore,
  slug: string,
  picture: Picture,
): Promise<Buffer | Absence> {
  const card = await readCard(store, slug);
  return typeof card === 'string' ? card : card[picture];
}

/** False, with nothing written, if this store has never held the card. */
export async function revokeCard(
  store: BlobStore,
  slug: string,
): Promise<boolean> {
  if (!(await isStored(store, slug))) {
    return (await store.get(revokedKey(slug))) !== null;
  }
  const mark = () => store.create(revokedKey(slug), Buffer.alloc(0));
  const remove = () => store.remove(cardKey(slug));
  // On a full disk, deleting the card is what makes room for the marker.
  await mark().catch(() => remove().then(mark));
  await remove();
  return true;
}

/** Revokes a card that may still be on its way. */
export async function cancelCard(store: BlobStore, slug: string) {
  await store.create(cancelledKey(slug), Buffer.from(new Date().toISOString()));
  // It may have arrived just before the marker.
  await revokeCard(store, slug);
}

/** Removes the expired cancellations, and any card that outlived its cancellation. */
export async function sweepCancellations(store: BlobStore, now = Date.now()) {
  for (const key of await store.list('cancelled')) {
    const slug = key.slice(cancelledKey('').length);
    const age = now - Date.parse(String(await store.get(key)));
    if ((await revokeCard(store, slug)) || age > CANCELLATION_DAYS * 864e5) {
      await store.remove(key);
    }
  }
}

export async function hasHeldCards(store: BlobStore): Promise<boolean> {
  const firsts = await Promise.all(
    ['cards', 'revoked'].map(folder => store.list(folder, 1)),
  );
  return firsts.flat().length > 0;
}

/** One blob, so that a card is stored whole or not at all: a line of JSON, then both pictures. */
function pack({ card, preview, ...facts }: CardFields & CardImages): Buffer {
  const head = JSON.stringify({ ...facts, cardBytes: card.length });
  return Buffer.concat([Buffer.from(`${head}\n`), card, preview]);
}

function unpack(bytes: Buffer) {
  const start = bytes.indexOf('\n') + 1;
  const { cardBytes, ...facts } = JSON.parse(
    bytes.toString('utf8', 0, start),
  ) as CardFacts & { cardBytes: number };
  return {
    facts,
    card: bytes.subarray(start, start + cardBytes),
    preview: bytes.subarray(start + cardBytes),
  };
}
