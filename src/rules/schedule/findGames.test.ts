import fc from 'fast-check';

import { buildCatalog } from '@/rules/content/catalog';
import { fold, searchTextOf, wordsOf } from '@/rules/search/search';

import {
  contentOf,
  NO_REAL_RESULTS,
  REAL_FOLDERS,
} from '../../../test/content';
import { findGames } from './findGames';
import { suggestWiderFilters, NO_FILTERS } from './scheduleFilters';
import { rowNearest, withMonthHeadings } from './scheduleRows';

const OPEN = { ...NO_FILTERS, text: '', today: '2027-01-06' };

let catalog;
beforeAll(async () => {
  catalog = buildCatalog(await contentOf());
});

const found = query => findGames(catalog, { ...OPEN, ...query }).games;
const ids = query => found(query).map(game => game.id);

test.each([
  ['ジェッツ 琉球', ['t-home', 't-upcoming']],
  ['りゅうきゅう　ｼﾞｪｯﾂ', ['t-home', 't-upcoming']],
  ['Jets vs Kings', ['t-home', 't-upcoming']],
  ['じぇっつ 沖縄アリーナ', ['t-upcoming']],
  ['渋谷', ['t-shibuya', 't-no-result']],
  ['Japan v Finland', ['nt-20230827-jpn-m-fin-m']],
  ['ワールドカップ 日本 フィンランド', ['nt-20230827-jpn-m-fin-m']],
  ['jets 2024/11/3', ['t-sunday']],
  ['秋田 １１月２日', ['t-saturday']],
  ['jets 2/10', ['t-shibuya']],
  ['jets 2024年12月', ['t-postponed', 't-cancelled']],
  ['jets 12月', ['t-postponed', 't-cancelled', 't-no-result']],
  ['jets 2025', ['t-playoff']],
  ['jets 2024/2/30', []],
  ['jets .*[', []],
])('the search "%s"', (text, expected) => {
  expect(ids({ text })).toEqual(expected);
});

test('the date decides between upcoming and finished, not the status', () => {
  const team = 'chiba-jets';
  expect(ids({ team, view: 'upcoming' })).toEqual(['t-today', 't-upcoming']);
  expect(ids({ team, view: 'finished' }).slice(0, 3)).toEqual([
    't-no-result',
    't-playoff',
    't-cancelled',
  ]);
});

test("today's game is on both sides once it has a result", () => {
  const thatDay = { team: 'chiba-jets', today: '2024-11-03' };
  expect(ids({ ...thatDay, view: 'upcoming' })[0]).toBe('t-sunday');
  expect(ids({ ...thatDay, view: 'finished' })[0]).toBe('t-sunday');
});

test('finished days run backwards, each in playing order, in the month of the arena', () => {
  expect(
    ids({ view: 'finished', month: '2024-11', competition: 'league' }),
  ).toEqual([
    't-home',
    't-sunday',
    't-okinawa',
    't-no-arena',
    't-saturday',
    't-early',
  ]);
});

test('a list opens at a day, or at the nearest that has a game', () => {
  const rows = withMonthHeadings(
    found({ view: 'finished', team: 'chiba-jets', season: '2024-25' }),
  );
  expect(rows.filter(row => typeof row === 'string')).toEqual([
    '2025-05',
    '2024-12',
    '2024-11',
    '2024-10',
  ]);
  expect(rows[rowNearest(rows, '2024-11-02')]).toHaveProperty(
    'id',
    't-saturday',
  );
  expect(rows[rowNearest(rows, '2024-11-27')]).toHaveProperty('id', 't-home');
  expect(rowNearest([], '2024-11-27')).toBeUndefined();
});

/** The rule, written the slow and obvious way. */
function scanned({ games, teams, arenas }, query) {
  const { view, season, month, team, competition, today } = query;
  const words = wordsOf(query.text);
  const mentions = (game, word) =>
    [
      teams.get(game.homeTeamId),
      teams.get(game.awayTeamId),
      arenas.get(game.arenaId),
    ].some(item => item && searchTextOf(item).includes(word)) ||
    (game.event && fold(game.event + game.eventEn).includes(word)) ||
    game.date.slice(0, 4) === word;
  const kept = [...games.values()].filter(
    game =>
      (view !== 'upcoming' || game.date >= today) &&
      (view !== 'finished' ||
        game.date < today ||
        (game.date === today && game.status === 'final')) &&
      (!season || game.season === season) &&
      (!month || game.date.startsWith(month)) &&
      (!team || [game.homeTeamId, game.awayTeamId].includes(team)) &&
      (!competition || game.competition === competition) &&
      words.every(word => mentions(game, word)),
  );
  return view === 'finished'
    ? kept.sort((a, b) => Date.parse(b.date) - Date.parse(a.date))
    : kept;
}

function agreesWithAScan(content, numRuns) {
  const someGame = fc.constantFrom(...content.games.values());
  const sometimes = value => fc.option(fc.constant(value), { freq: 2 });
  const queries = fc.tuple(someGame, someGame).chain(([game, other]) =>
    fc.record({
      view: fc.constantFrom('upcoming', 'finished', null),
      season: sometimes(game.season),
      month: sometimes(game.date.slice(0, 7)),
      team: sometimes(game.awayTeamId),
      competition: sometimes(game.competition),
      today: fc.constantFrom(game.date, other.date, OPEN.today),
      text: fc
        .subarray(
          [
            content.teams.get(game.homeTeamId).shortName,
            content.teams.get(other.awayTeamId).nameEn.slice(0, 3),
            content.arenas.get(game.arenaId)?.name.slice(0, 3) ?? '',
            game.date.slice(0, 4),
            'cup',
          ],
          { maxLength: 2 },
        )
        .map(words => words.join(' ')),
    }),
  );
  fc.assert(
    fc.property(queries, fc.integer({ min: 1, max: 40 }), (query, enough) => {
      const idsOf = games => games.map(game => game.id);
      const all = idsOf(scanned(content, query));
      expect(idsOf(findGames(content, query).games)).toEqual(all);

      const { games, more } = findGames(content, query, enough);
      expect(idsOf(games)).toEqual(more ? all.slice(0, games.length) : all);
      expect(games.length).toBeGreaterThanOrEqual(Math.min(enough, all.length));

      for (const { choice } of all.length
        ? []
        : suggestWiderFilters(content, query)) {
        expect(scanned(content, { ...query, ...choice })).not.toEqual([]);
      }
    }),
    { seed: 3, numRuns },
  );
}

test('any query, page or offered loosening agrees with a plain scan', () => {
  agreesWithAScan(catalog, 400);
});

if (REAL_FOLDERS) {
  test('and so it does on the real games', async () => {
    agreesWithAScan(buildCatalog(await contentOf(REAL_FOLDERS)), 80);
  });
} else {
  console.log(NO_REAL_RESULTS);
  // eslint-disable-next-line jest/no-disabled-tests
  test.skip(`and so it does on the real games. ${NO_REAL_RESULTS}`, () => {});
}
