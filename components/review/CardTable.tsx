import { useEffect, useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/Marks';
import { Spinner } from '@/components/ui/Message';
import { Notice } from '@/components/ui/Notice';
import { common } from '@/constants/copy/common';
import { reviewCopy as copy } from '@/constants/copy/review';
import { onTop, progressOf, type Outcome, type Visit } from '@/rules/visit';
import { muteMerchant } from '@/store/actions/merchants';
import { preferencesChanged } from '@/store/events';
import { useAppDispatch, useAppStore } from '@/store/hooks';
import { useLazyCode } from '@/utils/lazyCode';
import { openPurchaseEditor } from '@/utils/navigation';
import { deckCode } from './deckCode';
import { PurchaseControls, TipControls } from './DeckControls';
import { MoveLine } from './MoveLine';
import type { DeckCard } from './useDealtCards';

interface Props {
  visit: Visit;
  cards: DeckCard[];
  onAnswer: (answer: Outcome | 'muted') => void;
}

/** The cards between the round's progress and their buttons. */
export function CardTable({ visit, cards, onAnswer }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { module, retry } = useLazyCode(deckCode);
  const [explains] = useState(() => !store.getState().saved.preferences.gesturesExplained);
  const hasBegun = visit.steps.length > 0;
  useEffect(() => {
    if (explains && hasBegun) dispatch(preferencesChanged({ gesturesExplained: true }));
  }, [dispatch, explains, hasBegun]);

  const { purchase, slot } = onTop(visit) ?? {};
  const onEdit = useLatestCallback(() => purchase && openPurchaseEditor(purchase.id));
  const onUnmute = useLatestCallback(
    () => purchase && dispatch(muteMerchant(purchase.merchantId, false)),
  );
  const { passed, size } = progressOf(visit);
  return (
    <>
      <ProgressBar label={copy.title} share={size > 0 ? passed / size : 1} />
      <MoveLine move={visit.move} />
      {module ? (
        <>
          <module.Deck visit={visit} cards={cards} />
          {slot ? (
            <TipControls {...{ slot, explains, onAnswer }} />
          ) : (
            <PurchaseControls
              isMuted={purchase?.isMuted ?? false}
              {...{ explains, onAnswer, onEdit, onUnmute }}
            />
          )}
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
    </>
  );
}
