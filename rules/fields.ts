import {
  array,
  boolean,
  mixed,
  number,
  string,
  type AnyObject,
  type ArraySchema,
  type NumberSchema,
  type Schema,
  type StringSchema,
} from 'yup';
import type { ClockTime, Day } from '@/types/values';
import { AMOUNT_PROBLEMS } from './amountText';
import { isCurrency } from './currencies';
import { isClockTime, isDay } from './days';
import { LIMITS } from './limits';
import { largestAmountMinor } from './money';
import { byteLength, fitsLength, MOST_UNITS_PER_CHARACTER } from './text';

// The rules for single fields, declared once for the forms and the server.

export interface FieldContext {
  /** Today on a device; the latest date on Earth on the server. */
  latestDay: Day;
}

/** A form also knows the time of day where the user is, which the server does not. */
export interface FormContext extends FieldContext {
  latestTime: ClockTime;
}

/** Yup's own type messages quote the value, which may be private. */
export const WRONG_TYPE = '${path} has the wrong type.';

export function text(): StringSchema {
  return string().typeError(WRONG_TYPE);
}

export const flag = boolean().typeError('${path} must be true or false.');

export function choice<Value extends string>(
  values: readonly Value[],
): StringSchema<Value | undefined> {
  return text().oneOf(values).meta({ choices: values });
}

export function listOf<Entry>(
  entry: Schema<Entry>,
  most: number,
): ArraySchema<Entry[] | undefined, AnyObject> {
  const holds = (value: unknown): boolean =>
    Array.isArray(value) && value.every((each) => entry.isValidSync(each, { strict: true }));
  return array(entry).typeError(WRONG_TYPE).max(most).meta({ holds });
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

function looksLike(pattern: RegExp): (value: unknown) => boolean {
  return (value) => typeof value === 'string' && pattern.test(value);
}

export function limitedText(subject: string, limit: number): StringSchema {
  return textWhere(
    `${subject} can be at most ${limit} characters.`,
    (value) => fitsLength(value.trim(), limit) && value.length <= limit * MOST_UNITS_PER_CHARACTER,
  ).test({
    message: `${subject} is too long to store.`,
    test: (value) => byteLength(value ?? '') <= LIMITS.bytesPerText,
  });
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

export const typedAmount = amountMinor().required();
export const anyAmount = wholeNumber().positive(AMOUNT_PROBLEMS.notPositive).required();
export const merchant = requiredName('The merchant', 'Enter where you bought it.');
export const item = requiredName('The item', 'Enter what you want to buy.');
export const note = limitedText('The note', LIMITS.note);
export const link = limitedText('The link', LIMITS.link);
export const bankText = limitedText('The bank’s text', LIMITS.bankText);
export const currency = textWhere('That currency is not known.', isCurrency).meta({
  holds: looksLike(/^[A-Z]{3}$/),
});
export const clockTime = textWhere('Enter a time like 21:40.', isClockTime);
export const instant = text().datetime({ allowOffset: true, message: '${path} is not a time.' });
export const IDENTIFIER_RULE = 'must be 1 to 128 letters, digits or the signs _ . : @ -';
export const identifier = textWhere(`\${path} ${IDENTIFIER_RULE}`, isIdentifier);

export function isIdentifier(value: unknown): boolean {
  return typeof value === 'string' && /^[\w.:@-]{1,128}$/.test(value);
}

const looksLikeDay = looksLike(/^\d{4}-\d\d-\d\d$/);

export const day = textWhere(
  `Choose a real date from ${LIMITS.earliestDay.slice(0, 4)} on.`,
  (value) => isDay(value) && value >= LIMITS.earliestDay,
)
  .required('Choose a date.')
  .meta({ holds: looksLikeDay });

export const pastDay = day.test({
  message: 'The date cannot be in the future.',
  skipAbsent: true,
  test: (value, { options }) => value <= (options.context as FieldContext).latestDay,
});

/** For a form that has a `date` beside it. */
export const pastTime = clockTime.test({
  message: 'That time is later than now. Choose an earlier time, or another day.',
  test: (value = '', { parent, options }) => {
    const { latestDay, latestTime } = options.context as FormContext;
    return parent.date !== latestDay || value <= latestTime;
  },
});

/** Days that cannot have happened yet came from a wrong clock, and are dropped. */
function unionOfDays(
  stored: Day[] | undefined,
  sent: Day[] | undefined,
  latest: Day,
): Day[] | undefined {
  if (!stored && !sent) return undefined;
  return [...new Set([...(stored ?? []), ...(sent ?? [])])].filter((each) => each <= latest).sort();
}

/** It only grows. One test for the whole list, since a streak holds years of days. */
export const dayList = mixed<Day[]>()
  .test({
    message: `\${path} must be a list of at most ${LIMITS.days} dates.`,
    skipAbsent: true,
    test: (value) =>
      Array.isArray(value) &&
      value.length <= LIMITS.days &&
      value.every((entry) => typeof entry === 'string' && isDay(entry)),
  })
  .meta({
    grows: unionOfDays,
    holds: (value) => Array.isArray(value) && value.every(looksLikeDay),
  });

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
