import { memoize } from 'es-toolkit/function/memoize';

import type { Catalog } from '@/rules/content/catalog';
import type { Directory } from '@/rules/content/directory';
import type { GameRecord } from '@/type/logbook';
import { memoized } from '@/utils/collections';

import {
  isBetween,
  meaningsOf,
  readGameSearch,
  type GameTerm,
} from './gameSearch';
import {
  containing,
  fold,
  namesOf,
  spellingOf,
  type BilingualName,
  type Spelling,
} from './search';
import { nearestNames } from './terms';

/** Why a record matched: in the fan's own words, its game's title, or a name or place of its teams and arena. */
export type Reason = {
  kind: 'companion' | 'memo' | 'title' | 'name';
  text: string;
};

/** A date, home and away need no reason. */
export type Match = { record: GameRecord; reason: Reason | null };

export type FoundRecords = {
  /** Found in a companion, the memo or a typed title. */
  own: Match[];
  others: Match[];
  /** The names that were searched for in place of a word that matched nothing. */
  nearest: BilingualName[];
};

/** How much of a memo an excerpt keeps before the word. */
const EXCERPT_LEAD = 8;

const ownWordsOf = memoized((record: GameRecord) =>
  [
    ...record.companions.map(text => ['companion', text] as const),
    ['title', record.title] as const,
    ['memo', record.memo] as const,
  ]
    .filter(([, text]) => text)
    .map(([kind, text]) => ({ kind, record, ...spellingOf(text) })),
);

/** The memo on one line, from just before the word. Folding moves letters, so their place is found by halving. */
function excerptOf(memo: string, word: string): string {
  const hasWord = containing(word);
  const letters = [...memo.replace(/\s+/g, ' ')];
  let [low, end] = [0, letters.length];
  while (low < end) {
    const middle = Math.floor((low + end) / 2);
    if (hasWord(spellingOf(letters.slice(0, middle).join('')))) {
      end = middle;
    } else {
      low = middle + 1;
    }
  }
  const start = Math.max(0, end - word.length - EXCERPT_LEAD);
  return (start > 0 ? '…' : '') + letters.slice(start).join('').trim();
}

/** What is worked out once for a list of records, and not at each keystroke. */
const indexOf = memoized((records: GameRecord[]) => ({
  teamIds: [
    ...new Set(records.flatMap(row => [row.homeTeamId, row.awayTeamId])),
  ],
  arenaIds: [...new Set(records.map(row => row.arenaId))],
  ownWords: records.flatMap(ownWordsOf),
  ownText: records
    .flatMap(ownWordsOf)
    .map(({ folded }) => folded)
    .join('\n'),
}));

/** The names of the records' teams and arenas that are typed, or no longer published. */
function unpublishedNames(
  records: GameRecord[],
  { teams, arenas }: Catalog,
  directory: Directory,
) {
  const { teamIds, arenaIds } = indexOf(records);
  return new Map([
    ...teamIds
      .filter(id => !teams.has(id))
      .map(id => [id, namesOf(directory.team(id))] as const),
    ...arenaIds
      .filter(id => !arenas.has(id))
      .map(id => [id, namesOf(directory.arena(id))] as const),
  ]);
}

type Hit = { own: boolean; reason: Reason | null };

/** Gives how a record meets a term, if it does. */
function recordTest(
  term: GameTerm,
  ownWords: ReturnType<typeof ownWordsOf>,
  namedTeams: string[],
  unpublished: Map<string, Spelling[]>,
  catalog: Catalog,
): (record: GameRecord) => Hit | undefined {
  const hasWord = containing(term.word);
  const hitIn = (kind: Reason['kind'], texts: Spelling[]): Hit => {
    const text = (texts.find(hasWord) ?? texts[0])?.written;
    return { own: false, reason: text ? { kind, text } : null };
  };
  const byId = new Map<string | undefined, Hit>([
    ...term.subjects.map(
      ({ meaning, texts }) =>
        [meaning.team ?? meaning.arena, hitIn('name', texts)] as const,
    ),
    ...[...unpublished]
      .filter(([, names]) => names.some(hasWord))
      .map(([id, names]) => [id, hitIn('name', names)] as const),
  ]);
  const facts = term.subjects
    .filter(({ meaning }) => !meaning.team && !meaning.arena)
    .map(({ meaning, texts }) => ({ ...meaning, hit: hitIn('title', texts) }));
  // Reversed, so that each record keeps its first.
  const ownByRecord = new Map(
    ownWords.map(own => [own.record, own] as const).reverse(),
  );

  return record => {
    const own = ownByRecord.get(record);
    if (own) {
      const { kind, written } = own;
      const reason = {
        kind,
        // Only the rows on the screen need an excerpt.
        get text() {
          return kind === 'memo' ? excerptOf(written, term.word) : written;
        },
      };
      return { own: true, reason };
    }
    const named =
      byId.get(record.homeTeamId) ??
      byId.get(record.awayTeamId) ??
      byId.get(record.arenaId);
    if (named || facts.length === 0) {
      return named && isBetween(term, record) ? named : undefined;
    }
    const game = catalog.games.get(record.scheduleGameId ?? '');
    return facts.find(({ period, games, side }) => {
      if (!side) {
        return period?.(record.gameDate) || (game && games?.has(game));
      }
      return namedTeams.length > 0
        ? namedTeams.includes(record[`${side}TeamId`])
        : record.favouriteSide === side;
    })?.hit;
  };
}

/** The records that meet every term of the query. Each list keeps their order, but a companion named in full comes first. */
export function findRecords(
  records: GameRecord[],
  query: string,
  catalog: Catalog,
  directory: Directory,
): FoundRecords {
  if (query.trim() === '') {
    const all = records.map(record => ({ record, reason: null }));
    return { own: [], others: all, nearest: [] };
  }
  const unpublished = unpublishedNames(records, catalog, directory);
  const { ownText, ownWords } = indexOf(records);
  const ownWordsWith = memoize((word: string) =>
    ownText.includes(word) ? ownWords.filter(containing(word)) : [],
  );
  const terms = readGameSearch(
    query,
    catalog,
    word =>
      ownWordsWith(word).length > 0 ||
      [...unpublished.values()].flat().some(containing(word)),
  );
  const namedTeams = meaningsOf(terms, 'team');
  const tests = terms.map(term =>
    recordTest(term, ownWordsWith(term.word), namedTeams, unpublished, catalog),
  );
  const whole = fold(query);
  const [withCompanion, own, others]: [Match[], Match[], Match[]] = [
    [],
    [],
    [],
  ];
  for (const record of records) {
    const hits = tests.map(test => test(record));
    if (hits.every(Boolean)) {
      const hit = hits.find(one => one?.own) ?? hits.find(one => one?.reason);
      const namedInFull =
        hit?.own && ownWordsOf(record).some(({ folded }) => folded === whole);
      (namedInFull ? withCompanion : hit?.own ? own : others).push({
        record,
        reason: hit?.reason ?? null,
      });
    }
  }
  const found = withCompanion.length + own.length + others.length;
  return {
    own: [...withCompanion, ...own],
    others,
    nearest: found > 0 ? nearestNames(terms) : [],
  };
}
