import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { jpegPhoto } from '../test/photos';
import {
  addPhotos,
  button,
  goOffline,
  goOnline,
  hapticsPlayed,
  openTab,
  save,
} from './support/fan';
import { countTaps, reported, taps } from './support/taps';
import { expect, test } from './support/test';

const row = (page: Page, id: string) => page.getByTestId(`game-row-${id}`);
const rows = (page: Page) => page.getByTestId(/^game-row-/);
const radio = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true });

async function search(page: Page, text: string) {
  await button(page, 'Search games').click();
  await page.getByPlaceholder('Team, arena or date').fill(text);
}

async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect(violations).toEqual([]);
}

test('check 3: Japan v Finland goes from its row to a saved record in 2 taps', async ({
  page,
}) => {
  await countTaps(page);
  await page.goto('/schedule?view=finished');
  await search(page, 'にほん ﾌｨﾝﾗﾝﾄﾞ');
  await expect(rows(page)).toHaveCount(1);
  await expect(rows(page)).toContainText(
    /27\(Sun\).*World Cup 2023Japan98 – 88FinlandOkinawa Arena/,
  );
  await expectAccessible(page);

  const before = await taps(page);
  await button(rows(page), 'Record this game').click();
  await expect(page.getByTestId('field-date')).toHaveValue('2023-08-27');
  await expect(page.getByTestId('field-home')).toContainText('Japan');
  await expect(page.getByTestId('field-away')).toContainText('Finland');
  await expect(page.getByTestId('field-arena')).toContainText('Okinawa');
  await expect(page.getByTestId('field-home-score')).toHaveValue('98');
  await expect(page.getByTestId('field-away-score')).toHaveValue('88');
  const id = await save(page);
  expect(reported((await taps(page)) - before)).toBe(2);
  expect(await hapticsPlayed(page)).toBe(1);

  await button(page, 'Back').click();
  await button(rows(page), 'Recorded: open the record').click();
  await expect(page).toHaveURL(`/records/${id}`);
  await button(page, 'Back').click();
  await button(rows(page), 'Record again').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Save anyway')).toBeVisible();

  await page.goto('/records');
  await expect(page.getByTestId(`record-row-${id}`)).toContainText(
    /Japan.*98.*88.*Finland.*Okinawa Arena/,
  );
});

test('a small phone shows all of a picked game above Save, and scrolls back to a wrong score', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/records/new?game=t-saturday');
  for (const field of ['date', 'arena', 'home', 'away', 'away-score']) {
    await expect(page.getByTestId(`field-${field}`)).toBeInViewport({
      ratio: 1,
    });
  }

  const score = page.getByTestId('field-home-score');
  await score.fill('201');
  await page.getByTestId('field-memo').fill('Overtime');
  await expect(score).not.toBeInViewport();
  await button(page, 'Save').click();
  await expect(score).toBeInViewport({ ratio: 1 });
});

test('check 11: offline, the cached list shows with its last-updated time', async ({
  page,
}) => {
  await goOffline(page);
  await page.goto('/schedule?month=2024-12&competition=league');
  await expect(page.getByText('Connect once to load data')).toBeVisible();
  await goOnline(page);
  await button(page, 'Try again').click();
  await expect(rows(page)).toHaveCount(2);

  await goOffline(page);
  await page.reload();
  await expect(row(page, 't-postponed')).toContainText('Postponed');
  await expect(row(page, 't-cancelled')).toContainText('Cancelled');
  await button(page, 'Refresh the schedule').click();
  await expect(
    page.getByText("Couldn't refresh. The server can't be reached."),
  ).toBeVisible();
  await expect(
    page.getByText(/^Last updated 6 Jan 2027 12:0\d$/),
  ).toBeVisible();
  await expect(rows(page)).toHaveCount(2);
});

test('it opens on the favourite team, and keeps its filters and its place', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/schedule');
  await button(page, 'Choose team').click();
  await page.getByTestId('team-option-chiba-jets').click();
  await expect(rows(page)).toHaveText([/Today/, /Ryukyu/]);
  const list = page.getByTestId('game-list');
  expect((await list.boundingBox()).height).toBeGreaterThan(568 * 0.6);

  await radio(page, 'Finished').click();
  await expect(row(page, 't-no-result')).toContainText(
    /Tokyo SR.*No result yet/,
  );
  await expect(row(page, 't-playoff')).toContainText('Play-offs');
  await list.evaluate(element => (element.scrollTop = 2000));
  await row(page, 't-shibuya').scrollIntoViewIfNeeded();
  await expect(row(page, 't-shibuya')).toContainText('Shibuya');
  await openTab(page, 'Arenas');
  await openTab(page, 'Schedule');
  await button(row(page, 't-saga'), 'Record this game').dispatchEvent('click');
  await button(page, 'Back').click();
  await expect(row(page, 't-shibuya')).toBeInViewport();

  await page.getByTestId('filter-month').click();
  await radio(page, 'Nov 2024').click();
  await expect(page).toHaveURL(/season=2024-25/);
  await page.reload();
  await expect(rows(page)).toHaveCount(3);
  await expect(page.getByTestId('favourite-question')).toHaveCount(0);
  await radio(page, 'Upcoming').click();
  await button(page, 'Show finished games').click();

  await button(page, 'Show the calendar').click();
  await expect(page.getByTestId('day-2024-11-02')).toHaveAccessibleName(
    '2 Nov 2024, 1 game, Away vs Akita',
  );
  await page.getByTestId('day-2024-11-02').click();
  await expect(rows(page)).toHaveCount(1);
  await expect(row(page, 't-saturday')).toBeInViewport({ ratio: 0.9 });

  await openTab(page, 'Settings');
  await button(page, /Favourite team/).click();
  await page.getByTestId('team-option-kobe-storks').click();
  await openTab(page, 'Schedule');
  await expect(page.getByTestId('filter-team')).toHaveText('Kobe');
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a tip-off at 23:30 UTC on 31 October is on 1 November everywhere', async ({
    page,
  }) => {
    await page.goto('/schedule?month=2024-10&competition=league');
    await expect(rows(page)).toHaveText([/^23\(Wed\)/]);
    await page.goto('/schedule?month=2024-11&team=saga-ballooners');
    await expect(rows(page)).toHaveText([/^1\(Fri\)08:30Saga/]);
    await button(page, 'Record this game').click();
    await expect(page.getByTestId('field-date')).toHaveValue('2024-11-01');
  });
});

test('"Pick from schedule" opens at the date, and the photo, memo and companions survive', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/records/new');
  await addPhotos(page, jpegPhoto({ takenAt: '2024:11:02 15:00:00' }));
  await expect(page.getByTestId('field-date')).toHaveValue('2024-11-02');
  await page.getByTestId('field-companion').fill('Yuki');
  await page.getByTestId('field-memo').fill('What a fourth quarter');
  await button(page, 'Pick from schedule').click();
  await expect(row(page, 't-saturday')).toBeInViewport({ ratio: 1 });
  await row(page, 't-saturday').click();
  await save(page);
  const detail = page.getByTestId('record-detail');
  await expect(detail).toContainText(/70.*80/);
  await expect(detail).toContainText('Yuki');
  await expect(detail).toContainText('What a fourth quarter');
  await expect(detail.locator('img').first()).toBeVisible();
});

test.describe('on the real results', () => {
  test.use({ content: 'real' });

  test('Akita 72–65 Chiba Jets is found, saved and kept', async ({ page }) => {
    await page.goto('/schedule');
    await radio(page, 'Finished').click();
    await search(page, 'じぇっつ 秋田 2024');
    const game = rows(page).filter({ hasText: 'Akita72 – 65Chiba J' });
    await button(game, 'Record this game').click();
    const id = await save(page);
    await page.goto('/records');
    await expect(page.getByTestId(`record-row-${id}`)).toContainText(
      /2024.11.03 \(Sun\).*Akita.*72.*65.*Chiba J.*CNA Arena/,
    );
  });

  test('120 Chiba Jets games of three seasons take at most 135 taps from a fresh install', async ({
    page,
  }) => {
    await countTaps(page);
    await page.setViewportSize({ width: 390, height: 1600 });
    await page.goto('/');
    await button(page, 'Add from schedule').click();
    await button(page, 'Choose team').click();
    await page.getByTestId('team-option-chiba-jets').click();
    await expect(page.getByTestId('filter-team')).toHaveText('Chiba J');
    await button(page, 'Select').click();

    const list = page.getByTestId('game-list');
    const unticked = () =>
      list.evaluate(element => {
        const { top, bottom } = element.getBoundingClientRect();
        return [
          ...element.querySelectorAll(
            '[aria-checked=false]:not([aria-disabled=true])',
          ),
        ]
          .map(box => box.getBoundingClientRect())
          .map(box => box.top + box.height / 2)
          .filter(y => y > top + 40 && y < bottom)
          .sort((first, second) => first - second);
      });
    for (const season of ['2023-24', '2024-25', '2025-26']) {
      await page.getByTestId('filter-season').click();
      await radio(page, season).click();
      await expect(page.getByTestId('filter-season')).toHaveText(season);
      for (let left = 40; left > 0;) {
        // Any sooner, a row that has come under the last tap would take it for a double tap.
        await page.waitForTimeout(450);
        await expect.poll(unticked).not.toEqual([]);
        for (const y of (await unticked()).slice(0, left)) {
          await page.mouse.click(200, y);
          left -= 1;
        }
        await list.evaluate(element => (element.scrollTop += 1000));
      }
    }
    await button(page, 'Record 120 games').click();
    await expect(page.getByTestId('batch-summary')).toContainText(
      'Recorded 120 games',
    );
    expect(reported(await taps(page))).toBeLessThanOrEqual(135);
    expect(await hapticsPlayed(page)).toBe(1);

    await page.goto('/records');
    await expect(page.getByTestId('count-games')).toHaveText('120 games');
  });

  test('a home season less three games takes at most 12 taps', async ({
    page,
  }) => {
    await countTaps(page);
    await page.goto('/schedule');
    await button(page, 'Choose team').click();
    await page.getByTestId('team-option-chiba-jets').click();
    await page.getByTestId('filter-side').click();
    await radio(page, 'Home').click();
    await page.getByTestId('filter-season').click();
    await radio(page, '2024-25').click();
    await expect(page).toHaveURL(/side=home/);
    await button(page, 'Select').click();
    const all = button(page, /^Select all/);
    const attended = Number((await all.textContent()).replace(/\D/g, '')) - 3;
    await all.click();
    for (const missed of [1, 3, 4]) {
      await rows(page).nth(missed).click();
    }
    await expect(rows(page).filter({ hasNotText: 'HOME' })).toHaveCount(0);
    await button(page, `Record ${attended} games`).click();
    await expect(page.getByTestId('batch-summary')).toContainText(
      `Recorded ${attended} games`,
    );
    expect(reported(await taps(page))).toBeLessThanOrEqual(12);
  });

  test('seven games fit a usual phone, and three a small one with search and Select on', async ({
    page,
  }) => {
    await page.setViewportSize({ width: 390, height: 844 });
    await page.goto('/schedule?team=chiba-jets&month=2025-04');
    const clearOf = async (control, count: number) => {
      const { y, height } = await rows(page)
        .nth(count - 1)
        .boundingBox();
      expect(y + height).toBeLessThan((await control.boundingBox()).y);
    };
    await clearOf(page.getByRole('tab').first(), 7);

    await page.setViewportSize({ width: 320, height: 568 });
    await search(page, 'jets');
    await button(page, 'Select').click();
    await expect(() =>
      clearOf(page.getByTestId('record-selected'), 3),
    ).toPass();
  });

  test('games without an arena ask for one, for all or for each', async ({
    page,
  }) => {
    await page.goto('/schedule?team=veltex-shizuoka&month=2024-11');
    await button(page, 'Select').click();
    await button(page, 'Select all 9').click();
    await expectAccessible(page);
    await button(page, 'Record 9 games').click();
    const choose = async (control, arena: string) => {
      await control.click();
      await page.getByPlaceholder('Search or type an arena').fill(arena);
      await page.getByTestId('use-typed-name').click();
    };
    const sheet = page.getByTestId('missing-arenas');
    await choose(button(sheet, 'One arena for all 9 games'), 'Usual Gym');
    await choose(sheet.getByTestId(/^arena-for-/).first(), 'Other Gym');
    await button(sheet, 'Record 9 games').click();
    await expect(page.getByTestId('batch-summary')).toContainText(
      'Recorded 9 games2 arenas',
    );
    await button(page, 'Undo').click();
    await expect(rows(page).filter({ hasText: 'Recorded' })).toHaveCount(0);
    await expect(button(page, 'Record 9 games')).toBeVisible();
    await page.goto('/records');
    await expect(page.getByText('No games yet')).toBeVisible();
  });
});

test('a month heading is pinned only once the notes above it have scrolled away', async ({
  page,
}) => {
  const headings = page.getByRole('heading', { name: 'Nov 2024' });
  await page.goto('/records/new?game=t-saturday');
  await button(page, 'Change game').click();
  await expect(row(page, 't-saturday')).toBeVisible();
  await button(page, 'Refresh the schedule').click({
    position: { x: 22, y: 4 },
  });
  await expect(headings).toHaveCount(1);

  await page.setViewportSize({ width: 320, height: 290 });
  await row(page, 't-saturday').hover();
  await page.mouse.wheel(0, 300);
  await expect(headings.last()).toBeInViewport();
  await expect(page.getByText('Last updated')).not.toBeInViewport();
});
