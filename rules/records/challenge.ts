import { CHALLENGE_CHOICES } from '@/types/vocabulary';
import * as field from '../fields';
import { declareKind } from './declare';

export const challenge = declareKind(
  {
    templateId: field.identifier.required(),
    title: field.requiredName('The title', 'A challenge needs a title.'),
    durationDays: field.wholeNumber().min(1).max(366).required(),
    startDate: field.day,
    status: field.choice(CHALLENGE_CHOICES).required(),
    dailyChecks: field.dayList.required(),
    createdAt: field.instant.nullable(),
    /** For a break from one merchant: the name stored on one of its purchases. */
    merchant: field.merchant.notRequired(),
  },
  { most: 2000 },
);
