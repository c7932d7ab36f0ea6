import { createHash } from 'node:crypto';

import type { CardFields } from '../../contract/cards';
import type { BlobStore } from '../blobs/store';
import type { CardImages } from './images';

export type SharedCard = CardFields & CardImages;

const SLUG = /^[0-9a-f]{32}$/;

/** One-way, so that nothing a viewer or the store holds can revoke a card. */
export const slugOf = (shareId: string): string =>
  createHash('sha256').update(shareId).digest('hex').slice(0, 32);

const keyIn = (folder: string, slug: string) =>
  `${folder}/${slug.slice(0, 2)}/${slug}`;

const isRevoked = async (store: BlobStore, slug: string) =>
  (await store.get(keyIn('revoked', slug))) !== null;

/** False if the card was revoked first. A card that is already there stays as it is. */
export async function saveCard(
  store: BlobStore,
  slug: string,
  card: SharedCard,
): Promise<boolean> {
  if (await isRevoked(store, slug)) return false;
  await store.create(keyIn('cards', slug), pack(card));
  // A revocation during the write found nothing to delete.
  if (!(await isRevoked(store, slug))) return true;
  await store.remove(keyIn('cards', slug));
  return false;
}

export async function findCard(
  store: BlobStore,
  slug: string,
): Promise<SharedCard | 'removed' | 'unknown'> {
  if (!SLUG.test(slug)) return 'unknown';
  const [revoked, bytes] = await Promise.all([
    isRevoked(store, slug),
    store.get(keyIn('cards', slug)),
  ]);
  if (revoked) return 'removed';
  return bytes ? unpack(bytes) : 'unknown';
}

/** The empty marker stays for good, so that a late upload cannot bring the card back. */
export async function revokeCard(
  store: BlobStore,
  slug: string,
): Promise<void> {
  const mark = () => store.create(keyIn('revoked', slug), Buffer.alloc(0));
  const remove = () => store.remove(keyIn('cards', slug));
  // On a full disk, deleting the card is what makes room for the marker.
  await mark().catch(() => remove().then(mark));
  await remove();
}

/** One blob, so that a card is stored whole or not at all: a line of JSON, then both pictures. */
function pack({ card, preview, ...facts }: SharedCard): Buffer {
  const head = JSON.stringify({ ...facts, cardBytes: card.length });
  return Buffer.concat([Buffer.from(`${head}\n`), card, preview]);
}

function unpack(bytes: Buffer): SharedCard {
  const start = bytes.indexOf('\n') + 1;
  const { cardBytes, ...facts } = JSON.parse(
    bytes.toString('utf8', 0, start),
  ) as Omit<SharedCard, 'card' | 'preview'> & { cardBytes: number };
  return {
    ...facts,
    card: bytes.subarray(start, start + cardBytes),
    preview: bytes.subarray(start + cardBytes),
  };
}
