import { chunk } from 'es-toolkit/array/chunk';

import { createArchive, openArchive } from '@/device/files/archive';
import type { PickedDocument } from '@/device/files/documents';
import { removeFile } from '@/device/files/files';
import {
  discardTempFile,
  readTempFile,
  type TempFile,
} from '@/device/files/tempFiles';
import {
  checkArchiveSize,
  checkFileCount,
  findManifest,
  findPhotoFiles,
} from '@/rules/backup/backupEntries';
import { BackupError, stopIfCancelled } from '@/rules/backup/backupError';
import { BACKUP_LIMITS } from '@/rules/backup/backupLimits';
import {
  photosOf,
  readManifest,
  withFilesAt,
} from '@/rules/backup/backupManifest';
import { MANIFEST_NAME, type Job, type Manifest } from '@/type/backup';
import { todayInJapan } from '@/utils/dates';

import { claimPhotoPath, photoPaths, storedPhotoPaths } from './photoFiles';

/** Enough to keep the disk busy while each call waits for its answer. */
const FILES_AT_ONCE = 8;

export type WrittenBackup = { manifest: Manifest; file: TempFile };

export type CheckedBackup = {
  manifest: Manifest;
  /**
   * Stores the photo files, then calls `commit` with the manifest that names
   * them. If anything fails, they are deleted again.
   */
  restore: (
    commit: (restored: Manifest) => Promise<void>,
    job: Job,
  ) => Promise<void>;
};

const filesOf = (manifest: Manifest) => [
  ...new Set(photosOf(manifest).flatMap(photoPaths)),
];

/** A photo file that has gone is noted in the manifest; it does not hold up the rest. */
export async function writeBackup(
  contents: Manifest,
  job: Job,
): Promise<WrittenBackup> {
  const wanted = filesOf(contents);
  const stored = await storedPhotoPaths();
  const paths = wanted.filter(path => stored.has(path));
  const missingFiles = wanted.filter(path => !stored.has(path));
  const manifest = { ...contents, missingFiles };
  const bytes = new TextEncoder().encode(JSON.stringify(manifest));
  if (bytes.length > BACKUP_LIMITS.fileBytes) {
    throw new BackupError('fileTooLarge', MANIFEST_NAME);
  }
  checkFileCount(paths.length + 1);
  const name = `arena-logbook-${todayInJapan()}.zip`;
  const index = { name: MANIFEST_NAME, bytes };
  const uri = await createArchive(name, { index, paths }, job);
  return { manifest, file: { uri, name, type: 'application/zip' } };
}

/** Checks the whole file, every photo's checksum included, and stores nothing yet. */
export async function checkBackup(
  document: PickedDocument,
  job: Job,
): Promise<CheckedBackup> {
  checkArchiveSize(document.size);
  const uri = await document.fetch().catch((error: unknown) => {
    throw new BackupError('unreadable', '', error);
  });
  try {
    return await unpackBackup(uri, job);
  } finally {
    // A phone has unpacked it by now, and a browser holds on to the file itself.
    await discardTempFile(uri);
  }
}

async function unpackBackup(uri: string, job: Job): Promise<CheckedBackup> {
  // A zip that was cut short still begins as one.
  if (String.fromCharCode(...(await readTempFile(uri, 0, 2))) !== 'PK') {
    throw new BackupError('notZip');
  }
  const archive = await openArchive(uri);
  const manifest = readManifest(
    await archive.read(findManifest(archive.entries)),
  );
  const missing = new Set(manifest.missingFiles);
  const files = findPhotoFiles(
    archive.entries,
    filesOf(manifest).filter(path => !missing.has(path)),
  );
  await archive.unpack([...files.values()], job);

  const restore: CheckedBackup['restore'] = async (commit, restoring) => {
    const taken = await storedPhotoPaths();
    const written = new Map<string, string>();
    try {
      for (const some of chunk([...files], FILES_AT_ONCE)) {
        stopIfCancelled(restoring);
        const writes = some.map(([wanted, entry]) => {
          const path = claimPhotoPath(wanted, taken);
          written.set(wanted, path);
          return archive.keep(entry, path);
        });
        // No write may still be running when a failure is cleaned up.
        await Promise.allSettled(writes);
        await Promise.all(writes);
        restoring.onProgress(written.size / files.size);
      }
      stopIfCancelled(restoring);
      await commit(withFilesAt(manifest, written));
    } catch (error) {
      await Promise.allSettled([...written.values()].map(removeFile));
      throw error;
    }
  };
  return { manifest, restore };
}
