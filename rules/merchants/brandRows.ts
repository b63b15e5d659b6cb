import { CATEGORIES, type Category } from '@/types/vocabulary';
import type { Reading } from './identity';

export interface Brand extends Reading {
  key: string;
  /** Also an ordinary word or a surname, so more words after it make another merchant. */
  isAmbiguous: boolean;
}

/** Sorted lines of text: they are searched as they are, so a large list costs nothing to open. */
export type BrandRows = readonly string[];

export function toRows(brands: Iterable<Brand>): BrandRows {
  return [...brands]
    .map(({ key, name, category, isAmbiguous }) =>
      [key, name, CATEGORIES.indexOf(category), ...(isAmbiguous ? ['?'] : [])].join('\t'),
    )
    .sort();
}

export function brandIn(row: string): Brand {
  const [key = '', name = '', category, mark] = row.split('\t');
  return { key, name, category: CATEGORIES[Number(category)] as Category, isAmbiguous: !!mark };
}

/** Where the rows that start with `prefix` begin, or -1. A row with just that key is the first. */
export function firstStarting(rows: readonly string[], prefix: string): number {
  let [low, high] = [0, rows.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((rows[middle] as string) < prefix) low = middle + 1;
    else high = middle;
  }
  return rows[low]?.startsWith(prefix) ? low : -1;
}
