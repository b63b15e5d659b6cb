import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { RegretSheet } from '@/components/shared/RegretSheet';
import type { Outcome } from '@/rules/visit';
import { preferencesChanged } from '@/store/events';
import { useAppDispatch, useAppStore } from '@/store/hooks';
import { openPurchaseEditor } from '@/utils/navigation';
import { useAfterPaint } from '@/utils/useAfterPaint';
import type { DeckHandle } from './Deck';
import { ReviewFrame } from './ReviewFrame';
import { ReviewContext, useReview } from './useReview';
import { VisitKeeper } from './VisitKeeper';

export const ReviewScreen = memo(function ReviewScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const review = useReview();
  const deck = useRef<DeckHandle>(null);
  const [explains] = useState(() => !store.getState().saved.preferences.gesturesExplained);
  const { visit, left, regret, tip, undo } = review;
  const top = visit.cards[0];
  const hasBegun = visit.handled.length > 0;

  const press = useLatestCallback((outcome: Outcome): void => {
    if (!top || regret) return;
    deck.current?.sendAway(outcome, review.place);
    review.decide(outcome);
  });
  const passTip = useLatestCallback(() => tip && press('neutral'));
  const edit = useLatestCallback(() => top && openPurchaseEditor(top.id));
  useEffect(() => {
    if (explains && hasBegun) dispatch(preferencesChanged({ gesturesExplained: true }));
  }, [dispatch, explains, hasBegun]);

  // The last card is seen leaving before the summary takes its place.
  const purchaseId = (top ?? (hasBegun ? left?.purchase : undefined))?.id;
  const latest = useMemo(() => ({ visit, tip, purchaseId }), [visit, tip, purchaseId]);
  // The cards turn first, and the count and the buttons follow.
  const progress = useAfterPaint(latest, latest);
  return (
    <ReviewContext value={review}>
      <VisitKeeper takesKeys={!regret} onPress={press} onUndo={undo} />
      <View aria-hidden={Boolean(regret)} style={styles.fill}>
        <ReviewFrame
          {...progress}
          deckRef={deck}
          explains={explains}
          onPress={press}
          onPassTip={passTip}
          onEdit={edit}
          onUndo={undo}
          onTakeUpLater={review.takeUpLater}
        />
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
    </ReviewContext>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
