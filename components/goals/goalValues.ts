import { object, type AnyObjectSchema } from 'yup';
import { text } from '@/rules/fields';
import type { GoalTerms } from '@/rules/goals';
import type { GoalData, SettingsData } from '@/rules/records';
import { countTargetProblem } from '@/rules/records/goal';
import { withAsciiDigits } from '@/rules/text';
import type { Category, GoalPeriod, GoalType } from '@/types/vocabulary';
import { amountRule, moneyOf, toTyped, type TypedAmount } from '@/utils/typedAmounts';

export interface GoalValues extends TypedAmount {
  type: GoalType;
  /** The target of a goal that is no cap: days, or a percentage. */
  count: string;
  period: GoalPeriod;
  category: Category;
}

export function valuesOf(goal: GoalData | undefined, settings: SettingsData): GoalValues {
  const currency = goal?.currency ?? settings.currency;
  const isCap = goal?.type === 'spend_cap_category';
  return {
    type: goal?.type ?? 'spend_cap_category',
    ...(isCap ? toTyped({ amountMinor: goal.target, currency }) : { amount: '', currency }),
    count: goal && !isCap ? String(goal.target) : '',
    period: goal?.period ?? 'month',
    category: goal?.category ?? settings.focusCategories[0] ?? 'dining',
  };
}

function readCount(typed: string = ''): number {
  return Number(/^\s*(\d+)\s*(?:%|days?)?\s*$/i.exec(withAsciiDigits(typed))?.[1]);
}

export function schemaOf({ type, period }: GoalValues): AnyObjectSchema {
  if (type === 'spend_cap_category') return object({ amount: amountRule });
  return object({
    count: text().test('fits', (typed, { createError }) => {
      const message = countTargetProblem(type, period, readCount(typed));
      return message === undefined || createError({ message });
    }),
  });
}

export function termsOf(values: GoalValues): GoalTerms {
  const { type, period, category, count } = values;
  if (type !== 'spend_cap_category') {
    return { type, period, category: null, currency: null, target: readCount(count) };
  }
  const { amountMinor, currency } = moneyOf(values);
  return { type, period, category, currency, target: amountMinor };
}
