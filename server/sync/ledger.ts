import type { SelectQueryBuilder } from 'kysely';
import { LIMITS } from '@/rules/limits';
import type { Version } from '@/rules/merge';
import { RECORDS, type DataByKind, type Entity, type Kind } from '@/rules/records';
import { toEntity } from '@/rules/records/entity';
import type { Change } from '@/rules/wire';
import { accountDeleted } from '../auth/sessions';
import type { Database, Tables } from '../db/tables';
import { transact } from '../db/transact';
import { forgetOldHistory, POSITIONS_PER_MS } from './history';

/** Keeps a statement under both databases' limits on parameters. */
const ROWS_PER_STATEMENT = 1000;

export function inBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / ROWS_PER_STATEMENT) }, (_, index) =>
    items.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );
}

type RecordRow = Pick<Tables['records'], 'kind' | 'id' | 'updated_at' | 'data'>;
export const CHANGE_COLUMNS = ['kind', 'id', 'updated_at', 'data'] as const;

export function changeOfRow({ kind, id, updated_at, data }: RecordRow): Change {
  return { kind, id, updatedAt: updated_at, data: data === null ? null : JSON.parse(data) };
}

function liveRecords(
  db: Database,
  userId: string,
  kind: Kind,
): SelectQueryBuilder<Tables, 'records', object> {
  return db
    .selectFrom('records')
    .where('user_id', '=', userId)
    .where('kind', '=', kind)
    .where('data', 'is not', null);
}

function entityOf<K extends Kind>(change: Change): Entity<K> {
  return toEntity<K>(change, change.data as DataByKind[K]);
}

/** Every record of a kind that is not deleted. */
export async function readAll<K extends Kind>(
  db: Database,
  userId: string,
  kind: K,
): Promise<Entity<K>[]> {
  const rows = await liveRecords(db, userId, kind).select(CHANGE_COLUMNS).orderBy('id').execute();
  return rows.map((row) => entityOf<K>(changeOfRow(row)));
}

type Counters = Pick<Tables['users'], 'last_position' | 'record_count' | 'write_count'>;

/** One user's records, inside a transaction that holds that user's lock. */
export class Ledger {
  private readonly known = new Map<string, Version>();
  private readonly changed = new Map<string, Version>();
  /** By kind: how many were stored before, once counted, and how many have been added. */
  private readonly counted = new Map<Kind, number>();
  private readonly added = new Map<Kind, number>();
  private recordCount: number;
  writeCount: number;

  private constructor(
    readonly db: Database,
    readonly userId: string,
    private readonly before: Counters,
  ) {
    this.recordCount = before.record_count;
    this.writeCount = before.write_count;
  }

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
        .returning(['last_position', 'record_count', 'write_count'])
        .executeTakeFirst();
      if (!user) throw accountDeleted();
      // Positions follow the clock, so after a restored backup none is given out a second time.
      const last_position = Math.max(user.last_position, now * POSITIONS_PER_MS);
      const ledger = new Ledger(transaction, userId, { ...user, last_position });
      const result = await work(ledger);
      await ledger.save();
      return result;
    });
  }

  /** The position of the last version put so far, if any was. */
  get position(): number | undefined {
    return this.changed.size > 0 ? this.before.last_position + this.changed.size : undefined;
  }

  /** Why there is no room for one more record of a kind, if there is none. */
  async roomProblem(kind: Kind): Promise<string | undefined> {
    const atMost = (count: number, things: string): string =>
      `An account holds at most ${count.toLocaleString('en-US')} ${things}.`;
    if (this.recordCount >= LIMITS.recordsPerUser) return atMost(LIMITS.recordsPerUser, 'records');
    const { most } = RECORDS[kind];
    if (this.recordCount < most) return undefined;
    if (!this.counted.has(kind)) {
      const { count } = await liveRecords(this.db, this.userId, kind)
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .executeTakeFirstOrThrow();
      this.counted.set(kind, count);
    }
    const held = (this.counted.get(kind) ?? 0) + (this.added.get(kind) ?? 0);
    return held < most ? undefined : atMost(most, 'records of this kind');
  }

  /** Fetches records, deleted ones included, so that `get` and `put` know them. */
  async load(kind: Kind, ids: readonly string[]): Promise<void> {
    for (const batch of inBatches(ids)) {
      const rows = await this.db
        .selectFrom('records')
        .select([...CHANGE_COLUMNS, 'stamps'])
        .where('user_id', '=', this.userId)
        .where('kind', '=', kind)
        .where('id', 'in', batch)
        .execute();
      for (const row of rows) this.remember(row);
    }
  }

  async loadAll<K extends Kind>(kind: K): Promise<Entity<K>[]> {
    const rows = await liveRecords(this.db, this.userId, kind)
      .select([...CHANGE_COLUMNS, 'stamps'])
      .execute();
    return rows.map((row) => entityOf<K>(this.remember(row)));
  }

  get<K extends Kind>(kind: K, id: string): Version<K> | undefined {
    return this.known.get(`${kind}/${id}`) as Version<K> | undefined;
  }

  /** Stores a version and moves it past every device's cursor, even if it is unchanged. */
  put(version: Version): void {
    const { kind, id } = version;
    if (!this.get(kind, id)) {
      this.recordCount += 1;
      this.added.set(kind, (this.added.get(kind) ?? 0) + 1);
    }
    this.writeCount += 1;
    this.known.set(`${kind}/${id}`, version);
    this.changed.set(`${kind}/${id}`, version);
  }

  /** A version that was put in this transaction stands before the stored one. */
  private remember(row: RecordRow & Pick<Tables['records'], 'stamps'>): Version {
    const key = `${row.kind}/${row.id}`;
    const stamps = row.stamps === null ? undefined : JSON.parse(row.stamps);
    const version = this.known.get(key) ?? { ...changeOfRow(row), stamps };
    this.known.set(key, version);
    return version;
  }

  private async save(): Promise<void> {
    const { db, userId, position } = this;
    if (position === undefined) return;
    const first = this.before.last_position + 1;
    const rows = [...this.changed.values()].map(({ kind, id, updatedAt, data, stamps }, index) => ({
      user_id: userId,
      kind,
      id,
      position: first + index,
      updated_at: updatedAt,
      data: data === null ? null : JSON.stringify(data),
      stamps: stamps ? JSON.stringify(stamps) : null,
    }));
    for (const batch of inBatches(rows)) {
      await db
        .insertInto('records')
        .values(batch)
        .onConflict((conflict) =>
          conflict.columns(['user_id', 'kind', 'id']).doUpdateSet((column) => ({
            position: column.ref('excluded.position'),
            updated_at: column.ref('excluded.updated_at'),
            data: column.ref('excluded.data'),
            stamps: column.ref('excluded.stamps'),
          })),
        )
        .execute();
    }
    await db
      .insertInto('commits')
      .values({ user_id: userId, first_position: first, last_position: position })
      .execute();
    await db
      .updateTable('users')
      .set({
        last_position: position,
        record_count: this.recordCount,
        write_count: this.writeCount,
      })
      .where('id', '=', userId)
      .execute();
    await forgetOldHistory(db, userId, this.before.write_count, this.writeCount);
  }
}
