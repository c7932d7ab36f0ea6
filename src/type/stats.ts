/** A row of Stats, for the screen that lists its games. */
export type StatsRow = {
  /** Null is all time. */
  season: string | null;
  list:
    | 'totals'
    | 'highlights'
    | 'sides'
    | 'opponents'
    | 'arenas'
    | 'companions'
    | 'seasons';
  id: string;
  title: string;
};

/** What can be switched off on a recap. */
export const RECAP_FIGURES = [
  'games',
  'record',
  'winRate',
  'distance',
  'photos',
  'run',
  'streak',
  'luck',
  'arenas',
  'firstVisits',
  'bestGame',
] as const;

export type RecapFigure = (typeof RECAP_FIGURES)[number];

export type SummarySize = 'story' | 'feed';
