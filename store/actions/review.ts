import { TIPS } from '@/data/tips';
import { withTipSeen } from '@/rules/tips';
import {
  advance,
  ratedCards,
  refreshVisit,
  stepBack,
  type HandledCard,
  type Outcome,
} from '@/rules/visit';
import { preferencesChanged } from '../events';
import { selectPurchase, selectUnrated } from '../selectors/purchases';
import { selectNewVisit } from '../selectors/review';
import type { Thunk } from '../types';
import { visitChanged } from '../visitReducer';
import { ratePurchase } from './purchases';
import { updateRecord } from './write';

export function openDeck(): Thunk {
  return (dispatch, getState) => void dispatch(visitChanged(selectNewVisit(getState())));
}

export function closeDeck(): Thunk {
  return (dispatch) => void dispatch(visitChanged(null));
}

export function refreshDeck({ holdTop }: { holdTop: boolean }): Thunk {
  return (dispatch, getState) => {
    const { visit } = getState();
    if (visit) dispatch(visitChanged(refreshVisit(visit, selectUnrated(getState()), holdTop)));
  };
}

/** Starts a visit, or goes on with one after an edit, which may have deleted its top card. */
export function resumeDeck(): Thunk {
  return (dispatch, getState) =>
    dispatch(getState().visit ? refreshDeck({ holdTop: false }) : openDeck());
}

/** Deals again the cards that were put off. It is the same visit, for Undo and for the summary. */
export function takeUpPostponed(): Thunk {
  return (dispatch, getState) => {
    const { visit } = getState();
    if (!visit) return;
    const rated = { ...visit, handled: ratedCards(visit.handled) };
    dispatch(visitChanged(refreshVisit(rated, selectUnrated(getState()), false)));
  };
}

/**
 * Rates the top card or puts it off. It names the purchase it means, so a gesture that is reported
 * twice cannot reach the next card. Says whether the purchase took the outcome.
 */
export function handleCard(id: string, outcome: Outcome): Thunk<boolean> {
  return (dispatch, getState) => {
    const { visit } = getState();
    if (!visit || visit.showsTip || visit.cards[0]?.id !== id) return false;
    const before = selectPurchase(getState(), id);
    if (before && outcome !== 'later') dispatch(ratePurchase(id, outcome));
    dispatch(visitChanged(advance(visit, before && { before, outcome })));
    return before !== undefined;
  };
}

export function dismissTip(): Thunk {
  return (dispatch, getState) => {
    const { visit } = getState();
    if (visit?.showsTip) dispatch(visitChanged({ ...visit, showsTip: false }));
  };
}

export function markTipSeen(tipId: string): Thunk {
  return (dispatch, getState) => {
    const { seenTips } = getState().saved.preferences;
    dispatch(preferencesChanged({ seenTips: withTipSeen(TIPS, seenTips, tipId) }));
  };
}

/** Returns the last card to the top with the rating it had. Gives what was taken back. */
export function undoCard(): Thunk<HandledCard | undefined> {
  return (dispatch, getState) => {
    const { visit } = getState();
    const last = visit?.handled.at(-1);
    if (!visit || !last) return undefined;
    const { id, rating, mood, trigger, ratedAt } = last.before;
    if (last.outcome !== 'later') {
      dispatch(updateRecord('purchase', id, () => ({ rating, mood, trigger, ratedAt })));
    }
    const returned = selectPurchase(getState(), id);
    dispatch(visitChanged(stepBack(visit, returned)));
    // The card that was on top may have been held there after it was rated or deleted elsewhere.
    const covered = visit.cards[0] && selectPurchase(getState(), visit.cards[0].id);
    if (covered?.rating !== 'unrated') dispatch(refreshDeck({ holdTop: returned !== undefined }));
    return returned ? last : dispatch(undoCard());
  };
}
