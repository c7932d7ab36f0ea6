// Browser only. Each read or write is a round trip to the browser's own process.

const PIECE_BYTES = 2 * 1024 * 1024;
const TOO_MANY_BYTES = 2 ** 34;
/** Three writes make a file. */
const WRITES_PER_COLLECTION = 600;
/** A browser inflates a piece whole, and it can grow a thousand times. */
const INFLATE_BYTES = 32 * 1024;

let nowhere: MessagePort | undefined;

export const bytesOf = async (blob: Blob) =>
  new Uint8Array(await blob.arrayBuffer());

function closedPort() {
  if (!nowhere) {
    const { port1, port2 } = new MessageChannel();
    port2.close();
    nowhere = port1;
  }
  return nowhere;
}

/** Frees the memory behind `bytes` at once, which sending it to a closed port does. */
export function free(bytes: Uint8Array): void {
  closedPort().postMessage(null, [bytes.buffer]);
}

/**
 * Gives a step for a long loop, which has the garbage collected every `count` calls.
 * Left alone, Chromium lets over 100 MB of used blobs pile up.
 */
export function collectingEvery(count: number) {
  let calls = 0;
  return () => {
    if (++calls % count === 0) {
      try {
        free(new Uint8Array(TOO_MANY_BYTES));
      } catch {
        // Chromium collects all that it can before it refuses an allocation.
      }
    }
  };
}

export type ReadAhead = ReturnType<typeof readAhead>;

/** Joins neighbouring reads. The span lasts only until `use` returns. */
export function readAhead(blob: Blob) {
  let piece = { start: 0, end: 0, bytes: Promise.resolve(new Uint8Array()) };
  return <Value>(
    start: number,
    length: number,
    use: (span: Uint8Array<ArrayBuffer>) => Value,
  ): Promise<Value> => {
    if (start < piece.start || start + length > piece.end) {
      // Those who asked for it earlier are called first.
      piece.bytes.then(free, () => {});
      const end = start + Math.max(length, PIECE_BYTES);
      piece = { start, end, bytes: bytesOf(blob.slice(start, end)) };
    }
    const from = start - piece.start;
    return piece.bytes.then(bytes => use(bytes.subarray(from, from + length)));
  };
}

/** Joins small writes. */
export function buffered(file: FileSystemWritableFileStream) {
  const piece = new Uint8Array(PIECE_BYTES);
  let filled = 0;
  const afterWrite = collectingEvery(WRITES_PER_COLLECTION);
  return new WritableStream<Uint8Array>({
    async write(chunk) {
      for (let at = 0; at < chunk.length;) {
        const part = chunk.subarray(at, at + PIECE_BYTES - filled);
        piece.set(part, filled);
        at += part.length;
        filled = (filled + part.length) % PIECE_BYTES;
        if (filled === 0) {
          await file.write(piece);
        }
      }
      afterWrite();
    },
    async close() {
      await file.write(piece.subarray(0, filled));
      await file.close();
    },
  });
}

/** Consumes `packed`, and fails as soon as it outgrows its stated size. */
export async function inflated(packed: Uint8Array<ArrayBuffer>, size: number) {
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
