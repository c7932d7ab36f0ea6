import fc from 'fast-check';

import { buildCatalog, EMPTY_CATALOG } from '@/rules/content/catalog';
import {
  applyChange,
  EMPTY_LOGBOOK,
  isEmptyChange,
  withNames,
} from '@/rules/records/logbookChange';

import { aRecord } from '../../../test/builders';
import { contentOf } from '../../../test/content';
import { withBadges } from './badges';
import { progressOf } from './progress';

const EARLIER = '2025-01-01T00:00:00.000Z';
const LATER = '2026-01-01T00:00:00.000Z';

let content, catalog;
beforeAll(async () => {
  content = await contentOf();
  catalog = buildCatalog(content);
});

const idsIn = region =>
  content.arenas.filter(arena => arena.region === region).map(({ id }) => id);
const inJapan = () =>
  content.arenas.filter(({ region }) => region).map(({ id }) => id);
const visits = ids => ({
  put: { records: ids.map(id => aRecord({ id, arenaId: id })) },
});
const deletion = ids => ({ remove: { records: ids } });
const changed = (logbook, change, within = catalog, now = EARLIER) =>
  withBadges(withNames(change, logbook, within), logbook, within, now).after;
const having = ids => changed(EMPTY_LOGBOOK, visits(ids));
const badgesOf = logbook => [...logbook.badges.keys()].sort();
const withArenas = arenas => buildCatalog({ ...content, arenas });

test.each([
  [0, []],
  [4, ['first-game']],
  [5, ['arenas-5', 'first-game']],
  [9, ['arenas-5', 'first-game']],
  [10, ['arenas-10', 'arenas-5', 'first-game']],
  [24, ['arenas-10', 'arenas-5', 'first-game']],
  [25, ['arenas-10', 'arenas-25', 'arenas-5', 'first-game']],
])('%i arenas earn %j', (count, badges) => {
  expect(badgesOf(having(idsIn('kanto').slice(0, count)))).toEqual(badges);
});

test('every arena earns all thirteen badges, and deleting one takes back two', () => {
  const all = having(inJapan());
  expect(all.badges.size).toBe(13);
  const after = changed(all, deletion(['okinawa-arena']));
  expect(badgesOf(all).filter(id => !after.badges.has(id))).toEqual([
    'every-arena',
    'region-kyushu',
  ]);
});

test('typed and overseas arenas and second visits count for nothing but a first game', () => {
  const kanto = idsIn('kanto').slice(0, 4);
  const logbook = changed(having([...kanto, ...idsIn(null), 'local:Gym']), {
    put: { records: [aRecord({ id: 'again', arenaId: kanto[0] })] },
  });
  expect(badgesOf(logbook)).toEqual(['first-game']);
  const { arenas, visited, regions } = progressOf(catalog, logbook.records);
  expect([visited.length, arenas.length]).toEqual([4, inJapan().length]);
  expect(regions.map(tally => tally.visited.length)).toEqual([
    0, 0, 4, 0, 0, 0, 0, 0,
  ]);
});

test('a newly published arena takes nothing back, but a deletion still can', () => {
  const hokkaido = idsIn('hokkaido');
  const grown = withArenas([
    ...content.arenas,
    { ...catalog.arenas.get(hokkaido[0]), id: 'new' },
  ]);
  let logbook = changed(having(hokkaido), visits(['new']), grown, LATER);
  logbook = changed(logbook, deletion(['new']), grown, LATER);
  expect(logbook.badges.get('region-hokkaido').unlockedAt).toBe(EARLIER);
  logbook = changed(logbook, deletion([hokkaido[0]]), grown);
  expect(badgesOf(logbook)).toEqual(['first-game']);
});

test('a withdrawn arena leaves the count and takes no badge back', () => {
  const five = idsIn('kanto').slice(0, 5);
  const shrunk = withArenas(content.arenas.filter(({ id }) => id !== five[0]));
  const logbook = changed(having(five), {}, shrunk);
  expect(progressOf(shrunk, logbook.records).visited).toHaveLength(4);
  expect(badgesOf(logbook)).toContain('arenas-5');
});

test('while the content is not loaded, only a deletion takes a badge back', () => {
  const all = having(inJapan());
  const edited = changed(all, visits(['local:Gym']), EMPTY_CATALOG, LATER);
  expect(edited.badges).toBe(all.badges);
  const after = changed(all, deletion(['okinawa-arena']), EMPTY_CATALOG);
  expect(after.badges.size).toBe(11);
});

test('an imported badge keeps its date, unless the records do not bear it out', () => {
  const badges = ['first-game', 'arenas-25'].map(id => ({
    id,
    unlockedAt: EARLIER,
    arenaIds: [],
  }));
  const { change } = withBadges(
    { put: { records: [aRecord()], badges } },
    EMPTY_LOGBOOK,
    catalog,
    LATER,
  );
  expect([...applyChange(EMPTY_LOGBOOK, change).badges.values()]).toEqual([
    badges[0],
  ]);
});

test('after any saves and deletions, the stored badges are those of the records that remain', () => {
  const some = fc.subarray([...idsIn('hokkaido'), ...idsIn('shikoku')]);
  const step = fc.oneof(some.map(visits), some.map(deletion));
  fc.assert(
    fc.property(fc.array(step, { maxLength: 8 }), steps => {
      let logbook = EMPTY_LOGBOOK;
      for (const planned of steps) {
        const { change, after } = withBadges(
          planned,
          logbook,
          catalog,
          EARLIER,
        );
        expect(applyChange(logbook, change)).toEqual(after);
        logbook = after;
      }
      expect(badgesOf(logbook)).toEqual(
        badgesOf(having([...logbook.records.keys()])),
      );
      expect(
        isEmptyChange(withBadges({}, logbook, catalog, LATER).change),
      ).toBe(true);
    }),
    { seed: 6, numRuns: 60 },
  );
});
