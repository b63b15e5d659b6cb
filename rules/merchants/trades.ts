import type { Category } from '@/types/vocabulary';
import { COMMON_WORDS, CONNECTIVES, STREET_WORDS } from './lists/plainWords';
import { LAST_WORDS, SHORT_IN_COMPOUNDS, TRADE_WORDS } from './lists/tellingWords';
import { phraseAt, phrasesBy, phrasesOf, stumpsOf } from './phrases';
import { isUnspaced, type Word } from './words';

const TRADES = phrasesBy(TRADE_WORDS);
const LAST = phrasesBy(LAST_WORDS);
const COMMON = phrasesOf(`${COMMON_WORDS} ${CONNECTIVES}`);
const STREETS = phrasesOf(STREET_WORDS);
const STUMPS = stumpsOf(TRADES, 4);
const UNSPACED_TRADES = new RegExp([...TRADES.keys()].filter(isUnspaced).join('|'));
/** Shorter words turn up inside others by chance. */
const SHORTEST_IN_COMPOUND = 7;
const SHORT_TRADE = new RegExp(
  SHORT_IN_COMPOUNDS.split(' ')
    .map((word) => `^${word}|${word}$`)
    .join('|'),
);

/** Words that tell what a merchant sells, and where they are. */
export interface Trade {
  category: Category;
  from: number;
  to: number;
  /** It tells only because it ends the name. */
  isFaint?: boolean;
}

function categoryOfWord(key: string): Category | undefined {
  return TRADES.get(key)?.find(({ keys }) => keys.length === 1)?.meaning;
}

/** "Stadtbäckerei", "PadariaAurora", "麦香园餐厅". */
function categoryInCompound(key: string): Category | undefined {
  if (isUnspaced(key)) return categoryOfWord(UNSPACED_TRADES.exec(key)?.[0] ?? '');
  for (let length = key.length - 3; length >= SHORTEST_IN_COMPOUND; length -= 1) {
    const category = categoryOfWord(key.slice(-length)) ?? categoryOfWord(key.slice(0, length));
    if (category) return category;
  }
  return categoryOfWord(SHORT_TRADE.exec(key)?.[0] ?? '');
}

export function tradesIn(words: readonly Word[], from: number, to: number, isCut = false): Trade[] {
  const trades: Trade[] = [];
  for (let at = from; at < to; at += 1) {
    const { key } = words[at] as Word;
    const phrase = phraseAt(TRADES, words, at);
    const end = at + (phrase?.keys.length ?? 1);
    const isLast = end >= to;
    const faint = isLast && !phrase ? phraseAt(LAST, words, at)?.meaning : undefined;
    const stump = isLast && isCut && !COMMON.has(key) ? STUMPS.get(key) : undefined;
    const category = phrase?.meaning ?? faint ?? stump ?? categoryInCompound(key);
    if (category && !phraseAt(STREETS, words, end)) {
      trades.push({ category, from: at, to: end, isFaint: Boolean(faint) });
    }
    at = end - 1;
  }
  return trades;
}

/** A museum's café is a café. Other trades that disagree leave it in doubt. */
export function categoryOfTrades(trades: readonly Trade[]): Category | undefined {
  const plain = trades.filter(({ isFaint }) => !isFaint);
  const categories = (plain.length > 0 ? plain : trades).map(({ category }) => category);
  if (categories.at(-1) === 'dining') return 'dining';
  return categories.every((each) => each === categories[0]) ? categories[0] : 'other';
}

export function mayBeTrade({ key }: Word): boolean {
  return STUMPS.has(key);
}

/** A word that many merchants' names have. */
export function isCommon(word: Word): boolean {
  const { key } = word;
  return key.length < 2 || COMMON.has(key) || LAST.has(key) || categoryOfWord(key) !== undefined;
}

/** Whether these words could be one merchant's name, as "Fernleaf Cafe" can and "Little Cafe" cannot. */
export function isDistinct(words: readonly Word[], from: number, to: number): boolean {
  for (let at = from; at < to; at += 1) {
    const phrase = phraseAt(TRADES, words, at);
    if (phrase) at += phrase.keys.length - 1;
    else if (!isCommon(words[at] as Word)) return true;
  }
  return false;
}

/** Whether a name can stop here. Two common words can be all of one: "Corner Shop". */
export function isEnough(words: readonly Word[], from: number, to: number): boolean {
  return to - from > (words[from]?.key === 'the' ? 2 : 1) || isDistinct(words, from, to);
}
