import { dequal } from 'dequal/lite';

import type { Catalog } from '@/rules/content/catalog';
import {
  NO_NOTES,
  notesBeyond,
  type Notes,
} from '@/rules/records/combineNotes';
import { followContent } from '@/rules/records/followContent';
import { withPlansRecorded } from '@/rules/records/planChange';
import { plannedForm } from '@/rules/records/plans';
import { formOf } from '@/rules/records/recordForm';
import type { GameKey } from '@/rules/records/records';
import type { Manifest } from '@/type/backup';
import type { Card } from '@/type/card';
import type {
  Draft,
  GameRecord,
  Logbook,
  LogbookChange,
  Plan,
  RecordForm,
} from '@/type/logbook';
import { byId, groupBy } from '@/utils/collections';

import {
  combineCards,
  combineDrafts,
  combineForms,
  combineRecords,
  gameKeys,
  isLater,
} from './combineRows';

/** Finds the rows that are of the same game as a given one. */
function indexByGame<Row extends GameKey>(rows: Row[]) {
  const index = groupBy(
    rows.flatMap(row => gameKeys(row).map(key => ({ key, row }))),
    ({ key }) => key,
  );
  return (game: GameKey): Row[] =>
    gameKeys(game).flatMap(key => index.get(key)?.map(({ row }) => row) ?? []);
}

const gamesOf = (
  records: Iterable<GameRecord>,
  plans: Iterable<Plan>,
  catalog: Catalog,
) => [
  ...[...records].map(record => followContent(record, catalog)),
  ...[...plans].map(plan => ({ ...plannedForm(plan, catalog), id: plan.id })),
];

/** The id on this phone of each game that the file has under another id. */
function pairGames(logbook: Logbook, manifest: Manifest, catalog: Catalog) {
  const own = byId(
    gamesOf(logbook.records.values(), logbook.plans.values(), catalog),
  );
  const inFile = byId(gamesOf(manifest.records, manifest.plans, catalog));
  // Two records of one game in the same logbook were kept on purpose, so each pairs once at most.
  const onlyHere = indexByGame(
    [...own.values()].filter(({ id }) => !inFile.has(id)),
  );
  const ownIds = new Map<string, string>();
  const paired = new Set<string>();
  for (const game of inFile.values()) {
    const free = own.has(game.id)
      ? []
      : onlyHere(game).filter(({ id }) => !paired.has(id));
    const match = free.find(row => !notesBeyond(game, [row])) ?? free[0];
    if (match) {
      ownIds.set(game.id, match.id);
      paired.add(match.id);
    }
  }
  return ownIds;
}

/** The manifest with this phone's id for each game that both have. */
export function withOwnIds(
  logbook: Logbook,
  manifest: Manifest,
  catalog: Catalog,
): Manifest {
  const ownIds = pairGames(logbook, manifest, catalog);
  const ownId = (id: string) => ownIds.get(id) ?? id;
  const renamed = <Row extends { id: string }>(rows: Row[]) =>
    rows.map(row => ({ ...row, id: ownId(row.id) }));
  return {
    ...manifest,
    records: renamed(manifest.records),
    plans: renamed(manifest.plans),
    drafts: renamed(manifest.drafts),
    cards: renamed(manifest.cards),
    links: manifest.links.map(link => ({
      ...link,
      recordId: ownId(link.recordId),
    })),
  };
}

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

/** Notes of the file's, with the form of the game that they belong to. */
type Incoming = { id: string; notes: Notes; form: RecordForm };

/** A draft for each set of notes that the merged rows do not hold in full. */
function leftOverDrafts(
  incoming: Incoming[],
  { records, plans, drafts }: Pick<Logbook, 'records' | 'plans' | 'drafts'>,
  exportedAt: string,
): Draft[] {
  const holdersOf = indexByGame<GameKey & Notes>([
    ...records.values(),
    ...[...plans.values()].map(({ form }) => form),
    // What an edit only copied from its record is dropped on opening, unless the record still has it.
    ...[...drafts.values()].map(({ form, base = NO_NOTES }) => ({
      ...form,
      ...(notesBeyond(form, [base]) ?? NO_NOTES),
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

  // A draft older than its record on this phone may have been saved since, so only its notes are kept.
  const isCurrent = ({ id, updatedAt }: Draft) => {
    const saved = (records.has(id) ? logbook.records : logbook.plans).get(id);
    return !saved || isLater(updatedAt, saved.updatedAt);
  };
  // This phone may be the one that a left-over draft came from.
  const recordsOf = indexByGame([...logbook.records.values()]);
  const isNeeded = ({ origin, form }: Draft) =>
    origin !== 'merge' || notesBeyond(form, recordsOf(form)) !== null;
  const drafts = mergedTable(
    logbook.drafts,
    file.drafts.filter(isCurrent).filter(isNeeded),
    combineDrafts,
  );

  const inFile = byId(file.records);
  const isUntouched = ({ id, updatedAt }: Card) =>
    [logbook.records, inFile].some(
      rows => rows.get(id)?.createdAt === updatedAt,
    );
  const cards = mergedTable(logbook.cards, file.cards, (own, other) =>
    combineCards(own, other, isUntouched),
  );

  const savedForm = (id: string) => {
    const record = records.get(id);
    return record ? formOf(record) : plans.get(id)?.form;
  };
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
