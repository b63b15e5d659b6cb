import type { Purchase } from '@/rules/records';
import type { Verdict } from '@/types/vocabulary';
import { totalsOf, type Totals } from './money';
import { newestFirst } from './purchases';

export const PURCHASES_PER_TIP = 5;

export type Outcome = Verdict | 'later';

export interface HandledCard {
  /** The purchase as it was before, which is what Undo returns it to. */
  before: Purchase;
  outcome: Outcome;
}

/** One sitting with the deck. */
export interface Visit {
  /** The first is on top. */
  cards: Purchase[];
  handled: HandledCard[];
  /** How many ratings there were at the last tip, so that Undo does not bring a tip twice. */
  ratedAtLastTip: number;
  showsTip: boolean;
}

export function startVisit(unrated: readonly Purchase[]): Visit {
  return { cards: [...unrated].sort(newestFirst), handled: [], ratedAtLastTip: 0, showsTip: false };
}

/**
 * Takes in what changed elsewhere. The top card stays on top; with `holdTop` it stays even when it
 * is no longer unrated, because the user may be about to let go of it.
 */
export function refreshVisit(visit: Visit, unrated: readonly Purchase[], holdTop: boolean): Visit {
  const top = visit.showsTip ? undefined : visit.cards[0];
  const seen = new Set([top?.id, ...visit.handled.map(({ before }) => before.id)]);
  const cards = unrated.filter(({ id }) => !seen.has(id)).sort(newestFirst);
  const kept = holdTop ? top : unrated.find(({ id }) => id === top?.id);
  if (kept) cards.unshift(kept);
  return { ...visit, cards, showsTip: visit.showsTip && cards.length > 0 };
}

export function ratedCards(handled: readonly HandledCard[]): HandledCard[] {
  return handled.filter(({ outcome }) => outcome !== 'later');
}

/** Whether rating the top card would bring up a tip. */
export function isTipNext(visit: Visit): boolean {
  const isDue = ratedCards(visit.handled).length + 1 >= visit.ratedAtLastTip + PURCHASES_PER_TIP;
  return isDue && !visit.showsTip && visit.cards.length > 1;
}

/** Moves past the top card. Without `handled`, its purchase is gone and leaves nothing to undo. */
export function advance(visit: Visit, handled?: HandledCard): Visit {
  const showsTip = handled !== undefined && handled.outcome !== 'later' && isTipNext(visit);
  const history = handled ? [...visit.handled, handled] : visit.handled;
  return {
    cards: visit.cards.slice(1),
    handled: history,
    ratedAtLastTip: showsTip ? ratedCards(history).length : visit.ratedAtLastTip,
    showsTip,
  };
}

/** What would be on top now and after each of the next cards, if every purchase were rated. */
export function upcoming(visit: Visit, count: number): (Purchase | 'tip')[] {
  const [top] = visit.cards;
  if (count === 0 || !top) return [];
  if (visit.showsTip) return ['tip', ...upcoming({ ...visit, showsTip: false }, count - 1)];
  const near = { ...visit, cards: visit.cards.slice(0, count + 1) };
  return [top, ...upcoming(advance(near, { before: top, outcome: 'neutral' }), count - 1)];
}

/** Takes back the last card. Without `returned`, its purchase is gone and cannot come back. */
export function stepBack(visit: Visit, returned?: Purchase): Visit {
  return {
    ...visit,
    cards: returned ? [returned, ...visit.cards] : visit.cards,
    handled: visit.handled.slice(0, -1),
    showsTip: false,
  };
}

export interface VisitSummary {
  counts: Record<Outcome, number>;
  rated: number;
  regretted: Totals;
}

export function summarizeVisit({ handled }: Visit): VisitSummary {
  const counts = { worth_it: 0, neutral: 0, regret: 0, later: 0 };
  for (const { outcome } of handled) counts[outcome] += 1;
  const regrets = handled.filter(({ outcome }) => outcome === 'regret');
  return {
    counts,
    rated: ratedCards(handled).length,
    regretted: totalsOf(regrets.map(({ before }) => before)),
  };
}
