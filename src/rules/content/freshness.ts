import type { Logbook } from '@/type/logbook';

import type { Catalog } from './catalog';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

/** A result that is later than this is not about to arrive. */
const RESULT_EXPECTED_WITHIN = 72 * HOUR;

/** How long a download stays fresh: six hours, or five minutes while a recorded game awaits its result. */
export function freshFor(
  records: Logbook['records'],
  { games }: Catalog,
  now: number,
): number {
  const awaitsResult = [...records.values()].some(({ scheduleGameId }) => {
    const game = games.get(scheduleGameId ?? '');
    const sinceTipoff =
      game?.status === 'scheduled' ? now - Date.parse(game.tipoff) : -1;
    return sinceTipoff >= 0 && sinceTipoff < RESULT_EXPECTED_WITHIN;
  });
  return awaitsResult ? 5 * MINUTE : 6 * HOUR;
}
