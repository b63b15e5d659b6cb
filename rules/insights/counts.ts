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
  wellSpent: Totals;
}

/** 1 counts a purchase in, and -1 takes it out again. */
export type Sign = 1 | -1;

export function noVerdicts(): Verdicts {
  return { rated: 0, regrets: 0, worthIt: 0, regretted: {}, wellSpent: {} };
}

function move(totals: Totals, purchase: Purchase, sign: Sign): void {
  const { amountMinor, currency } = spentOn(purchase);
  const total = (totals[currency] ?? 0) + sign * amountMinor;
  if (total === 0) delete totals[currency];
  else totals[currency] = total;
}

export function countRating(verdicts: Verdicts, purchase: Purchase, sign: Sign): void {
  verdicts.rated += sign;
  if (purchase.rating === 'regret') {
    verdicts.regrets += sign;
    move(verdicts.regretted, purchase, sign);
  } else if (purchase.rating === 'worth_it') {
    verdicts.worthIt += sign;
    move(verdicts.wellSpent, purchase, sign);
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
