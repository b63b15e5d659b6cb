import { randomBytes, randomUUID } from 'node:crypto';
import { DAY_MS } from '@/rules/days';
import type { RevokeAnswer } from '@/rules/signIn';
import type { SignInAnswer } from '@/rules/wire';
import type { Database, Tables } from '../db/tables';
import { digest } from '../digest';
import { ApiError } from '../errors';

/** Counted from a token's last use, so someone who opens the app stays signed in. */
const SESSION_MS = 90 * DAY_MS;
const ENDED = 0;

export function accountDeleted(): ApiError {
  return new ApiError(401, 'account_deleted', 'This account was deleted.');
}

export async function startSession(
  db: Database,
  email: string,
  now: number,
): Promise<SignInAnswer> {
  const newId = randomUUID();
  const { id: userId } = await db
    .insertInto('users')
    .values({
      id: newId,
      email,
      created_at: now,
      last_position: 0,
      record_count: 0,
      write_count: 0,
    })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ token_hash: digest(token), user_id: userId, expires_at: now + SESSION_MS })
    .execute();
  return { token, isNew: userId === newId, userId };
}

function findSession(db: Database, tokenHash: string): Promise<Tables['sessions'] | undefined> {
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst();
}

async function setExpiry(db: Database, tokenHash: string, expiresAt: number): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ expires_at: expiresAt })
    .where('token_hash', '=', tokenHash)
    .where('expires_at', '!=', ENDED)
    .execute();
}

export async function userOfToken(db: Database, token: string, now: number): Promise<string> {
  const tokenHash = digest(token);
  const session = await findSession(db, tokenHash);
  if (session?.user_id === null) throw accountDeleted();
  if (!session || session.expires_at <= now) {
    throw new ApiError(401, 'unauthorized', 'Sign in to continue.');
  }
  // Renewed at most daily, so that reading does not cost a write.
  if (session.expires_at < now + SESSION_MS - DAY_MS) {
    // On a full disk the user can still read and export.
    await setExpiry(db, tokenHash, now + SESSION_MS).catch(() => undefined);
  }
  return session.user_id;
}

/** The row stays, so that a device that kept its copy can still learn of the account's deletion. */
export async function endSession(db: Database, tokenHash: string): Promise<RevokeAnswer> {
  const session = await findSession(db, tokenHash);
  if (session && session.user_id !== null && session.expires_at !== ENDED) {
    await setExpiry(db, tokenHash, ENDED);
  }
  return { isAccountDeleted: session?.user_id === null };
}
