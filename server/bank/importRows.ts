import { latestDayOnEarth } from '@/rules/days';
import { LIMITS } from '@/rules/limits';
import { merchantKey, readableMerchant } from '@/rules/merchants';
import type { PurchaseData } from '@/rules/records';
import { shorten } from '@/rules/text';
import { digest } from '../digest';
import { ApiError } from '../errors';
import type { Ledger } from '../sync/ledger';
import type { BankAccount, BankTransaction } from './provider';

/** 96 bits: no collisions, and short enough to store 20,000 on a device. */
export const DERIVED_ID_LENGTH = 16;
const LONGEST_BANK_TEXT = 140;

/**
 * Groups posted purchases by the duplicate key: account, day, amount and merchant. The purchase's
 * id is that key's hash, so a deleted one leaves a marker that stops it coming back.
 */
function byDuplicateKey(
  accountId: string,
  transactions: BankTransaction[],
  now: number,
): Map<string, { row: BankTransaction; providerIds: Set<string> }> {
  const latestDay = latestDayOnEarth(now);
  const groups = new Map<string, { row: BankTransaction; providerIds: Set<string> }>();
  for (const row of transactions) {
    if (row.kind !== 'purchase' || row.pending || row.amountMinor <= 0 || row.date > latestDay)
      continue;
    const key = digest(accountId, row.date, row.amountMinor, merchantKey(row.merchant));
    const id = key.slice(0, DERIVED_ID_LENGTH);
    const group = groups.get(id) ?? { row, providerIds: new Set() };
    group.providerIds.add(row.id);
    groups.set(id, group);
  }
  return groups;
}

/** Adds purchases. Of one that exists it sets only the server's own fields, and not its stamp. */
export async function importRows(
  ledger: Ledger,
  accountId: string,
  { transactions, currency }: BankAccount,
  demo: boolean,
  now: number,
): Promise<void> {
  const groups = byDuplicateKey(accountId, transactions, now);
  await ledger.load('purchase', [...groups.keys()]);
  for (const [id, { row, providerIds }] of groups) {
    const stored = ledger.get('purchase', id);
    const most = Math.max(providerIds.size, stored?.data?.repeats ?? 1);
    const repeats = most > 1 ? most : undefined;
    if (stored) {
      if (stored.data && (stored.data.accountId !== accountId || stored.data.repeats !== repeats)) {
        ledger.put({ ...stored, data: { ...stored.data, accountId, repeats } });
      }
      continue;
    }
    const noRoom = await ledger.roomProblem('purchase');
    if (noRoom) throw new ApiError(413, 'too_large', noRoom);
    const data: PurchaseData = {
      source: 'linked',
      accountId,
      merchant: shorten(readableMerchant(row.merchant), LIMITS.name),
      bankText: shorten(row.merchant, LONGEST_BANK_TEXT),
      amountMinor: row.amountMinor,
      currency,
      date: row.date,
      time: row.time ?? undefined,
      category: row.category ?? 'other',
      rating: 'unrated',
      repeats,
      demo: demo || undefined,
    };
    ledger.put({ kind: 'purchase', id, updatedAt: now, data });
  }
}
