import { brandIn, firstStarting, type Brand, type BrandRows } from './brandRows';
import { STAMP } from './stamps';
import { isUnspaced, joinedKey, joinKeys, wordsOf, type Word } from './words';

/** A brand, and the word after its last. */
export interface Match {
  brand: Brand;
  end: number;
}

/** From this length on, a brand is itself even with letters stuck to it: "SPOTIFYUK". */
const SHORTEST_STUCK = 7;
const SHORTEST_STUMP = 8;
const LONGEST_INITIALS = 3;
const STUCK_SUFFIX = /(?:\d+|com|couk|uk|usa|ltd|inc|bv|gmbh|stores?|online|retail|commerce?)$/;

/** "ALDI123", "NIKECOM". */
function withoutSuffix(rows: BrandRows, key: string, last: Word): Brand | undefined {
  const suffix = STUCK_SUFFIX.exec(last.key)?.[0];
  if (!suffix || suffix === last.key || key.length - suffix.length <= LONGEST_INITIALS)
    return undefined;
  const row = firstStarting(rows, `${key.slice(0, -suffix.length)}\t`);
  return row === undefined ? undefined : brandIn(row);
}

function afterArticle(words: readonly Word[], start: number): number {
  return words[start]?.key === 'the' ? start + 1 : start;
}

/** The longest brand that whole words spell, however the bank spaced it. */
export function spelledAt(
  rows: BrandRows,
  words: readonly Word[],
  start: number,
): Match | undefined {
  const first = afterArticle(words, start);
  let match: Match | undefined;
  let key = '';
  for (let at = first; at < words.length; at += 1) {
    const word = words[at] as Word;
    if (at > first && word.gap.includes(STAMP)) break;
    key = joinKeys(key, word.key);
    const row = firstStarting(rows, key);
    const brand = row?.[key.length] === '\t' ? brandIn(row) : withoutSuffix(rows, key, word);
    if (brand) {
      // "B P Smith" is a person.
      const isInitials = at > first && word.gap === ' ' && /^[a-z]{2,3}$/.test(key);
      match = { brand: isInitials ? { ...brand, isAmbiguous: true } : brand, end: at + 1 };
    }
    if (row === undefined) break;
  }
  return match;
}

/** The longest brand that the first word starts with. */
export function stuckAt(rows: BrandRows, words: readonly Word[], start: number): Match | undefined {
  const key = words[start]?.key ?? '';
  let match: Match | undefined;
  for (let length = isUnspaced(key) ? 2 : SHORTEST_STUCK; length < key.length; length += 1) {
    const row = firstStarting(rows, key.slice(0, length));
    if (row === undefined) break;
    const brand = row[length] === '\t' ? brandIn(row) : undefined;
    if (brand && !brand.isAmbiguous) match = { brand, end: start + 1 };
  }
  return match;
}

/** The brand of which these words are the stump, cut in the middle of a word. */
export function cutShortAt(
  rows: BrandRows,
  words: readonly Word[],
  start: number,
  end: number,
): Match | undefined {
  const own = words.slice(afterArticle(words, start), end);
  const key = joinedKey(own);
  const last = own.at(-1)?.key ?? '';
  const row = key.length >= SHORTEST_STUMP ? firstStarting(rows, key) : undefined;
  if (row === undefined) return undefined;
  const brand = brandIn(row);
  const endsOnWord = wordsOf(brand.name).some((word) => word.key === last);
  return endsOnWord || brand.isAmbiguous ? undefined : { brand, end };
}
