import { buildCatalog } from '@/rules/content/catalog';
import { NO_FILTERS } from '@/rules/schedule/scheduleFilters';
import { byId } from '@/utils/collections';

import { aRecord } from '../../../test/builders';
import { contentOf } from '../../../test/content';
import { planBatch, selectableAtOnce } from './recordMany';

const today = '2027-01-06';

let catalog;
beforeAll(async () => {
  catalog = buildCatalog(await contentOf());
});

const plan = (gameIds, { records = [], arenas = {} } = {}) =>
  planBatch(
    {
      gameIds,
      arenas: new Map(Object.entries(arenas)),
      favouriteTeamId: 'chiba-jets',
      today,
    },
    catalog,
    byId(records),
  );

test('a selected game becomes the record that the editor would save, once', () => {
  const { id, createdAt, updatedAt, ...fields } = aRecord();
  expect(plan(['t-sunday', 't-sunday'])).toEqual({
    ready: [fields],
    needArena: [],
    skipped: 0,
  });
  expect(plan(['t-no-result']).ready).toMatchObject([{ homeScore: null }]);
});

test('recorded, called-off, future and withdrawn games are skipped', () => {
  const byHand = aRecord({
    id: 'by-hand',
    scheduleGameId: null,
    gameDate: '2024-11-02',
    homeTeamId: 'chiba-jets',
    awayTeamId: 'akita-northern-happinets',
  });
  const skipped = [
    't-sunday',
    't-saturday',
    't-postponed',
    't-cancelled',
    't-upcoming',
    'withdrawn',
  ];
  expect(
    plan([...skipped, 't-home'], { records: [aRecord(), byHand] }),
  ).toMatchObject({ ready: [{ scheduleGameId: 't-home' }], skipped: 6 });
});

test('a missing arena is asked for, and an answer never replaces a listed one', () => {
  const games = ['t-no-arena', 't-saga'];
  expect(plan(games).needArena).toMatchObject([{ id: 't-no-arena' }]);
  const arenas = { 't-no-arena': 'local:Gym', 't-saga': 'local:Gym' };
  expect(plan(games, { arenas }).ready).toMatchObject([
    { arenaId: 'local:Gym', arenaChosen: true },
    { arenaId: 'saga-arena', arenaChosen: false },
  ]);
});

test('"Select all" takes only what can be recorded, and only from a narrowed list', () => {
  const all = filters =>
    selectableAtOnce(
      catalog,
      { ...NO_FILTERS, today, season: '2024-25', ...filters },
      byId([aRecord()]),
    );
  expect(all({})).toEqual([]);
  expect(all({ team: 'chiba-jets', competition: 'league' })).toEqual([
    't-saga',
    't-saturday',
    't-home',
    't-playoff',
  ]);
});
