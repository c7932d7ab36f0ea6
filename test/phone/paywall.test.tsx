import { launchApp } from './app';
import { subscribeOnPhone } from './subscription';

test('a subscription lasts over a relaunch', async () => {
  await subscribeOnPhone();
  const app = await launchApp();
  await app.contentLoaded();
  expect(require('@/stores/subscription').isSubscriber()).toBe(true);
});
