import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { aPhoto, aRecord } from '../test/builders';
import { jpegPhoto } from '../test/photos';
import { exportedCard, fingersOn, shifted, spotIn } from './support/cardEditor';
import {
  addPhotos,
  button,
  goOffline,
  goOnline,
  logGame,
  save,
} from './support/fan';
import { seedLogbook } from './support/seed';
import { expect, test } from './support/test';

type Colour = [number, number, number];
const RED: Colour = [220, 30, 30];
const GREEN: Colour = [30, 200, 60];
const BLUE: Colour = [30, 60, 220];

/** A whole card without metadata, whose photo has that colour. */
async function expectCard(image: Buffer, colour: Colour) {
  const { width, height, exif, xmp } = await sharp(image).metadata();
  expect([width, height, exif, xmp]).toEqual([
    1080,
    1350,
    undefined,
    undefined,
  ]);
  const pixel = await sharp(image)
    .extract({ left: 400, top: 400, width: 1, height: 1 })
    .raw()
    .toBuffer();
  colour.forEach((value, at) =>
    expect(Math.abs(pixel[at] - value)).toBeLessThan(16),
  );
}

/** This browser has no share sheet, so the app downloads the image. */
async function sharedCard(page: Page) {
  const download = page.waitForEvent('download');
  await button(page, 'Share image').click();
  return readFile(await (await download).path());
}

test('check 8 and check 9: a link shows the card to anyone until it is revoked', async ({
  page,
  newProfile,
}) => {
  await page.goto('/records/new?game=t-sunday');
  await addPhotos(
    page,
    jpegPhoto({
      colour: RED,
      takenAt: '2024-11-03T15:00:00',
      location: { lat: 39.72564, lon: 140.08769 },
    }),
  );
  await expect(page.getByTestId('record-editor').locator('img')).toBeVisible();
  await page.getByTestId('field-memo').fill('a private memo');
  await page.getByTestId('field-companion').fill('Private Friend');
  const recordId = await save(page);
  await button(page, 'Make card').click();
  const dialog = page.getByTestId('dialog');
  async function createLink() {
    await button(page, 'Create link').click();
    await expect(dialog).toContainText(
      'This card becomes public to anyone with the link',
    );
    await button(dialog, 'Create link').click();
  }

  await goOffline(page);
  await createLink();
  await expect(page.getByTestId('toast')).toHaveText(
    "Couldn't create link, try again",
  );
  await goOnline(page);

  // Chromium shows a request's file parts only to an interceptor.
  let upload: { body: Buffer; headers: Record<string, string> };
  await page.route('/cards', async route => {
    const request = route.request();
    upload = {
      body: request.postDataBuffer(),
      headers: await request.allHeaders(),
    };
    await route.continue();
  });
  await createLink();
  const url = await page.getByTestId('link-url').innerText();

  const { image, ...texts } = Object.fromEntries(
    await new Response(upload.body, { headers: upload.headers }).formData(),
  );
  expect(texts).toEqual({
    homeTeam: 'Akita Northern Happinets',
    awayTeam: 'Chiba Jets',
    date: '2024-11-03',
  });
  await expectCard(Buffer.from(await (image as File).arrayBuffer()), RED);
  const sent = `${JSON.stringify(upload.headers)}${upload.body}`;
  expect(
    sent.match(`private|Private|Exif|cookie|${recordId}`)?.[0],
  ).toBeUndefined();

  const viewer = await newProfile({ viewport: { width: 320, height: 568 } });
  const imageReply = viewer.waitForResponse(/card\.jpg$/);
  await viewer.goto(url);
  await expect(viewer.getByRole('img')).toBeInViewport();
  await expectCard(await (await imageReply).body(), RED);
  expect(await viewer.content()).not.toContain(upload.headers['x-share-id']);

  await page.goto('/settings');
  await expect(page.getByTestId('shared-link')).toHaveCount(1);
  await button(page, /^Revoke: Akita/).click();
  await button(dialog, 'Revoke').click();
  await expect(page.getByTestId('shared-link')).toHaveCount(0);
  await viewer.reload();
  await expect(viewer.getByText('card removed')).toBeVisible();
  expect((await viewer.request.get(`${url}/card.jpg`)).status()).toBe(410);
});

test('with Date hidden, neither the confirmation nor the page has it', async ({
  page,
}) => {
  await page.goto(`/records/${await logGame(page, 't-sunday')}/card`);
  const dialog = page.getByTestId('dialog');
  const pageText = dialog.getByTestId('link-page-text');
  await button(page, 'Create link').click();
  await expect(pageText).toContainText('3 Nov 2024');
  await button(dialog, 'Cancel').click();

  await page.getByRole('switch', { name: 'Date' }).click();
  await button(page, 'Create link').click();
  await expect(pageText).toHaveText('Akita Northern Happinets vs Chiba Jets');
  await expect(dialog).toContainText('this picture and the team names.');
  await button(dialog, 'Create link').click();
  const url = await page.getByTestId('link-url').innerText();
  const html = await (await page.request.get(url)).text();
  expect(html).toContain('Chiba Jets');
  expect(html).not.toMatch(/2024-11|November|11月/);
});

test('card review shares the card that was swiped to, and jumps by season', async ({
  page,
}) => {
  const cards: [string, Colour][] = [
    ['2025-10-05', RED],
    ['2024-11-03', GREEN],
    ['2024-11-02', BLUE],
    ['2024-02-10', GREEN],
  ];
  const records = cards.map(([id]) =>
    aRecord({
      id,
      gameDate: id,
      scheduleGameId: null,
      photos: [aPhoto({ id })],
    }),
  );
  await seedLogbook(page, { records }, path =>
    jpegPhoto({ colour: cards.find(([id]) => path.includes(id))[1] }),
  );
  await button(page, 'Card review').click();
  const position = page.getByTestId('review-position');
  const fingers = await fingersOn(page);
  for (const place of ['1 / 4', '2 / 4']) {
    await expect(position).toHaveText(place);
    const from = await spotIn(page.getByTestId('review-pager'), 0.85);
    await fingers.press(from);
    await fingers.slide([shifted(from, -280, 0)]);
    // A finger that rests before lifting has still turned the card.
    await page.waitForTimeout(400);
    await fingers.slide([shifted(from, -279, 0)], 1);
    await fingers.lift();
    await page.waitForTimeout(400);
  }
  await expect(position).toHaveText('3 / 4');
  await expectCard(await sharedCard(page), BLUE);

  await button(page, '2025-26').click();
  await expect(position).toHaveText('1 / 4');
  await expectCard(await exportedCard(page), RED);

  await button(page, 'Older card').click();
  await expect(position).toHaveText('2 / 4');
  await button(page, 'Edit this card').click();
  await expect(page).toHaveURL('/records/2024-11-03/card');
});
