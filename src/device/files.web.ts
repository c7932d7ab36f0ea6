import { chunks } from '@/rules/collections';

import { collectGarbage } from './buffers';
import type * as Phone from './files';
import { discardTempFile, tempBlob } from './tempFiles.web';

// The origin private file system stands in for the documents folder.

const LOOKUPS_AT_ONCE = 200;

const objectUrls = new Map<string, string>();

/** Each handle costs a round trip, and memory in the browser's own process. */
const folders = new Map<string, FileSystemDirectoryHandle>();

async function openFolder(name: string, create = false) {
  let folder = folders.get(name);
  if (!folder) {
    const root = await navigator.storage.getDirectory();
    folder = await root.getDirectoryHandle(name, { create });
    folders.set(name, folder);
  }
  return folder;
}

function split(path: string) {
  const slash = path.lastIndexOf('/');
  return { folder: path.slice(0, slash), name: path.slice(slash + 1) };
}

export async function fileHandle(path: string, create = false) {
  const { folder, name } = split(path);
  return (await openFolder(folder, create)).getFileHandle(name, { create });
}

function ignoreMissing(error: unknown): undefined {
  if (!(error instanceof DOMException && error.name === 'NotFoundError')) {
    throw error;
  }
}

export const listFiles: typeof Phone.listFiles = async folder => {
  const directory = await openFolder(folder).catch(ignoreMissing);
  const paths: string[] = [];
  for await (const name of directory?.keys() ?? []) {
    paths.push(`${folder}/${name}`);
  }
  return paths;
};

/** A listing would open every file's handle at once: over 100 MB for 10,000. */
export const presentFiles: typeof Phone.presentFiles = async (
  _folder,
  paths,
) => {
  const present = new Set<string>();
  for (const some of chunks(paths, LOOKUPS_AT_ONCE)) {
    await Promise.all(
      some.map(path =>
        fileHandle(path).then(() => present.add(path), ignoreMissing),
      ),
    );
    collectGarbage();
  }
  return present;
};

export const keepFile: typeof Phone.keepFile = async (tempUri, path) => {
  const blob = await tempBlob(tempUri);
  const file = await fileHandle(path, true);
  await blob.stream().pipeTo(await file.createWritable());
  await discardTempFile(tempUri);
};

export const removeFile: typeof Phone.removeFile = async path => {
  const { folder, name } = split(path);
  URL.revokeObjectURL(objectUrls.get(path) ?? '');
  objectUrls.delete(path);
  await openFolder(folder)
    .then(directory => directory.removeEntry(name))
    .catch(ignoreMissing);
};

export const fileUri: typeof Phone.fileUri = async path => {
  const file = await (await fileHandle(path)).getFile();
  const url = objectUrls.get(path) ?? URL.createObjectURL(file);
  objectUrls.set(path, url);
  return url;
};

export const knownFileUri: typeof Phone.knownFileUri = path =>
  objectUrls.get(path);
