import { pointOnMap } from '@/rules/map/japanMap';
import { onScreen, wholeJapan } from '@/rules/map/mapCamera';

import { aRecord } from '../builders';
import { network } from '../fakes/network';
import { phone } from '../fakes/phone';
import { jpegPhoto } from '../photos';
import { fixtureContent, launchApp, type App } from './app';
import { openGame, saveAndShow } from './editor';
import { settle } from './stores';

const AKITA = 'akita-city-gymnasium';
const YOYOGI = ['yoyogi-first-gymnasium', 'yoyogi-second-gymnasium'];
const MAP = { width: 390, height: 560 };
const STARTED = ['load', 'token pk.test', 'telemetry false', 'map'];

afterEach(() => delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN);

const store = (app: App, fields) =>
  app.act(() =>
    require('@/stores/records').saveRecord(fields.arenaId, aRecord(fields)),
  );

async function layOut(app: App, testID = 'outline-map') {
  app.fireEvent(await app.screen.findByTestId(testID), 'layout', {
    nativeEvent: { layout: MAP },
  });
}

const inWholeJapan = position =>
  onScreen(pointOnMap(position), wholeJapan(MAP), MAP);

const pressMap = (app: App, { x, y }) =>
  app.act(async () =>
    app.fireEvent.press(app.screen.getByTestId('map-surface'), {
      nativeEvent: { locationX: x, locationY: y },
    }),
  );

const mapSettles = () => new Promise(resolve => setTimeout(resolve, 410));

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
  expect(screen.getByTestId('first-visit')).toHaveTextContent(/Arena no. 1/);
  expect(screen.getByTestId('toast')).toHaveTextContent(/Saved/);

  await app.tap('Back');
  await app.tap('Map', 'tab');
  await layOut(app);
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
  await layOut(app);
  const okinawa = (await arenasInJapan()).find(
    ({ id }) => id === 'okinawa-arena',
  );
  const { x, y } = inWholeJapan(okinawa);

  const focus = { focalX: x, focalY: y };
  await perform('map-pinch', ...[1, 4, 20].map(scale => ({ ...focus, scale })));
  await perform(
    'map-pan',
    ...[0, 40, 100].map(by => ({ translationX: by, translationY: -by })),
  );
  await mapSettles();
  await pressMap(app, { x, y });
  expect(app.screen.queryByTestId('arena-detail')).toBeNull();
  await pressMap(app, { x: x + 100, y: y - 100 });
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
  await layOut(app, 'street-map');
  expect((await app.screen.findByTestId('mapbox-marker')).props).toMatchObject({
    coordinate: [
      expect.closeTo(arena(AKITA).lon, 6),
      expect.closeTo(arena(AKITA).lat, 6),
    ],
    allowOverlap: true,
  });
  await app.waitFor(() => expect(phone.mapbox.calls).toEqual(STARTED));
  expect(phone.mapbox.dots).toHaveLength(arenas.length - 1);

  const tapOn = id => app.act(async () => phone.mapbox.tap(arena(id)));
  for (let zooms = 0; zooms < 2; zooms++) {
    // The second half of a double tap does nothing.
    await tapOn(YOYOGI[0]);
    await tapOn(YOYOGI[0]);
    await mapSettles();
  }
  expect(app.screen.queryByTestId('arena-detail')).toBeNull();
  for (const id of YOYOGI) {
    await tapOn(id);
    expect(app.screen.getByText(arena(id).nameEn)).toBeVisible();
    await app.tap('Back');
  }
  for (const arenaId of YOYOGI) {
    await store(app, { arenaId, scheduleGameId: null });
  }
  await app.tapId('visited-cluster');
  await app.tapId(`arena-row-${YOYOGI[1]}`);
  expect(app.screen.getByTestId(`record-row-${YOYOGI[1]}`)).toBeVisible();
  await app.tap('Back');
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
  const timers = jest.spyOn(globalThis, 'setTimeout');
  await app.tap('Map', 'tab');
  await layOut(app, 'street-map');
  expect(app.screen.getByTestId('mapbox')).toBeVisible();
  expect(app.screen.getByTestId(`visited-${AKITA}`)).toBeVisible();

  const [giveUp] = timers.mock.calls.find(([, ms]) => ms === 6000);
  timers.mockRestore();
  await app.act(async () => giveUp());
  await layOut(app);
  expect(app.screen.queryByTestId('mapbox')).toBeNull();
  expect(app.screen.getByTestId(`marker-${AKITA}`)).toBeVisible();

  phone.mapbox.setTilesArrive(true);
  await app.tap('Try again');
  await layOut(app, 'street-map');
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

test('a count of games says which of them have not been played', async () => {
  const app = await launchApp();
  await app.contentLoaded();
  await app.tap('Map', 'tab');
  await store(app, {
    arenaId: AKITA,
    gameDate: '2027-02-13',
    scheduleGameId: 'to-come',
  });
  const visit = () => app.screen.getByTestId(`visited-${AKITA}`);
  expect(visit()).toHaveTextContent(/1 gameNot played yet$/);
  await app.act(() =>
    require('@/stores/records').saveRecord('played', aRecord()),
  );
  expect(visit()).toHaveTextContent(/2 games1 not played$/);
  await app.tap('Arenas', 'tab');
  await app.type('search', 'CNA');
  expect(await app.screen.findByTestId(`arena-row-${AKITA}`)).toHaveTextContent(
    /2 games1 not played$/,
  );
});

test('a bar leads to its missing arenas, and an arena to its games and the map app', async () => {
  const app = await launchApp();
  const { screen } = app;
  await app.contentLoaded();
  await store(app, { arenaId: 'saga-arena', scheduleGameId: null });
  await app.tap('Map', 'tab');
  await app.tapId('map-counter');
  expect(screen.getByTestId('badge-first-game')).toHaveTextContent(
    /2024\.11\.03/,
  );
  await app.tapId('region-kyushu');
  expect(
    await screen.findByTestId('arena-row-okinawa-arena'),
  ).toHaveTextContent(/Next game 2027\.02\.13/);

  await app.tapId('arena-row-okinawa-arena');
  expect(screen.getByTestId('arena-detail')).toHaveTextContent(
    /Formerly Okinawa Arena.*Home of Ryukyu Golden Kings/,
  );
  const { openURL } = require('react-native').Linking;
  openURL.mockRejectedValueOnce(new Error('No Activity found'));
  await app.tap('Open in Maps', 'link');
  expect(openURL).toHaveBeenCalledWith(
    expect.stringMatching(/26\.33\d+,127\.78/),
  );
  expect(await screen.findByTestId('toast')).toHaveTextContent(/map app/);
  await app.tap('Record this game');
  expect(await screen.findByTestId('plan-to-go')).toBeVisible();
});

test('a place that is not known leads to a pin, which is stored under its name', async () => {
  const shinjuku = { lat: 35.6938, lon: 139.7036 };
  const app = await launchApp();
  await app.tap('Settings', 'tab');
  await app.tapId('home-location');
  await app.type('search', '新宿区');
  await app.tap('Place a pin on the map');
  await layOut(app, 'home-map');
  const save = () => app.screen.getByRole('button', { name: 'Save' });
  expect(save()).toBeDisabled();
  await pressMap(app, inWholeJapan(shinjuku));
  // TalkBack and the Enter key press the map at no point.
  await pressMap(app, { x: undefined, y: undefined });
  expect(app.screen.getByTestId('home-pin-name').props.defaultValue).toBe(
    '新宿区',
  );
  await app.type('home-pin-name', 'あ'.repeat(101));
  expect(save()).toBeDisabled();
  await app.type('home-pin-name', ' うち ');
  await app.tap('Save');
  await app.waitFor(() =>
    expect(app.screen.getByTestId('home-location')).toHaveTextContent(/うち/),
  );
  expect(JSON.parse(phone.storage.values.get('settings')).home).toEqual({
    label: 'うち',
    lat: expect.closeTo(shinjuku.lat, 4),
    lon: expect.closeTo(shinjuku.lon, 4),
  });
});

test('one tap on game day is celebrated until its Undo, and so is a whole batch, in one note', async () => {
  const app = await launchApp();
  const { screen } = app;
  await app.contentLoaded();
  await app.act(() =>
    require('@/stores/settings').changeSettings({
      favouriteTeamId: 'chiba-jets',
      favouriteAsked: true,
    }),
  );
  await app.tapId('game-day-record');
  expect(await screen.findByTestId('first-visit')).toHaveTextContent(/LaLa/);
  expect(screen.getByTestId('celebration')).toHaveStyle({
    pointerEvents: 'none',
  });
  await app.tap('Undo');
  await app.waitFor(() =>
    expect(screen.queryByTestId('celebration')).not.toBeOnTheScreen(),
  );

  const forty = (await arenasInJapan()).slice(0, 40);
  const records = [...forty, ...forty, ...forty].map(({ id }, at) =>
    aRecord({ id: `${at}`, arenaId: id, updatedAt: new Date().toISOString() }),
  );
  await app.act(() =>
    require('@/stores/logbook').changeLogbook(() => ({ put: { records } })),
  );
  expect(screen.getByTestId('first-visit')).toHaveTextContent(/and 39 more$/);
});
