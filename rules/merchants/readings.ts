import hash from '@emotion/hash';
import type { Category } from '@/types/vocabulary';
import type { PurchaseData } from '../records';

/** What a merchant is recognised by. Without the bank's text, the name was typed. */
export type Payee = Pick<PurchaseData, 'merchant' | 'bankText' | 'formerName'>;

export const READING_LISTS = ['typed', 'bank', 'edited', 'joined'] as const;
export type ReadingList = (typeof READING_LISTS)[number];
export type ReadingRow = readonly [name: string, category: Category, ...appliesTo: string[]];

/**
 * Where the text rule says something other than what is stored. With this, showing a purchase needs
 * neither the rule nor its lists. Three lists apply to payees, by their mark: `typed` ones, the
 * `bank`'s, and the bank's whose stored name may have been `edited`. `joined` applies to the keys
 * of names, and leads from one form of a name to the best.
 */
export type Readings = Record<ReadingList, readonly ReadingRow[]>;

export const NO_READINGS: Readings = { typed: [], bank: [], edited: [], joined: [] };

/** Renaming one bank purchase leaves it with its merchant, which the bank's text decides. */
export function storedName({ merchant, bankText, formerName }: Payee): string {
  return (bankText && formerName) || merchant;
}

/** Short, since a device may keep thousands. The stored name's hash comes first. */
export function payeeMark(payee: Payee): string {
  const name = storedName(payee);
  return `${hash(name)}.${hash(`${payee.bankText ?? ''}\n${name}`)}`;
}

/** Equal for the same set of payees, in whatever order and however often each comes. */
export function markOfAll(payees: readonly Payee[]): string {
  const texts = new Set(payees.map((payee) => `${storedName(payee)}\n${payee.bankText ?? ''}`));
  let sum = 0;
  for (const text of texts) sum += parseInt(hash(text), 36);
  return String(sum);
}
