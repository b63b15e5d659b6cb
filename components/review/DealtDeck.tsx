import type { ReactElement, Ref } from 'react';
import { isTipNext, type HandledCard } from '@/rules/visit';
import { useAfterPaint } from '@/utils/useAfterPaint';
import { PurchaseFace, TipFace } from './CardFaces';
import type { Deck as DeckComponent, DeckCard, DeckHandle } from './Deck';
import type { Dealt, Review } from './useReview';

const OUTCOMES = { [-1]: 'regret', 0: 'neutral', 1: 'worth_it' } as const;

/** At most three: the card that just left, the top one and the next. */
function dealCards(
  { visit, place, left, tip }: Review,
  press: (outcome: HandledCard['outcome']) => void,
): DeckCard[] {
  const purchases = (visit?.cards ?? []).slice(0, 2).map((purchase) => ({ purchase }));
  // A tip is chosen only once the card before it is rated, so until then it lies blank.
  const [top, next] = tip
    ? [{ tip }, purchases[0]]
    : [purchases[0], visit && isTipNext(visit) ? ('blank' as const) : purchases[1]];
  return [left, top, next].flatMap((dealt: Dealt | 'blank' | undefined, index): DeckCard[] => {
    const at = { place: place + index - 1, isRateable: false };
    if (!dealt) return [];
    if (dealt === 'blank') return [{ ...at, key: 'tip/blank', face: null }];
    if ('tip' in dealt)
      return [
        {
          ...at,
          key: `tip/${dealt.tip.id}`,
          face: <TipFace tip={dealt.tip} isTop={index === 1} />,
        },
      ];
    return [
      {
        ...at,
        key: dealt.purchase.id,
        isRateable: true,
        face: (
          <PurchaseFace
            purchase={dealt.purchase}
            isTop={index === 1}
            onRate={index === 1 ? press : undefined}
          />
        ),
      },
    ];
  });
}

interface Props {
  /** Passed in, because its code is loaded late. */
  Deck: typeof DeckComponent;
  ref: Ref<DeckHandle>;
  review: Review;
  takesInput: boolean;
  onPress: (outcome: HandledCard['outcome']) => void;
}

/** Shows a visit on the deck. */
export function DealtDeck({ Deck, ref, review, takesInput, onPress }: Props): ReactElement {
  // The card underneath is mounted once the top one is showing.
  const paintedPlace = useAfterPaint(review.place, -Infinity);
  const cards = dealCards(review, onPress).filter(
    ({ place }) => place <= Math.max(review.place, paintedPlace + 1),
  );
  return (
    <Deck
      ref={ref}
      cards={cards}
      place={review.place}
      takesInput={takesInput}
      onRelease={(direction) => review.decide(OUTCOMES[direction])}
    />
  );
}
