import {
  BlobReader,
  ZipReader,
  type Entry,
} from '@zip.js/zip.js/lib/zip-core-custom.js';
import { buf as crc32Of } from 'crc-32';

import type { ArchiveEntry } from '@/type/backup';

import { collectingEvery, free, readAhead, type ReadAhead } from './buffers';

// Browser only. zip.js only lists the entries: its streams cost 3 ms and 100 KB for each.

/** Gives an entry's bytes, or fails if they do not match its checksum. */
type ReadEntry = () => Promise<Uint8Array<ArrayBuffer>>;

const STORED = 0;
const ENTRIES_PER_COLLECTION = 1000;
/** A browser inflates a piece whole, and it can grow a thousand times. */
const INFLATE_BYTES = 32 * 1024;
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

/** Consumes `packed`, and fails as soon as it outgrows its stated size. */
async function inflated(packed: Uint8Array<ArrayBuffer>, size: number) {
  const bytes = new Uint8Array(size);
  let filled = 0;
  let fed = 0;
  const input = new ReadableStream<BufferSource>({
    pull(pieces) {
      if (fed < packed.length) {
        pieces.enqueue(packed.subarray(fed, fed + INFLATE_BYTES));
        fed += INFLATE_BYTES;
      } else {
        pieces.close();
      }
    },
  });
  const output = new WritableStream<Uint8Array>({
    write(chunk) {
      bytes.set(chunk, filled);
      filled += chunk.length;
      free(chunk);
    },
  });
  await input
    .pipeThrough(new DecompressionStream('deflate-raw'))
    .pipeTo(output);
  free(packed);
  return bytes;
}
