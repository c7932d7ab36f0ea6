import { aRecord } from '../builders';
import { network } from '../fakes/network';
import { phone } from '../fakes/phone';
import { fixtureContent, launchApp, type App } from './app';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

/** Whether opening the app at that time asks the server. */
async function refreshesAt(time: number, open: () => Promise<App>) {
  const before = network.requests.length;
  jest.setSystemTime(time);
  const app = await open();
  await app.contentLoaded();
  await app.act(() => new Promise(resolve => setTimeout(resolve, 50)));
  const asked = network.requests.length > before;
  const { useContent } = require('@/stores/content');
  await app.waitFor(() =>
    expect(
      Math.abs(useContent.getState().cached.syncedAt - time) < MINUTE,
    ).toBe(asked),
  );
  return asked;
}

async function syncedApp() {
  const app = await launchApp();
  await app.contentLoaded();
  return async () => {
    await app.comeBack();
    return app;
  };
}

test('a launch or a return refreshes after six hours, or when the clock was put back', async () => {
  const start = Date.now();
  const comeBack = await syncedApp();
  expect(await refreshesAt(start + 5.9 * HOUR, comeBack)).toBe(false);
  expect(await refreshesAt(start + 6.1 * HOUR, comeBack)).toBe(true);
  expect(await refreshesAt(start, comeBack)).toBe(true);
  expect(await refreshesAt(start + 5.9 * HOUR, launchApp)).toBe(false);
  expect(await refreshesAt(start + 6.1 * HOUR, launchApp)).toBe(true);
});

test('an updated app refreshes at once', async () => {
  await syncedApp();
  const { values } = phone.storage;
  values.set('content', values.get('content').replace(/"version":\d+,/, ''));
  expect(await refreshesAt(Date.now() + 2 * MINUTE, launchApp)).toBe(true);
});

test('while a recorded game awaits its result, a return refreshes after five minutes', async () => {
  const content = await fixtureContent;
  const game = content.games.find(
    ({ id, status, timeKnown }) =>
      id.startsWith('t-') && status === 'scheduled' && timeKnown,
  );
  const buzzer = Date.parse(game.tipoff) + 2 * HOUR;
  jest.setSystemTime(buzzer);
  const comeBack = await syncedApp();
  expect(await refreshesAt(buzzer + 10 * MINUTE, comeBack)).toBe(false);

  const { changeLogbook, settledLogbook } = require('@/stores/logbook');
  const { homeTeamId, awayTeamId } = game;
  const record = aRecord({
    scheduleGameId: game.id,
    gameDate: game.date,
    homeTeamId,
    awayTeamId,
    homeScore: null,
    awayScore: null,
    scoreTyped: false,
  });
  await changeLogbook(() => ({ put: { records: [record] } }));
  expect(await refreshesAt(buzzer + 10 * MINUTE, comeBack)).toBe(true);
  expect(await refreshesAt(buzzer + 13 * MINUTE, comeBack)).toBe(false);

  const final = { ...game, status: 'final', homeScore: 80, awayScore: 70 };
  network.publish({
    ...content,
    games: content.games.map(other => (other === game ? final : other)),
  });
  expect(await refreshesAt(buzzer + 20 * MINUTE, comeBack)).toBe(true);
  expect((await settledLogbook()).records.get(record.id).homeScore).toBe(80);
  expect(await refreshesAt(buzzer + 40 * MINUTE, comeBack)).toBe(false);
});
