import { hasCodeExpired } from '@/rules/signIn';
import type { CodeAnswer } from '@/rules/wire';
import { parseStored, type KeyValueStore } from '../storage/keyValue';

// A phone may drop the app while its user is in their mail. Signing in works without this, so
// failing storage is let pass.

const KEY = 'coach.awaitedCode';
const ignore = (): undefined => undefined;

export interface AwaitedCode extends CodeAnswer {
  email: string;
  sentAt: number;
}

export function keepAwaitedCode(storage: KeyValueStore, awaited: AwaitedCode): Promise<void> {
  return storage.setItem(KEY, JSON.stringify(awaited)).catch(ignore);
}

export function forgetAwaitedCode(storage: KeyValueStore): Promise<void> {
  return storage.multiRemove([KEY]).catch(ignore);
}

export async function readAwaitedCode(
  storage: KeyValueStore,
  now: number,
): Promise<AwaitedCode | undefined> {
  const awaited = (parseStored(await storage.getItem(KEY).catch(ignore)) ?? {}) as AwaitedCode;
  const { email, delivery, sentAt } = awaited;
  const isWhole =
    typeof email === 'string' && ['email', 'console'].includes(delivery) && Number.isFinite(sentAt);
  if (isWhole && !hasCodeExpired(sentAt, now)) return awaited;
  await forgetAwaitedCode(storage);
  return undefined;
}
