import { sql } from 'kysely';
import { openDatabase } from '@/server/db/open';
import type { Database } from '@/server/db/tables';
import { transact } from '@/server/db/transact';
import { freshStorage } from '../harness/server';

let storage: Awaited<ReturnType<typeof freshStorage>>;
let db: Database;

const addUser = (transaction: Database, id: string) =>
  transaction
    .insertInto('users')
    .values({ id, email: id, created_at: 0, last_position: 0, record_count: 0 })
    .execute();
const storedIds = async () =>
  (await db.selectFrom('users').select('id').orderBy('id').execute()).map(({ id }) => id);

async function aroundFailure(failing: (transaction: Database) => Promise<unknown>) {
  const outcomes = await Promise.allSettled([
    transact(db, (transaction) => addUser(transaction, 'a')),
    transact(db, failing),
    transact(db, (transaction) => addUser(transaction, 'c')),
  ]);
  return outcomes.map(({ status }) => status);
}

beforeEach(async () => {
  storage = await freshStorage();
  db = await openDatabase({ dataDir: storage.settings.DATA_DIR! });
});
afterEach(async () => {
  await db.destroy();
  await storage.remove();
});

it('undoes only the failed work of a shared commit', async () => {
  const statuses = await aroundFailure(async (transaction) => {
    await addUser(transaction, 'b');
    throw new Error('Refused');
  });
  expect(statuses).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await storedIds()).toEqual(['a', 'c']);
});

it('confirms exactly what was stored when the disk fills, and then carries on', async () => {
  await sql`pragma max_page_count = 50`.execute(db);
  const statuses = await aroundFailure((transaction) =>
    addUser(transaction, 'b'.repeat(1_000_000)),
  );
  expect(statuses[1]).toBe('rejected');
  const confirmed = [...'abc'].filter((_id, index) => statuses[index] === 'fulfilled');
  await transact(db, (transaction) => addUser(transaction, 'd'));
  expect(await storedIds()).toEqual([...confirmed, 'd']);
});

it('confirms nothing when the commit itself fails', async () => {
  const statuses = await aroundFailure(async (transaction) => {
    await sql`pragma defer_foreign_keys = on`.execute(transaction);
    await transaction
      .insertInto('applied_writes')
      .values({ user_id: 'nobody', write_id: 'w' })
      .execute();
  });
  expect(statuses).toEqual(['rejected', 'rejected', 'rejected']);
  expect(await storedIds()).toEqual([]);
});
