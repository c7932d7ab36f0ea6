import type { BlobStore } from './store';

export function memoryStore(blobs = new Map<string, Buffer>()): BlobStore {
  return {
    get: async (key, maxBytes) => blobs.get(key)?.subarray(0, maxBytes) ?? null,
    async create(key, bytes) {
      if (blobs.has(key)) return false;
      blobs.set(key, bytes);
      return true;
    },
    async remove(key) {
      blobs.delete(key);
    },
    list: async (folder, limit) =>
      [...blobs.keys()]
        .filter(key => key.startsWith(`${folder}/`))
        .sort()
        .slice(0, limit),
  };
}
