import pLimit from 'p-limit';

import { clearArchives } from '@/device/files/archive';
import { saveDocument, type PickedDocument } from '@/device/files/documents';
import type { TempFile } from '@/device/files/tempFiles';
import { shareFile } from '@/device/sharing/share';
import { newId } from '@/device/system/ids';
import { importChange, importedSettings } from '@/rules/backup/backupImport';
import { manifestOf, withFilesAt } from '@/rules/backup/backupManifest';
import { photosIn } from '@/rules/records/logbookChange';
import {
  checkBackup,
  writeBackup,
  type CheckedBackup,
  type WrittenBackup,
} from '@/storage/backupFile';
import { placeFiles, restoreFiles } from '@/storage/restorePhotos';
import type { ImportMode, Job, Manifest } from '@/type/backup';
import { portableSettingsSchema } from '@/type/settings';
import { logError, logged } from '@/utils/logger';

import { useContent } from './content';
import { syncLinks } from './links';
import {
  changeWithUndo,
  releaseFiles,
  settledLogbook,
  tidyPhotos,
  updateFromContent,
  useLogbook,
  type Undo,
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

/** Takes its turn like the other steps, so that it deletes no file that an import counts on. */
export const tidyAtLaunch = (): Promise<void> =>
  inTurn(async () => {
    await tidyPhotos().catch(logged('photos.tidy'));
    await clearArchives();
  });

export type Delivery = 'saved' | 'sent' | 'cancelled';

async function handOver(
  file: TempFile,
  way: 'save' | 'share',
): Promise<Delivery> {
  if (way === 'save') {
    return (await saveDocument(file)) ? 'saved' : 'cancelled';
  }
  const outcome = await shareFile(file);
  if (outcome === 'downloaded') {
    return 'saved';
  }
  return outcome === 'cancelled' ? outcome : 'sent';
}

/** Only a save counts as a backup: Android's share sheet answers as soon as an app is chosen. */
export async function deliverBackup(
  { file, manifest }: WrittenBackup,
  way: 'save' | 'share',
): Promise<Delivery> {
  const delivery = await handOver(file, way);
  if (delivery === 'saved') {
    // The file is out, whether or not the date can be noted.
    await changeSettings({ lastExportAt: manifest.exportedAt }).catch(
      logged('backup.date'),
    );
  }
  return delivery;
}

/** `lostPhotoIds` are this phone's photos whose files only the backup still has. */
export type OpenBackup = CheckedBackup & { lostPhotoIds: ReadonlySet<string> };

const placesOf = async (backup: CheckedBackup) =>
  placeFiles(backup, photosIn(await settledLogbook()));

export const openBackup = (
  document: PickedDocument,
  job: Job,
): Promise<OpenBackup> =>
  step(async () => {
    const backup = await checkBackup(document, job);
    const lost = (await placesOf(backup)).filter(({ need }) => need === 'lost');
    return {
      ...backup,
      lostPhotoIds: new Set(lost.map(({ photoId }) => photoId)),
    };
  });

/**
 * Takes over the settings that the latest import committed, once. It runs
 * after the import and again at launch, in case the app was killed in between.
 */
export async function finishImport(): Promise<void> {
  const [latest] = useLogbook.getState().imports.values();
  if (latest && latest.id !== useSettings.getState().lastImportId) {
    const change = { ...latest.settings, lastImportId: latest.id };
    // They are safe in the logbook, so they apply even if they cannot be copied yet.
    await changeSettings(change).catch(error => {
      logError('settings.import', error);
      useSettings.setState(change);
    });
  }
}

async function commit(manifest: Manifest, mode: ImportMode): Promise<Undo> {
  const own = portableSettingsSchema.parse(useSettings.getState());
  const undoRows = await changeWithUndo(logbook => {
    const { catalog } = useContent.getState();
    const { put, remove } = importChange(logbook, manifest, mode, catalog);
    const settings = importedSettings(
      own,
      manifest.settings,
      mode,
      logbook.records.size === 0,
    );
    return {
      remove: { ...remove, imports: [...logbook.imports.keys()] },
      put: { ...put, imports: [{ id: newId(), settings }] },
    };
  });
  // The import stands from here on, so nothing below may fail it.
  await finishImport();
  await updateFromContent().catch(logged('backup.follow'));
  void syncLinks();
  return async () => {
    await undoRows();
    await changeSettings(own);
  };
}

/** All or nothing: the photos are stored first, and one transaction brings them into use. */
export const importBackup = (
  backup: CheckedBackup,
  mode: ImportMode,
  job: Job,
): Promise<Undo> =>
  step(async () => {
    const places = await placesOf(backup);
    const paths = new Map(places.map(({ from, to }) => [from, to]));
    try {
      await restoreFiles(backup, places, job);
      return await commit(withFilesAt(backup.manifest, paths), mode);
    } finally {
      await releaseFiles(
        places.filter(({ need }) => need === 'new').map(({ to }) => to),
      );
      await clearArchives();
    }
  });
