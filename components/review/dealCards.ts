import { upcoming } from '@/rules/visit';
import type { Dealt, Review } from './useReview';

const MOUNTED_CARDS = 3;

/** A tip's card is blank until the tip is chosen, which is before any of it shows. */
export interface DeckCard extends Dealt {
  key: string;
  place: number;
}

function cardAt(place: number, dealt: Dealt): DeckCard {
  return { ...dealt, place, key: dealt.purchase?.id ?? `tip/${place}` };
}

/**
 * At rest these are the top card and two more. A release only moves them along, so it has nothing
 * to mount, and the card that left makes way for a new one once it is out of sight.
 */
export function dealCards({ visit, place, restedAt, left, tip, nextTip }: Review): DeckCard[] {
  const waiting = upcoming(visit, MOUNTED_CARDS)
    .map((next, depth) =>
      cardAt(place + depth, next === 'tip' ? { tip: tip ?? nextTip } : { purchase: next }),
    )
    .filter((card) => card.place === place || card.place < restedAt + MOUNTED_CARDS);
  const leaving = left ? [cardAt(place - 1, left)] : [];
  return [...leaving, ...waiting].slice(0, MOUNTED_CARDS);
}
