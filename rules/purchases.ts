import type { Purchase, PurchaseData } from '@/rules/records';
import type { Day } from '@/types/values';
import type { Rating } from '@/types/vocabulary';

/** By day, then time. A purchase without a time follows the timed ones of its day. */
export function newestFirst(a: Purchase, b: Purchase): number {
  if (a.date !== b.date) return a.date < b.date ? 1 : -1;
  const timeA = a.time ?? '';
  const timeB = b.time ?? '';
  if (timeA !== timeB) return timeA < timeB ? 1 : -1;
  return a.id < b.id ? 1 : -1;
}

export type RatingFields = Pick<PurchaseData, 'rating' | 'mood' | 'trigger' | 'ratedAt'>;

/** Only a regret has a mood and a trigger, so any other rating clears them. */
export function ratingFields(purchase: PurchaseData, rating: Rating, now: number): RatingFields {
  const keepsTags = rating === 'regret';
  return {
    rating,
    mood: keepsTags ? (purchase.mood ?? null) : null,
    trigger: keepsTags ? (purchase.trigger ?? null) : null,
    ratedAt: rating === 'unrated' ? null : new Date(now).toISOString(),
  };
}

export function lacksTags({ rating, mood, trigger }: PurchaseData): boolean {
  return rating === 'regret' && !(mood && trigger);
}

export interface DayOfPurchases {
  day: Day;
  purchases: Purchase[];
}

/** Newest day first. Each day is left for the caller to sort, since few of them are ever shown. */
export function groupByDay(purchases: readonly Purchase[]): DayOfPurchases[] {
  const days = new Map<Day, DayOfPurchases>();
  for (const purchase of purchases) {
    const group = days.get(purchase.date);
    if (group) group.purchases.push(purchase);
    else days.set(purchase.date, { day: purchase.date, purchases: [purchase] });
  }
  return [...days.values()].sort((a, b) => (a.day < b.day ? 1 : -1));
}
