import { TIPS } from '@/data/tips';
import { factsOf, type CardFacts } from '@/rules/cardFacts';
import type { ShownPurchase } from '@/rules/merchants/shown';
import { newestFirst } from '@/rules/purchases';
import { chooseTip, latestTagged, recentTriggers } from '@/rules/tips';
import { onTop, slotKey, startVisit, type Pile, type TipSlot, type Visit } from '@/rules/visit';
import {
  firstAmong,
  firstRememberedDay,
  isSetAside,
  laterDay,
  newestBankDay,
  waitingAmong,
  type Waiting,
} from '@/rules/waiting';
import { partOf } from '@/services/storage/parts';
import type { Tip } from '@/types/content';
import type { RootState } from '../types';
import { selectPurchaseParts } from './purchases';
import { byPart, memoised, type Selector } from './records';

// A rating changes one part of the purchases, and nothing here reads the other parts again.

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

export const selectPile: Selector<Pile> = memoised(
  [selectPurchaseParts, selectWaitingParts, selectRememberedFrom],
  (parts, waiting, rememberedFrom): Pile => ({
    find: (id) => parts[partOf('purchase', id)]?.find((purchase) => purchase.id === id),
    isWaiting: (purchase, { takesSetAside }) =>
      purchase.rating === 'unrated' && (takesSetAside || !isSetAside(purchase, rememberedFrom)),
    newest(count, { takesSetAside }, isWanted) {
      const lists = waiting.map(({ toRate }) => toRate);
      if (takesSetAside) lists.push(...waiting.map(({ setAside }) => setAside));
      return firstAmong(lists, count, newestFirst, isWanted);
    },
  }),
);

const selectNewVisit = memoised([selectPile], startVisit);

/** The visit under way, or else the one that opening the deck would start. */
export const selectVisit: Selector<Visit> = (state) => state.visit ?? selectNewVisit(state);

export const selectTopCardId: Selector<string | undefined> = ({ visit }) =>
  visit ? onTop(visit)?.purchase?.id : undefined;

export const selectNextTip: Selector<Tip> = memoised(
  [(state) => state.saved.preferences.seenTips, byPart(selectPurchaseParts, latestTagged)],
  (seen, tagged) => chooseTip(TIPS, seen, recentTriggers(tagged)),
);

export function selectTipAt(state: RootState, slot: TipSlot): Tip {
  return selectVisit(state).tips[slotKey(slot)] ?? selectNextTip(state);
}

export function selectCardFacts(state: RootState, purchase: ShownPurchase): CardFacts {
  const isFromMerchant = ({ merchantId }: ShownPurchase): boolean =>
    merchantId === purchase.merchantId;
  return factsOf(
    purchase,
    selectPurchaseParts(state).flatMap((part) => part.filter(isFromMerchant)),
  );
}
