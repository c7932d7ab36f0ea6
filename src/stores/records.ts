import { dequal } from 'dequal/lite';

import { followContent, relinked } from '@/rules/records/followContent';
import { withoutSide } from '@/rules/records/records';
import { sideOf } from '@/rules/records/result';
import type { RecordFields } from '@/rules/records/validateRecord';
import type { GameRecord, Logbook, LogbookChange } from '@/type/logbook';

import { firstCards } from './cards';
import { useContent } from './content';
import { changeLogbook, changeWithUndo, type Undo } from './logbook';
import { assertPhotosAllowed } from './photoLimit';

const edited = (record: Omit<GameRecord, 'updatedAt'>): GameRecord =>
  followContent(
    { ...record, updatedAt: new Date().toISOString() },
    useContent.getState().catalog,
  );

function savingChange(
  logbook: Logbook,
  id: string,
  fields: RecordFields,
): LogbookChange {
  assertPhotosAllowed(id, fields.photos, logbook);
  const saved = logbook.records.get(id);
  const createdAt = saved?.createdAt ?? new Date().toISOString();
  const record = edited({ ...fields, id, createdAt });
  // A save that changes nothing is no edit, so it must not win a merge.
  const isUnchanged =
    saved && dequal(record, { ...edited(saved), updatedAt: record.updatedAt });
  const records = isUnchanged ? [] : [record];
  return {
    put: {
      records,
      cards: saved || logbook.cards.has(id) ? [] : firstCards(records),
    },
    remove: { drafts: [id], plans: [id] },
  };
}

/** Creates or replaces the record with this id, and drops its draft and its plan. */
export const saveRecord = (id: string, fields: RecordFields): Promise<void> =>
  changeLogbook(logbook => savingChange(logbook, id, fields));

export const saveRecordWithUndo = (
  id: string,
  fields: RecordFields,
): Promise<Undo> =>
  changeWithUndo(logbook => savingChange(logbook, id, fields));

export const amendRecord = (
  id: string,
  amend: (record: GameRecord) => GameRecord,
): Promise<void> =>
  changeLogbook(logbook => {
    const record = logbook.records.get(id);
    if (!record) {
      return {};
    }
    const amended = amend(record);
    assertPhotosAllowed(id, amended.photos, logbook);
    return { put: { records: [edited(amended)] } };
  });

/** Replaces a typed arena or team in every record that names it. */
export const relinkTypedName = (
  kind: 'arena' | 'team',
  typedId: string,
  id: string,
): Promise<void> =>
  changeLogbook(({ records }) => ({
    put: {
      records: [...records.values()].flatMap(record => {
        const changed = relinked(record, (named, namedId) =>
          named === kind && namedId === typedId ? id : namedId,
        );
        return dequal(changed, record) ? [] : edited(changed);
      }),
    },
  }));

/** Gives that team's side to its games that were recorded without one. It is no edit of theirs, so `updatedAt` stays. */
export const cheerFor = (teamId: string): Promise<void> =>
  changeLogbook(({ records }) => ({
    put: {
      records: withoutSide(records, teamId).map(record => ({
        ...record,
        favouriteSide: sideOf(record, teamId),
      })),
    },
  }));

/** Links stay: their handles are the only way to revoke a public card. */
export const deleteRecords = (ids: string[]): Promise<Undo> =>
  changeWithUndo(() => ({ remove: { records: ids, drafts: ids, cards: ids } }));

export const deleteDraft = (id: string): Promise<Undo> =>
  changeWithUndo(() => ({ remove: { drafts: [id] } }));
