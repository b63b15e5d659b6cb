import { memo, type ReactElement, type Ref } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/Marks';
import { Spinner } from '@/components/ui/Message';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { common } from '@/constants/copy/common';
import { reviewCopy as copy } from '@/constants/copy/review';
import type { Visit } from '@/rules/visit';
import { useLazyCode } from '@/utils/lazyCode';
import { CaughtUp } from './CaughtUp';
import type { DeckHandle } from './Deck';
import { deckCode } from './deckCode';
import { DeckControls, type ControlsProps } from './DeckControls';

interface Props extends Omit<ControlsProps, 'purchaseId'> {
  visit: Visit;
  /** Of the card in sight. Without one, the visit is over. */
  purchaseId: string | undefined;
  deckRef: Ref<DeckHandle>;
  onUndo: () => void;
  onTakeUpLater: () => void;
}

/** All that stands around the cards, and the summary that follows them. */
export const ReviewFrame = memo(function ReviewFrame({
  visit,
  purchaseId,
  deckRef,
  onUndo,
  onTakeUpLater,
  ...controls
}: Props): ReactElement {
  const { module, retry } = useLazyCode(deckCode);
  const handled = visit.handled.length;
  const total = handled + visit.cards.length;
  const undo = total > 0 && (
    <Button
      kind="plain"
      icon="Undo2"
      label={common.undo}
      disabled={handled === 0}
      onPress={onUndo}
    />
  );
  if (!purchaseId) {
    return (
      <Screen kind="modal" action={undo}>
        <CaughtUp visit={visit} onTakeUpLater={onTakeUpLater} />
      </Screen>
    );
  }
  const position = controls.tip ? handled : Math.min(handled + 1, total);
  return (
    <Screen kind="modal" title={copy.position(position, total)} isFixed action={undo}>
      <ProgressBar label={copy.title} share={handled / total} />
      {module ? (
        <>
          <module.Deck ref={deckRef} onRate={controls.onPress} />
          <DeckControls purchaseId={purchaseId} {...controls} />
        </>
      ) : (
        <Column grow>
          {retry ? (
            <Notice text={copy.loadFailed} action={{ label: common.retry, onPress: retry }} />
          ) : (
            <Spinner />
          )}
        </Column>
      )}
    </Screen>
  );
});
