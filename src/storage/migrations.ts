import { inTransaction, type Database } from '@/device/files/database';
import { TABLE_NAMES } from '@/type/logbook';

/** Raise it in a release that stores something new, so that an older app does not open the database and drop it. */
const DATABASE_VERSION = 3;

/** Rows are JSON, so a new field needs nothing here, and a new table only its schema. */
const COLUMNS: Record<string, string> = {
  ...Object.fromEntries(
    TABLE_NAMES.map(name => [name, 'id TEXT PRIMARY KEY, body TEXT NOT NULL']),
  ),
  disposableFiles: 'path TEXT PRIMARY KEY',
};

export class NewerDatabaseError extends Error {}

/** Adds the tables that are missing. `fillNew` runs in the transaction that sets up a new database. */
export async function migrate(
  database: Database,
  fillNew: () => Promise<void>,
): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const version = row?.user_version ?? 0;
  if (version > DATABASE_VERSION) {
    throw new NewerDatabaseError(`The database has version ${version}.`);
  }
  const present = await database.getAllAsync<{ name: string }>(
    'SELECT name FROM sqlite_schema',
  );
  const additions = Object.entries(COLUMNS)
    .filter(([table]) => !present.some(({ name }) => name === table))
    .map(([table, columns]) => `CREATE TABLE ${table} (${columns}) STRICT;`);
  if (version < DATABASE_VERSION || additions.length > 0) {
    await inTransaction(database, async () => {
      await database.execAsync(
        `${additions.join('')} PRAGMA user_version = ${DATABASE_VERSION};`,
      );
      if (present.length === 0) {
        await fillNew();
      }
    });
  }
}
