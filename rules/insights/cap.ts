import type { Day } from '@/types/values';
import type { Category, GoalPeriod } from '@/types/vocabulary';
import { decimalsOf } from '../currencies';
import { daysBetween, shiftDays, type DaySpan } from '../days';
import type { GoalTerms } from '../goals';
import type { ShownPurchase } from '../merchants/shown';
import { largestAmountMinor } from '../money';
import { sideOf, type Side } from './scope';

const LOOK_BACK_DAYS = 84;
const DAYS_IN: Record<GoalPeriod, number> = { week: 7, month: 30 };

export interface SuggestedCap {
  terms: GoalTerms & { currency: string };
  /** The spending that the figure comes from, and how many days it covers. */
  basis: Side;
  days: number;
}

/** The user's latest 12 weeks of purchases, moved back if the category has none in them. */
function lookBack(all: readonly ShownPurchase[], own: readonly ShownPurchase[]): DaySpan {
  const latest = (purchases: readonly ShownPurchase[]): Day =>
    purchases.reduce((day, { date }) => (date > day ? date : day), '');
  const [last, lastOwn] = [latest(all), latest(own)];
  const to = daysBetween(lastOwn, last) < LOOK_BACK_DAYS ? last : lastOwn;
  const first = all.reduce((day, { date }) => (date < day ? date : day), to);
  const from = shiftDays(to, 1 - LOOK_BACK_DAYS);
  return { from: from < first ? first : from, to };
}

function commonestCurrency(purchases: readonly ShownPurchase[]): [string, number] {
  const counts = new Map<string, number>();
  for (const { currency } of purchases) counts.set(currency, (counts.get(currency) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1] || (a[0] < b[0] ? -1 : 1))[0] as [string, number];
}

/** Down to two leading digits and whole units, as people say a target. */
function roundFigure(amountMinor: number, currency: string): number {
  const digits = String(Math.floor(amountMinor)).length;
  const step = 10 ** Math.max(digits - 2, decimalsOf(currency));
  return Math.min(Math.max(1, Math.floor(amountMinor / step)) * step, largestAmountMinor(currency));
}

/**
 * What the user has been spending in a category, less what they regretted, and no less than half.
 * It is weekly where they buy every week. Without any spending there is none.
 */
export function suggestedCap(
  purchases: readonly ShownPurchase[],
  category: Category,
): SuggestedCap | undefined {
  const paid = purchases.filter((each) => each.category === category && !each.refundedOn);
  if (paid.length === 0) return undefined;
  const span = lookBack(purchases, paid);
  const days = daysBetween(span.from, span.to) + 1;
  const [currency, count] = commonestCurrency(paid.filter(({ date }) => date >= span.from));
  const basis = sideOf(paid, { facet: { kind: 'category', value: category }, span });

  const spent = basis.spent[currency] ?? 0;
  const kept = Math.max(spent - (basis.regretted[currency] ?? 0), spent / 2);
  const period = count * DAYS_IN.week >= days ? 'week' : 'month';
  // A few days' spending is not scaled up to a whole period.
  const perPeriod = (kept * DAYS_IN[period]) / Math.max(days, DAYS_IN[period]);
  const target = roundFigure(perPeriod, currency);
  return { terms: { type: 'spend_cap_category', category, currency, period, target }, basis, days };
}
