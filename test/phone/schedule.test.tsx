import { NOW } from '../content';
import { network } from '../fakes/network';
import { phone } from '../fakes/phone';
import { jpegPhoto } from '../photos';
import { fixtureContent, launchApp, type App } from './app';
import { saveAndShow, savedRecords } from './editor';

async function openSchedule(text?: string) {
  const app = await launchApp();
  await app.tap('Schedule', 'tab');
  await app.screen.findByTestId('game-list');
  if (text) {
    await app.tap('Finished', 'radio');
    await app.tap('Search games');
    await app.type('search', text);
  }
  return app;
}

const row = (app: App, id: string) => app.screen.findByTestId(`game-row-${id}`);

async function tapIn(
  app: App,
  id: string,
  name: string | RegExp,
  role = 'button',
) {
  const control = app.within(await row(app, id)).getByRole(role, { name });
  await app.act(async () => app.fireEvent.press(control));
}

const tick = (app: App, id: string) => tapIn(app, id, /./, 'checkbox');

test('check 3: a finished game fills in the teams, arena and score, and saving plays a haptic', async () => {
  const app = await openSchedule('ｼﾞｪｯﾂ 秋田');
  await tapIn(app, 't-sunday', 'Record this game');
  const field = name => app.screen.getByTestId(`field-${name}`);
  expect(field('date')).toHaveDisplayValue('2024-11-03');
  expect(field('home')).toHaveTextContent(/Akita/);
  expect(field('away')).toHaveTextContent(/Chiba/);
  expect(field('arena')).toHaveTextContent(/CNA Arena/);
  expect(field('home-score')).toHaveDisplayValue('81');
  expect(field('away-score')).toHaveDisplayValue('77');
  expect(phone.haptics).toEqual([]);
  await saveAndShow(app);
  expect(phone.haptics).toEqual(['notificationSuccess']);

  await app.tap('Back');
  expect(await row(app, 't-sunday')).toHaveTextContent(/Recorded/);
  expect(await row(app, 't-saturday')).not.toHaveTextContent(/Recorded/);
});

test('check 11: in airplane mode the cached list shows with its last-updated time', async () => {
  let app = await openSchedule();
  const clock = app.screen
    .getByText(/^Last updated \d\d:\d\d$/)
    .props.children.slice(-5);
  const updated = new RegExp(`^Last updated . Jan 2027 ${clock}$`);
  await app.tap("Don't ask again");
  await app.waitFor(() =>
    expect(app.screen.queryByTestId('favourite-question')).toBeNull(),
  );

  network.setOnline(false);
  jest.setSystemTime(NOW + 7 * 60 * 60 * 1000);
  app = await openSchedule();
  await app.screen.findByText("Couldn't refresh. The server can't be reached.");
  expect(app.screen.getByText(updated)).toBeVisible();
  expect(await row(app, 't-today')).toHaveTextContent(/Today19:05Chiba J/);
  expect(app.screen.queryByTestId('favourite-question')).toBeNull();

  network.setOnline(true);
  const content = await fixtureContent;
  const result = { status: 'final', homeScore: 93, awayScore: 68 };
  network.publish({
    ...content,
    games: content.games.map(game =>
      game.id === 't-today' ? { ...game, ...result } : game,
    ),
  });
  await app.act(() =>
    app.screen.getByTestId('game-list').props.refreshControl.props.onRefresh(),
  );
  await app.screen.findByText('93');
  expect(app.screen.queryByText(updated)).toBeNull();
  expect(app.screen.queryByText(/Couldn't refresh/)).toBeNull();
});

test('several games are recorded whole or not at all, with one haptic, and undone', async () => {
  const app = await openSchedule('2024/11/3');
  await app.tap('Select');
  await tick(app, 't-sunday');
  await tick(app, 't-no-arena');
  await app.type('search', 'saga jets');
  await tick(app, 't-saga');
  await app.tap('Record 3 games');
  await app.tapId('arena-for-t-no-arena');
  app.fireEvent.changeText(
    app.screen.getAllByTestId('search').at(-1),
    '町の体育館',
  );
  await app.tapId('use-typed-name');

  phone.database.failNext(/^COMMIT/i);
  await app.tap('Record 3 games');
  await app.screen.findByText(/Couldn't save/);
  const stored = () =>
    phone.database.sqlite.prepare('SELECT id FROM records').all();
  expect(stored()).toEqual([]);
  expect(phone.haptics).toEqual([]);

  const retry = app.screen
    .getAllByRole('button', { name: 'Record 3 games' })
    .at(-1);
  await app.act(async () => {
    app.fireEvent.press(retry);
    app.fireEvent.press(retry);
  });
  expect(await app.screen.findByTestId('batch-summary')).toHaveTextContent(
    /Recorded 3 games3 arenas/,
  );
  expect(stored()).toHaveLength(3);
  expect(phone.haptics).toEqual(['notificationSuccess']);
  const [edited, noArena] = savedRecords(app);
  expect(noArena).toMatchObject({ arenaId: 'local:町の体育館', homeScore: 88 });

  await app.act(() =>
    require('@/stores/records').amendRecord(edited.id, record => ({
      ...record,
      memo: 'Mine',
    })),
  );
  await app.tap('Undo');
  await app.screen.findByText(/except the 1 record that you have edited/);
  expect(stored()).toEqual([{ id: edited.id }]);

  // The other two are selected again, and the arena that was given is remembered.
  await app.tap('Record 2 games');
  expect(
    await app.screen.findByTestId('arena-for-t-no-arena'),
  ).toHaveTextContent(/町の体育館/);
});

test("rows and days mark plans, unvisited arenas and unplayed records, and Select takes today's game", async () => {
  const app = await openSchedule();
  await app.tapId('filter-side');
  await app.tap('Away', 'radio');
  await app.tapId('team-option-chiba-jets');
  expect(await row(app, 't-upcoming')).toHaveTextContent(/AWAY.*☆/);
  expect(app.screen.queryByTestId('game-row-t-today')).toBeNull();

  const { BLANK_FORM, withGame } = require('@/rules/records/recordForm');
  const game = (await fixtureContent).games.find(
    ({ id }) => id === 't-upcoming',
  );
  await app.act(() =>
    require('@/stores/plans').savePlan(
      'plan',
      withGame(BLANK_FORM, game, null),
    ),
  );
  expect(await row(app, 't-upcoming')).toHaveTextContent(
    /Planned · 38 days to go/,
  );
  await app.tap('Show the calendar');
  expect(await app.screen.findByTestId('day-2027-02-13')).toHaveAccessibleName(
    '13 Feb 2027, 1 game, Away vs Ryukyu, Planned',
  );
  await app.tap('Show the list');

  await tapIn(app, 't-upcoming', 'Record this game');
  await saveAndShow(app);
  await app.tap('Back');
  expect(await row(app, 't-upcoming')).toHaveTextContent(
    /Not played yet.*ArenaRecorded/,
  );
  await app.tapId('filter-unvisited');
  await app.tap('Show home and away');
  expect(app.screen.queryByTestId('game-row-t-upcoming')).toBeNull();

  await app.tap('Select');
  await tick(app, 't-today');
  await app.tap('Record 1 game');
  expect(await app.screen.findByTestId('batch-summary')).toHaveTextContent(
    /Recorded 1 game/,
  );
});

test('a club whose schedule the server lacks says so, and offers Add manually', async () => {
  const content = await fixtureContent;
  network.publish({
    ...content,
    games: content.games.filter(({ id }) => !id.startsWith('t-')),
  });
  const app = await openSchedule();
  await app.tap('Choose team');
  await app.tapId('team-option-chiba-jets');
  await app.screen.findByText(
    "The league schedule of Chiba Jets isn't on the server.",
  );
  await app.tap('Add manually');
  expect(await app.screen.findByTestId('record-editor')).toBeVisible();
});

test('a photo, memo and companions survive "Pick from schedule"', async () => {
  const app = await launchApp();
  await app.contentLoaded();
  await app.tap('Add manually');
  phone.picker.willPick(jpegPhoto({ takenAt: '2024:11:03 15:00:00' }));
  await app.tapId('add-photo');
  await app.screen.findByTestId('game-suggestion');
  await app.type('field-memo', '逆転勝ち');
  await app.type('field-companion', 'ゆき');
  await app.tap('Pick from schedule');
  expect(await app.screen.findByTestId('filter-month')).toHaveTextContent(
    'Nov',
  );
  await tapIn(app, 't-okinawa', /Ryukyu/);
  await saveAndShow(app);
  expect(savedRecords(app)).toMatchObject([
    {
      scheduleGameId: 't-okinawa',
      arenaId: 'okinawa-arena',
      homeScore: 101,
      memo: '逆転勝ち',
      companions: ['ゆき'],
      photos: [{ takenAt: '2024-11-03T15:00:00' }],
    },
  ]);
});

test("a switch to a photo's day leaves the picked game behind and offers that day's", async () => {
  const app = await openSchedule('にほん ﾌｨﾝﾗﾝﾄﾞ');
  await app.tap('Record this game');
  phone.picker.willPick(jpegPhoto({ takenAt: '2024:11:03 14:30:00' }));
  await app.tapId('add-photo');
  await app.tap("Switch to the photo's day");
  await app.tap(/2 other games/);
  await app.tapId('suggested-t-sunday');
  await saveAndShow(app);
  expect(savedRecords(app)).toMatchObject([
    {
      scheduleGameId: 't-sunday',
      arenaId: 'akita-city-gymnasium',
      homeScore: 81,
      photos: [{ takenAt: expect.stringMatching(/^2024-11-03/) }],
    },
  ]);
});
