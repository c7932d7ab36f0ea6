import { REGIONS, type Arena, type Region } from '@contract/content';

import type { Catalog } from '@/rules/content/catalog';
import { PREFECTURES } from '@/rules/content/prefectures';
import { groupBy, memoized } from '@/utils/collections';

import { searchByName, wordsOf } from './search';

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

/** Every arena under its region's heading or, for a search, the best matches first. */
export function arenaRows(catalog: Catalog, query: string): (Area | Arena)[] {
  const { rows, arenas } = northToSouth(catalog);
  return wordsOf(query).length > 0 ? searchByName(arenas, query) : rows;
}
