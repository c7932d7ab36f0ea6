import { createHash } from 'node:crypto';

import { z } from 'zod';

import { contentReplySchema } from '../../contract/content';
import { contentOf } from '../content';
import { network, transport } from '../fakes/network';
import { phone } from '../fakes/phone';
import { forgetApp } from './forgetApp';

let content;
beforeAll(async () => {
  content = await contentOf();
});
afterEach(() => jest.useRealTimers());

/** The content store as a new launch finds it. */
async function relaunch() {
  forgetApp();
  require('axios').defaults.adapter = transport;
  const store = require('@/stores/content');
  await store.loadContent();
  return { download: store.downloadContent, state: store.useContent.getState };
}

async function synced() {
  network.publish(content);
  const store = await relaunch();
  expect(store.state().status).toBe('missing');
  await store.download();
  return store;
}

const withoutSunday = () => ({
  ...content,
  games: content.games
    .filter(game => game.id !== 't-sunday')
    .map(game => (game.id === 't-home' ? { ...game, homeScore: 96 } : game)),
});

test('changes and removals reach the cache, and an unchanged refresh rebuilds nothing', async () => {
  const store = await synced();
  const { catalog } = store.state();
  await store.download();
  expect(store.state().catalog).toBe(catalog);

  network.publish(withoutSunday());
  await store.download();
  const { games } = (await relaunch()).state().catalog;
  expect(games.size).toBe(content.games.length - 1);
  expect(games.get('t-home').homeScore).toBe(96);
  expect(network.requests.every(sent => sent.withCredentials === false)).toBe(
    true,
  );
});

const reply = fields => ({
  status: 200,
  data: JSON.stringify({
    teams: [],
    arenas: [],
    games: [],
    removed: { teams: [], arenas: [], games: [] },
    cursor: '2030-01-01T00:00:00.000Z',
    ...fields,
  }),
});

test.each([
  ['refused', { status: 404 }],
  ['refused', { status: 503 }],
  ['malformed', { status: 200, data: '<html>Wi-Fi sign-in</html>' }],
  ['malformed', reply({ games: [{ id: 'half a game' }] })],
])('a %s reply keeps the cache (%#)', async (failure, answer) => {
  const store = await synced();
  const { cached } = store.state();
  network.willReply(answer);
  await expect(store.download()).rejects.toMatchObject({ failure });
  expect(store.state().cached).toBe(cached);
  expect((await relaunch()).state().cached.cursor).toBe(cached.cursor);
});

test('a silent server is given up on after 15 seconds', async () => {
  const store = await synced();
  jest.useFakeTimers();
  network.willReply('never');
  const failed = jest.fn();
  store.download().catch(failed);
  await jest.advanceTimersByTimeAsync(14_900);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(200);
  expect(failed).toHaveBeenCalledWith(
    expect.objectContaining({ failure: 'timeout' }),
  );
});

test('whichever write of a refresh fails, the cache is the old one whole', async () => {
  const store = await synced();
  network.publish(withoutSunday());
  let failures = 0;
  for (let write = 1; ; write += 1) {
    phone.files.failWrite(write);
    if (
      await store.download().then(
        () => true,
        () => false,
      )
    ) {
      break;
    }
    failures += 1;
    const { games } = (await relaunch()).state().catalog;
    expect([games.has('t-sunday'), games.get('t-home').homeScore]).toEqual([
      true,
      95,
    ]);
  }
  expect(failures).toBeGreaterThan(1);
  expect((await relaunch()).state().catalog.games.has('t-sunday')).toBe(false);
});

test('unknown fields and competitions are ignored, and a complete reply replaces the cache', async () => {
  const store = await synced();
  const [game] = content.games;
  const games = [
    { ...game, broadcaster: 'TV' },
    { ...game, id: 'street', competition: '3x3' },
  ];
  network.willReply(reply({ ...content, games, complete: true }));
  await store.download();
  expect([...store.state().catalog.games.values()]).toEqual([game]);
});

test("a season too large for one of Android's values is still read back", async () => {
  const games = Array.from({ length: 9000 }, (_, at) => ({
    ...content.games[0],
    id: `game-${at}`,
  }));
  network.publish({ ...content, games });
  await (await relaunch()).download();
  expect((await relaunch()).state().catalog.games.size).toBe(9000);
});

const stored = () => phone.storage.values;
const partWith = (text: string) =>
  [...stored()].find(
    ([key, value]) => key.startsWith('content/') && value.includes(text),
  )[0];
const editStored = (key: string, edit) =>
  stored().set(key, JSON.stringify(edit(JSON.parse(stored().get(key)))));
const lastSince = () => network.requests.at(-1).params.since;

test('one changed score rewrites only its part of the cache, also after a relaunch', async () => {
  await synced();
  const before = new Map(stored());
  const replaced = partWith('"t-home"');
  network.publish({
    ...content,
    games: content.games.map(game =>
      game.id === 't-home' ? { ...game, homeScore: 96 } : game,
    ),
  });
  await (await relaunch()).download();
  expect([...stored().keys()].filter(key => !before.has(key))).toEqual([
    partWith('"t-home"'),
  ]);
  expect([...before.keys()].filter(key => !stored().has(key))).toEqual([
    replaced,
  ]);
});

test('a team that games still name is not removed', async () => {
  const store = await synced();
  network.willReply(
    reply({ removed: { teams: ['chiba-jets'], arenas: [], games: [] } }),
  );
  await store.download();
  const { teams, games } = (await relaunch()).state().catalog;
  expect([teams.has('chiba-jets'), games.size]).toEqual([
    true,
    content.games.length,
  ]);
});

test('an older app’s cache is shown until everything has been downloaded again', async () => {
  await synced();
  editStored('content', ({ version, rows, ...released }) => released);
  editStored(partWith('"arenas"'), ({ arenas }) => ({
    arenas: arenas.map(({ formerNames, readings, ...known }) => known),
  }));
  const store = await relaunch();
  const okinawa = () => store.state().catalog.arenas.get('okinawa-arena');
  expect(store.state().cached.outdated).toBe(true);
  expect(store.state().catalog.games.size).toBe(content.games.length);
  expect(okinawa().formerNames).toBeUndefined();

  await store.download();
  expect(lastSince()).toBeUndefined();
  expect(okinawa().formerNames).toMatchObject([{ name: '沖縄アリーナ' }]);
  expect((await relaunch()).state().cached.outdated).toBe(false);
});

test('the cache’s version rises when the app learns a field', () => {
  const shape = JSON.stringify(
    z.toJSONSchema(contentReplySchema),
    (key, value) => (key === 'pattern' ? undefined : value),
  );
  expect({
    version: require('@/storage/contentCache').CACHE_VERSION,
    fields: createHash('sha1').update(shape).digest('hex'),
  }).toEqual({
    version: 2,
    fields: '7659b134e7c78376d0152e7e4de5d61924ec3a6f',
  });
});

describe('damage costs only what was damaged', () => {
  const jets = rows => rows.find(({ id }) => id === 'chiba-jets');

  test('a cached team without its former names keeps its games', async () => {
    await synced();
    editStored(partWith('"teams"'), part => {
      delete jets(part.teams).formerNames;
      return part;
    });
    const { catalog, cached } = (await relaunch()).state();
    expect(catalog.teams.get('chiba-jets').formerNames).toEqual([]);
    expect(catalog.games.size).toBe(content.games.length);
    expect(cached.outdated).toBe(true);
  });

  test('a part that is cut short loses its month until the next refresh', async () => {
    await synced();
    const key = partWith('"t-home"');
    const lost = JSON.parse(stored().get(key)).games.length;
    stored().set(key, stored().get(key).slice(0, 50));
    const store = await relaunch();
    expect(store.state().catalog.games.size).toBe(content.games.length - lost);
    await store.download();
    expect((await relaunch()).state().catalog.games.size).toBe(
      content.games.length,
    );
    expect(stored().has(key)).toBe(false);
  });

  const withBadRows = () => {
    const { arenaId } = content.games.find(({ id }) => id === 't-saga');
    const spoil = (rows, id) => rows.map(row => (row.id === id ? { id } : row));
    return reply({
      ...content,
      arenas: spoil(content.arenas, arenaId),
      games: [
        ...spoil(content.games, 't-home'),
        { ...content.games[0], id: 'stray', homeTeamId: 'nobody' },
        null,
      ],
      complete: true,
    });
  };

  test('a new install gets all but the bad rows of a download, and asks for everything next time', async () => {
    network.publish(content);
    network.willReply(withBadRows());
    const store = await relaunch();
    await store.download();
    const { games } = store.state().catalog;
    expect(games.size).toBe(content.games.length - 1);
    expect(games.get('t-saga').arenaId).toBeNull();

    const later = await relaunch();
    await later.download();
    expect(lastSince()).toBeUndefined();
    expect(later.state().catalog.games.get('t-home').homeScore).toBe(95);
  });

  test('a bad row does not replace its cached copy', async () => {
    const store = await synced();
    const before = store.state().catalog;
    network.willReply(withBadRows());
    await store.download();
    expect(store.state().catalog.games).toEqual(before.games);
  });
});

test('a server that was started without its schedule cannot take it from the phone for a month', async () => {
  const league = Array.from({ length: 1000 }, (_, at) => ({
    ...content.games[0],
    id: `game-${at}`,
  }));
  network.publish({ ...content, games: [...content.games, ...league] });
  const store = await relaunch();
  await store.download();

  const fromNewStore = reply({ ...content, complete: true });
  network.willReply(fromNewStore);
  await expect(store.download()).rejects.toMatchObject({
    failure: 'incomplete',
  });
  expect(store.state().catalog.games.has('game-0')).toBe(true);

  const later = jest
    .spyOn(Date, 'now')
    .mockReturnValue(store.state().cached.syncedAt + 31 * 86_400_000);
  network.willReply(fromNewStore);
  await store.download();
  later.mockRestore();
  expect(store.state().catalog.games.size).toBe(content.games.length);
});
