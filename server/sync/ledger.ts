import { LIMITS } from '@/rules/limits';
import { toEntity } from '@/rules/merge';
import type { DataByKind, Entity, Kind } from '@/rules/records';
import type { Change } from '@/rules/wire';
import { accountDeleted } from '../auth/sessions';
import type { Database, Tables } from '../db/tables';
import { transact } from '../db/transact';

/** Keeps a statement under both databases' limits on parameters. */
const ROWS_PER_STATEMENT = 1000;

function inBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / ROWS_PER_STATEMENT) }, (_, index) =>
    items.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );
}

type RecordRow = Pick<Tables['records'], 'kind' | 'id' | 'updated_at' | 'data'>;
export const CHANGE_COLUMNS = ['kind', 'id', 'updated_at', 'data'] as const;

export function changeOfRow({ kind, id, updated_at, data }: RecordRow): Change {
  return { kind, id, updatedAt: updated_at, data: data === null ? null : JSON.parse(data) };
}

/** Every record of a kind that is not deleted. */
export async function readAll<K extends Kind>(
  db: Database,
  userId: string,
  kind: K,
): Promise<Entity<K>[]> {
  const rows = await db
    .selectFrom('records')
    .select(CHANGE_COLUMNS)
    .where('user_id', '=', userId)
    .where('kind', '=', kind as Kind)
    .where('data', 'is not', null)
    .orderBy('id')
    .execute();
  return rows.map(changeOfRow).map((change) => toEntity<K>(change, change.data as DataByKind[K]));
}

/** One user's records, inside a transaction that holds that user's lock. */
export class Ledger {
  private readonly known = new Map<string, Change>();
  private readonly changed = new Map<string, Change>();

  private constructor(
    readonly db: Database,
    readonly userId: string,
    private recordCount: number,
  ) {}

  /**
   * The lock makes one user's changes commit in the order of their positions. Without it, a pull
   * on PostgreSQL could pass a position whose transaction has yet to commit.
   */
  static change<Result>(
    db: Database,
    userId: string,
    now: number,
    work: (ledger: Ledger) => Promise<Result>,
  ): Promise<Result> {
    return transact(db, async (transaction) => {
      const user = await transaction
        .updateTable('users')
        .set((column) => ({ last_position: column.ref('last_position') }))
        .where('id', '=', userId)
        .returning(['last_position', 'record_count'])
        .executeTakeFirst();
      if (!user) throw accountDeleted();
      const ledger = new Ledger(transaction, userId, user.record_count);
      const result = await work(ledger);
      // Positions follow the clock, so after a restored backup they are still past every cursor.
      await ledger.save(Math.max(user.last_position, now * 1000));
      return result;
    });
  }

  get isFull(): boolean {
    return this.recordCount >= LIMITS.recordsPerUser;
  }

  /** Fetches records, deleted ones included, so that `get` and `put` know them. */
  async load(kind: Kind, ids: readonly string[]): Promise<void> {
    for (const batch of inBatches(ids)) {
      const rows = await this.db
        .selectFrom('records')
        .select(CHANGE_COLUMNS)
        .where('user_id', '=', this.userId)
        .where('kind', '=', kind)
        .where('id', 'in', batch)
        .execute();
      for (const row of rows) this.known.set(`${kind}/${row.id}`, changeOfRow(row));
    }
  }

  async loadAll<K extends Kind>(kind: K): Promise<Entity<K>[]> {
    const entities = await readAll(this.db, this.userId, kind);
    for (const { id, updatedAt, ...data } of entities) {
      this.known.set(`${kind}/${id}`, { kind, id, updatedAt, data } as unknown as Change);
    }
    return entities;
  }

  get<K extends Kind>(kind: K, id: string): Change<K> | undefined {
    return this.known.get(`${kind}/${id}`) as Change<K> | undefined;
  }

  /** Stores a version and moves it past every device's cursor, even if it is unchanged. */
  put(change: Change): void {
    const key = `${change.kind}/${change.id}`;
    if (!this.known.has(key)) this.recordCount += 1;
    this.known.set(key, change);
    this.changed.set(key, change);
  }

  private async save(lastPosition: number): Promise<void> {
    if (this.changed.size === 0) return;
    const rows = [...this.changed.values()].map(({ kind, id, updatedAt, data }, index) => ({
      user_id: this.userId,
      kind,
      id,
      position: lastPosition + index + 1,
      updated_at: updatedAt,
      data: data === null ? null : JSON.stringify(data),
    }));
    for (const batch of inBatches(rows)) {
      await this.db
        .insertInto('records')
        .values(batch)
        .onConflict((conflict) =>
          conflict.columns(['user_id', 'kind', 'id']).doUpdateSet((column) => ({
            position: column.ref('excluded.position'),
            updated_at: column.ref('excluded.updated_at'),
            data: column.ref('excluded.data'),
          })),
        )
        .execute();
    }
    await this.db
      .updateTable('users')
      .set({ last_position: lastPosition + rows.length, record_count: this.recordCount })
      .where('id', '=', this.userId)
      .execute();
  }
}
