import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RegretSheet } from '@/components/purchase/RegretSheet';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/Marks';
import { Spinner } from '@/components/ui/Message';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { common } from '@/constants/copy/common';
import { reviewCopy as copy } from '@/constants/copy/review';
import type { HandledCard } from '@/rules/visit';
import { preferencesChanged } from '@/store/events';
import { useAppDispatch, useAppStore } from '@/store/hooks';
import { listenForKeys } from '@/utils/keys';
import { useLazyCode } from '@/utils/lazyCode';
import { CaughtUp } from './CaughtUp';
import { DealtDeck } from './DealtDeck';
import type { DeckHandle } from './Deck';
import { deckCode } from './deckCode';
import { DeckControls } from './DeckControls';
import { useReview } from './useReview';

const DIRECTIONS = { regret: -1, neutral: 0, later: 0, worth_it: 1 } as const;

export function ReviewScreen(): ReactElement | null {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const isFocused = useIsFocused();
  const { module, retry } = useLazyCode(deckCode);
  const review = useReview();
  const deck = useRef<DeckHandle>(null);
  const [explains] = useState(() => !store.getState().saved.preferences.gesturesExplained);
  const { visit, regret, tip } = review;
  const top = visit?.cards[0];
  const handled = visit?.handled.length ?? 0;
  const takesInput = isFocused && !regret;

  const press = (outcome: HandledCard['outcome']): void => {
    if (!top || !takesInput) return;
    deck.current?.sendAway(DIRECTIONS[outcome], review.place);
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
                <DealtDeck
                  Deck={module.Deck}
                  ref={deck}
                  review={review}
                  takesInput={takesInput}
                  onPress={press}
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
