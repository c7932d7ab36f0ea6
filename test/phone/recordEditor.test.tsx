import { network } from '../fakes/network';
import { phone } from '../fakes/phone';
import { jpegPhoto } from '../photos';
import { fixtureContent, launchApp } from './app';
import { choose, openGame, saveAndShow, savedRecords } from './editor';

const SUNDAY = ['2024-11-03', 'akita-northern-happinets'] as const;
const valueOf = (app, testID) => app.screen.getByTestId(testID).props.value;

test('check 1: a new install saves a manual record offline, and links its names once online', async () => {
  network.setOnline(false);
  let app = await launchApp();
  await app.tap('Add manually');
  await app.type('field-date', '2024/11/3');
  await choose(app, 'field-arena', '市民体育館');
  await choose(app, 'field-home', 'ハピネッツ');
  await choose(app, 'field-away', 'ジェッツ');
  await saveAndShow(app);
  expect(phone.haptics).toEqual(['notificationSuccess']);

  app = await launchApp();
  expect(await app.screen.findByTestId(/^record-row-/)).toHaveTextContent(
    /2024.11.03 \(Sun\).*ハピネッツ\s*vs\s*ジェッツ.*市民体育館/,
  );

  network.setOnline(true);
  await app.comeBack();
  await app.screen.findByText('Chiba J');
  expect(app.screen.getByTestId(/^record-row-/)).toHaveTextContent(
    /Akita vs Chiba J/,
  );
  await app.tapId(/^record-row-/);
  await app.tap('Link “市民体育館”');
  await app.tapId('arena-option-akita-city-gymnasium');
  await app.tap('Link to that game');
  await app.waitFor(() =>
    expect(savedRecords(app)).toMatchObject([
      {
        scheduleGameId: 't-sunday',
        arenaId: 'akita-city-gymnasium',
        homeScore: 81,
      },
    ]),
  );
});

test('check 2: a photo fills in the date, and its copy outlives temporary files and a moved app folder', async () => {
  let app = await launchApp();
  await app.contentLoaded();
  await app.tap('Add manually');

  phone.picker.willDeny();
  await app.tapId('add-photo');
  await app.screen.findByRole('button', { name: 'Open settings' });

  phone.picker.willPick(jpegPhoto({ takenAt: '2024:11:03 23:04:00' }));
  await app.tapId('add-photo');
  await app.screen.findByText('Taken 2024.11.03 (Sun). Was it this game?');
  expect(valueOf(app, 'field-date')).toBe('2024-11-03');
  await app.tap(/2 other games/);
  await app.tapId('suggested-t-sunday');
  await saveAndShow(app);

  app = await launchApp();
  const row = await app.screen.findByTestId(/^record-row-/);
  await app.waitFor(() => {
    const [image] = row.findAll(node => node.props.source?.uri);
    expect(phone.files.read(image.props.source.uri)).toBeDefined();
  });

  await app.tapId(/^record-row-/);
  await app.tap('Delete');
  await app.tap('Delete');
  await app.screen.findByText('No games yet');
  app = await launchApp();
  await app.waitFor(() => expect(phone.files.documents()).toEqual([]));
});

test('check 7: the same team twice blocks Save with a message', async () => {
  const app = await launchApp();
  await openGame(app, ...SUNDAY);
  await choose(app, 'field-home', 'jets', 'team-option-chiba-jets');
  expect(app.screen.getByText(/no longer linked/)).toBeOnTheScreen();
  expect(valueOf(app, 'field-home-score')).toBe('');
  await app.type('field-home-score', '80');
  await app.type('field-away-score', '80');
  await app.tap('Save');
  await app.screen.findByText('The home and away teams must be different.');
  expect(savedRecords(app)).toEqual([]);
  expect(phone.haptics).toEqual([]);
});

test('a full disk keeps the form; then a double tap saves once, and a second record of the game warns', async () => {
  const app = await launchApp();
  await openGame(app, ...SUNDAY);
  await app.type('field-memo', 'Buzzer beater');
  phone.files.fillDisk();
  phone.picker.willPick(jpegPhoto());
  await app.tapId('add-photo');
  await app.screen.findByText(/Couldn't copy the photo/);
  await app.tap('Save');
  await app.screen.findByText(/Couldn't save to this phone/);
  expect(savedRecords(app)).toEqual([]);
  expect(phone.haptics).toEqual([]);

  phone.files.freeDisk();
  const save = app.screen.getByRole('button', { name: 'Save' });
  app.fireEvent.press(save);
  app.fireEvent.press(save);
  await app.screen.findByTestId('record-detail');
  expect(savedRecords(app)).toMatchObject([
    { memo: 'Buzzer beater', photos: [] },
  ]);
  expect(phone.haptics).toEqual(['notificationSuccess']);

  await app.tap('Edit');
  await app.type('field-home-score', '９０');
  await saveAndShow(app);
  await app.screen.findByText(/The official result is Akita 81/);
  await app.tap('Back');

  await openGame(app, ...SUNDAY);
  await app.tap('Save');
  await app.tap('Open existing');
  await app.screen.findByText('Buzzer beater');
  expect(savedRecords(app)).toMatchObject([{ homeScore: 90 }]);
  expect(app.logbook().drafts.size).toBe(0);
});

test('leaving an edited form asks first, and a killed app offers the draft again', async () => {
  let app = await launchApp();
  await openGame(app, ...SUNDAY);
  phone.picker.willPick(jpegPhoto({ takenAt: '2024:11:02 15:00:00' }));
  await app.tapId('add-photo');
  await app.tap('Keep this game');
  await app.waitFor(() =>
    expect(app.screen.queryAllByTestId('dialog').length).toBe(0),
  );
  await app.type('field-companion', 'やまだ、 ');
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.type('field-memo', 'Half-time');
  await app.leave();
  await app.waitFor(() =>
    expect([...app.logbook().drafts.values()][0].form.memo).toBe('Half-time'),
  );

  app = await launchApp();
  await app.tapId(/^draft-row-/);
  await saveAndShow(app);
  const [record] = savedRecords(app);
  expect(record).toMatchObject({
    gameDate: '2024-11-03',
    memo: 'Half-time',
    companions: ['やまだ、'],
  });
  expect(phone.files.read(record.photos[0].localUri)).toBeDefined();

  await app.tap('Edit');
  await app.type('field-memo', 'Never mind');
  await app.tap('Back');
  await app.tap('Discard');
  await app.screen.findByText('Half-time');
  expect(app.logbook().drafts.size).toBe(0);
  expect(phone.files.documents()).toHaveLength(2);
});

test('a record saved hours before tip-off waits the usual six hours for a refresh', async () => {
  const app = await launchApp();
  await openGame(app, '2027-01-06', 'chiba-jets');
  await saveAndShow(app);
  const content = await fixtureContent;
  const result = { status: 'final', homeScore: 88, awayScore: 87 };
  network.publish({
    ...content,
    games: content.games.map(game =>
      game.id === 't-today' ? { ...game, ...result } : game,
    ),
  });

  jest.setSystemTime(Date.now() + 5.9 * 3_600_000);
  await app.comeBack();
  expect(network.requests).toHaveLength(1);

  jest.setSystemTime(Date.now() + 0.2 * 3_600_000);
  await app.comeBack();
  await app.waitFor(() =>
    expect(app.screen.getByTestId('detail-home')).toHaveTextContent(
      'Chiba Jets88',
    ),
  );
  expect(network.requests[1].params.since).toEqual(expect.any(String));
});

test("the blank editor offers today's game, and retyping its date keeps a picked score", async () => {
  const app = await launchApp();
  await app.contentLoaded();
  await app.tap('Add manually');
  await app.tapId('suggested-t-today');
  expect(app.screen.getByTestId('scoreboard')).toHaveTextContent(
    /LaLa.*Chiba J19:05/,
  );

  await app.type('field-date', '2024-10-23');
  await app.tap('Change game');
  await app.tap(/Saga/);
  for (const text of ['2024-10-2', '2024-10-', '2024-10-23']) {
    await app.type('field-date', text);
  }
  await app.tap('Adjust');
  await app.type('field-title', '初遠征');
  await saveAndShow(app);
  expect(savedRecords(app)).toMatchObject([
    {
      scheduleGameId: 't-saga',
      homeScore: 60,
      scoreTyped: false,
      title: '初遠征',
    },
  ]);
});

test("a later day's game becomes a plan, which opens again and can be saved as a visit", async () => {
  const app = await launchApp();
  await openGame(app, '2027-02-13', 'ryukyu-golden-kings');
  expect(app.screen.queryByTestId('field-home-score')).toBeNull();
  await app.type('field-memo', 'Book flights');
  await app.tap('Plan to go');
  await app.screen.findByText('Saved to your plans.');
  expect(savedRecords(app)).toEqual([]);
  const [id] = app.logbook().plans.keys();

  await app.tap(/Ryukyu/);
  await app.tap('Edit');
  await app.screen.findByText(/^Save counts it as a visit now/);
  await app.tap('Save');
  await app.waitFor(() =>
    expect(savedRecords(app)).toMatchObject([{ id, memo: 'Book flights' }]),
  );
  expect(app.logbook().plans.size).toBe(0);
});

test('a postponed game can be planned, and asks for no score', async () => {
  const app = await launchApp();
  await openGame(app, '2024-12-07', 'chiba-jets');
  expect(app.screen.queryAllByTestId('field-home-score').length).toBe(0);
  await app.tapId('plan-to-go');
  await app.screen.findByText('Going · Postponed');
});

test('a game that lists no arena is offered at the one where its photo was taken', async () => {
  const app = await launchApp();
  await app.contentLoaded();
  await app.tap('Add manually');
  const location = { lat: 34.9877, lon: 138.4286 };
  phone.picker.willPick(
    jpegPhoto({ takenAt: '2024:11:03 14:30:00', location }),
  );
  await app.tapId('add-photo');
  expect(await app.screen.findByTestId('game-suggestion')).toHaveTextContent(
    /Konohana Arena.*where the photo was taken/,
  );
  await app.tap('Yes');
  await saveAndShow(app);
  expect(savedRecords(app)).toMatchObject([
    { scheduleGameId: 't-no-arena', arenaId: 'konohana-arena' },
  ]);
});

describe('Save waits for a slow photo', () => {
  async function savingWith(photo) {
    const app = await launchApp();
    await openGame(app, ...SUNDAY);
    const arrive = phone.picker.willPickSlowly(photo);
    await app.tapId('add-photo');
    await app.screen.findByText('Loading the photo…');
    await app.tap('Save');
    await app.screen.findByText(/^Saving as soon as the photo has loaded/);
    expect(savedRecords(app)).toEqual([]);
    return { app, arrive };
  }

  test('and stores it', async () => {
    const { app, arrive } = await savingWith(jpegPhoto());
    await arrive();
    await app.screen.findByTestId('record-detail');
    expect(savedRecords(app)[0].photos).toHaveLength(1);
  });

  test('and stops if it cannot be read', async () => {
    const { app, arrive } = await savingWith('not-downloaded');
    await arrive();
    await app.screen.findByText(/^Couldn't read that photo/);
    expect(savedRecords(app)).toEqual([]);
  });

  test.each([
    [['Save without it'], [{ photos: [] }]],
    [['Back', 'Discard'], []],
  ])('until the fan taps %j', async (taps, records) => {
    const { app, arrive } = await savingWith(jpegPhoto());
    for (const label of taps) {
      await app.tap(label);
    }
    await app.waitFor(() =>
      expect(app.screen.queryAllByTestId('record-editor').length).toBe(0),
    );
    await app.act(arrive);
    await app.waitFor(() => expect(phone.files.temporary()).toEqual([]));
    expect(savedRecords(app)).toMatchObject(records);
    expect(phone.files.documents()).toEqual([]);
  });
});

test('a store that will not open shows an error and is left as it is', async () => {
  phone.system.languages = ['ja-JP'];
  phone.database.setOpens(false);
  let app = await launchApp();
  await app.screen.findByText('観戦帳を開けませんでした');
  phone.database.setOpens(true);
  await app.tap('もう一度試す');
  await app.screen.findByText('まだ記録がありません');

  phone.database.sqlite.pragma('user_version = 99');
  phone.files.write('photos/from-a-newer-version.jpg', 'bytes');
  app = await launchApp();
  await app.screen.findByText('アプリを更新してください');
  expect(phone.database.sqlite.pragma('user_version', { simple: true })).toBe(
    99,
  );
  expect(phone.files.documents()).toHaveLength(1);
});
