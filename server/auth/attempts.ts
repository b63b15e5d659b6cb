import { DAY_MS, HOUR_MS } from '@/rules/days';
import { flushDeletedRows } from '../db/open';
import type { Database } from '../db/tables';
import { digest } from '../digest';
import type { ApiError } from '../errors';

export interface IssuedCode {
  /** Also tells it from the others. */
  salt: string;
  network: string;
  at: number;
  /** Absent until the mail has gone. */
  hash?: string;
  isUsed?: boolean;
}

/** What was lately tried for one e-mail address, oldest first. */
export interface Attempts {
  /** Within the last hour. */
  codes: IssuedCode[];
  /** Within the last day. `salt` is that of the code that was missed. */
  wrongTries: Pick<IssuedCode, 'salt' | 'network' | 'at'>[];
}

const NONE: Attempts = { codes: [], wrongTries: [] };

/**
 * Changes one address's attempts under its row lock, so parallel tries are each counted. A refusal
 * is returned, not thrown, because the count of a wrong try has to be committed.
 */
export async function changeAttempts(
  db: Database,
  email: string,
  now: number,
  change: (attempts: Attempts) => ApiError | void,
): Promise<void> {
  const emailHash = digest(email);
  const refusal = await db.transaction().execute(async (transaction) => {
    const row = await transaction
      .insertInto('sign_ins')
      .values({ email_hash: emailHash, state: JSON.stringify(NONE), expires_at: now })
      .onConflict((conflict) => conflict.column('email_hash').doUpdateSet({ expires_at: now }))
      .returning('state')
      .executeTakeFirstOrThrow();
    const { codes, wrongTries } = JSON.parse(row.state) as Attempts;
    const attempts = {
      codes: codes.filter(({ at }) => at > now - HOUR_MS),
      wrongTries: wrongTries.filter(({ at }) => at > now - DAY_MS),
    };
    const result = change(attempts);
    const expiresAt = Math.max(
      now,
      ...attempts.codes.map(({ at }) => at + HOUR_MS),
      ...attempts.wrongTries.map(({ at }) => at + DAY_MS),
    );
    await transaction
      .updateTable('sign_ins')
      .set({ state: JSON.stringify(attempts), expires_at: expiresAt })
      .where('email_hash', '=', emailHash)
      .execute();
    return result;
  });
  if (refusal) throw refusal;
}

export async function forgetAttempts(db: Database, email: string): Promise<void> {
  await db.deleteFrom('sign_ins').where('email_hash', '=', digest(email)).execute();
}

export async function forgetOldAttempts(db: Database, now: number): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom('sign_ins')
    .where('expires_at', '<=', now)
    .executeTakeFirst();
  if (numDeletedRows > 0) await flushDeletedRows(db);
}
