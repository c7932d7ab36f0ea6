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
  [
    'malformed',
    reply({ removed: { teams: ['chiba-jets'], arenas: [], games: [] } }),
  ],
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
  expect(failures).toBeGreaterThan(3);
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
