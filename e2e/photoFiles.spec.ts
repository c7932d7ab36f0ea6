import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { jpegPhoto } from '../test/photos';
import { addPhotos, button } from './support/fan';
import { samplePhoto } from './support/samplePhoto';
import { storedFiles } from './support/storedFiles';
import { expect, test } from './support/test';

// The fakes follow only an image's size. Here real pixels are decoded, turned and stored.

/** The copy, then its thumbnail. */
async function storedPhotos(page: Page): Promise<Buffer[]> {
  return Object.values(await storedFiles(page)).sort(
    (a, b) => b.length - a.length,
  );
}

test('a photo is stored upright, shrunk and without its location, and a broken one not at all', async ({
  page,
}) => {
  await page.goto('/records/new');
  await addPhotos(page, Buffer.from('not a photo'));
  await expect(page.getByText("Couldn't read that photo.")).toBeVisible();
  expect(await storedPhotos(page)).toEqual([]);

  await addPhotos(
    page,
    jpegPhoto({
      width: 2560,
      height: 640,
      colour: [0, 0, 255],
      orientation: 6,
      takenAt: '2024-11-03T23:04:00',
      location: { lat: 39.72, lon: 140.09 },
    }),
  );
  await expect(page.getByTestId('field-date')).toHaveValue('2024-11-03');

  const [copy, thumbnail] = await storedPhotos(page);
  const { width, height, exif } = await sharp(copy).metadata();
  expect({ width, height, exif }).toEqual({
    width: 512,
    height: 2048,
    exif: undefined,
  });
  expect(await sharp(thumbnail).metadata()).toMatchObject({
    width: 100,
    height: 400,
  });
  // A quarter turn clockwise takes the blue top half to the right.
  const [red, , blue] = await sharp(copy)
    .extract({ left: 500, top: 10, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(blue - red).toBeGreaterThan(200);
});

test("an iPhone's HEIC is decoded, and gives the day written in it", async ({
  page,
}) => {
  await page.goto('/records/new');
  await addPhotos(page, samplePhoto('offset-no-gps.heic'));
  await expect(page.getByTestId('field-date')).toHaveValue('2020-05-04', {
    timeout: 60_000,
  });
  const [copy] = await storedPhotos(page);
  expect(await sharp(copy).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1536,
    height: 2048,
  });
});

test('a photo with no capture date leaves the date alone, and one that cannot be decoded is refused', async ({
  page,
}) => {
  await page.goto('/records/new');
  await page.getByTestId('field-date').fill('2024-11-03');
  for (const name of ['zero-date.jpg', 'no-exif.png']) {
    await addPhotos(page, samplePhoto(name));
    await expect(page.getByText('has no capture date')).toBeVisible();
    await button(page, 'Remove the photo').click();
  }
  // Its height comes after its pixels (a DNL marker), which libjpeg does not read.
  await addPhotos(page, samplePhoto('no-exif.jpg'));
  await expect(page.getByRole('alert')).toContainText(
    "in a format that this device can't open",
  );
  await expect(page.getByTestId('field-date')).toHaveValue('2024-11-03');
});

test('discovery shows a thumbnail of a HEIC', async ({ page }, testInfo) => {
  // The sample has no location, so its EXIF is overwritten with a game day's.
  const heic = await readFile(samplePhoto('offset-no-gps.heic'));
  const jpeg = jpegPhoto({
    takenAt: '2024-11-03T15:00:00',
    location: { lat: 39.72564, lon: 140.08769 },
  });
  const exif = jpeg.indexOf('Exif\0\0');
  const end = exif - 2 + jpeg.readUInt16BE(exif - 2);
  jpeg.copy(heic, heic.indexOf('Exif\0\0MM'), exif, end);
  const folder = testInfo.outputPath('photos');
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, 'IMG_0001.HEIC'), heic);

  await page.goto('/discovery');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a folder of photos').click();
  await (await chooser).setFiles(folder);
  await expect(
    page.getByTestId('find-t-sunday').locator('img'),
  ).toHaveJSProperty('naturalWidth', 320, { timeout: 60_000 });
});
