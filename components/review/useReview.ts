import { createContext, startTransition, useContext, useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { RATING_NAMES } from '@/constants/copy/common';
import { reviewCopy as copy } from '@/constants/copy/review';
import { DURATIONS } from '@/constants/theme';
import { TIPS } from '@/data/tips';
import { chooseTip } from '@/rules/tips';
import type { HandledCard, Outcome, Visit } from '@/rules/visit';
import { dismissTip, handleCard, markTipSeen, openDeck, undoCard } from '@/store/actions/review';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectRecentTriggers } from '@/store/selectors/purchases';
import { selectVisit } from '@/store/selectors/review';
import type { Thunk } from '@/store/types';
import type { Tip } from '@/types/content';
import type { Purchase } from '@/types/records';
import { announce } from '@/utils/announce';
import { dotted, priceText } from '@/utils/format';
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
  restart(): void;
}

const currentVisit: Thunk<Visit | null> = (_dispatch, getState) => getState().visit;

const dealTip: Thunk<Tip | undefined> = (dispatch, getState) => {
  const tip = chooseTip(
    TIPS,
    getState().saved.preferences.seenTips,
    selectRecentTriggers(getState()),
  );
  dispatch(tip ? markTipSeen(tip.id) : dismissTip());
  return tip;
};

export function useReview(): Review {
  const dispatch = useAppDispatch();
  const visit = useAppSelector(selectVisit);
  const [table, setTable] = useState<Table>({ place: 0 });
  const [restedAt, setRestedAt] = useState(-Infinity);
  const { place, left } = table;
  const tip = visit.showsTip ? table.tip : undefined;

  useEffect(() => {
    const rest = (): void => {
      setRestedAt(place);
      setTable((current) =>
        left && current.left === left ? { ...current, left: undefined } : current,
      );
    };
    const timer = setTimeout(() => startTransition(rest), DURATIONS.sheet);
    return () => clearTimeout(timer);
  }, [place, left]);

  const decide = (outcome: Outcome): void => {
    if (tip) {
      dispatch(dismissTip());
      setTable({ place: place + 1, left: { tip } });
      return;
    }
    const purchase = visit.cards[0];
    if (!purchase) return;
    const wasTaken = dispatch(handleCard(purchase.id, outcome));
    const after = dispatch(currentVisit);
    if (after === visit) return;
    const nextTip = after?.showsTip ? dispatch(dealTip) : undefined;
    const next = after?.cards[0];
    setTable({
      place: place + 1,
      left: { purchase },
      tip: nextTip,
      regret: wasTaken && outcome === 'regret' ? purchase : undefined,
    });
    if (!wasTaken) return showToast(copy.gone);
    const done =
      outcome === 'later'
        ? copy.postponed(purchase.merchant)
        : copy.rated(purchase.merchant, RATING_NAMES[outcome]);
    announce(
      `${done} ${next ? copy.nextUp(nextTip?.title ?? dotted(next.merchant, priceText(next))) : copy.doneTitle}`,
    );
  };

  const undo = useLatestCallback((): void => {
    const undone = dispatch(undoCard());
    setTable({ place: undone ? place - 1 : place, undone });
    if (undone) announce(copy.undone(undone.before.merchant));
  });

  const restart = useLatestCallback((): void => {
    dispatch(openDeck());
    setTable({ place: place + 1 });
  });

  return {
    ...table,
    tip,
    visit,
    restedAt,
    decide,
    undo,
    closeSheet: () => setTable((current) => ({ ...current, regret: undefined })),
    restart,
  };
}

export const ReviewContext = createContext<Review | null>(null);

export function useCurrentReview(): Review {
  const review = useContext(ReviewContext);
  if (!review) throw new Error('ReviewContext is missing');
  return review;
}
