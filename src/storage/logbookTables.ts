import { chunk } from 'es-toolkit/array/chunk';
import pLimit from 'p-limit';
import { z } from 'zod';

import {
  inTransaction,
  openDatabase,
  type Database,
} from '@/device/files/database';
import { listFiles } from '@/device/files/files';
import { isEmptyChange } from '@/rules/records/logbookChange';
import {
  PHOTO_FOLDER,
  TABLE_NAMES,
  type Logbook,
  type LogbookChange,
} from '@/type/logbook';
import { logged } from '@/utils/logger';

import { damageTo, sortOutRows } from './damage';
import { migrate } from './migrations';
import type { StoredRow } from './reader';
import { isSound, salvageRows } from './salvage';
import { storedValue } from './storedValue';

/** Rows cross to SQLite many to a JSON text: a call per row would cost a second for a few thousand. */
const ROWS_PER_CALL = 100;

/** Which database file is in use. A damaged file is left as it is, and the next number takes over. */
const fileNumber = storedValue('database-file', z.int().positive(), 1);

async function openFile(number: number, damaged?: Database): Promise<Database> {
  const file = await openDatabase(
    number === 1 ? 'logbook.db' : `logbook-${number}.db`,
  );
  if (!(await isSound(file))) {
    return openFile(number + 1, file);
  }
  await migrate(file, async () => {
    for (const { table, id, body } of damaged
      ? await salvageRows(damaged)
      : []) {
      await file.runAsync(
        `INSERT OR REPLACE INTO ${table} VALUES (?, ?)`,
        id,
        body,
      );
    }
    // Photos beside a new database mean that an earlier one was emptied.
    const files = await listFiles(PHOTO_FOLDER);
    if (damaged || files.length > 0) {
      const damage = [{ ...damageTo('database'), files }];
      await writeRows(file, { put: { damage } });
    }
  });
  if (damaged) {
    await fileNumber.write(number).catch(logged('database.number'));
  }
  return file;
}

let database: Database | undefined;

/** What the launch could not write back yet. The next write does it first, so that it overwrites no damaged row. */
let unsavedRepair: LogbookChange = {};

const inTurn = pLimit(1);

/** One at a time: a second transaction would join the first. */
const withDatabase = <Value>(work: (file: Database) => Promise<Value>) =>
  inTurn(async () => {
    database ??= await openFile(await fileNumber.read());
    return work(database);
  });

export async function readLogbook(): Promise<Logbook> {
  const selects = TABLE_NAMES.map(
    name => `SELECT '${name}' AS "table", id, body FROM ${name}`,
  );
  const { logbook, repair } = sortOutRows(
    await withDatabase(file =>
      file.getAllAsync<StoredRow>(selects.join(' UNION ALL ')),
    ),
  );
  unsavedRepair = repair;
  if (!isEmptyChange(repair)) {
    await writeChange({}).catch(logged('logbook.repair'));
  }
  return logbook;
}

/**
 * Clean-up deletes only the photo files listed here: those that the fan has
 * removed, and those written for an edit or import that was never saved.
 */
export const readDisposableFiles = (): Promise<string[]> =>
  withDatabase(async file => {
    const rows = await file.getAllAsync<{ path: string }>(
      'SELECT path FROM disposableFiles',
    );
    return rows.map(({ path }) => path);
  });

export type FileChange = {
  disposable?: string[];
  /** Taken into use or deleted, and so no longer disposable. */
  settled?: string[];
};

export const writeChange = (
  change: LogbookChange,
  { disposable, settled }: FileChange = {},
): Promise<void> =>
  withDatabase(async file => {
    await inTransaction(file, async () => {
      await writeRows(file, unsavedRepair);
      await writeRows(file, change);
      await runOver(
        file,
        'INSERT OR IGNORE INTO disposableFiles SELECT value FROM json_each(?)',
        disposable,
      );
      await runOver(
        file,
        'DELETE FROM disposableFiles WHERE path IN (SELECT value FROM json_each(?))',
        settled,
      );
    });
    unsavedRepair = {};
  });

async function writeRows(file: Database, { remove, put }: LogbookChange) {
  for (const name of TABLE_NAMES) {
    await runOver(
      file,
      `DELETE FROM ${name} WHERE id IN (SELECT value FROM json_each(?))`,
      remove?.[name],
    );
    await runOver(
      file,
      `INSERT OR REPLACE INTO ${name} SELECT value ->> 'id', value FROM json_each(?)`,
      put?.[name],
    );
  }
}

async function runOver(
  file: Database,
  statement: string,
  items: unknown[] = [],
) {
  for (const some of chunk(items, ROWS_PER_CALL)) {
    await file.runAsync(statement, JSON.stringify(some));
  }
}
