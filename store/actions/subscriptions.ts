import { localDay } from '@/rules/days';
import type { SubscriptionRow } from '@/rules/subscriptions/rows';
import type { SubscriptionChoice } from '@/types/vocabulary';
import type { Thunk } from '../types';
import { putRecord } from './write';

export function reviewSubscription(row: SubscriptionRow, status: SubscriptionChoice): Thunk {
  return (dispatch, _getState, { device }) => {
    const { merchant, amountMinor, currency, cadence } = row;
    const reviewedOn = localDay(device.now());
    dispatch(
      putRecord('subscription', row.id, {
        merchant,
        amountMinor,
        currency,
        cadence,
        status,
        reviewedOn,
      }),
    );
  };
}
