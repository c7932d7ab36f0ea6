import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { codeOf, ifMissing } from '../errors';
import type { BlobStore } from './store';

/** No write takes this long, so an older draft was left by a killed process. */
const ABANDONED_AFTER_MS = 60_000;

export function diskStore(root: string): BlobStore {
  const drafts = path.join(root, 'tmp');
  const pathOf = (key: string) => path.join(root, key);

  // What is left now is swept by the next start, so a failure loses nothing.
  const sweep = () => removeAbandoned(drafts).catch(() => {});
  sweep();
  setTimeout(sweep, ABANDONED_AFTER_MS).unref();

  return {
    get: (key, maxBytes) =>
      (maxBytes
        ? buffer(createReadStream(pathOf(key), { end: maxBytes - 1 }))
        : fs.readFile(pathOf(key))
      ).catch(ifMissing(null)),

    async create(key, bytes) {
      const file = pathOf(key);
      const draft = path.join(drafts, randomUUID());
      await makeFolder(drafts);
      await makeFolder(path.dirname(file));
      try {
        await fs.writeFile(draft, bytes, { flush: true });
        // Unlike a rename, a link refuses to replace a file.
        const created = await fs.link(draft, file).then(
          () => true,
          error => (codeOf(error) === 'EEXIST' ? false : Promise.reject(error)),
        );
        await flushFolder(path.dirname(file));
        return created;
      } finally {
        await fs.rm(draft, { force: true });
      }
    },

    remove: key =>
      fs
        .unlink(pathOf(key))
        .then(() => flushFolder(path.dirname(pathOf(key))))
        .catch(ifMissing(undefined)),

    async list(folder, limit) {
      const names = await fs.readdir(pathOf(folder)).catch(ifMissing([]));
      return names
        .sort()
        .slice(0, limit)
        .map(name => `${folder}/${name}`);
    },
  };
}

async function makeFolder(folder: string) {
  const first = await fs.mkdir(folder, { recursive: true });
  if (first === undefined) return;
  for (let made = folder; made.startsWith(first); made = path.dirname(made)) {
    await flushFolder(path.dirname(made));
  }
}

/** A new or removed name survives a power cut only once its folder is flushed. */
async function flushFolder(folder: string) {
  if (process.platform === 'win32') return;
  const handle = await fs.open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

async function removeAbandoned(drafts: string) {
  for (const name of await fs.readdir(drafts)) {
    const draft = path.join(drafts, name);
    const { mtimeMs } = await fs.stat(draft);
    if (Date.now() - mtimeMs >= ABANDONED_AFTER_MS) await fs.rm(draft);
  }
}
