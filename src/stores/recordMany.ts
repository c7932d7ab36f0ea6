import { newId } from '@/device/system/ids';
import { planBatch, type Batch } from '@/rules/records/recordMany';
import type { GameRecord } from '@/type/logbook';

import { firstCards } from './cards';
import { useContent } from './content';
import { changeWithUndo, useLogbook, type Undo } from './logbook';

export type BatchResult = {
  created: GameRecord[];
  skipped: number;
  /** How many games were given no arena, and so no record. */
  withoutArena: number;
};

const undoByBatch = new WeakMap<GameRecord[], Undo>();

/** Records the games in one transaction. */
export async function recordGames(batch: Batch): Promise<BatchResult> {
  let result: BatchResult = { created: [], skipped: 0, withoutArena: 0 };
  const undo = await changeWithUndo(({ records }) => {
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
  undoByBatch.set(result.created, undo);
  return result;
}

/** Takes a batch's `created` records back, but for those that the fan has worked on since. Gives how many stay. */
export async function undoRecordGames(created: GameRecord[]): Promise<number> {
  await undoByBatch.get(created)?.();
  const { records } = useLogbook.getState();
  return created.filter(({ id }) => records.has(id)).length;
}
