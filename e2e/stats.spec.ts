import sharp from 'sharp';

import { en } from '../src/i18n/strings';
import { contentOf } from '../test/content';
import { BY_HAND, statsRecords } from '../test/statsExample';
import { button } from './support/fan';
import { seedLogbook } from './support/seed';
import { expect, test } from './support/test';

test('check 12: Stats matches the figures worked out by hand', async ({
  page,
}) => {
  const records = statsRecords(await contentOf());
  records[0].companions = ['Grandma'];
  await seedLogbook(page, { records });
  await button(page, 'Stats').click();
  const distance = page.getByTestId('stats-distance');
  const winRate = page.getByTestId('stats-win-rate');
  await expect(distance).toHaveText('TravelledSet your home');
  await button(page, 'Choose your team').click();
  await page.getByTestId('team-option-chiba-jets').click();
  await button(page, 'Set your home').click();
  await page.getByLabel(en.map.home.search).fill('ちば');
  await page.getByTestId('home-option-千葉県').click();

  await expect(distance).toContainText(BY_HAND.distance);
  await expect(winRate).toContainText(BY_HAND.winRate);
  await expect(page.getByTestId('stats-travel')).toContainText('4,060 km');
  await expect(page.getByTestId('stats-team')).toContainText(
    'Leaves out 1 record with no score. Leaves out 1 record without Chiba J.',
  );
  await button(page, 'Earlier season').click();
  await expect(
    page.getByRole('img', { name: '2024-25: Nov 4 games' }),
  ).toBeVisible();

  await button(page, /^Grandma, 1 game/).click();
  await expect(
    page.getByTestId('stats-games').getByTestId(/^record-row-/),
  ).toHaveCount(1);
  expect(page.url()).not.toContain('Grandma');
  await page.goBack();

  await page.getByRole('radio', { name: '2026-27' }).click();
  await expect(distance).toContainText('72 km');
  await expect(winRate).toContainText('No game of your team has a score yet.');
});

test('a recap opens by its address, and saves the card that was swiped to', async ({
  page,
}) => {
  await seedLogbook(page, {
    records: statsRecords(await contentOf()),
    settings: { favouriteTeamId: 'chiba-jets' },
  });
  await page.goto('/recap?season=2024-25');
  const cards = page.getByTestId('recap-card');
  await expect(cards.first()).toHaveAccessibleName(
    /4 games 2–1 Win rate 66\.7%/,
  );
  await page.getByTestId('recap-pager').hover();
  await page.mouse.wheel(390, 0);
  await expect(page.getByText('2 / 4', { exact: true })).toBeVisible();
  await button(page, 'Next card').click();
  await expect(cards.nth(2)).toBeInViewport({ ratio: 1 });

  // Without the card before it, the map stays in view.
  await page.getByRole('switch', { name: 'Run of results' }).click();
  await expect(page.getByText('2 / 3', { exact: true })).toBeVisible();
  await expect(cards.nth(1)).toBeInViewport({ ratio: 1 });
  await expect(cards.nth(1)).toHaveAccessibleName(/My arenas/);

  const download = page.waitForEvent('download');
  await button(page, 'Save to photos').click();
  const image = sharp(await (await download).path());
  expect(await image.metadata()).toMatchObject({ width: 1080, height: 1920 });
  // Here the map's card is dark, and the others are red.
  const spot = { left: 20, top: 700, width: 1, height: 1 };
  expect((await image.extract(spot).raw().toBuffer())[0]).toBeLessThan(40);

  await page.getByRole('radio', { name: 'All time' }).click();
  await expect(page).toHaveURL(/\/recap$/);
  await expect(cards.first()).toHaveAccessibleName(/5 games/);
});
