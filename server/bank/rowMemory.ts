import type { BankRow } from '@/rules/imports/types';
import { isSameRecord } from '@/rules/records/entity';
import type { Tables } from '../db/tables';
import { inBatches, type Ledger } from '../sync/ledger';
import { derivedId } from './ids';

type Entry = Tables['bank_rows'];

/**
 * Which purchase each of an account's rows went to, under any name that the row is known by. It
 * holds only hashes, since it outlives a purchase that is deleted.
 */
export class RowMemory {
  private readonly unsaved = new Map<string, Entry>();

  private constructor(
    private readonly ledger: Ledger,
    private readonly accountId: string,
    private readonly entries: ReadonlyMap<string, Entry>,
  ) {}

  /** Rows whose purchase `isForgotten` count as never seen. */
  static async load(
    ledger: Ledger,
    accountId: string,
    isForgotten: (purchaseId: string) => boolean,
  ): Promise<RowMemory> {
    const stored = await ledger.db
      .selectFrom('bank_rows')
      .selectAll()
      .where('user_id', '=', ledger.userId)
      .where('account_id', '=', accountId)
      .execute();
    const kept = stored.filter(({ purchase_id }) => !isForgotten(purchase_id));
    return new RowMemory(ledger, accountId, new Map(kept.map((entry) => [entry.row_hash, entry])));
  }

  static async erase({ db, userId }: Ledger, accountId: string): Promise<void> {
    await db
      .deleteFrom('bank_rows')
      .where('user_id', '=', userId)
      .where('account_id', '=', accountId)
      .execute();
  }

  purchaseIds(): Set<string> {
    return new Set([...this.entries.values()].map(({ purchase_id }) => purchase_id));
  }

  recall(name: string, row: BankRow): BankRow['earlier'] {
    const entry = this.entries.get(this.hash(name));
    return (
      entry && {
        purchaseId: entry.purchase_id,
        hasNewAmount: entry.amount_hash !== this.hash(name, row.amountMinor),
        hasNewDate: entry.date_hash !== this.hash(name, row.date),
      }
    );
  }

  note(name: string, row: BankRow, purchaseId: string): void {
    const entry: Entry = {
      user_id: this.ledger.userId,
      account_id: this.accountId,
      row_hash: this.hash(name),
      purchase_id: purchaseId,
      amount_hash: this.hash(name, row.amountMinor),
      date_hash: this.hash(name, row.date),
    };
    if (!isSameRecord(this.entries.get(entry.row_hash) ?? {}, entry)) {
      this.unsaved.set(entry.row_hash, entry);
    }
  }

  async save(): Promise<void> {
    for (const batch of inBatches([...this.unsaved.values()])) {
      await this.ledger.db
        .insertInto('bank_rows')
        .values(batch)
        .onConflict((conflict) =>
          conflict.columns(['user_id', 'account_id', 'row_hash']).doUpdateSet((column) => ({
            purchase_id: column.ref('excluded.purchase_id'),
            amount_hash: column.ref('excluded.amount_hash'),
            date_hash: column.ref('excluded.date_hash'),
          })),
        )
        .execute();
    }
  }

  private hash(...parts: (string | number)[]): string {
    return derivedId(this.accountId, ...parts);
  }
}
