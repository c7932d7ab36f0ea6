import { disk } from './disk';
import { isIos, phonePart } from './state';

// @react-native-async-storage/async-storage

const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

export const storage = phonePart('storage', () => ({
  values: new Map<string, string>(),
  /** Set it to make every read fail. */
  unreadable: false,
}));

function requireReadable() {
  if (storage.unreadable) {
    throw new Error('Failed to read storage file.');
  }
}

export const library = {
  __esModule: true,
  default: {
    async getItem(key: string) {
      requireReadable();
      const value = storage.values.get(key) ?? null;
      if (!isIos && Buffer.byteLength(value ?? '') > ANDROID_ROW_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return value;
    },
    async setItem(key: string, value: string) {
      if (!disk.hasRoom()) {
        throw new Error('database or disk is full');
      }
      storage.values.set(key, value);
    },
    async multiRemove(keys: string[]) {
      keys.forEach(key => storage.values.delete(key));
    },
    async getAllKeys() {
      requireReadable();
      return [...storage.values.keys()];
    },
  },
};
