import { union } from 'es-toolkit/array/union';
import { meanBy } from 'es-toolkit/math/meanBy';
import { toRomaji } from 'wanakana';

import type { Arena } from '@contract/content';

import { inLanguage } from '@/rules/content/directory';
import { PREFECTURE_CENTRES } from '@/rules/content/prefectureCentres';
import { placeOf, PREFECTURES } from '@/rules/content/prefectures';
import {
  containing,
  fold,
  namesOf,
  placeNamesOf,
  spellingOf,
  wordsOf,
  type Spelling,
} from '@/rules/search/search';
import { MAX_QUERY_LENGTH } from '@/rules/search/terms';
import type { Home, Language } from '@/type/settings';
import { groupBy, memoized } from '@/utils/collections';
import type { Position } from '@/utils/geo';

type Arenas = ReadonlyMap<string, Arena>;

/** Somewhere that a fan can name as home with no network. */
type HomePlace = Position & {
  kind: 'prefecture' | 'city' | 'arena';
  name: string;
  nameEn: string;
  spellings: Spelling[];
  /** Folded: how a Japanese address in this place can begin. */
  addressStarts: string[];
  /** The name without its prefecture. */
  short: { name: string; nameEn: string };
};

const prefecturePlaces = () =>
  PREFECTURES.flatMap(({ name, nameEn, reading }): HomePlace | [] => {
    const centre = PREFECTURE_CENTRES[nameEn];
    return centre
      ? {
          ...centre,
          kind: 'prefecture',
          name,
          nameEn,
          short: { name, nameEn },
          spellings: [name, nameEn, `${nameEn} Prefecture`, reading].map(
            spellingOf,
          ),
          addressStarts: [fold(name)],
        }
      : [];
  });

/** The content places a city only by its arenas, so the city is put in their middle. */
function cityPlace(arenas: Arena[]): HomePlace[] {
  return arenas.slice(0, 1).map(arena => {
    const { city, cityEn = '' } = arena;
    const name = placeOf(arena, 'ja');
    const suffixes = cityEn ? ['City', city.endsWith('区') ? 'ku' : 'shi'] : [];
    return {
      kind: 'city',
      name,
      nameEn: cityEn && placeOf(arena, 'en'),
      short: { name: city, nameEn: cityEn },
      lat: meanBy(arenas, ({ lat }) => lat),
      lon: meanBy(arenas, ({ lon }) => lon),
      spellings: [
        spellingOf(city),
        ...placeNamesOf(arena),
        ...suffixes.map(suffix => spellingOf(`${cityEn} ${suffix}`)),
      ],
      addressStarts: [name, city].map(fold),
    };
  });
}

function arenaPlace(arena: Arena): HomePlace {
  const { name, nameEn, lat, lon } = arena;
  return {
    kind: 'arena',
    name,
    nameEn,
    short: { name, nameEn },
    lat,
    lon,
    spellings: [...namesOf(arena), ...placeNamesOf(arena)],
    addressStarts: [],
  };
}

/** The prefectures, then the cities that have an arena. */
export const areasOf = memoized((arenas: Arenas): HomePlace[] => {
  const inCities = [...arenas.values()].filter(({ city }) => city !== '');
  const cities = groupBy(inCities, arena => placeOf(arena, 'ja'));
  return [...prefecturePlaces(), ...[...cities.values()].flatMap(cityPlace)];
});

const homePlaces = memoized((arenas: Arenas): HomePlace[] => [
  ...areasOf(arenas),
  ...[...arenas.values()].map(arenaPlace),
]);

/** As English writes a place, with no long vowels: こうべ is Kobe. */
const romanised = (word: string) =>
  toRomaji(word).replace(/o[ou]/g, 'o').replace(/uu/g, 'u');

/** The places that the query names, or the prefectures for no query. */
export function findHomePlaces(arenas: Arenas, query: string): HomePlace[] {
  const words = wordsOf(query.slice(0, MAX_QUERY_LENGTH));
  const tests = words.map(word => [word, romanised(word)].map(containing));
  const found = homePlaces(arenas).filter(({ kind, spellings }) =>
    tests.length === 0
      ? kind === 'prefecture'
      : tests.every(either => either.some(test => spellings.some(test))),
  );
  // "Chiba City" also fits every other city in Chiba.
  const whole = words.join('');
  const exact = found.filter(({ spellings }) =>
    spellings.some(({ folded }) => folded === whole),
  );
  return union(exact, found);
}

const POSTCODE = /^〒?\d{7}/;

/** The city, or else the prefecture, that an address is in. It is where the map opens, and never a home itself. */
export function areaAround(
  arenas: Arenas,
  address: string,
): HomePlace | undefined {
  const words = wordsOf(address.slice(0, MAX_QUERY_LENGTH));
  const parts = [words.join('').replace(POSTCODE, ''), ...words];
  const areaStarting = (part: string) =>
    areasOf(arenas).findLast(({ addressStarts }) =>
      addressStarts.some(start => part.startsWith(start)),
    );
  return (
    // The earliest part decides: many cities have a 中央区.
    parts.map(areaStarting).find(Boolean) ??
    // Only as a whole word: Sagamihara is not in Saga. And Chiba means the prefecture.
    areasOf(arenas).find(({ short }) => words.includes(fold(short.nameEn)))
  );
}

/** The label is the Japanese name, so that it can be shown in either language later. */
export const homeAt = ({ name, lat, lon }: HomePlace): Home => ({
  label: name,
  lat,
  lon,
});

export const homeName = (home: Home, arenas: Arenas, language: Language) =>
  inLanguage(
    language,
    home.label,
    homePlaces(arenas).find(({ name }) => name === home.label)?.nameEn,
  );
