import { localDay, localTime, type DaySpan } from '../days';
import type { ShownPurchase } from '../merchants/shown';
import { addTo, type Totals } from '../money';
import type { Purchase } from '../records';
import { countRating, noVerdicts, type Verdicts } from './counts';
import { GROUP_OF, type Facet } from './facets';

/** Names the purchases that a figure is counted from, so that the figure can open them. */
export interface Scope {
  facet?: Facet;
  span?: DaySpan;
  /** Bought before, or since, the moment at which a step was taken. */
  side?: { of: number; isSince: boolean };
}

export interface Summary extends Verdicts {
  unrated: number;
  /** On rated and unrated purchases alike. */
  spent: Totals;
  /** On those that were worth it. */
  wellSpent: Totals;
}

/** On the day itself, a purchase came before if its time or its rating did. */
export function boughtSince(moment: number): (purchase: Purchase) => boolean {
  const [day, minute] = [localDay(moment), localTime(moment)];
  return ({ date, time, ratedAt, updatedAt }) =>
    date === day
      ? (time ?? minute) >= minute && (ratedAt ? Date.parse(ratedAt) : updatedAt) > moment
      : date > day;
}

/** A scope's purchases, and the others of its facet's kind that they are set against. */
export function purchasesIn(
  purchases: readonly ShownPurchase[],
  { facet, span, side }: Scope,
): { own: ShownPurchase[]; others: ShownPurchase[] } {
  const isSince = side && boughtSince(side.of);
  const groupOf = facet && GROUP_OF[facet.kind];
  const own: ShownPurchase[] = [];
  const others: ShownPurchase[] = [];
  for (const purchase of purchases) {
    if (span && (purchase.date < span.from || purchase.date > span.to)) continue;
    if (isSince && isSince(purchase) !== side.isSince) continue;
    const group = groupOf?.(purchase);
    if (group === facet?.value) own.push(purchase);
    else if (group) others.push(purchase);
  }
  return { own, others };
}

export function summaryOf(purchases: readonly Purchase[]): Summary {
  const summary: Summary = { ...noVerdicts(), unrated: 0, spent: {}, wellSpent: {} };
  for (const purchase of purchases) {
    if (purchase.rating === 'unrated') summary.unrated += 1;
    else countRating(summary, purchase, 1);
    if (purchase.refundedOn) continue;
    addTo(summary.spent, purchase);
    if (purchase.rating === 'worth_it') addTo(summary.wellSpent, purchase);
  }
  return summary;
}

/** One side of a comparison. */
export interface Side extends Summary {
  scope: Scope;
  /** For a mood or trigger: all regrets on this side that have one. */
  tagged: number;
}

export function sideOf(purchases: readonly ShownPurchase[], scope: Scope): Side {
  const { own, others } = purchasesIn(purchases, scope);
  return { ...summaryOf(own), scope, tagged: own.length + others.length };
}
