import { array, boolean, object, ValidationError, type AnyObjectSchema } from 'yup';
import type { DataByKind, WritableKind } from '@/rules/records';
import {
  CADENCES,
  CATEGORIES,
  CHALLENGE_CHOICES,
  GOAL_PERIODS,
  GOAL_TYPES,
  MOODS,
  PAUSE_OUTCOMES,
  RATINGS,
  SOURCES,
  SUBSCRIPTION_CHOICES,
  TRIGGERS,
  type GoalPeriod,
  type GoalType,
} from '@/types/vocabulary';
import { AMOUNT_PROBLEMS } from './amountText';
import * as field from './fields';
import { countTargetProblem } from './goals';
import { LIMITS } from './limits';

const flag = boolean().typeError('${path} must be true or false.');
const category = field.text().oneOf(CATEGORIES);
const anyAmount = field.wholeNumber().positive(AMOUNT_PROBLEMS.notPositive).required();

const purchase = object({
  source: field.text().oneOf(SOURCES).required(),
  merchant: field.merchant,
  // A bank's row is a fact, so it is kept even past the limit on typed amounts.
  amountMinor: anyAmount.when('$isBankRow', {
    is: true,
    otherwise: () => field.amountMinor().required(),
  }),
  currency: field.currency.required(),
  date: field.pastDay,
  time: field.clockTime.nullable(),
  category: category.required(),
  rating: field.text().oneOf(RATINGS).required(),
  mood: field.text().oneOf(MOODS).nullable(),
  trigger: field.text().oneOf(TRIGGERS).nullable(),
  ratedAt: field.instant.nullable(),
  note: field.note.nullable(),
  countedRepeats: field.wholeNumber().positive().nullable(),
  accountId: field.identifier.nullable(),
});

const pauseSession = object({
  item: field.item,
  priceMinor: field.amountMinor().required(),
  currency: field.currency.required(),
  link: field.link.nullable(),
  startedAt: field.instant.required(),
  outcome: field.text().oneOf(PAUSE_OUTCOMES).required(),
  remindAt: field.instant
    .nullable()
    .when('outcome', { is: 'waiting', then: (schema) => schema.required() }),
});

const lessonProgress = object({
  lessonId: field.identifier.required(),
  lastPage: field.wholeNumber().min(0).max(100).required(),
  completedAt: field.instant.nullable(),
});

const requiredForCap = {
  is: 'spend_cap_category',
  then: <Schema extends { required: () => Schema }>(schema: Schema): Schema => schema.required(),
};

const goal = object({
  type: field.text().oneOf(GOAL_TYPES).required(),
  category: category.nullable().when('type', requiredForCap),
  currency: field.currency.nullable().when('type', requiredForCap),
  target: field
    .wholeNumber()
    .required()
    .when(['type', 'period'], ([type, period], schema) =>
      type === 'spend_cap_category'
        ? field.amountMinor().required()
        : schema.test('fits', (target, { createError }) => {
            const message = countTargetProblem(type as GoalType, period as GoalPeriod, target);
            return message === undefined || createError({ message });
          }),
    ),
  period: field.text().oneOf(GOAL_PERIODS).required(),
  startDate: field.day,
  createdAt: field.instant.nullable(),
  earlierTargets: array(object({ before: field.day, target: anyAmount }).noUnknown().required())
    .max(1000)
    .nullable(),
});

const challenge = object({
  templateId: field.identifier.required(),
  title: field.requiredName('The title', 'A challenge needs a title.'),
  durationDays: field.wholeNumber().min(1).max(366).required(),
  startDate: field.day,
  status: field.text().oneOf(CHALLENGE_CHOICES).required(),
  dailyChecks: field.dayList,
});

const subscription = object({
  merchant: field.merchant,
  amountMinor: anyAmount,
  currency: field.currency.required(),
  cadence: field.text().oneOf(CADENCES).required(),
  status: field.text().oneOf(SUBSCRIPTION_CHOICES).required(),
  reviewedOn: field.day,
});

const settings = object({
  currency: field.currency.required(),
  reminderTime: field.clockTime.required(),
  focusCategories: array(category.required()).max(LIMITS.focusCategories).required(),
  onboarded: flag.required(),
  hourlyPayMinor: field.amountMinor('hourlyPayCurrency').nullable(),
  hourlyPayCurrency: field.currency.nullable(),
  dailyReminder: flag.nullable(),
  pauseReminders: flag.nullable(),
});

const SCHEMAS: Record<WritableKind, AnyObjectSchema> = {
  purchase,
  pauseSession,
  lessonProgress,
  goal,
  challenge,
  streak: object({ activeDays: field.dayList }),
  subscription,
  settings,
};

export const WRITABLE_KINDS = Object.keys(SCHEMAS) as WritableKind[];

export type Checked<Data> = { data: Data } | { problem: string };

/** Checks what a device wrote, converting nothing, and keeps only the fields a device may set. */
export function checkRecord<K extends WritableKind>(
  kind: K,
  data: unknown,
  context: field.FieldContext & { isBankRow?: boolean },
): Checked<DataByKind[K]> {
  if (typeof data !== 'object' || data === null || Array.isArray(data)) {
    return { problem: 'data must be an object.' };
  }
  const schema: AnyObjectSchema = SCHEMAS[kind];
  const known = Object.fromEntries(
    Object.entries(data).filter(([name]) => Object.hasOwn(schema.fields, name)),
  );
  try {
    return { data: schema.validateSync(known, { strict: true, context }) };
  } catch (error) {
    if (error instanceof ValidationError) return { problem: error.message };
    throw error;
  }
}
