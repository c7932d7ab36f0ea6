import {
  placeOf,
  prefectureOf,
  type Located,
} from '@/rules/content/prefectures';
import type { KnownArena, KnownTeam } from '@/type/logbook';
import { memoized } from '@/utils/collections';
import { parseDay } from '@/utils/dates';

const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA = 0x60;
const SEPARATORS = /[\s・·\-‐–_.,'’()|/]/g;

/** One spelling for kana of either kind, any width, any case, with or without accents and separators. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(LATIN_ACCENTS, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(KATAKANA, kana =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA),
    )
    .replace(SEPARATORS, '')
    // Or a search for Kyoto, 京都, would find all of Tokyo.
    .replace(/東京都/g, '東京');

/** The folded words of a query. A date in any spelling becomes `YYYYMMDD`, as a folded day is. */
export const wordsOf = (query: string): string[] =>
  query
    .split(/[\s、]+/)
    .map(word => fold(parseDay(word) ?? word))
    .filter(Boolean);

export type Named = (KnownTeam | KnownArena) & Located & { aliases?: string[] };

/** Every folded name of a team or arena: both languages, nicknames and former names. */
const namesOf = memoized((item: Named): string[] => {
  const teamNames =
    'shortName' in item
      ? [
          item.shortName,
          item.shortNameEn,
          ...item.formerNames.flatMap(former => [
            former.name,
            former.shortName,
            former.nameEn,
          ]),
        ]
      : [];
  return [item.name, item.nameEn, ...teamNames, ...(item.aliases ?? [])]
    .map(fold)
    .filter(Boolean);
});

/** All that a search looks in: the names and the place, a line each. */
export const searchTextOf = memoized((item: Named): string => {
  const reading = prefectureOf(item)?.reading ?? '';
  const place = [placeOf(item, 'ja'), placeOf(item, 'en'), reading];
  return [...namesOf(item), ...place.map(fold)].join('\n');
});

/** The items that match every word of the query: whole names first, then beginnings. */
export function searchByName<Item extends Named>(
  items: Iterable<Item>,
  query: string,
): Item[] {
  const words = wordsOf(query);
  if (words.length === 0) {
    return [...items];
  }
  const whole = words.join('');
  const closeness = (item: Item) =>
    Number(namesOf(item).includes(whole)) +
    Number(namesOf(item).some(name => name.startsWith(whole)));
  return [...items]
    .filter(item => words.every(word => searchTextOf(item).includes(word)))
    .map(item => ({ item, rank: closeness(item) }))
    .sort((first, second) => second.rank - first.rank)
    .map(({ item }) => item);
}

/** The one item with exactly this name or alias; undefined when there is none or several. */
export function onlyOneNamed<Item extends Named>(
  items: Iterable<Item>,
  name: string,
): Item | undefined {
  const folded = fold(name);
  const matches = [...items].filter(item => namesOf(item).includes(folded));
  return matches.length === 1 ? matches[0] : undefined;
}
