import type { Category } from '@/types/vocabulary';
import type { Purchase } from '../records';
import { remembered } from '../remembered';
import { categoryOfLabel } from './bankCategory';
import { merchantBook, type Correction } from './book';
import { merchantFields } from './guesses';
import type { MerchantReader, Reading } from './identity';
import { bestForms } from './joins';
import { showPurchase, type ShownPurchase } from './shown';
import { MerchantStudy } from './study';
import { bankTextReader } from './text';

// The entry to the text rule and its lists, which are large. The app reaches it only through
// `loadMerchantRule`.

export { MerchantStudy } from './study';
export { readTypedName } from './text';

export const readMerchants: MerchantReader = (bankTexts) => {
  const read = remembered(bankTextReader());
  const best = bestForms(new Set(Array.from(bankTexts, (text) => read(text))));
  const labelled = remembered(categoryOfLabel);
  const guessed = remembered((own: Reading) => {
    const form = best.get(own.name)?.form ?? own;
    const category = own.category === 'other' ? form.category : own.category;
    return remembered((banksOwn: Category | null) =>
      merchantFields({ name: form.name, category }, banksOwn ?? undefined),
    );
  });
  return (bankText, bankCategory) =>
    guessed(read(bankText))(bankCategory ? labelled(bankCategory) : null);
};

export interface PurchaseShower {
  (purchase: Purchase): ShownPurchase;
  /** The `merchantId` that goes with a name. */
  idOf(name: string): string;
}

/** Gives the way to show one account's purchases as its devices do. */
export function purchaseShower(
  corrections: readonly Correction[],
  purchases: Iterable<Purchase>,
): PurchaseShower {
  const study = new MerchantStudy();
  study.add(purchases);
  study.add(corrections.flatMap(({ spellings }) => spellings));
  const book = merchantBook(corrections, study.finish());
  return Object.assign((purchase: Purchase) => showPurchase(purchase, book), {
    idOf: (name: string) => book.named(name).id,
  });
}
