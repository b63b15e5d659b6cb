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
  return addRecord('purchase', {
    ...details,
    source: 'manual',
    accountId: null,
    rating: 'unrated',
  });
}

export function editPurchase(id: string, details: Partial<PurchaseDetails>): Thunk {
  return updateRecord('purchase', id, () => details);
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
