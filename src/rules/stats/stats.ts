import { monthsOfSeason, seasonOf } from '@contract/season';

import type { Directory } from '@/rules/content/directory';
import { resultFor, sideOf, type Result } from '@/rules/records/result';
import type { GameRecord, Side } from '@/type/logbook';
import { groupBy } from '@/utils/collections';
import { monthOf } from '@/utils/dates';
import { hasPosition, haversineKm, type Position } from '@/utils/geo';

// Every function here takes records newest first.

/** Stands in for a route: roads and rails are longer than the straight line. */
export const ROUTE_FACTOR = 1.3;

const RANKING_LENGTH = 5;

export type Tally = Record<Result, number>;
export type Ranking = { id: string; count: number }[];

const noGames = (): Tally => ({ win: 0, loss: 0, draw: 0 });

/** The most frequent first; of two as frequent, the one seen last. */
const rankingOf = (ids: string[]): Ranking =>
  [...groupBy(ids, id => id)]
    .map(([id, same]) => ({ id, count: same.length }))
    .sort((first, second) => second.count - first.count)
    .slice(0, RANKING_LENGTH);

/** There and back for every record. Both figures are null when no arena has a position. */
export function travelOf(
  records: GameRecord[],
  home: Position,
  arenaOf: Directory['arena'],
) {
  let km = 0;
  let leftOut = 0;
  let longest: { arenaId: string; km: number } | null = null;
  for (const [arenaId, visits] of groupBy(records, ({ arenaId: id }) => id)) {
    const arena = arenaOf(arenaId);
    if (hasPosition(arena)) {
      const trip = 2 * ROUTE_FACTOR * haversineKm(home, arena);
      km += trip * visits.length;
      if (!longest || trip > longest.km) {
        longest = { arenaId, km: trip };
      }
    } else {
      leftOut += visits.length;
    }
  }
  const trips = records.length - leftOut;
  return { km: longest && km, longest, trips, leftOut };
}

function streaksOf(results: Result[]) {
  const [latest] = results;
  const broken = results.findIndex(result => result !== latest);
  let run = 0;
  let mostWins = 0;
  for (const result of results) {
    run = result === 'win' ? run + 1 : 0;
    mostWins = Math.max(mostWins, run);
  }
  const length = broken < 0 ? results.length : broken;
  return { streak: latest ? { result: latest, length } : null, mostWins };
}

/** How a team did. The side that the fan cheered for plays no part, and a draw is not a win. */
export function teamRecordOf(records: GameRecord[], teamId: string) {
  const overall = noGames();
  const bySide: Record<Side, Tally> = { home: noGames(), away: noGames() };
  const results: Result[] = [];
  const opponents: string[] = [];
  for (const record of records) {
    const side = sideOf(record, teamId);
    if (side) {
      opponents.push(side === 'home' ? record.awayTeamId : record.homeTeamId);
      const result = resultFor(record, side);
      if (result) {
        overall[result] += 1;
        bySide[side][result] += 1;
        results.push(result);
      }
    }
  }
  return {
    winRate: results.length > 0 ? overall.win / results.length : null,
    overall,
    ...bySide,
    ...streaksOf(results),
    opponents: rankingOf(opponents),
    unscored: opponents.length - results.length,
    otherTeams: records.length - opponents.length,
  };
}

export function favouritesOf(records: GameRecord[]) {
  return {
    arenas: rankingOf(records.map(record => record.arenaId)),
    companions: rankingOf(records.flatMap(record => record.companions)),
    alone: records.filter(record => record.companions.length === 0).length,
  };
}

/** Each season that has a record, newest first, with all twelve of its months. */
export function seasonsOf(records: GameRecord[], teamId: string | null) {
  const byMonth = groupBy(records, record => monthOf(record.gameDate));
  const isWin = (record: GameRecord) =>
    resultFor(record, sideOf(record, teamId)) === 'win';

  return [...groupBy(byMonth.keys(), seasonOf)].map(([season, held]) => ({
    season,
    records: held.flatMap(month => byMonth.get(month) ?? []),
    months: monthsOfSeason(season).map(month => {
      const games = byMonth.get(month) ?? [];
      return { month, games: games.length, wins: games.filter(isWin).length };
    }),
  }));
}

export type Season = ReturnType<typeof seasonsOf>[number];
export type Travel = ReturnType<typeof travelOf>;
export type TeamRecord = ReturnType<typeof teamRecordOf>;
