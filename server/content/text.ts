import { isUtf8 } from 'node:buffer';
import { createReadStream } from 'node:fs';

import { codeOf, InputError } from '../errors';

const MAX_FILE_MB = 32;
export const MAX_FILE_BYTES = MAX_FILE_MB * 2 ** 20;

export const tooLarge = () =>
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

export function unreadable(error: unknown): never {
  if (error instanceof InputError) throw error;
  const code = codeOf(error);
  throw new InputError(FILE_PROBLEMS[code] ?? `cannot be read (${code})`);
}

export const readBytes = (file: string): Promise<Buffer> =>
  readLimited(createReadStream(file)).catch(unreadable);

export function checkEncoding(encoding: string | undefined): void {
  try {
    new TextDecoder(encoding).decode();
  } catch {
    throw new InputError(
      `"${encoding}" is not a known encoding: try shift_jis, euc-jp or utf-16le`,
    );
  }
}

/** `encoding` is for files that are not UTF-8, as one run also reads the project's own. */
export function decode(bytes: Buffer, encoding = 'utf-8'): string {
  const label = isUtf8(bytes) ? 'utf-8' : encoding;
  const decoder = new TextDecoder(label, { fatal: true });
  try {
    return decoder.decode(bytes);
  } catch {
    throw new InputError(
      `is not ${decoder.encoding.toUpperCase()} text. Excel in Japan saves "CSV" as Shift_JIS: save it as "CSV UTF-8", or name its encoding, as in --encoding shift_jis`,
    );
  }
}
