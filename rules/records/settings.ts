import { CATEGORIES } from '@/types/vocabulary';
import * as field from '../fields';
import { LIMITS, SETTINGS_ID } from '../limits';
import { declareKind } from './declare';

export const settings = declareKind(
  {
    currency: field.currency.required(),
    reminderTime: field.clockTime.required(),
    focusCategories: field
      .listOf(field.choice(CATEGORIES).required(), LIMITS.focusCategories)
      .required()
      .meta({ otherwise: [] }),
    onboarded: field.flag.required(),
    hourlyPayMinor: field.amountMinor('hourlyPayCurrency').nullable().meta({ group: 'pay' }),
    hourlyPayCurrency: field.currency.nullable().meta({ group: 'pay' }),
    /** Off unless true. */
    dailyReminder: field.flag.nullable(),
    /** On unless false. */
    pauseReminders: field.flag.nullable(),
  },
  { most: 1, onlyId: SETTINGS_ID },
);
