import { chunk } from 'es-toolkit/array/chunk';

import { openDatabase, type Database } from '@/device/files/database';
import { logbookOf } from '@/rules/records/logbookChange';
import {
  TABLE_NAMES,
  type Logbook,
  type LogbookChange,
  type TableName,
} from '@/type/logbook';
import { byId } from '@/utils/collections';

import { migrate } from './migrations';

// Rows cross to SQLite many to a JSON text: a call per row would cost a second for a few thousand.

/** Keeps a large import's texts small. */
const ROWS_PER_CALL = 100;

let database: Database | undefined;

async function opened(): Promise<Database> {
  database ??= await openDatabase();
  return database;
}

export async function readLogbook(): Promise<Logbook> {
  const source = await opened();
  await migrate(source);
  const columns = TABLE_NAMES.map(
    name => `(SELECT group_concat(body) FROM ${name}) AS ${name}`,
  );
  const tables = await source.getFirstAsync<Record<TableName, string | null>>(
    `SELECT ${columns.join(', ')}`,
  );
  if (!tables) {
    throw new Error('The database returned no tables.');
  }
  return logbookOf(name => byId(JSON.parse(`[${tables[name] ?? ''}]`)));
}

/** Callers take turns: a second transaction would join the first. */
export async function writeChange({ remove, put }: LogbookChange) {
  const target = await opened();
  await target.withTransactionAsync(async () => {
    for (const name of TABLE_NAMES) {
      if (remove?.[name]?.length) {
        await target.runAsync(
          `DELETE FROM ${name} WHERE id IN (SELECT value FROM json_each(?))`,
          JSON.stringify(remove[name]),
        );
      }
      for (const rows of chunk<object>(put?.[name] ?? [], ROWS_PER_CALL)) {
        await target.runAsync(
          `INSERT OR REPLACE INTO ${name} SELECT value ->> 'id', value FROM json_each(?)`,
          JSON.stringify(rows),
        );
      }
    }
  });
}
