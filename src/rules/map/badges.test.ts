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
import { earnedOn, goalsOf, withBadges } from './badges';
import { celebrationAfter } from './celebration';
import { progressOf } from './progress';
import { arenasToVisit } from './upcomingGames';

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
const changed = (logbook, change, within = catalog) =>
  withBadges(withNames(change, logbook, within), logbook, within).after;
const having = ids => changed(EMPTY_LOGBOOK, visits(ids));
const badgesOf = logbook => [...logbook.badges.keys()].sort();
const withArenas = arenas => buildCatalog({ ...content, arenas });

test.each([
  [0, []],
  [4, ['first-game']],
  [5, ['arenas-5', 'first-game']],
  [9, ['arenas-5', 'first-game']],
  [10, ['arenas-10', 'arenas-5', 'first-game', 'games-10']],
  [24, ['arenas-10', 'arenas-5', 'first-game', 'games-10']],
  [25, ['arenas-10', 'arenas-25', 'arenas-5', 'first-game', 'games-10']],
])('%i arenas earn %j', (count, badges) => {
  expect(badgesOf(having(idsIn('kanto').slice(0, count)))).toEqual(badges);
});

test('every arena earns all twenty badges, and deleting one takes back three', () => {
  const all = having(inJapan());
  expect(all.badges.size).toBe(20);
  const after = changed(all, deletion(['okinawa-arena']));
  expect(badgesOf(all).filter(id => !after.badges.has(id))).toEqual([
    'every-arena',
    'region-kyushu',
    'top-division',
  ]);
});

test('typed and overseas arenas and second visits count only as games', () => {
  const kanto = idsIn('kanto').slice(0, 4);
  const logbook = changed(having([...kanto, ...idsIn(null), 'local:Gym']), {
    put: { records: [aRecord({ id: 'again', arenaId: kanto[0] })] },
  });
  expect(badgesOf(logbook)).toEqual(['first-game', 'games-10']);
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
  let logbook = changed(having(hokkaido), visits(['new']), grown);
  logbook = changed(logbook, deletion(['new']), grown);
  expect(badgesOf(logbook)).toContain('region-hokkaido');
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
  const edited = changed(all, visits(['local:Gym']), EMPTY_CATALOG);
  expect(edited.badges).toBe(all.badges);
  const after = changed(all, deletion(['okinawa-arena']), EMPTY_CATALOG);
  expect(badgesOf(after)).not.toContain('region-kyushu');
  expect(changed(after, {}).badges.size).toBe(17);
});

test('an imported badge takes the day of its game, unless the records do not bear it out', () => {
  const badges = ['first-game', 'arenas-25'].map(id => ({
    id,
    unlockedAt: LATER,
    arenaIds: [],
  }));
  const { change } = withBadges(
    { put: { records: [aRecord()], badges } },
    EMPTY_LOGBOOK,
    catalog,
  );
  expect([...applyChange(EMPTY_LOGBOOK, change).badges.values()]).toEqual([
    { ...badges[0], unlockedAt: '2024-11-03T00:00:00.000Z' },
  ]);
});

test('after any saves and deletions, the stored badges are those of the records that remain', () => {
  const some = fc.subarray([...idsIn('hokkaido'), ...idsIn('shikoku')]);
  const step = fc.oneof(some.map(visits), some.map(deletion));
  fc.assert(
    fc.property(fc.array(step, { maxLength: 8 }), steps => {
      let logbook = EMPTY_LOGBOOK;
      for (const planned of steps) {
        const { change, after } = withBadges(planned, logbook, catalog);
        expect(applyChange(logbook, change)).toEqual(after);
        logbook = after;
      }
      expect(badgesOf(logbook)).toEqual(
        badgesOf(having([...logbook.records.keys()])),
      );
      expect(isEmptyChange(withBadges({}, logbook, catalog).change)).toBe(true);
    }),
    { seed: 6, numRuns: 60 },
  );
});

const games = (...days) => ({
  put: {
    records: days.map(([gameDate, arenaId = 'saga-arena']) =>
      aRecord({ id: gameDate + arenaId, gameDate, arenaId }),
    ),
  },
});
const dayOf = (id, { badges }) => badges.get(id) && earnedOn(badges.get(id));

test('a badge has the day of its game, and follows an older game entered later', () => {
  let logbook = changed(EMPTY_LOGBOOK, games(['2024-11-03']), catalog);
  expect(dayOf('first-game', logbook)).toBe('2024-11-03');
  logbook = changed(logbook, games(['2023-10-07']), catalog);
  expect(dayOf('first-game', logbook)).toBe('2023-10-07');
  logbook = changed(logbook, deletion(['2023-10-07saga-arena']));
  expect(dayOf('first-game', logbook)).toBe('2024-11-03');
  expect(dayOf('games-10', logbook)).toBeUndefined();
});

test('each badge is dated by the first day on which the games so far earn it', () => {
  const game = fc.tuple(
    fc.integer({ min: 10, max: 20 }).map(day => `2025-01-${day}`),
    fc.constantFrom(...inJapan(), ...idsIn('hokkaido'), 'local:Gym'),
  );
  fc.assert(
    fc.property(fc.array(game, { maxLength: 150, size: 'max' }), played => {
      const whole = changed(EMPTY_LOGBOOK, games(...played));
      const earned = {};
      for (const day of new Set(played.map(([on]) => on).sort())) {
        const sofar = games(...played.filter(([on]) => on <= day));
        badgesOf(changed(EMPTY_LOGBOOK, sofar)).forEach(
          id => (earned[id] ??= day),
        );
      }
      for (const goal of goalsOf(whole, catalog)) {
        expect(dayOf(goal.id, whole)).toBe(earned[goal.id]);
      }
    }),
    { seed: 6, numRuns: 15 },
  );
});

test('a finished region keeps its day when it grows, and with no content', () => {
  const hokkaido = idsIn('hokkaido');
  const grown = withArenas([
    ...content.arenas,
    { ...catalog.arenas.get(hokkaido[0]), id: 'new' },
  ]);
  const finished = having(hokkaido);
  const again = changed(finished, games(['2026-05-01', 'new']), grown);
  expect([
    dayOf('region-hokkaido', changed(finished, {}, grown)),
    dayOf('region-hokkaido', again),
    dayOf('region-hokkaido', changed(again, {}, EMPTY_CATALOG)),
  ]).toEqual(Array(3).fill('2024-11-03'));
});

test('the top division asks for one home of each of its clubs, and prefectures count once', () => {
  const homes = content.teams
    .filter(({ league }) => league === 'premier')
    .map(
      ({ id }) => content.arenas.find(({ homeOf }) => homeOf.includes(id)).id,
    );
  expect(badgesOf(having(homes))).toContain('top-division');
  expect(
    badgesOf(having(homes.filter(id => id !== 'saga-arena'))),
  ).not.toContain('top-division');
  // Hokkaido, the six of Tohoku and three of Shikoku's four.
  const ten = ['hokkaido', 'tohoku', 'shikoku'].flatMap(idsIn);
  expect(badgesOf(having(ten))).toContain('prefectures-10');
  expect(
    badgesOf(changed(having(ten), deletion(idsIn('hokkaido')))),
  ).not.toContain('prefectures-10');
});

test('missing arenas come by their next game, and those with none last', () => {
  const { topDivision } = progressOf(catalog, having(['saga-arena']).records);
  const missing = arenasToVisit(topDivision, catalog, '2027-01-06');
  const days = missing.map(({ nextGameOn }) => nextGameOn);
  expect(missing).toHaveLength(topDivision.arenas.length - 1);
  expect(missing[0]).toMatchObject({
    arena: { id: 'lala-arena-tokyo-bay' },
    nextGameOn: '2027-01-06',
  });
  expect(days).toEqual([...days].sort());
  expect(days.at(-1)).toBeUndefined();
});

describe('a celebration', () => {
  const BEFORE_SAVING = '2024-01-01T00:00:00.000Z';

  test('gathers saves into one note, which an Undo takes away', () => {
    const [one, two] = [['saga-arena'], ['saga-arena', 'okinawa-arena']].map(
      having,
    );
    const first = celebrationAfter(null, EMPTY_LOGBOOK, one, BEFORE_SAVING);
    const second = celebrationAfter(first, one, two, BEFORE_SAVING);
    expect(second).toEqual({
      arenaIds: ['okinawa-arena', 'saga-arena'],
      badgeIds: ['first-game'],
    });
    expect(celebrationAfter(second, two, EMPTY_LOGBOOK, LATER)).toBeNull();
  });

  test('is not for a second visit, a typed name, or a record that was saved earlier and comes back', () => {
    const one = having(['saga-arena']);
    const more = changed(
      one,
      games(['2020-01-01'], ['2025-01-01', 'local:Gym']),
    );
    expect(celebrationAfter(null, one, more, BEFORE_SAVING)).toBeNull();
    expect(celebrationAfter(null, EMPTY_LOGBOOK, one, LATER)).toBeNull();
  });
});
