import { expect, type Page } from '@playwright/test';

import { backupZip, type BackupContents } from '../../test/backups';
import { button } from './fan';
import { subscribe } from './subscription';

/** Opens the import sheet of a subscriber's Settings and picks this file: a path, or bytes. */
export async function chooseBackup(page: Page, file: string | Buffer) {
  const choose = button(page, /^(Choose a file|ファイルを選ぶ)$/);
  if (!(await choose.isVisible())) {
    await page.getByTestId('import').click();
  }
  const chooser = page.waitForEvent('filechooser');
  await choose.click();
  await (
    await chooser
  ).setFiles(
    typeof file === 'string'
      ? file
      : { name: 'backup.zip', mimeType: 'application/zip', buffer: file },
  );
}

/** Restores or merges the file that was chosen, and closes the sheet. */
export async function confirmImport(page: Page, timeout = 120_000) {
  const confirm = /^(Restore|Merge|復元する|今の記録に追加する)$/;
  const refusal = page.getByTestId('backup-refusal');
  for (const step of [confirm, /^(Done|完了)$/]) {
    const next = button(page.getByRole('dialog'), step);
    await next.or(refusal).waitFor({ timeout });
    expect(await refusal.allTextContents()).toEqual([]);
    await next.click();
  }
}

/**
 * Fills a profile through the real import, ending on the Records tab as a
 * subscriber. Each photo is a small JPEG unless `bytesAt` gives its files.
 */
export async function seedLogbook(
  page: Page,
  contents: BackupContents,
  bytesAt?: (path: string) => Buffer,
) {
  await subscribe(page);
  await page.goto('/settings');
  await chooseBackup(page, backupZip(contents, bytesAt));
  await confirmImport(page);
  await page.goto('/records');
  await page.getByTestId('records').waitFor();
}
