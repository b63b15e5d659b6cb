import { shiftDays } from '@/rules/days';
import { findingsIn } from '@/rules/insights/findings';
import { tallyRatings } from '@/rules/insights/tally';
import { nameKey } from '@/rules/merchants/identity';
import type { ShownPurchase } from '@/rules/merchants/shown';
import type { Purchase } from '@/rules/records';
import { purchaseOf } from '../../harness/device';

export const FRIDAY = '2026-01-02';
export const MONDAY = '2026-01-05';

export function shown(fields: Partial<Purchase>): ShownPurchase {
  const purchase = purchaseOf('any', fields);
  const { merchant } = purchase;
  return { ...purchase, merchantId: nameKey(merchant), merchantName: merchant, isMuted: false };
}

const spaced =
  (daysApart: number) =>
  (first: string, regrets: number, rated: number, fields: Partial<Purchase> = {}) =>
    Array.from({ length: rated }, (_, index) =>
      shown({
        date: shiftDays(first, daysApart * index),
        rating: index < regrets ? 'regret' : 'worth_it',
        ...fields,
      }),
    );

/** Rated purchases from a day on, the first of them regrets. */
export const weekly = spaced(7);
export const daily = spaced(1);

export const findingsOf = (purchases: ShownPurchase[], ...kinds: string[]) =>
  findingsIn(tallyRatings(purchases)).filter(({ kind }) => !kinds.length || kinds.includes(kind));
