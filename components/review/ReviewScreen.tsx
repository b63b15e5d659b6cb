import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RegretSheet } from '@/components/purchase/RegretSheet';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/Marks';
import { Spinner } from '@/components/ui/Message';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { common } from '@/constants/copy/common';
import { reviewCopy as copy } from '@/constants/copy/review';
import { isTipNext, type HandledCard } from '@/rules/visit';
import { preferencesChanged } from '@/store/events';
import { useAppDispatch, useAppStore } from '@/store/hooks';
import { listenForKeys } from '@/utils/keys';
import { useLazyCode } from '@/utils/lazyCode';
import { PurchaseFace, TipFace } from './CardFaces';
import { CaughtUp } from './CaughtUp';
import type { DeckCard, DeckHandle } from './Deck';
import { deckCode } from './deckCode';
import { DeckControls } from './DeckControls';
import { useReview, type Dealt, type Review } from './useReview';

const DIRECTIONS = { regret: -1, neutral: 0, later: 0, worth_it: 1 } as const;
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
        face: <PurchaseFace purchase={dealt.purchase} isTop={index === 1} onRate={press} />,
      },
    ];
  });
}

export function ReviewScreen(): ReactElement | null {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const isFocused = useIsFocused();
  const { module, retry } = useLazyCode(deckCode);
  const review = useReview();
  const [deck, setDeck] = useState<DeckHandle | null>(null);
  const [explains] = useState(() => !store.getState().saved.preferences.gesturesExplained);
  const { visit, regret, tip } = review;
  const top = visit?.cards[0];
  const handled = visit?.handled.length ?? 0;
  const takesInput = isFocused && !regret;

  const press = (outcome: HandledCard['outcome']): void => {
    if (!top || !takesInput) return;
    deck?.sendAway(DIRECTIONS[outcome], review.place);
    review.decide(outcome);
  };
  useEffect(() => {
    if (!takesInput) return undefined;
    return listenForKeys({
      arrowleft: () => press('regret'),
      arrowright: () => press('worth_it'),
      arrowdown: () => press('neutral'),
      l: () => press('later'),
      z: review.undo,
    });
  });
  const hasBegun = handled > 0;
  useEffect(() => {
    if (explains && hasBegun) dispatch(preferencesChanged({ gesturesExplained: true }));
  }, [dispatch, explains, hasBegun]);

  if (!visit) return null;
  const total = handled + visit.cards.length;
  const position = copy.position(tip ? handled : handled + 1, total);
  return (
    <>
      <View aria-hidden={Boolean(regret)} style={styles.fill}>
        <Screen
          kind="modal"
          title={top ? position : undefined}
          isFixed={Boolean(top)}
          action={
            total > 0 && (
              <Button
                kind="plain"
                icon="Undo2"
                label={common.undo}
                disabled={!hasBegun}
                onPress={review.undo}
              />
            )
          }
        >
          {top ? (
            <>
              <ProgressBar label={copy.title} share={handled / total} />
              {module ? (
                <module.Deck
                  ref={setDeck}
                  cards={dealCards(review, press)}
                  place={review.place}
                  takesInput={takesInput}
                  onRelease={(direction) => review.decide(OUTCOMES[direction])}
                />
              ) : (
                <View style={styles.fill}>
                  {retry ? (
                    <Notice
                      text={copy.loadFailed}
                      action={{ label: common.retry, onPress: retry }}
                    />
                  ) : (
                    <Spinner />
                  )}
                </View>
              )}
              {module && (
                <DeckControls purchase={top} tip={tip} explains={explains} onPress={press} />
              )}
            </>
          ) : (
            <CaughtUp visit={visit} onRestart={review.restart} />
          )}
        </Screen>
      </View>
      {regret && (
        <RegretSheet
          key={regret.id}
          purchase={regret}
          closesWhenFull
          onUndo={review.undo}
          onClosed={review.closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
