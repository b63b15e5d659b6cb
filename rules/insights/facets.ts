import hash from '@emotion/hash';
import type { Purchase } from '@/rules/records';
import type { ClockTime, Day } from '@/types/values';
import { isoWeekday, monthStart, shiftDays, shiftMonths, type DaySpan } from '../days';
import { fold } from '../text';

export const PERIODS = ['all', 'days90', 'month'] as const;
export type Period = (typeof PERIODS)[number];

export const WINDOW_HOURS = 3;
/** Each window by the hour it starts at. */
export const WINDOWS = [0, 3, 6, 9, 12, 15, 18, 21] as const;

export const FACET_KINDS = [
  'weekday',
  'window',
  'mood',
  'trigger',
  'category',
  'merchant',
  'month',
] as const;
export type FacetKind = (typeof FACET_KINDS)[number];

/** One bar of one chart: `weekday 5`, `window 21`, `mood bored`, `month 2026-03`. */
export interface Facet<K extends FacetKind = FacetKind> {
  kind: K;
  value: string;
}

export function spanOf(period: Period, today: Day): DaySpan {
  if (period === 'all') return { from: '0000-01-01', to: '9999-12-31' };
  if (period === 'days90') return { from: shiftDays(today, -89), to: today };
  const from = monthStart(today);
  return { from, to: shiftDays(shiftMonths(from, 1), -1) };
}

export function windowIndex(time: ClockTime): number {
  return Math.floor(+time.slice(0, 2) / WINDOW_HOURS);
}

/** A hash, so that a merchant's name never appears in an address. */
export function merchantFacetValue(merchant: string): string {
  return hash(fold(merchant));
}

/** The rated purchases that a bar or a pattern was counted from. */
export function purchasesBehind(
  purchases: readonly Purchase[],
  { kind, value }: Facet,
  { from, to }: DaySpan,
): Purchase[] {
  const merchantValues = new Map<string, string>();
  const valueOf: Record<FacetKind, (purchase: Purchase) => string | null | undefined> = {
    weekday: ({ date }) => String(isoWeekday(date)),
    window: ({ time }) => time && String(WINDOWS[windowIndex(time)]),
    mood: ({ mood }) => mood,
    trigger: ({ trigger }) => trigger,
    category: ({ category }) => category,
    month: ({ date }) => date.slice(0, 7),
    merchant: ({ merchant }) => {
      if (!merchantValues.has(merchant)) merchantValues.set(merchant, merchantFacetValue(merchant));
      return merchantValues.get(merchant);
    },
  };
  return purchases.filter(
    (purchase) =>
      purchase.rating !== 'unrated' &&
      purchase.date >= from &&
      purchase.date <= to &&
      valueOf[kind](purchase) === value,
  );
}
