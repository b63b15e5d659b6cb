import type { Database } from '../db/tables';

// What the server remembers of a user's past writes, so as to notice repeats and its own losses.

export const POSITIONS_PER_MS = 1000;
/** A write that is repeated after this many others meets its own stamps, and changes nothing. */
export const REMEMBERED_WRITES = 5000;
const REMEMBERED_COMMITS = 2000;
export const FORGET_EVERY = 500;

export async function forgetOldHistory(
  db: Database,
  userId: string,
  writesBefore: number,
  writesNow: number,
): Promise<void> {
  if (Math.floor(writesBefore / FORGET_EVERY) === Math.floor(writesNow / FORGET_EVERY)) return;
  await db
    .deleteFrom('applied_writes')
    .where('user_id', '=', userId)
    .where('write_count', '<=', writesNow - REMEMBERED_WRITES)
    .execute();
  const newestForgotten = db
    .selectFrom('commits')
    .select('last_position')
    .where('user_id', '=', userId)
    .orderBy('last_position', 'desc')
    .limit(1)
    .offset(REMEMBERED_COMMITS);
  await db
    .deleteFrom('commits')
    .where('user_id', '=', userId)
    .where('last_position', '<=', newestForgotten)
    .execute();
}

/**
 * The time of the latest of these positions that no remembered commit took. It was given out after
 * the backup that this database was restored from, or is too old to tell.
 */
export async function lostUpTo(
  db: Database,
  userId: string,
  positions: readonly number[],
): Promise<number | undefined> {
  for (const position of positions.filter(Boolean).sort((a, b) => b - a)) {
    const commit = await db
      .selectFrom('commits')
      .select('first_position')
      .where('user_id', '=', userId)
      .where('last_position', '>=', position)
      .orderBy('last_position')
      .limit(1)
      .executeTakeFirst();
    if (!commit || commit.first_position > position) return Math.floor(position / POSITIONS_PER_MS);
  }
  return undefined;
}
