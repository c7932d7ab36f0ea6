import { winRateOf, type Tally } from './tally';

// Both languages write these as English does.

const EQUATOR_KM = 40_075;

export const countText = (count: number): string =>
  count.toLocaleString('en-US');

export const kmText = (km: number): string =>
  km.toLocaleString('en-US', { maximumFractionDigits: km < 10 ? 1 : 0 });

/** Times round the Earth, to one decimal, or two below a tenth. */
export function lapsOf(km: number): number {
  const laps = km / EQUATOR_KM;
  return Number(laps.toFixed(laps < 0.1 ? 2 : 1));
}

export const winRateText = (tally: Tally): string =>
  `${winRateOf(tally).toFixed(1)}%`;

/** `16–6`, with the draws third if there are any. */
export const tallyText = ({ win, loss, draw }: Tally): string =>
  [win, loss, ...(draw > 0 ? [draw] : [])].join('–');

export const pointsText = (points: number): string =>
  (points > 0 ? '+' : points < 0 ? '−' : '±') + Math.abs(points).toFixed(1);
