import { backupZip } from '../backups';
import { aRecord } from '../builders';
import { network } from '../fakes/network';
import { phone } from '../fakes/phone';
import { jpegPhoto } from '../photos';
import { aPlan } from '../plans';
import { fixtureContent, launchApp } from './app';
import { savedRecords } from './editor';

/** A Chiba fan's phone on the day of `t-today`, with a plan for each game given. */
async function launchAsFan(planned = {}) {
  const { games } = await fixtureContent;
  const plans = games
    .filter(({ id }) => id in planned)
    .map(game => aPlan(game, planned[game.id]));
  const app = await launchApp();
  await app.contentLoaded();
  await require('@/stores/settings').changeSettings({
    favouriteTeamId: 'chiba-jets',
  });
  await require('@/stores/logbook').changeLogbook(() => ({ put: { plans } }));
  return app;
}

test("one tap records today's game with a haptic, Undo takes it back, and a full disk saves nothing", async () => {
  const app = await launchAsFan();
  expect(await app.screen.findByTestId('game-day-open')).toHaveTextContent(
    /^Today19:05 LaLa arena TOKYO-BAYChiba J vs A Tokyo$/,
  );
  phone.files.fillDisk();
  await app.tapId('game-day-record');
  await app.screen.findByText(/storage/);
  expect(phone.haptics).toEqual([]);

  phone.files.freeDisk();
  const record = app.screen.getByTestId('game-day-record');
  await app.act(async () => {
    app.fireEvent.press(record);
    app.fireEvent.press(record);
  });
  await app.screen.findByTestId('game-day-card');
  expect(savedRecords(app)).toMatchObject([
    { scheduleGameId: 't-today', favouriteSide: 'home', homeScore: null },
  ]);
  await app.waitFor(() =>
    expect(phone.haptics).toEqual(['notificationSuccess']),
  );

  await app.tap('Undo');
  await app.screen.findByText('No games yet');
  expect(app.logbook().badges.size).toBe(0);
});

test('with a photo first: nothing is recorded until one is picked, and a draft of the game comes along', async () => {
  const app = await launchAsFan();
  const game = (await fixtureContent).games.find(({ id }) => id === 't-today');
  const { form } = aPlan(game, { memo: 'Row A' });
  await require('@/stores/drafts').saveDraft({
    id: 'draft',
    origin: 'editor',
    form,
  });

  await app.tap('With a photo');
  phone.picker.willDeny();
  await app.tap('With a photo');
  await app.screen.findByRole('button', { name: 'Open settings' });
  expect(savedRecords(app)).toEqual([]);

  phone.picker.willPick(jpegPhoto({ takenAt: '2024:11:03 23:04:00' }));
  await app.tap('With a photo');
  await app.screen.findByRole('button', { name: 'Write a memo' });
  expect(savedRecords(app)).toMatchObject([
    { gameDate: '2027-01-06', memo: 'Row A', photos: [{}] },
  ]);
  expect(app.logbook().drafts.size).toBe(0);
});

test('a photo that is slow to download joins the record made meanwhile', async () => {
  const app = await launchAsFan();
  const arrive = phone.picker.willPickSlowly(jpegPhoto());
  await app.tap('With a photo');
  await app.tapId('game-day-record');
  await app.screen.findByTestId('game-day-card');
  await arrive();
  await app.screen.findByText('Photo added.');
  expect(savedRecords(app)).toMatchObject([{ photos: [{}] }]);
});

test('past plans are asked about in turn, and one with no arena opens the editor', async () => {
  jest.setSystemTime(Date.parse('2027-02-10T09:00:00+09:00'));
  const app = await launchAsFan({
    't-home': { memo: 'Gate 3' },
    't-playoff': { companions: ['Mum'] },
    't-no-arena': {},
    't-upcoming': {},
  });
  await app.screen.findByText('No games yet');
  await app.tap("I didn't go");
  await app.tap('Delete');
  await app.screen.findByText('Plan removed.');

  await app.tapId('game-day-record');
  await app.screen.findByTestId('record-row-plan-t-home');
  expect(savedRecords(app)).toMatchObject([{ memo: 'Gate 3', homeScore: 95 }]);
  expect(app.screen.getByTestId('outing-plan-t-upcoming')).toHaveTextContent(
    /^Going · 3 days to go/,
  );

  await app.tapId('game-day-record');
  await app.screen.findByTestId('record-editor');
  expect([...app.logbook().plans.keys()].sort()).toEqual([
    'plan-t-no-arena',
    'plan-t-upcoming',
  ]);
});

test('the panel follows midnight in Japan while the app stays open', async () => {
  const app = await launchAsFan();
  await app.screen.findByText('Today');
  jest.setSystemTime(Date.parse('2027-01-06T23:59:59.500+09:00'));
  network.setOnline(false);
  await app.comeBack();
  await app.screen.findByText('Yesterday');
  await app.screen.findByText('Next game · 37 days to go');
});

test('a plan is not asked about before the stored schedule has said that its game is postponed', async () => {
  const app = await launchAsFan({ 't-postponed': {} });
  await app.tap(/Postponed/);
  await app.screen.findByTestId('plan-detail');
  const { useContent } = require('@/stores/content');
  await app.act(async () => useContent.setState(useContent.getInitialState()));
  expect(
    app.screen.queryAllByText('I went', { includeHiddenElements: true }).length,
  ).toBe(0);
});

test('the welcome works offline, asks for the club once online and leads to its past games', async () => {
  network.setOnline(false);
  const app = await launchApp();
  await app.screen.findByText(/The clubs arrive once you are online/);
  expect(app.screen.getByText('No games yet')).toBeOnTheScreen();

  network.setOnline(true);
  await app.tap('Try again');
  await app.contentLoaded();
  await app.tap('Choose your club');
  await app.tapId('team-option-chiba-jets');
  await app.tap('Tick the games you went to');
  await app.tapId('game-row-t-no-result');
  await app.tapId('record-selected');
  await app.waitFor(() =>
    expect(savedRecords(app)).toMatchObject([
      { scheduleGameId: 't-no-result' },
    ]),
  );
});

test('the welcome restores from another phone', async () => {
  const app = await launchApp();
  await app.tap('Restore from another phone');
  await app.tapId('subscribe');
  phone.documents.willPick(backupZip({ records: [aRecord()] }));
  await app.tap('Choose a file');
  await app.tap('Restore');
  await app.tap('Done');
  await app.screen.findByTestId('record-row-record');
  expect(app.screen.queryByTestId('welcome')).toBeNull();
});
