import { chunk } from 'es-toolkit/array/chunk';
import { groupBy } from 'es-toolkit/array/groupBy';
import { z } from 'zod';

import { keyValue } from '@/device/files/keyValue';
import { newId } from '@/device/system/ids';
import {
  checkRows,
  joinRows,
  type CheckedRows,
} from '@/rules/content/contentRows';
import { withKnownNames } from '@/rules/content/contentUpdate';
import type { CachedContent, Content } from '@/type/content';
import { monthOf } from '@/utils/dates';
import { logError, logged } from '@/utils/logger';

/** The app strips fields that it does not know. Raise this when it learns one, so that all is downloaded again. */
export const CACHE_VERSION = 2;

// Changed parts are written under new keys and the manifest last, so a refresh applies whole or not at all.
const MANIFEST_KEY = 'content';
const PART_PREFIX = 'content/';

/** At most about 700 KB a value: Android cannot read back one over 2 MB. */
const GAMES_PER_PART = 2000;
const PLACES_PER_PART = 300;

const manifestSchema = z.object({
  version: z.number().default(1),
  cursor: z.iso.datetime({ offset: true }).nullable(),
  syncedAt: z.number(),
  parts: z.array(z.string()),
  rows: z.number().optional(),
});

type Part = Partial<Content>;

const rowsOf = ({ teams = [], arenas = [], games = [] }: Part): object[] => [
  ...teams,
  ...arenas,
  ...games,
];

/** The parts that the stored manifest names. */
let storedParts: { key: string; rows: object[] }[] = [];

async function readPart(key: string): Promise<CheckedRows> {
  try {
    return checkRows(JSON.parse((await keyValue.get(key)) ?? ''));
  } catch (error) {
    logError('content.readPart', error);
    return checkRows({});
  }
}

async function readManifest() {
  try {
    const text = await keyValue.get(MANIFEST_KEY);
    return text === null ? null : manifestSchema.parse(JSON.parse(text));
  } catch (error) {
    logError('content.readManifest', error);
    return null;
  }
}

/** All of the cache that can be read; null when that is nothing. */
export async function readContentCache(): Promise<CachedContent | null> {
  const manifest = await readManifest();
  const parts: CheckedRows[] = [];
  storedParts = [];
  // One at a time, so that taps are answered between them.
  for (const key of manifest?.parts ?? []) {
    const part = await readPart(key);
    parts.push(part);
    storedParts.push({ key, rows: rowsOf(part) });
  }
  const rows = joinRows(parts);
  if (!manifest || rows.teams.length === 0 || rows.arenas.length === 0) {
    return null;
  }
  const content = withKnownNames(rows);
  const outdated =
    manifest.version !== CACHE_VERSION ||
    manifest.rows !== rowsOf(content).length ||
    rows.unreadable.length > 0 ||
    content.games !== rows.games;
  return {
    content,
    cursor: outdated ? null : manifest.cursor,
    syncedAt: manifest.syncedAt,
    outdated,
  };
}

const partsOf = ({ teams, arenas, games }: Content): Part[] => [
  ...chunk(teams, PLACES_PER_PART).map(some => ({ teams: some })),
  ...chunk(arenas, PLACES_PER_PART).map(some => ({ arenas: some })),
  ...Object.values(groupBy(games, game => monthOf(game.date)))
    .flatMap(month => chunk(month, GAMES_PER_PART))
    .map(some => ({ games: some })),
];

/** A row that did not change is the same object, so a part of such rows is already stored. */
async function storePart(part: Part) {
  const rows = rowsOf(part);
  const same = storedParts.find(
    stored =>
      stored.rows.length === rows.length &&
      stored.rows.every((row, at) => row === rows[at]),
  );
  if (same) {
    return same;
  }
  const key = PART_PREFIX + newId();
  await keyValue.set(key, JSON.stringify(part));
  return { key, rows };
}

async function removeStrayParts(): Promise<void> {
  const inUse = new Set(storedParts.map(({ key }) => key));
  const keys = await keyValue.keys();
  await keyValue.remove(
    keys.filter(key => key.startsWith(PART_PREFIX) && !inUse.has(key)),
  );
}

export async function writeContentCache({
  content,
  cursor,
  syncedAt,
}: CachedContent): Promise<void> {
  try {
    const parts = [];
    for (const part of partsOf(content)) {
      parts.push(await storePart(part));
    }
    const manifest: z.infer<typeof manifestSchema> = {
      version: CACHE_VERSION,
      cursor,
      syncedAt,
      parts: parts.map(({ key }) => key),
      rows: rowsOf(content).length,
    };
    await keyValue.set(MANIFEST_KEY, JSON.stringify(manifest));
    storedParts = parts;
  } finally {
    // Strays only take up room, and the next refresh tries again.
    await removeStrayParts().catch(logged('content.tidy'));
  }
}
