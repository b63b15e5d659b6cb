import { useFormik, validateYupSchema, yupToFormErrors } from 'formik';
import { useState } from 'react';
import { ValidationError, type AnyObjectSchema } from 'yup';
import { localDay, localTime } from '@/rules/days';
import type { FormContext } from '@/rules/fields';

/** What a `Field` needs of its form. */
export interface BoundField {
  value: string;
  error: string | undefined;
  /** Each new value gives the field the focus, and scrolls to one that has an error or asks to. */
  call: { scrolls?: boolean } | undefined;
  onChangeText: (value: string) => void;
}

export interface Form<Values> {
  values: Values;
  isDirty: boolean;
  bind(name: keyof Values & string): BoundField;
  /** The user's own change. It takes away the field's message. */
  set<Name extends keyof Values & string>(name: Name, value: Values[Name]): void;
  /** The app's guess, which gives way to anything that the user has set there. */
  suggest<Name extends keyof Values & string>(name: Name, value: Values[Name]): void;
  focus(name: keyof Values & string): void;
  /** Goes on, or shows each message and focuses the first field that has one. */
  submit(goOn: (values: Values) => void): void;
  /** Starts again from these values, at the first field. */
  reset(values: Values): void;
}

/**
 * Holds a form's fields, given in the order they have on screen. They are checked only on saving, so
 * half-typed text is never called wrong, and not by Formik's own submit, which renders the form
 * three times first.
 */
export function useForm<Values extends Record<keyof Values, string>>(
  initialValues: Values,
  schema: AnyObjectSchema | ((values: Values) => AnyObjectSchema),
): Form<Values> {
  const formik = useFormik({
    initialValues,
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit: () => undefined,
  });
  const { values, errors, touched } = formik;
  const [call, setCall] = useState<{ name: string | undefined; scrolls?: boolean }>();

  function change(name: keyof Values & string, value: string): void {
    void formik.setFieldValue(name, value);
    if (errors[name]) formik.setFieldError(name, undefined);
  }
  function set(name: keyof Values & string, value: string): void {
    change(name, value);
    void formik.setFieldTouched(name);
  }
  function submit(goOn: (values: Values) => void): void {
    const now = Date.now();
    const context: FormContext = { latestDay: localDay(now), latestTime: localTime(now) };
    const rules = typeof schema === 'function' ? schema(values) : schema;
    try {
      void validateYupSchema(values, rules, true, context);
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      const problems = yupToFormErrors<Values>(error);
      formik.setErrors(problems);
      return setCall({ name: Object.keys(values).find((name) => name in problems) });
    }
    goOn(values);
  }

  return {
    values,
    isDirty: formik.dirty,
    set,
    submit,
    bind: (name) => ({
      value: values[name],
      error: errors[name] as string | undefined,
      call: call?.name === name ? call : undefined,
      onChangeText: (value) => set(name, value),
    }),
    suggest: (name, value) => (touched[name] ? undefined : change(name, value)),
    focus: (name) => setCall({ name }),
    reset(next) {
      formik.resetForm({ values: next });
      setCall({ name: Object.keys(next)[0], scrolls: true });
    },
  };
}
