import type { Database } from '@/device/files/database';

/** Entry N takes the database from version N to N + 1. A released entry is never edited. */
const MIGRATIONS = [
  `CREATE TABLE records (id TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE drafts (id TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE cards (id TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE links (id TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE badges (id TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE teams (id TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE arenas (id TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE imports (id TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT;`,
  `CREATE TABLE revokedLinks (id TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE uncheckedLinks (id TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT;`,
  'CREATE TABLE plans (id TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT;',
];

export class NewerDatabaseError extends Error {}

export async function migrate(database: Database): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(`The database has version ${version}.`);
  }
  for (const [from, statements] of MIGRATIONS.entries()) {
    if (from >= version) {
      await database.withTransactionAsync(() =>
        database.execAsync(`${statements} PRAGMA user_version = ${from + 1};`),
      );
    }
  }
}
