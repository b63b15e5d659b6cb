import type { Day } from '@/types/values';
import { shiftDays } from '../days';
import type { ShownPurchase } from '../merchants/shown';
import { regretPercent } from './counts';
import { sideOf, type Side } from './scope';

const DAYS = 28;
export const FEWEST_TO_COMPARE = 5;

export interface Trend {
  earlier: Side;
  recent: Side;
  /** The change between the two rates as they are shown, in points, or why it is not given. */
  change: number | 'few_ratings' | 'mostly_unrated';
}

function changeBetween(earlier: Side, recent: Side): Trend['change'] {
  const sides = [earlier, recent];
  if (sides.some(({ rated }) => rated < FEWEST_TO_COMPARE)) return 'few_ratings';
  if (sides.some(({ rated, unrated }) => unrated > rated)) return 'mostly_unrated';
  return Number(regretPercent(recent)) - Number(regretPercent(earlier));
}

/** The 4 weeks up to today, beside the 4 before. */
export function trendOf(purchases: readonly ShownPurchase[], today: Day): Trend {
  const ending = (to: Day): Side =>
    sideOf(purchases, { span: { from: shiftDays(to, 1 - DAYS), to } });
  const earlier = ending(shiftDays(today, -DAYS));
  const recent = ending(today);
  return { earlier, recent, change: changeBetween(earlier, recent) };
}
