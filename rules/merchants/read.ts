import { CATEGORIES } from '@/types/vocabulary';
import type { Purchase } from '../records';
import { merchantBook, type Correction } from './book';
import { merchantFields } from './guesses';
import type { MerchantReader } from './identity';
import { bestForms } from './joins';
import { showPurchase, type ShownPurchase } from './shown';
import { MerchantStudy } from './study';
import { readBankText } from './text';

// The entry to the text rule and its lists, which are large. The app reaches it only through
// `loadMerchantRule`.

export { MerchantStudy } from './study';
export { readBankText as readMerchant, readTypedName } from './text';

export const readMerchants: MerchantReader = (bankTexts) => {
  const readings = new Map([...new Set(bankTexts)].map((text) => [text, readBankText(text)]));
  const best = bestForms(readings.values());
  return (bankText, bankCategory) => {
    const own = readings.get(bankText) ?? readBankText(bankText);
    const form = best.get(own.name)?.form ?? own;
    const category = own.category === 'other' ? form.category : own.category;
    const banksOwn = CATEGORIES.find((each) => each === bankCategory && each !== 'other');
    return merchantFields({ name: form.name, category }, banksOwn);
  };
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
