import type { FormikProps } from 'formik';
import type { StringSchema } from 'yup';
import { readAmount } from '@/rules/amountText';
import { text } from '@/rules/fields';
import { decimalMark } from './locale';

/** The rule for an amount that is still text. */
export function amountText(currency: string): StringSchema {
  return text().test('amount', (value = '', { createError }) => {
    const reading = readAmount(value, currency, decimalMark());
    return 'problem' in reading ? createError({ message: reading.problem }) : true;
  });
}

/** Reads an amount that has passed `amountText`. Zero for any other. */
export function minorUnitsOf(typed: string, currency: string): number {
  const reading = readAmount(typed, currency, decimalMark());
  return 'amountMinor' in reading ? reading.amountMinor : 0;
}

export interface BoundField {
  value: string;
  onChangeText: (value: string) => void;
  error: string | undefined;
}

/**
 * Forms are checked on saving, so half-typed text is never called wrong. A message goes away when
 * its field is next changed.
 */
export const CHECK_ON_SAVE = { validateOnChange: false, validateOnBlur: false };

export function bindField<Values>(
  form: FormikProps<Values>,
  name: keyof Values & string,
): BoundField {
  return {
    value: String(form.values[name]),
    error: form.errors[name] as string | undefined,
    onChangeText(value) {
      void form.setFieldValue(name, value);
      if (form.errors[name]) form.setFieldError(name, undefined);
    },
  };
}
