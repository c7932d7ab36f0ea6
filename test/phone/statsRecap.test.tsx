import { phone } from '../fakes/phone';
import { statsRecords } from '../statsExample';
import { aRecord } from '../builders';
import { fixtureContent, launchApp, type App } from './app';
import { launchWith } from './sharing';
import { subscribeOnPhone } from './subscription';

async function launchAsFan(...more) {
  const app = await launchWith({
    records: [...statsRecords(await fixtureContent), ...more],
  });
  await app.act(() =>
    require('@/stores/settings').changeSettings({
      favouriteTeamId: 'chiba-jets',
    }),
  );
  return app;
}

/** Shares the card in view, and gives the image's size and words. */
async function shared(app: App) {
  const count = phone.share.sent.length;
  await app.tap('Share image');
  await app.waitFor(() => expect(phone.share.sent).toHaveLength(count + 1));
  await app.waitFor(() =>
    expect(app.screen.getByLabelText('Share image')).toBeEnabled(),
  );
  const { width, height, props } = phone.captures.taken.at(-1);
  const { lines } = (props.children as { props }).props.scene;
  return `${width}×${height} ${lines.map(({ text }) => text).join(' ')}`;
}

test('Stats says that a game is not yet played, and a row opens its games and follows them', async () => {
  await subscribeOnPhone();
  const app = await launchAsFan(
    aRecord({
      id: 'later',
      gameDate: '2027-02-13',
      scheduleGameId: 't-upcoming',
      arenaId: 'okinawa-arena',
      homeTeamId: 'ryukyu-golden-kings',
      homeScore: null,
      awayScore: null,
    }),
  );
  const listed = () =>
    app
      .within(app.screen.getByTestId('stats-games'))
      .queryAllByTestId(/^record-row-/)
      .map(row => row.props.testID.replace('record-row-', ''));
  await app.tap('Stats');
  await app.tap('These figures include 1 game not yet played.');
  await app.waitFor(() => expect(listed()).toEqual(['later']));
  await app.tap('Back');

  await app.tap('Akita Northern Happinets, 2 games, 1 won, 1 lost');
  await app.waitFor(() => expect(listed()).toEqual(['t-sunday', 't-saturday']));
  await app.act(() =>
    require('@/stores/logbook').changeLogbook(() => ({
      remove: { records: ['t-sunday'] },
    })),
  );
  await app.waitFor(() => expect(listed()).toEqual(['t-saturday']));
});

test('Records offers the recap of a season that has ended, and the fan shapes and shares it', async () => {
  jest.setSystemTime(Date.parse('2025-07-01T03:00:00Z'));
  await subscribeOnPhone();
  let app = await launchAsFan();
  await app.tapId('recap-offer-open');
  expect(await shared(app)).toMatch(
    /^1080×1920 2024-25 .* 4 games 2–1 Win rate 66\.7%/,
  );
  await app.tap('Win rate', 'switch');
  await app.tap('Feed 4:5', 'radio');
  expect(await shared(app)).toMatch(/^1080×1350 [^%]*$/);

  for (let turns = 0; turns < 3; turns++) {
    await app.tap('Next card');
  }
  await app.tap('Change the best game');
  await app.tapId('best-game-t-okinawa');
  expect(await shared(app)).toMatch(/My best game Ryukyu Golden Kings 101/);

  await app.tap('Back');
  await app.tap('Hide the season recap');
  await app.screen.findByText('Your recaps are always in Stats.');
  app = await launchApp();
  await app.screen.findByTestId('count-games');
  expect(app.screen.queryByTestId('recap-offer')).toBeNull();
  await app.tap('Stats');
  await app.tapId('stats-recap');
  expect(await shared(app)).toMatch(/ALL TIME .* 5 games [^%]*$/);
});

test('the collection card is free, and the recap is not', async () => {
  jest.setSystemTime(Date.parse('2025-07-01T03:00:00Z'));
  const app = await launchAsFan();
  await app.tap('Map', 'tab');
  await app.tapId('collection-card-open');
  expect(await shared(app)).toBe(
    '1080×1350 My arena map 3 arenas 3 / 47 prefectures',
  );
  await app.tap('Back');
  await app.tap('Records', 'tab');
  await app.tapId('recap-offer-open');
  await app.screen.findByTestId('paywall');
  expect(app.screen.queryByTestId('recap')).toBeNull();
});
