import { aPhoto, aRecord } from '../builders';
import { phone } from '../fakes/phone';
import { jpegPhoto } from '../photos';
import { launchApp, type App } from './app';
import { openGame, saveAndShow, savedRecords } from './editor';
import { launchWith } from './sharing';
import { simulateOnPhone, subscribeOnPhone } from './subscription';

const SUNDAY = ['2024-11-03', 'akita-northern-happinets'] as const;
const DAY = 86_400_000;

const photoOf = (width: number) => jpegPhoto({ width, height: 8 });
const widthsSaved = (app: App) =>
  savedRecords(app)[0].photos.map(({ width }) => width);

const photosShown = (app: App, count: number) =>
  app.waitFor(() => {
    expect(app.screen.queryAllByTestId('form-photo').length).toBe(count);
    expect(app.screen.getByTestId('add-photo')).toBeEnabled();
  });

test('check 6: a second photo opens the paywall, and a purchase carries on with the form intact', async () => {
  const app = await launchApp();
  await openGame(app, ...SUNDAY);
  await app.type('field-memo', 'Overtime');
  phone.picker.willPick(photoOf(10));
  await app.tapId('add-photo');
  await photosShown(app, 1);
  phone.picker.willPick(photoOf(11));
  await app.tap('Replace the photo');
  await app.waitFor(() => expect(phone.picker.requests).toHaveLength(2));
  await photosShown(app, 1);

  await simulateOnPhone('disconnect');
  await app.tapId('add-photo');
  expect(await app.screen.findByTestId('tapped-benefit')).toHaveTextContent(
    /Up to 5 photos/,
  );
  await app.screen.findByText(/Couldn't load the plans/);
  await simulateOnPhone('reconnect');
  await app.tap('Try again');
  await app.screen.findByText('Save 33%');
  await app.screen.findByText('¥200 a month');
  await app.tap('Restore purchases');
  await app.screen.findByText(/no running subscription/);
  await simulateOnPhone('refuseNextPurchase');
  await app.tap('Subscribe');
  await app.screen.findByText(/The store refused/);
  expect(phone.picker.requests).toHaveLength(2);

  const purchase = jest.spyOn(
    require('@/billing/installed').billing,
    'purchase',
  );
  phone.picker.willPick(photoOf(12), 'not-downloaded', photoOf(14));
  const subscribe = app.screen.getByTestId('subscribe');
  await app.act(async () => {
    app.fireEvent.press(subscribe);
    app.fireEvent.press(subscribe);
  });
  await app.screen.findByText(/Not added: photo 2 of the 3 you picked/);
  expect(purchase).toHaveBeenCalledTimes(1);
  expect(phone.picker.requests.map(asked => asked.selectionLimit)).toEqual([
    1, 1, 4,
  ]);

  await saveAndShow(app);
  expect(savedRecords(app)[0].memo).toBe('Overtime');
  expect(widthsSaved(app)).toEqual([11, 12, 14]);
  expect(phone.files.documents()).toHaveLength(6);
});

test('a draft of five photos is saved whole after the plan runs out, and can then be trimmed but not added to', async () => {
  await subscribeOnPhone();
  await simulateOnPhone('cancelRenewal');
  let app = await launchApp();
  await openGame(app, ...SUNDAY);
  phone.picker.willPick(...[10, 11, 12, 13, 14].map(photoOf));
  await app.tapId('add-photo');
  await photosShown(app, 5);
  await app.tapId('add-photo');
  await app.screen.findByText(/A record holds up to 5 photos/);
  await app.leave();
  await app.waitFor(() =>
    expect([...app.logbook().drafts.values()][0].form.photos.length).toBe(5),
  );

  jest.setSystemTime(Date.now() + 366 * DAY);
  app = await launchApp();
  await app.tapId(/^draft-row-/);
  await app.tap('Photo 4', 'radio');
  await app.tap('Make cover');
  await saveAndShow(app);
  expect(widthsSaved(app)).toEqual([13, 10, 11, 12, 14]);

  await app.tap('Edit');
  await app.tap('Remove photo 2');
  await app.tapId('add-photo');
  await app.screen.findByTestId('paywall');
  await app.tap('Close');
  await saveAndShow(app);
  expect(widthsSaved(app)).toEqual([13, 11, 12, 14]);
});

test('coming back to the app finds a lapse, but an unreachable store is none', async () => {
  await subscribeOnPhone();
  const app = await launchApp();
  await app.tap('Stats');
  await app.screen.findByTestId('stats');
  const { simulate } = require('@/billing/installed');

  await simulate.disconnect();
  jest.setSystemTime(Date.now() + 400 * DAY);
  await app.comeBack();
  expect(require('@/stores/subscription').isSubscriber()).toBe(true);

  await simulate.reconnect();
  await simulate.lapse();
  await app.comeBack();
  expect(await app.screen.findByTestId('locked')).toBeOnTheScreen();
});

test('a save that needs the subscription opens the paywall, and goes through only after a purchase', async () => {
  const app = await launchApp();
  await openGame(app, ...SUNDAY);
  await app.type('field-memo', 'Overtime');
  // The editor stops a second photo earlier, so only a stand-in reaches the store's own check.
  jest
    .spyOn(require('@/stores/photoLimit'), 'assertPhotosAllowed')
    .mockImplementation(() =>
      require('@/stores/subscription').assertEntitled('photos'),
    );

  await app.tap('Save');
  expect(await app.screen.findByTestId('tapped-benefit')).toHaveTextContent(
    /Up to 5 photos/,
  );
  await app.tap('Close');
  // A tap on Save counts again once the paywall has slid away.
  await app.waitFor(async () => {
    await app.tap('Save');
    expect(app.screen.getByTestId('paywall')).toBeOnTheScreen();
  });
  expect(savedRecords(app)).toEqual([]);
  expect(app.screen.queryByText(/Couldn't save/)).toBeNull();

  await app.tapId('subscribe');
  await app.screen.findByTestId('record-detail');
  expect(savedRecords(app)).toMatchObject([{ memo: 'Overtime' }]);
});

/** The cards on the paywall that is open, from left to right. */
async function cardsShown(app: App) {
  const picture = await app.screen.findByTestId('paywall-card');
  return picture
    .findAllByType(require('@/components/cards/CardFace').CardFace)
    .map(({ props: { facts, design } }) => [design.theme, facts.home.score]);
}

test('each lock shows the fan’s own records', async () => {
  const photos = [...'abc'].map(id => aPhoto({ id }));
  const later = { gameDate: '2025-01-01', scheduleGameId: null, homeScore: 99 };
  const app = await launchWith({
    records: [aRecord({ photos }), aRecord({ id: 'later', ...later })],
  });
  await app.tap('Card review');
  expect(await cardsShown(app)).toEqual([
    ['paper', 81],
    ['paper', 99],
    ['paper', null],
  ]);
  await app.tap('Close');

  await app.tap('Stats');
  const recap = await app.screen.findByTestId('recap-preview-cover');
  expect(recap).toHaveAccessibleName(/2024-25.*2 games/);
  await app.tap('Close');

  await app.tap('Settings', 'tab');
  await app.tapId('export');
  expect(await app.screen.findByTestId('paywall-card')).toHaveTextContent(
    /2 records.*3 photos/,
  );
  await app.tap('Close');

  await app.tap('Records', 'tab');
  await app.tapId('record-row-record');
  await app.tap('Make card');
  await app.tapId('card-themes');
  await app.tapId('card-theme-ticket');
  expect(await cardsShown(app)).toEqual([
    ['club', 81],
    ['ticket', 81],
    ['photo', 81],
  ]);
});

test('with no records the paywall shows no score, and reading the terms does not lose what was tapped', async () => {
  const app = await launchApp();
  await app.tap('Card review');
  expect((await cardsShown(app)).map(([, score]) => score)).toEqual([
    null,
    null,
    null,
  ]);
  await app.tap('Terms');
  await app.screen.findByText(/The store in this version is simulated/);
  await app.tap('Back');
  await app.tap('Privacy');
  await app.screen.findByTestId('privacy');
  await app.tap('Back');
  await app.tapId('subscribe');
  await app.screen.findByTestId('card-review');
});
