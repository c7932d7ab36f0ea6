import { aRecord } from '../test/builders';
import { button, hapticsPlayed, logGame } from './support/fan';
import { seedLogbook } from './support/seed';
import { countTaps, reported, taps } from './support/taps';
import { expect, test } from './support/test';

test("today's game takes 1 tap from launch to saved, and 3 to the share sheet", async ({
  page,
}) => {
  await page.addInitScript(`
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => { window.shared = files[0].type; };
  `);
  await page.goto('/');
  await button(page, 'Choose your club').click();
  await page.getByTestId('team-option-chiba-jets').click();
  await expect(page.getByTestId('game-day-record')).toBeVisible();

  await countTaps(page);
  await page.goto('/');
  await page.getByTestId('game-day-record').click();
  await expect(page.getByTestId(/^record-row-/)).toContainText('Chiba J vs');
  expect(reported(await taps(page))).toBe(1);
  await expect.poll(() => hapticsPlayed(page)).toBe(1);

  await button(page, 'Make card').click();
  await button(page, 'Share image').click();
  await expect.poll(() => page.evaluate('window.shared')).toMatch(/^image\//);
  expect(reported(await taps(page))).toBe(3);
});

test('the welcome covers no route, and once skipped it stays away', async ({
  page,
}) => {
  await page.goto('/records/new');
  await button(page, 'Back').click();
  await button(page, 'Skip').click();
  await expect(page.getByTestId('welcome')).toHaveCount(0);
  await page.reload();
  await expect(page.getByText('No games yet')).toBeInViewport();
  await expect(page.getByTestId('welcome')).toHaveCount(0);
});

test("the browser's Back never shows a deleted record", async ({ page }) => {
  const id = await logGame(page, 't-sunday');
  await button(page, /^CNA Arena/).click();
  await page.getByTestId(`record-row-${id}`).last().click();
  await button(page, 'Delete').click();
  await button(page.getByTestId('dialog'), 'Delete').click();
  await expect(page).toHaveURL(/\/arenas\//);
  await expect(page.getByText('Record deleted.')).toBeVisible();
  await page.goBack();
  await expect(page).not.toHaveURL(/\/arenas\//);
  await expect(page.getByTestId('record-detail')).toHaveCount(0);
});

test('on a small phone the + lies clear of the stamps, and a search brings its box into view', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await seedLogbook(page, {
    settings: { favouriteTeamId: 'chiba-jets' },
    records: [1, 2, 3, 4, 5, 6, 7, 8].map(day =>
      aRecord({
        id: `${day}`,
        gameDate: `2024-10-0${day}`,
        scheduleGameId: null,
      }),
    ),
  });
  await expect(page.getByTestId('game-day')).toBeVisible();
  const stamp = page.getByTestId('record-row-7').getByLabel('Loss');
  await stamp.scrollIntoViewIfNeeded();
  const { x, width } = await stamp.boundingBox();
  const add = await button(page, 'Add a record').boundingBox();
  expect(x + width).toBeLessThan(add.x);

  await page.getByTestId('search').fill('Akita');
  await expect(page.getByTestId('game-day')).toHaveCount(0);
  await expect(page.getByTestId('search')).toBeInViewport({ ratio: 1 });
});
