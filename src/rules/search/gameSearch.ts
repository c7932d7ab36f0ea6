import { compact } from 'es-toolkit/array/compact';

import type { Game } from '@contract/content';

import type { Catalog } from '@/rules/content/catalog';
import type { Side } from '@/type/logbook';
import { memoized } from '@/utils/collections';

import { labelsOf, type Label } from './gameLabels';
import { fold, spellingsOf } from './search';
import { namedSubject } from './searchByName';
import { MAX_QUERY_LENGTH, readTerms } from './terms';
import { readPeriod, type Period } from './typedDates';
import { subjectOf, type Subject, type Term } from './vocabulary';

/** Each meaning has one of these. */
type Meaning = {
  team?: string;
  arena?: string;
  games?: Label['games'];
  period?: Period;
  side?: Side;
};

export type GameTerm = Term<Meaning> & {
  /** Both teams of a game must be among these, so that 千葉対千葉 is the derby. */
  between?: ReadonlySet<string>;
};

const SIDES: [Side, string[]][] = [
  ['home', ['ホーム', 'Home', 'ホームゲーム', 'Home games']],
  ['away', ['アウェー', 'Away', 'アウェイ', 'アウェーゲーム', 'Away games']],
];

const VERSUS = /vs\.?|対|×|\sv\.?(?=\s|$)/i;
const AGAINST = /(\S+?)戦/g;
const WEEKDAY =
  /\((?:[日月火水木金土](?:・?祝)?|sun|mon|tue|wed|thu|fri|sat)(?:\)|$)/gi;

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
      const spellings = spellingsOf(names);
      return subjectOf({ games }, spellings, onlyWhole ? [] : spellings);
    },
  ),
  ...SIDES.map(([side, names]) => subjectOf({ side }, spellingsOf(names), [])),
]);

/** 千葉 also names arenas, but not in 千葉対秋田 or 千葉戦. */
function asTeams(term?: GameTerm): GameTerm | undefined {
  const subjects = term?.subjects.filter(({ meaning }) => meaning.team) ?? [];
  return term && subjects.length > 0 ? { ...term, subjects } : undefined;
}

/** Joins the terms on either side of a "versus". */
function versus(left: GameTerm[], right: GameTerm[]): GameTerm[] {
  const [one, other] = [left.at(-1), right[0]].map(asTeams);
  const between = one && other && new Set(meaningsOf([one, other], 'team'));
  return [
    ...(one ? [...left.slice(0, -1), one] : left),
    ...(other ? [{ ...other, between }, ...right.slice(1)] : right),
  ];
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
  const read = (phrase: string) =>
    readTerms<Meaning>(phrase, { subjects, readDate, knows });
  const text = query
    .slice(0, MAX_QUERY_LENGTH)
    .normalize('NFKC')
    .replace(WEEKDAY, ' ');
  const phrases = text
    .replace(AGAINST, (typed, opponent: string) => {
      const word = fold(typed);
      // Doubled, because the word after 戦 is no opponent.
      return subjects.some(({ names }) => names.has(word))
        ? typed
        : `${opponent}対対`;
    })
    .split(VERSUS)
    .map(read);
  // With no team beside it, 対 or 戦 is a part of a word, such as 対戦 in a memo.
  return phrases.length === 1 || phrases.flat().some(asTeams)
    ? phrases.reduce(versus)
    : read(text);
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
  const labels = meaningsOf([term], 'games');
  return game =>
    (teams.has(game.homeTeamId) ||
      teams.has(game.awayTeamId) ||
      arenas.has(game.arenaId) ||
      (labels.length > 0 && labels.some(games => games.has(game)))) &&
    isBetween(term, game);
}

export const isBetween = (
  { between }: GameTerm,
  { homeTeamId, awayTeamId }: Pick<Game, 'homeTeamId' | 'awayTeamId'>,
): boolean => !between || (between.has(homeTeamId) && between.has(awayTeamId));
