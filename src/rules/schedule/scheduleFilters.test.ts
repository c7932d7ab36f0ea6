import fc from 'fast-check';

import { buildCatalog } from '@/rules/content/catalog';
import { BLANK_FORM } from '@/rules/records/recordForm';
import { readGameSearch } from '@/rules/search/gameSearch';

import { contentOf, FIXTURE_FOLDERS } from '../../../test/content';
import {
  filtersForForm,
  filtersFromParams,
  NO_FILTERS,
  paramsOf,
  withFilter,
} from './scheduleFilters';
import {
  followSearch,
  lacksSchedule,
  suggestWiderFilters,
} from './widerFilters';

const today = '2027-01-06';
const JETS = 'chiba-jets';
const FINISHED = { ...NO_FILTERS, view: 'finished' } as const;
const NOVEMBER = { season: '2024-25', month: '2024-11' };
const JANUARY_CALENDAR = { view: null, season: '2026-27', month: '2027-01' };

const queryOf = ({ text = '', ...filters }) => ({
  ...FINISHED,
  today,
  terms: readGameSearch(text, catalog),
  ...filters,
});

let catalog;
beforeAll(async () => {
  catalog = buildCatalog(await contentOf());
});

test.each([
  ['2027-01-06', 'upcoming'],
  ['2026-12-22', 'finished'],
  ['2027-03-01', 'finished'],
  ['2020-01-01', 'upcoming'],
])('on %s it opens on the favourite team, %s', (day, view) => {
  expect(filtersFromParams({}, JETS, catalog, day)).toEqual({
    ...NO_FILTERS,
    team: JETS,
    view,
  });
});

test("a link with a side and no team means the favourite's", () => {
  const link = { side: 'away' };
  expect(filtersFromParams(link, JETS, catalog, today)).toMatchObject({
    team: JETS,
    side: 'away',
  });
  expect(filtersFromParams(link, null, catalog, today).side).toBeNull();
});

test('a favourite team that left the content hides nothing', () => {
  expect(filtersFromParams({}, 'gone', catalog, today).team).toBeNull();
});

test.each([
  [{ month: '2024-11' }, NOVEMBER],
  [{ month: '2024-11', season: '2026-27' }, NOVEMBER],
  [
    { month: '2027-2' },
    { season: '2026-27', month: '2027-02', view: 'upcoming' },
  ],
  [{ season: '2023-24' }, { season: '2023-24' }],
  [{ arena: 'saga-arena' }, { arena: 'saga-arena' }],
  [
    { team: 'kobe-storks', side: 'away' },
    { team: 'kobe-storks', side: 'away' },
  ],
  [{ team: 'kobe-storks' }, { team: 'kobe-storks' }],
  [{ view: 'upcoming', season: '', team: '' }, { view: 'upcoming' }],
  [
    {
      view: 'finished',
      month: '2024-13',
      season: 'x',
      competition: 'y',
      side: 'z',
    },
    {},
  ],
])(
  'the link %j shows what it names, whoever the favourite is',
  (params, named) => {
    expect(filtersFromParams(params, JETS, catalog, today)).toEqual({
      ...FINISHED,
      ...named,
    });
  },
);

test.each([
  [NOVEMBER, { season: '2023-24' }, { season: '2023-24' }],
  [NOVEMBER, { month: null }, { season: '2024-25' }],
  [NOVEMBER, { season: null }, {}],
  [{ view: 'upcoming' }, { month: '2024-11' }, NOVEMBER],
  [NOVEMBER, { view: 'upcoming' }, { ...NOVEMBER, view: 'upcoming' }],
  [{ team: JETS }, { competition: 'national' }, { competition: 'national' }],
  [{ team: JETS }, { competition: 'cup' }, { team: JETS, competition: 'cup' }],
  [{ team: JETS, side: 'home' }, { team: null }, {}],
  [{ competition: 'league' }, { team: 'jpn-m' }, { team: 'jpn-m' }],
] as const)('from %j, choosing %j gives %j', (before, choice, after) => {
  expect(
    withFilter({ ...FINISHED, ...before }, choice, catalog, today),
  ).toEqual({
    ...FINISHED,
    ...after,
  });
});

test('whatever the fan chooses survives the trip through the address', () => {
  const choices = Object.entries({
    view: ['upcoming', 'finished'],
    season: [null, '2023-24', '2024-25'],
    month: [null, '2024-06', '2024-07', '2027-02'],
    team: [null, JETS, 'jpn-w'],
    competition: [null, 'league', 'cup', 'national'],
    arena: [null, 'saga-arena', 'unvisited'],
  }).flatMap(([name, values]) => values.map(value => ({ [name]: value })));
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...choices)), made => {
      let filters = filtersFromParams({}, JETS, catalog, today);
      for (const choice of made) {
        const params = paramsOf(withFilter(filters, choice, catalog, today));
        filters = filtersFromParams(params, JETS, catalog, today);
        expect(filters).toMatchObject(choice);
        expect(paramsOf(filters)).toEqual(params);
      }
    }),
    { seed: 3 },
  );
});

test.each([
  [{ ...NOVEMBER, view: 'upcoming' }, ['finished', 'season']],
  [
    { team: 'kobe-storks', season: '2024-25', month: '2024-12' },
    ['month', 'season', 'team'],
  ],
  [{ team: JETS, text: 'フィンランド' }, ['team']],
  [{ team: JETS, ...NOVEMBER, text: 'フィンランド' }, ['all']],
  [{ team: JETS, text: 'zzz' }, []],
  [
    { team: JETS, side: 'home', arena: 'saga-arena' },
    ['team', 'side', 'arena'],
  ],
  [{ ...JANUARY_CALENDAR, team: JETS, text: '秋田' }, ['otherMonth', 'team']],
] as const)('the empty list %j offers %j', (filters, names) => {
  const query = queryOf(filters);
  expect(suggestWiderFilters(catalog, query).map(({ name }) => name)).toEqual(
    names,
  );
});

test.each([
  [{}, { team: JETS, view: 'upcoming' }],
  [{ gameDate: '2024/11/3' }, { ...NOVEMBER, team: JETS }],
  [{ gameDate: '2024-11-01' }, NOVEMBER],
  [{ gameDate: '2024-11-15' }, { ...NOVEMBER, team: JETS }],
  [
    { gameDate: '2024-11-03', awayTeamId: 'kobe-storks' },
    { ...NOVEMBER, team: 'kobe-storks' },
  ],
  [
    { gameDate: today },
    { season: '2026-27', month: '2027-01', team: JETS, view: 'upcoming' },
  ],
])('the form %j opens the schedule at %j', (fields, filters) => {
  expect(
    filtersForForm({ ...BLANK_FORM, ...fields }, JETS, catalog, today),
  ).toEqual({
    ...FINISHED,
    ...filters,
  });
});

test.each([
  [{ view: 'upcoming', text: '秋田戦' }, { view: 'finished' }],
  [{ view: 'upcoming', text: '琉球戦' }, { view: 'upcoming' }],
  [{ ...JANUARY_CALENDAR, team: JETS, text: '秋田戦' }, NOVEMBER],
  [{ ...JANUARY_CALENDAR, team: JETS, text: '琉球戦' }, { month: '2027-02' }],
  [{ ...JANUARY_CALENDAR, text: 'zzz' }, JANUARY_CALENDAR],
])('the search %j leads to %j', (asked, shown) => {
  expect(followSearch(catalog, queryOf(asked))).toMatchObject(shown);
});

test("a server with only the project's finals and cups lacks every club's schedule", async () => {
  const plain = buildCatalog(await contentOf(FIXTURE_FOLDERS.slice(0, 1)));
  const lacks = (content, filters) =>
    lacksSchedule(content, { ...NO_FILTERS, ...filters });
  expect(lacks(plain, {})).toBe(true);
  expect(lacks(plain, { team: JETS })).toBe(true);
  expect(lacks(plain, { team: 'ryukyu-golden-kings' })).toBe(true);
  expect(lacks(plain, { team: 'jpn-m' })).toBe(false);
  expect(lacks(plain, { competition: 'cup' })).toBe(false);
  expect(lacks(catalog, {})).toBe(false);
  expect(lacks(catalog, { team: JETS })).toBe(false);
  expect(lacks(catalog, { team: 'shonan' })).toBe(true);
});
