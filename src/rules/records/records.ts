import type { Game } from '@contract/content';

import { involves, samePairing } from '@/rules/schedule/games';
import type { GameRecord, Logbook } from '@/type/logbook';
import { compareText, groupBy, memoized } from '@/utils/collections';

type Records = Logbook['records'];

// Each view is worked out once for a state of the table, however many screens read it.

export const newestFirst = memoized((records: Records): GameRecord[] =>
  [...records.values()].sort(
    (first, second) =>
      compareText(second.gameDate, first.gameDate) ||
      compareText(second.createdAt, first.createdAt),
  ),
);

/** The visits to each arena, newest first. An arena is visited while it has one. */
export const recordsByArena = memoized((records: Records) =>
  groupBy(newestFirst(records), record => record.arenaId),
);

const recordsByGame = memoized((records: Records) =>
  groupBy(newestFirst(records), record => record.scheduleGameId),
);

export const recordsByDay = memoized((records: Records) =>
  groupBy(newestFirst(records), record => record.gameDate),
);

/** The record of a game: one linked to it, or one entered by hand with its day and teams. */
export const recordOfGame = (
  records: Records,
  game: Game,
): GameRecord | undefined =>
  recordsByGame(records).get(game.id)?.[0] ??
  recordsByDay(records)
    .get(game.date)
    ?.find(
      record => record.scheduleGameId === null && samePairing(record, game),
    );

/** Another record of the same schedule game. */
export function findDuplicate(
  records: Records,
  { id, scheduleGameId }: Pick<GameRecord, 'id' | 'scheduleGameId'>,
): GameRecord | undefined {
  return scheduleGameId === null
    ? undefined
    : recordsByGame(records)
        .get(scheduleGameId)
        ?.find(record => record.id !== id);
}

/** Everyone the fan has gone with, most often first. */
export const usualCompanions = memoized((records: Records): string[] =>
  [
    ...groupBy(
      newestFirst(records).flatMap(record => record.companions),
      name => name,
    ),
  ]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([name]) => name),
);

/** A team's games in which the fan is not down as cheering for either side. */
export const withoutSide = (
  records: Logbook['records'],
  teamId: string,
): GameRecord[] =>
  [...records.values()].filter(
    record => record.favouriteSide === null && involves(record, teamId),
  );
