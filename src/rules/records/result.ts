import type { GameRecord, Side } from '@/type/logbook';

export type Result = 'win' | 'loss' | 'draw';

type Scored = Pick<GameRecord, 'homeScore' | 'awayScore'>;
export type Pairing = { homeTeamId: string | null; awayTeamId: string | null };

/** How a game went for one side. A game with no score has no result, and is no draw. */
export function resultFor(
  { homeScore, awayScore }: Scored,
  side: Side | null,
): Result | null {
  if (side === null || homeScore === null || awayScore === null) {
    return null;
  }
  if (homeScore === awayScore) {
    return 'draw';
  }
  return homeScore > awayScore === (side === 'home') ? 'win' : 'loss';
}

export function sideOf(pairing: Pairing, teamId: string | null): Side | null {
  if (teamId === null) {
    return null;
  }
  if (pairing.homeTeamId === teamId) {
    return 'home';
  }
  return pairing.awayTeamId === teamId ? 'away' : null;
}

export function teamOn(pairing: Pairing, side: Side | null): string | null {
  if (side === null) {
    return null;
  }
  return side === 'home' ? pairing.homeTeamId : pairing.awayTeamId;
}
