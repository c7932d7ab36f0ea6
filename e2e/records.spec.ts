import { aRecord } from '../test/builders';
import { jpegPhoto, pngPhoto } from '../test/photos';
import {
  addPhotos,
  button,
  goOffline,
  hapticsPlayed,
  logGame,
  openTab,
  save,
} from './support/fan';
import { samplePhoto } from './support/samplePhoto';
import { seedLogbook } from './support/seed';
import { expect, test } from './support/test';

async function typeName(page, field, name) {
  await page.getByTestId(field).click();
  await page.getByRole('dialog').getByTestId('search').fill(name);
  await page.getByTestId('use-typed-name').click();
}

test('check 1: a new install saves a manual record offline', async ({
  page,
}) => {
  await goOffline(page);
  await page.goto('/');
  await openTab(page, 'Schedule');
  await expect(page.getByText('Connect once to load data')).toBeVisible();
  await openTab(page, 'Records');
  await button(page, 'Add manually').click();
  await button(page, 'Calendar').click();
  await button(page, 'Previous year').click();
  await page.getByTestId('day-2026-01-17').click();
  await typeName(page, 'field-arena', '<b>Town</b> Gym');
  await typeName(page, 'field-home', 'North');
  await typeName(page, 'field-away', 'South');
  await page.getByTestId('field-home-score').fill('６１');
  await page.getByTestId('field-away-score').fill('58');
  const id = await save(page);

  await page.goto('/records');
  await expect(page.getByTestId(`record-row-${id}`)).toHaveText(
    '2026.01.17 (Sat)North 61 –\u2060 58 South<b>Town</b> Gym',
  );
});

for (const timezoneId of ['Asia/Tokyo', 'America/Los_Angeles', 'UTC']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('check 2: a photo gives the day written in it', async ({ page }) => {
      const date = page.getByTestId('field-date');
      const editorWith = async photo => {
        await page.goto('/records/new');
        await addPhotos(page, photo);
        await expect(
          page.getByTestId('record-editor').locator('img'),
        ).toBeVisible();
      };
      await editorWith(pngPhoto({ takenAt: '2024:11:01 00:10:00' }));
      await expect(date).toHaveValue('2024-11-01');
      await button(page, 'Yes').click();
      await save(page);
      await expect(page.getByTestId('record-detail')).toContainText(
        '2024.11.01 (Fri)',
      );

      await editorWith(jpegPhoto({ takenAt: '2024:11:03 23:04:00' }));
      await expect(date).toHaveValue('2024-11-03');
      await expect(page.getByTestId('game-suggestion')).toContainText(
        '2 other games',
      );

      await editorWith(jpegPhoto());
      await expect(page.getByText(/has no capture date/)).toBeVisible();
      await expect(date).toHaveValue('');
    });

    test('a HEIC from another zone gives the day written in it', async ({
      page,
    }) => {
      const heic = samplePhoto('offset-no-gps.heic');
      await page.goto('/records/new');
      await addPhotos(page, heic);
      await expect(page.getByTestId('field-date')).toHaveValue('2020-05-04', {
        timeout: 60_000,
      });
    });
  });
}

test('a photo from another day asks, and a switch offers the games of that day', async ({
  page,
}) => {
  const photo = jpegPhoto({ takenAt: '2024-11-03T14:30:00' });
  const date = page.getByTestId('field-date');
  await page.goto('/records/new?game=t-shibuya');
  const gameDay = await date.inputValue();
  await addPhotos(page, photo);
  await button(page, 'Keep this game').click();
  await button(page, 'Remove the photo').click();
  await expect(date).toHaveValue(gameDay);

  await addPhotos(page, photo);
  await button(page, "Switch to the photo's day").click();
  await expect(date).toHaveValue('2024-11-03');
  await expect(page.getByTestId('field-home')).toHaveText('Choose a team');
  await expect(page.getByTestId('game-suggestion')).toContainText(
    'Taken 2024.11.03',
  );
});

test('check 7: the same team twice blocks Save with a message', async ({
  page,
}) => {
  await page.goto('/records/new?game=t-sunday');
  await page.getByTestId('field-home').click();
  await page.getByTestId('team-option-chiba-jets').click();
  await page.getByTestId('field-home-score').fill('80');
  await page.getByTestId('field-away-score').fill('80');
  await button(page, 'Save').click();
  await expect(
    page.getByText('The home and away teams must be different.'),
  ).toBeInViewport();
  expect(await hapticsPlayed(page)).toBe(0);
  await page.goto('/records');
  await expect(page.getByTestId('records')).toBeVisible();
  await expect(page.getByTestId(/^record-row-/)).toHaveCount(0);
});

test('a game without an arena asks for it, and a double tap saves once', async ({
  page,
}) => {
  await page.goto('/records/new?game=t-no-arena');
  await button(page, 'Save').click();
  await expect(page.getByText('Choose the arena.')).toBeInViewport();
  await button(page, 'Konohana Arena').click();
  await button(page, 'Save').dblclick();
  await expect(page.getByTestId('record-detail')).toContainText(
    'Konohana Arena',
  );
  await page.goto('/records');
  await expect(page.getByTestId(/^record-row-/)).toHaveCount(1);
});

test('a small phone shows the whole calendar', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/records/new');
  await page.getByTestId('field-date').fill('2026-08-15');
  await button(page, 'Calendar').click();
  for (const day of ['01', '31']) {
    await expect(page.getByTestId(`day-2026-08-${day}`)).toBeInViewport({
      ratio: 1,
    });
  }
});

test('confirming a Japanese conversion makes no chip, and earlier companions are suggested', async ({
  page,
  context,
}) => {
  await page.goto('/records/new?game=t-sunday');
  await page.getByTestId('field-companion').focus();
  const keyboard = await context.newCDPSession(page);
  await keyboard.send('Input.imeSetComposition', {
    text: 'さとう',
    selectionStart: 3,
    selectionEnd: 3,
  });
  await keyboard.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await keyboard.send('Input.insertText', { text: '佐藤' });
  await expect(page.getByTestId('field-companion')).toHaveValue('佐藤');
  await expect(button(page, /^Remove /)).toHaveCount(0);
  await page.keyboard.press('Enter');
  await expect(button(page, 'Remove 佐藤')).toBeVisible();
  await save(page);

  await page.goto('/records/new?game=t-home');
  await button(page, 'Add 佐藤').click();
  await save(page);
  await logGame(page, 't-shibuya');
  await page.goto('/records');
  await expect(page.getByRole('heading', { name: /^202\d-/ })).toHaveText([
    '2024-25 · 2 games',
    '2023-24 · 1 game',
  ]);
  await page.getByTestId('search').fill('佐藤 琉球');
  await expect(
    page.getByTestId(/^record-row-/).filter({ visible: true }),
  ).toHaveText([/Ryukyu/]);
});

test('the back button asks before an edit is lost, and the draft outlives a reload', async ({
  page,
}) => {
  await page.goto('/records');
  await button(page, 'Add a record').click();
  await page.getByTestId('field-memo').fill('Front row');
  await page.goBack();
  await button(page, 'Keep as a draft').click();
  await expect(page.getByTestId(/^draft-row-/)).toBeVisible();

  await page.goto('/records/new');
  await button(page, 'Continue the draft').click();
  await expect(page.getByTestId('field-memo')).toHaveValue('Front row');
});

test('a search that is cleared and typed again at once keeps the list working', async ({
  page,
}) => {
  const records = Array.from({ length: 150 }, (_, at) =>
    aRecord({ id: `${at}`, scheduleGameId: null, memo: `game${at}` }),
  );
  await seedLogbook(page, { records });
  const search = page.getByLabel('Search your records');
  for (let round = 0; round < 8; round++) {
    await search.fill('game149');
    await expect(page.getByTestId(/^record-row-/)).toHaveCount(1);
    await search.clear();
  }
  await expect(page.getByRole('heading', { name: '150 games' })).toBeVisible();
});

test('a narrow row wraps between Japanese team names, not inside one', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await seedLogbook(page, {
    records: [
      aRecord({
        scheduleGameId: null,
        homeTeamId: 'local:北町',
        awayTeamId: 'local:南町中学校クラブ',
      }),
    ],
  });
  const away = page.getByText('南町中学校クラブ', { exact: true });
  const home = await page.getByText(/^北町/).boundingBox();
  const box = await away.boundingBox();
  expect(box).toMatchObject({ x: home.x, y: home.y + home.height });
  expect(box.height).toBeLessThanOrEqual(home.height);
});
