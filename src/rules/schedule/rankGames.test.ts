import { buildCatalog } from '@/rules/content/catalog';
import { BLANK_FORM } from '@/rules/records/recordForm';

import { aPhoto } from '../../../test/builders';
import {
  contentOf,
  NO_REAL_RESULTS,
  REAL_FOLDERS,
} from '../../../test/content';
import { calledOff, tipoffClock } from './games';
import { arenaOfPhotos, suggestGames } from './rankGames';

let catalog;
beforeAll(async () => {
  catalog = buildCatalog(await contentOf());
});

const NOBODY = { favouriteTeamId: null, visitedArenas: new Set() };
const JETS_FAN = { ...NOBODY, favouriteTeamId: 'chiba-jets' };

const suggested = (fields, hints = NOBODY, source = catalog) =>
  suggestGames(
    { ...BLANK_FORM, gameDate: '2024-11-03', ...fields },
    source,
    hints,
  ).map(game => game.id);

function eveningAt(arenaId?: string) {
  const { lat = null, lon = null } = catalog.arenas.get(arenaId) ?? {};
  return { photos: [aPhoto({ takenAt: '2024-11-03T18:30:00', lat, lon })] };
}

test('ranks by photo location, favourite team, visited arenas, then tip-off', () => {
  const visiting = (fan, id) => ({ ...fan, visitedArenas: new Set([id]) });
  expect(suggested(eveningAt('okinawa-arena'), JETS_FAN)[0]).toBe('t-okinawa');
  expect(suggested(eveningAt(), visiting(JETS_FAN, 'okinawa-arena'))[0]).toBe(
    't-sunday',
  );
  expect(
    suggested(eveningAt(), visiting(NOBODY, 'akita-city-gymnasium'))[0],
  ).toBe('t-sunday');
  expect(suggested(eveningAt())).toEqual([
    't-okinawa',
    't-sunday',
    't-no-arena',
  ]);
});

test("a game with no arena leads at its club's home and near it, and far games come last", () => {
  const order = ['t-no-arena', 't-sunday', 't-okinawa'];
  expect(suggested(eveningAt('konohana-arena'), JETS_FAN)).toEqual(order);
  expect(suggested(eveningAt('hamamatsu-arena'), JETS_FAN)).toEqual(order);
});

test("a photo gives an arena only to a game without one, on its day and at one of its club's", () => {
  const arenaOf = (arenaId, change = {}) =>
    arenaOfPhotos(
      { ...catalog.games.get('t-no-arena'), ...change },
      eveningAt(arenaId).photos,
      catalog,
    )?.id;
  expect(arenaOf('konohana-arena')).toBe('konohana-arena');
  expect(arenaOf('konohana-arena', { date: '2024-11-02' })).toBeUndefined();
  expect(arenaOf('saga-arena', { arenaId: 'saga-arena' })).toBeUndefined();
  expect(arenaOf('okinawa-arena')).toBeUndefined();
  expect(arenaOf(undefined)).toBeUndefined();
});

test('an entered arena leads to its game, or else to one with no arena listed', () => {
  expect(suggested({ arenaId: 'okinawa-arena' }, JETS_FAN)[0]).toBe(
    't-okinawa',
  );
  expect(suggested({ arenaId: 'local:Gym' }, JETS_FAN)[0]).toBe('t-no-arena');
});

test('teams entered by hand find their game either way round, and only it', () => {
  const teams = {
    homeTeamId: 'chiba-jets',
    awayTeamId: 'akita-northern-happinets',
  };
  expect(suggested(teams)).toEqual(['t-sunday']);
  expect(suggested({ ...teams, awayTeamId: 'alvark-tokyo' })).toEqual([]);
  expect(suggested({ scheduleGameId: 't-sunday' })).toEqual([]);
});

describe('a photo from the arena at tip-off ranks its game first', () => {
  function expectEveryGameFirst(source) {
    const arenasOf = game =>
      [...source.arenas.values()].filter(({ id, homeOf }) =>
        game.arenaId ? id === game.arenaId : homeOf.includes(game.homeTeamId),
      );
    const played = [...source.games.values()].filter(game => !calledOff(game));
    const tried = played.flatMap(game =>
      arenasOf(game).map(arena => {
        const takenAt = `${game.date}T${tipoffClock(game, source) ?? '00:00'}:00`;
        const photos = [aPhoto({ takenAt, lat: arena.lat, lon: arena.lon })];
        const [id] = suggested(
          { gameDate: game.date, photos },
          JETS_FAN,
          source,
        );
        return { game, arena, first: source.games.get(id) };
      }),
    );
    const missed = tried.filter(({ game, first }) => first !== game);
    // No photo can tell a game with no time from another that the same arena may have held that day.
    const couldBeEither = ({ game, arena, first }) =>
      !game.timeKnown && arenasOf(first).includes(arena);

    expect(missed.filter(miss => !couldBeEither(miss))).toEqual([]);
    expect(tried.length - missed.length).toBeGreaterThan(played.length / 2);
  }

  test("for the project's games", () => expectEveryGameFirst(catalog));

  (REAL_FOLDERS ? test : test.skip)(
    `for every real game${REAL_FOLDERS ? '' : `. ${NO_REAL_RESULTS}`}`,
    async () =>
      expectEveryGameFirst(buildCatalog(await contentOf(REAL_FOLDERS))),
  );
});
