import type { ReactElement } from 'react';
import { ChipGroup } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { MoneyField } from '@/components/ui/MoneyField';
import { Switcher } from '@/components/ui/Switcher';
import { CATEGORY_NAMES } from '@/constants/copy/common';
import { goalsCopy as copy } from '@/constants/copy/goals';
import type { Goal } from '@/rules/records';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors/settings';
import { CATEGORIES, GOAL_PERIODS, GOAL_TYPES } from '@/types/vocabulary';
import { useForm, type Form } from '@/utils/useForm';
import { schemaOf, valuesOf, type GoalValues } from './goalValues';

export function useGoalForm(goal: Goal | undefined): Form<GoalValues> {
  return useForm(valuesOf(goal, useAppSelector(selectSettings)), schemaOf);
}

export function GoalFields({ form }: { form: Form<GoalValues> }): ReactElement {
  const { type, category, period, currency } = form.values;
  const isCap = type === 'spend_cap_category';
  return (
    <>
      <ChipGroup
        label={copy.type}
        values={GOAL_TYPES}
        names={copy.types}
        chosen={type}
        onChoose={(value) => form.set('type', value)}
      />
      {isCap ? (
        <MoneyField testID="goal-target" form={form} label={(code) => copy.target(type, code)} />
      ) : (
        <Field
          testID="goal-target"
          label={copy.target(type, currency)}
          isAmount
          inputMode="numeric"
          {...form.bind('count')}
        />
      )}
      <Switcher
        label={copy.period}
        values={GOAL_PERIODS}
        names={copy.periods}
        chosen={period}
        onChoose={(value) => form.set('period', value)}
      />
      {isCap && (
        <ChipGroup
          label={copy.category}
          values={CATEGORIES}
          names={CATEGORY_NAMES}
          chosen={category}
          onChoose={(value) => form.set('category', value)}
        />
      )}
    </>
  );
}
