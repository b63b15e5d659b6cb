import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';
import { owner, required } from './columns';

const counter = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().defaultTo(0);

export async function addStampsAndCommits(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  await schema.alterTable('records').addColumn('stamps', 'text').execute();
  await schema.alterTable('users').addColumn('write_count', 'bigint', counter).execute();
  await schema.alterTable('applied_writes').addColumn('write_count', 'bigint', counter).execute();
  await schema
    .createTable('commits')
    .addColumn('user_id', 'text', owner)
    .addColumn('first_position', 'bigint', required)
    .addColumn('last_position', 'bigint', required)
    .addPrimaryKeyConstraint('commits_key', ['user_id', 'last_position'])
    .execute();
  // Every cursor issued so far stays good.
  await sql`insert into commits select id, 0, last_position from users`.execute(db);
}
