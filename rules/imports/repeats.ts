import type { PurchaseData } from '../records';

// Equal bank rows are one purchase. `repeats` says how many they are, and `countedRepeats` how many
// of them its amount includes.

type Counted = Pick<PurchaseData, 'amountMinor' | 'countedRepeats'>;

export function amountPerRow({ amountMinor, countedRepeats }: Counted): number {
  return amountMinor / (countedRepeats ?? 1);
}

/** The purchase's amount with that many of its rows included. */
export function counting(purchase: Counted, rows: number): Counted {
  return {
    amountMinor: Math.max(1, Math.round(amountPerRow(purchase) * rows)),
    countedRepeats: rows,
  };
}
