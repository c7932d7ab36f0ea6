import { readFileSync, rmSync, writeFileSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import {
  backupFiles,
  backupZip,
  filesIn,
  jpegNamed,
  withByteChanged,
  withBzip2Stated,
  withSizeStated,
  zipOf,
} from '../test/backups';
import { aPhoto, aRecord } from '../test/builders';
import { jpegPhoto } from '../test/photos';
import { loseDatabase } from './support/damage';
import { button, goOffline, logGame, openTab } from './support/fan';
import { chooseBackup, confirmImport, seedLogbook } from './support/seed';
import { storedFiles } from './support/storedFiles';
import { buy, subscribe } from './support/subscription';
import { expect, test } from './support/test';

const rows = (page: Page) => page.getByTestId(/^record-row-/);

async function exportBackup(page: Page, contents: string) {
  await page.getByTestId('export').click();
  await expect(page.getByTestId('backup-contents')).toContainText(contents);
  const downloading = page.waitForEvent('download');
  await button(page, 'Save to Files').click();
  await button(page, 'Done').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('arena-logbook-2027-01-06.zip');
  return readFileSync(await download.path());
}

test('check 10: three records and their photos return in a new, offline profile', async ({
  page,
  newProfile,
}) => {
  await subscribe(page);
  const games = ['t-saga', 't-sunday', 't-home'];
  for (const [at, game] of games.entries()) {
    await logGame(page, game, jpegPhoto({ colour: [80 * at, 90, 200] }));
  }
  await page.goto('/records');
  await expect(rows(page)).toHaveCount(3);
  const before = await rows(page).allInnerTexts();
  await openTab(page, 'Settings');
  const zip = await exportBackup(page, '3 photos');
  expect(Object.keys(filesIn(zip))).toHaveLength(7);

  const reinstalled = await newProfile();
  await goOffline(reinstalled);
  await reinstalled.goto('/settings');
  await reinstalled.getByTestId('import').click();
  await buy(reinstalled);
  await button(reinstalled, 'Choose a file').waitFor();
  await chooseBackup(reinstalled, zip);
  await confirmImport(reinstalled);
  await reinstalled.goto('/records');

  await expect(rows(reinstalled)).toHaveCount(3);
  expect(await rows(reinstalled).allInnerTexts()).toEqual(before);
  await expect(rows(reinstalled).locator('img')).toHaveCount(3);
  const photos = await storedFiles(page);
  expect(Object.keys(photos)).toHaveLength(6);
  expect(await storedFiles(reinstalled)).toEqual(photos);
});

test('an export of many megabytes holds every byte, and imports unless one is changed', async ({
  page,
  newProfile,
}) => {
  const records = [...'abcd'].map(id =>
    aRecord({
      id,
      photos: [...'12345'].map(digit => aPhoto({ id: id + digit })),
    }),
  );
  // One file is larger than the pieces that are read and written.
  const bytesAt = (path: string) =>
    Buffer.concat([
      jpegNamed(path),
      Buffer.alloc(path === 'photos/b2.jpg' ? 2_500_000 : 90_001, path),
    ]);
  await seedLogbook(page, { records }, bytesAt);
  await openTab(page, 'Settings');
  const zip = await exportBackup(page, '20 photos');
  const { 'logbook.json': _, ...photos } = filesIn(zip);
  expect(Object.keys(photos)).toHaveLength(40);
  for (const [name, bytes] of Object.entries(photos)) {
    expect(bytes.equals(bytesAt(`photos/${name}`)), name).toBe(true);
  }

  const reinstalled = await newProfile();
  await subscribe(reinstalled);
  await openTab(reinstalled, 'Settings');
  await chooseBackup(
    reinstalled,
    Buffer.from(zip).fill('?', 4_000_000, 4_000_001),
  );
  await expect(reinstalled.getByText(/damaged or incomplete/)).toBeVisible();
  // The photos must be copies, not views of the chosen file.
  const onDisk = test.info().outputPath('backup.zip');
  writeFileSync(onDisk, zip);
  await chooseBackup(reinstalled, onDisk);
  await confirmImport(reinstalled);
  rmSync(onDisk);
  expect(await storedFiles(reinstalled)).toEqual(await storedFiles(page));
});

test('bad files are refused with their cause, and a re-zipped one replaces the logbook', async ({
  page,
}) => {
  const own = aRecord({ id: 'own', photos: [aPhoto({ id: 'own' })] });
  await seedLogbook(page, { records: [own] });
  const photos = await storedFiles(page);
  await openTab(page, 'Settings');

  const contents = { records: [aRecord({ photos: [aPhoto()] })] };
  const files = backupFiles(contents);
  const whole = backupZip(contents);
  const swollen = backupZip(contents, () => Buffer.alloc(5_000_000));
  const damaged = 'damaged or incomplete';
  // The causes alternate, so that no row can pass on the message of the one before.
  for (const [file, cause] of [
    [whole.subarray(0, -200), damaged],
    [jpegPhoto(), 'not a zip file'],
    [withByteChanged(whole, 'photo-thumb.jpg'), damaged],
    [zipOf({ ...files, '../a.jpg': whole }), 'leads outside it: ../a.jpg'],
    [withSizeStated(swollen, 'photo.jpg', 10_000), damaged],
    [backupZip({ records: [aRecord({ homeScore: 201 })] }), '[0].homeScore'],
    [withSizeStated(swollen, 'photo.jpg', 6_000_000), damaged],
    [withBzip2Stated(whole, 'photo.jpg'), 'uses a compression'],
    [backupZip(contents, () => Buffer.alloc(0)), 'empty or not an image'],
  ] as const) {
    await chooseBackup(page, file);
    await expect(page.getByRole('alert')).toContainText(cause);
  }
  expect(await storedFiles(page)).toEqual(photos);

  const inFolder = Object.entries(files).flatMap(([name, bytes]) => [
    [`観戦帳/${name}`, bytes],
    [`__MACOSX/観戦帳/._${name}`, Buffer.from('resource fork')],
  ]);
  await chooseBackup(
    page,
    zipOf({ '観戦帳/': Buffer.alloc(0), ...Object.fromEntries(inFolder) }),
  );
  await expect(page.getByTestId('merge-changes')).toContainText(
    /1 record will be updated.*2024\.11\.03.*Photos/,
  );
  const scan = await new AxeBuilder({ page })
    .include('[role=dialog]')
    .analyze();
  expect(scan.violations.filter(({ impact }) => impact === 'serious')).toEqual(
    [],
  );
  await button(page, 'Replace everything').click();
  await button(page, 'Replace').click();
  await button(page, 'Undo').click();
  await page.getByText('Your logbook is back as it was').waitFor();
  await button(page, 'Done').click();
  expect(await storedFiles(page)).toEqual(photos);

  await chooseBackup(page, whole);
  await button(page, 'Replace everything').click();
  await button(page, 'Replace').click();
  await button(page, 'Done').click();
  await page.goto('/records');
  await expect(page.getByTestId('record-row-record')).toBeVisible();
  await expect(rows(page)).toHaveCount(1);
  await expect
    .poll(async () => Object.keys(await storedFiles(page)).sort())
    .toEqual(['photos/photo-thumb.jpg', 'photos/photo.jpg']);
});

test('a lost database costs no photo, and the fan is told', async ({
  page,
}) => {
  await seedLogbook(page, { records: [aRecord({ photos: [aPhoto()] })] });
  const photos = await storedFiles(page);
  await loseDatabase(page);
  await page.goto('/records');
  await expect(page.getByTestId('damage-notice')).toContainText(
    'Your photos have been kept',
  );
  await page.reload();
  await button(page, 'See details').click();
  await expect(page.getByText('1 photo without a record')).toBeVisible();
  expect(await storedFiles(page)).toEqual(photos);
});
