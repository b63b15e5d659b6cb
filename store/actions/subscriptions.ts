import { localDay } from '@/rules/days';
import type { DataByKind } from '@/rules/records';
import { dataOf } from '@/rules/records/entity';
import { MOST_KNOWN_CHARGES } from '@/rules/records/subscription';
import { cancelledOn } from '@/rules/subscriptions/choices';
import type { SubscriptionRow } from '@/rules/subscriptions/rows';
import type { Day } from '@/types/values';
import type { SubscriptionChoice } from '@/types/vocabulary';
import type { Thunk } from '../types';
import { putRecord } from './write';

const NOT_CANCELLED = { cancelledOn: null, knownCharges: null };

function choiceOn(
  row: SubscriptionRow,
  status: SubscriptionChoice,
  today: Day,
): DataByKind['subscription'] {
  const { merchant, amountMinor, currency, cadence, demo, choice, series } = row;
  const chargeId = series.charges.at(-1)?.id;
  const chosen = {
    merchant,
    amountMinor,
    currency,
    cadence,
    status,
    reviewedOn: today,
    chargeId,
    demo,
  };
  if (status === 'dismissed' && row.isCancelled && choice) {
    return { ...chosen, cancelledOn: cancelledOn(choice) };
  }
  if (status !== 'cancelled') return { ...chosen, ...NOT_CANCELLED };
  const known = series.payee.purchases
    .filter(({ date }) => date >= today)
    .slice(0, MOST_KNOWN_CHARGES);
  return { ...chosen, ...NOT_CANCELLED, knownCharges: known.map(({ id }) => id) };
}

/** Gives the way to undo it. A delete is final, so a first choice is undone to `detected`. */
export function reviewSubscription(
  row: SubscriptionRow,
  status: SubscriptionChoice,
): Thunk<() => void> {
  return (dispatch, _getState, { device }) => {
    const chosen = choiceOn(row, status, localDay(device.now()));
    const before = row.choice
      ? { ...NOT_CANCELLED, ...dataOf<'subscription'>(row.choice) }
      : { ...chosen, ...NOT_CANCELLED, status: 'detected' as const };
    dispatch(putRecord('subscription', row.id, chosen));
    return () => dispatch(putRecord('subscription', row.id, before));
  };
}
