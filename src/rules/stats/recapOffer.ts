import { seasonOf } from '@contract/season';

import type { Catalog } from '@/rules/content/catalog';
import type { GameRecord } from '@/type/logbook';

/** The league's finals end in May, and its next season is under way by October. */
const OFF_SEASON = { from: '06-01', to: '09-30' };

/** The season that has just ended, if the fan has a record in it. */
export function seasonToOffer(
  records: GameRecord[],
  catalog: Catalog,
  today: string,
): string | null {
  const dayOfYear = today.slice(5);
  if (dayOfYear < OFF_SEASON.from || dayOfYear > OFF_SEASON.to) {
    return null;
  }
  const season = seasonOf(`${today.slice(0, 4)}-${OFF_SEASON.from}`);
  const own = records.filter(({ gameDate }) => seasonOf(gameDate) === season);
  const goesOn =
    own.some(({ gameDate }) => gameDate >= today) ||
    catalog.gamesBySeason
      .get(season)
      ?.some(game => game.competition === 'league' && game.date >= today);
  return own.length > 0 && !goesOn ? season : null;
}
