import { withTipSeen } from '@/rules/tips';
import { stillStands, type Reversals } from '@/rules/undo';
import * as visits from '@/rules/visit';
import type { Outcome, Pile, Visit } from '@/rules/visit';
import { preferencesChanged } from '../events';
import { selectPurchase } from '../selectors/purchases';
import { selectNextTip, selectPile, selectVisit } from '../selectors/review';
import { findEntity } from '../tables';
import type { Thunk } from '../types';
import { visitChanged } from '../visitReducer';
import { muteMerchant } from './merchants';
import { ratePurchase } from './purchases';
import { releaseDeletes, undoDelete, updateRecord } from './write';

/** Starts a visit, unless one is under way. */
export function openDeck(): Thunk {
  return (dispatch, getState) => void dispatch(visitChanged(selectVisit(getState())));
}

export function closeDeck(): Thunk {
  return (dispatch, getState) => {
    if (!getState().visit) return;
    dispatch(visitChanged(null));
    dispatch(releaseDeletes());
  };
}

export function changeVisit(change: (visit: Visit, pile: Pile) => Visit): Thunk {
  return (dispatch, getState) => {
    const state = getState();
    if (!state.visit) return;
    const visit = change(state.visit, selectPile(state));
    const slot = visits.emptySlot(visit);
    if (!slot) return void dispatch(visitChanged(visit));
    const tip = selectNextTip(state);
    dispatch(visitChanged(visits.withTip(visit, slot, tip)));
    dispatch(
      preferencesChanged({ seenTips: withTipSeen(state.saved.preferences.seenTips, tip.id) }),
    );
  };
}

/**
 * Answers the top card; any answer passes a tip. It names the place that it means, so a gesture
 * that is reported twice or late cannot reach the next card.
 */
export function answerCard(place: number, answer: Outcome | 'muted'): Thunk {
  return (dispatch, getState) => {
    const { visit } = getState();
    if (visit?.place !== place || visit.sheet) return;
    const card = visits.onTop(visit)?.purchase;
    const purchase = card && selectPurchase(getState(), card.id);
    if (!purchase || answer === 'later') dispatch(changeVisit(visits.pass));
    else if (answer === 'muted') dispatch(muteMerchant(purchase.merchantId, true));
    else dispatch(ratePurchase(purchase.id, answer));
  };
}

export function takeUpCards(which: 'putOff' | 'setAside'): Thunk {
  return changeVisit((visit, pile) => visits.takeUp(visit, which === 'setAside', pile));
}

export function showSheet(sheet: Visit['sheet']): Thunk {
  return changeVisit((visit) => visits.withSheet(visit, sheet));
}

/** Takes back all of a step's writes, or none if one of them has been overtaken. */
function reverse({ edits, deletes }: Reversals): Thunk<boolean> {
  return (dispatch, getState) => {
    const { tables } = getState().saved;
    if (!edits.every((edit) => stillStands(edit, findEntity(tables, edit.kind, edit.id))))
      return false;
    if (!deletes.every((held) => dispatch(undoDelete(held)))) return false;
    for (const { kind, id, found } of edits) {
      dispatch(updateRecord(kind, id, () => found, { isUndo: true }));
    }
    return true;
  };
}

export function undoStep(): Thunk {
  return (dispatch, getState) => {
    const step = getState().visit?.steps.at(-1);
    if (!step) return;
    const wasReversed = dispatch(reverse(step));
    dispatch(changeVisit((visit, pile) => visits.stepBack(visit, wasReversed, pile)));
  };
}
