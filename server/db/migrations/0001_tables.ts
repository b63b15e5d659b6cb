import type { Kysely } from 'kysely';
import { key, owner, required } from './columns';

export async function createTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('created_at', 'bigint', required)
    .addColumn('last_position', 'bigint', required)
    .addColumn('record_count', 'integer', required)
    .execute();
  await schema
    .createTable('sessions')
    .addColumn('token_hash', 'text', key)
    .addColumn('user_id', 'text', (column) => column.references('users.id').onDelete('set null'))
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await schema.createIndex('sessions_by_user').on('sessions').column('user_id').execute();
  await schema
    .createTable('sign_ins')
    .addColumn('email_hash', 'text', key)
    .addColumn('state', 'text', required)
    .addColumn('touched_at', 'bigint', required)
    .execute();
  await schema.createIndex('sign_ins_by_age').on('sign_ins').column('touched_at').execute();
  await schema
    .createTable('records')
    .addColumn('user_id', 'text', owner)
    .addColumn('kind', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('position', 'bigint', required)
    .addColumn('updated_at', 'bigint', required)
    .addColumn('data', 'text')
    .addPrimaryKeyConstraint('records_key', ['user_id', 'kind', 'id'])
    .execute();
  await schema
    .createIndex('records_by_position')
    .on('records')
    .columns(['user_id', 'position'])
    .execute();
  await schema
    .createTable('applied_writes')
    .addColumn('user_id', 'text', owner)
    .addColumn('write_id', 'text', required)
    .addPrimaryKeyConstraint('applied_writes_key', ['user_id', 'write_id'])
    .execute();
}
