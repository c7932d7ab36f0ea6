import Sqlite from 'better-sqlite3';

import { disk } from './disk';
import { nativeError, phonePart } from './state';

// expo-sqlite, on a real SQLite that lasts until the test ends.

const state = phonePart('sqlite', () => ({
  databases: new Map<string, Sqlite.Database>(),
  failures: [] as RegExp[],
  opens: true,
  statements: [] as string[],
}));

const WRITE = /\b(INSERT|UPDATE|DELETE|REPLACE|CREATE|ALTER|DROP)\b/i;

const sqliteError = (message: string) =>
  nativeError('ERR_INTERNAL_SQLITE_ERROR', message);

function attempt<Result>(sql: string, run: () => Result): Result {
  state.statements.push(sql);
  const failure = state.failures.findIndex(pattern => pattern.test(sql));
  if (failure >= 0) {
    state.failures.splice(failure, 1);
    throw sqliteError('Error code 10: disk I/O error');
  }
  if (WRITE.test(sql) && !disk.hasRoom()) {
    throw sqliteError('Error code 13: database or disk is full');
  }
  try {
    return run();
  } catch (error) {
    // The addon's errors can belong to another test file's realm, where `toThrow` misses them.
    throw sqliteError(error.message);
  }
}

/** expo-sqlite takes values spread, in an array, or named with their prefix. */
function bindings(params: unknown[]) {
  const value = item =>
    typeof item === 'boolean' ? Number(item) : (item ?? null);
  const [first] = params;
  if (Object.prototype.toString.call(first) === '[object Object]') {
    const entries = Object.entries(first).map(([key, item]) => [
      key.slice(1),
      value(item),
    ]);
    return [Object.fromEntries(entries)];
  }
  return params.flat().map(value);
}

function named(name: string) {
  if (!state.databases.has(name)) {
    state.databases.set(name, new Sqlite(':memory:'));
  }
  return state.databases.get(name);
}

async function openDatabaseAsync(name: string) {
  if (!state.opens) {
    throw sqliteError('Error code 14: unable to open database file');
  }
  const sqlite = named(name);
  const rows = (sql: string, params: unknown[]) =>
    attempt(sql, () => {
      const statement = sqlite.prepare(sql);
      if (!statement.reader) {
        statement.run(...bindings(params));
        return [];
      }
      return Array.from(statement.all(...bindings(params)), row => ({
        ...row,
      }));
    });
  const execAsync = async (sql: string) => attempt(sql, () => sqlite.exec(sql));
  return {
    execAsync,
    getAllAsync: async (sql, ...params) => rows(sql, params),
    getFirstAsync: async (sql, ...params) => rows(sql, params)[0] ?? null,
    async runAsync(sql, ...params) {
      const result = attempt(sql, () =>
        sqlite.prepare(sql).run(...bindings(params)),
      );
      return {
        changes: result.changes,
        lastInsertRowId: result.lastInsertRowid,
      };
    },
  };
}

export const library = { openDatabaseAsync };

/** What a killed app had not committed is lost. */
export function dropOpenTransactions() {
  for (const sqlite of state.databases.values()) {
    if (sqlite.inTransaction) {
      sqlite.exec('ROLLBACK');
    }
  }
}

export const database = {
  /** The next statement that matches fails: by default, the next write. */
  failNext: (pattern = WRITE) => state.failures.push(pattern),
  setOpens(opens: boolean) {
    state.opens = opens;
  },
  /** The app's database itself, to inspect or damage. */
  get sqlite() {
    return named('logbook.db');
  },
  /** Gives the database file these bytes. */
  replaceFile(bytes: Buffer) {
    const sqlite = new Sqlite(bytes.length > 0 ? bytes : ':memory:');
    // expo-sqlite does not turn on SQLite's defensive mode, as this library does.
    state.databases.set('logbook.db', sqlite.unsafeMode());
  },
  get statements() {
    return state.statements;
  },
};
