import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';

import { pathOfUri, readTempFile, uriOfPath } from './tempFiles';

// The documents folder, addressed by relative path: iOS moves it on every update.

export const absolute = (path: string) => `${DocumentDirectoryPath}/${path}`;

/** Relative paths, such as `photos/x.jpg`. An absent folder is empty. */
export async function listFiles(folder: string): Promise<string[]> {
  if (!(await exists(absolute(folder)))) {
    return [];
  }
  const entries = await readDir(absolute(folder));
  return entries
    .filter(entry => entry.isFile())
    .map(entry => `${folder}/${entry.name}`);
}

export const fileSize = async (path: string): Promise<number> =>
  (await stat(absolute(path))).size;

export const readFile: typeof readTempFile = (path, start, end) =>
  readTempFile(uriOfPath(absolute(path)), start, end);

/** Moves a temporary file to a path that is not in use yet. */
export async function keepFile(tempUri: string, path: string): Promise<void> {
  await mkdir(absolute(path.slice(0, path.lastIndexOf('/'))));
  await moveFile(pathOfUri(tempUri), absolute(path));
}

export async function removeFile(path: string): Promise<void> {
  if (await exists(absolute(path))) {
    await unlink(absolute(path));
  }
}

/** A URI that an image can show during this run. Never store it. */
export async function fileUri(path: string): Promise<string> {
  return uriOfPath(absolute(path));
}

/** The same without waiting, where it is known: always on a phone. */
export function knownFileUri(path: string): string | undefined {
  return uriOfPath(absolute(path));
}
