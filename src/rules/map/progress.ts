import { REGIONS, type Arena, type Region } from '@contract/content';

import type { Catalog } from '@/rules/content/catalog';
import { recordsByArena } from '@/rules/records/records';
import type { Logbook } from '@/type/logbook';
import { memoized } from '@/utils/collections';

/** Arenas to collect, and those of them that the fan has a record at. */
export type Tally = { arenas: Arena[]; visited: Arena[] };

export type Progress = Tally & { regions: (Tally & { region: Region })[] };

const progressIn = memoized((catalog: Catalog) => {
  const arenas = [...catalog.arenas.values()].filter(
    arena => arena.region !== null,
  );
  return memoized((records: Logbook['records']): Progress => {
    const visits = recordsByArena(records);
    const visited = arenas.filter(arena => visits.has(arena.id));
    return {
      arenas,
      visited,
      regions: REGIONS.map(region => ({
        region,
        arenas: arenas.filter(arena => arena.region === region),
        visited: visited.filter(arena => arena.region === region),
      })),
    };
  });
});

/** Counts the content's arenas in Japan: typed, overseas and withdrawn ones are outside it. */
export const progressOf = (
  catalog: Catalog,
  records: Logbook['records'],
): Progress => progressIn(catalog)(records);
