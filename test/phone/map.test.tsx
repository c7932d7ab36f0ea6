import { aRecord } from '../builders';
import { network } from '../fakes/network';
import { phone } from '../fakes/phone';
import { jpegPhoto } from '../photos';
import { fixtureContent, launchApp, type App } from './app';
import { openGame, saveAndShow } from './editor';
import { settle } from './stores';

const AKITA = 'akita-city-gymnasium';
const MAP = { width: 390, height: 560 };
const STARTED = ['load', 'token pk.test', 'telemetry false', 'map'];

afterEach(() => delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN);

const store = (app: App, fields) =>
  app.act(() =>
    require('@/stores/records').saveRecord(fields.arenaId, aRecord(fields)),
  );

async function layOutOutlineMap(app: App) {
  const map = await app.screen.findByTestId(
    'outline-map',
    {},
    { timeout: 30_000 },
  );
  app.fireEvent(map, 'layout', {
    nativeEvent: { layout: MAP },
  });
}

async function arenasInJapan() {
  return (await fixtureContent).arenas.filter(arena => arena.region);
}

test('checks 4 and 5: a record stars its arena until it is deleted, and with no token Mapbox is never loaded', async () => {
  const arenas = await arenasInJapan();
  const inTohoku = arenas.filter(({ region }) => region === 'tohoku').length;
  const app = await launchApp();
  const { screen } = app;
  await openGame(app, '2024-11-03', 'akita-northern-happinets');
  phone.picker.willPick(jpegPhoto({ takenAt: '2024-11-03T14:30:00' }));
  await app.tapId('add-photo');
  await app.waitFor(() => expect(phone.files.documents()).toHaveLength(2));
  await saveAndShow(app);
  expect(screen.getByTestId('badge-earned')).toHaveTextContent(/First game/);
  expect(screen.getByTestId('toast')).toHaveTextContent(/Saved/);

  await app.tap('Back');
  await app.tap('Map', 'tab');
  await layOutOutlineMap(app);
  const marker = await screen.findByTestId(`marker-${AKITA}`);
  expect(marker.findAll(node => node.props.fill === '#ffd23f')).not.toEqual([]);
  expect(
    marker.findAll(node => /thumb/.test(node.props.source?.uri)),
  ).not.toEqual([]);
  await app.tap(`visited 1 / total ${arenas.length}`);
  expect(screen.getByTestId('region-tohoku')).toHaveTextContent(
    `Tohoku1 / ${inTohoku}`,
  );

  await app.tap('Back');
  await app.tapId(`marker-${AKITA}`);
  await app.tapId(/^record-row-/);
  await app.tap('Delete');
  await app.tap('Delete');
  await screen.findByTestId('arena-detail');
  await app.tap('Back');
  expect(screen.queryByTestId(`marker-${AKITA}`)).toBeNull();
  await app.tap(`visited 0 / total ${arenas.length}`);
  expect(screen.getByTestId('region-tohoku')).toHaveTextContent(
    `Tohoku0 / ${inTohoku}`,
  );
  expect(app.logbook().badges.size).toBe(0);
  expect(phone.mapbox.calls).toEqual([]);
});

test('the built-in map follows a drag and a pinch, and a tap opens the dot under it', async () => {
  const app = await launchApp();
  // The gesture helpers import the library's root, which would add hooks to a running test.
  jest.doMock('@testing-library/react-native', () => app);
  const gestures = require('react-native-gesture-handler/jest-utils');
  const { ACTIVE } = require('react-native-gesture-handler').State;
  async function perform(name, ...moves) {
    // A gesture takes its new callbacks a tick after a render.
    await settle();
    await app.act(async () =>
      gestures.fireGestureHandler(
        gestures.getByGestureTestId(name),
        moves.map(move => ({ ...move, state: ACTIVE })),
      ),
    );
  }
  await app.tap('Map', 'tab');
  await layOutOutlineMap(app);
  const { onScreen, wholeJapan } = require('@/rules/map/mapCamera');
  const okinawa = (await arenasInJapan()).find(
    ({ id }) => id === 'okinawa-arena',
  );
  const point = require('@/rules/map/japanMap').pointOnMap(okinawa);
  const { x, y } = onScreen(point, wholeJapan(MAP), MAP);

  const focus = { focalX: x, focalY: y };
  await perform('map-pinch', ...[1, 4, 20].map(scale => ({ ...focus, scale })));
  await perform(
    'map-pan',
    ...[0, 40, 100].map(by => ({ translationX: by, translationY: -by })),
  );
  await perform('map-tap', { x, y });
  expect(app.screen.queryByTestId('arena-detail')).toBeNull();
  await perform('map-tap', { x: x + 100, y: y - 100 });
  expect(
    app.screen.getByRole('heading', { name: okinawa.nameEn }),
  ).toBeVisible();
});

test('with a token, Mapbox starts when the tab opens, and reaches both Yoyogi halls', async () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
  const arenas = await arenasInJapan();
  const arena = id => arenas.find(candidate => candidate.id === id);
  const app = await launchApp();
  await app.contentLoaded();
  await store(app, { arenaId: AKITA });
  expect(phone.mapbox.calls).toEqual([]);

  await app.tap('Map', 'tab');
  expect((await app.screen.findByTestId('mapbox-marker')).props).toMatchObject({
    coordinate: [arena(AKITA).lon, arena(AKITA).lat],
    allowOverlap: true,
  });
  await app.waitFor(() => expect(phone.mapbox.calls).toEqual(STARTED));
  expect(phone.mapbox.dots).toHaveLength(arenas.length - 1);

  for (const id of ['yoyogi-second-gymnasium', 'yoyogi-first-gymnasium']) {
    for (let taps = 0; taps < 8; taps++) {
      if (!app.screen.queryByTestId('arena-detail')) {
        await app.act(() => phone.mapbox.tap(arena(id)));
      }
    }
    expect(app.screen.getByText(arena(id).nameEn)).toBeVisible();
    await app.tap('Back');
  }
  expect(phone.mapbox.zoom).toBeGreaterThan(12);
  expect(phone.mapbox.calls).toEqual(STARTED);

  await app.tap('Settings', 'tab');
  await app.tap(/^Privacy/);
  expect(app.screen.getByTestId('privacy')).toHaveTextContent(/Mapbox still/);
});

test('when Mapbox never finishes loading, the built-in map takes over until a retry', async () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
  phone.mapbox.setTilesArrive(false);
  const app = await launchApp();
  await app.contentLoaded();
  await store(app, { arenaId: AKITA });
  await app.tap('Map', 'tab');
  await app.screen.findByTestId('mapbox');
  expect(app.screen.getByTestId(`visited-${AKITA}`)).toBeVisible();

  await layOutOutlineMap(app);
  expect(app.screen.queryByTestId('mapbox')).toBeNull();
  expect(app.screen.getByTestId(`marker-${AKITA}`)).toBeVisible();

  phone.mapbox.setTilesArrive(true);
  await app.tap('Try again');
  await app.screen.findByTestId('mapbox');
  expect(app.screen.queryByTestId('outline-map')).toBeNull();
  expect(app.screen.queryByLabelText('Loading')).toBeNull();
});

test('before the first download the visited list works, and Mapbox waits', async () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
  network.setOnline(false);
  const app = await launchApp();
  await app.tap('Map', 'tab');
  await store(app, { arenaId: 'local:Town Gym', scheduleGameId: null });
  await app.screen.findByText('Connect once to load data');
  await app.tap(/Town Gym/);
  expect(await app.screen.findByTestId('arena-detail')).toHaveTextContent(
    /You typed this name in.*2024\.11\.03/,
  );
  expect(phone.mapbox.calls).toEqual([]);
});
