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

/** Builds a logbook table by table. */
export const logbookOf = (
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

export const photosIn = ({ records, drafts }: Logbook): Photo[] => [
  ...[...records.values()].flatMap(record => record.photos),
  ...[...drafts.values()].flatMap(draft => draft.form.photos),
];

/** The photos of the rows that a change replaces or removes. Some may still be in use. */
export function photosTouchedBy(
  { records, drafts }: Logbook,
  { put = {}, remove = {} }: LogbookChange,
): Photo[] {
  const idsIn = (name: 'records' | 'drafts') => [
    ...(remove[name] ?? []),
    ...(put[name] ?? []).map(row => row.id),
  ];
  return [
    ...idsIn('records').flatMap(id => records.get(id)?.photos ?? []),
    ...idsIn('drafts').flatMap(id => drafts.get(id)?.form.photos ?? []),
  ];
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

/** Adds the names that the change's records and drafts refer to, so that they outlive the content. */
export function withNames(
  change: LogbookChange,
  logbook: Logbook,
  catalog: Catalog,
): LogbookChange {
  const {
    records = [],
    drafts = [],
    teams = [],
    arenas = [],
  } = change.put ?? {};
  const names = namesToKeep(
    [...records, ...drafts.map(draft => draft.form)],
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
