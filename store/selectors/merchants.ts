import { merchantBook, type MerchantBook } from '@/rules/merchants/book';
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
