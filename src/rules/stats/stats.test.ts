import fc from 'fast-check';

import {
  clubGames,
  contextWith,
  LOGBOOK,
  seen,
} from '../../../test/statsLogbook';
import {
  kmText,
  lapsOf,
  pointsText,
  tallyText,
  winRateText,
} from './numberText';
import { gamesOfRow, inSeason, statsOf } from './stats';
import { gamesIn, sumOfTallies } from './tally';

const stats = statsOf(LOGBOOK, contextWith());
const days = records => records.map(({ id }) => id);
const rows = groups =>
  groups.map(
    ({ id, records, tally }) => `${id} ${records.length} ${tallyText(tally)}`,
  );
const best = ({ value, records }) => [value, ...days(records)];

test('win rate is wins ÷ the team’s scored games, whichever side was cheered for', () => {
  expect(stats.tally).toEqual({ win: 3, loss: 2, draw: 1 });
  expect(winRateText(stats.tally)).toBe('50.0%');
  expect(stats.leftOut).toEqual({ unscored: 2, otherTeams: 1, noPosition: 2 });
});

test('distance is the straight line × 1.3, there and back, for each record', () => {
  expect(stats.travel).toMatchObject({
    km: expect.closeTo((5 * 1 + 2 * 4) * 289.107, 1),
    trips: 7,
  });
  expect(best(stats.highlights.farthestTrip)).toEqual([
    expect.closeTo(1156.43, 1),
    '2025-06-30',
    '2024-10-04',
  ]);
});

test('games, wins and losses by side, opponent, arena, companion, season and month', () => {
  expect(rows(stats.sides)).toEqual(['home 5 2–1–1', 'away 3 1–1']);
  expect(rows(stats.opponents)).toEqual(['a 4 2–1', 'b 3 1–1', 'c 1 0–0–1']);
  expect(rows(stats.arenas)).toEqual([
    'near 5 2–1–1',
    'far 2 1–1',
    'local:Gym 2 0–0',
  ]);
  expect(rows(stats.companions)).toEqual(['Mum 3 1–2', 'Dad 1 0–1']);
  expect(rows(stats.seasons)).toEqual([
    '2025-26 1 0–0',
    '2024-25 7 2–2–1',
    '2023-24 1 1–0',
  ]);
  expect(rows(stats.months)).toContain('2024-10 3 2–0');
});

test('a best figure lists every game that has it, and a draw is the closest game', () => {
  const { biggestWin, closestGame } = stats.highlights;
  expect(best(biggestWin)).toEqual([20, '2024-10-06', '2024-10-04']);
  expect(best(closestGame)).toEqual([0, '2024-12-01']);
  const decided = LOGBOOK.filter(({ id }) => id !== '2024-12-01');
  expect(best(statsOf(decided, contextWith()).highlights.closestGame)).toEqual([
    1,
    '2025-01-11',
    '2024-02-10',
  ]);
});

test('a draw ends a streak; an unscored game, another team’s and the summer do not', () => {
  const { longestStreak, latestStreak } = stats.highlights;
  expect(best(longestStreak)).toEqual([
    3,
    '2024-10-06',
    '2024-10-04',
    '2024-02-10',
  ]);
  expect([latestStreak.result, ...days(latestStreak.records)]).toEqual([
    'loss',
    '2025-06-30',
    '2025-01-11',
  ]);
  const season = statsOf(inSeason(LOGBOOK, '2024-25'), contextWith());
  expect(season.highlights.longestStreak.value).toBe(2);
});

test('after a change of club, every result is the new club’s', () => {
  const changed = statsOf(LOGBOOK, contextWith({ teamId: 'a' }));
  expect(changed.tally).toEqual({ win: 2, loss: 2, draw: 0 });
  expect(rows(changed.sides)).toEqual(['home 2 2–0', 'away 3 0–2']);
  expect(rows(changed.opponents)).toEqual(['us 4 1–2', 'b 1 1–0']);
  expect(rows(changed.arenas)).toContain('local:Gym 2 1–0');
  expect(best(changed.highlights.biggestWin)).toEqual([
    10,
    '2025-06-30',
    '2025-01-12',
  ]);
  expect(changed.highlights.longestStreak.value).toBe(2);
  expect(changed.travel.km).toBe(stats.travel.km);
});

test('a game still to come or called off is counted, and said to be unplayed', () => {
  expect(days(stats.totals.unplayed.records)).toEqual(['2025-07-01']);
  const games = clubGames('2024-10-05', '?', { status: 'postponed' });
  const record = seen('2024-10-05', 'near', 'us-a', null, {
    scheduleGameId: games[0].id,
  });
  expect(statsOf([record], contextWith({ games }))).toMatchObject({
    totals: { unplayed: { records: [record] } },
    travel: { trips: 1 },
  });
});

test('with nothing to measure there is no figure, not a zero', () => {
  const { travel, luck, highlights } = statsOf([LOGBOOK[6]], contextWith());
  expect(new Set([travel, luck, ...Object.values(highlights)])).toEqual(
    new Set([null]),
  );
});

describe('the club’s own win rate', () => {
  // 12 of 20.
  const SEASON = clubGames('2024-11-01', 'WWWWWWWWWWWWLLLLLLLD');
  const luckWith = (games, more = {}) =>
    statsOf(LOGBOOK, contextWith({ games, ...more })).luck;

  it('stands beside the fan’s over the seasons that have both', () => {
    const unattended = clubGames('2022-11-01', 'W'.repeat(20));
    const cup = clubGames('2024-12-01', 'WWW', { competition: 'cup' });
    expect(luckWith([...unattended, ...SEASON, ...cup])).toEqual({
      seasons: ['2024-25'],
      fan: { win: 2, loss: 2, draw: 1 },
      club: { win: 12, loss: 7, draw: 1 },
      points: 40 - 60,
    });
    const earlier = clubGames('2023-11-01', 'WWWWW'.padEnd(20, 'L'));
    expect(luckWith([...earlier, ...SEASON])).toMatchObject({
      seasons: ['2023-24', '2024-25'],
      points: 50 - 42.5,
    });
    // After a change of club: 2 of 3, against 7 of 20.
    expect(luckWith(SEASON, { teamId: 'a' }).points).toBe(31.7);
  });

  it('is not taken from a few finals, or from a season whose results are mostly missing', () => {
    const played = clubGames('2024-10-01', 'WWL');
    const others = '?'.repeat(30);
    expect(luckWith(played)).toBeNull();
    expect(
      luckWith([...played, ...clubGames('2024-11-01', others)]),
    ).toBeNull();
    expect(
      luckWith([...played, ...clubGames('2025-06-30', others)]).points,
    ).toBe(-26.7);
  });
});

test('figures are written as fans write them', () => {
  expect([24_126.4, 9.26].map(kmText)).toEqual(['24,126', '9.3']);
  expect([24_126, 1_500, 150, 80_150].map(lapsOf)).toEqual([0.6, 0.04, 0, 2]);
  expect([2.7, 0, -10].map(pointsText)).toEqual(['+2.7', '±0.0', '−10.0']);
  expect(winRateText({ win: 16, loss: 6, draw: 0 })).toBe('72.7%');
});

test('every record is counted or said to be left out, and every row opens its own games', () => {
  const anyRecord = fc
    .tuple(
      fc.date({
        min: new Date('1990-01-01'),
        max: new Date('2030-01-01'),
        noInvalidDate: true,
      }),
      fc.constantFrom('near', 'far', 'local:Gym'),
      fc.constantFrom('us-a', 'b-us', 'a-b'),
      fc.option(fc.tuple(fc.nat(3), fc.nat(3))),
    )
    .map(([date, ...rest]) => seen(date.toISOString().slice(0, 10), ...rest));
  fc.assert(
    fc.property(fc.array(anyRecord, { maxLength: 40 }), records => {
      const all = statsOf(records, contextWith());
      const { unscored, otherTeams } = all.leftOut;
      expect(gamesIn(all.tally) + unscored + otherTeams).toBe(records.length);
      for (const [list, outside] of Object.entries({
        sides: otherTeams,
        opponents: otherTeams,
        arenas: 0,
        seasons: 0,
      })) {
        expect(sumOfTallies(all[list].map(row => row.tally))).toEqual(
          all.tally,
        );
        expect(
          all[list].flatMap(({ id }) => gamesOfRow(all, { list, id })),
        ).toHaveLength(records.length - outside);
      }
    }),
    { seed: 12 },
  );
});
