import type { PullAnswer } from '@/rules/wire';
import type { Database } from '../db/tables';
import { lostUpTo } from './history';
import { CHANGE_COLUMNS, changeOfRow } from './ledger';

/** About 350 kB, which a weak mobile connection fetches within the app's 15 seconds. */
const CHANGES_PER_PULL = 1000;

export async function pullChanges(
  db: Database,
  userId: string,
  since: number,
  receipts: readonly number[],
): Promise<PullAnswer> {
  const after = (position: number) =>
    db.selectFrom('records').where('user_id', '=', userId).where('position', '>', position);
  const rows = await after(since)
    .select([...CHANGE_COLUMNS, 'position'])
    .orderBy('position')
    .limit(CHANGES_PER_PULL)
    .execute();
  const cursor = rows.at(-1)?.position ?? since;
  const { remaining } =
    rows.length < CHANGES_PER_PULL
      ? { remaining: 0 }
      : await after(cursor)
          .select(({ fn }) => fn.countAll<number>().as('remaining'))
          .executeTakeFirstOrThrow();
  return {
    changes: rows.map(changeOfRow),
    cursor: String(cursor),
    hasMore: remaining > 0,
    remaining,
    lostUpTo: await lostUpTo(db, userId, [since, ...receipts]),
  };
}
