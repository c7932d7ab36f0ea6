import { aRecord } from '../builders';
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

test("choosing a team offers stamps for its earlier games, and leaves the fan's own sides alone", async () => {
  await subscribeOnPhone();
  const app = await launchApp();
  await app.contentLoaded();
  const records = [
    aRecord({ id: 'no side', favouriteSide: null }),
    aRecord({
      id: 'rival',
      favouriteSide: 'home',
      scheduleGameId: null,
      gameDate: '2024-10-01',
      homeScore: 1,
    }),
    aRecord({
      id: 'others',
      favouriteSide: null,
      scheduleGameId: null,
      awayTeamId: 'alvark-tokyo',
    }),
  ];
  await require('@/stores/logbook').changeLogbook(() => ({ put: { records } }));
  const sides = () =>
    records.map(({ id }) => app.logbook().records.get(id).favouriteSide);
  async function chooseChiba(answer: string) {
    await app.tapId('favourite-team');
    await app.tapId('team-option-chiba-jets');
    await app.screen.findByText(/^1 Chiba J game in your logbook/);
    await app.tap(answer);
    await app.waitFor(() =>
      expect(app.screen.queryByTestId('team-option-chiba-jets')).toBeNull(),
    );
  }

  await app.tap('Settings', 'tab');
  await chooseChiba('Leave as they are');
  expect(sides()).toEqual([null, 'home', null]);
  await chooseChiba('Add stamps');
  expect(sides()).toEqual(['away', 'home', null]);

  await app.act(() =>
    require('@/stores/settings').changeSettings({ language: 'ja' }),
  );
  await app.tap('記録', 'tab');
  await app.tap('観戦データ');
  expect(await app.screen.findByTestId('stats-team')).toHaveTextContent(
    /直近1敗/,
  );
});
