import { COMMON_FIRST } from './currencies';
import { CURRENCY_NAMES } from './currencyNames';
import { searchForm } from './searchText';

// A mark is whatever stands beside an amount to name its currency: a sign, a code or a word.

/** The mark that this device prints for a currency, which differs by region and by phone. */
export type PrintedMark = (currency: string) => string;

/** Marks that a few small currencies share with the one that nearly everyone means by them. */
const USUALLY: Record<string, string[]> = {
  GBP: ['£', 'pound', 'pounds'],
  KRW: ['₩', '원', 'won'],
  CNY: ['元'],
  CAD: ['c$'],
};

function keyOf(mark: string): string {
  // The dong's letter would otherwise fold to the dalasi's "D".
  return searchForm(mark.replace(/^đ$/i, '₫')).replace(/[\s.()]/g, '');
}

function marksOf(code: string): string[] {
  const [name = code, ...signs] = CURRENCY_NAMES[code] ?? [];
  const region = code.slice(0, 2);
  const words = [name, name.slice(name.lastIndexOf(' ') + 1)];
  return [
    code,
    ...words.flatMap((word) => [word, `${word}s`, `${word}es`]),
    ...signs.flatMap((sign) => {
      if (/^[$£¥]$/.test(sign)) return [sign, region + sign, sign + region];
      return /^[a-z]{4,}$/.test(sign) ? [sign, `${sign}s`] : [sign];
    }),
    ...signs.flatMap((sign) => (/\p{Sc}/u.test(sign) ? [code + sign, sign + code] : [])),
  ];
}

const KEYS = new Map(COMMON_FIRST.map((code) => [code, marksOf(code).map(keyOf)]));

/**
 * The currencies that the marks around one amount can mean, the likeliest first: the selected one
 * alone if it uses them all. None if a mark is no currency's, or if they disagree.
 */
export function currenciesMarked(
  marks: readonly string[],
  selected: string,
  printedMark: PrintedMark,
): string[] {
  const keys = marks.map(keyOf);
  const isPrinted = (code: string, key: string): boolean => keyOf(printedMark(code)) === key;
  const fits = (code: string): boolean =>
    keys.every((key) => KEYS.get(code)?.includes(key) || isPrinted(code, key));
  if (fits(selected)) return [selected];
  const all = COMMON_FIRST.filter(fits);
  const isUsual = (code: string): boolean => keys.some((key) => USUALLY[code]?.includes(key));
  return all.some(isUsual)
    ? all.filter((code) => isUsual(code) || keys.some((key) => isPrinted(code, key)))
    : all;
}

/** By code, sign or name: exact ones first, then those whose words begin like the query's. */
export function findCurrencies(query: string): string[] {
  const key = keyOf(query);
  const words = searchForm(query).split(' ');
  const isNamed = (code: string): boolean => {
    const text = ` ${searchForm(`${code} ${CURRENCY_NAMES[code]?.join(' ')}`)}`;
    return words.every((word) => text.includes(` ${word}`));
  };
  const exact = COMMON_FIRST.filter((code) => KEYS.get(code)?.includes(key));
  return [...new Set([...exact, ...COMMON_FIRST.filter(isNamed)])];
}
