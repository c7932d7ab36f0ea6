import type { Result } from '@/rules/records/result';

export type Tally = Record<Result, number>;

export const emptyTally = (): Tally => ({ win: 0, loss: 0, draw: 0 });

export const gamesIn = ({ win, loss, draw }: Tally): number =>
  win + loss + draw;

export const sumOfTallies = (tallies: Tally[]): Tally =>
  tallies.reduce(
    (sum, { win, loss, draw }) => ({
      win: sum.win + win,
      loss: sum.loss + loss,
      draw: sum.draw + draw,
    }),
    emptyTally(),
  );

/** In per cent, to one decimal. A draw is not a win. The tally must hold a game. */
export const winRateOf = (tally: Tally): number =>
  Math.round((1000 * tally.win) / gamesIn(tally)) / 10;
