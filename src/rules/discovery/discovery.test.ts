import fc from 'fast-check';

import { buildCatalog } from '@/rules/content/catalog';
import { suggestGames } from '@/rules/schedule/rankGames';
import { byId } from '@/utils/collections';
import { wallClock } from '@/utils/dates';
import { haversineKm } from '@/utils/geo';

import { aDraft } from '../../../test/backups';
import { aPhoto, aRecord } from '../../../test/builders';
import { contentOf, NOW } from '../../../test/content';
import { NEW_SCAN, scanLibrary } from './discovery';
import { factsOf, formFor, offerFor } from './discoveryOffer';

const KM_NORTH = 1 / 111.195;
const AKITA = 'akita-city-gymnasium';

let content;
let catalog;
beforeAll(async () => {
  content = await contentOf();
  catalog = buildCatalog(content);
});

let taken = 0;
function photoAt(arenaId: string, time: string | number, kmNorth = 0) {
  const { lat, lon } = catalog.arenas.get(arenaId);
  const uri = `photo-${++taken}`;
  return { uri, time: +new Date(time), lat: lat + kmNorth * KM_NORTH, lon };
}

/** Pages of two that overlap, from a library that is generous with the day's edges. */
const libraryOf = photos => async (span, cursor) => {
  const near = photos.filter(
    ({ time }) => time >= span.from - 1000 && time <= span.to,
  );
  const at = Number(cursor ?? 0);
  return {
    photos: near.slice(at, at + 2),
    next: at + 2 < near.length ? String(at + 1) : undefined,
  };
};

async function scanOf(photos, games = catalog) {
  let last = NEW_SCAN;
  await scanLibrary(games, libraryOf(photos), {
    now: NOW,
    stop: { aborted: false },
    report: scan => (last = scan),
  });
  return last;
}

const idsFound = async (photos, games?) =>
  (await scanOf(photos, games)).finds.map(find => find.id);

test('a photo matches within 2 km of a game, on the day at that arena', async () => {
  const at = (time, km = 0) => idsFound([photoAt('saga-arena', time, km)]);
  expect(await at('2024-10-23T19:30+09:00', 1.9)).toEqual(['t-saga']);
  expect(await at('2024-10-23T19:30+09:00', 2.1)).toEqual([]);
  expect(await at('2024-10-23T00:00:00+09:00')).toEqual(['t-saga']);
  expect(await at('2024-10-23T23:59:59.999+09:00')).toEqual(['t-saga']);
  expect(await at('2024-10-22T23:59:59.500+09:00')).toEqual([]);
  expect(await at('2024-10-24T00:00:00+09:00')).toEqual([]);
  expect(await at('2024-10-31T23:30:00Z')).toEqual(['t-early']);
});

test('an evening game abroad keeps its own day, which is tomorrow in Japan', async () => {
  const game = content.games.find(one => one.arenaId === 'stade-pierre-mauroy');
  const photo = photoAt(game.arenaId, `${game.date}T22:30:15+02:00`);
  const [find] = (await scanOf([photo])).finds;
  expect(find.day).toBe(game.date);
  expect(factsOf(find).takenAt).toBe(`${game.date}T22:30:15`);
});

test('called-off games match nothing, and days to come are not read', async () => {
  expect(
    await idsFound([
      photoAt('lala-arena-tokyo-bay', '2024-12-07T15:30+09:00'),
      photoAt('lala-arena-tokyo-bay', '2024-12-08T15:30+09:00'),
      photoAt('okinawa-arena', '2027-02-13T15:30+09:00'),
    ]),
  ).toEqual([]);
});

test('a game has one find, shown by a photo from inside and from mid-game', async () => {
  const inside = photoAt(AKITA, '2024-11-02T15:00+09:00', 0.1);
  const scan = await scanOf([
    photoAt(AKITA, '2024-11-02T15:05+09:00', 1.5),
    photoAt(AKITA, '2024-11-02T11:00+09:00'),
    inside,
    { ...photoAt(AKITA, '2024-11-02T15:00+09:00'), lat: null, lon: null },
    photoAt(AKITA, '2024-11-03T15:00+09:00'),
  ]);
  expect(scan).toMatchObject({
    finds: [
      { id: 't-sunday', photoCount: 1 },
      { id: 't-saturday', photoCount: 3, photo: inside },
    ],
    seen: 5,
    unlocated: 1,
    progress: 1,
  });
});

test('of two games in one arena, the one that was being played is found', async () => {
  const at = time => idsFound([photoAt('okinawa-arena', time)]);
  expect(await at('2023-08-27T18:40+09:00')).toEqual([
    'nt-20230827-aus-m-ger-m',
  ]);
  expect(await at('2023-08-27T21:00+09:00')).toEqual([
    'nt-20230827-jpn-m-fin-m',
  ]);
});

test('of two arenas, the nearer one with a game leads', async () => {
  const hosting = (...arenaIds) =>
    buildCatalog({
      ...content,
      games: arenaIds.map(arenaId => ({
        ...catalog.games.get('t-sunday'),
        id: `at ${arenaId}`,
        arenaId,
      })),
    });
  const photos = [photoAt('ariake-coliseum', '2024-11-03T15:00+09:00')];
  expect(
    await idsFound(photos, hosting('ariake-arena', 'ariake-coliseum')),
  ).toEqual(['at ariake-coliseum']);
  expect(await idsFound(photos, hosting('ariake-arena', null))).toEqual([
    'at ariake-arena',
  ]);
});

describe('a game with no arena listed', () => {
  const sundayAt = (arenaId, km = 0) => [
    photoAt(arenaId, '2024-11-03T15:00+09:00', km),
  ];
  const alsoWith = fields =>
    buildCatalog({
      ...content,
      games: [
        ...content.games,
        { ...catalog.games.get('t-no-arena'), id: 'other', ...fields },
      ],
    });

  test("is found at its home club's arena, and not at its guest's or any other", async () => {
    const { finds } = await scanOf(sundayAt('konohana-arena', 1));
    expect(finds.map(find => formFor(find, aPhoto(), null))).toMatchObject([
      {
        scheduleGameId: 't-no-arena',
        arenaId: 'konohana-arena',
        arenaChosen: true,
      },
    ]);
    const elsewhere = content.arenas
      .filter(arena => !arena.homeOf.includes('veltex-shizuoka'))
      .flatMap(arena => sundayAt(arena.id));
    expect((await idsFound(elsewhere)).sort()).toEqual([
      't-okinawa',
      't-sunday',
    ]);
  });

  test('is found inside another arena that the club has used, but not from the street', async () => {
    const used = alsoWith({ date: '2024-12-01', arenaId: 'hamamatsu-arena' });
    expect(await idsFound(sundayAt('hamamatsu-arena'), used)).toEqual([
      't-no-arena',
    ]);
    expect(await idsFound(sundayAt('hamamatsu-arena', 1), used)).toEqual([]);
  });

  test('is left for the fan to choose when another could have been there', async () => {
    const two = alsoWith({ awayTeamId: 'alvark-tokyo' });
    const [find] = (await scanOf(sundayAt('konohana-arena'), two)).finds;
    const form = formFor(find, aPhoto(), null);
    expect(form).toMatchObject({
      gameDate: '2024-11-03',
      arenaId: 'konohana-arena',
      scheduleGameId: null,
    });
    const hints = { favouriteTeamId: 'chiba-jets', visitedArenas: new Set() };
    expect(suggestGames(form, two, hints)[0].homeTeamId).toBe(
      'veltex-shizuoka',
    );
  });
});

test('stopping ends the reading within a page', async () => {
  const stop = { aborted: false };
  const report = jest.fn();
  const read = jest.fn(async () => {
    stop.aborted = true;
    return { photos: [], next: 'more' };
  });
  await scanLibrary(catalog, read, { now: NOW, stop, report });
  expect(read).toHaveBeenCalledTimes(1);
  expect(report).not.toHaveBeenCalled();
});

test('the finds hold exactly the photos that a plain comparison matches', async () => {
  const games = content.games.filter(game =>
    /^t-(saga|early|saturday)/.test(game.id),
  );
  const few = buildCatalog({ ...content, games });
  const anyPhoto = fc
    .tuple(
      fc.constantFrom(...games),
      fc.integer({ min: -30 * 60, max: 30 * 60 }),
      fc.integer({ min: -30, max: 30 }),
      fc.integer({ min: -30, max: 30 }),
    )
    .map(([game, minutes, north, east]) => {
      const time = Date.parse(game.tipoff) + minutes * 60_000;
      const photo = photoAt(game.arenaId, time, north / 10);
      return { ...photo, lon: photo.lon + east / 1000 };
    });
  await fc.assert(
    fc.asyncProperty(fc.array(anyPhoto, { maxLength: 30 }), async photos => {
      const expected = games.map(game => [
        game.id,
        photos.filter(
          photo =>
            wallClock(photo.time, '+09:00').startsWith(game.date) &&
            haversineKm(photo, catalog.arenas.get(game.arenaId)) <= 2,
        ).length,
      ]);
      const { finds } = await scanOf(photos, few);
      expect(new Map(finds.map(find => [find.id, find.photoCount]))).toEqual(
        new Map(expected.filter(([, count]) => count > 0)),
      );
    }),
    { seed: 6 },
  );
});

test('a find offers a draft, the waiting draft, or its photo for the record', async () => {
  const photo = photoAt(AKITA, '2024-11-03T15:00:07+09:00');
  const [find] = (await scanOf([photo])).finds;
  const offer = (records, drafts = []) =>
    offerFor(find, { records: byId(records), drafts: byId(drafts) }).kind;
  const holding = (...photos) => [aRecord({ photos: photos.map(aPhoto) })];
  const draft = { ...aDraft('draft'), form: formFor(find, aPhoto(), null) };

  expect(offer([], [aDraft('other')])).toBe('new');
  expect(offer([aRecord({ scheduleGameId: 't-okinawa' })])).toBe('new');
  expect(offer([], [draft])).toBe('draft');
  expect(offer(holding(), [aDraft('record')])).toBe('attach');
  expect(offer(holding({}))).toBe('attach');
  expect(offer([aRecord({ scheduleGameId: null })])).toBe('attach');
  expect(offer(holding({ libraryUri: photo.uri }))).toBe('recorded');
  expect(offer(holding({ takenAt: '2024-11-03T15:00:07' }))).toBe('recorded');
  expect(offer(holding({}, {}, {}, {}, {}))).toBe('recorded');
});
