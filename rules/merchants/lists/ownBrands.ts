import type { Category } from '@/types/vocabulary';
import { toRows, type Brand, type BrandRows } from '../brandRows';
import { listKey } from '../words';
import { DINING, GROCERIES } from './foodBrands';
import { BILLS, ENTERTAINMENT, SUBSCRIPTIONS, TRANSPORT, TRAVEL, UNSORTED } from './serviceBrands';
import { BEAUTY, CLOTHING, ELECTRONICS, HEALTH, SHOPPING } from './shopBrands';

// Commas part the brands. A brand is its name as people write it, then after each slash a way that
// banks write it. Case, accents, spaces and punctuation need no entry of their own. A question mark
// ends a spelling that is also an ordinary word.
const LISTS: Record<Category, string> = {
  dining: DINING,
  groceries: GROCERIES,
  shopping: SHOPPING,
  clothing: CLOTHING,
  beauty: BEAUTY,
  electronics: ELECTRONICS,
  entertainment: ENTERTAINMENT,
  transport: TRANSPORT,
  travel: TRAVEL,
  subscriptions: SUBSCRIPTIONS,
  bills: BILLS,
  health: HEALTH,
  other: UNSORTED,
};

function spellingsOf(entry: string, category: Category): Brand[] {
  const spellings = entry.trim().split('/');
  const name = (spellings[0] as string).replace('?', '');
  return spellings.flatMap((spelling) => {
    const key = listKey(spelling);
    const brand = { key, name, category, isAmbiguous: spelling.endsWith('?') };
    // Some banks turn an ampersand into a space.
    const isLongPair = key.length > 6 && key.includes('&');
    return isLongPair ? [brand, { ...brand, key: key.replace('&', '') }] : brand;
  });
}

/** What name-suggestion-index lacks, and the abbreviations of the brands that people use most. */
export const OWN_BRANDS: BrandRows = toRows(
  Object.entries(LISTS).flatMap(([category, list]) =>
    list.split(',').flatMap((entry) => spellingsOf(entry, category as Category)),
  ),
);
