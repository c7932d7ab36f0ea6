import pLimit from 'p-limit';

import { clearArchives } from '@/device/files/archive';
import { saveDocument, type PickedDocument } from '@/device/files/documents';
import { shareFile } from '@/device/sharing/share';
import { newId } from '@/device/system/ids';
import { importChange, importedSettings } from '@/rules/backup/backupImport';
import { manifestOf, photosOf } from '@/rules/backup/backupManifest';
import {
  checkBackup,
  writeBackup,
  type CheckedBackup,
  type WrittenBackup,
} from '@/storage/backupFile';
import type { ImportMode, Job, Manifest } from '@/type/backup';

import { useContent } from './content';
import { finishImport } from './importedSettings';
import { syncLinks } from './links';
import {
  changeLogbook,
  releasePhotos,
  settledLogbook,
  updateFromContent,
} from './logbook';
import { changeSettings, useSettings } from './settings';
import { assertEntitled } from './subscription';

const inTurn = pLimit(1);

/** A step that needs a subscription, and leaves no working files behind if it fails. */
const step = <Value>(work: () => Promise<Value>): Promise<Value> =>
  inTurn(async () => {
    assertEntitled('backup');
    try {
      return await work();
    } catch (error) {
      await clearArchives();
      throw error;
    }
  });

/** Frees the room that an export, or a file checked for import, takes up. */
export const closeBackup = (): Promise<void> => inTurn(clearArchives);

export const exportBackup = (job: Job): Promise<WrittenBackup> =>
  step(async () =>
    writeBackup(
      manifestOf(
        await settledLogbook(),
        useSettings.getState(),
        useContent.getState().catalog,
        new Date().toISOString(),
      ),
      job,
    ),
  );

/** An export counts only once it has left the app's folders. False on cancel. */
export async function deliverBackup(
  { file, manifest }: WrittenBackup,
  way: 'save' | 'share',
): Promise<boolean> {
  const delivered =
    way === 'save'
      ? await saveDocument(file)
      : (await shareFile(file)) !== 'cancelled';
  if (delivered) {
    // The file is out, whether or not the date can be noted.
    await changeSettings({ lastExportAt: manifest.exportedAt }).catch(() => {});
  }
  return delivered;
}

export const openBackup = (
  document: PickedDocument,
  job: Job,
): Promise<CheckedBackup> => step(() => checkBackup(document, job));

async function commit(manifest: Manifest, mode: ImportMode): Promise<void> {
  await changeLogbook(logbook => {
    const { catalog } = useContent.getState();
    const { put, remove } = importChange(logbook, manifest, mode, catalog);
    const own = useSettings.getState();
    const settings = importedSettings(own, manifest.settings, mode);
    return {
      remove: { ...remove, imports: [...logbook.imports.keys()] },
      put: { ...put, imports: [{ id: newId(), settings }] },
    };
  });
  // The import stands from here on, so nothing below may fail it.
  await finishImport();
  await releasePhotos(photosOf(manifest));
  await updateFromContent().catch(() => {});
  syncLinks();
}

/** All or nothing: the photos are stored first, and one transaction brings them into use. */
export const importBackup = (
  backup: CheckedBackup,
  mode: ImportMode,
  job: Job,
): Promise<void> =>
  step(async () => {
    await backup.restore(manifest => commit(manifest, mode), job);
    await clearArchives();
  });
