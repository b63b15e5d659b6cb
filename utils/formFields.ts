import {
  useFormik,
  validateYupSchema,
  yupToFormErrors,
  type FormikProps,
  type FormikValues,
} from 'formik';
import type { AnyObjectSchema } from 'yup';
import { localDay } from '@/rules/days';

export interface BoundField {
  value: string;
  onChangeText: (value: string) => void;
  error: string | undefined;
}

/**
 * Holds a form's fields. They are checked only on saving, so half-typed text is never called wrong,
 * and not by Formik's own submit, which renders the form three times first.
 */
export function useForm<Values extends FormikValues>(initialValues: Values): FormikProps<Values> {
  return useFormik({
    initialValues,
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit: () => undefined,
  });
}

/** Shows what is wrong beside each field, or else goes on. */
export function whenValid<Values extends FormikValues>(
  form: FormikProps<Values>,
  schema: AnyObjectSchema,
  goOn: () => void,
): void {
  validateYupSchema(form.values, schema, false, { latestDay: localDay(Date.now()) }).then(
    goOn,
    (error: unknown) => form.setErrors(yupToFormErrors(error)),
  );
}

/** A field's message goes away when the field is next changed. */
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
