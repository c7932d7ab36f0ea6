import { toHiragana } from 'wanakana';

import * as arenaStrings from '@/i18n/arenas';
import type { Catalog } from '@/rules/content/catalog';
import { prefectureOf } from '@/rules/content/prefectures';
import { memoized } from '@/utils/collections';

import {
  fold,
  namesOf,
  placeNamesOf,
  spellingOf,
  spellingsOf,
  type BilingualName,
  type Named,
  type Spelling,
} from './search';
import { nearestNames, readTerms } from './terms';
import { subjectOf, type Subject } from './vocabulary';

export type Found<Item> = {
  items: Item[];
  /** The names that were searched for in place of a word that matched nothing. */
  nearest: BilingualName[];
};

/** A reading is shown as the name that it reads. */
const readingOf = (of: BilingualName, kana: string): Spelling => ({
  ...spellingOf(kana),
  written: of.name,
  of,
});

/** A team or arena, by its names and their readings, or by where it is. */
export const namedSubject = memoized((item: Named): Subject<string> => {
  const town = 'shortName' in item && item.prefecture && item.shortNameEn;
  const readings = [
    ...(item.readings ?? []),
    ...(town ? [toHiragana(town)] : []),
  ];
  const names = [
    ...namesOf(item).filter(({ written }) => !readings.includes(written)),
    ...readings.map(kana => readingOf(item, kana)),
  ];
  const city = readingOf(
    { name: item.city ?? '', nameEn: item.cityEn },
    toHiragana(item.cityEn ?? ''),
  );
  return subjectOf(item.id, names, [...names, ...placeNamesOf(item), city]);
});

/** The items that meet every term of the query; those whose name begins with it come first. */
function search<Item extends Named>(
  items: Item[],
  query: string,
  subjectsOf: () => Subject<string>[],
): Found<Item> {
  const whole = fold(query);
  if (whole === '') {
    return { items, nearest: [] };
  }
  const terms = readTerms(query, { subjects: subjectsOf() });
  const meant = terms.map(
    ({ subjects }) => new Set(subjects.map(({ meaning }) => meaning)),
  );
  const found = items.filter(({ id }) => meant.every(ids => ids.has(id)));
  const first = found.filter(item =>
    namesOf(item).some(({ folded }) => folded.startsWith(whole)),
  );
  return {
    items: [...new Set([...first, ...found])],
    nearest: found.length > 0 ? nearestNames(terms) : [],
  };
}

export const searchTeams = <Team extends Named>(teams: Team[], query: string) =>
  search(teams, query, () => teams.map(namedSubject));

const OTHER_REGION_NAMES: Record<string, string[]> = {
  tohoku: ['とうほく'],
  kanto: ['かんとう'],
  chubu: ['ちゅうぶ'],
  kinki: ['きんき', '関西', 'かんさい', 'Kansai'],
  chugoku: ['ちゅうごく'],
  shikoku: ['しこく'],
  kyushu: ['きゅうしゅう'],
};

/** In a list of arenas, one is also found by its region and by the clubs whose home it is. */
const arenaSubjects = memoized(({ arenas, teams }: Catalog) => {
  // Akita is a club and 浜松 an arena's alias, but here they mean all of those places' arenas.
  const places = new Set(
    [...arenas.values()].flatMap((arena: Named) =>
      [
        ...[arena.prefecture, arena.city].flatMap(name => [
          name,
          name?.replace(/[都府県市区町村]$/, ''),
        ]),
        prefectureOf(arena)?.nameEn,
        prefectureOf(arena)?.reading,
        arena.cityEn,
        toHiragana(arena.cityEn ?? ''),
      ].map(name => fold(name ?? '')),
    ),
  );
  return [...arenas.values()].map(arena => {
    const area = arena.region ?? 'abroad';
    const region = spellingsOf([
      arenaStrings.ja.regions[area],
      arenaStrings.en.regions[area],
      ...(OTHER_REGION_NAMES[area] ?? []),
    ]);
    const clubs = arena.homeOf.flatMap(id => teams.get(id) ?? []);
    const names = [arena, ...clubs]
      .map(namedSubject)
      .flatMap(named =>
        named.texts.filter(text => named.names.has(text.folded)),
      );
    return subjectOf(
      arena.id,
      names.filter(({ folded }) => !places.has(folded)),
      [...new Set([...namedSubject(arena).texts, ...names, ...region])],
    );
  });
});

export const searchArenas = <Arena extends Named>(
  arenas: Arena[],
  query: string,
  catalog: Catalog,
) =>
  search(arenas, query, () => [
    ...arenaSubjects(catalog),
    ...arenas.filter(({ id }) => !catalog.arenas.has(id)).map(namedSubject),
  ]);
