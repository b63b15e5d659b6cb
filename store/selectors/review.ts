import { TIPS } from '@/data/tips';
import { chooseTip, recentTriggers } from '@/rules/tips';
import { startVisit, type Visit } from '@/rules/visit';
import type { Tip } from '@/types/content';
import { selectPurchases, selectUnrated } from './purchases';
import { memoised, type Selector } from './records';

export const selectNewVisit: Selector<Visit> = memoised([selectUnrated], startVisit);

/** The visit under way, or else the one that opening the deck would start. */
export const selectVisit: Selector<Visit> = (state) => state.visit ?? selectNewVisit(state);

export const selectNextTip: Selector<Tip> = memoised(
  [(state) => state.saved.preferences.seenTips, selectPurchases],
  (seen, purchases) => chooseTip(TIPS, seen, recentTriggers(purchases)),
);
