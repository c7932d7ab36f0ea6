import { chunk } from 'es-toolkit/array/chunk';
import { z } from 'zod';

import { keyValue } from '@/device/files/keyValue';
import { newId } from '@/device/system/ids';
import type { CachedContent, Content } from '@/type/content';
import { groupBy } from '@/utils/collections';

// The parts are written under new keys and the manifest last, so a refresh applies whole or not at all.
const MANIFEST_KEY = 'content';
const PART_PREFIX = 'content/';

/** About 700 KB a value: Android cannot read back one over 2 MB. */
const GAMES_PER_PART = 2000;
const PLACES_PER_PART = 300;

const manifestSchema = z.object({
  cursor: z.string(),
  syncedAt: z.number(),
  parts: z.array(z.string()),
});

async function readJson(key: string) {
  const text = await keyValue.get(key);
  if (text === null) {
    throw new Error(`Nothing is stored under ${key}.`);
  }
  return JSON.parse(text);
}

const readManifest = async () =>
  manifestSchema.parse(await readJson(MANIFEST_KEY));

/** Null when there is no readable cache; the next refresh then downloads everything. */
export async function readContentCache(): Promise<CachedContent | null> {
  try {
    const { parts: keys, cursor, syncedAt } = await readManifest();
    const parts: Partial<Content>[] = [];
    // One at a time, so that the screen stays responsive between parses.
    for (const key of keys) {
      parts.push(await readJson(key));
    }
    const content = {
      teams: parts.flatMap(part => part.teams ?? []),
      arenas: parts.flatMap(part => part.arenas ?? []),
      games: parts.flatMap(part => part.games ?? []),
    };
    return { content, cursor, syncedAt };
  } catch {
    return null;
  }
}

async function writeParts({ teams, arenas, games }: Content) {
  const parts: Partial<Content>[] = [
    ...chunk(teams, PLACES_PER_PART).map(some => ({ teams: some })),
    ...chunk(arenas, PLACES_PER_PART).map(some => ({ arenas: some })),
    ...[...groupBy(games, game => game.season).values()]
      .flatMap(season => chunk(season, GAMES_PER_PART))
      .map(some => ({ games: some })),
  ];
  const keys: string[] = [];
  for (const part of parts) {
    const key = PART_PREFIX + newId();
    await keyValue.set(key, JSON.stringify(part));
    keys.push(key);
  }
  return keys;
}

async function removeStrayParts(): Promise<void> {
  const keys = await keyValue.keys();
  const parts = keys.includes(MANIFEST_KEY) ? (await readManifest()).parts : [];
  await keyValue.remove(
    keys.filter(key => key.startsWith(PART_PREFIX) && !parts.includes(key)),
  );
}

export async function writeContentCache(
  { content, cursor, syncedAt }: CachedContent,
  previous: CachedContent | null,
): Promise<void> {
  try {
    const parts =
      content === previous?.content
        ? (await readManifest()).parts
        : await writeParts(content);
    await keyValue.set(
      MANIFEST_KEY,
      JSON.stringify({ cursor, syncedAt, parts }),
    );
  } finally {
    // Strays only take up room, and the next refresh tries again.
    await removeStrayParts().catch(() => {});
  }
}
