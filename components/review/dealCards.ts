import { isTipNext } from '@/rules/visit';
import type { Dealt, Review } from './useReview';

/** With neither a purchase nor a tip, the card is blank. */
export interface DeckCard extends Dealt {
  key: string;
  place: number;
}

/** At most three: the card that just left, the top one and the next. */
export function dealCards({ visit, place, left, tip }: Review): DeckCard[] {
  const [first, second] = visit.cards.slice(0, 2).map((purchase): Dealt => ({ purchase }));
  // A tip is chosen only once the card before it is rated, so until then it lies blank.
  const [top, next] = tip ? [{ tip }, first] : [first, isTipNext(visit) ? {} : second];
  return [left, top, next].flatMap((dealt: Dealt | undefined, index) =>
    dealt
      ? {
          ...dealt,
          key: dealt.purchase?.id ?? `tip/${dealt.tip?.id ?? 'blank'}`,
          place: place + index - 1,
        }
      : [],
  );
}
