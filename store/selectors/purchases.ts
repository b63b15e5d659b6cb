import type { MerchantBook } from '@/rules/merchants/book';
import { showPurchase, type ShownPurchase } from '@/rules/merchants/shown';
import type { Account, Purchase } from '@/rules/records';
import { partOf } from '@/services/storage/parts';
import { findEntity } from '../tables';
import type { RootState } from '../types';
import { selectMerchantBook } from './merchants';
import { allOf, byPart, memoised, unlessSame, type Selector } from './records';
import { withTwinsFolded } from './twins';

type Parts = readonly (readonly ShownPurchase[])[];

interface ShownPart {
  stored: readonly Purchase[];
  shown: readonly ShownPurchase[];
}

function showPart(stored: readonly Purchase[], book: MerchantBook, before?: ShownPart): ShownPart {
  const shown = stored.map((purchase) =>
    showPurchase(purchase, book, before?.shown[before.stored.indexOf(purchase)]),
  );
  return { stored, shown: unlessSame(shown, before?.shown) };
}

/** With the bank rows that typed purchases stand for. */
export const selectUnfoldedParts: Selector<Parts> = byPart(
  byPart((state) => state.saved.tables.purchase, showPart, selectMerchantBook),
  ({ shown }) => shown,
);

const folded = withTwinsFolded(selectUnfoldedParts);
export const { selectTwins } = folded;

/** A rating changes one part, and one purchase in it. The rest keep their reference. */
export const selectPurchaseParts: Selector<Parts> = folded.selectParts;

/** In no particular order. */
export const selectPurchases: Selector<ShownPurchase[]> = memoised([selectPurchaseParts], (parts) =>
  ([] as ShownPurchase[]).concat(...parts),
);

export function selectPurchase(state: RootState, id: string): ShownPurchase | undefined {
  return selectPurchaseParts(state)[partOf('purchase', id)]?.find((each) => each.id === id);
}

export const selectUnrated: Selector<ShownPurchase[]> = memoised([selectPurchases], (purchases) =>
  purchases.filter(({ rating }) => rating === 'unrated'),
);
export const selectUnratedCount: Selector<number> = (state) => selectUnrated(state).length;
export const selectPurchaseCount: Selector<number> = (state) => selectPurchases(state).length;
export const selectRatedCount: Selector<number> = (state) =>
  selectPurchaseCount(state) - selectUnratedCount(state);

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
