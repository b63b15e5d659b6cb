import { readFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { readConfig } from '@/server/config';
import { openDatabase, SQLITE_FILE } from '@/server/db/open';
import type { Database } from '@/server/db/tables';
import { freshStorage, startServer, type Settings, type TestServer } from './server';

export async function withDatabase<Result>(
  settings: Settings,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = await openDatabase(readConfig(settings));
  return work(db).finally(() => db.destroy());
}

/** The real server, started on a database that an earlier release wrote. */
export async function serveFixture(name: string, now: () => number): Promise<TestServer> {
  const dump = readFileSync(path.join(__dirname, '..', 'fixtures', name), 'utf8');
  const { settings, remove } = await freshStorage();
  if (settings.DATABASE_URL) {
    const client = new pg.Client(settings.DATABASE_URL);
    await client.connect();
    await client.query(dump).finally(() => client.end());
  } else {
    new Sqlite(path.join(settings.DATA_DIR!, SQLITE_FILE)).exec(dump).close();
  }
  const server = await startServer({ env: settings, now });
  return { ...server, close: () => server.close().then(remove) };
}

/** Copies every user's rows, and gives the way to put the database back to them. */
export function backUp({ settings }: TestServer): Promise<() => Promise<void>> {
  const tables = ['users', 'sessions', 'records', 'applied_writes', 'commits'] as const;
  return withDatabase(settings, async (from) => {
    const copies = await Promise.all(
      tables.map((name) => from.selectFrom(name).selectAll().execute()),
    );
    return () =>
      withDatabase(settings, (db) =>
        db.transaction().execute(async (to) => {
          for (const name of tables.toReversed()) await to.deleteFrom(name).execute();
          for (const [index, name] of tables.entries()) {
            for (const row of copies[index]!) await to.insertInto(name).values(row).execute();
          }
        }),
      );
  });
}
