import { startVisit, type Visit } from '@/rules/visit';
import { selectUnrated } from './purchases';
import { memoised, type Selector } from './records';

export const selectNewVisit: Selector<Visit> = memoised([selectUnrated], startVisit);

/** The visit under way, or else the one that opening the deck would start. */
export const selectVisit: Selector<Visit> = (state) => state.visit ?? selectNewVisit(state);
