import type { PurchaseData } from '../records';

/** What one charge cost, however many equal ones the purchase counts. */
export function unitPrice({ amountMinor, countedRepeats }: PurchaseData): number {
  return Math.round(amountMinor / (countedRepeats ?? 1));
}

export function isWithinTenPercent(amount: number, reference: number): boolean {
  return Math.abs(amount - reference) * 10 <= reference;
}

export function isHalfToTwice(amount: number, reference: number): boolean {
  return amount * 2 >= reference && amount <= reference * 2;
}
