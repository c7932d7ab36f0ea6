import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { acquireTabLock } from '@/device/system/tabLock';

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
  await acquireTabLock();
  return openDatabaseAsync('logbook.db');
}
