import { uniqBy } from 'es-toolkit/array/uniqBy';

import { newestFirst, recordsByArena } from '@/rules/records/records';
import type { GameRecord, Logbook, Photo } from '@/type/logbook';
import { memoized } from '@/utils/collections';

export type VisitedArena = {
  id: string;
  /** Newest first. */
  records: GameRecord[];
  latest: GameRecord;
  /** The cover of the newest record that has one. */
  photo: Photo | undefined;
};

/** Every arena with a record, in the content or not; the one visited last comes first. */
export const visitedArenas = memoized(
  (records: Logbook['records']): VisitedArena[] =>
    [...recordsByArena(records)].flatMap(([id, visits]) =>
      visits.slice(0, 1).map(latest => ({
        id,
        records: visits,
        latest,
        photo: visits.find(visit => visit.photos.length > 0)?.photos[0],
      })),
    ),
);

/** The day of the first game at each arena, oldest first. */
export const firstVisits = memoized(
  (records: Logbook['records']): ReadonlyMap<string, string> =>
    new Map(
      uniqBy([...newestFirst(records)].reverse(), record => record.arenaId).map(
        record => [record.arenaId, record.gameDate],
      ),
    ),
);
