import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

/** The part of expo-sqlite that works alike on phones and in the browser. */
export type Database = Pick<
  SQLiteDatabase,
  | 'execAsync'
  | 'runAsync'
  | 'getFirstAsync'
  | 'getAllAsync'
  | 'withTransactionAsync'
>;

export function openDatabase(): Promise<Database> {
  return openDatabaseAsync('logbook.db');
}
