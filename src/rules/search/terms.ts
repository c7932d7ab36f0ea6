import { dropWhile } from 'es-toolkit/array/dropWhile';

import { FILLERS, guess, nearestTo } from './guess';
import { fold, type BilingualName } from './search';
import { exactly, inPart, type Term, type Vocabulary } from './vocabulary';

// The one rule of every search. A query is read from left to right into terms,
// and a result must meet them all. A term is the first of these that exists:
// a whole name, a date, a part of some names, or a guess at what was meant.

/** No name is as long, so the rest of a pasted text is not read. */
export const MAX_QUERY_LENGTH = 120;
const MAX_WORDS_IN_NAME = 12;
const MAX_GUESSED_LENGTH = 32;

/** The terms that begin the words, and how many of the words they take. */
function readFirst<Meaning>(
  words: string[],
  vocabulary: Vocabulary<Meaning>,
): [Term<Meaning>[], number] {
  const run = (count: number) => words.slice(0, count).join(' ');
  for (let count = words.length; count > 0; count--) {
    const term = exactly(run(count), vocabulary);
    if (term) {
      return [[term], count];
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
  const needsGuess =
    word.length <= MAX_GUESSED_LENGTH && !vocabulary.knows?.(word);
  return [
    (needsGuess && guess(run(1), vocabulary)) || [{ word, subjects: [] }],
    1,
  ];
}

export function readTerms<Meaning>(
  query: string,
  vocabulary: Vocabulary<Meaning>,
): Term<Meaning>[] {
  let words = query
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
    words = dropWhile(words.slice(count), word =>
      FILLERS.has(word.toLowerCase()),
    );
  }
  // "Yokohama arina" is one arena, and not every arena in Yokohama.
  const asOneName =
    terms.length > 1 &&
    terms.some(term => term.nearest) &&
    nearestTo(whole, vocabulary, 1);
  return asOneName ? [asOneName] : terms;
}

/** The names to tell the fan of, when a word was taken for a slip. */
export const nearestNames = (terms: Term<unknown>[]): BilingualName[] =>
  terms.flatMap(term => term.nearest ?? []);
