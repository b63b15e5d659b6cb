import { knownMerchants, type KnownMerchant } from '@/rules/purchases';
import type { Account, Purchase } from '@/rules/records';
import { findEntity } from '../tables';
import type { RootState } from '../types';
import { allOf, memoised, type Selector } from './records';

export const selectPurchases = allOf('purchase');

export function selectPurchase(state: RootState, id: string): Purchase | undefined {
  return findEntity(state.saved.tables, 'purchase', id);
}

export const selectUnrated: Selector<Purchase[]> = memoised([selectPurchases], (purchases) =>
  purchases.filter(({ rating }) => rating === 'unrated'),
);
export const selectUnratedCount: Selector<number> = (state) => selectUnrated(state).length;
export const selectPurchaseCount: Selector<number> = (state) => selectPurchases(state).length;
export const selectRatedCount: Selector<number> = (state) =>
  selectPurchaseCount(state) - selectUnratedCount(state);

export const selectKnownMerchants: Selector<KnownMerchant[]> = memoised(
  [selectPurchases],
  knownMerchants,
);

export const selectDemoCount: Selector<number> = memoised(
  [selectPurchases],
  (purchases) => purchases.filter(({ demo }) => demo).length,
);

export const selectLinkedAccounts: Selector<Account[]> = memoised([allOf('account')], (accounts) =>
  accounts
    .filter(({ status }) => status !== 'unlinked')
    .sort((a, b) =>
      a.institutionName + a.accountName < b.institutionName + b.accountName ? -1 : 1,
    ),
);

export function selectAccountName(
  state: RootState,
  accountId: string | null | undefined,
): string | undefined {
  return accountId ? findEntity(state.saved.tables, 'account', accountId)?.accountName : undefined;
}
