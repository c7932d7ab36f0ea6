import { promisify } from 'node:util';
import zlib from 'node:zlib';

import type { BlobStore } from '../blobs/store';
import { messageOf } from '../errors';
import type { Snapshot } from './snapshot';

const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);

const FOLDER = 'snapshots';
const EDITIONS_KEPT = 5;
/** Enough of a compressed snapshot to hold its cursor, which comes first. */
const HEAD_BYTES = 1_024;

const keyOf = (edition: number) =>
  `${FOLDER}/${String(edition).padStart(10, '0')}.json.gz`;

/** Newest first. */
async function listEditions(store: BlobStore): Promise<number[]> {
  const keys = await store.list(FOLDER);
  return keys
    .flatMap(key => /\/(\d+)\.json\.gz$/.exec(key)?.[1] ?? [])
    .map(Number)
    .reverse();
}

/** Changes whenever the newest edition does. Its number would not: a restored backup uses numbers again. */
export async function latestVersion(store: BlobStore): Promise<string> {
  const [newest] = await listEditions(store);
  const head = newest ? await store.get(keyOf(newest), HEAD_BYTES) : null;
  return `${newest} ${head?.toString('base64')}`;
}

type Latest = {
  /** The highest number in use, or 0. */
  edition: number;
  /** The newest that can be read. */
  snapshot: Snapshot | null;
  /** A sentence for each newer one that cannot. */
  damage: string[];
};

export async function readLatest(store: BlobStore): Promise<Latest> {
  const editions = await listEditions(store);
  const [edition = 0] = editions;
  const damage: string[] = [];
  for (const key of editions.map(keyOf)) {
    const bytes = await store.get(key);
    if (!bytes) continue;
    try {
      const snapshot: Snapshot = JSON.parse(String(await gunzip(bytes)));
      return { edition, snapshot, damage };
    } catch (error) {
      damage.push(`${key} is damaged (${messageOf(error)}) and was skipped.`);
    }
  }
  return { edition, snapshot: null, damage };
}

/** False if another publisher has taken the number. */
export async function writeEdition(
  store: BlobStore,
  edition: number,
  snapshot: Snapshot,
): Promise<boolean> {
  const bytes = await gzip(JSON.stringify(snapshot));
  if (!(await store.create(keyOf(edition), bytes))) return false;
  const old = (await listEditions(store)).slice(EDITIONS_KEPT);
  await Promise.all(old.map(number => store.remove(keyOf(number))));
  return true;
}
