import { createArchive, openArchive } from '@/device/files/archive';
import type { PickedDocument } from '@/device/files/documents';
import {
  discardTempFile,
  readTempFile,
  type TempFile,
} from '@/device/files/tempFiles';
import {
  BACKUP_LIMITS,
  checkArchiveSize,
  checkFileCount,
  findManifest,
  findPhotoFiles,
} from '@/rules/backup/backupEntries';
import { BackupError } from '@/rules/backup/backupError';
import { photosOf } from '@/rules/backup/backupManifest';
import { MANIFEST_NAME, type Job, type Manifest } from '@/type/backup';
import { photoPaths, type Photo } from '@/type/logbook';
import { todayInJapan } from '@/utils/dates';

import { storedImages } from './photoFiles';
import { readManifest } from './reader';

export type WrittenBackup = { manifest: Manifest; file: TempFile };

/** Its files are named by their paths in the manifest. */
export type CheckedBackup = {
  manifest: Manifest;
  photos: Photo[];
  /** 0 for a file that the backup lacks. */
  sizeOf: (path: string) => number;
  /** Stores a file, once, at a path that is not in use. */
  keep: (path: string, at: string) => Promise<void>;
};

const filesOf = (manifest: Manifest) => [
  ...new Set(photosOf(manifest).flatMap(photoPaths)),
];

/** A photo file that is gone or empty is noted in the manifest; it does not hold up the rest. */
export async function writeBackup(
  contents: Manifest,
  job: Job,
): Promise<WrittenBackup> {
  const wanted = filesOf(contents);
  const stored = await storedImages(wanted);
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

  return {
    manifest,
    photos: photosOf(manifest),
    sizeOf: path => files.get(path)?.size ?? 0,
    async keep(path, at) {
      const entry = files.get(path);
      if (!entry) {
        throw new BackupError('missingPhoto', path);
      }
      await archive.keep(entry, at);
    },
  };
}
