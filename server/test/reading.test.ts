import fs from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { formatCsv } from '../content/csv';
import { asDate, asTime } from '../content/dates';
import { noFindings } from '../content/findings';
import { describeLoaded, loadContent } from '../content/load';
import { describeSlips } from '../content/publish';
import { readTables } from '../content/table';
import { MAX_FILE_BYTES } from '../content/text';
import { contentOf, folderOf, GAME_HEADER, gamesCsv, lines } from './helpers';

const base = contentOf();
const load = files => loadContent([base, folderOf(files)]);
const gamesIn = async file =>
  (await load({ 'games/a.csv': file })).content.games;

const ROW = 'g1,2024-11-03,09:05,cna,akita,chiba,final,72,65';
const CLEAN = gamesCsv(ROW);
const GAME = {
  id: 'g1',
  season: '2024-25',
  date: '2024-11-03',
  tipoff: '2024-11-03T09:05:00+09:00',
  timeKnown: true,
  arenaId: 'cna',
  homeTeamId: 'akita',
  awayTeamId: 'chiba',
  status: 'final',
  homeScore: 72,
  awayScore: 65,
  competition: 'league',
};

describe('a file as an operator saves it', () => {
  test.each(
    Object.entries({
      clean: CLEAN,
      'byte order mark and CRLF': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
      tabs: CLEAN.replaceAll(',', '\t'),
      semicolons: `sep=;\n${CLEAN.replaceAll(',', ';')}`,
      'quotes and padding': CLEAN.replace(/[^,\n]+/g, ' "$&" '),
      'header case and spaces': CLEAN.replace(
        'homeScore',
        ' HOME Score ',
      ).replace('id', 'ID'),
      'another column order': lines(
        ...[GAME_HEADER, ROW].map(row => row.split(',').reverse().join()),
      ),
      'a title and blank rows': lines(
        '試合結果, 2024',
        '',
        GAME_HEADER,
        ',,,',
        ROW,
        '',
      ),
      'no final line break': CLEAN.trim(),
      'slashes in the date': CLEAN.replace('2024-11-03', '2024/11/3'),
      'a date with midnight': CLEAN.replace('2024-11-03', '2024/11/3 0:00'),
      'a Japanese date': CLEAN.replace('2024-11-03', '2024年11月3日（日）'),
      'a short time': CLEAN.replace('09:05', '9:05'),
      seconds: CLEAN.replace('09:05', '09:05:00'),
      'full-width figures': gamesCsv(
        'g1,２０２４／１１／３,９：０５,cna,akita,chiba,final,７２,６５',
      ),
      names: gamesCsv(
        'g1,2024-11-03,9:05,秋田県｜ＣＮＡ,秋田,chiba  JETS,Final,72,65',
      ),
      'a score with no status': CLEAN.replace('final', ''),
    }),
  )('%s', async (_name, file) => {
    expect(await gamesIn(file)).toEqual([GAME]);
  });

  test('an arena keeps its values after a spreadsheet has reformatted them', async () => {
    const { content } = await load({
      'arenas.csv': lines(
        'id;name;region;lat;lon;utcOffset;capacity;homeOf',
        'new;New\u00a0Hall;Kanto;35,5;139.5;9:00;10,000;秋田|chiba',
      ),
    });
    expect(content.arenas.at(-1)).toMatchObject({
      name: 'New Hall',
      region: 'kanto',
      lat: 35.5,
      utcOffset: '+09:00',
      capacity: 10_000,
      homeOf: ['akita', 'chiba'],
    });
  });
});

test('unknown times and arenas, cancellations and games abroad take their API shapes', async () => {
  const games = await gamesIn(
    gamesCsv(
      'a,2025-06-30,,,akita,chiba,cancelled,,',
      'b,2025-07-01,20:00,berlin,jpn-m,jpn-w,,,',
      'c,2025-07-01,,cna,akita,chiba,final,0,0',
    ),
  );
  expect(games).toMatchObject([
    {
      season: '2024-25',
      tipoff: '2025-06-30T00:00:00+09:00',
      timeKnown: false,
      arenaId: null,
      status: 'postponed',
      cancelled: true,
      homeScore: null,
    },
    {
      season: '2025-26',
      tipoff: '2025-07-01T20:00:00+02:00',
      status: 'scheduled',
      competition: 'national',
    },
    { homeScore: 0, awayScore: 0 },
  ]);
});

test('a later folder replaces a row, and a former name finds its team', async () => {
  const { content } = await loadContent([
    contentOf(ROW.replace('72', '1')),
    folderOf({
      'team-names.csv': lines(
        'teamId,name,untilSeason',
        'akita,旧秋田,2024-25',
      ),
      'games/fix.csv': CLEAN.replace('akita', '旧秋田'),
      'games/~$fix.csv': "Excel's lock file",
    }),
  ]);
  expect(content.games).toEqual([GAME]);
  expect(content.teams[0].formerNames).toMatchObject([
    { name: '旧秋田', untilSeason: '2024-25' },
  ]);
});

test('one run reports every fault with its file, row and column', async () => {
  const error = await gamesIn(
    lines(
      'A title',
      GAME_HEADER,
      'a,2025-02-29,25:00,cna,akita,chiba,,,',
      '',
      'b,2024-11-03,,cna,akita,秋田,final,72,',
      'a,3/11/2024,,CNAアリーナあきた,日本代表,Chiba Jet,,201,7.5',
      'c,2024-11-03,,,akita,chiba,scheduled,1,2',
      'd,2024-11-03,,,akita,chiba,final,,',
      'e,2024-11-03,,Hall, East,akita,chiba,final,1,2',
    ),
  ).catch(thrown => thrown);
  expect(
    error.message
      .replace(/\S+games\/a\.csv, /g, '')
      .split('\n')
      .sort(),
  ).toEqual(
    [
      'row 3, column date: "2025-02-29" is not a real day',
      'row 3, column time: "25:00" is not a time of day such as 19:05',
      'row 5, column away: akita cannot play itself',
      'row 5, column awayScore: is empty, but the other side has a score: give both or neither',
      'row 6, column id: repeated id a, first used in row 3',
      'row 6, column date: "3/11/2024" has the year last, a form in which day and month can be confused: write it as 2024-11-03',
      'row 6, column arena: unknown arena "CNAアリーナあきた"; the nearest is cna (CNAアリーナ★あきた)',
      'row 6, column home: "日本代表" is ambiguous: use jpn-m (男子日本代表) or jpn-w (女子日本代表)',
      'row 6, column away: unknown team "Chiba Jet"; the nearest is chiba (千葉ジェッツ)',
      'row 6, column homeScore: "201" is not a whole number from 0 to 200',
      'row 6, column awayScore: "7.5" is not a whole number from 0 to 200',
      'row 7, column status: a game with a score must be final, not scheduled',
      'row 8, column homeScore: a final game needs both scores',
      'row 9: has 10 cells but the header has 9: put quotes around a cell that holds ","',
      '14 faults',
    ].sort(),
  );
});

test.each([
  ['an empty file', '', 'has no header row'],
  ['a missing column', CLEAN.replace('date', 'day'), 'lacks the column date'],
  [
    'a repeated column',
    CLEAN.replace('time', 'Date'),
    'column date: appears twice',
  ],
  ['an open quote', `${CLEAN}"g2,2024-11-04\n`, 'row 3 is not valid CSV'],
  [
    'a wrong season',
    `season,${GAME_HEADER}\n2023-24,${ROW}`,
    'is in 2024-25, not 2023-24',
  ],
  [
    'garbled text',
    `event,${GAME_HEADER}\n\ufffd,${ROW}`,
    'column event: holds',
  ],
  ['a failed formula', `event,${GAME_HEADER}\n#REF!,${ROW}`, 'holds "#REF!"'],
  [
    'a file cut off inside a score',
    `${GAME_HEADER},stage\n${ROW},regular\n${ROW.replace('g1', 'g2').slice(0, -1)}`,
    'row 3: has too few cells',
  ],
])('refuses %s', async (_name, file, message) => {
  await expect(gamesIn(file)).rejects.toThrow(message);
});

test('refuses a file over the limit, a missing folder and a wrong folder', async () => {
  const folder = folderOf({ 'games/huge.csv': '', 'games/a.csv': CLEAN });
  fs.truncateSync(path.join(folder, 'games/huge.csv'), MAX_FILE_BYTES + 1);
  await expect(loadContent([base, folder])).rejects.toThrow('limit of 32 MB');
  await expect(loadContent([base, `${folder}-typo`])).rejects.toThrow(
    'does not exist',
  );
  await expect(loadContent([base, path.join(folder, 'games')])).rejects.toThrow(
    'a.csv: is not read',
  );
  await expect(
    loadContent([folderOf({ 'games/a.csv': CLEAN })]),
  ).rejects.toThrow('No teams in');
});

test('says which files, columns and games will not reach the app', async () => {
  const loaded = await load({
    'games/a.csv': CLEAN.replace('arena', 'hall'),
    'games/a.xlsx': '',
    'games/b.ods': '',
    'games/c.csv': lines(
      'id,date,home,away,competition',
      'c,2025-01-05,akita,chiba,3x3',
    ),
  });
  const notes = [
    ...describeLoaded(loaded),
    ...describeSlips(loaded.content, loaded),
  ];
  expect(notes.slice(2)).toEqual(
    [
      'a.xlsx: is not read, because games/a.csv is',
      'b.ods: is not read',
      'the column "hall" is not known and was ignored',
      'the app shows no "3x3" games, only league, national, cup',
    ].map(text => expect.stringContaining(text)),
  );
});

test('every spelling of a day and a time reads the same', () => {
  const moment = fc.date({
    min: new Date('2000-01-01'),
    max: new Date('2099-01-01'),
  });
  const wide = text =>
    text.replace(/[!-~]/g, c => String.fromCharCode(c.charCodeAt(0) + 0xfee0));
  fc.assert(
    fc.property(moment, date => {
      const [day, time] = date.toISOString().slice(0, 16).split('T');
      const [y, m, d] = day.split('-').map(Number);
      for (const text of [
        day,
        `${y}/${m}/${d}`,
        `${y}年${m}月${d}日`,
        `${day} 00:00:00`,
      ]) {
        expect(asDate(text)).toBe(day);
      }
      expect(asDate(wide(`${y}-${m}-${d}`))).toBe(day);
      const twelveHour = date.toLocaleTimeString('en-US', {
        timeZone: 'UTC',
        timeStyle: 'short',
      });
      for (const text of [
        time,
        wide(time),
        `${time}:00`,
        time.replace(/^0/, ''),
        twelveHour,
      ]) {
        expect(asTime(text)).toBe(time);
      }
    }),
    { seed: 7 },
  );
});

test('any text survives writing and reading, and no cell starts a formula', async () => {
  const text = fc
    .stringOf(fc.constantFrom(...'=+-@＝",;\t\n a秋'), { minLength: 1 })
    .filter(value => value === value.trim());
  const layout = { columns: ['id', 'event'], required: ['id'] };
  await fc.assert(
    fc.asyncProperty(text, async event => {
      const csv = formatCsv([layout.columns, ['a', event]]);
      expect(csv).toMatch(/^\ufeffid,event\r\na,(?!"?[=+\-@＝])/);
      const [{ rows }] = await readTables(
        'a.csv',
        Buffer.from(csv),
        layout,
        noFindings(),
      );
      expect(rows.map(row => row.text('event'))).toEqual([event]);
    }),
    { seed: 7, numRuns: 300 },
  );
});
