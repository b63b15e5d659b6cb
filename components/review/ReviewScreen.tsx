import { memo, useEffect, useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { RegretSheet } from '@/components/shared/RegretSheet';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { regretCopy, reviewCopy as copy } from '@/constants/copy/review';
import type { Purchase } from '@/rules/records';
import { onTop, progressOf, type Outcome } from '@/rules/visit';
import { answerCard, openDeck, showSheet, undoStep } from '@/store/actions/review';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectVisit } from '@/store/selectors/review';
import { dotted } from '@/utils/format/dotted';
import { priceText } from '@/utils/format/prices';
import { listenForKeys } from '@/utils/platform/keys';
import { CardTable } from './CardTable';
import { CaughtUp } from './CaughtUp';
import { useAnnouncedMoves } from './MoveLine';
import { useDealtCards } from './useDealtCards';

function NoteSheet({
  purchase,
  onClosed,
}: {
  purchase: Purchase;
  onClosed: () => void;
}): ReactElement {
  return (
    <Sheet
      testID="note-sheet"
      title={regretCopy.note}
      subtitle={dotted(priceText(purchase), purchase.merchant)}
      action={(close) => <Button kind="plain" label={common.done} onPress={() => close()} />}
      onClosed={onClosed}
    >
      {() => <Text>{purchase.note}</Text>}
    </Sheet>
  );
}

/** Starts a visit. The navigator ends it, since this screen cannot tell being covered from closed. */
export const ReviewScreen = memo(function ReviewScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const visit = useAppSelector(selectVisit);
  const cards = useDealtCards(visit);
  const { sheet, steps } = visit;
  const answer = useLatestCallback((it: Outcome | 'muted') =>
    dispatch(answerCard(visit.place, it)),
  );
  const undo = useLatestCallback(() => dispatch(undoStep()));
  const closeSheet = (): void => dispatch(showSheet(undefined));

  useLayoutEffect(() => dispatch(openDeck()), [dispatch]);
  useAnnouncedMoves(visit);
  useEffect(() => {
    if (sheet) return undefined;
    return listenForKeys({
      arrowleft: () => answer('regret'),
      arrowright: () => answer('worth_it'),
      arrowdown: () => answer('neutral'),
      l: () => answer('later'),
      z: undo,
    });
  }, [sheet, answer, undo]);

  // The last card is seen leaving, and its sheet answered, before the ending takes its place.
  const isOver = cards.length === 0 && !sheet;
  const { passed, size } = progressOf(visit);
  const isOnNewCard = onTop(visit)?.purchase && sheet?.kind !== 'regret';
  return (
    <>
      <View aria-hidden={Boolean(sheet)} style={styles.fill}>
        <Screen
          kind="modal"
          title={
            isOver || size === 0 ? undefined : copy.position(passed + (isOnNewCard ? 1 : 0), size)
          }
          titleTestID="deck-progress"
          isFixed={!isOver}
          action={
            (!isOver || steps.length > 0) && (
              <Button
                kind="plain"
                icon="Undo2"
                label={common.undo}
                disabled={steps.length === 0}
                onPress={undo}
              />
            )
          }
        >
          {isOver ? (
            <CaughtUp visit={visit} />
          ) : (
            <CardTable {...{ visit, cards }} onAnswer={answer} />
          )}
        </Screen>
      </View>
      {sheet?.kind === 'regret' && (
        <RegretSheet purchase={sheet.purchase} closesWhenFull onUndo={undo} onClosed={closeSheet} />
      )}
      {sheet?.kind === 'note' && <NoteSheet purchase={sheet.purchase} onClosed={closeSheet} />}
    </>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
