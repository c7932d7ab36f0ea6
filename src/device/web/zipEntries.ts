import {
  BlobReader,
  ZipReader,
  type Entry,
} from '@zip.js/zip.js/lib/zip-core-custom.js';
import { buf as crc32Of } from 'crc-32';

import { BackupError } from '@/rules/backup/backupError';
import type { ArchiveEntry } from '@/type/backup';

import {
  collectingEvery,
  inflated,
  readAhead,
  type ReadAhead,
} from './buffers';

// Browser only. zip.js only lists the entries: its streams cost 3 ms and 100 KB for each.

/** Gives an entry's bytes, or fails if they do not match its checksum. */
type ReadEntry = () => Promise<Uint8Array<ArrayBuffer>>;

const STORED = 0;
const DEFLATED = 8;
const ENTRIES_PER_COLLECTION = 1000;
const LOCAL_HEADER = {
  fixedBytes: 30,
  mostBytes: 30 + 2 * 0xffff,
  nameLengthAt: 26,
  extraLengthAt: 28,
};

export async function listZip(zip: Blob) {
  const reader = new ZipReader(new BlobReader(zip));
  const read = readAhead(zip);
  const listed = new Map<ArchiveEntry, ReadEntry>();
  const afterEntry = collectingEvery(ENTRIES_PER_COLLECTION);
  // Names are judged by the same rule as on a phone.
  for await (const entry of reader.getEntriesGenerator({
    filenameValidation: 'tolerant',
  })) {
    const { filename: name, uncompressedSize: size, encrypted } = entry;
    listed.set({ name, size, encrypted }, readerOf(read, entry));
    afterEntry();
  }
  return listed;
}

/** No honest entry grows this much by being compressed, so no more is read. */
const mostPackedBytes = (size: number) => 2 * size + 1024;

const readerOf =
  (
    read: ReadAhead,
    {
      offset,
      compressionMethod,
      compressedSize,
      uncompressedSize: size,
      crc32,
    }: Entry,
  ): ReadEntry =>
  async () => {
    if (compressionMethod !== STORED && compressionMethod !== DEFLATED) {
      throw new BackupError('compression');
    }
    const length = Math.min(compressedSize, mostPackedBytes(size));
    const packed = await read(offset, LOCAL_HEADER.mostBytes + length, span => {
      const header = new DataView(span.buffer, span.byteOffset, span.length);
      const start =
        LOCAL_HEADER.fixedBytes +
        header.getUint16(LOCAL_HEADER.nameLengthAt, true) +
        header.getUint16(LOCAL_HEADER.extraLengthAt, true);
      return span.slice(start, start + length);
    });
    const bytes =
      compressionMethod === STORED ? packed : await inflated(packed, size);
    if (bytes.length !== size || Uint32Array.of(crc32Of(bytes))[0] !== crc32) {
      throw new Error('The checksum does not match.');
    }
    return bytes;
  };
