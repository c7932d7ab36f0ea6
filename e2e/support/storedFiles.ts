import type { Page } from '@playwright/test';

/** Gives the page `fileStore(mode)`, a transaction on the app's stored files, and `answerTo(request)`. */
export const openFileStore = (page: Page) =>
  page.evaluate(`(async () => {
    window.answerTo = request => new Promise((resolve, reject) => {
      request.onsuccess = request.oncomplete = () => resolve(request.result);
      request.onerror = request.onabort = () => reject(request.error);
    });
    const opening = indexedDB.open('documents');
    opening.onupgradeneeded = () => opening.result.createObjectStore('files');
    const database = await answerTo(opening);
    window.fileStore = mode => database.transaction('files', mode).objectStore('files');
  })()`);

/** The bytes of every stored file, by path. */
export async function storedFiles(page: Page): Promise<Record<string, Buffer>> {
  await openFileStore(page);
  const files = await page.evaluate<[string, Uint8Array][]>(`(async () => {
    const paths = await answerTo(fileStore().getAllKeys());
    return Promise.all(paths.map(async path => {
      const blob = await answerTo(fileStore().get(path));
      return [path, await blob.bytes()];
    }));
  })()`);
  return Object.fromEntries(
    files.map(([path, bytes]) => [path, Buffer.from(bytes)]),
  );
}
