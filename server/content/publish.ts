import { promisify } from 'node:util';
import zlib from 'node:zlib';

import type { BlobStore } from '../blobs/store';
import { type Content, countContent, describeLoaded, loadContent } from './load';
import { nextSnapshot, type Snapshot } from './snapshot';

const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);

const FOLDER = 'snapshots';
const SNAPSHOTS_KEPT = 5;

const keyOf = (edition: number) =>
  `${FOLDER}/${String(edition).padStart(10, '0')}.json.gz`;

/** Oldest first. */
async function listEditions(store: BlobStore): Promise<number[]> {
  const keys = await store.list(FOLDER);
  return keys.flatMap(key => /\/(\d+)\.json\.gz$/.exec(key)?.[1] ?? []).map(Number);
}

type Edition = { number: number; snapshot: Snapshot };

/** The newest snapshot, if there is one after the edition numbered `after`. */
export async function readLatest(
  store: BlobStore,
  after = 0,
): Promise<Edition | null> {
  const number = (await listEditions(store)).at(-1) ?? 0;
  const bytes = number > after ? await store.get(keyOf(number)) : null;
  if (!bytes) return null;
  return { number, snapshot: JSON.parse(String(await gunzip(bytes))) };
}

/**
 * Editions are numbered, and only one publisher can create a number. The other
 * starts again from the winner's snapshot, so replicas agree on every cursor.
 */
export async function publish(store: BlobStore, content: Content) {
  for (;;) {
    const last = await readLatest(store);
    const snapshot = nextSnapshot(last?.snapshot ?? null, content, Date.now());
    if (snapshot === last?.snapshot) return { snapshot, changed: false };
    const bytes = await gzip(JSON.stringify(snapshot));
    if (await store.create(keyOf((last?.number ?? 0) + 1), bytes)) {
      const old = (await listEditions(store)).slice(0, -SNAPSHOTS_KEPT);
      await Promise.all(old.map(edition => store.remove(keyOf(edition))));
      return { snapshot, changed: true };
    }
  }
}

export async function publishFolders(
  store: BlobStore,
  folders: string[],
  log: (line: string) => void,
  encoding?: string,
): Promise<void> {
  const loaded = await loadContent(folders, encoding);
  describeLoaded(loaded).forEach(line => log(line));
  const { snapshot, changed } = await publish(store, loaded.content);
  const outcome = changed ? 'Published at' : 'Unchanged since';
  log(`${outcome} ${snapshot.cursor}: ${countContent(loaded.content)}`);
}
