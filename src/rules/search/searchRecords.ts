import type { Directory } from '@/rules/content/directory';
import type { GameRecord } from '@/type/logbook';
import { memoized } from '@/utils/collections';

import { fold, searchTextOf, wordsOf } from './search';

const ownTextOf = memoized((record: GameRecord) =>
  [record.gameDate, record.memo, ...record.companions].map(fold).join('\n'),
);

/** The records that match every word, in their teams, arena, date, companions or memo. */
export function searchRecords(
  records: GameRecord[],
  query: string,
  directory: Directory,
): GameRecord[] {
  const words = wordsOf(query);
  return records.filter(record =>
    words.every(
      word =>
        searchTextOf(directory.team(record.homeTeamId)).includes(word) ||
        searchTextOf(directory.team(record.awayTeamId)).includes(word) ||
        searchTextOf(directory.arena(record.arenaId)).includes(word) ||
        ownTextOf(record).includes(word),
    ),
  );
}
