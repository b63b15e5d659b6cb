import type { Category } from '@/types/vocabulary';
import { cutShortAt, spelledAt, stuckAt, type Match } from './brandSearch';
import type { Reading } from './identity';
import { OWN_BRANDS } from './lists/ownBrands';
import { BRANCH_WORDS, NOT_BRANDS } from './lists/plainWords';
import shops from './lists/shops.json';
import { FUEL_WORDS, VENUES } from './lists/tellingWords';
import { phraseAt, phrasesOf } from './phrases';
import { inTitleCase } from './titleCase';
import { isPlace, isTown } from './towns';
import { categoryOfTrades, isCommon, isDistinct, tradesIn } from './trades';
import { isUnspaced, wordsIn, type Word } from './words';

const SHOPS = shops.rows;
const BRANCHES = phrasesOf(BRANCH_WORDS);
const LANDMARKS = phrasesOf(VENUES);
const FUEL = phrasesOf(FUEL_WORDS);
const ORDINARY = phrasesOf(NOT_BRANDS);
/** So short that it starts other names too, which even a faint word then gives away: "Shell Beach Deli". */
const LONGEST_SHORT_BRAND = 5;
const SHORTEST_BURIED_BRAND = 8;

/** What else a brand of one category may call itself and still be that brand. */
const ALSO_SELLS: Partial<Record<Category, readonly Category[]>> = {
  dining: ['groceries'],
  groceries: ['shopping'],
  shopping: ['groceries', 'clothing', 'electronics'],
  clothing: ['shopping'],
  electronics: ['shopping'],
  beauty: ['health', 'shopping'],
  health: ['beauty'],
  transport: ['travel'],
  travel: ['transport'],
  subscriptions: ['entertainment', 'electronics'],
};

function fits(brand: Category, trade: Category): boolean {
  return trade === brand || trade === 'subscriptions' || !!ALSO_SELLS[brand]?.includes(trade);
}

export function startsWithBrand(words: readonly Word[], at: number): boolean {
  return spelledAt(OWN_BRANDS, words, at)?.brand.isAmbiguous === false;
}

/** Decides from the words between a brand and `nameEnd` whether this is a branch of it. */
function judge(
  { brand, end }: Match,
  words: readonly Word[],
  nameEnd: number,
): Reading | undefined {
  // After a star, a marketplace names its seller.
  const restEnd = words[end]?.gap.includes('*') && !brand.isAmbiguous ? end : nameEnd;
  if (end >= restEnd) return brand;
  const isShort = brand.key.length <= LONGEST_SHORT_BRAND;
  if (isShort && words[end]?.key === '&') return undefined;
  const trades = tradesIn(words, end, restEnd);
  if (brand.isAmbiguous) {
    const isOfBranch = (word: Word, offset: number): boolean =>
      BRANCHES.has(word.key) ||
      isPlace(word) ||
      /^\d+$/.test(word.key) ||
      trades.some(
        ({ category, from, to }) =>
          category === brand.category && from <= end + offset && end + offset < to,
      );
    return words.slice(end, restEnd).every(isOfBranch) ? brand : undefined;
  }
  const other = trades.find(({ category, isFaint, from, to }) => {
    const isLandmark = phraseAt(LANDMARKS, words, from) && (from > end || to < restEnd);
    return (isShort || !isFaint) && !isLandmark && !fits(brand.category, category);
  });
  if (!other) return brand;
  if (!words.slice(end, other.from).every(({ key }) => BRANCHES.has(key))) return undefined;
  // A sideline, such as a supermarket's fuel, is a merchant of its own.
  const sideline = phraseAt(FUEL, words, other.from)
    ? 'Fuel'
    : inTitleCase(wordsIn(words, other.from, other.to));
  return { name: `${brand.name} ${sideline}`, category: other.category };
}

/** The index has thousands of local chains, whose names mean something else elsewhere. */
function judgeShop(
  match: Match,
  words: readonly Word[],
  start: number,
  nameEnd: number,
): Reading | undefined {
  const { brand, end } = match;
  const first = words[start] as Word;
  const isOrdinary = end - start === 1 && (isCommon(first) || isPlace(first));
  if (isOrdinary || ORDINARY.has(brand.key)) return undefined;
  if (!brand.isAmbiguous && isDistinct(words, start, end)) return judge(match, words, nameEnd);
  const trade = categoryOfTrades(tradesIn(words, start, nameEnd));
  const isWholeName = end >= nameEnd;
  return isWholeName && (!trade || fits(trade, brand.category)) ? brand : undefined;
}

/** "Supermercado Lidl", "Leeds Primark". */
function introduces(words: readonly Word[], at: number): boolean {
  return isTown(words, at) || tradesIn(words, at, at + 1).some(({ isFaint }) => !isFaint);
}

/** A brand after words that the lists do not know, such as another language's "card payment". */
function buriedBrand(words: readonly Word[], start: number, nameEnd: number): Reading | undefined {
  for (let at = start + 1; at < words.length; at += 1) {
    const word = words[at] as Word;
    const isIntroduced = word.gap.includes('*')
      ? word.key.length > 3
      : at === start + 1 && introduces(words, start);
    if (!isIntroduced && word.key.length < SHORTEST_BURIED_BRAND) continue;
    const match = spelledAt(OWN_BRANDS, words, at);
    if (!match || match.brand.isAmbiguous || match.brand.category === 'other') continue;
    const { key, category } = match.brand;
    const isLong = key.length >= SHORTEST_BURIED_BRAND;
    const trades = tradesIn(words, start, at);
    const isNamed = at < nameEnd ? isLong || isIntroduced : isLong && trades.length === 0;
    if (isNamed && trades.every((trade) => fits(category, trade.category))) {
      return judge(match, words, nameEnd);
    }
  }
  return undefined;
}

interface Hints {
  /** The bank may have cut the name short. */
  isCut: boolean;
  /** Then a name that only starts like a brand is seldom that brand. */
  isSmallTrader: boolean;
}

/** The brand that the words from `start` to `nameEnd` stand for. */
export function brandOf(
  words: readonly Word[],
  start: number,
  nameEnd: number,
  { isCut, isSmallTrader }: Hints,
): Reading | undefined {
  const spelled = spelledAt(OWN_BRANDS, words, start);
  if (spelled && spelled.end >= nameEnd) return spelled.brand;
  const shop = spelledAt(SHOPS, words, start);
  if (isSmallTrader) {
    if (shop && shop.end >= nameEnd) return judgeShop(shop, words, start, nameEnd);
    return (
      spelled &&
      judge({ ...spelled, brand: { ...spelled.brand, isAmbiguous: true } }, words, nameEnd)
    );
  }
  const mayComplete =
    isCut &&
    Math.max(spelled?.end ?? 0, shop?.end ?? 0) < nameEnd &&
    isDistinct(words, start, nameEnd);
  const completed = mayComplete ? cutShortAt(OWN_BRANDS, words, start, nameEnd) : undefined;
  // "TESCO BA" is a branch more often than it is Tesco Bank.
  const isBetter = completed && (!spelled || (words[nameEnd - 1] as Word).key.length > 2);
  const own = (isBetter ? completed : spelled) ?? stuckAt(OWN_BRANDS, words, start);

  const inIndex =
    shop ??
    (isUnspaced(words[start]?.key ?? '') ? stuckAt(SHOPS, words, start) : undefined) ??
    (mayComplete && nameEnd - start > 1 ? cutShortAt(SHOPS, words, start, nameEnd) : undefined);
  const isLonger = inIndex && inIndex.end > (own?.end ?? 0);
  const asShop = isLonger ? judgeShop(inIndex, words, start, nameEnd) : undefined;
  // The index lists a chain's formats apart. They are one merchant unless they sell something else.
  const asOwn = own && judge(own, words, nameEnd);
  if (!asOwn) return asShop ?? buriedBrand(words, start, nameEnd);
  // A filling station's shop mostly takes payment for fuel.
  if (!asShop || asOwn.category === 'transport') return asOwn;
  return fits(asOwn.category, asShop.category) ? { ...asShop, name: asOwn.name } : asShop;
}
