import { makeZip } from 'client-zip';
import { chunk } from 'es-toolkit/array/chunk';

import { newId } from '@/device/system/ids';
import { buffered, bytesOf, collectingEvery, free } from '@/device/web/buffers';
import { listZip } from '@/device/web/zipEntries';
import { checkFileCount, fileName } from '@/rules/backup/backupEntries';
import { asBackupError, stopIfCancelled } from '@/rules/backup/backupError';
import type { ArchiveEntry, Job } from '@/type/backup';

import type * as Phone from './archive';
import { storeBlob, storedBlob } from './files.web';
import { discardTempFile, tempBlob, tempUriOf } from './tempFiles.web';

// Archives stream to and from the disk, a few files at a time.

const FOLDER = 'archives';
const FILES_AT_ONCE = 8;
const CHECKS_PER_COLLECTION = 200;
/** Fewer, since a copy's blob holds its bytes until it is collected. */
const COPIES_PER_COLLECTION = 80;
/** client-zip miscounts more, unless the zip is also over 4 GB. */
const MAX_FILES = 0xffff;

const exportUris: string[] = [];

/** In the origin private file system, since IndexedDB cannot be written to as a stream. */
async function newZipFile() {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(FOLDER, { create: true });
  return folder.getFileHandle(`${newId()}.zip`, { create: true });
}

export const clearArchives: typeof Phone.clearArchives = async () => {
  exportUris.splice(0).forEach(discardTempFile);
  await navigator.storage
    .getDirectory()
    .then(root => root.removeEntry(FOLDER, { recursive: true }))
    .catch(() => {});
};

/** Gives the items a few at a time, and reports those that are done. */
function* inSteps<Item>(items: Item[], job: Job) {
  let done = 0;
  for (const some of chunk(items, FILES_AT_ONCE)) {
    stopIfCancelled(job);
    yield some;
    done += some.length;
    job.onProgress(done / items.length);
  }
}

const readStored = async (path: string) => ({
  name: fileName(path),
  input: await bytesOf(await storedBlob(path)),
});

async function* inputsOf({ index, paths }: Phone.ArchiveContents, job: Job) {
  yield { name: index.name, input: index.bytes };
  let earlier: Uint8Array[] = [];
  for (const some of inSteps(paths, job)) {
    const files = await Promise.all(some.map(readStored));
    yield* files;
    // The last of these may still be on its way to the disk, but not the ones before.
    earlier.forEach(free);
    earlier = files.map(({ input }) => input);
  }
}

export const createArchive: typeof Phone.createArchive = async (
  _name,
  contents,
  job,
) => {
  checkFileCount(contents.paths.length + 1, MAX_FILES);
  const target = await newZipFile();
  const file = await target.createWritable();
  try {
    await makeZip(inputsOf(contents, job)).pipeTo(buffered(file));
  } catch (error) {
    await file.abort().catch(() => {});
    throw error;
  }
  const uri = tempUriOf(await target.getFile());
  exportUris.push(uri);
  return uri;
};

function damaged(error: unknown): never {
  throw asBackupError(error, 'damaged');
}

export const openArchive: typeof Phone.openArchive = async uri => {
  const listed = await listZip(tempBlob(uri)).catch(damaged);
  const read = async (entry: ArchiveEntry) =>
    listed.get(entry)?.().catch(damaged) ?? damaged(entry.name);
  const afterCheck = collectingEvery(CHECKS_PER_COLLECTION);
  const afterCopy = collectingEvery(COPIES_PER_COLLECTION);

  return {
    entries: [...listed.keys()],
    read,
    // The chosen file stays readable, so it is only checked here and copied by `keep`.
    async unpack(entries, job) {
      for (const some of inSteps(entries, job)) {
        await Promise.all(
          some.map(entry => read(entry).then(free).then(afterCheck)),
        );
      }
    },
    // Not as a slice of the zip: a private window would keep only a view of that file.
    async keep(entry, path) {
      const bytes = await read(entry);
      await storeBlob(new Blob([bytes]), path);
      free(bytes);
      afterCopy();
    },
  };
};
