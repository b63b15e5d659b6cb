import type { ClockTime, Day } from '@/types/values';
import { isoWeekday, monthStart, shiftDays, shiftMonths, type DaySpan } from '../days';
import type { ShownPurchase } from '../merchants/shown';

export const PERIODS = ['all', 'days90', 'month'] as const;
export type Period = (typeof PERIODS)[number];

export const WINDOW_HOURS = 3;
/** Each window by the hour it starts at. */
export const WINDOWS = ['0', '3', '6', '9', '12', '15', '18', '21'] as const;

/** The kinds that can be a finding. */
export const GROUP_KINDS = [
  'merchant',
  'category',
  'window',
  'weekday',
  'trigger',
  'mood',
] as const;
export type GroupKind = (typeof GROUP_KINDS)[number];

export const FACET_KINDS = [...GROUP_KINDS, 'month'] as const;
export type FacetKind = (typeof FACET_KINDS)[number];

/** What a group of purchases has in common: `weekday 5`, `window 21`, `month 2026-03`. */
export interface Facet {
  kind: FacetKind;
  value: string;
}

export function isSameFacet(a: Facet, b: Facet): boolean {
  return a.kind === b.kind && a.value === b.value;
}

/** Only regrets carry these. */
export function isTag(kind: FacetKind | undefined): kind is 'mood' | 'trigger' {
  return kind === 'mood' || kind === 'trigger';
}

export const ALL_TIME: DaySpan = { from: '0000-01-01', to: '9999-12-31' };

export function spanOf(period: Period, today: Day): DaySpan {
  if (period === 'all') return ALL_TIME;
  if (period === 'days90') return { from: shiftDays(today, -89), to: today };
  const from = monthStart(today);
  return { from, to: shiftDays(shiftMonths(from, 1), -1) };
}

export function windowIndex(time: ClockTime): number {
  return Math.floor(+time.slice(0, 2) / WINDOW_HOURS);
}

/** The group that a purchase is in, for each kind. Without one it stays out of that kind's rates. */
export const GROUP_OF: Record<FacetKind, (purchase: ShownPurchase) => string | null | undefined> = {
  merchant: ({ merchantId }) => merchantId,
  category: ({ category }) => category,
  window: ({ time }) => time && WINDOWS[windowIndex(time)],
  weekday: ({ date, dateKind }) => (dateKind ? null : String(isoWeekday(date))),
  trigger: ({ rating, trigger }) => (rating === 'regret' ? trigger : null),
  mood: ({ rating, mood }) => (rating === 'regret' ? mood : null),
  month: ({ date }) => date.slice(0, 7),
};

export function inGroup(
  purchases: readonly ShownPurchase[],
  { kind, value }: Facet,
): ShownPurchase[] {
  const groupOf = GROUP_OF[kind];
  return purchases.filter((purchase) => groupOf(purchase) === value);
}
