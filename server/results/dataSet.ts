import { range } from 'es-toolkit';

import { seasonOf } from '../../contract/season';

/** The data set's site. The results files are built for it, and are not in the repository. */
export const PUBLIC_RESULTS_URL =
  'https://maccheroni8.github.io/bleague-stats/data';

export const LICENCE_CAVEAT =
  "The public data set (github.com/maccheroni8/bleague-stats) states no licence. To publish the app with its games, you need the league's permission or a licensed feed.";

const FIRST_YEAR = 2023;
/** B1 and B2 became B.PREMIER and B.ONE. */
const RENAMING_YEAR = 2026;

export type DataFile = { name: string; division: string };

/** Every file that the data set may hold on this day. A season's fixtures come before its results. */
export function dataFiles(today: string): DataFile[] {
  const currentYear = Number(seasonOf(today).slice(0, 4));
  return range(FIRST_YEAR, currentYear + 2).flatMap(year => {
    const season = seasonOf(`${year}-12`);
    const [top, second] =
      year < RENAMING_YEAR ? ['b1', 'b2'] : ['premier', 'one'];
    // A past season's fixtures hold only play-off games that were not needed.
    const kinds = [
      ...(year >= currentYear ? ['schedule'] : []),
      ...(year <= currentYear ? ['games-summary'] : []),
    ];
    return kinds.flatMap(kind => [
      { name: `${season}/${kind}.json.gz`, division: top },
      { name: `${season}/one/${kind}.json.gz`, division: second },
    ]);
  });
}
