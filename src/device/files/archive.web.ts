import {
  BlobReader,
  ZipReader,
  ZipWriter,
  type FileEntry,
} from '@zip.js/zip.js/lib/zip-core-custom.js';

import { newId } from '@/device/system/ids';
import { checkPhotoFile, fileName } from '@/rules/backup/backupEntries';
import {
  asBackupError,
  BackupError,
  stopIfCancelled,
} from '@/rules/backup/backupError';
import type { ArchiveEntry, Job } from '@/type/backup';
import { logged } from '@/utils/logger';

import type * as Phone from './archive';
import { storeBlob, storedBlob } from './files.web';
import { discardTempFile, tempBlob, tempUriOf } from './tempFiles.web';

const FOLDER = 'archives';
const STORED = 0;
const DEFLATED = 8;

const exportUris: string[] = [];

/** In the origin private file system, since IndexedDB cannot be written to as a stream. */
async function workFolder() {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(FOLDER, { create: true });
}

async function emptyWorkFolder() {
  const folder = await workFolder();
  for await (const name of folder.keys()) {
    await folder.removeEntry(name);
  }
}

export const clearArchives: typeof Phone.clearArchives = async () => {
  exportUris.splice(0).forEach(discardTempFile);
  await emptyWorkFolder().catch(logged('archive.clear'));
};

async function oneByOne<Item>(
  items: Item[],
  job: Job,
  work: (item: Item) => Promise<unknown>,
) {
  for (const [done, item] of items.entries()) {
    stopIfCancelled(job);
    await work(item);
    job.onProgress((done + 1) / items.length);
  }
}

export const createArchive: typeof Phone.createArchive = async (
  _name,
  { index, paths },
  job,
) => {
  const folder = await workFolder();
  const target = await folder.getFileHandle(`${newId()}.zip`, { create: true });
  const file = await target.createWritable();
  try {
    const zip = new ZipWriter(file, { level: 0, useWebWorkers: false });
    const add = (name: string, blob: Blob) =>
      zip.add(name, new BlobReader(blob));
    await add(index.name, new Blob([index.bytes.slice()]));
    await oneByOne(paths, job, async path =>
      add(fileName(path), await storedBlob(path)),
    );
    await zip.close();
  } catch (error) {
    await file.abort().catch(logged('archive.abort'));
    throw error;
  }
  const uri = tempUriOf(await target.getFile());
  exportUris.push(uri);
  return uri;
};

function unzipFailure(error: unknown): never {
  throw asBackupError(error, 'damaged');
}

export const openArchive: typeof Phone.openArchive = async uri => {
  const zip = new ZipReader(new BlobReader(tempBlob(uri)), {
    checkCrc32: true,
    useWebWorkers: false,
  });
  // Names are judged by the same rule as on a phone.
  const listed = await zip
    .getEntries({ filenameValidation: 'tolerant' })
    .catch(unzipFailure);
  const entries = new Map(
    listed.map(entry => {
      const { filename: name, uncompressedSize: size, encrypted } = entry;
      return [{ name, size, encrypted }, entry];
    }),
  );
  function fileOf(entry: ArchiveEntry): FileEntry {
    const file = entries.get(entry);
    if (!file || file.directory) {
      throw new BackupError('damaged');
    }
    if (![STORED, DEFLATED].includes(file.compressionMethod)) {
      throw new BackupError('compression');
    }
    return file;
  }
  const read = async (entry: ArchiveEntry) =>
    new Uint8Array(await fileOf(entry).arrayBuffer().catch(unzipFailure));

  return {
    entries: [...entries.keys()],
    read,
    // The chosen file stays readable, so it is only checked here and copied by `keep`.
    unpack: (wanted, job) =>
      oneByOne(wanted, job, async entry =>
        checkPhotoFile(entry, await read(entry)),
      ),
    keep: async (entry, path) => storeBlob(new Blob([await read(entry)]), path),
  };
};
