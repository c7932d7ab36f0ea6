import path from 'node:path';

import AdmZip from 'adm-zip';
import fc from 'fast-check';
import { encode } from 'iconv-lite';
import writeExcelFile from 'write-excel-file/node';

import { asDateAndTime, asTime } from '../content/dates';
import { loadContent } from '../content/load';
import { importGames } from '../import/run';
import { contentOf, folderOf, GAME_HEADER, gamesCsv, lines } from './helpers';

const base = contentOf();
const load = (files, encoding?) =>
  loadContent([base, folderOf(files)], encoding);
const gamesIn = async (bytes, name = 'a.csv') =>
  (await load({ [`games/${name}`]: bytes })).content.games;

const CLEAN = gamesCsv(
  'g1,2024-11-03,15:05,cna,akita,chiba,final,72,65',
  'g2,2024-11-04,15:00,,akita,chiba,scheduled,,',
  'g3,2024-11-05,,cna,akita,chiba,postponed,,',
  'g4,2024-11-06,12:05,cna,akita,chiba,cancelled,,',
);
const JAPANESE = lines(
  '2024-25 試合日程',
  '試合ID,試合日,開始時刻,会場,ホーム,アウェイ,状態,ホーム得点,得点（アウェー）',
  'g1,2024年11月3日 日曜日,午後3:05,秋田市立体育館,秋田,ジェッツ,終了,72,65',
  'g2,20241104,15時,未定,秋田,ジェッツ,予定,-,-',
  'g3,令和6年11月5日,未定,秋田市立体育館,秋田,ジェッツ,延期,,',
  'g4,2024/11/6 12:05,,秋田市立体育館,秋田,ジェッツ,中止,,',
);

const moment = (iso, format) => ({ value: new Date(`${iso}Z`), format });
const clock = minutes => ({ value: minutes / 1_440, format: 'h:mm' });
const SHEET = [
  GAME_HEADER.split(','),
  [
    'g1',
    moment('2024-11-03T00:00', 'yyyy/m/d'),
    clock(905),
    'cna',
    '秋田',
    'chiba',
    '終了',
    72,
    65,
  ],
  [
    'g2',
    moment('2024-11-04T15:00', 'yyyy/m/d h:mm'),
    null,
    null,
    '秋田',
    'chiba',
  ],
  [
    'g3',
    moment('2024-11-05T00:00', '[$-411]ggge"年"m"月"d"日"'),
    null,
    'cna',
    '秋田',
    'chiba',
    '延期',
  ],
  [
    'g4',
    moment('2024-11-06T00:00', 'm"月"d"日"'),
    clock(725),
    'cna',
    '秋田',
    'chiba',
    '中止',
  ],
];
const workbookOf = (...sheets) =>
  writeExcelFile(sheets.map(data => ({ data }))).toBuffer();

describe('equals the clean file, with no option', () => {
  test.each([
    ['Japanese headers and values', 'a.csv', () => JAPANESE],
    [
      'abbreviations, a time that lost its format, and a footnote',
      'a.csv',
      () =>
        lines(
          '試合No.,日にち,試合時間,会場,ホーム,アウエイ,状態,H得点,Away Pts',
          'g1,令6.11.3,0.628472222,cna,秋田,ジェッツ,終了,72,65',
          'g2,45600,0.625,,秋田,ジェッツ,予定,,',
          'g3,2024/11/5 時間未定,,cna,秋田,ジェッツ,延期,,',
          'g4,2024/11/6,12:05,cna,秋田,ジェッツ,中止,,',
          '※日程は変更になる場合があります,,,,,,,,',
        ),
    ],
    ['Shift_JIS', 'a.csv', () => encode(JAPANESE, 'cp932')],
    [
      'Shift_JIS with one word of Japanese',
      'a.csv',
      () => encode(CLEAN.replace('akita', '秋田'), 'cp932'),
    ],
    ['EUC-JP', 'a.csv', () => encode(JAPANESE, 'euc-jp')],
    [
      "Excel's Unicode text",
      'a.txt',
      () =>
        encode(JAPANESE.replaceAll(',', '\t'), 'utf-16le', { addBOM: true }),
    ],
    [
      'big-endian UTF-16',
      'a.csv',
      () => encode(JAPANESE, 'utf-16be', { addBOM: true }),
    ],
    ['a workbook', 'a.xlsx', () => workbookOf(SHEET)],
    [
      'a workbook of several sheets',
      'a.xlsx',
      () =>
        workbookOf([['メモ']], SHEET.slice(0, 2), [
          SHEET[0],
          ...SHEET.slice(2),
        ]),
    ],
  ])('%s', async (_name, name, bytesOf) => {
    const expected = await gamesIn(CLEAN);
    const bytes = await bytesOf();
    expect(await gamesIn(bytes, name)).toEqual(expected);

    const into = folderOf();
    await importGames(path.join(folderOf({ [name]: bytes }), name), {
      into,
      contentDirs: [base],
    });
    expect((await loadContent([base, into])).content.games).toEqual(expected);
  });
});

test('a character that Shift_JIS could not save is pointed out', async () => {
  const { notes } = await load({
    'teams.csv': encode(
      lines('id,name,colour', 'osaka,えゔぇっさ,#e6001b'),
      'cp932',
    ),
  });
  expect(notes).toMatchObject([
    {
      row: 2,
      column: 'name',
      cause: expect.stringContaining('Shift_JIS lacks'),
    },
  ]);
});

test('--encoding overrides the detection, beside UTF-8 files', async () => {
  const files = {
    'teams.csv': encode(lines('id,name,colour', 'civ,Côte,#ff8200'), 'latin1'),
  };
  expect((await load(files, 'latin1')).content.teams.at(-1).name).toBe('Côte');
});

test('an arena under Japanese headers has its readings and earlier names', async () => {
  const { content } = await load({
    'arenas.csv': lines(
      'ID,アリーナ名,読み,地方,緯度,経度',
      'new,新館,しんかん,関東,35.5,139.5',
    ),
    'arena-names.csv': lines(
      'アリーナ,旧名称,最終日',
      '新館,二号館,R7.3.31',
      'new,一号館,令和元年5月1日',
    ),
    'games/a.csv': gamesCsv('g1,2024-11-03,,二号館,akita,chiba,,,'),
  });
  expect(content.arenas.at(-1)).toMatchObject({
    region: 'kanto',
    readings: ['しんかん'],
    formerNames: [
      { name: '一号館', until: '2019-05-01' },
      { name: '二号館', until: '2025-03-31' },
    ],
  });
  expect(content.games[0].arenaId).toBe('new');
});

test('an import keeps a time that stood in the date, and a score in one cell', async () => {
  const header = 'ID,日時,ホーム,アウェイ,スコア';
  const into = folderOf({
    'games/a.csv': lines(header, 'g1,2024/11/3 15:05,秋田,ジェッツ,72－65'),
  });
  const source = path.join(
    folderOf({ 'b.csv': lines(header, 'g1,2024/11/4,秋田,ジェッツ,72-66') }),
    'b.csv',
  );
  await importGames(source, { into, contentDirs: [base] });
  expect((await loadContent([base, into])).content.games).toMatchObject([
    { tipoff: '2024-11-04T15:05:00+09:00', homeScore: 72, awayScore: 66 },
  ]);
});

test('an import neither edits a workbook nor hides it', async () => {
  const into = folderOf({ 'games/2024-25.xlsx': await workbookOf(SHEET) });
  const rows = [
    'g2,2024-11-04,,,akita,chiba,,80,70',
    'g5,2024-11-07,,,akita,chiba,,,',
  ];
  const report = await importGames(
    path.join(folderOf({ a: gamesCsv(...rows) }), 'a'),
    { into, contentDirs: [base] },
  );
  expect(report).toMatchObject({
    skipped: 1,
    notes: [expect.stringContaining('row 3 is in a workbook')],
  });
  expect((await loadContent([base, into])).games.size).toBe(5);
});

test.each([
  ['11/3/2024', 'day and month can be confused'],
  ['24/11/3', 'has no four-digit year'],
  ['11月3日(日)', 'has no year'],
  ['2024/11/3 14:05', "is 15:05, but the date's cell says 14:05"],
  ['2024/11/3 午前12:05', 'may mean noon or midnight'],
  ['########', 'type it again'],
])('the date %s gets its true cause', async (date, cause) => {
  await expect(gamesIn(CLEAN.replace('2024-11-03', date))).rejects.toThrow(
    cause,
  );
});

test.each([
  [
    'a.csv',
    CLEAN.replace('homeScore,awayScore', '得点,失点'),
    '"得点" seems to hold scores',
  ],
  [
    'a.xlsx',
    Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    'save it as .xlsx with no password',
  ],
  [
    'a.xlsx',
    Buffer.from('504b03041400', 'hex'),
    'cannot be read as a workbook',
  ],
])('%s is refused, not half read (%#)', async (name, bytes, cause) => {
  await expect(gamesIn(bytes, name)).rejects.toThrow(cause);
});

test.each(['#N/A', '#REF!', '#SPILL!'])(
  'the failed formula %s in a workbook is a fault, not an empty cell',
  async error => {
    const zip = new AdmZip(await workbookOf(SHEET));
    const name = 'xl/worksheets/sheet1.xml';
    const xml = zip
      .readAsText(name)
      .replace(/<c r="D2".*?<\/c>/, `<c r="D2" t="e"><v>${error}</v></c>`);
    zip.updateFile(name, Buffer.from(xml));
    await expect(gamesIn(zip.toBuffer(), 'a.xlsx')).rejects.toThrow(
      `row 2, column arena: holds "${error}"`,
    );
  },
);

test('every way that Japanese and English print a moment reads the same', () => {
  const afternoon = fc
    .tuple(
      fc.integer({ min: 11_000, max: 30_000 }),
      fc.integer({ min: 720, max: 1_439 }),
    )
    .map(([day, minute]) => new Date((day * 1_440 + minute) * 60_000));
  const style = fc.constantFrom(
    ['ja', 'short'],
    ['ja', 'long'],
    ['ja', 'full'],
    ['ja-u-ca-japanese', 'short'],
    ['ja-u-ca-japanese', 'full'],
    ['en-US', 'medium'],
    ['en-US', 'full'],
    ['en-GB', 'medium'],
    ['en-GB', 'full'],
  );
  fc.assert(
    fc.property(
      afternoon,
      style,
      fc.boolean(),
      (at, [locale, dateStyle], hour12) => {
        const [date, time] = at.toISOString().slice(0, 16).split('T');
        const day = at.toLocaleDateString(locale, {
          timeZone: 'UTC',
          dateStyle,
        });
        const hour = at.toLocaleTimeString(locale, {
          timeZone: 'UTC',
          timeStyle: 'short',
          hour12,
        });
        expect(asDateAndTime(day)).toEqual({ date, time: '' });
        expect(asDateAndTime(`${day} ${hour}`)).toEqual({ date, time });
        expect(asTime(hour)).toBe(time);
      },
    ),
    { seed: 7, numRuns: 300 },
  );
});
