import type { Game } from '@contract/content';

import { isLocalId, localName } from '@/rules/content/directory';
import { involves, samePairing } from '@/rules/schedule/games';
import { fold } from '@/rules/search/search';
import type { GameRecord, Logbook } from '@/type/logbook';
import { compareText, groupBy, memoized } from '@/utils/collections';

import type { Pairing } from './result';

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

/** The same for every spelling of a typed team. */
export const teamIdentity = (teamId: string | null): string | null =>
  teamId && isLocalId(teamId) ? fold(localName(teamId)) : teamId;

const identitiesOf = ({ homeTeamId, awayTeamId }: Pairing): Pairing => ({
  homeTeamId: teamIdentity(homeTeamId),
  awayTeamId: teamIdentity(awayTeamId),
});

/** What a record, a draft or a plan says of which game it is about. */
export type GameKey = Pairing & Pick<GameRecord, 'gameDate' | 'scheduleGameId'>;

export const keyOfGame = (game: Game): GameKey => ({
  gameDate: game.date,
  homeTeamId: game.homeTeamId,
  awayTeamId: game.awayTeamId,
  scheduleGameId: game.id,
});

/** By the link when both have one, otherwise by the day and the teams. */
export const isSameGame = (first: GameKey, second: GameKey): boolean =>
  first.scheduleGameId !== null && second.scheduleGameId !== null
    ? first.scheduleGameId === second.scheduleGameId
    : first.gameDate === second.gameDate &&
      samePairing(identitiesOf(first), identitiesOf(second));

/** Another record of the same game, a linked one before a typed one. */
export const findDuplicate = (
  records: Records,
  entry: GameKey & { id?: string },
): GameRecord | undefined =>
  [
    ...(recordsByGame(records).get(entry.scheduleGameId ?? '') ?? []),
    ...(recordsByDay(records).get(entry.gameDate) ?? []),
  ].find(record => record.id !== entry.id && isSameGame(record, entry));

export const recordOfGame = (records: Records, game: Game) =>
  findDuplicate(records, keyOfGame(game));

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
