import { randomBytes, randomUUID } from 'node:crypto';

import { withTimeout } from 'es-toolkit';

import { codeOf, InputError } from '../errors';
import { type BlobStore, StoreError } from './store';

/** As large as a card, since a disk may still have room for a few bytes. */
const PROBE_BYTES = 512 * 2 ** 10;
const PROBE_LIMIT_MS = 3_000;
const READ_ONLY_CODES = ['EROFS', 'EACCES'];

/** Proves what revocation and publishing rely on: a missing key reads as missing, and no blob is replaced. */
export async function checkStore(store: BlobStore): Promise<void> {
  const key = `probes/${randomUUID()}`;
  const write = () => store.create(key, Buffer.from('probe'));
  try {
    await store.get(key).catch(needs('s3:GetObject and s3:ListBucket'));
    await write().catch(needs('s3:PutObject'));
    const replaced = await write();
    await store.remove(key).catch(needs('s3:DeleteObject'));
    if (replaced) {
      throw new InputError(
        'The store ignores If-None-Match, so one write could replace another. Use a store that supports conditional writes.',
      );
    }
  } catch (error) {
    // A store that takes no writes can still serve, and /health reports it.
    const servable =
      error instanceof StoreError &&
      (error.full || READ_ONLY_CODES.includes(error.code));
    if (!servable) throw error;
  }
}

const needs = (permissions: string) => (error: unknown) => {
  throw codeOf(error) === 'AccessDenied'
    ? new InputError(`The bucket denied access. Its key needs ${permissions}.`)
    : error;
};

/** Answers why the store would not take a card now, if so. It writes at most once in `freshMs`. */
export function createWriteProbe(store: BlobStore, freshMs: number) {
  let latest: { at: number; problem: Promise<string | undefined> } | undefined;

  async function write() {
    // One key for every probe, so that the next removes what a killed process left.
    await store.create('probes/health', randomBytes(PROBE_BYTES));
    await store.remove('probes/health');
  }
  const probe = () =>
    withTimeout(write, PROBE_LIMIT_MS).then(
      () => undefined,
      error => new StoreError(error).message,
    );

  return () => {
    if (!latest || performance.now() - latest.at >= freshMs) {
      latest = { at: performance.now(), problem: probe() };
    }
    return latest.problem;
  };
}
