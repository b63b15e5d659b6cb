import type { Category } from '@/types/vocabulary';
import type { PurchaseData } from '../records';
import { fold } from '../text';

/** What a payee's text says of its merchant. In doubt the category is `other`. */
export interface Reading {
  name: string;
  category: Category;
}

/** A reading, with what is needed to join it to others. */
export interface BankReading extends Reading {
  isBrand: boolean;
  /** How wide the bank's field was, if the name filled it and so may be cut short. Otherwise 0. */
  width: number;
}

/** What an import stores of a row's merchant. */
export type MerchantFields = Pick<
  PurchaseData,
  'merchant' | 'category' | 'guessedName' | 'guessedCategory'
>;

/** Reads texts together, since one can complete a name that the bank cut short in another. */
export type MerchantReader = (
  bankTexts: Iterable<string>,
) => (bankText: string, bankCategory?: string | null) => MerchantFields;

/** Equal for the spellings of one name, and never empty. Merchants with one name are one. */
export function nameKey(name: string): string {
  const folded = fold(name);
  // Banks without umlauts write "ae" for "ä", which `fold` has made "a".
  return folded.replace(/[\s!-/:-@[-`{-~]/g, '').replace(/([aou])e/g, '$1') || folded;
}
