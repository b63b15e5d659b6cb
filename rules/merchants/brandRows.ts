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
    .map(
      ({ key, name, category, isAmbiguous }) =>
        `${key}\t${name}\t${CATEGORIES.indexOf(category)}${isAmbiguous ? '?' : ''}`,
    )
    .sort();
}

export function brandIn(row: string): Brand {
  const keyEnd = row.indexOf('\t');
  const nameEnd = row.lastIndexOf('\t');
  return {
    key: row.slice(0, keyEnd),
    name: row.slice(keyEnd + 1, nameEnd),
    category: CATEGORIES[parseInt(row.slice(nameEnd + 1), 10)] as Category,
    isAmbiguous: row.endsWith('?'),
  };
}

/** The position of the first row that does not sort before `prefix`. */
export function positionOf(rows: readonly string[], prefix: string): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((rows[middle] as string) < prefix) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** If a row has just that key, this is the one. */
export function firstStarting(rows: BrandRows, prefix: string): string | undefined {
  const row = rows[positionOf(rows, prefix)];
  return row?.startsWith(prefix) ? row : undefined;
}
