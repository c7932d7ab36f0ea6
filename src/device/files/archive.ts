import {
  appendFile,
  CachesDirectoryPath,
  mkdir,
  stat,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import { Platform } from 'react-native';
import {
  cancel,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';

import { newId } from '@/device/system/ids';
import {
  checkPhotoFile,
  IMAGE_START_BYTES,
} from '@/rules/backup/backupEntries';
import {
  asBackupError,
  BackupError,
  stopIfCancelled,
} from '@/rules/backup/backupError';
import type { ArchiveEntry, Job } from '@/type/backup';

import { absolute, keepFile } from './files';
import {
  discardTempFile,
  pathOfUri,
  PIECE_BYTES,
  readTempFile,
  rethrowWriteFailure,
  uriOfPath,
} from './tempFiles';

// Zipping is native, so a photo's bytes never enter JavaScript.

export type ArchiveContents = {
  /** Written first, from memory. */
  index: { name: string; bytes: Uint8Array };
  /** Stored files, which go in under their names alone. */
  paths: string[];
};

type OpenArchive = {
  entries: ArchiveEntry[];
  read: (entry: ArchiveEntry) => Promise<Uint8Array>;
  /** Proves that these entries are images, and readies them for `keep`. */
  unpack: (entries: ArchiveEntry[], job: Job) => Promise<void>;
  /** Stores an unpacked entry, once, at a path that is not in use. */
  keep: (entry: ArchiveEntry, path: string) => Promise<void>;
};

const workFolder = () => `${CachesDirectoryPath}/archives`;

/** Deletes every archive made or unpacked so far. Never fails. */
export const clearArchives = (): Promise<void> =>
  discardTempFile(uriOfPath(workFolder()));

/** Always a new one: Android adds to a zip that already exists. */
async function newFolder(): Promise<string> {
  const folder = `${workFolder()}/${newId()}`;
  await mkdir(folder);
  return folder;
}

/**
 * The library's own `signal` answers before the native work has stopped, and
 * the next call would then clear its cancel flag. So this waits for the end.
 */
async function runNative(
  job: Job,
  onEvent: (progress: number) => void,
  work: () => Promise<unknown>,
): Promise<void> {
  stopIfCancelled(job);
  const events = subscribe(({ progress }) => onEvent(progress));
  job.signal.addEventListener('abort', cancel);
  try {
    await work();
  } finally {
    job.signal.removeEventListener('abort', cancel);
    events.remove();
    stopIfCancelled(job);
  }
}

/** Gives the zip's URI, which lasts until `clearArchives`. */
export async function createArchive(
  name: string,
  { index, paths }: ArchiveContents,
  job: Job,
): Promise<string> {
  const folder = await newFolder();
  const indexPath = `${folder}/${index.name}`;
  for (let at = 0; at < index.bytes.length; at += PIECE_BYTES) {
    const piece = index.bytes.subarray(at, at + PIECE_BYTES);
    await appendFile(indexPath, fromByteArray(piece), 'base64').catch(
      rethrowWriteFailure,
    );
  }
  const sources = [indexPath, ...paths.map(absolute)];
  const target = `${folder}/${name}`;
  // For a list, Android reports 100% after every file, so the reports are counted.
  let reports = 0;
  await runNative(
    job,
    () => job.onProgress(Math.min(1, reports++ / sources.length)),
    () => zip(sources, target, NO_COMPRESSION).catch(rethrowWriteFailure),
  );
  // iOS does not report every failed write.
  const written = await listContents(target).catch(rethrowWriteFailure);
  if (written.length !== sources.length) {
    await rethrowWriteFailure(new Error('The zip was not written in full.'));
  }
  return uriOfPath(target);
}

/** Both systems give a full disk and a bad zip the same code, and only Android names the compression. */
function unzipFailure(error: unknown): Promise<never> {
  const reason = /compression method/i.test(String(error))
    ? 'compression'
    : 'damaged';
  return rethrowWriteFailure(asBackupError(error, reason));
}

export async function openArchive(uri: string): Promise<OpenArchive> {
  const source = pathOfUri(uri);
  const listed = await listContents(source).catch(unzipFailure);
  const folder = await newFolder();
  // Android takes a backslash for a separator; iOS keeps it in the file's name.
  const unpacked = ({ name }: ArchiveEntry) =>
    `${folder}/${Platform.OS === 'android' ? name.replace(/\\/g, '/') : name}`;

  async function checkUnpacked(entry: ArchiveEntry) {
    const { size } = await stat(unpacked(entry)).catch(unzipFailure);
    if (size !== entry.size) {
      // On iOS a disk that fills up can cut a file short without an error.
      await rethrowWriteFailure(new BackupError('damaged'));
    }
  }

  return {
    entries: listed.map(({ path, size, isEncrypted }) => ({
      name: path,
      size,
      encrypted: isEncrypted,
    })),
    async read(entry) {
      await unzip(source, folder, [entry.name]).catch(unzipFailure);
      await checkUnpacked(entry);
      return readTempFile(uriOfPath(unpacked(entry)), 0);
    },
    async unpack(entries, job) {
      // All of it: the library compares every entry with every name in a selection.
      await runNative(job, job.onProgress, () => unzip(source, folder)).catch(
        unzipFailure,
      );
      for (const entry of entries) {
        await checkUnpacked(entry);
        checkPhotoFile(
          entry,
          await readTempFile(uriOfPath(unpacked(entry)), 0, IMAGE_START_BYTES),
        );
      }
    },
    keep: (entry, path) => keepFile(uriOfPath(unpacked(entry)), path),
  };
}
