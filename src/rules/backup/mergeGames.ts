import { dequal } from 'dequal/lite';

import type { Catalog } from '@/rules/content/catalog';
import {
  holdsText,
  NO_NOTES,
  notesBeyond,
  SEPARATORS,
  type Notes,
} from '@/rules/records/combineNotes';
import { followContent } from '@/rules/records/followContent';
import { withPlansRecorded } from '@/rules/records/planChange';
import { formOf } from '@/rules/records/recordForm';
import type { Manifest } from '@/type/backup';
import type { Card } from '@/type/card';
import type {
  Draft,
  GameRecord,
  Logbook,
  LogbookChange,
  RecordForm,
} from '@/type/logbook';
import { byId } from '@/utils/collections';

import {
  combineCards,
  combineDrafts,
  combineForms,
  combineRecords,
  isLater,
} from './combineRows';
import { leftOverDrafts, type Incoming } from './leftOvers';
import { indexByGame } from './pairGames';

function mergedTable<Row extends { id: string }>(
  table: ReadonlyMap<string, Row>,
  rows: Row[],
  combine: (own: Row, other: Row) => Row,
): Map<string, Row> {
  const merged = new Map(table);
  for (const row of rows) {
    const own = merged.get(row.id);
    merged.set(row.id, own ? combine(own, row) : row);
  }
  return merged;
}

/** A draft whose record is gone must remove nothing from another record that takes its id. */
const withoutBase = ({ base, ...draft }: Draft): Draft => draft;

function mergedDrafts(
  logbook: Logbook,
  fileDrafts: Draft[],
  records: Logbook['records'],
  savedForm: (id: string) => RecordForm | undefined,
): Map<string, Draft> {
  const gainsLesserRecord = ({ id, base }: Draft) =>
    base &&
    !logbook.records.has(id) &&
    !logbook.plans.has(id) &&
    notesBeyond(base, [savedForm(id) ?? base]);
  const own = [...logbook.drafts.values()].map(draft =>
    gainsLesserRecord(draft) ? withoutBase(draft) : draft,
  );
  // A draft older than its record on this phone may have been saved since, so only its notes are kept.
  const isCurrent = ({ id, updatedAt }: Draft) => {
    const saved = (records.has(id) ? logbook.records : logbook.plans).get(id);
    return !saved || isLater(updatedAt, saved.updatedAt);
  };
  // This phone may be the one that a left-over draft came from.
  const recordsOf = indexByGame([...logbook.records.values()]);
  const isNeeded = ({ origin, form }: Draft) =>
    origin !== 'merge' || notesBeyond(form, recordsOf(form)) !== null;
  return mergedTable(
    byId(own),
    fileDrafts.filter(isCurrent).filter(isNeeded),
    combineDrafts,
  );
}

/** Drops the base of each draft that has no record, before `withOwnIds` can give a record its id. */
export function withoutStaleBases(manifest: Manifest): Manifest {
  const saved = byId([...manifest.records, ...manifest.plans]);
  return {
    ...manifest,
    drafts: manifest.drafts.map(draft =>
      saved.has(draft.id) ? draft : withoutBase(draft),
    ),
  };
}

/** Merges the records, plans, drafts and cards of a manifest that has been through `withOwnIds`. */
export function mergeGames(
  logbook: Logbook,
  file: Manifest,
  catalog: Catalog,
): LogbookChange {
  const follow = (record: GameRecord) => followContent(record, catalog);
  const records = mergedTable(logbook.records, file.records, (own, other) =>
    follow(combineRecords(follow(own), follow(other))),
  );
  const plans = mergedTable(logbook.plans, file.plans, combineForms);
  const savedForm = (id: string) => {
    const record = records.get(id);
    return record ? formOf(record) : plans.get(id)?.form;
  };

  const inFile = byId(file.records);
  const drafts = mergedDrafts(logbook, file.drafts, records, savedForm);

  const isUntouched = ({ id, updatedAt }: Card) =>
    [logbook.records, inFile].some(
      rows => rows.get(id)?.createdAt === updatedAt,
    );
  const cards = mergedTable(logbook.cards, file.cards, (own, other) =>
    combineCards(own, other, isUntouched),
  );

  const beyond = (
    id: string,
    notes: Notes | null,
    form?: RecordForm,
  ): Incoming[] =>
    notes && form && notesBeyond(notes, [form]) ? [{ id, notes, form }] : [];
  const incoming = [
    ...file.records.flatMap(record =>
      beyond(record.id, record, savedForm(record.id)),
    ),
    ...file.plans.flatMap(({ id, form }) =>
      beyond(id, form, plans.get(id)?.form),
    ),
    ...file.cards
      .filter(
        ({ id, caption }) =>
          !holdsText(cards.get(id)?.caption ?? '', caption, SEPARATORS.line),
      )
      .flatMap(({ id, caption }) =>
        beyond(id, { ...NO_NOTES, memo: caption }, savedForm(id)),
      ),
    ...file.drafts.flatMap(({ id, form, base }) => {
      const kept = drafts.get(id)?.form;
      const unsaved = notesBeyond(form, [base ?? NO_NOTES, kept ?? NO_NOTES]);
      return beyond(id, unsaved, savedForm(id) ?? kept);
    }),
  ];

  const changed = <Row extends { id: string }>(
    merged: Map<string, Row>,
    before: ReadonlyMap<string, Row>,
  ) => [...merged.values()].filter(row => !dequal(row, before.get(row.id)));
  const put = {
    records: changed(records, logbook.records),
    plans: changed(plans, logbook.plans),
    cards: changed(cards, logbook.cards),
    drafts: [
      ...changed(drafts, logbook.drafts),
      ...leftOverDrafts(incoming, { records, plans, drafts }, file.exportedAt),
    ],
  };
  return withPlansRecorded({ put }, logbook, catalog);
}
