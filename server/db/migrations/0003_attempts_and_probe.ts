import { sql, type Kysely } from 'kysely';
import { required } from './columns';

export async function addAttemptsAndProbe(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  // These rows name no network. Someone who is between the two steps asks for a new code.
  await sql`delete from sign_ins`.execute(db);
  await schema.alterTable('sign_ins').renameColumn('touched_at', 'expires_at').execute();
  await schema.createTable('health_probe').addColumn('filler', 'text', required).execute();
  await sql`insert into health_probe values ('')`.execute(db);
}
