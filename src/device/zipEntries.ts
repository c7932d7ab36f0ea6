import {
  BlobReader,
  configure,
  ZipReader,
  type Entry,
} from '@zip.js/zip.js/lib/zip-core-custom.js';
import { buf as crc32Of } from 'crc-32';

import type { ArchiveEntry } from '@/type/backup';

import { collectGarbage, readAhead, type ReadAhead } from './buffers';

// Browser only.

/** Gives an entry's bytes, or fails if they do not match its checksum. */
type ReadEntry = () => Promise<Uint8Array<ArrayBuffer>>;

const STORED = 0;
const ENTRIES_PER_COLLECTION = 1000;
const LOCAL_HEADER = {
  fixedBytes: 30,
  mostBytes: 30 + 2 * 0xffff,
  nameLengthAt: 26,
  extraLengthAt: 28,
};

// The browser's own streams inflate, so no worker or WebAssembly is needed.
configure({ useWebWorkers: false });

export async function listZip(zip: Blob) {
  const reader = new ZipReader(new BlobReader(zip), { checkCrc32: true });
  const read = readAhead(zip);
  const listed = new Map<ArchiveEntry, ReadEntry>();
  // Names are judged by the same rule as on a phone.
  for await (const entry of reader.getEntriesGenerator({
    filenameValidation: 'tolerant',
  })) {
    const { filename: name, uncompressedSize: size, encrypted } = entry;
    listed.set(
      { name, size, encrypted },
      entry.compressionMethod === STORED
        ? stored(read, entry)
        : inflated(entry),
    );
    if (listed.size % ENTRIES_PER_COLLECTION === 0) {
      collectGarbage();
    }
  }
  return listed;
}

const inflated =
  (entry: Entry): ReadEntry =>
  async () => {
    if (entry.directory) {
      throw new Error(`${entry.filename} is a folder.`);
    }
    return new Uint8Array(await entry.arrayBuffer());
  };

/** An export's files are not compressed, so they can skip zip.js's streams, which cost 3 ms and 100 KB an entry. */
const stored =
  (
    read: ReadAhead,
    { offset, uncompressedSize: size, crc32 }: Entry,
  ): ReadEntry =>
  () =>
    read(offset, LOCAL_HEADER.mostBytes + size, span => {
      const header = new DataView(span.buffer, span.byteOffset, span.length);
      const start =
        LOCAL_HEADER.fixedBytes +
        header.getUint16(LOCAL_HEADER.nameLengthAt, true) +
        header.getUint16(LOCAL_HEADER.extraLengthAt, true);
      const bytes = span.slice(start, start + size);
      if (Uint32Array.of(crc32Of(bytes))[0] !== crc32) {
        throw new Error('The checksum does not match.');
      }
      return bytes;
    });
