import { union } from 'es-toolkit/array/union';

import { isLocalId } from '@/rules/content/directory';
import type { Logbook } from '@/type/logbook';

import { firstVisits } from './visits';

export type Celebration = { arenaIds: string[]; badgeIds: string[] };

/**
 * The one note to show after the records changed: what is `shown` and still true, and
 * the first visits and badges of the records saved since `lastChangeAt`. What an
 * import, an Undo or a refresh brings is no news.
 */
export function celebrationAfter(
  shown: Celebration | null,
  before: Logbook,
  after: Logbook,
  lastChangeAt: string,
): Celebration | null {
  const saved = [...after.records.values()].filter(
    record =>
      after.imports === before.imports &&
      record !== before.records.get(record.id) &&
      record.updatedAt >= lastChangeAt,
  );
  const newArenas = saved
    .map(record => record.arenaId)
    .filter(id => !isLocalId(id) && !firstVisits(before.records).has(id));
  const newBadges = [...after.badges.keys()].filter(
    id => saved.length > 0 && !before.badges.has(id),
  );
  const arenaIds = union(newArenas, shown?.arenaIds ?? []).filter(id =>
    firstVisits(after.records).has(id),
  );
  const badgeIds = union(newBadges, shown?.badgeIds ?? []).filter(id =>
    after.badges.has(id),
  );
  return arenaIds.length + badgeIds.length > 0 ? { arenaIds, badgeIds } : null;
}
