import {
  exists,
  getFSInfo,
  read,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';

import { logError, logged } from '@/utils/logger';

// Files that the system may delete at any time, addressed by `file://` URI.

/** With what another app or a server needs to know about it. */
export type TempFile = { uri: string; name: string; type: string };

/** Bytes cross to JavaScript as base64 text, so a large file is read in pieces. */
export const PIECE_BYTES = 1024 * 1024;

/** Both systems refuse an app's writes somewhat before the last byte is taken. */
const FULL_BELOW_BYTES = 32 * 1024 * 1024;

/** react-native-fs drops `file://` without decoding what follows, so it is given plain paths. */
export const pathOfUri = (uri: string): string =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const uriOfPath = (path: string): string => `file://${encodeURI(path)}`;

/** For a native write whose error hides its cause: marks it `ENOSPC` if the disk is full. */
export async function rethrowWriteFailure(error: unknown): Promise<never> {
  const disk = await getFSInfo().catch(logged('files.freeSpace'));
  throw disk && disk.freeSpace < FULL_BELOW_BYTES
    ? new Error('ENOSPC: the disk is full', { cause: error })
    : error;
}

/** Reads as `slice` does: a negative start counts from the end, and the end may lie past the file's. */
export async function readTempFile(
  uri: string,
  start: number,
  end = Infinity,
): Promise<Uint8Array> {
  const path = pathOfUri(uri);
  const { size } = await stat(path);
  const from = start < 0 ? Math.max(0, size + start) : start;
  const bytes = new Uint8Array(Math.max(0, Math.min(end, size) - from));
  for (let done = 0; done < bytes.length; done += PIECE_BYTES) {
    const length = Math.min(PIECE_BYTES, bytes.length - done);
    const piece = await read(path, length, from + done, 'base64');
    bytes.set(toByteArray(piece), done);
  }
  return bytes;
}

/** Never fails: a file that stays behind is cleared by the system. */
export async function discardTempFile(uri: string): Promise<void> {
  try {
    if (await exists(pathOfUri(uri))) {
      await unlink(pathOfUri(uri));
    }
  } catch (error) {
    logError('files.discard', error);
  }
}

/** Adds the file to a multipart upload. Send it with axios: Expo's `fetch` cannot read a part from a URI. */
export async function appendToForm(
  form: FormData,
  field: string,
  { uri, name, type }: TempFile,
): Promise<void> {
  // The DOM's types do not know this kind of part.
  form.append(field, { uri, name, type } as unknown as Blob);
}
