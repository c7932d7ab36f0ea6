import {
  leftOverId,
  notesBeyond,
  unsavedNotes,
  type Notes,
} from '@/rules/records/combineNotes';
import type { GameKey } from '@/rules/records/records';
import type { Draft, Logbook, RecordForm } from '@/type/logbook';

import { indexByGame } from './pairGames';

/** Notes of the file's, with the form of the game that they belong to. */
export type Incoming = { id: string; notes: Notes; form: RecordForm };

/** A draft for each set of notes that the merged rows do not hold in full. */
export function leftOverDrafts(
  incoming: Incoming[],
  { records, plans, drafts }: Pick<Logbook, 'records' | 'plans' | 'drafts'>,
  exportedAt: string,
): Draft[] {
  const holdersOf = indexByGame<GameKey & Notes>([
    ...records.values(),
    ...[...plans.values()].map(({ form }) => form),
    ...[...drafts.values()].map(draft => ({
      ...draft.form,
      ...unsavedNotes(draft),
    })),
  ]);
  const made = new Map<string, Draft>();
  for (const { id: sourceId, notes, form } of incoming) {
    const rest = notesBeyond(notes, holdersOf(form));
    if (rest) {
      const id = leftOverId(sourceId, exportedAt, [
        records,
        plans,
        drafts,
        made,
      ]);
      made.set(id, {
        id,
        origin: 'merge',
        form: { ...form, ...rest, companionText: '' },
        updatedAt: exportedAt,
      });
    }
  }
  return [...made.values()];
}
