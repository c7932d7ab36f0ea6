import { isUtf8 } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { analyse } from 'chardet';

import { codeOf, InputError } from '../errors';

const MAX_FILE_MB = 32;
export const MAX_FILE_BYTES = MAX_FILE_MB * 2 ** 20;

const tooLarge = () =>
  new InputError(`is larger than the limit of ${MAX_FILE_MB} MB`);

/** Stops reading at the size limit. */
export async function readLimited(
  chunks: AsyncIterable<Uint8Array>,
): Promise<Buffer> {
  const parts: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of chunks) {
    size += chunk.length;
    if (size > MAX_FILE_BYTES) throw tooLarge();
    parts.push(chunk);
  }
  return Buffer.concat(parts);
}

const FILE_PROBLEMS: Record<string, string> = {
  ENOENT: 'does not exist',
  EISDIR: 'is a folder, not a file',
  ENOTDIR: 'is not a folder',
  EACCES: 'may not be read by this user',
};

export function whyUnreadable(error: unknown): string {
  if (error instanceof InputError) return error.message;
  const code = codeOf(error);
  return FILE_PROBLEMS[code] ?? `cannot be read (${code})`;
}

export const readBytes = (file: string): Promise<Buffer> =>
  readLimited(createReadStream(file)).catch(error => {
    throw new InputError(whyUnreadable(error));
  });

const GZIP_SIGNATURE = '1f8b';

export function unzipped(bytes: Buffer): Buffer {
  if (bytes.toString('hex', 0, 2) !== GZIP_SIGNATURE) return bytes;
  try {
    return gunzipSync(bytes, { maxOutputLength: MAX_FILE_BYTES });
  } catch (error) {
    if (codeOf(error) === 'ERR_BUFFER_TOO_LARGE') throw tooLarge();
    throw new InputError('is a damaged or incomplete gzip file');
  }
}

export function checkEncoding(encoding: string): string {
  try {
    return new TextDecoder(encoding).encoding;
  } catch {
    throw new InputError(
      `"${encoding}" is not a known encoding: try shift_jis, euc-jp or utf-16le`,
    );
  }
}

/** What spreadsheets in Japan save. A short file fits many other encodings by chance. */
const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'Shift_JIS', 'EUC-JP'];

const detectEncoding = (bytes: Buffer) =>
  analyse(bytes.subarray(0, 2 ** 20)).find(({ name }) =>
    ENCODINGS.includes(name),
  )?.name;

/** `encoding` is for files that are not UTF-8, as one run also reads the project's own. */
export function decode(bytes: Buffer, encoding?: string): string {
  const label = isUtf8(bytes) ? 'utf-8' : (encoding ?? detectEncoding(bytes));
  const decoder = new TextDecoder(label, { fatal: true });
  try {
    return decoder.decode(bytes);
  } catch {
    throw new InputError(
      `is not ${decoder.encoding.toUpperCase()} text: save it as "CSV UTF-8", or name its encoding, as in --encoding shift_jis`,
    );
  }
}
