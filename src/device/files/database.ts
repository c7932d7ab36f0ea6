import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { acquireTabLock } from '@/device/system/tabLock';
import { logged } from '@/utils/logger';

/** The part of expo-sqlite that works alike on phones and in the browser. */
export type Database = Pick<
  SQLiteDatabase,
  'execAsync' | 'runAsync' | 'getFirstAsync' | 'getAllAsync'
>;

export async function openDatabase(name: string): Promise<Database> {
  await acquireTabLock();
  return openDatabaseAsync(name);
}

/**
 * SQLite can roll back by itself on a full disk. The library's own
 * `withTransactionAsync` then reports its failed `ROLLBACK` in place of the cause.
 */
export async function inTransaction(
  database: Database,
  work: () => Promise<void>,
): Promise<void> {
  await database.execAsync('BEGIN');
  try {
    await work();
    await database.execAsync('COMMIT');
  } catch (error) {
    await database.execAsync('ROLLBACK').catch(logged('database.rollback'));
    throw error;
  }
}

/** By SQLite's own words, since only iOS passes its error code on as a number. */
export const isCorruption = (error: unknown): boolean =>
  /malformed|file is not a database|unsupported file format/.test(
    String(error),
  );
