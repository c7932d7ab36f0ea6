import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { claimSoleUse } from './soleUse';

/** The part of expo-sqlite that works alike on phones and in the browser. */
export type Database = Pick<
  SQLiteDatabase,
  | 'execAsync'
  | 'runAsync'
  | 'getFirstAsync'
  | 'getAllAsync'
  | 'withTransactionAsync'
>;

export async function openDatabase(): Promise<Database> {
  await claimSoleUse();
  return openDatabaseAsync('logbook.db');
}
