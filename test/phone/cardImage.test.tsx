import { aRecord } from '../builders';
import { isTransparent } from '../fakes/images';
import { phone } from '../fakes/phone';
import type { App } from './app';
import { lastCaptured, launchWith } from './sharing';
import { subscribeOnPhone } from './subscription';

const idle = (app: App) =>
  app.waitFor(() =>
    expect(app.screen.getAllByLabelText('Share image').at(-1)).toBeEnabled(),
  );

test('the card is saved and shared at 1080 by 1350; refusal and failure are explained, and a cancel is not', async () => {
  // Android 9 is the last that asks before saving.
  phone.system.androidApi = 28;
  phone.permissions.willAnswer('photos', 'refused');
  phone.permissions.willAnswer('addPhotos', 'refused');
  const app = await launchWith({ records: [aRecord()] });
  await app.tapId('record-row-record');
  await app.tap('Make card');

  phone.share.willCancel();
  await app.tap('Share image');
  await idle(app);
  expect(phone.captures.taken).toMatchObject([{ width: 1080, height: 1350 }]);
  expect(app.screen.queryByTestId('toast')).toBeNull();

  await app.tap('Save to photos');
  await app.screen.findByText('Allow access to your photos to save the card.');
  await idle(app);

  phone.permissions.set('photos', 'limited');
  phone.permissions.set('addPhotos', 'granted');
  const save = app.screen.getByLabelText('Save to photos');
  await app.act(async () => {
    app.fireEvent.press(save);
    app.fireEvent.press(save);
  });
  await app.screen.findByText('Saved to your photos');
  await idle(app);
  expect(phone.library.saved).toEqual([phone.captures.taken.at(-1).bytes]);

  phone.captures.willFail();
  await app.tap('Share image');
  await app.screen.findByText("Couldn't share the image, try again");
  await idle(app);
  await app.tap('Share image');
  await idle(app);
  expect(phone.share.sent).toMatchObject([
    { type: 'image/jpeg', bytes: phone.captures.taken.at(-1).bytes },
  ]);
});

test('each size is saved at its exact pixels, and a sticker as a transparent PNG', async () => {
  const app = await launchWith({ records: [aRecord()] });
  await app.act(subscribeOnPhone);
  await app.tapId('record-row-record');
  await app.tap('Make card');
  for (const [kind, name] of [
    ['size', 'story'],
    ['size', 'square'],
    ['theme', 'sticker'],
  ]) {
    if (!app.screen.queryByTestId(`card-${kind}-${name}`)) {
      await app.tapId(`card-${kind}s`);
    }
    await app.tapId(`card-${kind}-${name}`);
    await app.tap('Share image');
    await idle(app);
  }
  expect(phone.captures.taken).toMatchObject([
    { width: 1080, height: 1920 },
    { width: 1080, height: 1080 },
    { width: 1080, height: 1080 },
  ]);
  expect(
    phone.share.sent.map(({ type, bytes }) => [type, isTransparent(bytes)]),
  ).toEqual([
    ['image/jpeg', false],
    ['image/jpeg', false],
    ['image/png', true],
  ]);
});

test('an image waits for the stored content, which the map and the counts need', async () => {
  const app = await launchWith({ records: [aRecord()] });
  await app.tapId('record-row-record');
  await app.tap('Make card');
  const setStatus = status =>
    app.act(async () =>
      require('@/stores/content').useContent.setState({ status }),
    );
  await setStatus('loading');
  await app.tap('Share image');
  await app.act(() => new Promise(done => setTimeout(done, 100)));
  expect(phone.captures.taken).toHaveLength(0);
  await setStatus('ready');
  await idle(app);
  expect(phone.share.sent).toHaveLength(1);
});

test('card review is for subscribers, and shares the card that is showing', async () => {
  const days = ['2025-10-05', '2024-11-03', '2024-11-02', '2024-02-10'];
  const app = await launchWith({
    records: days.map(day =>
      aRecord({ id: day, gameDate: day, scheduleGameId: null }),
    ),
  });
  await app.tap('Card review');
  await app.screen.findByTestId('paywall');
  await app.tap('Close');
  expect(app.screen.queryByTestId('card-review')).toBeNull();

  await app.act(subscribeOnPhone);
  await app.tap('Card review');
  app.fireEvent(await app.screen.findByTestId('review-pager'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 560 } },
  });
  await app.screen.findByText('1 / 4');
  await app.tap('2024-25');
  await app.screen.findByText('2 / 4');
  await app.tap('Older card');
  await app.screen.findByText('3 / 4');
  await app.tap('Share image');
  await idle(app);
  expect(lastCaptured().gameDate).toBe('2024-11-02');
  expect(phone.share.sent).toHaveLength(1);
});
