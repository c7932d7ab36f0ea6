import fc from 'fast-check';

import { buildCatalog } from '@/rules/content/catalog';
import { readGameSearch } from '@/rules/search/gameSearch';

import {
  contentOf,
  NO_REAL_RESULTS,
  REAL_FOLDERS,
} from '../../../test/content';
import { findGames, UNVISITED } from './findGames';
import { NO_FILTERS } from './scheduleFilters';
import { rowNearest, withMonthHeadings } from './scheduleRows';
import { suggestWiderFilters } from './widerFilters';

const OPEN = { ...NO_FILTERS, today: '2027-01-06' };
const LEAGUE_JETS = { team: 'chiba-jets', competition: 'league' };

let catalog;
beforeAll(async () => {
  catalog = buildCatalog(await contentOf());
});

const found = query => findGames(catalog, { ...OPEN, ...query }).games;
const ids = query => found(query).map(game => game.id);

test('the date decides between upcoming and finished, not the status', () => {
  expect(ids({ ...LEAGUE_JETS, view: 'upcoming' })).toEqual([
    't-today',
    't-upcoming',
  ]);
  expect(ids({ ...LEAGUE_JETS, view: 'finished' }).slice(0, 3)).toEqual([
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
    found({ view: 'finished', ...LEAGUE_JETS, season: '2024-25' }),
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

test("while the fan selects, today's game is listed before it has a result", () => {
  expect(ids({ ...LEAGUE_JETS, view: 'finished', selecting: true })[0]).toBe(
    't-today',
  );
});

test.each([
  [{ side: 'home' }, ['t-home']],
  [{ side: 'away' }, ['t-saturday', 't-sunday']],
  [{ arena: 'akita-city-gymnasium' }, ['t-saturday', 't-sunday']],
  [
    { arena: UNVISITED, visitedArenas: new Set(['akita-city-gymnasium']) },
    ['t-home'],
  ],
])('the filter %j', (filter, expected) => {
  expect(ids({ ...LEAGUE_JETS, month: '2024-11', ...filter })).toEqual(
    expected,
  );
});

test("a club's list has its cup games", () => {
  expect(found({ team: 'chiba-jets', month: '2024-03' })).toMatchObject([
    { competition: 'cup', event: '第99回天皇杯', stage: 'final' },
  ]);
});

/** The filters, written the obvious way. */
function scanned({ games }, query) {
  const { view, season, month, team, side, arena, competition, today } = query;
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
      (!team || !side || game[`${side}TeamId`] === team) &&
      (!arena || game.arenaId === arena) &&
      game.date.startsWith(query.year),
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
      side: fc.constantFrom('home', 'away', null),
      arena: sometimes(other.arenaId),
      competition: sometimes(game.competition),
      today: fc.constantFrom(game.date, other.date, OPEN.today),
      year: fc.constantFrom('', game.date.slice(0, 4), other.date.slice(0, 4)),
    }),
  );
  fc.assert(
    fc.property(queries, fc.integer({ min: 1, max: 40 }), (asked, enough) => {
      const query = { ...asked, terms: readGameSearch(asked.year, content) };
      const idsOf = games => games.map(game => game.id);
      const all = idsOf(scanned(content, query));
      expect(idsOf(findGames(content, query).games)).toEqual(all);

      const { games, more } = findGames(content, query, enough);
      expect(idsOf(games)).toEqual(more ? all.slice(0, games.length) : all);
      expect(games.length).toBeGreaterThanOrEqual(Math.min(enough, all.length));

      // A calendar always has a month.
      for (const { choice } of all.length || !(query.view || query.month)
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

(REAL_FOLDERS ? test : test.skip)(
  `and so it does on the real games${REAL_FOLDERS ? '' : `. ${NO_REAL_RESULTS}`}`,
  async () => {
    agreesWithAScan(buildCatalog(await contentOf(REAL_FOLDERS)), 80);
  },
);
