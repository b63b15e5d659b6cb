import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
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
import { useLazyCode } from '@/utils/lazyCode';
import { openPurchaseEditor } from '@/utils/navigation';
import { CaughtUp } from './CaughtUp';
import type { DeckHandle } from './Deck';
import { deckCode } from './deckCode';
import { DeckControls } from './DeckControls';
import { useReview } from './useReview';
import { VisitKeeper } from './VisitKeeper';

const DIRECTIONS = { regret: -1, neutral: 0, later: 0, worth_it: 1 } as const;

export const ReviewScreen = memo(function ReviewScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { module, retry } = useLazyCode(deckCode);
  const review = useReview();
  const deck = useRef<DeckHandle>(null);
  const [explains] = useState(() => !store.getState().saved.preferences.gesturesExplained);
  const { visit, left, regret, tip, undo } = review;
  const top = visit.cards[0];
  const handled = visit.handled.length;

  const press = useLatestCallback((outcome: HandledCard['outcome']): void => {
    if (!top || regret) return;
    deck.current?.sendAway(DIRECTIONS[outcome], review.place);
    review.decide(outcome);
  });
  const edit = useLatestCallback(() => top && openPurchaseEditor(top.id));
  const hasBegun = handled > 0;
  useEffect(() => {
    if (explains && hasBegun) dispatch(preferencesChanged({ gesturesExplained: true }));
  }, [dispatch, explains, hasBegun]);

  const total = handled + visit.cards.length;
  const position = copy.position(tip || !top ? handled : handled + 1, total);
  // The last card is seen leaving before the summary takes its place.
  const shown = top ?? (handled > 0 ? left?.purchase : undefined);
  return (
    <>
      <VisitKeeper takesKeys={!regret} onPress={press} onUndo={undo} />
      <View aria-hidden={Boolean(regret)} style={styles.fill}>
        <Screen
          kind="modal"
          title={shown ? position : undefined}
          isFixed={Boolean(shown)}
          action={
            total > 0 && (
              <Button
                kind="plain"
                icon="Undo2"
                label={common.undo}
                disabled={!hasBegun}
                onPress={undo}
              />
            )
          }
        >
          {shown ? (
            <>
              <ProgressBar label={copy.title} share={handled / total} />
              {module ? (
                <module.Deck ref={deck} review={review} onRate={press} />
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
                <DeckControls
                  purchaseId={shown.id}
                  tip={tip}
                  explains={explains}
                  onPress={press}
                  onEdit={edit}
                />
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
          onUndo={undo}
          onClosed={review.closeSheet}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
