import { newId } from '@/device/system/ids';
import { planBatch, type Batch } from '@/rules/records/recordMany';
import type { GameRecord } from '@/type/logbook';

import { firstCards } from './cards';
import { useContent } from './content';
import { changeLogbook } from './logbook';

export type BatchResult = {
  created: GameRecord[];
  skipped: number;
  /** How many games were given no arena, and so no record. */
  withoutArena: number;
};

/** Records the games in one transaction. */
export async function recordGames(batch: Batch): Promise<BatchResult> {
  let result: BatchResult = { created: [], skipped: 0, withoutArena: 0 };
  await changeLogbook(({ records }) => {
    const { catalog } = useContent.getState();
    const { ready, needArena, skipped } = planBatch(batch, catalog, records);
    const now = new Date().toISOString();
    const created = ready.map(fields => ({
      ...fields,
      id: newId(),
      createdAt: now,
      updatedAt: now,
    }));
    result = { created, skipped, withoutArena: needArena.length };
    return { put: { records: created, cards: firstCards(created) } };
  });
  return result;
}

/** Takes the records back, but for those that the fan has worked on since. Gives how many stay. */
export async function undoRecordGames(created: GameRecord[]): Promise<number> {
  let kept = 0;
  await changeLogbook(({ records, drafts, cards }) => {
    const present = created.filter(({ id }) => records.has(id));
    const untouched = present.filter(
      ({ id, updatedAt }) =>
        records.get(id)?.updatedAt === updatedAt &&
        !drafts.has(id) &&
        (cards.get(id)?.updatedAt ?? updatedAt) === updatedAt,
    );
    kept = present.length - untouched.length;
    const ids = untouched.map(({ id }) => id);
    return { remove: { records: ids, cards: ids } };
  });
  return kept;
}
