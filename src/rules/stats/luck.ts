import { memoize } from 'es-toolkit/function/memoize';

import type { Game } from '@contract/content';

import type { Catalog } from '@/rules/content/catalog';
import { resultFor, sideOf } from '@/rules/records/result';
import { memoized } from '@/utils/collections';

import {
  emptyTally,
  gamesIn,
  sumOfTallies,
  winRateOf,
  type Tally,
} from './tally';

/** A league season has over 50 games. A few finals or imported rows are not the club's results. */
const FEWEST_LISTED = 20;

function leagueSeason(season: Game[], teamId: string) {
  const games = season.filter(
    game =>
      (game.homeTeamId === teamId || game.awayTeamId === teamId) &&
      game.competition === 'league',
  );
  const tally = emptyTally();
  for (const game of games) {
    const result = resultFor(game, sideOf(game, teamId));
    if (game.status === 'final' && result) {
      tally[result] += 1;
    }
  }
  const awaited = games.filter(game => game.status === 'scheduled');
  return { listed: games.length, tally, awaited };
}

const leagueSeasonIn = memoized((season: Game[]) =>
  memoize((teamId: string) => leagueSeason(season, teamId)),
);

/** A club's league results in a season, or null where the content does not hold them. */
function clubTally(
  catalog: Catalog,
  season: string,
  teamId: string,
  today: string,
) {
  const games = catalog.gamesBySeason.get(season) ?? [];
  const { listed, tally, awaited } = leagueSeasonIn(games)(teamId);
  const overdue = awaited.filter(game => game.date < today).length;
  return listed >= FEWEST_LISTED && gamesIn(tally) > overdue ? tally : null;
}

/** The fan's results beside the club's, over the seasons that have both. */
export function luckOf(
  seasons: { id: string; tally: Tally }[],
  catalog: Catalog,
  teamId: string,
  today: string,
) {
  const compared = seasons.flatMap(({ id, tally }) => {
    const club = gamesIn(tally) > 0 && clubTally(catalog, id, teamId, today);
    return club ? { id, fan: tally, club } : [];
  });
  if (compared.length === 0) {
    return null;
  }
  const fan = sumOfTallies(compared.map(season => season.fan));
  const club = sumOfTallies(compared.map(season => season.club));
  return {
    seasons: compared.map(({ id }) => id).reverse(),
    fan,
    club,
    // Between the rounded rates, so that the three figures add up as printed.
    points: Math.round(10 * (winRateOf(fan) - winRateOf(club))) / 10,
  };
}

export type Luck = NonNullable<ReturnType<typeof luckOf>>;
