import fs from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import fc from 'fast-check';

import { GAME_FIELDS } from '../content/games';
import { loadContent } from '../content/load';
import { MAX_FILE_BYTES } from '../content/text';
import { mergeGame } from '../import/merge';
import { describeImport, importGames } from '../import/run';
import { entry, serveDataSet } from './dataSet';
import {
  atEnd,
  contentOf,
  folderOf,
  GAME_HEADER,
  gamesCsv,
  lines,
  ROOT,
  withSharedData,
} from './helpers';

const fileOf = bytes => path.join(folderOf({ source: bytes }), 'source');
const feedOf = json => fileOf(gzipSync(JSON.stringify(json)));
const RESULT = { homeScore: 72, awayScore: 65, gameEndedFlg: true };

function setUp(...known: string[]) {
  const contentDirs = [contentOf(...known)];
  const into = path.join(folderOf(), 'local');
  return {
    into,
    run: (source, more = {}) =>
      importGames(source, { into, contentDirs, ...more }),
    games: async () =>
      (await loadContent([...contentDirs, into])).content.games,
  };
}

test('a results feed scores a known game, keeps its time, and changes nothing the second time', async () => {
  const { into, run, games } = setUp(
    'bl-1,2024-11-03,15:05,cna,akita,chiba,scheduled,,',
  );
  const feed = feedOf([
    entry('1', { ...RESULT, venue: null }),
    entry(2, { ...RESULT, gameEndedFlg: false }),
  ]);

  const dry = await run(feed, { dryRun: true });
  expect(fs.existsSync(into)).toBe(false);
  expect(await run(feed)).toEqual(dry);
  expect(describeImport(dry)).toContain('Added bl-2: 2024-11-03 akita v chiba');
  expect(describeImport(dry)).toContain(
    'Changed bl-1: status "scheduled" → "final"',
  );
  expect(await games()).toMatchObject([
    {
      tipoff: '2024-11-03T15:05:00+09:00',
      arenaId: 'cna',
      status: 'final',
      homeScore: 72,
    },
    { id: 'bl-2', status: 'scheduled', homeScore: null, timeKnown: false },
  ]);
  expect(await run(feed)).toMatchObject({
    added: [],
    changed: [],
    unchanged: 2,
    files: [],
  });
});

test('an old fixture list undoes no result and no cancellation', async () => {
  const { run, games } = setUp(
    'bl-1,2024-11-04,15:05,lala,akita,chiba,final,72,65',
    'bl-2,2024-11-03,,cna,akita,chiba,cancelled,,',
    'bl-3,2024-10-01,,cna,akita,chiba,postponed,,',
  );
  const report = await run(
    feedOf({ upcomingGames: ['1', '2', '3'].map(key => entry(key)) }),
  );
  expect(report.kept).toEqual([
    expect.stringMatching(/^bl-1 is final.*date.*arena/),
  ]);
  expect(await games()).toMatchObject([
    { date: '2024-11-04', arenaId: 'lala', status: 'final', homeScore: 72 },
    { cancelled: true },
    { date: '2024-11-03', status: 'scheduled' },
  ]);
});

test("a feed's unknown venue is left blank, and a game of an unknown team is skipped", async () => {
  const { run, games } = setUp();
  const report = await run(
    feedOf({
      upcomingGames: [
        entry('1', { venue: '会場調整中' }),
        entry('2', { venue: '秋田県立体育館' }),
        entry('3', { awayTeamName: '千葉ジェッツふなばし' }),
      ],
    }),
  );
  expect(report.skipped).toBe(1);
  expect(report.unmatched).toEqual([
    expect.stringContaining(
      'unknown arena "秋田県立体育館"; the nearest is cna',
    ),
    expect.stringContaining(
      'unknown team "千葉ジェッツふなばし"; the nearest is chiba',
    ),
  ]);
  expect(await games()).toMatchObject([{ arenaId: null }, { arenaId: null }]);
});

test("an operator's file keeps its title, names and own columns, and gets no live formula", async () => {
  const into = folderOf({
    'games/mine.csv': lines(
      'My games',
      'id;date;home;away;memo',
      'g1;2024/11/3;秋田;ジェッツ;best',
    ),
  });
  const source = fileOf(
    lines(
      'id,date,home,away,homeScore,awayScore,event',
      'g1,2024-11-03,akita,chiba,72,65,=1+1',
    ),
  );
  const contentDirs = [contentOf(), into];
  await importGames(source, { into, contentDirs });
  expect(
    fs.readFileSync(path.join(into, 'games/mine.csv'), 'utf8').split('\r\n'),
  ).toEqual([
    '\ufeffMy games,,,,,,,,',
    'id,date,home,away,memo,status,homeScore,awayScore,event',
    "g1,2024/11/3,秋田,ジェッツ,best,final,72,65,'=1+1",
    '',
  ]);
  expect((await loadContent(contentDirs)).content.games[0].event).toBe('=1+1');
  expect(fs.readdirSync(path.join(into, 'games'))).toEqual(['mine.csv']);
});

test('a change that a later folder would override is reported, not written', async () => {
  const row = 'g1,2024-11-03,,cna,akita,chiba,,,';
  const into = contentOf();
  const later = folderOf({ 'games/a.csv': gamesCsv(row) });
  const report = await importGames(
    fileOf(gamesCsv(row.replace('cna', 'lala'))),
    {
      into,
      contentDirs: [into, later],
    },
  );
  expect(report).toMatchObject({ skipped: 1, changed: [], files: [] });
  expect(report.notes[0]).toContain('would override it');
});

test.each([
  [
    'a faulty row',
    () =>
      gamesCsv(
        'a,2024-11-03,,,akita,chiba,,,',
        'b,2024-11-03,,nowhere,akita,chiba,,,',
      ),
    'row 3, column arena',
  ],
  [
    'a repeated key',
    () => JSON.stringify([entry('1'), entry('1')]),
    'repeated id bl-1',
  ],
  [
    'a result with no score',
    () => JSON.stringify([entry('1', { gameEndedFlg: true })]),
    'needs both scores',
  ],
  [
    'an entry that is no game',
    () => JSON.stringify([entry('1'), 5]),
    'row 2: is not a game',
  ],
  ['other JSON', () => '{"games":[]}', 'neither a list of results'],
  ['broken JSON', () => '[{"date":', 'is not valid JSON'],
  [
    'half a gzip file',
    () => gzipSync(GAME_HEADER).subarray(0, 20),
    'incomplete gzip',
  ],
  [
    'a gzip file that unpacks past the limit',
    () => gzipSync(Buffer.alloc(MAX_FILE_BYTES + 1)),
    'limit of 32 MB',
  ],
])(
  '%s stops the import, with nothing written',
  async (_name, bytes, message) => {
    const { into, run } = setUp();
    await expect(run(fileOf(bytes()))).rejects.toThrow(message);
    expect(fs.existsSync(into)).toBe(false);
  },
);

test('a URL is downloaded, and a refusal is named without its query', async () => {
  const { url: origin, close } = await serveDataSet({
    'feed.json.gz': [entry('1', RESULT)],
  });
  atEnd(close);
  const { run } = setUp();
  expect((await run(`${origin}/feed.json.gz`)).added).toHaveLength(1);
  await expect(run(`${origin}/gone?token=secret`)).rejects.toThrow(
    `${origin}/gone: answered with status 404`,
  );
});

test('merging blanks nothing, keeps a result, and is repeatable', () => {
  const game = fc
    .record({
      ...Object.fromEntries(
        GAME_FIELDS.map(column => [column, fc.constantFrom('', 'a', 'b')]),
      ),
      date: fc.constantFrom('2024-11-03', '2024-11-04'),
      status: fc.constantFrom(
        '',
        'scheduled',
        'final',
        'postponed',
        'cancelled',
      ),
      homeScore: fc.constantFrom('1', '72'),
    })
    .map(cells => {
      const score = cells.status === 'final' ? cells.homeScore : '';
      return { ...cells, homeScore: score, awayScore: score };
    });
  fc.assert(
    fc.property(game, game, (known, incoming) => {
      const merged = mergeGame(known, incoming);
      expect(
        GAME_FIELDS.filter(column => known[column] && !merged[column]),
      ).toEqual([]);
      expect(merged.status === 'final').toBe(
        [known.status, incoming.status].includes('final'),
      );
      expect(merged.homeScore !== '').toBe(merged.status === 'final');
      expect(mergeGame(merged, incoming)).toEqual(merged);
    }),
    { seed: 7, numRuns: 500 },
  );
});

withSharedData(
  'the real feeds give 736 results that agree with the pack, and 753 fixtures',
  async shared => {
    const content = path.join(ROOT, 'content');
    const options = { into: folderOf(), contentDirs: [content] };
    const feeds = ['2024-25/games-summary.json.gz', '2026-27/schedule.json.gz'];
    for (const isRepeat of [false, true]) {
      for (const feed of feeds) {
        const report = await importGames(
          path.join(shared, 'feeds', feed),
          options,
        );
        expect(report).toMatchObject({
          unmatched: [],
          skipped: 0,
          changed: [],
        });
        expect(report.files).toHaveLength(isRepeat ? 0 : 1);
      }
    }

    const pack = (
      await loadContent([content, path.join(shared, 'league-results')])
    ).games;
    const imported = [
      ...(await loadContent([content, options.into])).games.values(),
    ]
      .filter(({ place }) => place.file.startsWith(options.into))
      .map(({ value }) => value);
    const results = imported.filter(game => game.status === 'final');
    expect(results).toHaveLength(736);
    expect(imported.filter(game => game.status === 'scheduled')).toHaveLength(
      753,
    );
    for (const {
      id,
      date,
      arena,
      home,
      away,
      homeScore,
      awayScore,
    } of results) {
      expect(pack.get(id).value).toMatchObject({
        date,
        arena,
        home,
        away,
        homeScore,
        awayScore,
      });
    }
  },
);
