import { codeOf } from '../errors';

/**
 * All the state that the server has. A blob never changes once it is written,
 * so `create` is the only coordination that replicas need.
 */
export type BlobStore = {
  /** With `maxBytes`, only the start of a blob that is not empty. */
  get(key: string, maxBytes?: number): Promise<Buffer | null>;
  /** Stores the bytes whole and durably. False, with nothing changed, if the key is taken. */
  create(key: string, bytes: Buffer): Promise<boolean>;
  /** Succeeds for a missing key too. */
  remove(key: string): Promise<void>;
  /** The sorted keys of a folder. If it has subfolders, only whether the list is empty is defined. */
  list(folder: string, limit?: number): Promise<string[]>;
};

const FULL_CODES = ['ENOSPC', 'EDQUOT', 'QuotaExceeded'];

export class StoreError extends Error {
  readonly code: string;
  readonly full: boolean;

  constructor(cause: unknown) {
    const code = codeOf(cause);
    const full = FULL_CODES.includes(code);
    super(`The server's storage is ${full ? 'full' : 'unavailable'} (${code})`);
    this.code = code;
    this.full = full;
  }
}

const fail = (cause: unknown): never => {
  throw new StoreError(cause);
};

/** Gives every store's failures one type, with no path, key or address in the message. */
export const withStoreErrors = (store: BlobStore): BlobStore => ({
  get: (key, maxBytes) => store.get(key, maxBytes).catch(fail),
  create: (key, bytes) => store.create(key, bytes).catch(fail),
  remove: key => store.remove(key).catch(fail),
  list: (folder, limit) => store.list(folder, limit).catch(fail),
});
