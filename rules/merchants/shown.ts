import type { Category } from '@/types/vocabulary';
import type { Purchase } from '../records';
import type { Merchant, MerchantBook } from './book';
import { hasGuessedCategory, hasGuessedName } from './guesses';
import { storedName } from './readings';

/** A purchase with the `merchant` and `category` to show, which may not be the stored ones. */
export interface ShownPurchase extends Purchase {
  /** Equal for the purchases of one merchant. Changes with a rename, so it is never stored. */
  merchantId: string;
  /** The name for all those purchases together. `merchant` may be the user's words for this one. */
  merchantName: string;
  isMuted: boolean;
}

type Instant = string | null | undefined;

/** What was said of a merchant covers a purchase, unless something was said of that one since. */
function covers(ofMerchant: Instant, ofPurchase: Instant): boolean {
  return !ofPurchase || Date.parse(ofMerchant ?? '') > Date.parse(ofPurchase);
}

function nameOf(purchase: Purchase, { name, renamed }: Merchant, mayBeEdited: boolean): string {
  if (name === purchase.merchant) return name;
  if (renamed?.name && covers(renamed.renamedAt, purchase.renamedAt)) return name;
  const isGuess =
    purchase.bankText && !purchase.renamedAt && (hasGuessedName(purchase) ?? !mayBeEdited);
  return isGuess ? name : purchase.merchant;
}

function categoryOf(purchase: Purchase, merchant: Merchant, reread?: Category): Category {
  const { categorised, suggested = 'other' } = merchant;
  if (categorised?.category && covers(categorised.categorisedAt, purchase.categorisedAt)) {
    return categorised.category;
  }
  if (!hasGuessedCategory(purchase)) return purchase.category;
  const guess = reread ?? purchase.category;
  return guess === 'other' ? suggested : guess;
}

/** Gives back `before`, which shows the same stored purchase, if the book changes nothing in it. */
export function showPurchase(
  purchase: Purchase,
  book: MerchantBook,
  before?: ShownPurchase,
): ShownPurchase {
  const reread = book.rereadingOf(purchase);
  const known = book.named(reread?.name ?? storedName(purchase));
  const merchant = nameOf(purchase, known, reread?.mayBeEdited ?? false);
  const category = categoryOf(purchase, known, reread?.category);
  const isMuted = known.muted?.muted === true;
  const isSame =
    before?.merchant === merchant &&
    before.merchantName === known.name &&
    before.category === category &&
    before.isMuted === isMuted;
  if (isSame) return before;
  // Spread and then extended, each copy would get a hidden class of its own in V8.
  return Object.assign({}, purchase, {
    merchant,
    category,
    merchantId: known.id,
    merchantName: known.name,
    isMuted,
  });
}
