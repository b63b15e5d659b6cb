import { merchantKey } from '@/rules/merchants/firstRule';
import { digest } from '../digest';
import type { BankTransaction } from './provider';

/** 96 bits: no collisions, and short enough to store 20,000 on a device. */
const ID_LENGTH = 16;

export function derivedId(...parts: (string | number)[]): string {
  return digest(...parts).slice(0, ID_LENGTH);
}

/**
 * The hash of a row's duplicate key, which is its purchase's id and all that a deleted one leaves.
 * That is a stored format, so it goes by the first release's merchant rule, which never changes.
 */
export function duplicateKeyOf(
  accountId: string,
  { date, amountMinor, merchant }: BankTransaction,
): string {
  return derivedId(accountId, date, amountMinor, merchantKey(merchant));
}
