import type { Tip } from '@/types/content';
import type { Verdict } from '@/types/vocabulary';
import type { ShownPurchase } from './merchants/shown';
import { NOTHING_TO_REVERSE, type Reversals } from './undo';

export const CARDS_PER_ROUND = 10;
export const CARDS_PER_TIP = 5;

/** What takes up one of a round's places. After anything else, the next card has that place. */
export type Outcome = Verdict | 'later';
export type Act = Outcome | 'deleted' | 'muted' | 'edited';

export interface Round {
  number: number;
  /** How many steps there were when the user last asked for what was left. Those hold nothing back. */
  since: number;
  takesSetAside: boolean;
}

/** One thing that the user did, and that Undo takes back. */
export interface Step extends Reversals {
  act: Act;
  card: ShownPurchase;
  round: Round;
}

/** Where a tip lies: after so many cards of a round. The one after the last sums the round up. */
export interface TipSlot {
  round: number;
  after: number;
}

export type Dealt = { purchase: ShownPurchase; slot?: never } | { slot: TipSlot; purchase?: never };

/**
 * What happened last, and to which card. `gone` is a card that turned out to be deleted, and `kept`
 * an Undo that met a newer change.
 */
export type Move = Dealt & {
  what: Act | 'tipPassed' | 'gone' | 'kept' | 'undone' | 'editUndone';
  undid?: Act;
};

/** One sitting with the deck. */
export interface Visit {
  /** The first is on top. Only enough to fill a round and to tell whether another follows. */
  cards: ShownPurchase[];
  round: Round;
  steps: Step[];
  /** A tip lies on the cards, if there are any. */
  isTipDue: boolean;
  /** By `slotKey`. A slot keeps the tip that it has shown, so Undo loses none. */
  tips: Record<string, Tip>;
  sheet?: { kind: 'regret' | 'note'; purchase: ShownPurchase };
  /** Counts up with each card that leaves, and down with each that returns. */
  place: number;
  move?: Move;
}

/** The purchases as they are now. */
export interface Pile {
  find(id: string): ShownPurchase | undefined;
  isWaiting(purchase: ShownPurchase, round: Round): boolean;
  newest(count: number, round: Round, isWanted: (card: ShownPurchase) => boolean): ShownPurchase[];
}

function isOutcome(act: Act): act is Outcome {
  return act !== 'deleted' && act !== 'muted' && act !== 'edited';
}

export function stepsOfRound(steps: readonly Step[], number: number): Step[] {
  return steps.filter(({ act, round }) => round.number === number && isOutcome(act));
}

/** How many of the round's cards are behind the user, and how many it has. */
export function progressOf({ steps, round, cards }: Visit): { passed: number; size: number } {
  const passed = stepsOfRound(steps, round.number).length;
  return { passed, size: Math.min(CARDS_PER_ROUND, passed + cards.length) };
}

export function slotKey({ round, after }: TipSlot): string {
  return `tip/${round}/${after}`;
}

/** What is on top and what would follow, if every purchase were rated. */
export function upcoming(visit: Visit): Dealt[] {
  const { passed } = progressOf(visit);
  return visit.cards.flatMap((purchase, depth): Dealt[] => {
    const last = passed + depth - 1;
    const followsTip = depth === 0 ? visit.isTipDue : (last + 1) % CARDS_PER_TIP === 0;
    const round = visit.round.number + Math.floor(last / CARDS_PER_ROUND);
    const slot = { round, after: (last % CARDS_PER_ROUND) + 1 };
    return followsTip ? [{ slot }, { purchase }] : [{ purchase }];
  });
}

export function onTop(visit: Visit): Dealt | undefined {
  return upcoming(visit)[0];
}

function dealt(visit: Visit, pile: Pile, top?: ShownPurchase): Visit {
  const steps = visit.steps.slice(visit.round.since);
  const putOff = new Set(steps.map(({ act, card }) => act === 'later' && card.id));
  const muted = new Set(steps.map(({ act, card }) => act === 'muted' && card.merchantId));
  const others = pile.newest(
    CARDS_PER_ROUND + 1,
    visit.round,
    ({ id, merchantId, isMuted }) =>
      id !== top?.id && !putOff.has(id) && !(isMuted && muted.has(merchantId)),
  );
  return { ...visit, cards: top ? [top, ...others] : others };
}

export function startVisit(pile: Pile): Visit {
  const round = { number: 1, since: 0, takesSetAside: false };
  return dealt({ cards: [], round, steps: [], isTipDue: false, tips: {}, place: 0 }, pile);
}

/** Takes in what changed elsewhere. The top card stays, since the user may be letting go of it. */
export function refresh(visit: Visit, pile: Pile): Visit {
  const top = onTop(visit)?.purchase;
  return dealt(visit, pile, top && (pile.find(top.id) ?? top));
}

function afterStep(visit: Visit, step: Step, pile: Pile): Visit {
  const { act, card, round } = step;
  const now = pile.find(card.id);
  const stays = act === 'edited' && now && pile.isWaiting(now, round);
  const steps = [...visit.steps, step];
  const next: Visit = {
    ...visit,
    steps,
    isTipDue: isOutcome(act) && stepsOfRound(steps, round.number).length % CARDS_PER_TIP === 0,
    sheet: act === 'regret' ? { kind: 'regret', purchase: card } : undefined,
    place: visit.place + (stays ? 0 : 1),
    move: { what: act, purchase: card },
  };
  return dealt(next, pile, stays ? now : undefined);
}

function actBetween(card: ShownPurchase, now: ShownPurchase | undefined): Act {
  if (now && now.rating !== 'unrated' && now.ratedAt !== card.ratedAt) return now.rating;
  return now?.isMuted && !card.isMuted ? 'muted' : 'edited';
}

/**
 * Whatever the user writes while a purchase is on top is a step, from whichever screen it came. Only
 * the delete of another purchase is not: the list that it was in offers that Undo.
 */
export function afterWriting(visit: Visit, reversals: Reversals, pile: Pile): Visit {
  const card = onTop(visit)?.purchase;
  if (!card || visit.sheet) return refresh(visit, pile);
  const now = pile.find(card.id);
  const hasDeleted = reversals.deletes.length > 0;
  if (now && hasDeleted) return refresh(visit, pile);
  const act = hasDeleted ? 'deleted' : actBetween(card, now);
  return afterStep(visit, { act, card, round: visit.round, ...reversals }, pile);
}

/** Moves past the top card without a write: a tip is read, and a purchase is put off. */
export function pass(visit: Visit, pile: Pile): Visit {
  const top = onTop(visit);
  const { round } = visit;
  if (!top) return visit;
  if (top.purchase && pile.find(top.purchase.id)) {
    return afterStep(
      visit,
      { act: 'later', card: top.purchase, round, ...NOTHING_TO_REVERSE },
      pile,
    );
  }
  const next: Visit = {
    ...visit,
    round: top.slot?.after === CARDS_PER_ROUND ? { ...round, number: round.number + 1 } : round,
    isTipDue: false,
    place: visit.place + 1,
    move: { ...top, what: top.slot ? 'tipPassed' : 'gone' },
  };
  return dealt(next, pile);
}

/** Starts a round of the cards that were put off, or of those set aside. */
export function takeUp(visit: Visit, takesSetAside: boolean, pile: Pile): Visit {
  const round = { number: visit.round.number + 1, since: visit.steps.length, takesSetAside };
  return dealt({ ...visit, round, isTipDue: false, move: undefined }, pile);
}

/** Drops the last step. Its card returns, unless it has been rated or deleted elsewhere. */
export function stepBack(visit: Visit, wasReversed: boolean, pile: Pile): Visit {
  const step = visit.steps.at(-1);
  if (!step) return visit;
  const now = pile.find(step.card.id);
  const returned = now?.rating === 'unrated' ? now : undefined;
  const comesIn = returned && returned.id !== onTop(visit)?.purchase?.id;
  const undone = step.act === 'edited' ? 'editUndone' : 'undone';
  const next: Visit = {
    ...visit,
    round: step.round,
    steps: visit.steps.slice(0, -1),
    isTipDue: false,
    sheet: undefined,
    place: visit.place - (comesIn ? 1 : 0),
    move: {
      what: wasReversed && returned ? undone : 'kept',
      purchase: step.card,
      undid: step.act,
    },
  };
  return dealt(next, pile, returned);
}

export function withSheet(visit: Visit, sheet: Visit['sheet']): Visit {
  return { ...visit, sheet };
}

/** The slot in sight that has no tip yet. Behind the regret sheet it waits to hear the trigger. */
export function emptySlot(visit: Visit): TipSlot | undefined {
  const slot = onTop(visit)?.slot;
  return slot && !visit.sheet && !visit.tips[slotKey(slot)] ? slot : undefined;
}

export function withTip(visit: Visit, slot: TipSlot, tip: Tip): Visit {
  return { ...visit, tips: { ...visit.tips, [slotKey(slot)]: tip } };
}
