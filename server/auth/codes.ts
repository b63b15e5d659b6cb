import { randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { HOUR_MS } from '@/rules/days';
import { CODE_LENGTH } from '@/rules/signIn';
import type { Database } from '../db/tables';
import { digest } from '../digest';
import { ApiError } from '../errors';

export const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const CODES_PER_HOUR = 5;
const WRONG_TRIES_PER_HOUR = 15;

interface SignInState {
  code: { hash: string; salt: string; expiresAt: number; wrongTries: number } | null;
  /** The times within the last hour. */
  issuedAt: number[];
  wrongAt: number[];
}

const FRESH: SignInState = { code: null, issuedAt: [], wrongAt: [] };

/**
 * Changes one address's state under its row lock, so parallel tries are each counted. A refusal is
 * returned, not thrown, because the count of a wrong try has to be committed.
 */
async function changeState(
  db: Database,
  email: string,
  now: number,
  change: (state: SignInState) => ApiError | undefined,
): Promise<void> {
  const emailHash = digest(email);
  const refusal = await db.transaction().execute(async (transaction) => {
    const row = await transaction
      .insertInto('sign_ins')
      .values({ email_hash: emailHash, state: JSON.stringify(FRESH), touched_at: now })
      .onConflict((conflict) => conflict.column('email_hash').doUpdateSet({ touched_at: now }))
      .returning('state')
      .executeTakeFirstOrThrow();
    const state = JSON.parse(row.state) as SignInState;
    state.issuedAt = state.issuedAt.filter((time) => time > now - HOUR_MS);
    state.wrongAt = state.wrongAt.filter((time) => time > now - HOUR_MS);
    const result = change(state);
    await transaction
      .updateTable('sign_ins')
      .set({ state: JSON.stringify(state) })
      .where('email_hash', '=', emailHash)
      .execute();
    return result;
  });
  if (refusal) throw refusal;
}

function overHourlyLimit(
  times: number[],
  limit: number,
  what: string,
  now: number,
): ApiError | undefined {
  if (times.length < limit) return undefined;
  const minutes = Math.ceil((Math.min(...times) + HOUR_MS - now) / 60_000);
  const wait = minutes === 1 ? '1 minute' : `${minutes} minutes`;
  return new ApiError(
    429,
    'too_many_tries',
    `Too many ${what} for this address. Try again in ${wait}.`,
  );
}

/** A new code, which replaces any earlier one. */
export async function issueCode(db: Database, email: string, now: number): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const salt = randomBytes(16).toString('base64url');
  await changeState(db, email, now, (state) => {
    const refusal = overHourlyLimit(state.issuedAt, CODES_PER_HOUR, 'codes', now);
    if (refusal) return refusal;
    state.issuedAt.push(now);
    state.code = {
      hash: digest(salt, code),
      salt,
      expiresAt: now + CODE_MINUTES * 60_000,
      wrongTries: 0,
    };
    return undefined;
  });
  return code;
}

/** A code that could not be sent does not use up the hour's allowance. */
export function refundCode(db: Database, email: string, issuedAt: number): Promise<void> {
  return changeState(db, email, issuedAt, (state) => {
    state.issuedAt = state.issuedAt.filter((time) => time !== issuedAt);
    return undefined;
  });
}

/** Uses up the code, or throws the reason it is not accepted. */
export function redeemCode(db: Database, email: string, typed: string, now: number): Promise<void> {
  return changeState(db, email, now, (state) => {
    const refusal = overHourlyLimit(state.wrongAt, WRONG_TRIES_PER_HOUR, 'wrong codes', now);
    if (refusal) return refusal;
    const { code } = state;
    if (!code || now >= code.expiresAt || code.wrongTries >= TRIES_PER_CODE) {
      return new ApiError(400, 'code_expired', 'That code has expired. Ask for a new one.');
    }
    if (!timingSafeEqual(Buffer.from(digest(code.salt, typed)), Buffer.from(code.hash))) {
      code.wrongTries += 1;
      state.wrongAt.push(now);
      return new ApiError(400, 'wrong_code', 'That code is not right. Check it and try again.');
    }
    state.code = null;
    return undefined;
  });
}

export async function forgetOldSignIns(db: Database, now: number): Promise<void> {
  await db
    .deleteFrom('sign_ins')
    .where('touched_at', '<', now - HOUR_MS)
    .execute();
}
