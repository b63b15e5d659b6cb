import { LIMITS } from '../limits';
import type { Purchase } from '../records';
import { MOST_SPELLINGS } from '../records/merchant';
import { byteLength } from '../text';
import type { MerchantBook } from './book';
import { nameKey } from './identity';
import { storedName, type Payee } from './readings';

/** A choice must beat those that it replaces, even on a device whose clock is slow. */
export function timeAfter(now: number, earlier: readonly (string | null | undefined)[]): string {
  const time = earlier.reduce((most, each) => Math.max(most, Date.parse(each ?? '') + 1 || 0), now);
  return new Date(time).toISOString();
}

/** One payee for each name that the rule reads in these, as many as a record holds. */
export function spellingsOf(payees: readonly (Payee | Purchase)[], book: MerchantBook): Payee[] {
  const spellings = new Map<string, Payee>();
  for (const payee of payees) {
    const merchant = book.rereadingOf(payee)?.name ?? storedName(payee);
    const { bankText } = payee;
    if (!spellings.has(merchant))
      spellings.set(merchant, { merchant, ...(bankText && { bankText }) });
  }
  const distinct = new Map(
    [...spellings.values()].reverse().map((each) => [nameKey(each.merchant), each]),
  );
  let room = LIMITS.bytesPerText;
  return [...distinct.values()]
    .filter((each) => (room -= byteLength(JSON.stringify(each)) + 1) >= 0)
    .slice(0, MOST_SPELLINGS);
}
