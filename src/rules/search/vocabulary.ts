import { memoized } from '@/utils/collections';

import { containing, fold, type BilingualName, type Spelling } from './search';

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
  nearest?: BilingualName[];
};

const wholeNames = memoized(
  (subjects: Subject<unknown>[]) =>
    new Set(subjects.flatMap(({ names }) => [...names])),
);

export function exactly<Meaning>(
  typed: string,
  { subjects, readDate }: Vocabulary<Meaning>,
): Term<Meaning> | undefined {
  const date = readDate?.(typed);
  const word = fold(typed);
  if (date) {
    return { word, subjects: [subjectOf(date, [])] };
  }
  return wholeNames(subjects).has(word)
    ? { word, subjects: subjects.filter(({ names }) => names.has(word)) }
    : undefined;
}

export function inPart<Meaning>(
  word: string,
  { subjects }: Vocabulary<Meaning>,
) {
  const likely = subjects.filter(({ allText }) => allText.includes(word));
  const hasWord = likely.length > 0 && containing(word);
  return hasWord ? likely.filter(({ texts }) => texts.some(hasWord)) : [];
}
