import { timeAfter } from '@/rules/merchants/choices';
import { ratingFields } from '@/rules/purchases';
import type { PurchaseData } from '@/rules/records';
import type { Rating } from '@/types/vocabulary';
import { selectMerchantBook } from '../selectors/merchants';
import type { Thunk } from '../types';
import { updatePurchase } from './twins';
import { addRecord } from './write';

export type PurchaseDetails = Pick<
  PurchaseData,
  'merchant' | 'amountMinor' | 'currency' | 'date' | 'time' | 'category' | 'note'
>;

export function addPurchase(details: PurchaseDetails): Thunk<string> {
  return (dispatch, getState, { device }) => {
    const { categorised } = selectMerchantBook(getState()).of(details);
    const categorisedAt = timeAfter(device.now(), [categorised?.categorisedAt]);
    return dispatch(
      addRecord('purchase', {
        ...details,
        source: 'manual',
        accountId: null,
        rating: 'unrated',
        categorisedAt,
      }),
    );
  };
}

/** Takes only what the user changed: a name or category given here wins over the merchant's. */
export function editPurchase(id: string, details: Partial<PurchaseDetails>): Thunk {
  return (dispatch, getState) =>
    dispatch(
      updatePurchase(id, (purchase, now) => {
        const { renamed, categorised } = selectMerchantBook(getState()).of(purchase);
        return {
          ...details,
          ...(details.merchant && {
            renamedAt: timeAfter(now, [renamed?.renamedAt]),
            formerName: purchase.formerName ?? purchase.merchant,
          }),
          ...(details.category && { categorisedAt: timeAfter(now, [categorised?.categorisedAt]) }),
        };
      }),
    );
}

export function ratePurchase(id: string, rating: Rating): Thunk {
  return updatePurchase(id, (purchase, now) => ratingFields(purchase, rating, now), {
    isDailyAction: rating !== 'unrated',
  });
}

export function tagRegret(id: string, tags: Pick<PurchaseData, 'mood' | 'trigger'>): Thunk {
  return updatePurchase(id, ({ rating }) => (rating === 'regret' ? tags : {}));
}
