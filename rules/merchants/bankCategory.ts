import { CATEGORIES, type Category } from '@/types/vocabulary';
import { BANK_LABELS, MERCHANT_CODES } from './lists/bankCategories';
import { phraseAt, phrasesBy } from './phrases';
import { tradesIn } from './trades';
import { wordsOf } from './words';

const LABELS = phrasesBy(BANK_LABELS);

function categoryOfCode(code: number): Category | undefined {
  return CATEGORIES.find((category) =>
    MERCHANT_CODES[category]?.split(' ').some((range) => {
      const [first = 0, last = first] = range.split('-').map(Number);
      return first <= code && code <= last;
    }),
  );
}

/** Takes a bank's own category or merchant code. Null unless it means just one of the app's. */
export function categoryOfLabel(label: string): Category | null {
  if (/^\d{4}$/.test(label)) return categoryOfCode(Number(label)) ?? null;
  const words = wordsOf(label);
  const meant = new Set([
    ...words.flatMap((_word, at) => phraseAt(LABELS, words, at)?.meaning ?? []),
    ...tradesIn(words, 0, words.length).flatMap((trade) => (trade.isFaint ? [] : trade.category)),
  ]);
  // "Merchandise & Supplies-Groceries" names the wide kind and then the narrow one.
  if (meant.size > 1) meant.delete('shopping');
  const [category = null] = meant;
  return meant.size === 1 && category !== 'other' ? category : null;
}
