import { dequal } from 'dequal/lite';

import type { Catalog } from '@/rules/content/catalog';
import {
  knownArenaSchema,
  knownTeamSchema,
  TABLE_NAMES,
  type Logbook,
  type LogbookChange,
  type Photo,
  type Row,
  type TableName,
} from '@/type/logbook';

import { NO_NOTES } from './combineNotes';

/** Builds a logbook table by table. */
const logbookOf = (
  tableOf: <Name extends TableName>(
    name: Name,
  ) => ReadonlyMap<string, Row<Name>>,
): Logbook =>
  Object.fromEntries(TABLE_NAMES.map(name => [name, tableOf(name)])) as Logbook;

export const EMPTY_LOGBOOK = logbookOf(() => new Map());

export const isEmptyChange = ({ put = {}, remove = {} }: LogbookChange) =>
  TABLE_NAMES.every(name => !put[name]?.length && !remove[name]?.length);

export function applyChange(logbook: Logbook, change: LogbookChange): Logbook {
  return logbookOf(<Name extends TableName>(name: Name) => {
    const before: ReadonlyMap<string, Row<Name>> = logbook[name];
    const removed = change.remove?.[name] ?? [];
    const rows: Row<Name>[] = change.put?.[name] ?? [];
    if (removed.length + rows.length === 0) {
      return before;
    }
    const after = new Map(before);
    removed.forEach(id => after.delete(id));
    rows.forEach(row => after.set(row.id, row));
    return after;
  });
}

/** The tables whose rows hold photos. */
const PHOTO_TABLES = ['records', 'drafts', 'plans'] as const;

const photosOfRow = (row: Row<(typeof PHOTO_TABLES)[number]>): Photo[] =>
  'form' in row ? row.form.photos : row.photos;

export const photosIn = (logbook: Logbook): Photo[] =>
  PHOTO_TABLES.flatMap(name =>
    [...logbook[name].values()].flatMap(photosOfRow),
  );

const idsTouchedBy = ({ put, remove }: LogbookChange, name: TableName) => [
  ...new Set([
    ...(remove?.[name] ?? []),
    ...(put?.[name] ?? []).map(row => row.id),
  ]),
];

/** The photos of the rows that a change replaces or removes. Some may still be in use. */
export const photosTouchedBy = (
  logbook: Logbook,
  change: LogbookChange,
): Photo[] =>
  PHOTO_TABLES.flatMap(name =>
    idsTouchedBy(change, name).flatMap(id => {
      const row = logbook[name].get(id);
      return row ? photosOfRow(row) : [];
    }),
  );

/** A change that has been stored, with the logbook on either side of it. */
export type AppliedChange = {
  before: Logbook;
  change: LogbookChange;
  after: Logbook;
};

/** Links and names are never taken back: a link's handle is the only way to revoke its card. */
const UNDOABLE_TABLES = [...PHOTO_TABLES, 'cards', 'badges'] as const;

/** What an edit or a merge changes in a row, and a sync or a stamp does not. */
const FAN_FIELDS = ['updatedAt', 'form', 'caption', ...Object.keys(NO_NOTES)];

type AnyRow = Record<string, unknown> | undefined;

const hasSameEdits = (row: AnyRow, other: AnyRow) =>
  FAN_FIELDS.every(field => dequal(row?.[field], other?.[field]));

/** Takes a change back, except for a game to which an edit or a merge has added since. */
export function undoChange(
  { before, change, after }: AppliedChange,
  current: Logbook,
): LogbookChange {
  const games = new Set([
    ...idsTouchedBy(change, 'records'),
    ...idsTouchedBy(change, 'plans'),
  ]);
  // A record or plan goes and returns together with its draft and card.
  const isUnedited = (id: string, table: TableName) =>
    (games.has(id) ? UNDOABLE_TABLES : [table]).every(name =>
      hasSameEdits(current[name].get(id), after[name].get(id)),
    );
  const unedited = UNDOABLE_TABLES.map(name => ({
    name,
    ids: idsTouchedBy(change, name).filter(id => isUnedited(id, name)),
  }));
  return {
    remove: Object.fromEntries(unedited.map(({ name, ids }) => [name, ids])),
    put: Object.fromEntries(
      unedited.map(({ name, ids }) => [
        name,
        ids.flatMap<object>(id => before[name].get(id) ?? []),
      ]),
    ),
  };
}

function changedCopies<Known>(
  ids: (string | null)[],
  published: ReadonlyMap<string, unknown>,
  kept: ReadonlyMap<string, Known>,
  copy: (source: unknown) => Known,
): Known[] {
  return [...new Set(ids)].flatMap(id => {
    if (id === null || !published.has(id)) {
      return [];
    }
    const current = copy(published.get(id));
    return dequal(current, kept.get(id)) ? [] : [current];
  });
}

type Naming = Record<'arenaId' | 'homeTeamId' | 'awayTeamId', string | null>;

/** The teams and arenas of these rows that the logbook has no current copy of. */
export function namesToKeep(
  rows: Naming[],
  logbook: Logbook,
  catalog: Catalog,
) {
  return {
    teams: changedCopies(
      rows.flatMap(row => [row.homeTeamId, row.awayTeamId]),
      catalog.teams,
      logbook.teams,
      knownTeamSchema.parse,
    ),
    arenas: changedCopies(
      rows.map(row => row.arenaId),
      catalog.arenas,
      logbook.arenas,
      knownArenaSchema.parse,
    ),
  };
}

/** Adds the names that the change's rows refer to, so that they outlive the content. */
export function withNames(
  change: LogbookChange,
  logbook: Logbook,
  catalog: Catalog,
): LogbookChange {
  const {
    records = [],
    drafts = [],
    plans = [],
    teams = [],
    arenas = [],
  } = change.put ?? {};
  const names = namesToKeep(
    [...records, ...[...drafts, ...plans].map(({ form }) => form)],
    applyChange(logbook, {
      remove: { teams: change.remove?.teams, arenas: change.remove?.arenas },
      put: { teams, arenas },
    }),
    catalog,
  );
  return {
    ...change,
    put: {
      ...change.put,
      teams: [...teams, ...names.teams],
      arenas: [...arenas, ...names.arenas],
    },
  };
}
