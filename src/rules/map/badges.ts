import { dequal } from 'dequal/lite';

import type { Region } from '@contract/content';

import type { Catalog } from '@/rules/content/catalog';
import { directoryOf } from '@/rules/content/directory';
import { applyChange } from '@/rules/records/logbookChange';
import { recordsByArena } from '@/rules/records/records';
import type { EarnedBadge, Logbook, LogbookChange } from '@/type/logbook';

import { progressOf, type Tally } from './progress';

const ARENA_COUNTS = [5, 10, 25];

/** A badge, and how far the fan is from it. */
export type Goal = {
  id: string;
  reached: number;
  needed: number;
  /** The arenas that a collection asks for today. */
  arenaIds: string[];
} & (
  | { kind: 'firstGame' | 'arenaCount' | 'everyArena' }
  | { kind: 'region'; region: Region }
);

const collecting = ({ arenas, visited }: Tally) => ({
  reached: visited.length,
  needed: arenas.length,
  arenaIds: arenas.map(arena => arena.id),
});

/** Every badge, in the order shown. */
export function goalsOf(
  logbook: Pick<Logbook, 'records' | 'teams' | 'arenas'>,
  catalog: Catalog,
): Goal[] {
  const progress = progressOf(catalog, logbook.records);
  // The logbook's own copies answer here too, so a count needs no content and outlives a withdrawn arena.
  const { arena } = directoryOf(catalog, logbook);
  const arenasInJapan = [...recordsByArena(logbook.records).keys()].filter(
    id => arena(id).region !== null,
  ).length;
  return [
    {
      id: 'first-game',
      kind: 'firstGame',
      reached: logbook.records.size,
      needed: 1,
      arenaIds: [],
    },
    ...ARENA_COUNTS.map((needed): Goal => ({
      id: `arenas-${needed}`,
      kind: 'arenaCount',
      reached: arenasInJapan,
      needed,
      arenaIds: [],
    })),
    ...progress.regions.map((tally): Goal => ({
      id: `region-${tally.region}`,
      kind: 'region',
      region: tally.region,
      ...collecting(tally),
    })),
    { id: 'every-arena', kind: 'everyArena', ...collecting(progress) },
  ];
}

function badgeDue(
  { id, reached, needed, arenaIds }: Goal,
  { records, badges }: Logbook,
  now: string,
): EarnedBadge | undefined {
  const held = badges.get(id);
  const visits = recordsByArena(records);
  if (held?.arenaIds.length && held.arenaIds.every(at => visits.has(at))) {
    return held;
  }
  return needed > 0 && reached >= needed
    ? { id, unlockedAt: held?.unlockedAt ?? now, arenaIds }
    : undefined;
}

/** The logbook after a change, and the change, both with the badges that it earns and takes back. */
export function withBadges(
  change: LogbookChange,
  before: Logbook,
  catalog: Catalog,
  now: string,
): { change: LogbookChange; after: Logbook } {
  const changed = applyChange(before, change);
  const earned: EarnedBadge[] = [];
  const lost: string[] = [];
  for (const goal of goalsOf(changed, catalog)) {
    const held = changed.badges.get(goal.id);
    const due = badgeDue(goal, changed, now);
    if (due && !dequal(due, held)) {
      earned.push(due);
    } else if (!due && held) {
      lost.push(goal.id);
    }
  }
  const planned = (change.put?.badges ?? []).filter(
    badge => !lost.includes(badge.id),
  );
  return {
    change: {
      put: { ...change.put, badges: [...planned, ...earned] },
      remove: {
        ...change.remove,
        badges: [...(change.remove?.badges ?? []), ...lost],
      },
    },
    after: applyChange(changed, {
      put: { badges: earned },
      remove: { badges: lost },
    }),
  };
}
