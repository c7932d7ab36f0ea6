import { createStore, del, get, keys, set } from 'idb-keyval';

import type * as Phone from './files';
import { discardTempFile, tempBlob } from './tempFiles.web';

// IndexedDB stands in for the documents folder. It keeps blobs on disk, and takes
// half the memory that the origin private file system does for thousands of files.

const files = createStore('documents', 'files');

const objectUrls = new Map<string, string>();

export async function storedBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, files);
  if (!blob) {
    throw new Error(`No file is stored at ${path}.`);
  }
  return blob;
}

export const storeBlob = (blob: Blob, path: string) => set(path, blob, files);

export const listFiles: typeof Phone.listFiles = async folder =>
  (await keys<string>(files)).filter(path => path.startsWith(`${folder}/`));

export const fileSize: typeof Phone.fileSize = async path =>
  (await storedBlob(path)).size;

export const readFile: typeof Phone.readFile = async (path, start, end) =>
  new Uint8Array(
    await (await storedBlob(path)).slice(start, end).arrayBuffer(),
  );

export const keepFile: typeof Phone.keepFile = async (tempUri, path) => {
  await storeBlob(tempBlob(tempUri), path);
  await discardTempFile(tempUri);
};

export const removeFile: typeof Phone.removeFile = async path => {
  URL.revokeObjectURL(objectUrls.get(path) ?? '');
  objectUrls.delete(path);
  await del(path, files);
};

export const fileUri: typeof Phone.fileUri = async path => {
  const blob = await storedBlob(path);
  const url = objectUrls.get(path) ?? URL.createObjectURL(blob);
  objectUrls.set(path, url);
  return url;
};

export const knownFileUri: typeof Phone.knownFileUri = path =>
  objectUrls.get(path);
