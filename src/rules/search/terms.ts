import { intersection } from 'es-toolkit/array/intersection';
import Fuse from 'fuse.js';

import { containing, fold, type Spelling } from './search';

// The one rule of every search. A query is read from left to right into terms,
// and a result must meet them all. A term is the first of these that exists:
// a whole name, a date, a part of some names, or a guess at what was meant.

/** Something that a query can mean. */
export type Subject<Meaning> = {
  meaning: Meaning;
  /** Folded. One of these, typed whole, means only the subjects that bear it. */
  names: ReadonlySet<string>;
  /** Where a part of a name is looked for. */
  texts: Spelling[];
  /** The folded texts, a line each, to pass over most subjects with one test. */
  allText: string;
};

export const subjectOf = <Meaning>(
  meaning: Meaning,
  names: Spelling[],
  texts = names,
): Subject<Meaning> => ({
  meaning,
  names: new Set(names.map(({ folded }) => folded)),
  texts,
  allText: texts.map(({ folded }) => folded).join('\n'),
});

export type Vocabulary<Meaning> = {
  subjects: Subject<Meaning>[];
  readDate?: (typed: string) => Meaning | undefined;
  /** Whether the caller finds the word in text of its own, so that it needs no guess. */
  knows?: (word: string) => boolean;
};

export type Term<Meaning> = {
  /** Folded. */
  word: string;
  /** The term is met by any one of them. */
  subjects: Subject<Meaning>[];
  /** The names that stand in for a word that matched nothing. */
  nearest?: string[];
};

/** No name is as long, so the rest of a pasted text is not read. */
export const MAX_QUERY_LENGTH = 120;
const MAX_WORDS_IN_NAME = 12;
const MAX_NEAREST_SHOWN = 3;

function exactly<Meaning>(
  typed: string,
  { subjects, readDate }: Vocabulary<Meaning>,
): Subject<Meaning>[] {
  const date = readDate?.(typed);
  const word = fold(typed);
  return date
    ? [subjectOf(date, [])]
    : subjects.filter(({ names }) => names.has(word));
}

function inPart<Meaning>(word: string, { subjects }: Vocabulary<Meaning>) {
  const hasWord = containing(word);
  return subjects.filter(
    ({ allText, texts }) => allText.includes(word) && texts.some(hasWord),
  );
}

/** The subjects whose names are fewest slips away: one slip from four letters, two from eight. */
function nearestTo<Meaning>(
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
  const best = new Map<Subject<Meaning>, string>();
  for (const { item, score } of results) {
    if (score === results[0]?.score && !best.has(item.subject)) {
      best.set(item.subject, item.written);
    }
  }
  return best.size > 0
    ? { word, subjects: [...best.keys()], nearest: [...best.values()] }
    : undefined;
}

/** The ways to cut a Japanese word in two, since Japanese is typed without spaces. */
const halvesOf = (word: string): [string, string][] =>
  /^[ -~]*$/.test(word)
    ? []
    : Array.from({ length: Math.max(0, word.length - 3) }, (_, at) => [
        word.slice(0, -2 - at),
        word.slice(-2 - at).replace(/^ー/, ''),
      ]);

/** For a word that is in no name: two whole names (秋田ホーム), a shortened one (川崎サンダース), a slip, or any two parts. */
function guess<Meaning>(
  word: string,
  vocabulary: Vocabulary<Meaning>,
): Term<Meaning>[] {
  const read = (half: string) => {
    const whole = exactly(half, vocabulary);
    const partly = inPart(half, vocabulary);
    const isWhole = whole.length > 0;
    return { word: half, subjects: isWhole ? whole : partly, isWhole, partly };
  };
  const cuts = halvesOf(word).flatMap(([start, end]) => {
    const first = read(start);
    const second = first.subjects.length > 0 && read(end);
    return second && second.subjects.length > 0 ? { first, second } : [];
  });
  const twoNames = cuts.find(cut => cut.first.isWhole && cut.second.isWhole);
  if (twoNames) {
    return [twoNames.first, twoNames.second];
  }
  const shortened = cuts
    .map(({ first, second }) => intersection(first.partly, second.partly))
    .find(subjects => subjects.length > 0);
  if (shortened) {
    return [{ word, subjects: shortened }];
  }
  const [cut] = cuts;
  // 東京大阪 is two places, and no slip for 東京大会.
  const nearest = !(cut && word.length === 4) && nearestTo(word, vocabulary);
  if (nearest) {
    return [nearest];
  }
  return cut ? [cut.first, cut.second] : [{ word, subjects: [] }];
}

/** The terms that begin the words, and how many of the words they take. */
function readFirst<Meaning>(
  words: string[],
  vocabulary: Vocabulary<Meaning>,
): [Term<Meaning>[], number] {
  const run = (count: number) => words.slice(0, count).join(' ');
  for (let count = words.length; count > 0; count--) {
    const subjects = exactly(run(count), vocabulary);
    if (subjects.length > 0) {
      return [[{ word: fold(run(count)), subjects }], count];
    }
  }
  // A date ends a part of a name: "Nagoya 2026" is not the Aichi-Nagoya 2026 Asian Games.
  const dateAt = words.findIndex(word => vocabulary.readDate?.(word));
  for (let count = dateAt > 0 ? dateAt : words.length; count > 0; count--) {
    const word = fold(run(count));
    const subjects = inPart(word, vocabulary);
    if (subjects.length > 0) {
      return [[{ word, subjects }], count];
    }
  }
  const word = fold(run(1));
  return [
    vocabulary.knows?.(word)
      ? [{ word, subjects: [] }]
      : guess(word, vocabulary),
    1,
  ];
}

export function readTerms<Meaning>(
  query: string,
  vocabulary: Vocabulary<Meaning>,
): Term<Meaning>[] {
  const words = query
    .slice(0, MAX_QUERY_LENGTH)
    .normalize('NFKC')
    .split(/[\s、,]+/)
    .filter(fold);
  const whole = fold(words.join(' '));
  const terms: Term<Meaning>[] = [];
  while (words.length > 0) {
    const [first, count] = readFirst(
      words.slice(0, MAX_WORDS_IN_NAME),
      vocabulary,
    );
    terms.push(...first);
    words.splice(0, count);
  }
  // "Yokohama arina" is one arena, and not every arena in Yokohama.
  const asOneName =
    terms.length > 1 &&
    terms.some(term => term.nearest) &&
    nearestTo(whole, vocabulary, 1);
  return asOneName ? [asOneName] : terms;
}

/** The names to tell the fan of, when a word was taken for a slip. */
export const nearestNames = (terms: Term<unknown>[]): string[] =>
  [...new Set(terms.flatMap(term => term.nearest ?? []))].slice(
    0,
    MAX_NEAREST_SHOWN,
  );
