import path from 'node:path';
import zlib from 'node:zlib';

import fc from 'fast-check';

import { contentReplySchema } from '../../contract/content';
import { memoryStore } from '../blobs/memory';
import { loadContent } from '../content/load';
import { publish } from '../content/publish';
import { MAX_EARLIER, nextSnapshot, replySince } from '../content/snapshot';
import {
  ARENAS_CSV,
  contentOf,
  getContent,
  getRaw,
  ROOT,
  serverWith,
  until,
  withSharedData,
  writeFiles,
} from './helpers';

const FIRST = 'g1,2024-11-02,15:05,cna,akita,chiba,final,70,60';
const SECOND = 'g2,2024-11-03,15:05,cna,akita,chiba,,,';
const PLAYED = 'g2,2024-11-03,15:05,cna,akita,chiba,final,72,65';
const NOTHING = { teams: [], arenas: [], games: [] };

async function expectWithinBudget(contentDirs: string[]) {
  const { url } = await serverWith({ contentDirs });
  const content = contentReplySchema.parse(await getContent(url));
  for (const [encoding, decompress] of [
    ['gzip', zlib.gunzipSync],
    ['br', zlib.brotliDecompressSync],
  ] as const) {
    const headers = { 'accept-encoding': encoding };
    const first = await getRaw(`${url}/content`, headers);
    expect(first.headers['content-encoding']).toBe(encoding);
    expect(first.body.length).toBeLessThan(150_000);
    expect(JSON.parse(String(decompress(first.body)))).toEqual(content);
    const refresh = await getRaw(
      `${url}/content?since=${content.cursor}`,
      headers,
    );
    expect(refresh.body.length).toBeLessThan(500);
  }
  return content;
}

test("the project's content is valid and follows the contract", async () => {
  const { games } = await expectWithinBudget([path.join(ROOT, 'content')]);
  expect(
    games.find(
      game => game.date === '2023-08-27' && game.homeTeamId === 'jpn-m',
    ),
  ).toMatchObject({
    arenaId: 'okinawa-arena',
    homeScore: 98,
    awayScore: 88,
  });
});

withSharedData('four league seasons download in under 150 KB', async shared => {
  const { games } = await expectWithinBudget([
    path.join(ROOT, 'content'),
    path.join(shared, 'league-results'),
  ]);
  expect(games.length).toBeGreaterThan(5_000);
});

test('a refresh brings only changes and removals', async () => {
  const server = await serverWith({ contentDirs: [contentOf(FIRST, SECOND)] });
  const first = await getContent(server.url);
  expect(first).toMatchObject({ complete: true, removed: NOTHING });
  expect(await getContent(server.url, first.cursor)).toEqual({
    ...NOTHING,
    removed: NOTHING,
    cursor: first.cursor,
    complete: false,
  });

  const edited = contentOf(PLAYED);
  writeFiles(edited, { 'arenas.csv': ARENAS_CSV.replace('Uber', 'Berlin') });
  await server.publish([edited]);
  const delta = await getContent(server.url, first.cursor);
  expect(delta.cursor > first.cursor).toBe(true);
  expect(delta).toMatchObject({
    teams: [],
    arenas: [{ name: 'Berlin Arena', updatedAt: delta.cursor }],
    games: [{ id: 'g2', homeScore: 72 }],
    removed: { ...NOTHING, games: ['g1'] },
    complete: false,
  });

  await server.publish([edited]);
  await expect(server.publish([contentOf('bad,row')])).rejects.toThrow('fault');
  expect((await getContent(server.url)).cursor).toBe(delta.cursor);
});

test('a cursor from elsewhere gets everything, and a malformed one 400', async () => {
  const { url } = await serverWith({ contentDirs: [contentOf(FIRST)] });
  const all = await getContent(url);
  for (const since of ['2001-01-01T00:00:00Z', '2999-01-01T09:00:00+09:00']) {
    expect(await getContent(url, since)).toEqual(all);
  }
  const sameInstant = all.cursor.replace('Z', '+00:00');
  expect((await getContent(url, sameInstant)).complete).toBe(false);
  for (const query of ['yesterday', '2024-02-30T00:00:00Z', '1&since=2']) {
    const reply = await fetch(`${url}/content?since=${query}`);
    expect(reply.status).toBe(400);
    expect((await reply.json()).error).toContain('since must be an ISO time');
  }
});

test('a reply has an ETag, and is plain for a client that takes no compression', async () => {
  const server = await serverWith();
  const address = `${server.url}/content`;
  const { headers, body } = await getRaw(address, {
    'accept-encoding': 'gzip;q=0',
  });
  expect(headers.vary).toBe('accept-encoding');
  expect(JSON.parse(String(body)).teams).toHaveLength(4);
  const ifChanged = { 'if-none-match': headers.etag };
  expect((await getRaw(address, ifChanged)).status).toBe(304);
  await server.publish([contentOf(FIRST)]);
  expect((await getRaw(address, ifChanged)).status).toBe(200);
});

test('replicas follow a publication, and never answer a newer cursor with older content', async () => {
  const store = memoryStore();
  const contentDirs = [contentOf()];
  const [publisher, polling, lagging] = await Promise.all(
    [60_000, 20, 60_000].map(pollMs =>
      serverWith({ store, contentDirs, timings: { pollMs } }),
    ),
  );
  expect(await store.list('snapshots')).toHaveLength(1);
  await publisher.publish([contentOf(FIRST)]);
  const { cursor } = await getContent(publisher.url);
  await until(async () => (await getContent(polling.url)).cursor === cursor);
  expect(await getContent(lagging.url, cursor)).toMatchObject({
    cursor,
    complete: false,
  });
});

test('racing publishers each build on the other, and old snapshots are pruned', async () => {
  const store = memoryStore();
  const { content } = await loadContent([contentOf(FIRST)]);
  const publishScore = homeScore =>
    publish(store, ({ sources }) => ({
      sources,
      content: { ...content, games: [{ ...content.games[0], homeScore }] },
    }));
  const results = await Promise.all([1, 2, 3, 4, 5].map(publishScore));
  const lengths = results.map(({ snapshot }) => snapshot.earlier.length);
  expect(lengths.sort()).toEqual([0, 1, 2, 3, 4]);
  await publishScore(6);
  expect(await store.list('snapshots')).toHaveLength(5);
});

test('a delta from any earlier cursor gives the current content, whatever the clock does', () => {
  const games = fc.uniqueArray(
    fc.record({ id: fc.constantFrom(...'abcde'), homeScore: fc.nat(2) }),
    { selector: game => game.id },
  );
  const byId = rows => Object.fromEntries(rows.map(row => [row.id, row]));
  fc.assert(
    fc.property(
      fc.array(fc.tuple(games, fc.nat(5)), { minLength: 1 }),
      steps => {
        let last = null;
        const caches = steps.map(([rows, now]) => {
          last = nextSnapshot(last, { ...NOTHING, games: rows }, now);
          return replySince(last, null);
        });
        for (const cache of caches) {
          const delta = replySince(last, cache.cursor);
          const synced = byId([...cache.games, ...delta.games]);
          delta.removed.games.forEach(id => delete synced[id]);
          expect(synced).toEqual(byId(steps.at(-1)[0]));
        }
      },
    ),
    { seed: 7 },
  );
});

test('history is bounded, and keeps the removals that its oldest cursor needs', () => {
  let last = null;
  for (let n = 0; n < MAX_EARLIER + 20; n++) {
    last = nextSnapshot(last, { ...NOTHING, games: [{ id: `g${n}` }] }, n);
  }
  expect(last.earlier).toHaveLength(MAX_EARLIER);
  expect(last.games.removed).toHaveLength(MAX_EARLIER);
  expect(replySince(last, last.earlier[0]).removed.games[0]).toBe('g19');
});
