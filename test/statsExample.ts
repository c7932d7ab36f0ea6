import type { Content } from '../src/type/content';
import { aRecord } from './builders';

/**
 * A Chiba fan's five fixture games. From the centre of Chiba, Akita is 468.88 km,
 * LaLa arena 27.75 km and Okinawa 1,561.65 km: (2 × 468.88 + 2 × 27.75 + 1,561.65) × 1.3 × 2.
 */
export const BY_HAND = {
  games: ['t-saturday', 't-sunday', 't-okinawa', 't-home', 't-no-result'],
  home: { lat: 35.51, lon: 140.21 },
  distance: '6,643 km',
  winRate: '66.7%2 won, 1 lost',
};

export const statsRecords = ({ games }: Content) =>
  games
    .filter(({ id }) => BY_HAND.games.includes(id))
    .map(
      ({ id, date, arenaId, homeTeamId, awayTeamId, homeScore, awayScore }) =>
        aRecord({
          id,
          scheduleGameId: id,
          gameDate: date,
          arenaId,
          homeTeamId,
          awayTeamId,
          homeScore,
          awayScore,
        }),
    );
