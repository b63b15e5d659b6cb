import { CATEGORY_NAMES } from '@/constants/copy/common';
import { goalsCopy } from '@/constants/copy/goals';
import type { GoalResult } from '@/rules/goals';
import { regretPercent } from '@/rules/insights/counts';
import type { GoalData } from '@/rules/records';
import { priceText, roundPriceText } from './prices';

export function goalTitle({ type, target, period, category, currency }: GoalData): string {
  if (type === 'no_spend_days') return goalsCopy.noSpend(target, period);
  if (type === 'regret_rate_below') return goalsCopy.regretBelow(target, period);
  const cap = roundPriceText({ amountMinor: target, currency: currency ?? '' });
  return goalsCopy.cap(cap, CATEGORY_NAMES[category ?? 'other'], period);
}

export function goalCounts(
  { type, currency }: GoalData,
  { value, target, rated }: GoalResult,
): string {
  if (type === 'no_spend_days') return goalsCopy.daysFree(value, target);
  if (type === 'regret_rate_below') return goalsCopy.regretted(value, rated);
  const money = (amountMinor: number) => ({ amountMinor, currency: currency ?? '' });
  return goalsCopy.spent(priceText(money(value)), roundPriceText(money(target)));
}

/** How much of a cap is left, or how far it is passed. */
export function capMargin(
  { type, currency }: GoalData,
  { value, target }: GoalResult,
): string | undefined {
  if (type !== 'spend_cap_category') return undefined;
  const margin = priceText({ amountMinor: Math.abs(target - value), currency: currency ?? '' });
  return value > target ? goalsCopy.over(margin) : goalsCopy.left(margin);
}

/** For a regret goal the rate itself, since a percentage of a percentage would mislead. */
export function goalPercent({ type }: GoalData, { share, value, rated }: GoalResult): string {
  const percent =
    type === 'regret_rate_below'
      ? regretPercent({ rated, regrets: value })
      : Math.round(share * 100);
  return percent === null ? '–' : `${percent}%`;
}
