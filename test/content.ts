import { existsSync } from 'node:fs';
import path from 'node:path';

import { loadContent } from '../server/content/load';
import { nextSnapshot, replySince } from '../server/content/snapshot';

/** Noon in Japan on the day that the invented games in test/content are arranged around. */
export const NOW = Date.parse('2027-01-06T12:00:00+09:00');

const PROJECT_CONTENT = path.join(__dirname, '../content');
const LEAGUE_RESULTS = path.join(__dirname, '../../shared/league-results');

/** The project's teams, arenas and games, and a few invented league games. */
export const FIXTURE_FOLDERS = [
  PROJECT_CONTENT,
  path.join(__dirname, 'content'),
];

/** With the league's real results, which are not in the repository; null where they are absent. */
export const REAL_FOLDERS = existsSync(LEAGUE_RESULTS)
  ? [PROJECT_CONTENT, LEAGUE_RESULTS]
  : null;

export const NO_REAL_RESULTS = 'Skipped: ../shared/league-results is absent.';

/** The folders as the app would download them. */
export async function contentOf(folders = FIXTURE_FOLDERS) {
  const { content } = await loadContent(folders);
  const { teams, arenas, games } = replySince(
    nextSnapshot(null, content, NOW),
    null,
  );
  return { teams, arenas, games };
}
