import type { Kysely } from 'kysely';
import { owner, required } from './columns';

export async function addBankRows({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('bank_rows')
    .addColumn('user_id', 'text', owner)
    .addColumn('account_id', 'text', required)
    .addColumn('row_hash', 'text', required)
    .addColumn('purchase_id', 'text', required)
    .addColumn('amount_hash', 'text', required)
    .addColumn('date_hash', 'text', required)
    .addPrimaryKeyConstraint('bank_rows_key', ['user_id', 'account_id', 'row_hash'])
    .execute();
}
