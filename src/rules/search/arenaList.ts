import { REGIONS, type Arena, type Region } from '@contract/content';

import type { Catalog } from '@/rules/content/catalog';
import { PREFECTURES } from '@/rules/content/prefectures';
import { groupBy, memoized } from '@/utils/collections';

import { containing, fold, spellingOf } from './search';
import { searchArenas, type Found } from './searchByName';

export type Area = Region | 'abroad';

const AREAS: Area[] = [...REGIONS, 'abroad'];

const prefectureNumber = (arena: Arena) =>
  PREFECTURES.findIndex(({ name }) => name === arena.prefecture);

const northToSouth = memoized((catalog: Catalog) => {
  const arenas = [...catalog.arenas.values()].sort(
    (first, second) => prefectureNumber(first) - prefectureNumber(second),
  );
  const byArea = groupBy(arenas, arena => arena.region ?? 'abroad');
  const rows = AREAS.flatMap((area): (Area | Arena)[] => {
    const inArea = byArea.get(area);
    return inArea ? [area, ...inArea] : [];
  });
  return { rows, arenas: rows.filter(row => typeof row !== 'string') };
});

const accessOf = memoized((arena: Arena) =>
  [arena.access, arena.accessEn].map(spellingOf),
);

/** Every arena under its region's heading or, for a search, the best matches first. A word that names none may be a station. */
export function findArenaRows(
  catalog: Catalog,
  query: string,
): Found<Area | Arena> {
  const { rows, arenas } = northToSouth(catalog);
  if (fold(query) === '') {
    return { items: rows, nearest: [] };
  }
  const found = searchArenas(arenas, query, catalog);
  if (found.items.length > 0 && found.nearest.length === 0) {
    return found;
  }
  const hasQuery = containing(fold(query));
  const items = arenas.filter(arena => accessOf(arena).some(hasQuery));
  return items.length > 0 ? { items, nearest: [] } : found;
}
