import { closeSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  Kysely,
  Migrator,
  PostgresDialect,
  sql,
  SqliteAdapter,
  SqliteDialect,
  type Dialect,
  type SqliteDatabase,
  type SqliteStatement,
} from 'kysely';
import pg from 'pg';
import { StartupError, type Config } from '../config';
import { MIGRATIONS } from './migrations';
import type { Database, Tables } from './tables';

export const SQLITE_FILE = 'coach.sqlite';

/** Longer statements are one-off batches. Short ones recur, and are few enough to keep. */
const LONGEST_KEPT_STATEMENT = 400;

function reusingStatements(database: Sqlite.Database): SqliteDatabase {
  const kept = new Map<string, SqliteStatement>();
  return {
    close: () => database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
    prepare(text) {
      const statement = kept.get(text) ?? database.prepare(text);
      if (text.length <= LONGEST_KEPT_STATEMENT) kept.set(text, statement);
      return statement;
    },
  };
}

function sqliteIn(dataDir: string): Dialect {
  const file = path.join(dataDir, SQLITE_FILE);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // Created here so that other users of the machine cannot read it.
  closeSync(openSync(file, 'a', 0o600));
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // An answered write must survive a power cut, and a deleted one must not linger in free pages.
  database.pragma('synchronous = FULL');
  database.pragma('secure_delete = ON');
  // In KiB. The system caches the file too, and a large account would fill the default 16 MB.
  database.pragma('cache_size = -4096');
  return new SqliteDialect({ database: reusingStatements(database) });
}

function postgresAt(connectionString: string): Dialect {
  // Stamps and positions are bigint columns, all within JavaScript's safe integers.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // A dropped connection fails its query and is replaced; unheard, it would also end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}

export async function openDatabase({
  databaseUrl,
  dataDir,
}: Pick<Config, 'databaseUrl' | 'dataDir'>): Promise<Database> {
  let db: Database | undefined;
  try {
    db = new Kysely<Tables>({ dialect: databaseUrl ? postgresAt(databaseUrl) : sqliteIn(dataDir) });
    const provider = { getMigrations: async () => MIGRATIONS };
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) throw error;
    return db;
  } catch (error) {
    await db?.destroy();
    const place = databaseUrl ? 'at DATABASE_URL' : `in DATA_DIR (${dataDir})`;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Cannot open the database ${place}: ${message || code}`);
  }
}

export function isSqlite(db: Database): boolean {
  return db.getExecutor().adapter instanceof SqliteAdapter;
}

/** SQLite's log keeps old pages until it is emptied. PostgreSQL vacuums by itself. */
export async function flushDeletedRows(db: Database): Promise<void> {
  if (isSqlite(db)) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
