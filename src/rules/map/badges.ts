import { dequal } from 'dequal/lite';
import { compact } from 'es-toolkit/array/compact';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Region } from '@contract/content';

import type { Catalog } from '@/rules/content/catalog';
import { directoryOf } from '@/rules/content/directory';
import { applyChange } from '@/rules/records/logbookChange';
import { newestFirst } from '@/rules/records/records';
import type { EarnedBadge, Logbook, LogbookChange } from '@/type/logbook';

import { progressOf, type Tally } from './progress';
import { firstVisits } from './visits';

const GAME_COUNTS = [10, 50, 100];
const ARENA_COUNTS = [5, 10, 25];
const PREFECTURE_COUNTS = [10, 20, 30];

/** A badge, and how far the fan is from it. */
export type Goal = {
  id: string;
  reached: number;
  needed: number;
  /** The day of the game that brought `reached` up to `needed`. */
  reachedOn: string | undefined;
  /** The arenas that a collection asks for today, or that gave a count of prefectures. */
  arenaIds: string[];
} & (
  | { kind: 'firstGame' | 'topDivision' | 'everyArena' }
  | { kind: 'gameCount' | 'arenaCount' | 'prefectureCount' }
  | { kind: 'region'; region: Region }
);

/** `days` has the day of each step taken, oldest first. */
const counting = (days: string[], needed: number, arenaIds: string[] = []) => ({
  reached: days.length,
  needed,
  reachedOn: days[needed - 1],
  arenaIds,
});

/** Every badge, in the order shown. */
export function goalsOf(
  logbook: Pick<Logbook, 'records' | 'teams' | 'arenas'>,
  catalog: Catalog,
): Goal[] {
  const progress = progressOf(catalog, logbook.records);
  const games = newestFirst(logbook.records)
    .map(record => record.gameDate)
    .reverse();
  const firstDays = firstVisits(logbook.records);
  const visited = [...firstDays.keys()];
  const daysOf = (ids: string[]) =>
    ids.flatMap(id => firstDays.get(id) ?? []).sort();
  // The logbook's own copies answer here too, so a count needs no content and outlives a withdrawn arena.
  const { arena } = directoryOf(catalog, logbook);
  const inJapan = daysOf(visited.filter(id => arena(id).region !== null));
  const prefectureOf = (id: string) => catalog.arenas.get(id)?.prefecture;
  const firstInPrefecture = uniqBy(visited.filter(prefectureOf), prefectureOf);
  function collecting({ arenas }: Tally) {
    const ids = arenas.map(({ id }) => id);
    return counting(daysOf(ids), ids.length, ids);
  }
  return [
    { id: 'first-game', kind: 'firstGame', ...counting(games, 1) },
    ...GAME_COUNTS.map((needed): Goal => ({
      id: `games-${needed}`,
      kind: 'gameCount',
      ...counting(games, needed),
    })),
    ...ARENA_COUNTS.map((needed): Goal => ({
      id: `arenas-${needed}`,
      kind: 'arenaCount',
      ...counting(inJapan, needed),
    })),
    ...PREFECTURE_COUNTS.map((needed): Goal => ({
      id: `prefectures-${needed}`,
      kind: 'prefectureCount',
      ...counting(
        daysOf(firstInPrefecture),
        needed,
        firstInPrefecture.slice(0, needed),
      ),
    })),
    ...progress.regions.map((tally): Goal => ({
      id: `region-${tally.region}`,
      kind: 'region',
      region: tally.region,
      ...collecting(tally),
    })),
    {
      id: 'top-division',
      kind: 'topDivision',
      ...collecting(progress.topDivision),
    },
    { id: 'every-arena', kind: 'everyArena', ...collecting(progress) },
  ];
}

/** The day of the game that earned a badge. */
export const earnedOn = (badge: EarnedBadge): string =>
  badge.unlockedAt.slice(0, 10);

function badgeDue(
  { id, reachedOn, arenaIds }: Goal,
  { records, badges }: Logbook,
): EarnedBadge | undefined {
  // A collection may have been finished before it grew.
  const heldIds = badges.get(id)?.arenaIds ?? [];
  const days = heldIds.flatMap(at => firstVisits(records).get(at) ?? []).sort();
  const finishedOn = days[heldIds.length - 1];
  const [day] = compact([reachedOn, finishedOn]).sort();
  return day === undefined
    ? undefined
    : {
        id,
        // Midnight in UTC falls on the same day in Japan.
        unlockedAt: `${day}T00:00:00.000Z`,
        arenaIds: day === finishedOn ? heldIds : arenaIds,
      };
}

/** The logbook after a change, and the change, both with the badges that it earns, redates and takes back. */
export function withBadges(
  change: LogbookChange,
  before: Logbook,
  catalog: Catalog,
): { change: LogbookChange; after: Logbook } {
  const changed = applyChange(before, change);
  const earned: EarnedBadge[] = [];
  const lost: string[] = [];
  for (const goal of goalsOf(changed, catalog)) {
    const held = changed.badges.get(goal.id);
    const due = badgeDue(goal, changed);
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
