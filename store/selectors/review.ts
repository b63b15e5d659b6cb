import { TIPS } from '@/data/tips';
import { chooseTip, recentTriggers } from '@/rules/tips';
import { startVisit, type Visit } from '@/rules/visit';
import {
  firstRememberedDay,
  laterDay,
  newestBankDay,
  waitingAmong,
  type Waiting,
} from '@/rules/waiting';
import type { Tip } from '@/types/content';
import { selectPurchaseParts, selectPurchases, selectUnrated } from './purchases';
import { byPart, memoised, type Selector } from './records';

const selectRememberedFrom = memoised([byPart(selectPurchaseParts, newestBankDay)], (days) =>
  firstRememberedDay(days.reduce(laterDay)),
);
const selectWaitingParts = byPart(selectPurchaseParts, waitingAmong, selectRememberedFrom);

function countOf(list: keyof Waiting): Selector<number> {
  return memoised([selectWaitingParts], (parts) =>
    parts.reduce((sum, part) => sum + part[list].length, 0),
  );
}

/** What Home shows: the unrated purchases, less those that are set aside. */
export const selectToRateCount = countOf('toRate');
export const selectSetAsideCount = countOf('setAside');

export const selectNewVisit: Selector<Visit> = memoised([selectUnrated], startVisit);

/** The visit under way, or else the one that opening the deck would start. */
export const selectVisit: Selector<Visit> = (state) => state.visit ?? selectNewVisit(state);

export const selectNextTip: Selector<Tip> = memoised(
  [(state) => state.saved.preferences.seenTips, selectPurchases],
  (seen, purchases) => chooseTip(TIPS, seen, recentTriggers(purchases)),
);
