import { aPhoto, aRecord } from '../builders';
import { phone } from '../fakes/phone';
import { launchApp, type App } from './app';
import { launchWith } from './sharing';
import { launchStores } from './stores';
import { simulateOnPhone, subscribeOnPhone } from './subscription';

const expectStatus = (app: App, words: RegExp) =>
  app.waitFor(() =>
    expect(app.screen.getByTestId('subscription-status')).toHaveTextContent(
      words,
    ),
  );

const firstSections = (app: App) =>
  app
    .within(app.screen.getByTestId('settings'))
    .getAllByRole('heading')
    .slice(1, 4)
    .map(heading => heading.props.children);

test('subscribing moves backup to the top of Settings, drops the sales list and carries on to the export', async () => {
  const app = await launchWith({ records: [aRecord()] });
  await app.tap('Settings', 'tab');
  await app.screen.findByText(/Up to 5 photos/);
  expect(firstSections(app)).toEqual(['About you', 'Subscription', 'Backup']);

  await app.tapId('export');
  await app.tapId('subscribe');
  await app.screen.findByTestId('backup-contents');
  await app.tap('Back');
  expect(firstSections(app)).toEqual(['Backup', 'About you', 'Subscription']);
  expect(app.screen.queryByText(/Up to 5 photos/)).toBeNull();
  expect(app.screen.getByTestId('export')).toHaveTextContent(/1 record/);
});

test('a subscriber changes plan and back, and keeps the paid time', async () => {
  await subscribeOnPhone();
  const app = await launchApp();
  await app.tap('Settings', 'tab');
  await app.tap('Change to monthly');
  await app.screen.findByText(/starts on 6 Jan 2028, at ¥300 a month/);
  await app.tap('Change plan');
  await expectStatus(app, /Yearly plan.*monthly plan on 6 Jan 2028/);
  await app.tap('Keep the yearly plan');
  await expectStatus(app, /Yearly plan.*Renews on 6 Jan 2028/);
});

test('a failure with the store blames storage only when it is full', async () => {
  await subscribeOnPhone();
  const app = await launchApp();
  await app.tap('Settings', 'tab');
  await simulateOnPhone('disconnect');
  await app.tap('Restore purchases');
  expect(
    await app.screen.findByText(/Couldn't finish with the store/),
  ).not.toHaveTextContent(/storage/);

  await simulateOnPhone('reconnect');
  phone.files.fillDisk();
  await app.tap('Restore purchases');
  await app.screen.findByText(/Free up some storage/);
});

test('after a lapse, a full record does not invite the fan to remove a photo', async () => {
  await subscribeOnPhone();
  await simulateOnPhone('lapse');
  const photos = [...'abcde'].map(id => aPhoto({ id }));
  const app = await launchWith({ records: [aRecord({ photos })] });
  await app.tapId('record-row-record');
  await app.tap('Edit');
  await app.tapId('add-photo');
  const notice = await app.screen.findByRole('alert');
  expect(notice).toHaveTextContent(/needs the subscription/);
  expect(notice).not.toHaveTextContent(/Remove one to add another/);
});

test('a plan cancelled in version 1.0 lasts to the end of the day that it named', async () => {
  const paidUntil = '2027-05-06T23:30:00.000Z';
  const order = {
    plan: 'monthly',
    boughtAt: Date.parse('2027-04-07T08:30:00+09:00'),
    endsAt: Date.parse(paidUntil),
    lapsed: false,
  };
  phone.storage.values.set('billing-account', JSON.stringify({ order }));
  phone.storage.values.set(
    'entitlement',
    JSON.stringify({ plan: 'monthly', status: 'cancelled', paidUntil }),
  );
  for (const [time, entitled] of [
    ['2027-05-07T23:58:00+09:00', true],
    ['2027-05-08T00:00:00+09:00', false],
  ]) {
    jest.setSystemTime(Date.parse(time));
    const stores = await launchStores();
    await stores.recheckSubscription();
    expect(stores.isSubscriber()).toBe(entitled);
  }
});
