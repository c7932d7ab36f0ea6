import fc from 'fast-check';

import { buildCatalog } from '@/rules/content/catalog';
import { arenaName, teamNames } from '@/rules/content/directory';
import { findGames } from '@/rules/schedule/findGames';
import { gameTitle } from '@/rules/schedule/gameTitle';
import { NO_FILTERS } from '@/rules/schedule/scheduleFilters';
import { DATE_FORMATS } from '@/utils/dateFormats';

import {
  contentOf,
  NO_REAL_RESULTS,
  REAL_FOLDERS,
} from '../../../test/content';
import { readGameSearch } from './gameSearch';

let catalog;
beforeAll(async () => {
  catalog = buildCatalog(await contentOf());
});

const search = (text, filters = {}, content = catalog) =>
  findGames(content, {
    ...NO_FILTERS,
    today: '2027-01-06',
    terms: readGameSearch(text, content),
    ...filters,
  }).games.map(game => game.id);

const AKITA = ['t-saturday', 't-sunday'];
const RYUKYU = ['t-home', 't-upcoming'];

test.each([
  ['ジェッツ 琉球', RYUKYU],
  ['りゅうきゅう　ｼﾞｪｯﾂ', RYUKYU],
  ['Jets vs Kings', RYUKYU],
  ['ジェッツ琉球', RYUKYU],
  ['琉球キングス 千葉J', RYUKYU],
  ['じぇっつ 沖縄アリーナ', ['t-upcoming']],
  ['SR渋谷', ['t-shibuya', 't-no-result']],
  ['千葉対秋田', AKITA],
  ['千葉vs秋田', AKITA],
  ['千葉JＶＳ秋田', AKITA],
  ['秋田×千葉', AKITA],
  ['Akita v Chiba J', AKITA],
  ['秋田戦', AKITA],
  ['ハピネッス', AKITA],
  ['jets 2024/11/3', ['t-sunday']],
  ['jets 20241103', ['t-sunday']],
  ['jets 3 Nov 2024', ['t-sunday']],
  ['November 3rd, 2024 jets', ['t-sunday']],
  ['秋田 １１月２日', ['t-saturday']],
  ['jets 2/10', ['t-shibuya']],
  ['jets Nov 2024', [...AKITA, 't-home']],
  ['jets 2024年12月', ['t-postponed', 't-cancelled']],
  ['jets 12月', ['t-postponed', 't-cancelled', 't-no-result']],
  ['jets 2025', ['t-playoff']],
  ['jets 2025年', ['t-playoff']],
  ['jets 2023-24', ['t-shibuya']],
  ['jets 23-24シーズン', ['t-shibuya']],
  ['jets プレーオフ', ['t-playoff']],
  ['jets 11月 ホーム', ['t-home']],
  ['jets 11月 アウェー', AKITA],
  ['jets 11月 アウェ', AKITA],
  ['延期', ['t-postponed']],
  ['Cancelled', ['t-cancelled']],
  ['Jets-Kings', RYUKYU],
  ['ジェッツと琉球の試合', RYUKYU],
  ['jets x 琉球', RYUKYU],
  ['船橋 琉球戦', ['t-home']],
  ['沖縄 千葉J戦', RYUKYU],
  ['秋田戦2024', AKITA],
  ['ジェッツ秋田11/3', ['t-sunday']],
  ['あきたせん', AKITA],
  ['千葉対千葉', []],
  ['jets 24/11/3', ['t-sunday']],
  ['jets 2024年 11月 3日(日・祝)', ['t-sunday']],
  ['jets 2023ー24', ['t-shibuya']],
  ['jets 2023シーズン', ['t-shibuya']],
  ['秋田 2024ねん', AKITA],
  ['秋田 11がつ', AKITA],
  ['jets 2024/2/30', []],
  ['jets .*[', []],
])('the search "%s" of league games', (text, expected) => {
  expect(search(text, { competition: 'league' })).toEqual(expected);
});

test.each([
  ['アジア大会', game => game.event?.includes('アジア競技大会')],
  ['W杯', game => game.event?.includes('ワールドカップ')],
  ['パリ五輪', game => game.event?.includes('オリンピック')],
  [
    '天皇杯決勝',
    game => game.event?.includes('天皇杯') && game.stage === 'final',
  ],
  ['CS', game => game.division === 'b1' && game.stage === 'final'],
  ['プレーオフ', game => !game.event && game.stage !== 'regular'],
  ['Finals', game => game.stage === 'final'],
  ['Bリーグ', game => game.competition === 'league'],
  ['天皇はい', game => game.event?.includes('天皇杯')],
  ['第3戦', game => game.gameNumber === 3],
  ['Sept 2026', game => game.date.startsWith('2026-09')],
  ['カップ戦', game => game.competition === 'cup'],
  ['Japan v Finland', game => game.id === 'nt-20230827-jpn-m-fin-m'],
])('"%s" finds its games', (text, isMeant) => {
  const meant = [...catalog.games.values()].filter(isMeant);
  expect(meant).not.toEqual([]);
  expect(search(text)).toEqual(meant.map(game => game.id));
});

test('home and away are those of the chosen team, else a named one, else the favourite', () => {
  const november = { month: '2024-11', competition: 'league' };
  const fan = { ...november, favouriteTeamId: 'chiba-jets' };
  expect(search('秋田 away', { ...november, team: 'chiba-jets' })).toEqual(
    AKITA,
  );
  expect(search('秋田 home', fan)).toEqual(AKITA);
  expect(search('home', fan)).toEqual(['t-home']);
});

test('no text makes a search fail', () => {
  const pieces = [
    '2024',
    '13',
    '/',
    '-',
    '年',
    '対',
    '戦',
    'vs',
    ' ',
    '(',
    '\\',
    'Nov',
    '千葉',
  ];
  const piece = fc.oneof(
    fc.constantFrom(...pieces),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.array(piece), typed => {
      expect(search(typed.join(''))).toBeInstanceOf(Array);
    }),
    { seed: 3 },
  );
  expect(search('ぬ'.repeat(100_000))).toEqual([]);
});

/** Every text that the app prints for a game, with what that text stands for. */
function printedFor(game, { teams, arenas }, language) {
  const dates = DATE_FORMATS[language];
  const arena = arenas.get(game.arenaId);
  const title = gameTitle(game, language);
  const tournament = language === 'ja' ? game.event : game.eventEn;
  const playoffs = gameTitle({ stage: 'playoff' }, language);
  return [
    ...[game.homeTeamId, game.awayTeamId].flatMap(id =>
      Object.values(teamNames(teams.get(id), language, game.season)).map(
        name => [name, id],
      ),
    ),
    [arena && arenaName(arena, language, game.date), game.arenaId],
    [title, title],
    [tournament, tournament],
    [title && !tournament && playoffs, playoffs],
    [dates.long(game.date), game.date],
    [dates.short(game.date), game.date],
    [dates.month(game.date), game.date.slice(0, 7)],
    [game.season, game.season],
  ].filter(([text]) => text);
}

function textsThatFindOtherGames(content) {
  const [meanings, games] = [new Map(), new Map()];
  const note = (map, key, value) =>
    map.set(key, (map.get(key) ?? new Set()).add(value));
  for (const game of content.games.values()) {
    for (const language of ['ja', 'en']) {
      for (const [text, meaning] of printedFor(game, content, language)) {
        note(meanings, text, meaning);
        note(games, meaning, game.id);
      }
    }
  }
  // "Japan" is printed for the men's team, and the content gives it to the women's too.
  for (const { id, aliases } of content.teams.values()) {
    aliases.forEach(alias => meanings.get(alias)?.add(id));
  }
  expect(meanings.size).toBeGreaterThan(content.gamesByDay.size);
  return [...meanings]
    .filter(([text, meant]) => {
      const expected = new Set(
        [...meant].flatMap(meaning => [...(games.get(meaning) ?? [])]),
      );
      const found = search(text, {}, content);
      return (
        found.length !== expected.size || !found.every(id => expected.has(id))
      );
    })
    .map(([text]) => text);
}

test('every team, arena, label and date, as printed in either language, finds exactly its games', () => {
  expect(textsThatFindOtherGames(catalog)).toEqual([]);
});

(REAL_FOLDERS ? test : test.skip)(
  `and so on the real games${REAL_FOLDERS ? '' : `. ${NO_REAL_RESULTS}`}`,
  async () => {
    const real = buildCatalog(await contentOf(REAL_FOLDERS));
    expect(textsThatFindOtherGames(real)).toEqual([]);
    expect(search('Tokyo Kyoto Osaka', {}, real)).toEqual([]);
  },
);
