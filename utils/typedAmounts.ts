import { amountToText, readAmount, type AmountReading } from '@/rules/amountText';
import { text } from '@/rules/fields';
import type { Money } from '@/types/values';
import { priceText } from './format/prices';
import { decimalMark } from './platform/locale';

/** An amount as a form holds it: its text, and the currency selected beside it. */
export interface TypedAmount {
  amount: string;
  currency: string;
}

export function readTyped({ amount = '', currency }: TypedAmount): AmountReading {
  return readAmount(amount, currency, { decimalMark: decimalMark(), print: priceText });
}

export function toTyped(money: Money): TypedAmount {
  return { amount: amountToText(money, decimalMark()), currency: money.currency };
}

/** The rule for a form's `amount`. */
export const amountRule = text().test('amount', (_amount, { parent, createError }) => {
  const reading = readTyped(parent);
  // As a function, so that yup looks for no placeholders in the text that the message quotes.
  return 'problem' in reading ? createError({ message: () => reading.problem }) : true;
});

/** For an amount that has passed `amountRule`. */
export function moneyOf(typed: TypedAmount): Money {
  const reading = readTyped(typed);
  if ('problem' in reading) throw new Error('An amount was used before it was checked');
  return reading;
}
