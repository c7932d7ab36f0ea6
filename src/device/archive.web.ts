import {
  BlobReader,
  configure,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/lib/zip-core-custom.js';

import { BackupError, stopIfCancelled, type ArchiveEntry } from '@/type/backup';

import type * as Phone from './archive';
import { fileHandle, listFiles, removeFile, fileUri } from './files.web';
import { newId } from './ids';
import { tempBlob } from './tempFiles.web';

// Archives stream to and from the disk, one file at a time.

const FOLDER = 'archives';

// The browser's own streams inflate, so no worker or WebAssembly is needed.
configure({ useWebWorkers: false });

const writerTo = async (path: string) =>
  (await fileHandle(path, true)).createWritable();

export const clearArchives: typeof Phone.clearArchives = async () => {
  const paths = await listFiles(FOLDER).catch(() => []);
  await Promise.allSettled(paths.map(removeFile));
};

export const createArchive: typeof Phone.createArchive = async (
  _name,
  { index, paths },
  job,
) => {
  const target = `${FOLDER}/${newId()}.zip`;
  const file = await writerTo(target);
  try {
    const zip = new ZipWriter(file, { level: 0 });
    await zip.add(index.name, new Uint8ArrayReader(index.bytes));
    for (const [at, path] of paths.entries()) {
      stopIfCancelled(job);
      const source = await (await fileHandle(path)).getFile();
      await zip.add(source.name, new BlobReader(source));
      job.onProgress((at + 1) / paths.length);
    }
    await zip.close();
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
  const zip = new ZipReader(new BlobReader(await tempBlob(uri)), {
    checkCrc32: true,
  });
  // Names are judged by the same rule as on a phone.
  const listed = await zip
    .getEntries({ filenameValidation: 'tolerant' })
    .catch(damaged);
  const named = new Map(listed.map(entry => [entry.filename, entry]));

  function sourceOf({ name }: ArchiveEntry) {
    const entry = named.get(name);
    return entry && !entry.directory ? entry : damaged(name);
  }

  return {
    entries: listed.map(({ filename, uncompressedSize, encrypted }) => ({
      name: filename,
      size: uncompressedSize,
      encrypted,
    })),
    read: entry =>
      sourceOf(entry).getData(new Uint8ArrayWriter()).catch(damaged),
    // The chosen file stays readable, so it is only checked here and written by `keep`.
    async unpack(entries, job) {
      for (const [at, entry] of entries.entries()) {
        stopIfCancelled(job);
        await sourceOf(entry).getData(new WritableStream()).catch(damaged);
        job.onProgress((at + 1) / entries.length);
      }
    },
    async keep(entry, path) {
      await sourceOf(entry).getData(await writerTo(path), {
        checkCrc32: false,
      });
    },
  };
};
