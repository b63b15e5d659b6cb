import { randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { DAY_MS, HOUR_MS } from '@/rules/days';
import { CODE_LENGTH, hasCodeExpired } from '@/rules/signIn';
import type { Database } from '../db/tables';
import { digest } from '../digest';
import { ApiError } from '../errors';
import { changeAttempts, type IssuedCode } from './attempts';

/** Who is signing in, and from where. Each network has a code and an allowance of its own. */
export interface Claimant {
  email: string;
  network: string;
}

interface Allowance {
  of: string;
  withinMs: number;
  perNetwork: number;
  inAll: number;
}

const CODES: Allowance = { of: 'codes', withinMs: HOUR_MS, perNetwork: 5, inAll: 120 };
const HOURLY_TRIES: Allowance = {
  of: 'wrong codes',
  withinMs: HOUR_MS,
  perNetwork: 15,
  inAll: Infinity,
};
/** A try is compared with one code of a million, so 480 succeed 1 time in 2,083. */
const DAILY_TRIES: Allowance = { of: 'wrong codes', withinMs: DAY_MS, perNetwork: 20, inAll: 480 };
const TRIES_PER_CODE = 5;

function overAllowance(
  { of, withinMs, perNetwork, inAll }: Allowance,
  uses: Pick<IssuedCode, 'network' | 'at'>[],
  network: string,
  now: number,
): ApiError | undefined {
  const all = uses.filter(({ at }) => at > now - withinMs);
  const own = all.filter((use) => use.network === network);
  const mustLapse = own.at(-perNetwork) ?? all.at(-inAll);
  if (!mustLapse) return undefined;
  const wait = formatDistanceStrict(mustLapse.at + withinMs, now, { roundingMethod: 'ceil' });
  const message = `Too many ${of} for this address. Try again in ${wait}.`;
  return new ApiError(429, 'too_many_tries', message);
}

/** Once it is sent, the code replaces its network's earlier one. If `send` fails, nothing changes. */
export async function issueCode(
  db: Database,
  { email, network }: Claimant,
  now: number,
  send: (code: string) => Promise<void>,
): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const salt = randomBytes(16).toString('base64url');
  await changeAttempts(db, email, now, ({ codes }) => {
    const refusal = overAllowance(CODES, codes, network, now);
    if (!refusal) codes.push({ salt, network, at: now });
    return refusal;
  });
  try {
    await send(code);
  } catch (error) {
    await changeAttempts(db, email, now, (attempts) => {
      attempts.codes = attempts.codes.filter((issued) => issued.salt !== salt);
    });
    throw error;
  }
  await changeAttempts(db, email, now, ({ codes }) => {
    for (const issued of codes) if (issued.salt === salt) issued.hash = digest(salt, code);
  });
}

/** The network's own code. Without one, the newest: a phone can leave Wi-Fi between the two steps. */
function codeToTry(codes: IssuedCode[], network: string, now: number): IssuedCode | undefined {
  const sent = codes.filter(({ hash, at }) => hash && !hasCodeExpired(at, now));
  const own = sent.findLast((code) => code.network === network);
  return [own, sent.at(-1)].find((code) => code && !code.isUsed);
}

/** Uses up the code, or throws the reason it is not accepted. */
export function redeemCode(
  db: Database,
  { email, network }: Claimant,
  typed: string,
  now: number,
): Promise<void> {
  return changeAttempts(db, email, now, ({ codes, wrongTries }) => {
    const refusal =
      overAllowance(DAILY_TRIES, wrongTries, network, now) ??
      overAllowance(HOURLY_TRIES, wrongTries, network, now);
    if (refusal) return refusal;
    const code = codeToTry(codes, network, now);
    // Counted by network, so that a stranger's tries cannot use up the owner's code.
    const misses = wrongTries.filter((it) => it.network === network && it.salt === code?.salt);
    if (!code?.hash || misses.length >= TRIES_PER_CODE) {
      return new ApiError(400, 'code_expired', 'That code has expired. Ask for a new one.');
    }
    if (!timingSafeEqual(Buffer.from(digest(code.salt, typed)), Buffer.from(code.hash))) {
      wrongTries.push({ salt: code.salt, network, at: now });
      return new ApiError(400, 'wrong_code', 'That code is not right. Check it and try again.');
    }
    code.isUsed = true;
    return undefined;
  });
}
