import { upcoming } from '@/rules/visit';
import type { Dealt, Review } from './useReview';

const MOUNTED_CARDS = 3;

/** With neither a purchase nor a tip, the card is blank. */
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
export function dealCards({ visit, place, restedAt, left, tip }: Review): DeckCard[] {
  // A tip is chosen only once the card before it is rated, so until then it lies blank.
  const waiting = upcoming(visit, MOUNTED_CARDS)
    .map((next, depth) =>
      cardAt(
        place + depth,
        next === 'tip' ? { tip: depth === 0 ? tip : undefined } : { purchase: next },
      ),
    )
    .filter((card) => card.place === place || card.place < restedAt + MOUNTED_CARDS);
  const leaving = left ? [cardAt(place - 1, left)] : [];
  return [...leaving, ...waiting].slice(0, MOUNTED_CARDS);
}
