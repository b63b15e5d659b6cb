import type { Money } from '@/types/values';
import { decimalsOf, isCurrency } from './currencies';
import { LIMITS } from './limits';
import { largestAmountMinor, toUnits } from './money';
import { withAsciiDigits } from './text';

export type DecimalMark = '.' | ',';
export type AmountReading = { amountMinor: number } | { problem: string };

export const AMOUNT_PROBLEMS = {
  missing: 'Enter an amount.',
  notPositive: 'The amount must be more than 0.',
  tooLarge: `The amount can be at most ${LIMITS.amount.toLocaleString('en-US')}.`,
  notANumber: 'Use digits only, with a point or comma for decimals.',
  separators: 'The separators are in unexpected places. Try it like 1234.56.',
  decimals: (currency: string): string =>
    decimalsOf(currency) === 0
      ? `${currency} has no decimals. Enter a whole number.`
      : `${currency} has at most ${decimalsOf(currency)} decimals.`,
  otherCurrency: (currency: string): string =>
    `That looks like another currency. This amount is in ${currency}.`,
};

const LONGEST_TEXT = 40;
const CURRENCY_MARK = String.raw`[a-z]{0,2}[$£¥€₹₩₪₺₽฿₫₴₦₱]|[a-z]{3}|kr\.?|zł|kč|fr\.?|ft|rs\.?|r[mp]?|[円元원]`;
const MARKED_AMOUNT = new RegExp(
  String.raw`^(?:(${CURRENCY_MARK})\s*)?([\d.,' ]*?)\s*(${CURRENCY_MARK})?$`,
  'i',
);
/** Only signs that name one currency; `$`, `£` and `¥` are shared. */
const CURRENCY_OF_SIGN: Record<string, string> = { '€': 'EUR', '₹': 'INR', '₩': 'KRW', '₪': 'ILS' };
/** Groups of three, or India's groups of two before the last three, with one kind of separator. */
const GROUPED = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

function markProblem(mark: string | undefined, currency: string): string | undefined {
  if (mark === undefined) return undefined;
  const named = /^[a-z]{3}$/i.test(mark) ? mark.toUpperCase() : CURRENCY_OF_SIGN[mark];
  const isPoundOrYen = /[£¥]/.test(mark) && (currency === 'USD' || currency === 'EUR');
  if (named !== undefined && !isCurrency(named)) return AMOUNT_PROBLEMS.notANumber;
  if (isPoundOrYen || (named ?? currency) !== currency) {
    return AMOUNT_PROBLEMS.otherCurrency(currency);
  }
  return undefined;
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

/** Reads a finished amount as people type or paste it, or says what is wrong with it. */
export function readAmount(text: string, currency: string, localMark: DecimalMark): AmountReading {
  if (text.trim().length > LONGEST_TEXT) return { problem: AMOUNT_PROBLEMS.tooLarge };
  const plain = withAsciiDigits(text)
    .replace(/٫/g, '.')
    .replace(/[٬’]/g, "'")
    .replace(/([.,])[-–]\s*$/, '$1')
    .trim();
  if (plain === '') return { problem: AMOUNT_PROBLEMS.missing };
  if (/^\D*[-−–]\D*\d|^\(.*\)$/.test(plain)) return { problem: AMOUNT_PROBLEMS.notPositive };

  const [, before, digits = '', after] = MARKED_AMOUNT.exec(plain) ?? [];
  if (!/\d/.test(digits)) return { problem: AMOUNT_PROBLEMS.notANumber };
  const problem = markProblem(before, currency) ?? markProblem(after, currency);
  if (problem) return { problem };

  const position = decimalPosition(digits, currency, text.includes('٫') ? '.' : localMark);
  const whole = position < 0 ? digits : digits.slice(0, position);
  const fraction = position < 0 ? '' : digits.slice(position + 1);
  const usesMarkTwice = position >= 0 && whole.includes(digits.charAt(position));
  if (usesMarkTwice || /\D/.test(fraction) || (/\D/.test(whole) && !GROUPED.test(whole))) {
    return { problem: AMOUNT_PROBLEMS.separators };
  }

  const decimals = decimalsOf(currency);
  // "500.00" is plainly 500 yen, but "12.000" may mean twelve thousand.
  const kept = /^00?$/.test(fraction) ? '' : fraction;
  if (kept.length > decimals) return { problem: AMOUNT_PROBLEMS.decimals(currency) };
  const amountMinor = Number(whole.replace(/\D/g, '') + kept.padEnd(decimals, '0'));
  if (amountMinor === 0) return { problem: AMOUNT_PROBLEMS.notPositive };
  if (amountMinor > largestAmountMinor(currency)) return { problem: AMOUNT_PROBLEMS.tooLarge };
  return { amountMinor };
}

/** The text to edit a stored amount with. `readAmount` reads it back unchanged. */
export function amountToText({ amountMinor, currency }: Money, localMark: DecimalMark): string {
  return toUnits(amountMinor, currency).toFixed(decimalsOf(currency)).replace('.', localMark);
}
