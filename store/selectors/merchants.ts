import { merchantBook, type Merchant, type MerchantBook } from '@/rules/merchants/book';
import type { RootState } from '../types';
import { allOf, memoised, type Selector } from './records';

export const selectCorrections = allOf('merchant');

export const selectMerchantBook: Selector<MerchantBook> = memoised(
  [selectCorrections, (state) => state.readings],
  merchantBook,
);

/** Gives the `merchantId` that goes with a name, also after a rename. */
export const selectMerchantIdOf: Selector<(name: string) => string> = memoised(
  [selectMerchantBook],
  (book) => (name: string) => book.named(name).id,
);

/** The merchants, as the rule reads them, that the user has renamed to this one. */
export function selectFormerNames(state: RootState, merchantId: string): Merchant[] {
  const book = selectMerchantBook(state);
  const former = state.saved.tables.purchase
    .flatMap((part) => part.map(book.of))
    .filter(
      ({ id, name, ownName, renamed }) => id === merchantId && renamed?.name && name !== ownName,
    );
  return [...new Map(former.map((each) => [each.ownKey, each])).values()];
}
