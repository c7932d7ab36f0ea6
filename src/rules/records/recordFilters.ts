import { seasonOf } from '@contract/season';

import type { GameRecord, Side } from '@/type/logbook';

import { resultFor, type Result } from './result';

/** The result and the side are those of the team that the fan cheered for in each game. */
export type RecordFilters = {
  season: string | null;
  result: Result | null;
  side: Side | null;
};

export const NO_FILTERS: RecordFilters = {
  season: null,
  result: null,
  side: null,
};

export const filterRecords = (
  records: GameRecord[],
  { season, result, side }: RecordFilters,
): GameRecord[] =>
  records.filter(
    record =>
      (!side || record.favouriteSide === side) &&
      (!result || resultFor(record, record.favouriteSide) === result) &&
      (!season || seasonOf(record.gameDate) === season),
  );
