import { CATEGORIES, type Category } from '@/types/vocabulary';
import { newestFirst } from '../purchases';
import type { MerchantBook } from './book';
import { nameKey, type Reading } from './identity';
import type { ShownPurchase } from './shown';

/** Each merchant's latest purchase, newest first. */
export function recentMerchants(parts: readonly (readonly ShownPurchase[])[]): ShownPurchase[] {
  const latest = new Map<string, ShownPurchase>();
  for (const part of parts) {
    for (const purchase of part) {
      const known = latest.get(purchase.merchantId);
      if (!known || newestFirst(purchase, known) < 0) latest.set(purchase.merchantId, purchase);
    }
  }
  return [...latest.values()].sort(newestFirst);
}

/** Those that start with what was typed come before those that only hold it. */
export function merchantsLike(
  typed: string,
  recent: readonly ShownPurchase[],
  most: number,
): ShownPurchase[] {
  const key = nameKey(typed);
  const starting = recent.filter(({ merchantId }) => merchantId.startsWith(key));
  const holding = recent.filter(({ merchantId }) => merchantId.indexOf(key) > 0);
  return [...starting, ...holding].slice(0, most);
}

/** The user's choice for that merchant, else what it had last time, else what its name tells. */
export function suggestedCategory(
  typed: string,
  read: ((name: string) => Reading) | undefined,
  book: MerchantBook,
  recent: readonly ShownPurchase[],
): Category | undefined {
  if (!typed.trim()) return undefined;
  const reading = read?.(typed);
  for (const { id, categorised } of [typed, reading?.name ?? typed].map(book.named)) {
    if (categorised?.category) return categorised.category;
    const last = recent.find(({ merchantId }) => merchantId === id);
    if (last && (last.category !== 'other' || last.categorisedAt)) return last.category;
  }
  return reading?.category === 'other' ? undefined : reading?.category;
}

/** The category that most of these purchases have. */
export function usualCategory(purchases: readonly ShownPurchase[]): Category {
  const count = (wanted: Category): number =>
    purchases.filter(({ category }) => category === wanted).length;
  return CATEGORIES.reduce((best, each) => (count(each) > count(best) ? each : best));
}
