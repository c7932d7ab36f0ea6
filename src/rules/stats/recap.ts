import { notPlayed } from '@/rules/records/plans';
import { resultFor, sideOf } from '@/rules/records/result';
import type { GameRecord, Photo } from '@/type/logbook';

import { inSeason, statsOf, type StatsContext } from './stats';

const MOST_PHOTOS = 12;

/** At most `count` items, evenly spaced from the first to the last. */
export function spreadOut<Item>(items: Item[], count: number): Item[] {
  const step = (items.length - 1) / Math.max(count - 1, 1);
  const kept = new Set(
    Array.from({ length: count }, (_, at) => Math.round(at * step)),
  );
  return items.filter((_, at) => kept.has(at));
}

/** Covers from across the period, oldest first. Other photos fill the places that are left. */
function photosOf(records: GameRecord[]): Photo[] {
  const albums = records.map(({ photos }) => photos).reverse();
  const covers = spreadOut(
    albums.flatMap(photos => photos.slice(0, 1)),
    MOST_PHOTOS,
  );
  const others = albums.flatMap(photos => photos.slice(1));
  return [...covers, ...spreadOut(others, MOST_PHOTOS - covers.length)];
}

/** The figures of a season, or of all time. `logbook` is every record, newest first. */
export function recapOf(
  logbook: GameRecord[],
  season: string | null,
  context: StatsContext,
) {
  const { teamId, catalog, today } = context;
  const records = inSeason(logbook, season);
  const stats = statsOf(records, context);
  const { biggestWin, closestGame } = stats.highlights;
  const start = records.at(-1)?.gameDate ?? '';
  const known = new Set(
    logbook.filter(old => old.gameDate < start).map(old => old.arenaId),
  );
  const arenaIds = stats.arenas.map(({ id }) => id);
  return {
    season,
    records,
    stats,
    /** In playing order. */
    run: stats.totals.scored.records
      .flatMap(record => resultFor(record, sideOf(record, teamId)) ?? [])
      .reverse(),
    firstVisits: season ? arenaIds.filter(id => !known.has(id)) : [],
    prefectures: [
      ...new Set(
        arenaIds.flatMap(id => catalog.arenas.get(id)?.prefecture ?? []),
      ),
    ],
    bestGame:
      (biggestWin ?? closestGame)?.latest ??
      records.find(record => !notPlayed(record, catalog, today)),
    photos: photosOf(records),
  };
}

export type Recap = ReturnType<typeof recapOf>;
