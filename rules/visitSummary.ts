import type { Verdict } from '@/types/vocabulary';
import { addTo, spentOn, type Totals } from './money';
import type { Pile, Step } from './visit';

export interface Summary {
  counts: Record<Verdict, number>;
  regretted: Totals;
  ratedIds: string[];
}

/** Goes by the purchases as they are now, since one may have been changed or deleted since. */
export function summarize(steps: readonly Step[], pile: Pile): Summary {
  const counts = { worth_it: 0, neutral: 0, regret: 0 };
  const summary: Summary = { counts, regretted: {}, ratedIds: [] };
  for (const id of new Set(steps.flatMap(({ act, card }) => (act in counts ? card.id : [])))) {
    const purchase = pile.find(id);
    if (!purchase || purchase.rating === 'unrated') continue;
    counts[purchase.rating] += 1;
    summary.ratedIds.push(id);
    if (purchase.rating === 'regret') addTo(summary.regretted, spentOn(purchase));
  }
  return summary;
}
