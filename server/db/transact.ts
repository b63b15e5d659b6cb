import { sql } from 'kysely';
import { isSqlite } from './open';
import type { Database } from './tables';

interface Job {
  /** Does the work, and returns the step that tells its caller once the work is durable. */
  run: (transaction: Database) => Promise<() => void>;
  fail: (error: unknown) => void;
}

const waiting = new WeakMap<Database, Job[]>();

async function commitTogether(db: Database, jobs: Job[]): Promise<void> {
  const answers: (() => void)[] = [];
  try {
    await db.transaction().execute(async (transaction) => {
      for (const job of jobs) {
        await sql`savepoint job`.execute(transaction);
        try {
          answers.push(await job.run(transaction));
        } catch (error) {
          job.fail(error);
          await sql`rollback to job`.execute(transaction);
        }
        await sql`release job`.execute(transaction);
      }
    });
    for (const answer of answers) answer();
  } catch (error) {
    for (const job of jobs) job.fail(error);
  }
}

/**
 * Runs work that is stored whole or not at all, and resolves once it is on disk. SQLite has one
 * writer and waits for the disk at each commit, so work that arrives together shares a commit.
 */
export function transact<Result>(
  db: Database,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  if (!isSqlite(db)) return db.transaction().execute(work);
  const jobs = waiting.get(db) ?? [];
  if (jobs.length === 0) {
    waiting.set(db, jobs);
    setImmediate(() => void commitTogether(db, jobs.splice(0)));
  }
  return new Promise((resolve, fail) => {
    const run: Job['run'] = async (transaction) => {
      const result = await work(transaction);
      return () => resolve(result);
    };
    jobs.push({ run, fail });
  });
}
