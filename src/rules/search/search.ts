import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';

import {
  placeOf,
  prefectureOf,
  type Located,
} from '@/rules/content/prefectures';
import type { KnownArena, KnownTeam } from '@/type/logbook';
import { memoized } from '@/utils/collections';

const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA = 0x60;
const DASH_AFTER_KANA = /([ぁ-ゖ])[-‐–—―−~〜]/g;
const SEPARATORS = /[\s・·\-‐–—―−_.,、'’()「」|/=★☆]+/g;

/** Each pair is a variant spelling, then the letter that it folds to. */
const VARIANTS = new Map(
  '﨑崎 嵜崎 髙高 濱浜 濵浜 澤沢 嶋島 廣広 國国 舘館 德徳 繩縄 邊辺 邉辺 ゖけ ゕけ ゔぁば ゔぃび ゔぇべ ゔぉぼ'
    .split(' ')
    .map(pair => [pair.slice(0, -1), pair.slice(-1)]),
);
const VARIANT = new RegExp([...VARIANTS.keys()].join('|'), 'g');

/** As `fold`, but with one space between words. */
const foldWords = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(LATIN_ACCENTS, '')
    .normalize('NFC')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(KATAKANA, kana =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA),
    )
    .replace(VARIANT, variant => VARIANTS.get(variant) ?? variant)
    .replace(DASH_AFTER_KANA, '$1ー')
    .replace(SEPARATORS, ' ')
    // Or a search for Kyoto, 京都, would find all of Tokyo.
    .replace(/東京都/g, '東京');

/** One spelling for kana of either kind, any width, any case, variant kanji, and with or without accents and separators. */
export const fold = (text: string): string => spellingOf(text).folded;

export type BilingualName = { name: string; nameEn?: string };

export type Spelling = {
  written: string;
  words: string;
  folded: string;
  /** What it is a name of. */
  of?: BilingualName;
};

export function spellingOf(written: string): Spelling {
  const words = foldWords(written);
  return { written, words, folded: words.replace(/ /g, '') };
}

/** The names of one thing: the Japanese, the English, then any others. */
export function spellingsOf(names: string[]): Spelling[] {
  const [name = '', nameEn] = names;
  const of = { name, nameEn };
  return [...new Set(names)]
    .map(written => ({ ...spellingOf(written), of }))
    .filter(({ folded }) => folded !== '');
}

/** Tests for a folded word: Japanese anywhere, Latin letters and digits only from the start of a word. */
export function containing(word: string): (text: Spelling) => boolean {
  if (!/^[a-z\d]/.test(word)) {
    return text => text.folded.includes(word);
  }
  const boundary = /^\d/.test(word) ? '\\D' : '[^a-z]';
  const letters = [...word].map(escapeRegExp).join(' ?');
  const pattern = new RegExp(`(?:^|${boundary})${letters}`);
  return text => text.folded.includes(word) && pattern.test(text.words);
}

/** The folded words of a query. */
export const wordsOf = (query: string): string[] =>
  query
    .split(/[\s、]+/)
    .map(fold)
    .filter(Boolean);

export type Named = (KnownTeam | KnownArena) &
  Located & {
    aliases?: string[];
    readings?: string[];
    formerNames?: { name: string; nameEn: string }[];
  };

type Names = { name: string; nameEn: string } & Partial<
  Pick<KnownTeam, 'shortName' | 'shortNameEn'>
>;

/** Every name of a team or arena, today's first: both languages, earlier names and nicknames. */
export const namesOf = memoized((item: Named): Spelling[] =>
  spellingsOf([
    ...[item, ...(item.formerNames ?? [])].flatMap((names: Names) => [
      names.name,
      names.nameEn,
      names.shortName ?? '',
      names.shortNameEn ?? '',
    ]),
    ...(item.aliases ?? []),
  ]),
);

export const placeNamesOf = memoized((item: Located): Spelling[] =>
  spellingsOf([
    placeOf(item, 'ja'),
    placeOf(item, 'en'),
    prefectureOf(item)?.reading ?? '',
  ]),
);

/** The one item with exactly this name or alias; undefined when there is none or several. */
export function onlyOneNamed<Item extends Named>(
  items: Iterable<Item>,
  name: string,
): Item | undefined {
  const typed = fold(name);
  const matches = [...items].filter(item =>
    namesOf(item).some(({ folded }) => folded === typed),
  );
  return matches.length === 1 ? matches[0] : undefined;
}
