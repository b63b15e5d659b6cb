import hash from '@emotion/hash';
import type { Category } from '@/types/vocabulary';
import type { PurchaseData } from '../records';
import type { MerchantFields, Reading } from './identity';

// An import stores its guesses and marks them. A later rule may replace a guess, but nothing that
// was edited since, even by a program that does not know of the marks.

function markOf(name: string): string {
  return hash(name).slice(-4);
}

export function merchantFields({ name, category }: Reading, banksOwn?: Category): MerchantFields {
  return {
    merchant: name,
    guessedName: markOf(name),
    ...(banksOwn ? { category: banksOwn } : { category, guessedCategory: category }),
  };
}

/** Undefined for a purchase that no import marked. */
export function hasGuessedName({ merchant, guessedName }: PurchaseData): boolean | undefined {
  return guessedName ? guessedName === markOf(merchant) : undefined;
}

export function hasGuessedCategory(purchase: Partial<PurchaseData>): boolean {
  const { source, category, categorisedAt, guessedName, guessedCategory } = purchase;
  return (
    source === 'linked' && !categorisedAt && category === (guessedName ? guessedCategory : 'other')
  );
}
