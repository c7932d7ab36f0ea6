import type { Arena } from '@contract/content';

import { inLanguage } from '@/rules/content/directory';
import { PREFECTURE_CENTRES } from '@/rules/content/prefectureCentres';
import { placeOf, PREFECTURES } from '@/rules/content/prefectures';
import { fold, searchTextOf, wordsOf } from '@/rules/search/search';
import type { Home, Language } from '@/type/settings';
import { groupBy, memoized } from '@/utils/collections';
import type { Position } from '@/utils/geo';

type Arenas = ReadonlyMap<string, Arena>;

/** Somewhere that a fan can name as home with no network. */
type HomePlace = Position & {
  kind: 'prefecture' | 'city' | 'arena';
  name: string;
  nameEn: string;
  /** Folded, as `addressStarts` are. */
  searchText: string;
  /** How an address in this place can begin. */
  addressStarts: string[];
};

const prefecturePlaces = () =>
  PREFECTURES.flatMap(({ name, nameEn, reading }): HomePlace[] => {
    const centre = PREFECTURE_CENTRES[nameEn];
    const spellings = [name, nameEn, reading].map(fold);
    const searchText = spellings.join('\n');
    return centre
      ? [
          {
            ...centre,
            kind: 'prefecture',
            name,
            nameEn,
            searchText,
            addressStarts: [fold(name)],
          },
        ]
      : [];
  });

/** The content places a city only by its arenas, so the city is put in their middle. */
function cityPlace([name, arenas]: [string, Arena[]]): HomePlace {
  const mean = (axis: keyof Position) =>
    arenas.reduce((sum, arena) => sum + arena[axis], 0) / arenas.length;
  return {
    kind: 'city',
    name,
    nameEn: '',
    lat: mean('lat'),
    lon: mean('lon'),
    searchText: fold(name),
    addressStarts: [name, ...arenas.map(({ city }) => city)].map(fold),
  };
}

const arenaPlace = (arena: Arena): HomePlace => ({
  kind: 'arena',
  name: arena.name,
  nameEn: arena.nameEn,
  lat: arena.lat,
  lon: arena.lon,
  searchText: searchTextOf(arena),
  addressStarts: [],
});

const homePlaces = memoized((arenas: Arenas): HomePlace[] => {
  const all = [...arenas.values()];
  const inCities = all.filter(({ city }) => city !== '');
  return [
    ...prefecturePlaces(),
    ...[...groupBy(inCities, arena => placeOf(arena, 'ja'))].map(cityPlace),
    ...all.map(arenaPlace),
  ];
});

const POSTCODE = /^〒?\d{7}/;

/** The prefectures for no query. An address that names no place alone finds the city and prefecture it is in. */
export function findHomePlaces(arenas: Arenas, query: string): HomePlace[] {
  const places = homePlaces(arenas);
  const words = wordsOf(query);
  if (words.length === 0) {
    return places.filter(({ kind }) => kind === 'prefecture');
  }
  const named = places.filter(({ searchText }) =>
    words.every(word => searchText.includes(word)),
  );
  const parts = [words.join('').replace(POSTCODE, ''), ...words];
  const around = places.filter(
    ({ nameEn, addressStarts }) =>
      // Only as a whole word: Sagamihara is not in Saga.
      words.includes(fold(nameEn)) ||
      addressStarts.some(start => parts.some(part => part.startsWith(start))),
  );
  // A city says more than its prefecture does.
  return named.length > 0 ? named : around.reverse();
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
    [...PREFECTURES, ...arenas.values()].find(({ name }) => name === home.label)
      ?.nameEn,
  );
