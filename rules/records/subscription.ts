import { CADENCES, SUBSCRIPTION_CHOICES } from '@/types/vocabulary';
import * as field from '../fields';
import { declareKind } from './declare';

const CHOICE = { group: 'choice' };

/** A user's choice about a recurring charge, with the price it had then. */
export const subscription = declareKind(
  {
    merchant: field.merchant,
    amountMinor: field.anyAmount.meta(CHOICE),
    currency: field.currency.required().meta(CHOICE),
    cadence: field.choice(CADENCES).required(),
    status: field.choice(SUBSCRIPTION_CHOICES).required().meta(CHOICE),
    reviewedOn: field.day.meta(CHOICE),
  },
  { most: 2000 },
);
