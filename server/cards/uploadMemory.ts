import { busy } from '../errors';

export const UPLOAD_MEMORY_MB = 256;
/** What a connection and its parser hold, beside the image. */
const CONNECTION_BYTES = 64 * 2 ** 10;
/** What any chunk costs, so that an image sent byte by byte is bounded too. */
const CHUNK_BYTES = 256;

/** Holds one upload's image until `release`. */
export type UploadBuffer = {
  /** Rejects if the upload is dropped to make room. */
  dropped: Promise<never>;
  append(chunk: Buffer): void;
  /** The whole image. From now on it is not dropped. */
  finish(): Buffer;
  release(): void;
};

/**
 * Bounds the memory of all uploads by the bytes that have arrived. When it is
 * used up, the one that has been arriving for longest is dropped, so slow
 * senders cannot keep others out.
 */
export function createUploadMemory(limit = UPLOAD_MEMORY_MB * 2 ** 20) {
  let used = 0;
  const arriving = new Set<() => void>();

  return function openBuffer(): UploadBuffer {
    const chunks: Buffer[] = [];
    let held = 0;
    let refuse: (reason: Error) => void;
    const dropped = new Promise<never>((_resolve, reject) => (refuse = reject));

    function release() {
      arriving.delete(drop);
      chunks.length = 0;
      used -= held;
      held = 0;
    }
    function drop() {
      release();
      refuse(busy());
    }
    function take(bytes: number) {
      held += bytes;
      used += bytes;
      for (const dropOldest of arriving) {
        if (used <= limit) break;
        dropOldest();
      }
    }

    arriving.add(drop);
    take(CONNECTION_BYTES);
    return {
      dropped,
      release,
      append(chunk) {
        if (!arriving.has(drop)) return;
        chunks.push(chunk);
        take(chunk.length + CHUNK_BYTES);
      },
      finish() {
        if (!arriving.delete(drop)) throw busy();
        return Buffer.concat(chunks.splice(0));
      },
    };
  };
}
