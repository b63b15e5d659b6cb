import type { Day, Money } from '@/types/values';
import { decimalsOf } from './currencies';
import { LIMITS } from './limits';

export function toUnits(amountMinor: number, currency: string): number {
  return amountMinor / 10 ** decimalsOf(currency);
}

export function largestAmountMinor(currency: string): number {
  return LIMITS.amount * 10 ** decimalsOf(currency);
}

/** What a purchase adds to a spending total: nothing once it is refunded. */
export function spentOn(purchase: Money & { refundedOn?: Day | null }): Money {
  return purchase.refundedOn ? { amountMinor: 0, currency: purchase.currency } : purchase;
}

/** Minor units by currency code. Amounts in different currencies are never added together. */
export type Totals = Record<string, number>;

export function addTo(totals: Totals, { amountMinor, currency }: Money): void {
  totals[currency] = (totals[currency] ?? 0) + amountMinor;
}

export function totalsOf(amounts: Iterable<Money>): Totals {
  const totals: Totals = {};
  for (const amount of amounts) addTo(totals, amount);
  return totals;
}

export function spendingOf(purchases: readonly (Money & { refundedOn?: Day | null })[]): Totals {
  const totals: Totals = {};
  purchases.forEach((purchase) => addTo(totals, spentOn(purchase)));
  return totals;
}

/** One line per currency, the user's own first. With nothing to sum, a zero in their own. */
export function linesOf(totals: Totals, ownCurrency: string): Money[] {
  const lines = Object.entries(totals)
    .map(([currency, amountMinor]) => ({ currency, amountMinor }))
    .sort(
      (a, b) =>
        Number(b.currency === ownCurrency) - Number(a.currency === ownCurrency) ||
        (a.currency < b.currency ? -1 : 1),
    );
  return lines.length > 0 ? lines : [{ currency: ownCurrency, amountMinor: 0 }];
}
