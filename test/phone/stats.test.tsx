import { BY_HAND, statsRecords } from '../statsExample';
import { phone } from '../fakes/phone';
import { fixtureContent, launchApp } from './app';
import { subscribeOnPhone } from './subscription';

test('check 12: with a home and a team, Stats matches the figures worked out by hand', async () => {
  await subscribeOnPhone();
  const app = await launchApp();
  await app.contentLoaded();
  const records = statsRecords(await fixtureContent);
  await require('@/stores/logbook').changeLogbook(() => ({ put: { records } }));
  await app.tap('Stats');
  const reads = (testID: string, text: string) =>
    app.waitFor(() =>
      expect(app.screen.getByTestId(testID)).toHaveTextContent(text, {
        exact: false,
      }),
    );

  await app.tap('Choose your team');
  await app.tapId('team-option-chiba-jets');
  await reads('stats-win-rate', BY_HAND.winRate);

  await app.tap('Set your home');
  phone.permissions.set('location', 'refused');
  await app.tap('Use my current position');
  await app.screen.findByText(/may not use your position/);
  phone.permissions.set('location', 'granted');
  await app.tap('Use my current position');
  await app.screen.findByText(/Couldn't find your position/);
  phone.position.fix = BY_HAND.home;
  await app.tap('Use my current position');
  await reads('stats-distance', BY_HAND.distance);
  await reads('stats-travel', 'Your saved position');
});
