import { object } from 'yup';
import {
  CATEGORIES,
  GOAL_PERIODS,
  GOAL_TYPES,
  type GoalPeriod,
  type GoalType,
} from '@/types/vocabulary';
import * as field from '../fields';
import { declareKind } from './declare';

/** February is the shortest month that a monthly target has to fit. */
const FEWEST_DAYS: Record<GoalPeriod, number> = { week: 7, month: 28 };

/** What is wrong with a target that is a count of days or a percentage, if anything. */
export function countTargetProblem(
  type: GoalType,
  period: GoalPeriod,
  target: number,
): string | undefined {
  const isRate = type === 'regret_rate_below';
  const most = isRate ? 100 : FEWEST_DAYS[period];
  if (Number.isInteger(target) && target >= 1 && target <= most) return undefined;
  return isRate
    ? 'Enter a whole percentage from 1 to 100.'
    : `Enter a whole number of days from 1 to ${most}.`;
}

const TERMS = { group: 'terms' };
const REQUIRED_FOR_CAP = {
  is: 'spend_cap_category',
  then: <Schema extends { required: () => Schema }>(schema: Schema): Schema => schema.required(),
};

/** Periods that start before `before` are judged by `target`. */
const earlierTarget = object({ before: field.day, target: field.anyAmount })
  .typeError(field.WRONG_TYPE)
  .required();

export const goal = declareKind(
  {
    type: field.choice(GOAL_TYPES).required().meta(TERMS),
    /** Minor units for a cap, days for no-spend days, whole percent for a regret rate. */
    target: field
      .wholeNumber()
      .required()
      .when(['type', 'period'], ([type, period], schema) =>
        type === 'spend_cap_category'
          ? field.typedAmount
          : schema.test('fits', (target, { createError }) => {
              const message = countTargetProblem(type as GoalType, period as GoalPeriod, target);
              return message === undefined || createError({ message });
            }),
      )
      .meta(TERMS),
    period: field.choice(GOAL_PERIODS).required().meta(TERMS),
    startDate: field.day.meta(TERMS),
    createdAt: field.instant.nullable(),
    category: field.choice(CATEGORIES).nullable().when('type', REQUIRED_FOR_CAP).meta(TERMS),
    currency: field.currency.nullable().when('type', REQUIRED_FOR_CAP).meta(TERMS),
    /** Oldest first. Kept so that editing a target does not rewrite past results. */
    earlierTargets: field.listOf(earlierTarget, 1000).nullable().meta(TERMS),
  },
  { most: 500 },
);
