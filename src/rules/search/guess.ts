import { memoize } from 'es-toolkit/function/memoize';
import Fuse from 'fuse.js';

import { fold, type BilingualName } from './search';
import {
  exactly,
  inPart,
  type Subject,
  type Term,
  type Vocabulary,
} from './vocabulary';

/** Words that narrow nothing, as in 千葉と秋田の試合. */
export const FILLERS = new Set(
  'の と で ー 対 たい 戦 せん 試合 日程 x at games'.split(' '),
);

/** The subjects whose names are fewest slips away: one slip from four letters, two from eight. */
export function nearestTo<Meaning>(
  word: string,
  { subjects }: Vocabulary<Meaning>,
  mostSlips = 2,
): Term<Meaning> | undefined {
  const slips = Math.min(mostSlips, Math.floor(word.length / 4));
  if (slips === 0 || /^[\d年月日]+$/.test(word)) {
    return undefined;
  }
  // Cut into one piece more than it has slips, a word keeps one piece intact.
  const size = word.length / (slips + 1);
  const pieces = Array.from({ length: slips + 1 }, (_, at) =>
    word.slice(at * size, (at + 1) * size),
  );
  const hasPiece = (text: string) => pieces.some(piece => text.includes(piece));
  const candidates = subjects
    .filter(({ allText }) => hasPiece(allText))
    .flatMap(subject =>
      subject.texts
        .filter(({ folded }) => hasPiece(folded))
        .map(text => ({ ...text, subject })),
    );
  const results = new Fuse(candidates, {
    keys: ['folded'],
    threshold: slips / word.length,
    ignoreLocation: true,
    ignoreFieldNorm: true,
    includeScore: true,
  }).search(word);
  const best = new Map<Subject<Meaning>, BilingualName>();
  for (const { item, score } of results) {
    if (score === results[0]?.score && !best.has(item.subject)) {
      best.set(item.subject, item.of ?? { name: item.written });
    }
  }
  return best.size > 0
    ? { word, subjects: [...best.keys()], nearest: [...best.values()] }
    : undefined;
}

/** Cuts a text into pieces that `read` knows, the longest first. A number or a Latin word stays whole. */
function cutUp<Meaning>(
  typed: string,
  read: (piece: string) => Term<Meaning> | undefined,
): Term<Meaning>[] | undefined {
  const units = typed.match(/[a-z]+|\d+|./giu) ?? [];
  const from = memoize((start: number): Term<Meaning>[] | undefined => {
    for (let end = units.length; end > start; end--) {
      const piece = units.slice(start, end).join('');
      const term = start > 0 && FILLERS.has(piece) ? [] : read(piece);
      const rest = term && from(end);
      if (term && rest) {
        return [term, rest].flat();
      }
    }
    return start === units.length ? [] : undefined;
  });
  return from(0);
}

/** The names that are found only whole, as アウェー is, while their start is being typed. */
function begun<Meaning>(word: string, vocabulary: Vocabulary<Meaning>) {
  const subjects = vocabulary.subjects.filter(
    ({ texts, names }) =>
      texts.length === 0 && [...names].some(name => name.startsWith(word)),
  );
  return subjects.length > 0 ? [{ word, subjects }] : undefined;
}

/** The names that hold both the start and the rest of a Japanese word, as 川崎サンダース is short for one. */
function shortened<Meaning>(typed: string, vocabulary: Vocabulary<Meaning>) {
  const word = fold(typed);
  // Or ひろこ would be short for any name in ひろしま with a こ.
  const shortestRest = /^[ぁ-ゖ]+$/.test(typed) ? 2 : 1;
  const longestStart = /^[ -~]*$/.test(word) ? 0 : word.length - shortestRest;
  for (let at = longestStart; at >= 2; at--) {
    const subjects = inPart(word.slice(at), {
      subjects: inPart(word.slice(0, at), vocabulary),
    });
    if (subjects.length > 0) {
      return [{ word, subjects }];
    }
  }
  return undefined;
}

/** What a word may be about to become. A keyboard shows じぇt, and a keypad じぇつ, on the way to じぇっ. */
function completionsOf(typed: string): string[] {
  const small = typed.replace(/[あいうえおつやゆよ]$/, kana =>
    String.fromCharCode(kana.charCodeAt(0) - 1),
  );
  const voiced = ['\u3099', '\u309a']
    .map(mark => (typed + mark).normalize('NFC'))
    .filter(text => /[ぁ-ゖ]$/.test(text));
  return [typed.replace(/([^ -~])[a-z]{1,3}$/, '$1'), small, ...voiced].filter(
    text => text !== typed,
  );
}

/** Hiragana that is still to be converted, as in 天皇はい or 11がつ. */
const UNCONVERTED = /([^ぁ-ゖー]{2}ー?|\d)[ぁ-ゖ][ぁ-ゖーa-z]*$/;

/** For a word that is in no name. Japanese is typed without spaces, so it may be several. */
export function guess<Meaning>(
  typed: string,
  vocabulary: Vocabulary<Meaning>,
): Term<Meaning>[] | undefined {
  const whole = memoize((piece: string) => exactly(piece, vocabulary));
  const wholeOrPart = (piece: string) => {
    const word = fold(piece);
    const term = whole(piece) ?? { word, subjects: inPart(word, vocabulary) };
    return word && (term.subjects.length > 0 || vocabulary.knows?.(word))
      ? term
      : undefined;
  };
  const completed = () => {
    const term = completionsOf(typed).map(wholeOrPart).find(Boolean);
    return term && [term];
  };
  // One letter, or two hiragana, are a part of too many names.
  const parts = () =>
    cutUp(typed, piece =>
      (/^(.|[ぁ-ゖー]{2})$/.test(piece) ? whole : wholeOrPart)(piece),
    );
  const slip = () => {
    const term = nearestTo(fold(typed), vocabulary);
    return term && [term];
  };
  const converted = typed.replace(UNCONVERTED, '$1');
  return (
    cutUp(typed, whole) ??
    completed() ??
    begun(fold(typed), vocabulary) ??
    shortened(typed, vocabulary) ??
    // 東京大阪 is two places, and no slip for 東京大会.
    (typed.length <= 4 ? (parts() ?? slip()) : (slip() ?? parts())) ??
    (converted === typed ? undefined : guess(converted, vocabulary))
  );
}
