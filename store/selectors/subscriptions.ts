import { shallowEqual } from 'react-redux';
import type { ShownPurchase } from '@/rules/merchants/shown';
import { subscriptionRows, type SubscriptionRow } from '@/rules/subscriptions/rows';
import type { RootState } from '../types';
import { selectMerchantIdOf } from './merchants';
import { selectPurchase, selectPurchaseParts, selectPurchases } from './purchases';
import { allOf, byPart, memoised, selectToday, unlessSame, type Selector } from './records';

const NO_ROWS: SubscriptionRow[] = [];

const selectChoices = allOf('subscription');

export const selectSubscriptions: Selector<SubscriptionRow[]> = memoised(
  [selectPurchases, selectChoices, selectToday, selectMerchantIdOf],
  subscriptionRows,
);

function merchantsWithChoices(state: RootState): string[] {
  return selectChoices(state).flatMap(({ merchant, chargeId }) => [
    selectMerchantIdOf(state)(merchant),
    selectPurchase(state, chargeId ?? '')?.merchantId ?? '',
  ]);
}

const selectChosenCharges = byPart(
  selectPurchaseParts,
  (part, merchants: Set<string>, before: readonly ShownPurchase[] | undefined) =>
    unlessSame(
      part.filter(({ merchantId, formerName }) => formerName || merchants.has(merchantId)),
      before,
    ),
  memoised([merchantsWithChoices], (ids) => new Set(ids), { memoizeOptions: shallowEqual }),
);

const selectFlaggedAmongChosen: Selector<SubscriptionRow[]> = memoised(
  [selectChosenCharges, selectChoices, selectToday, selectMerchantIdOf],
  (parts, ...rest) => subscriptionRows(parts.flat(), ...rest).filter(({ flag }) => flag),
);

/** Only a row with a choice can be flagged, so this looks at those merchants alone. */
export const selectFlaggedSubscriptions: Selector<SubscriptionRow[]> = (state) =>
  selectChoices(state).length === 0 ? NO_ROWS : selectFlaggedAmongChosen(state);
