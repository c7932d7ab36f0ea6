// Browser only. Each read or write is a round trip to the browser's own process.

const PIECE_BYTES = 2 * 1024 * 1024;
const BALLAST_BYTES = 128 * 1024 * 1024;
const BUFFERS_PER_COLLECTION = 50;
const WRITES_PER_COLLECTION = 1000;

let nowhere: MessagePort | undefined;
let freed = 0;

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

/**
 * Starts a garbage collection, by a large allocation that is never touched and so
 * takes no memory. Left alone, Chromium lets over 100 MB of used file handles pile up.
 */
export function collectGarbage(): void {
  // Posted, so that no minifier drops it.
  closedPort().postMessage(new ArrayBuffer(BALLAST_BYTES).byteLength);
}

/** Frees the memory behind `bytes` at once, which sending it to a closed port does. */
export function free(bytes: Uint8Array): void {
  closedPort().postMessage(null, [bytes.buffer]);
  if (++freed % BUFFERS_PER_COLLECTION === 0) {
    collectGarbage();
  }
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
  let writes = 0;
  return new WritableStream<Uint8Array>({
    async write(chunk) {
      // A zip ends in two small writes for each file, with no pause between them.
      if (++writes % WRITES_PER_COLLECTION === 0) {
        collectGarbage();
        await new Promise(resolve => setTimeout(resolve));
      }
      for (let at = 0; at < chunk.length;) {
        const part = chunk.subarray(at, at + PIECE_BYTES - filled);
        piece.set(part, filled);
        at += part.length;
        filled = (filled + part.length) % PIECE_BYTES;
        if (filled === 0) {
          await file.write(piece);
        }
      }
    },
    async close() {
      await file.write(piece.subarray(0, filled));
      await file.close();
    },
  });
}
