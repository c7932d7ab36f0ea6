import type * as Phone from './tabLock';

const PATIENCE_MS = 3000;

let claimed = false;

/**
 * Only one page can have the database open, and SQLite never recovers from finding it taken.
 * The lock waits for a page that is closing, and keeps the back button's cache from holding on to this one.
 */
export const acquireTabLock: typeof Phone.acquireTabLock = () =>
  new Promise((resolve, reject) => {
    if (claimed) {
      return resolve();
    }
    const signal = AbortSignal.timeout(PATIENCE_MS);
    navigator.locks
      .request('logbook', { signal }, () => {
        claimed = true;
        resolve();
        return new Promise(() => {});
      })
      .catch(reject);
  });

export const isOpenElsewhere: typeof Phone.isOpenElsewhere = error =>
  error instanceof DOMException && error.name === 'TimeoutError';
