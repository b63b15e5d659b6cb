import { createContext, startTransition, useContext, useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { reviewCopy as copy } from '@/constants/copy/review';
import { DURATIONS } from '@/constants/theme';
import type { Purchase } from '@/rules/records';
import { isTipNext, type HandledCard, type Outcome, type Visit } from '@/rules/visit';
import {
  dismissTip,
  handleCard,
  markTipSeen,
  takeUpPostponed,
  undoCard,
} from '@/store/actions/review';
import { useAppDispatch, useAppSelector, useAppStore } from '@/store/hooks';
import { selectNextTip, selectVisit } from '@/store/selectors/review';
import type { Tip } from '@/types/content';
import { dotted } from '@/utils/format/dotted';
import { priceText } from '@/utils/format/prices';
import { announce } from '@/utils/platform/announce';
import { showToast } from '@/utils/toast';

export interface Dealt {
  purchase?: Purchase;
  tip?: Tip;
}

interface Table {
  /** Counts up with each card that leaves and down with each Undo. */
  place: number;
  /** The card on its way out. */
  left?: Dealt;
  /** The card that Undo has just returned. */
  undone?: HandledCard;
  tip?: Tip;
  /** The tip under the top card. Choosing it reads every purchase, so that is done at rest. */
  nextTip?: Tip;
  /** The regret whose sheet is open. */
  regret?: Purchase;
}

export interface Review extends Table {
  visit: Visit;
  /** The place at which the cards last lay still. */
  restedAt: number;
  decide(outcome: Outcome): void;
  undo(): void;
  closeSheet(): void;
  takeUpLater(): void;
}

function whatIsNext({ cards: [next] }: Visit, tip: Tip | undefined): string {
  return next ? copy.nextUp(tip?.title ?? dotted(next.merchant, priceText(next))) : copy.lastCard;
}

export function useReview(): Review {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const visit = useAppSelector(selectVisit);
  const [table, setTable] = useState<Table>({ place: 0 });
  const [restedAt, setRestedAt] = useState(-Infinity);
  const { place, regret } = table;
  const tip = visit.showsTip ? table.tip : undefined;

  useEffect(() => {
    const rest = (): void => {
      const state = store.getState();
      const nextTip = isTipNext(selectVisit(state)) ? selectNextTip(state) : undefined;
      setRestedAt(place);
      setTable((current) =>
        current.place === place ? { ...current, left: undefined, nextTip } : current,
      );
    };
    const timer = setTimeout(() => startTransition(rest), DURATIONS.sheet);
    return () => clearTimeout(timer);
  }, [store, place]);
  useEffect(() => {
    if (tip && !regret) dispatch(markTipSeen(tip.id));
  }, [dispatch, tip, regret]);

  const decide = (outcome: Outcome): void => {
    if (tip) {
      dispatch(dismissTip());
      setTable({ place: place + 1, left: { tip } });
      return announce(whatIsNext(visit, undefined));
    }
    const purchase = visit.cards[0];
    if (!purchase) return;
    const wasTaken = dispatch(handleCard(purchase.id, outcome));
    const state = store.getState();
    const after = selectVisit(state);
    if (after === visit) return;
    const dealtTip = after.showsTip ? (table.nextTip ?? selectNextTip(state)) : undefined;
    const asks = wasTaken && outcome === 'regret';
    setTable({
      place: place + 1,
      left: { purchase },
      tip: dealtTip,
      regret: asks ? purchase : undefined,
    });
    if (!wasTaken) return showToast(copy.gone);
    const done = copy.handled(purchase.merchant, outcome);
    announce(asks ? done : `${done} ${whatIsNext(after, dealtTip)}`);
  };

  const closeSheet = (): void => {
    if (!regret) return;
    // The trigger just named may call for another tip than the one that is waiting.
    const fitting = (waiting?: Tip): Tip | undefined => waiting && selectNextTip(store.getState());
    const dealtTip = fitting(tip);
    setTable({ place, tip: dealtTip, nextTip: fitting(table.nextTip) });
    announce(`${copy.handled(regret.merchant, 'regret')} ${whatIsNext(visit, dealtTip)}`);
  };

  const undo = useLatestCallback((): void => {
    const undone = dispatch(undoCard());
    setTable({ place: undone ? place - 1 : place, undone });
    if (undone) announce(copy.undone(undone.before.merchant));
  });

  const takeUpLater = useLatestCallback((): void => dispatch(takeUpPostponed()));

  return { ...table, tip, visit, restedAt, decide, undo, closeSheet, takeUpLater };
}

export const ReviewContext = createContext<Review | null>(null);

export function useCurrentReview(): Review {
  const review = useContext(ReviewContext);
  if (!review) throw new Error('ReviewContext is missing');
  return review;
}
