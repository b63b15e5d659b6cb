import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Secrets } from '../secrets';
import { parseStored } from '../storage/keyValue';
import type { Session } from '../storage/state';

export const SESSION_KEY = 'coach.session';
export const ENDED_KEY = 'coach.ended';

/** A user's data that stayed on the device when their session ended. */
export interface KeptCopy extends Omit<Session, 'token'> {
  hasUnsent: boolean;
  /** The user has been told that the server no longer knows it. */
  isAnnounced?: boolean;
}

/** Remembered until the server has revoked it and its copy is gone. */
export interface EndedSession {
  tokenDigest: string;
  copy?: KeptCopy;
}

/** The hash that the server keeps of a token. It can end that session, and cannot use it. */
export function digestOf(token: string): string {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify([token]))));
}

function areTexts(...values: unknown[]): boolean {
  return values.every((value) => typeof value === 'string');
}

export async function readSession(secrets: Secrets): Promise<Session | undefined> {
  const session = (parseStored(await secrets.getItem(SESSION_KEY)) ?? {}) as Session;
  return areTexts(session.userId, session.email, session.token) ? session : undefined;
}

export async function readEnded(secrets: Secrets): Promise<EndedSession[]> {
  const stored = parseStored(await secrets.getItem(ENDED_KEY));
  return (Array.isArray(stored) ? stored : []).filter(
    (ended: EndedSession | null) =>
      areTexts(ended?.tokenDigest) &&
      (!ended?.copy || areTexts(ended.copy.userId, ended.copy.email)),
  );
}

export function writeEnded(secrets: Secrets, ended: EndedSession[]): Promise<void> {
  if (ended.length === 0) return secrets.removeItem(ENDED_KEY);
  return secrets.setItem(ENDED_KEY, JSON.stringify(ended));
}
