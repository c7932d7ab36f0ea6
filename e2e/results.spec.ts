import { followResults } from '../server/results/follow';
import { entry, result, serveDataSet } from '../server/test/dataSet';
import { button, logGame, openTab } from './support/fan';
import { expect, test } from './support/test';

const RESULTS = '2024-25/games-summary.json.gz';
const GAME = { date: '2025-03-15', venue: 'CNAアリーナ★あきた' };

test('a score that arrives or changes in the data set reaches a saved record', async ({
  page,
  server,
}) => {
  const dataSet = await serveDataSet({ [RESULTS]: [entry('1', GAME)] });
  const follower = followResults(server.store, dataSet.url, 20, line =>
    server.logs.push(line),
  );
  try {
    await follower.started;
    await server.refreshContent();
    const id = await logGame(page, 'bl-1');

    for (const homeScore of [91, 93]) {
      dataSet.files[RESULTS] = [result('1', homeScore, 87, GAME)];
      await expect
        .poll(async () => {
          const { games } = await (await fetch(`${server.url}/content`)).json();
          return games.at(-1).homeScore;
        })
        .toBe(homeScore);
      await page.goto('/schedule');
      await button(page, 'Refresh the schedule').click();
      await openTab(page, 'Records');
      await expect(page.getByTestId(`record-row-${id}`)).toContainText(
        new RegExp(`${homeScore}.*87`),
      );
    }
  } finally {
    follower.stop();
    dataSet.close();
  }
});
