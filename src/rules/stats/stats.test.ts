import fc from 'fast-check';

import { aRecord } from '../../../test/builders';
import { favouritesOf, seasonsOf, teamRecordOf, travelOf } from './stats';

const HOME = { lat: 35, lon: 140 };
// A degree of latitude is 6371 × π ÷ 180 = 111.195 km.
const ARENAS = {
  near: { lat: 36, lon: 140 },
  far: { lat: 39, lon: 140 },
  typed: { lat: null, lon: null },
};

const game = (
  gameDate,
  arenaId,
  pairing,
  scores = [null, null],
  companions = [],
) => {
  const [homeTeamId, awayTeamId] = pairing.split('-');
  const [homeScore, awayScore] = scores;
  return aRecord({
    gameDate,
    arenaId,
    homeTeamId,
    awayTeamId,
    homeScore,
    awayScore,
    companions,
  });
};

const RECORDS = [
  game('2025-07-01', 'near', 'us-a'),
  game('2025-06-30', 'far', 'a-us', [80, 70], ['Mum']),
  game('2025-01-12', 'typed', 'a-b', [60, 50]),
  game('2025-01-11', 'near', 'us-b', [60, 61], ['Dad', 'Mum']),
  game('2024-12-01', 'near', 'us-c', [70, 70]),
  game('2024-10-06', 'near', 'us-a', [90, 0]),
  game('2024-10-05', 'far', 'b-us', [0, 20]),
  game('2024-02-10', 'near', 'us-a', [81, 80]),
];

test('distance is the straight line × 1.3, there and back, for each record', () => {
  expect(travelOf(RECORDS, HOME, id => ARENAS[id])).toEqual({
    km: expect.closeTo((5 * 1 + 2 * 4) * 111.195 * 2.6, 1),
    longest: { arenaId: 'far', km: expect.closeTo(1156.43, 1) },
    trips: 7,
    leftOut: 1,
  });
});

test('win rate is wins ÷ the team’s scored games, whichever side was cheered for', () => {
  expect(teamRecordOf(RECORDS, 'us')).toEqual({
    winRate: 3 / 6,
    overall: { win: 3, loss: 2, draw: 1 },
    home: { win: 2, loss: 1, draw: 1 },
    away: { win: 1, loss: 1, draw: 0 },
    streak: { result: 'loss', length: 2 },
    mostWins: 3,
    opponents: [
      { id: 'a', count: 4 },
      { id: 'b', count: 2 },
      { id: 'c', count: 1 },
    ],
    unscored: 1,
    otherTeams: 1,
  });
});

test('with nothing to measure there is no figure, not a zero', () => {
  expect(travelOf([RECORDS[2]], HOME, id => ARENAS[id]).km).toBeNull();
  expect(teamRecordOf([RECORDS[0]], 'us')).toMatchObject({
    winRate: null,
    streak: null,
  });
});

test('a season runs from July to June, with its empty months', () => {
  const seasons = seasonsOf(RECORDS, 'us');
  expect(
    seasons.map(({ season, records }) => [season, records.length]),
  ).toEqual([
    ['2025-26', 1],
    ['2024-25', 6],
    ['2023-24', 1],
  ]);
  const { months } = seasons[1];
  expect(months.map(({ games }) => games).join('')).toBe('000201200001');
  expect(months[3]).toEqual({ month: '2024-10', games: 2, wins: 2 });
  expect(months[11].month).toBe('2025-06');
});

test('arenas and companions are ranked by games', () => {
  expect(favouritesOf(RECORDS)).toMatchObject({
    arenas: [{ id: 'near', count: 5 }, { id: 'far' }, { id: 'typed' }],
    companions: [
      { id: 'Mum', count: 2 },
      { id: 'Dad', count: 1 },
    ],
    alone: 6,
  });
});

test('every record is either counted or said to be left out', () => {
  const anyRecord = fc
    .tuple(
      fc.date({ min: new Date('1990-01-01'), max: new Date('2030-01-01') }),
      fc.constantFrom(...Object.keys(ARENAS)),
      fc.constantFrom('us-a', 'a-us', 'a-b'),
      fc.option(fc.tuple(fc.nat(3), fc.nat(3)), { nil: undefined }),
    )
    .map(([date, ...rest]) => game(date.toISOString().slice(0, 10), ...rest));
  const sum = numbers => numbers.reduce((total, next) => total + next, 0);
  fc.assert(
    fc.property(fc.array(anyRecord, { maxLength: 40 }), records => {
      const { overall, unscored, otherTeams } = teamRecordOf(records, 'us');
      expect(sum([...Object.values(overall), unscored, otherTeams])).toBe(
        records.length,
      );
      const months = seasonsOf(records, 'us').flatMap(season => season.months);
      expect(sum(months.map(({ games }) => games))).toBe(records.length);
      expect(sum(months.map(({ wins }) => wins))).toBe(overall.win);
    }),
    { seed: 12 },
  );
});
