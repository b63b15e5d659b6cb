import { countingAllRepeats, ratingFields } from '@/rules/purchases';
import type { PurchaseData } from '@/rules/records';
import type { Rating } from '@/types/vocabulary';
import type { Thunk } from '../types';
import { addRecord, updateRecord } from './write';

export type PurchaseDetails = Pick<
  PurchaseData,
  'merchant' | 'amountMinor' | 'currency' | 'date' | 'time' | 'category' | 'note'
>;

export function addPurchase(details: PurchaseDetails): Thunk<string> {
  return (dispatch, _getState, { device }) =>
    dispatch(
      addRecord('purchase', {
        ...details,
        source: 'manual',
        accountId: null,
        rating: 'unrated',
        categorisedAt: new Date(device.now()).toISOString(),
      }),
    );
}

/** Takes only what the user changed: a name or category given here wins over the merchant's. */
export function editPurchase(id: string, details: Partial<PurchaseDetails>): Thunk {
  return updateRecord('purchase', id, (_purchase, now) => ({
    ...details,
    ...(details.merchant && { renamedAt: new Date(now).toISOString() }),
    ...(details.category && { categorisedAt: new Date(now).toISOString() }),
  }));
}

export function ratePurchase(id: string, rating: Rating): Thunk {
  return updateRecord('purchase', id, (purchase, now) => ratingFields(purchase, rating, now), {
    isDailyAction: rating !== 'unrated',
  });
}

export function tagRegret(id: string, tags: Pick<PurchaseData, 'mood' | 'trigger'>): Thunk {
  return updateRecord('purchase', id, ({ rating }) => (rating === 'regret' ? tags : {}));
}

export function countRepeats(id: string): Thunk {
  return updateRecord('purchase', id, countingAllRepeats);
}
