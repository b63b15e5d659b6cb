import { spentOn, type Totals } from '../money';
import type { Purchase } from '../records';

export interface Counts {
  rated: number;
  regrets: number;
}

/** How a set of purchases was rated. */
export interface Verdicts extends Counts {
  worthIt: number;
  regretted: Totals;
}

/** 1 counts a purchase in, and -1 takes it out again. */
export type Sign = 1 | -1;

export function noVerdicts(): Verdicts {
  return { rated: 0, regrets: 0, worthIt: 0, regretted: {} };
}

export function countRating(verdicts: Verdicts, purchase: Purchase, sign: Sign): void {
  const { rating } = purchase;
  verdicts.rated += sign;
  if (rating === 'worth_it') verdicts.worthIt += sign;
  else if (rating === 'regret') {
    const { amountMinor, currency } = spentOn(purchase);
    const total = (verdicts.regretted[currency] ?? 0) + sign * amountMinor;
    verdicts.regrets += sign;
    if (total === 0) delete verdicts.regretted[currency];
    else verdicts.regretted[currency] = total;
  }
}

export function sumOf(all: Iterable<Counts>): Counts {
  const sum = { rated: 0, regrets: 0 };
  for (const { rated, regrets } of all) {
    sum.rated += rated;
    sum.regrets += regrets;
  }
  return sum;
}

/** A whole percentage, or null where nothing was rated. */
export function regretPercent({ rated, regrets }: Counts): number | null {
  return rated === 0 ? null : Math.round((regrets * 100) / rated);
}
