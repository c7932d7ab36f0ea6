import { isCorruption, type Database } from '@/device/files/database';
import { TABLE_NAMES, type TableName } from '@/type/logbook';
import { logError } from '@/utils/logger';

import type { StoredRow } from './reader';

// Reads what is left in a database file whose own structure is damaged.

/** A table is given up after this many unreadable row numbers in a row. */
const MAX_MISSES = 1000;

/** Any other failure may pass, so it must not be taken for damage. */
function ifCorrupt(error: unknown): 'corrupt' {
  if (!isCorruption(error)) {
    throw error;
  }
  logError('database.corrupt', error);
  return 'corrupt';
}

export async function isSound(database: Database): Promise<boolean> {
  const verdict = await database
    .getFirstAsync<{ quick_check: string }>('PRAGMA quick_check(1)')
    .then(row => row?.quick_check, ifCorrupt);
  return verdict === 'ok';
}

/** One row at a time, so that a damaged page costs only its own rows. */
async function salvageTable(database: Database, table: TableName) {
  const rows: StoredRow[] = [];
  let next = 1;
  let misses = 0;
  while (misses < MAX_MISSES) {
    const row = await database
      .getFirstAsync<{ rowid: number; id: unknown; body: unknown }>(
        `SELECT rowid, id, body FROM ${table} WHERE rowid >= ? ORDER BY rowid LIMIT 1`,
        next,
      )
      .catch(ifCorrupt);
    if (row === null) {
      break;
    }
    if (row === 'corrupt' || row.rowid < next) {
      misses += 1;
      next += 1;
    } else {
      rows.push({ table, id: String(row.id), body: String(row.body) });
      misses = 0;
      next = row.rowid + 1;
    }
    // A damaged row number can be too large to count on from.
    if (!Number.isSafeInteger(next)) {
      break;
    }
  }
  return rows;
}

export async function salvageRows(database: Database): Promise<StoredRow[]> {
  // Without it, SQLite reads nothing from a file that was cut short.
  await database.execAsync('PRAGMA writable_schema = ON').catch(ifCorrupt);
  const tables = await database
    .getAllAsync<{ name: string }>(
      'SELECT name FROM pragma_table_list WHERE ncol = 2',
    )
    .catch(ifCorrupt);
  const salvaged: StoredRow[][] = [];
  for (const table of TABLE_NAMES) {
    if (tables !== 'corrupt' && tables.some(({ name }) => name === table)) {
      salvaged.push(await salvageTable(database, table));
    }
  }
  return salvaged.flat();
}
