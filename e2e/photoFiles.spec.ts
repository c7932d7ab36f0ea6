import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { jpegPhoto } from '../test/photos';
import { addPhotos } from './support/fan';
import { expect, test } from './support/test';

// The fakes follow only an image's size. Here real pixels are decoded, turned and stored.

const HEIC = path.resolve('../shared/photos/offset-no-gps.heic');

/** The copy, then its thumbnail. */
async function storedPhotos(page: Page): Promise<Buffer[]> {
  const files = await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle('photos', { create: true });
    const contents = [];
    for await (const handle of folder.values()) {
      contents.push(
        new Uint8Array(await (await handle.getFile()).arrayBuffer()),
      );
    }
    return contents;
  });
  return files
    .map(bytes => Buffer.from(bytes))
    .sort((a, b) => b.length - a.length);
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
  if (!existsSync(HEIC)) {
    console.log(`Skipping the real HEIC: ${HEIC} is absent.`);
    test.skip();
  }
  await page.goto('/records/new');
  await addPhotos(page, HEIC);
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
