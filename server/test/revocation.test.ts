import { memoryStore } from '../blobs/memory';
import { CANCELLATION_DAYS, sweepCancellations } from '../cards/cardRepository';
import { serverWith, until } from './helpers';
import { newShareId, revoke, statusesOf, upload } from './uploads';

const MUST_EXIST = { 'x-must-exist': 'true' };
const markersIn = blobs =>
  [...blobs.keys()].filter(key => /^(revoked|cancelled)\//.test(key));

describe('a server that was started on another store', () => {
  let right, stray, card, rightBlobs, strayBlobs;
  beforeEach(async () => {
    right = await serverWith({ store: memoryStore((rightBlobs = new Map())) });
    stray = await serverWith({ store: memoryStore((strayBlobs = new Map())) });
    card = await upload(right.url);
  });

  test('never confirms a card that must exist, even once it has cards of its own', async () => {
    await upload(stray.url);
    expect(await revoke(stray.url, card.shareId, MUST_EXIST)).toBe(404);
    expect(markersIn(strayBlobs)).toEqual([]);

    await revoke(stray.url, card.shareId);
    expect(await revoke(stray.url, card.shareId, MUST_EXIST)).toBe(404);
    expect(await statusesOf(card.url.replace(right.url, stray.url))).toEqual([
      404, 404, 404,
    ]);

    expect(await revoke(right.url, card.shareId, MUST_EXIST)).toBe(204);
    expect(await revoke(right.url, card.shareId, MUST_EXIST)).toBe(204);
    expect(await statusesOf(card.url)).toEqual([410, 410, 410]);
  });

  test('confirms nothing to version 1.0 of the app while it is empty', async () => {
    expect(await revoke(stray.url, card.shareId)).toBe(503);
    expect(await revoke(stray.url, card.shareId)).toBe(503);
    expect(stray.logs.join()).toContain('this store is empty');
    expect(await revoke(right.url, card.shareId)).toBe(204);
  });

  test('keeps what it confirmed later, and the right store applies a copy of it', async () => {
    await upload(stray.url);
    expect(await revoke(stray.url, card.shareId)).toBe(204);
    for (const key of markersIn(strayBlobs))
      rightBlobs.set(key, strayBlobs.get(key));
    expect(await statusesOf(card.url)).toEqual([410, 410, 410]);

    await serverWith({ store: memoryStore(rightBlobs) });
    await until(async () => (await right.store.list('cancelled')).length === 0);
    expect(await right.store.list('cards')).toEqual([]);
    expect(await statusesOf(card.url)).toEqual([410, 410, 410]);
  });
});

test('only a card that was stored leaves a marker for good', async () => {
  const blobs = new Map();
  const { url, store } = await serverWith({
    store: memoryStore(blobs),
    uploadsPerMinute: 1,
  });
  const card = await upload(url);
  const refused = newShareId();
  expect((await upload(url, {}, { 'x-share-id': refused })).status).toBe(429);
  for (const shareId of [card.shareId, refused])
    expect(await revoke(url, shareId)).toBe(204);

  const inDays = days => Date.now() + days * 864e5;
  await sweepCancellations(store, inDays(CANCELLATION_DAYS - 1));
  expect(markersIn(blobs)).toHaveLength(2);
  await sweepCancellations(store, inDays(CANCELLATION_DAYS + 1));
  expect(markersIn(blobs)).toEqual([
    expect.stringContaining(card.url.slice(-32)),
  ]);
});
