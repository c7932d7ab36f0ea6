import { memoize } from 'es-toolkit/function/memoize';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import { z } from 'zod';

import { BackupError } from '@/rules/backup/backupError';
import { formOf } from '@/rules/records/recordForm';
import {
  BACKUP_VERSION,
  manifestHeadSchema,
  manifestSchema,
  type Manifest,
} from '@/type/backup';
import {
  TABLE_NAMES,
  tableSchemas,
  type Draft,
  type Logbook,
  type LogbookChange,
  type Row,
  type TableName,
} from '@/type/logbook';
import { logError } from '@/utils/logger';

// Rows, settings and backups are all read here, through the schemas in `type/`.
// A schema's defaults are the upgrade: they fill in what an older version did not store.

/** What replaces a damaged field that has no default. A merge prefers any real value to these. */
const standIns = (): Record<string, unknown> => ({
  createdAt: new Date().toISOString(),
  sharedAt: new Date().toISOString(),
  updatedAt: new Date(0).toISOString(),
  origin: 'editor',
  scheduleGameId: null,
  favouriteSide: null,
  scoreTyped: true,
  arenaChosen: true,
  companions: [],
  memo: '',
  photos: [],
});

/** The fields without the bad ones. A list loses only its bad items. */
function withoutFaults(
  fields: Record<string, unknown>,
  { issues }: z.ZodError,
): Record<string, unknown> {
  const mended = { ...fields };
  for (const { path } of issues) {
    const name = String(path[0]);
    const value = fields[name];
    const isBad = (at: number) =>
      issues.some(issue => issue.path[0] === name && issue.path[1] === at);
    mended[name] =
      Array.isArray(value) && path.length > 1
        ? value.filter((_item, at) => !isBad(at))
        : standIns()[name];
  }
  return mended;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    logError('reader.json', error);
    return undefined;
  }
}

/** A damaged text still has a value if only fields that it can do without are bad. */
export type Reading<Value> = { value: Value | undefined; damaged: boolean };

export function readStored<Value>(
  text: string,
  schema: z.ZodType<Value>,
): Reading<Value> {
  const json = parseJson(text);
  const { data, error } = schema.safeParse(json);
  if (!error) {
    return { value: data, damaged: false };
  }
  logError('reader.schema', error);
  const mended = isPlainObject(json) ? withoutFaults(json, error) : json;
  return { value: schema.safeParse(mended).data, damaged: true };
}

/** A row as SQLite holds it. */
export type StoredRow = { table: TableName; id: string; body: string };

/** A launch checks every row, and a compiled schema is several times faster. */
const rowSchema = memoize((table: TableName) => z.compile(tableSchemas[table]));

export function readRow({
  table,
  id,
  body,
}: StoredRow): Reading<Row<TableName>> {
  const reading = readStored<Row<TableName>>(body, rowSchema(table));
  // A row that is stored under another id could never be replaced or deleted.
  return reading.value?.id === id ? reading : { ...reading, damaged: true };
}

/**
 * The first release stored an unsaved edit without its base. Only an import or damage can
 * have changed the record's words and photos since, so without those the record is the base.
 */
export function upgradedDrafts({
  drafts,
  records,
  imports,
  damage,
}: Logbook): Draft[] {
  return [...drafts.values()].flatMap(draft => {
    const record = records.get(draft.id);
    if (!record || draft.base || imports.size + damage.size > 0) {
      return [];
    }
    const { memo, companions, photos } = record;
    const game =
      record.updatedAt > draft.updatedAt ? draft.form : formOf(record);
    return { ...draft, base: { ...game, memo, companions, photos } };
  });
}

/** The change with its rows as they will be read back. It throws for a row that would not be. */
export const checkedChange = ({
  remove,
  put,
}: LogbookChange): LogbookChange => ({
  remove,
  put: Object.fromEntries(
    TABLE_NAMES.filter(name => put?.[name]).map(name => [
      name,
      put?.[name]?.map(row => tableSchemas[name].parse(row)),
    ]),
  ),
});

/** A backup is never mended: the fan still has the file, so a fault refuses it by name. */
export function readManifest(bytes: Uint8Array): Manifest {
  const json = parseJson(decodeUtf8(bytes));
  if (json === undefined) {
    throw new BackupError('notJson');
  }
  const head = manifestHeadSchema.safeParse(json);
  if (!head.success) {
    const [field = 'format'] = head.error.issues[0]?.path ?? [];
    throw field === 'format'
      ? new BackupError('foreign')
      : badField(head.error);
  }
  if (head.data.version > BACKUP_VERSION) {
    throw new BackupError('newerVersion');
  }
  const { data, error } = manifestSchema.safeParse(json);
  if (error) {
    throw badField(error);
  }
  return data;
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new BackupError('notUtf8', '', error);
  }
}

/** Names the first bad field, as `records[3].homeScore`. */
function badField({ issues }: z.ZodError): BackupError {
  const steps = (issues[0]?.path ?? []).map(step =>
    typeof step === 'number' ? `[${step}]` : `.${String(step)}`,
  );
  return new BackupError('badField', steps.join('').slice(1));
}
