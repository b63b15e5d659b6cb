import { CATEGORIES } from '@/types/vocabulary';
import { LIMITS } from '../limits';
import { readableMerchant } from '../merchants';
import type { Entity, Purchase } from '../records';
import { shorten } from '../text';
import type { MerchantReader, Reading } from './identity';
import { merchantBook, showPurchase, type ShownPurchase } from './shown';

// The entry to the text rule and its lists, which are large. The app reaches it only through
// `loadMerchantRule`.

export function readMerchant(text: string): Reading {
  return { name: shorten(readableMerchant(text), LIMITS.name), category: 'other' };
}

export const readMerchants: MerchantReader = () => (bankText, bankCategory) => ({
  merchant: readMerchant(bankText).name,
  category: CATEGORIES.find((each) => each === bankCategory) ?? 'other',
});

/** Gives the way to show one account's purchases as its devices do. */
export function purchaseShower(
  corrections: readonly Entity<'merchant'>[],
  _payees: Iterable<Pick<Purchase, 'merchant' | 'bankText'>>,
): (purchase: Purchase) => ShownPurchase {
  const book = merchantBook(corrections);
  return (purchase) => showPurchase(purchase, book);
}
