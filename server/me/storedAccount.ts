import { setImmediate as nextTurn } from 'node:timers/promises';
import { RECORDS_PER_PAGE } from '@/rules/export/reading';
import type { HeldAccount } from '@/rules/export/text';
import type { Entity, Kind, Purchase } from '@/rules/records';
import { accountDeleted } from '../auth/sessions';
import type { Database } from '../db/tables';

/** Resting after every page would keep a large account in memory for minutes on a busy server. */
const REST_EVERY_MS = 10;

export interface Row {
  id: string;
  updated_at: number;
  data: string;
}

export function entityOfRow<K extends Kind>({ id, updated_at, data }: Row): Entity<K> {
  return Object.assign(JSON.parse(data), { id, updatedAt: updated_at });
}

/** Reads a user's records a page at a time, and lets other requests run in between. */
export class StoredAccount implements HeldAccount {
  private restedAt = 0;

  private constructor(
    private readonly db: Database,
    readonly user: HeldAccount['user'],
  ) {}

  static async open(db: Database, id: string): Promise<StoredAccount> {
    const user = await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
    if (!user) throw accountDeleted();
    const createdAt = new Date(user.created_at).toISOString();
    return new StoredAccount(db, { id, email: user.email, createdAt });
  }

  async *rows(kind: Kind): AsyncIterable<Row[]> {
    let page: Row[] = [];
    do {
      page = await this.read(kind, '>', page.at(-1)?.id ?? '');
      yield page;
    } while (page.length === RECORDS_PER_PAGE);
  }

  async *pages<K extends Kind>(kind: K): AsyncIterable<Entity<K>[]> {
    for await (const page of this.rows(kind)) yield page.map(entityOfRow<K>);
  }

  async purchases(ids: string[]): Promise<Purchase[]> {
    return (await this.read('purchase', 'in', ids)).map(entityOfRow<'purchase'>);
  }

  private async read(kind: Kind, operator: '>' | 'in', ids: string | string[]): Promise<Row[]> {
    if (performance.now() - this.restedAt > REST_EVERY_MS) {
      await nextTurn();
      this.restedAt = performance.now();
    }
    const rows = await this.db
      .selectFrom('records')
      .select(['id', 'updated_at', 'data'])
      .where('user_id', '=', this.user.id)
      .where('kind', '=', kind)
      .where('id', operator, ids)
      .where('data', 'is not', null)
      .orderBy('id')
      .limit(RECORDS_PER_PAGE)
      .$castTo<Row>()
      .execute();
    // A file cut short by the account's deletion must not pass for a whole one.
    if (rows.length === 0) await StoredAccount.open(this.db, this.user.id);
    return rows;
  }
}
