import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { jpegPhoto } from '../test/photos';
import { button, save } from './support/fan';
import { expect, test } from './support/test';

const northOfAkita = (km: number) => ({
  lat: 39.72564 + km / 111.195,
  lon: 140.08769,
});

const FOLDER = {
  'near.jpg': jpegPhoto({
    takenAt: '2024-11-03T23:04:00',
    location: northOfAkita(1.9),
  }),
  'far.jpg': jpegPhoto({
    takenAt: '2024-11-02T15:00:00',
    location: northOfAkita(2.1),
  }),
  'no game.jpg': jpegPhoto({
    takenAt: '2024-10-29T15:00:00',
    location: northOfAkita(0),
  }),
  'no location.jpg': jpegPhoto({ takenAt: '2024-11-02T15:00:00' }),
  '沖縄/ワールドカップ.JPG': jpegPhoto({
    takenAt: '2023-08-27T22:00:00',
    location: { lat: 26.33278, lon: 127.78357 },
  }),
  'broken.jpg': 'not a photo',
  'empty.jpg': '',
  'notes.txt': 'nor this',
};

test.use({ timezoneId: 'America/Los_Angeles' });

test('discovery finds games in a folder, and a confirmed one waits as a draft', async ({
  page,
}, testInfo) => {
  const folder = testInfo.outputPath('photos');
  for (const [name, bytes] of Object.entries(FOLDER)) {
    await mkdir(path.dirname(path.join(folder, name)), { recursive: true });
    await writeFile(path.join(folder, name), bytes);
  }
  await page.goto('/records');
  await button(page, 'Find games in photos').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a folder of photos').click();
  await (await chooser).setFiles(folder);

  const screen = page.getByTestId('discovery');
  await expect(screen).toContainText('2 games found');
  await expect(screen).toContainText('1 photo from a game day has no location');
  await expect(screen.getByRole('heading')).toContainText(['2024', '2023']);
  await expect(page.getByTestId('find-nt-20230827-jpn-m-fin-m')).toBeVisible();
  const sunday = page.getByTestId('find-t-sunday');
  await button(sunday, 'I was there').click();
  await expect(button(sunday, 'Open draft')).toBeVisible();
  await expect(page.getByTestId(/^find-/)).toHaveCount(2);

  await page.goto('/records');
  await expect(page.getByTestId(/^draft-row-/)).toContainText('2024.11.03');
  await expect(page.getByTestId(/^record-row-/)).toHaveCount(0);
  await page.getByTestId(/^draft-row-/).click();
  await save(page);
  await expect(page.getByTestId('record-detail').locator('img')).toBeVisible();
});
