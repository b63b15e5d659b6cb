import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { ChipGroup } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Switcher } from '@/components/ui/Switcher';
import { CATEGORY_NAMES } from '@/constants/copy/common';
import { goalsCopy as copy } from '@/constants/copy/goals';
import { amountToText, readAmount } from '@/rules/amountText';
import type { GoalTerms } from '@/rules/goals';
import type { Goal } from '@/rules/records';
import { countTargetProblem } from '@/rules/records/goal';
import { withAsciiDigits } from '@/rules/text';
import { addGoal, editGoal } from '@/store/actions/goals';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors/settings';
import {
  CATEGORIES,
  GOAL_PERIODS,
  GOAL_TYPES,
  type Category,
  type GoalPeriod,
  type GoalType,
} from '@/types/vocabulary';
import { bindField, useForm } from '@/utils/formFields';
import { decimalMark } from '@/utils/platform/locale';

interface Values {
  type: GoalType;
  category: Category;
  period: GoalPeriod;
  target: string;
  currency: string;
}

function readTerms({
  type,
  category,
  period,
  target,
  currency,
}: Values): GoalTerms | { problem: string } {
  if (type === 'spend_cap_category') {
    const reading = readAmount(target, currency, decimalMark());
    return 'problem' in reading
      ? reading
      : { type, period, category, currency, target: reading.amountMinor };
  }
  const count = Number(/^\s*(\d+)\s*%?\s*$/.exec(withAsciiDigits(target))?.[1]);
  const problem = countTargetProblem(type, period, count);
  return problem ? { problem } : { type, period, category: null, currency: null, target: count };
}

interface GoalFormState {
  form: FormikProps<Values>;
  /** Shows what is wrong, or hands the saving to `finish`. */
  saveWith(finish: (save: () => void) => void): void;
}

export function useGoalForm(goal: Goal | undefined): GoalFormState {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const currency = goal?.currency ?? settings.currency;
  const type = goal?.type ?? 'spend_cap_category';
  const target =
    goal &&
    (type === 'spend_cap_category'
      ? amountToText({ amountMinor: goal.target, currency }, decimalMark())
      : String(goal.target));
  const form = useForm<Values>({
    type,
    currency,
    category: goal?.category ?? settings.focusCategories[0] ?? 'dining',
    period: goal?.period ?? 'month',
    target: target ?? '',
  });
  return {
    form,
    saveWith(finish) {
      const terms = readTerms(form.values);
      if ('problem' in terms) form.setErrors({ target: terms.problem });
      else finish(() => (goal ? dispatch(editGoal(goal.id, terms)) : dispatch(addGoal(terms))));
    },
  };
}

export function GoalFields({ form }: { form: FormikProps<Values> }): ReactElement {
  const { type, category, period, currency } = form.values;
  const isCap = type === 'spend_cap_category';
  return (
    <>
      <ChipGroup
        label={copy.type}
        values={GOAL_TYPES}
        names={copy.types}
        chosen={type}
        onChoose={(value) => void form.setFieldValue('type', value)}
      />
      <Field
        testID="goal-target"
        label={copy.target(type, currency)}
        isAmount
        inputMode={isCap ? 'decimal' : 'numeric'}
        {...bindField(form, 'target')}
      />
      <Switcher
        label={copy.period}
        values={GOAL_PERIODS}
        names={copy.periods}
        chosen={period}
        onChoose={(value) => void form.setFieldValue('period', value)}
      />
      {isCap && (
        <ChipGroup
          label={copy.category}
          values={CATEGORIES}
          names={CATEGORY_NAMES}
          chosen={category}
          onChoose={(value) => void form.setFieldValue('category', value)}
        />
      )}
    </>
  );
}
