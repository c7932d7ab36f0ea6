import fs from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { healthReplySchema } from '../../contract/health';
import { seasonOf } from '../../contract/season';
import { memoryStore } from '../blobs/memory';
import { DAY_MS, dayInJapan } from '../content/dates';
import { readLatest } from '../content/editions';
import { GAME_FIELDS } from '../content/games';
import { loadContent } from '../content/load';
import { publishFolders } from '../content/publish';
import { contentIn } from '../content/snapshot';
import { dataFiles } from '../results/dataSet';
import { delayAfter, followResults } from '../results/follow';
import { followFeed } from '../results/merge';
import { entry, result, serveDataSet } from './dataSet';
import {
  atEnd,
  contentOf,
  folderOf,
  gamesCsv,
  getContent,
  lines,
  ROOT,
  until,
  withSharedData,
  writeFiles,
} from './helpers';
import { serveCommand } from './processes';

const TODAY = dayInJapan(Date.now());
const RESULTS = '2024-25/games-summary.json.gz';
const FIXTURES = `${seasonOf(TODAY)}/schedule.json.gz`;

async function dataSetOf(files) {
  const dataSet = await serveDataSet(files);
  atEnd(dataSet.close);
  return dataSet;
}

async function setUp(files, base = [contentOf()]) {
  const dataSet = await dataSetOf(files);
  const store = memoryStore();
  const local = folderOf();
  const logs = [];
  const log = line => logs.push(line);
  const publish = (written = {}) => {
    writeFiles(local, written);
    return publishFolders(store, [...base, local], log);
  };
  await publish();
  return {
    files,
    logs,
    store,
    publish,
    correct: (...rows) => publish({ 'games/mine.csv': gamesCsv(...rows) }),
    games: async () => contentIn((await readLatest(store)).snapshot).games,
    /** One check, by a server that has just started. */
    async poll() {
      const follower = followResults(store, dataSet.url, 60_000, log);
      await follower.started;
      follower.stop();
      return follower.status();
    },
  };
}

test('one command serves the seasons, follows a changed score and reports a failure', async () => {
  const dataSet = await dataSetOf({
    [RESULTS]: [result('1', 72, 65)],
    [FIXTURES]: {
      upcomingGames: [entry('2', { date: TODAY, tipoffTime: '19:05' })],
    },
  });
  const env = { DATA_DIR: folderOf(), CONTENT_DIRS: contentOf() };
  const server = await serveCommand(
    { ...env, RESULTS_URL: dataSet.url, RESULTS_POLL_SECONDS: '1' },
    ['--results'],
  );
  const health = async () =>
    healthReplySchema.parse(await (await fetch(`${server.url}/health`)).json());
  expect(server.output()).toMatch(
    /no licence.*Downloaded 2024-25.*added 2 games/s,
  );
  const { cursor, games } = await getContent(server.url);
  expect(games).toMatchObject([
    { id: 'bl-1', homeScore: 72, division: 'b1' },
    { id: 'bl-2', status: 'scheduled', tipoff: `${TODAY}T19:05:00+09:00` },
  ]);

  dataSet.files[RESULTS] = [result('1', 73, 65)];
  await until(async () => (await health()).cursor !== cursor);
  const delta = await getContent(server.url, cursor);
  expect(delta.games).toMatchObject([{ id: 'bl-1', homeScore: 73 }]);
  expect(dataSet.statuses.filter(status => status === 200)).toHaveLength(3);
  expect(dataSet.statuses).toContain(304);

  dataSet.files[RESULTS] = 500;
  await until(async () => (await health()).results.error);
  expect((await health()).results).toEqual({
    checkedAt: expect.any(String),
    error: `${RESULTS} answered with status 500`,
  });
  server.child.kill('SIGTERM');
  expect(await server.exited).toBe(0);
  expect(server.output()).toContain('Results are not up to date');

  const asked = dataSet.statuses.length;
  const plain = await serveCommand(env);
  expect(await getContent(plain.url, cursor)).toEqual(delta);
  expect(plain.output()).toContain(
    'To keep them current: arena-logbook serve --results',
  );
  expect(dataSet.statuses).toHaveLength(asked);
});

test('a hand correction survives polls and publications, until its row is deleted', async () => {
  const { files, poll, correct, publish, games } = await setUp({
    [RESULTS]: [result('1', 72, 65)],
  });
  await poll();
  await correct('bl-1,2024-11-03,15:05,,akita,chiba,final,72,66');
  files[RESULTS] = [result('1', 80, 65, { venue: 'LaLa arena TOKYO-BAY' })];
  await poll();
  await publish();
  expect(await games()).toMatchObject([
    { homeScore: 72, awayScore: 66, timeKnown: true, arenaId: 'lala' },
  ]);
  await correct();
  expect(await games()).toMatchObject([
    { homeScore: 80, awayScore: 65, timeKnown: false },
  ]);
});

test('a row that agreed with the feed follows it, and can still be corrected back', async () => {
  const row = 'bl-1,2024-11-03,15:05,cna,akita,chiba,final,72,65';
  const { files, poll, correct, publish, games } = await setUp(
    { [RESULTS]: [result('1', 72, 65)] },
    [contentOf(row)],
  );
  await poll();
  files[RESULTS] = [result('1', 27, 65)];
  await poll();
  await publish();
  expect(await games()).toMatchObject([{ homeScore: 27, timeKnown: true }]);
  await correct(row);
  await poll();
  expect(await games()).toMatchObject([{ homeScore: 72 }]);
});

test('a game entered by hand keeps its id and sides, and gets its score', async () => {
  const { files, poll, publish, games } = await setUp(
    { [RESULTS]: [result('1', 72, 65)] },
    [contentOf('mine,2024-11-03,,lala,chiba,akita,,,')],
  );
  await poll();
  files[RESULTS] = [result('1', 73, 65, { date: '2024-11-04' })];
  await poll();
  await publish();
  expect(await games()).toMatchObject([
    {
      id: 'mine',
      date: '2024-11-04',
      arenaId: 'lala',
      homeTeamId: 'chiba',
      homeScore: 65,
      awayScore: 73,
    },
  ]);
});

test('a postponement holds until the feed moves the game, and a cancellation can be undone', async () => {
  const { files, poll, correct, games } = await setUp({
    [FIXTURES]: {
      upcomingGames: [entry('1')],
      cancelledGames: [entry('2', { date: '2024-11-04' })],
    },
  });
  await poll();
  await correct('bl-1,2024-11-03,,,akita,chiba,延期,,');
  await poll();
  expect(await games()).toMatchObject([
    { status: 'postponed' },
    { cancelled: true },
  ]);
  files[FIXTURES] = {
    upcomingGames: [
      entry('1', { date: '2025-01-15' }),
      entry('2', { date: '2024-11-04' }),
    ],
  };
  await poll();
  expect(await games()).toMatchObject([
    { status: 'scheduled', date: '2025-01-15' },
    { status: 'scheduled' },
  ]);
});

test.each([
  [404, 'the address holds no results files (status 404)'],
  [Buffer.from('<html>'), `${RESULTS} is not valid JSON`],
  [Buffer.from('1f8b08', 'hex'), 'incomplete gzip'],
  [[result('1', 0, 0, { date: '2099-03-01' })], 'is in the future'],
])('failure %# keeps the content and says why', async (file, cause) => {
  const { files, poll, games } = await setUp({
    [RESULTS]: [result('1', 72, 65)],
  });
  await poll();
  files[RESULTS] = file;
  expect((await poll()).error).toContain(cause);
  files[RESULTS] = [];
  expect((await poll()).error).toBeNull();
  expect(await games()).toMatchObject([{ date: '2024-11-03', homeScore: 72 }]);
});

test('an unknown team holds up only its games, until it is published', async () => {
  const { poll, publish, games } = await setUp({
    [RESULTS]: [
      result('1', 72, 65),
      result('2', 60, 61, { awayTeamName: '新クラブ' }),
    ],
  });
  expect((await poll()).error).toContain(
    '1 unusable game (unknown team "新クラブ"',
  );
  expect(await games()).toHaveLength(1);
  await publish({
    'teams.csv': lines('id,name,colour', 'new,新クラブ,#000000'),
  });
  expect((await poll()).error).toBeNull();
  expect(await games()).toHaveLength(2);
});

test("a feed's play-offs get their rounds and game numbers", async () => {
  const teams = [...'abcdefgh'].map(id => `${id},${id},#000000`);
  // Each pair's first team wins. b comes back against a, and c and g play for third place.
  const played = 'ab cd ef gh ba ba bc eg cg be be'.split(' ');
  const { poll, games } = await setUp(
    {
      [RESULTS]: played.map(([homeTeamName, awayTeamName], at) =>
        result(`${at}`, 80, 70, {
          homeTeamName,
          awayTeamName,
          date: `2025-05-${10 + at}`,
          gameType: 'playoff',
          venue: '',
        }),
      ),
    },
    [folderOf({ 'teams.csv': lines('id,name,colour', ...teams) })],
  );
  await poll();
  expect(
    (await games()).map(game => `${game.stage} ${game.gameNumber}`),
  ).toEqual([
    ...[1, 1, 1, 1, 2, 3].map(number => `quarterfinal ${number}`),
    'semifinal 1',
    'semifinal 1',
    'playoff 1',
    'final 1',
    'final 2',
  ]);
});

describe('a play-off game that was not needed', () => {
  const won = (key, date, homeScore = 80) =>
    result(key, homeScore, 70, { date, gameType: 'playoff' });
  const third = date => ({ upcomingGames: [entry('3', { date })] });
  const gameThree = async games =>
    (await games()).find(game => game.id === 'bl-3');

  test.each([
    ['leaves the feed', { upcomingGames: [] }],
    ['stays in it', third('2025-05-12')],
  ])('is cancelled if it %s, until a result comes', async (_how, fixtures) => {
    const { files, poll, publish, games } = await setUp({
      [FIXTURES]: third('2025-05-12'),
    });
    await poll();
    files[FIXTURES] = fixtures;
    files[RESULTS] = [won('1', '2025-05-10'), won('2', '2025-05-11')];
    await poll();
    await publish();
    await poll();
    expect(await gameThree(games)).toMatchObject({ cancelled: true });

    files[RESULTS].push(won('3', '2025-05-12'));
    await poll();
    expect(await gameThree(games)).toMatchObject({ status: 'final' });
  });

  test.each([
    ['the series is level', 60, '2025-05-12'],
    ['its result may still come, in a series of five', 80, TODAY],
  ])('is not assumed while %s', async (_why, secondScore, date) => {
    const { poll, games } = await setUp({
      [FIXTURES]: third(date),
      [RESULTS]: [2, 1].map(days =>
        won(
          `${days}`,
          dayInJapan(Date.parse(date) - days * DAY_MS),
          days === 1 ? secondScore : 80,
        ),
      ),
    });
    await poll();
    expect(await gameThree(games)).toMatchObject({ status: 'scheduled' });
  });
});

test('a result that has no box score, and so stands among the fixtures, is applied', async () => {
  const { poll, games } = await setUp({
    [FIXTURES]: {
      upcomingGames: [],
      resultOnlyGames: [entry('1', { homeScore: 72, awayScore: 65 })],
    },
  });
  await poll();
  expect(await games()).toMatchObject([{ status: 'final', homeScore: 72 }]);
});

test('replicas that poll together publish once', async () => {
  const { poll, store } = await setUp({ [RESULTS]: [result('1', 72, 65)] });
  await Promise.all([poll(), poll(), poll()]);
  expect(await store.list('snapshots')).toHaveLength(2);
});

test('a new season is asked for by itself', () => {
  const namesOn = day =>
    dataFiles(day)
      .map(file => file.name)
      .filter(name => !name.includes('/one/'));
  expect(namesOn('2025-06-30')).toEqual([
    '2023-24/games-summary.json.gz',
    '2024-25/schedule.json.gz',
    '2024-25/games-summary.json.gz',
    '2025-26/schedule.json.gz',
  ]);
  expect(namesOn('2025-07-01')).toContain('2025-26/games-summary.json.gz');
});

test.each([
  ['2024-11-03', 'final', 0, 1],
  ['2024-11-02', 'scheduled', 0, 1],
  ['2024-11-02', 'final', 0, 30],
  ['2024-11-04', 'scheduled', 0, 30],
  ['2024-11-04', 'scheduled', 1, 1],
  ['2024-11-04', 'scheduled', 3, 4],
  ['2024-11-04', 'scheduled', 2_000, 30],
])(
  'early on 3 November, a game on %s that is %s and %i failures mean a wait of %i',
  (date, status, failures, wait) => {
    const now = Date.parse('2024-11-03T00:30:00+09:00');
    expect(
      delayAfter([{ competition: 'league', date, status }], failures, 1, now),
    ).toBe(wait);
  },
);

test('whatever the feed says, a result is never mixed and a correction stays', () => {
  const game = fc
    .record({
      date: fc.constantFrom('2024-11-03', '2024-11-04'),
      arena: fc.constantFrom('cna', 'lala', 'berlin'),
      score: fc.constantFrom('', '72-65', '72-66', '73-65'),
    })
    .map(({ score, ...cells }) => ({
      ...Object.fromEntries(GAME_FIELDS.map(field => [field, ''])),
      ...cells,
      season: '2024-25',
      home: 'akita',
      away: 'chiba',
      status: score ? 'final' : 'scheduled',
      homeScore: score.slice(0, 2),
      awayScore: score.slice(3),
    }));
  const scoreOf = cells => cells.homeScore + cells.awayScore;
  fc.assert(
    fc.property(game, game, game, (own, before, now) => {
      expect(followFeed(before, before, now)).toEqual(now);
      const merged = followFeed(own, before, now);
      const isCorrected = ![scoreOf(before), ''].includes(scoreOf(own));
      expect(scoreOf(merged)).toBe(scoreOf(isCorrected ? own : now));
      expect(merged.arena).toBe((own.arena === before.arena ? now : own).arena);
      expect(followFeed(merged, now, now)).toEqual(merged);
    }),
    { seed: 7, numRuns: 300 },
  );
});

withSharedData(
  'the real results agree with the pack, rounds and game numbers included',
  async shared => {
    const content = path.join(ROOT, 'content');
    const pack = (
      await loadContent([content, path.join(shared, 'league-results')])
    ).content.games;
    const { poll, publish, games, logs } = await setUp(
      { [RESULTS]: fs.readFileSync(path.join(shared, 'feeds', RESULTS)) },
      [content],
    );
    expect((await poll()).error).toBeNull();
    const season = all =>
      Object.fromEntries(
        all
          .filter(
            game =>
              game.season === '2024-25' &&
              game.division === 'b1' &&
              !game.cancelled,
          )
          .map(game => [game.id, { ...game, tipoff: null, timeKnown: null }]),
      );
    expect(season(await games())).toEqual(season(pack));
    await publish();
    expect(logs.at(-1)).toMatch(/^Unchanged since/);
  },
);
