import {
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
  const isTaken = (id: string) =>
    [records, plans, drafts, made].some(rows => rows.has(id));
  for (const { id, notes, form } of incoming) {
    const rest = notesBeyond(notes, holdersOf(form));
    if (rest) {
      // Counted on from the export's time, so that another phone's merge gives other ids.
      let serial = Date.parse(exportedAt);
      while (isTaken(leftOverId(id, serial))) {
        serial += 1;
      }
      made.set(leftOverId(id, serial), {
        id: leftOverId(id, serial),
        origin: 'merge',
        form: { ...form, ...rest, companionText: '' },
        updatedAt: exportedAt,
      });
    }
  }
  return [...made.values()];
}

/** The id of the row that a left-over draft was split from. */
export const leftOverSource = (id: string): string => id.replace(/\+\d+$/, '');

const leftOverId = (id: string, serial: number) =>
  `${leftOverSource(id).slice(0, 150)}+${serial}`;
