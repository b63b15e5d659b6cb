import { merchantBook, showPurchase, type ShownPurchase } from '@/rules/merchants/shown';
import { knownMerchants, type KnownMerchant } from '@/rules/purchases';
import type { Account, Purchase } from '@/rules/records';
import { findEntity } from '../tables';
import type { RootState } from '../types';
import { allOf, byPart, memoised, type Selector } from './records';

type Shower = (purchase: Purchase) => ShownPurchase;

/** Gives the same object for a purchase until it, or what is known of merchants, changes. */
const selectShower: Selector<Shower> = memoised([allOf('merchant')], (corrections) => {
  const book = merchantBook(corrections);
  const made = new WeakMap<Purchase, ShownPurchase>();
  return (purchase: Purchase) => {
    let shown = made.get(purchase);
    if (!shown) made.set(purchase, (shown = showPurchase(purchase, book)));
    return shown;
  };
});

/** A rating changes one part, and one purchase in it. The rest keep their reference. */
export const selectPurchaseParts: Selector<readonly (readonly ShownPurchase[])[]> = byPart(
  (state) => state.saved.tables.purchase,
  (part, show) => part.map(show),
  selectShower,
);

/** In no particular order. */
export const selectPurchases: Selector<ShownPurchase[]> = memoised([selectPurchaseParts], (parts) =>
  ([] as ShownPurchase[]).concat(...parts),
);

export function selectPurchase(state: RootState, id: string): ShownPurchase | undefined {
  const stored = findEntity(state.saved.tables, 'purchase', id);
  return stored && selectShower(state)(stored);
}

export const selectUnrated: Selector<ShownPurchase[]> = memoised([selectPurchases], (purchases) =>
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
