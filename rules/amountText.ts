import type { Money } from '@/types/values';
import { decimalsOf } from './currencies';
import { currenciesMarked } from './currencyMarks';
import { LIMITS } from './limits';
import { largestAmountMinor, toUnits } from './money';
import { withAsciiDigits } from './text';

export type DecimalMark = '.' | ',';

/** How amounts are written where the user is. */
export interface AmountHabits {
  decimalMark: DecimalMark;
  print(money: Money): string;
}

export interface AmountProblem {
  problem: string;
  /** The one that the text names, if that much is clear. Otherwise the selected one. */
  currency: string;
  /** What a shared sign may stand for, the likeliest first. */
  choices?: string[];
}

export type AmountReading = Money | AmountProblem;

export const AMOUNT_PROBLEMS = {
  missing: 'Enter an amount.',
  notPositive: 'The amount must be more than 0.',
  // A function, since the first number to be formatted makes the engine load its locale data.
  tooLarge: (): string => `The amount can be at most ${LIMITS.amount.toLocaleString('en-US')}.`,
  notANumber: 'Use digits only, with a point or comma for decimals.',
  separators: 'The separators are in unexpected places. Try it like 1234.56.',
  decimals: (currency: string): string =>
    decimalsOf(currency) === 0
      ? `${currency} has no decimals. Enter a whole number.`
      : `${currency} has at most ${decimalsOf(currency)} decimals.`,
  tooLong: 'That is too long for an amount.',
  unknownMark: (mark: string): string =>
    `“${mark}” is not a known currency. Use digits, or add a code such as EUR.`,
  twoCurrencies: 'That names two currencies. Keep one.',
  whichCurrency: (mark: string): string => `Which currency do you mean by “${mark}”?`,
};

const LONGEST_TEXT = 60;
/** The point of "Rs.500" belongs to its mark, and that of "$.50" to its number. */
const MARKED_NUMBER = /^(\D*?) *((?:(?<![\p{L}\p{M}/])[.,])?\d[\d.,' ]*?) *([^\d.,' ]\D*)?$/u;
/** Groups of three, or India's groups of two before the last three, with one kind of separator. */
const GROUPED = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

function plainly(text: string): string {
  return (
    withAsciiDigits(text)
      .replace(/٫/g, '.')
      .replace(/[٬’]/g, "'")
      .replace(/،/g, ',')
      .replace(/\s+/g, ' ')
      // Price tags: a dash for no cents, as in "12,-" or "500/-", and the sign as the point, "12€50".
      .replace(/(\d)[.,:/][-–=]{1,2}(?!\d)/, '$1')
      .replace(/^([\d ]*\d)([€$])(\d\d) ?$/, '$1.$3$2')
      .trim()
  );
}

/** The number in an amount's text, without the currency that it names. */
export function withoutMarks(text: string): string {
  return MARKED_NUMBER.exec(plainly(text))?.[2] ?? text;
}

function currencyNamed(
  [before, after]: (string | undefined)[],
  currency: string,
  { print }: AmountHabits,
): string | AmountProblem {
  const marks = [before, after].flatMap((mark) => mark || []);
  if (marks.length === 0) return currency;
  const printedMark = (code: string): string =>
    withAsciiDigits(print({ amountMinor: 0, currency: code })).replace(/0(?:.0+)?/, '');
  const choices = currenciesMarked(marks, currency, printedMark);
  const [likeliest] = choices;
  if (likeliest === undefined) {
    const unknown = marks.find((mark) => !currenciesMarked([mark], currency, printedMark)[0]);
    if (unknown === undefined) return { currency, problem: AMOUNT_PROBLEMS.twoCurrencies };
    return /[\p{L}\p{Sc}]/u.test(unknown)
      ? { currency, problem: AMOUNT_PROBLEMS.unknownMark(unknown) }
      : { currency, problem: AMOUNT_PROBLEMS.notANumber };
  }
  // "50p" and "5m" are more likely pence and millions than pula and loti.
  const isSure = choices.length === 1 && !/^[a-z]$/i.test(after ?? '');
  return isSure || likeliest === currency
    ? likeliest
    : { currency, choices, problem: AMOUNT_PROBLEMS.whichCurrency(marks.join(' ')) };
}

/** Where the decimals start, or -1 when every separator groups thousands. */
function decimalPosition(digits: string, currency: string, localMark: DecimalMark): number {
  const position = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (position < 0 || !GROUPED.test(digits)) return position;
  const mark = digits.charAt(position);
  const isRepeated = digits.indexOf(mark) !== position;
  // "1,200" reads both ways. The region's own mark decides, unless the currency has no decimals.
  return !isRepeated && mark === localMark && decimalsOf(currency) > 0 ? position : -1;
}

/** Minor units, or what is wrong. */
function readNumber(digits: string, currency: string, localMark: DecimalMark): number | string {
  const position = decimalPosition(digits, currency, localMark);
  const whole = position < 0 ? digits : digits.slice(0, position);
  const fraction = position < 0 ? '' : digits.slice(position + 1);
  const usesMarkTwice = position >= 0 && whole.includes(digits.charAt(position));
  if (usesMarkTwice || /\D/.test(fraction) || (/\D/.test(whole) && !GROUPED.test(whole))) {
    return AMOUNT_PROBLEMS.separators;
  }

  const decimals = decimalsOf(currency);
  // "500.00" is plainly 500 yen, but "12.000" may mean twelve thousand.
  const kept = /^00?$/.test(fraction) ? '' : fraction;
  if (kept.length > decimals) return AMOUNT_PROBLEMS.decimals(currency);
  return Number(whole.replace(/\D/g, '') + kept.padEnd(decimals, '0'));
}

/**
 * Reads a finished amount as people type or paste it, or says what is wrong with it. It is in the
 * selected currency unless its text names another.
 */
export function readAmount(text: string, selected: string, habits: AmountHabits): AmountReading {
  const refused = (problem: string): AmountProblem => ({ currency: selected, problem });
  if (text.trim().length > LONGEST_TEXT) return refused(AMOUNT_PROBLEMS.tooLong);
  const plain = plainly(text);
  if (plain === '') return refused(AMOUNT_PROBLEMS.missing);
  if (/^\D*[-−–]\D*\d|\d[-−–]$|^\(.*\)$/.test(plain)) return refused(AMOUNT_PROBLEMS.notPositive);

  const [, before, digits, after] = MARKED_NUMBER.exec(plain) ?? [];
  if (digits === undefined) return refused(AMOUNT_PROBLEMS.notANumber);
  const currency = currencyNamed([before, after], selected, habits);
  if (typeof currency !== 'string') return currency;
  // A few regions print prices with another decimal mark than they type, so a printed one comes first.
  const asPrinted = Number(digits.replace(/\D/g, ''));
  const isPrinted =
    (before || after) && plainly(habits.print({ amountMinor: asPrinted, currency })) === plain;
  const read = isPrinted
    ? asPrinted
    : readNumber(digits, currency, text.includes('٫') ? '.' : habits.decimalMark);
  if (read === 0) return { currency, problem: AMOUNT_PROBLEMS.notPositive };
  if (typeof read === 'string') return { currency, problem: read };
  if (read > largestAmountMinor(currency)) return { currency, problem: AMOUNT_PROBLEMS.tooLarge() };
  return { currency, amountMinor: read };
}

/** The text to edit a stored amount with. `readAmount` reads it back unchanged. */
export function amountToText({ amountMinor, currency }: Money, localMark: DecimalMark): string {
  return toUnits(amountMinor, currency).toFixed(decimalsOf(currency)).replace('.', localMark);
}
