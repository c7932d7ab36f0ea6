import type { Game } from '@contract/content';

import { groupBy } from '@/utils/collections';
import { daysBetween, monthOf } from '@/utils/dates';

/** How many games a list starts with: more than a tall phone shows at once. */
export const FIRST_PAGE = 20;

/** The games, with its `YYYY-MM` before each month's. */
export const withMonthHeadings = (games: Game[]): (Game | string)[] =>
  [...groupBy(games, game => monthOf(game.date))].flatMap(
    ([month, sameMonth]) => [month, ...sameMonth],
  );

/** The place of the first game on a day, or else on the day nearest to it. Undefined for the top of the list. */
export function rowNearest(
  rows: (Game | string)[],
  day?: string | null,
): number | undefined {
  if (!day) {
    return undefined;
  }
  const gaps = rows.map(row =>
    typeof row === 'string' ? Infinity : Math.abs(daysBetween(day, row.date)),
  );
  const at = gaps.indexOf(Math.min(...gaps));
  return at > 1 ? at : undefined;
}
