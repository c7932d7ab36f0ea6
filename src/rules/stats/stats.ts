import { seasonOf } from '@contract/season';

import type { Catalog } from '@/rules/content/catalog';
import type { Directory } from '@/rules/content/directory';
import { notPlayed } from '@/rules/records/plans';
import { resultFor, sideOf, type Result } from '@/rules/records/result';
import type { GameRecord, Side } from '@/type/logbook';
import type { StatsRow } from '@/type/stats';
import { groupBy } from '@/utils/collections';
import { monthOf } from '@/utils/dates';
import { hasPosition, haversineKm, type Position } from '@/utils/geo';

import { luckOf } from './luck';
import { emptyTally, sumOfTallies, type Tally } from './tally';

// Every list of records here is newest first. Every result is the favourite team's,
// whichever side the fan cheered for.

/** Stands in for a route: roads and rails are longer than the straight line. */
export const ROUTE_FACTOR = 1.3;

export type StatsContext = {
  teamId: string | null;
  home: Position | null;
  catalog: Catalog;
  directory: Directory;
  today: string;
};

export type Group = { id: string; records: GameRecord[]; tally: Tally };

/** A best figure, and every game that has it. */
export type Highlight = {
  id: string;
  value: number;
  records: GameRecord[];
  latest: GameRecord;
};

type Seen = { record: GameRecord; side: Side | null; result: Result | null };

function addTo(groups: Map<string, Group>, id: string, game: Seen) {
  let group = groups.get(id);
  if (!group) {
    group = { id, records: [], tally: emptyTally() };
    groups.set(id, group);
  }
  group.records.push(game.record);
  if (game.result) {
    group.tally[game.result] += 1;
  }
}

/** `idsOf` names a game's group, several of them, or none. */
function groupsOf(
  games: Seen[],
  idsOf: (game: Seen) => string | string[] | null,
): Group[] {
  const groups = new Map<string, Group>();
  games.forEach(game => {
    const ids = idsOf(game);
    if (typeof ids === 'string') {
      addTo(groups, ids, game);
    } else {
      // A stored record can name a companion twice.
      ids?.forEach(
        (id, at) => ids.indexOf(id) === at && addTo(groups, id, game),
      );
    }
  });
  return [...groups.values()];
}

/** Most games first; of two with as many, the one seen last. */
const ranked = (groups: Group[]) =>
  groups.sort((first, second) => second.records.length - first.records.length);

function highlight(
  id: string,
  value: number,
  records: GameRecord[],
): Highlight | null {
  const [latest] = records;
  return latest ? { id, value, records, latest } : null;
}

const marginOf = ({ homeScore, awayScore }: GameRecord) =>
  Math.abs((homeScore ?? 0) - (awayScore ?? 0));

function byMargin(id: string, scored: GameRecord[], pick: typeof Math.max) {
  const margins = scored.map(marginOf);
  const best = margins.reduce((a, b) => pick(a, b), margins[0] ?? 0);
  return highlight(
    id,
    best,
    scored.filter((_, at) => margins[at] === best),
  );
}

function streaksOf(scored: Seen[]) {
  const runs: { result: Result; records: GameRecord[] }[] = [];
  for (const { record, result } of scored) {
    const run = runs.at(-1);
    if (run?.result === result) {
      run.records.push(record);
    } else if (result) {
      runs.push({ result, records: [record] });
    }
  }
  const longest = runs.reduce<GameRecord[]>(
    (most, { result, records }) =>
      result === 'win' && records.length > most.length ? records : most,
    [],
  );
  return {
    latestStreak: runs[0] ? { id: 'latestStreak', ...runs[0] } : null,
    longestStreak:
      longest.length > 1
        ? highlight('longestStreak', longest.length, longest)
        : null,
  };
}

/** There and back for every record. Null when no arena has a position. */
function travelOf(arenas: Group[], home: Position, directory: Directory) {
  let km = 0;
  let trips = 0;
  let farthest: Highlight | null = null;
  for (const { id, records } of arenas) {
    const arena = directory.arena(id);
    if (hasPosition(arena)) {
      const trip = 2 * ROUTE_FACTOR * haversineKm(home, arena);
      km += trip * records.length;
      trips += records.length;
      if (!farthest || trip > farthest.value) {
        farthest = highlight('farthestTrip', trip, records);
      }
    }
  }
  return farthest && { km, trips, farthest };
}

const opponentIn = ({ record, side }: Seen) =>
  side && (side === 'home' ? record.awayTeamId : record.homeTeamId);

/** Null is all time. */
export const inSeason = (records: GameRecord[], season: string | null) =>
  season
    ? records.filter(({ gameDate }) => seasonOf(gameDate) === season)
    : records;

/** Each season that has a record, newest first. */
export const seasonsOf = (records: GameRecord[]): string[] => [
  ...new Set(records.map(({ gameDate }) => seasonOf(gameDate))),
];

/** Every figure of Stats for one period's records. */
export function statsOf(records: GameRecord[], context: StatsContext) {
  const { teamId, home, catalog, directory, today } = context;
  const games = records.map((record): Seen => {
    const side = sideOf(record, teamId);
    return { record, side, result: resultFor(record, side) };
  });
  const scored = games.filter(({ result }) => result);
  const wins = scored.filter(({ result }) => result === 'win');
  const recordsOf = (some: Seen[]) => some.map(({ record }) => record);

  const sides = groupsOf(games, ({ side }) => side);
  const arenas = groupsOf(games, ({ record }) => record.arenaId);
  const months = groupsOf(games, ({ record }) => monthOf(record.gameDate));
  const seasons = [...groupBy(months, ({ id }) => seasonOf(id))].map(
    ([id, held]): Group => ({
      id,
      records: held.flatMap(month => month.records),
      tally: sumOfTallies(held.map(month => month.tally)),
    }),
  );
  const travel = home && travelOf(arenas, home, directory);
  const ofTeam = sides.reduce((sum, side) => sum + side.records.length, 0);

  return {
    tally: sumOfTallies(sides.map(side => side.tally)),
    luck: teamId ? luckOf(seasons, catalog, teamId, today) : null,
    travel,
    leftOut: {
      unscored: ofTeam - scored.length,
      otherTeams: records.length - ofTeam,
      noPosition: travel ? records.length - travel.trips : 0,
    },
    totals: {
      games: { id: 'games', records },
      scored: { id: 'scored', records: recordsOf(scored) },
      unplayed: {
        id: 'unplayed',
        records: records.filter(record => notPlayed(record, catalog, today)),
      },
    },
    highlights: {
      biggestWin: byMargin('biggestWin', recordsOf(wins), Math.max),
      closestGame: byMargin(
        'closestGame',
        records.filter(({ homeScore }) => homeScore !== null),
        Math.min,
      ),
      ...streaksOf(scored),
      farthestTrip: travel?.farthest ?? null,
    },
    sides: sides[0]?.id === 'away' ? sides.reverse() : sides,
    opponents: ranked(groupsOf(games, opponentIn)),
    arenas: ranked(arenas),
    companions: ranked(groupsOf(games, ({ record }) => record.companions)),
    months,
    seasons,
  };
}

export type Stats = ReturnType<typeof statsOf>;

export const gamesOfRow = (
  stats: Stats,
  { list, id }: Pick<StatsRow, 'list' | 'id'>,
): GameRecord[] =>
  Object.values<Pick<Group, 'id' | 'records'> | null>(stats[list]).find(
    row => row?.id === id,
  )?.records ?? [];
