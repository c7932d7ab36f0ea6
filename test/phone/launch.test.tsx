import { folders } from '../fakes/disk';
import { phone } from '../fakes/phone';
import { launchApp } from './app';

test('a failed launch does not blame storage, and its details can be copied there and from Settings', async () => {
  phone.storage.unreadable = true;
  const app = await launchApp();
  await app.screen.findByText('Nothing has been changed. Please try again.');
  await app.tap('Copy details');
  await app.screen.findByText('Details copied');
  expect(phone.clipboard).toMatch(
    /^Arena Logbook [\d.]+, (ios|android) \d.*launch: Error/s,
  );

  phone.storage.unreadable = false;
  await app.tap('Try again');
  require('@/utils/logger').logError('later', new Error('With Hanako'));
  await app.tap('Settings', 'tab');
  await app.tap(/^Copy details/);
  expect(phone.clipboard).toMatch(/launch: Error.*later: Error/s);
  expect(phone.clipboard).not.toMatch('Hanako');
});

test('launch deletes the shared copies of earlier runs', async () => {
  const copy = `${folders.caches}/shared/arena-logbook-2027-01-05.zip`;
  phone.files.write(copy, 'revoke keys');
  const app = await launchApp();
  await app.waitFor(() => expect(phone.files.read(copy)).toBeUndefined());
});

test('a screen goes back only from its edge, where iOS 26 would take any swipe', async () => {
  const app = await launchApp();
  await app.tap('Settings', 'tab');
  await app.tap(/^Privacy/);
  const { ScreenStackItem } = require('react-native-screens');
  expect(
    app.screen
      .UNSAFE_getAllByType(ScreenStackItem)
      .map(({ props }) => props.fullScreenSwipeEnabled),
  ).toEqual([false, false]);
});
