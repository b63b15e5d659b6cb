import type { Money } from '@/types/values';
import { monthStart, shiftDays } from './days';
import { amountPerRow } from './imports/repeats';
import { newestFirst } from './purchases';
import type { Purchase } from './records';

/** With fewer other purchases than this, no amount is usual. */
const FEWEST_FOR_USUAL = 3;
/** Prices move, so only purchases this near the card's date say what is usual. */
const DAYS_AROUND = 365;

/** What helps the user remember a purchase. No rating goes into it, since that would steer the next. */
export interface CardFacts {
  /** 4 for the fourth purchase from its merchant in its month. */
  placeInMonth: number;
  /** The median of the others. */
  usual: Money | undefined;
}

export function factsOf(purchase: Purchase, fromMerchant: readonly Purchase[]): CardFacts {
  const { id, date, currency } = purchase;
  const month = monthStart(date);
  const [from, to] = [shiftDays(date, -DAYS_AROUND), shiftDays(date, DAYS_AROUND)];
  const amounts: number[] = [];
  let placeInMonth = 1;
  for (const other of fromMerchant) {
    if (other.id === id || other.date < from || other.date > to) continue;
    if (other.currency === currency) amounts.push(amountPerRow(other));
    const isEarlier = other.date >= month && newestFirst(purchase, other) < 0;
    if (isEarlier) placeInMonth += other.countedRepeats ?? 1;
  }
  const amountMinor = Float64Array.from(amounts).sort()[(amounts.length - 1) >> 1] ?? 0;
  const usual = amounts.length >= FEWEST_FOR_USUAL ? { amountMinor, currency } : undefined;
  return { placeInMonth, usual };
}
