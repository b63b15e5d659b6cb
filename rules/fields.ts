import { mixed, number, string, type NumberSchema, type StringSchema } from 'yup';
import type { Day } from '@/types/values';
import { AMOUNT_PROBLEMS } from './amountText';
import { isCurrency } from './currencies';
import { isClockTime, isDay } from './days';
import { LIMITS } from './limits';
import { largestAmountMinor } from './money';
import { fitsLength, MOST_UNITS_PER_CHARACTER } from './text';

// The rules for single fields, declared once for the forms and the server.

export interface FieldContext {
  /** Today on a device; the latest date on Earth on the server. */
  latestDay: Day;
}

/** Yup's own type messages quote the value, which may be private. */
const WRONG_TYPE = '${path} has the wrong type.';

export function text(): StringSchema {
  return string().typeError(WRONG_TYPE);
}

export function wholeNumber(): NumberSchema {
  return number()
    .typeError(WRONG_TYPE)
    .integer('${path} must be a whole number.')
    .max(Number.MAX_SAFE_INTEGER, '${path} is too large.');
}

function textWhere(message: string, accepts: (value: string) => boolean): StringSchema {
  return text().test({ message, skipAbsent: true, test: (value) => accepts(value ?? '') });
}

export function limitedText(subject: string, limit: number): StringSchema {
  return textWhere(
    `${subject} can be at most ${limit} characters.`,
    (value) => fitsLength(value.trim(), limit) && value.length <= limit * MOST_UNITS_PER_CHARACTER,
  );
}

export function requiredName(subject: string, whenMissing: string): StringSchema<string> {
  return limitedText(subject, LIMITS.name)
    .required(whenMissing)
    .matches(/[^\s\u200b-\u200f\u2060]/, whenMissing);
}

export function amountMinor(currencyField: string = 'currency'): NumberSchema {
  return wholeNumber()
    .positive(AMOUNT_PROBLEMS.notPositive)
    .test({
      message: AMOUNT_PROBLEMS.tooLarge,
      skipAbsent: true,
      test: (value, { parent }) => (value ?? 0) <= largestAmountMinor(parent[currencyField]),
    });
}

export const merchant = requiredName('The merchant', 'Enter where you bought it.');
export const item = requiredName('The item', 'Enter what you want to buy.');
export const note = limitedText('The note', LIMITS.note);
export const link = limitedText('The link', LIMITS.link);
export const currency = textWhere('That currency is not known.', isCurrency);
export const clockTime = textWhere('Enter a time like 21:40.', isClockTime);
export const instant = text().datetime({ allowOffset: true, message: '${path} is not a time.' });
export const IDENTIFIER_RULE = 'must be 1 to 128 letters, digits or the signs _ . : @ -';
export const identifier = textWhere(`\${path} ${IDENTIFIER_RULE}`, isIdentifier);

export function isIdentifier(value: unknown): boolean {
  return typeof value === 'string' && /^[\w.:@-]{1,128}$/.test(value);
}

export const day = textWhere(
  `Choose a real date from ${LIMITS.earliestDay.slice(0, 4)} on.`,
  (value) => isDay(value) && value >= LIMITS.earliestDay,
).required('Choose a date.');

export const pastDay = day.test({
  message: 'The date cannot be in the future.',
  skipAbsent: true,
  test: (value, { options }) => value <= (options.context as FieldContext).latestDay,
});

const MOST_DAYS = 40_000;

/** One test for the whole list, since a streak holds years of days. */
export const dayList = mixed<Day[]>()
  .required()
  .test(
    'days',
    '${path} must be a list of dates.',
    (value) =>
      Array.isArray(value) &&
      value.length <= MOST_DAYS &&
      value.every((entry) => typeof entry === 'string' && isDay(entry)),
  );

export const email = text()
  .transform((value: unknown) =>
    typeof value === 'string' ? value.normalize('NFKC').trim().toLowerCase() : value,
  )
  .required('Enter your e-mail address.')
  .max(254, 'That e-mail address is too long.')
  .matches(
    /^[^\s\p{C}@<>(),;:"[\]\\]{1,64}@(?:[\p{L}\p{M}\p{N}-]{1,63}\.)+[\p{L}\p{M}\p{N}-]{2,63}$/u,
    'Enter an e-mail address like you@example.com.',
  );
