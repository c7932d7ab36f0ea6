import { compact } from 'es-toolkit/array/compact';

import type { Game } from '@contract/content';

import type { Catalog } from '@/rules/content/catalog';
import type { Side } from '@/type/logbook';
import { memoized } from '@/utils/collections';

import { labelsOf, type Label } from './gameLabels';
import { fold, spellingOf } from './search';
import { namedSubject } from './searchByName';
import {
  MAX_QUERY_LENGTH,
  readTerms,
  subjectOf,
  type Subject,
  type Term,
} from './terms';
import { readPeriod, type Period } from './typedDates';

/** Each meaning has one of these. */
type Meaning = {
  team?: string;
  arena?: string;
  games?: Label['games'];
  period?: Period;
  side?: Side;
};

export type GameTerm = Term<Meaning>;

const SIDES: [Side, string[]][] = [
  ['home', ['ホーム', 'Home', 'ホームゲーム', 'Home games']],
  ['away', ['アウェー', 'Away', 'アウェイ', 'アウェーゲーム', 'Away games']],
];

const VERSUS = /vs\.?|対|×|\sv\.?(?=\s|$)/i;
const AGAINST = /(\S+)戦(?=\s|$)/g;
const WEEKDAY = /\((?:[日月火水木金土]|sun|mon|tue|wed|thu|fri|sat)\)/gi;

/** All that a search of games can mean. The first call folds every name. */
export const gameSubjects = memoized((catalog: Catalog): Subject<Meaning>[] => [
  ...[...catalog.teams.values()].map(team => ({
    ...namedSubject(team),
    meaning: { team: team.id },
  })),
  ...[...catalog.arenas.values()].map(arena => ({
    ...namedSubject(arena),
    meaning: { arena: arena.id },
  })),
  ...labelsOf([...catalog.games.values()]).map(
    ({ names, games, onlyWhole }) => {
      const spellings = names.filter(Boolean).map(spellingOf);
      return subjectOf({ games }, spellings, onlyWhole ? [] : spellings);
    },
  ),
  ...SIDES.map(([side, names]) =>
    subjectOf({ side }, names.map(spellingOf), []),
  ),
]);

/** 千葉 also names arenas, but not in 千葉対秋田 or 千葉戦. */
function asTeams(term: GameTerm): GameTerm {
  const subjects = term.subjects.filter(({ meaning }) => meaning.team);
  return subjects.length > 0 ? { ...term, subjects } : term;
}

export function readGameSearch(
  query: string,
  catalog: Catalog,
  knows?: (word: string) => boolean,
): GameTerm[] {
  if (query.trim() === '') {
    return [];
  }
  const subjects = gameSubjects(catalog);
  const readDate = (typed: string) => {
    const period = readPeriod(typed);
    return period && { period };
  };
  const phrases = query
    .slice(0, MAX_QUERY_LENGTH)
    .normalize('NFKC')
    .replace(WEEKDAY, ' ')
    .replace(AGAINST, (typed, opponent: string) => {
      const word = fold(typed);
      return subjects.some(({ names }) => names.has(word))
        ? typed
        : `${opponent}対`;
    })
    .split(VERSUS);
  const terms = phrases.flatMap(phrase =>
    readTerms<Meaning>(phrase, { subjects, readDate, knows }),
  );
  return phrases.length > 1 ? terms.map(asTeams) : terms;
}

/** One kind of meaning, from all of these terms. */
export const meaningsOf = <Kind extends keyof Meaning>(
  terms: GameTerm[],
  kind: Kind,
) =>
  compact(
    terms.flatMap(({ subjects }) =>
      subjects.map(({ meaning }) => meaning[kind]),
    ),
  );

/** Tests games for a term. Home and away are those of `viewers`, the teams from whose side the list is read. */
export function gameTest(
  term: GameTerm,
  viewers: string[],
): (game: Game) => boolean {
  const [side] = meaningsOf([term], 'side');
  if (side) {
    const field = `${side}TeamId` as const;
    return game => viewers.length === 0 || viewers.includes(game[field]);
  }
  const teams = new Set(meaningsOf([term], 'team'));
  const arenas = new Set<string | null>(meaningsOf([term], 'arena'));
  const labelled = new Set(
    meaningsOf([term], 'games').flatMap(games => [...games]),
  );
  return game =>
    teams.has(game.homeTeamId) ||
    teams.has(game.awayTeamId) ||
    arenas.has(game.arenaId) ||
    labelled.has(game);
}
