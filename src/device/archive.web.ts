import { makeZip } from 'client-zip';

import { checkFileCount } from '@/rules/backupEntries';
import { chunks } from '@/rules/collections';
import {
  BackupError,
  stopIfCancelled,
  type ArchiveEntry,
  type Job,
} from '@/type/backup';

import type * as Phone from './archive';
import { buffered, bytesOf, free } from './buffers';
import { fileHandle, fileUri, listFiles, removeFile } from './files.web';
import { newId } from './ids';
import { tempBlob } from './tempFiles.web';
import { listZip } from './zipEntries';

// Archives stream to and from the disk, a few files at a time.

const FOLDER = 'archives';
const FILES_AT_ONCE = 8;
/** client-zip miscounts more, unless the zip is also over 4 GB. */
const MAX_FILES = 0xffff;

const writerTo = async (path: string) =>
  (await fileHandle(path, true)).createWritable();

export const clearArchives: typeof Phone.clearArchives = async () => {
  const paths = await listFiles(FOLDER).catch(() => []);
  await Promise.allSettled(paths.map(removeFile));
};

/** Gives the items a few at a time, and reports those that are done. */
function* inSteps<Item>(items: Item[], job: Job) {
  let done = 0;
  for (const some of chunks(items, FILES_AT_ONCE)) {
    stopIfCancelled(job);
    yield some;
    done += some.length;
    job.onProgress(done / items.length);
  }
}

async function readStored(path: string) {
  const file = await (await fileHandle(path)).getFile();
  return { name: file.name, input: await bytesOf(file) };
}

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
  const target = `${FOLDER}/${newId()}.zip`;
  const file = await writerTo(target);
  try {
    await makeZip(inputsOf(contents, job)).pipeTo(buffered(file));
  } catch (error) {
    await file.abort().catch(() => {});
    throw error;
  }
  return fileUri(target);
};

function damaged(error: unknown): never {
  throw new BackupError('damaged', '', error);
}

export const openArchive: typeof Phone.openArchive = async uri => {
  const listed = await listZip(await tempBlob(uri)).catch(damaged);
  const read = async (entry: ArchiveEntry) =>
    listed.get(entry)?.().catch(damaged) ?? damaged(entry.name);

  return {
    entries: [...listed.keys()],
    read,
    // The chosen file stays readable, so it is only checked here and written by `keep`.
    async unpack(entries, job) {
      for (const some of inSteps(entries, job)) {
        await Promise.all(some.map(entry => read(entry).then(free)));
      }
    },
    async keep(entry, path) {
      const bytes = await read(entry);
      const file = await writerTo(path);
      await file.write(bytes);
      free(bytes);
      await file.close();
    },
  };
};
