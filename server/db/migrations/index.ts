import type { Kysely, Migration } from 'kysely';
import { createTables } from './0001_tables';
import { addStampsAndCommits } from './0002_stamps_and_commits';
import { addAttemptsAndProbe } from './0003_attempts_and_probe';
import { addBankRows } from './0004_bank_rows';

/** Kysely wraps migrations in a transaction on PostgreSQL only. */
function wholeOrNotAtAll(work: (db: Kysely<unknown>) => Promise<void>): Migration {
  return {
    up: (db: Kysely<unknown>) => (db.isTransaction ? work(db) : db.transaction().execute(work)),
  };
}

/** Run in name order. A released migration is never edited; a change is a new one. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001_tables': wholeOrNotAtAll(createTables),
  '0002_stamps_and_commits': wholeOrNotAtAll(addStampsAndCommits),
  '0003_attempts_and_probe': wholeOrNotAtAll(addAttemptsAndProbe),
  '0004_bank_rows': wholeOrNotAtAll(addBankRows),
};
