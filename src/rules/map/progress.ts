import { REGIONS, type Arena, type Region } from '@contract/content';

import type { Catalog } from '@/rules/content/catalog';
import { recordsByArena } from '@/rules/records/records';
import type { Logbook } from '@/type/logbook';
import { memoized } from '@/utils/collections';

/** Arenas to collect, and those of them that the fan has a record at. */
export type Tally = { arenas: Arena[]; visited: Arena[] };

export type Progress = Tally & {
  regions: (Tally & { region: Region })[];
  /** The home arenas of this season's top division. */
  topDivision: Tally;
};

const TOP_DIVISION = 'premier';

const progressIn = memoized((catalog: Catalog) => {
  const arenas = [...catalog.arenas.values()].filter(
    arena => arena.region !== null,
  );
  const isTopHome = ({ homeOf }: Arena) =>
    homeOf.some(id => catalog.teams.get(id)?.league === TOP_DIVISION);
  return memoized((records: Logbook['records']): Progress => {
    const visits = recordsByArena(records);
    const visited = arenas.filter(arena => visits.has(arena.id));
    const tally = (counts: (arena: Arena) => boolean) => ({
      arenas: arenas.filter(counts),
      visited: visited.filter(counts),
    });
    return {
      arenas,
      visited,
      regions: REGIONS.map(region => ({
        region,
        ...tally(arena => arena.region === region),
      })),
      topDivision: tally(isTopHome),
    };
  });
});

/** Counts the content's arenas in Japan: typed, overseas and withdrawn ones are outside it. */
export const progressOf = (
  catalog: Catalog,
  records: Logbook['records'],
): Progress => progressIn(catalog)(records);
