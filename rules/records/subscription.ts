import { CADENCES, SUBSCRIPTION_CHOICES } from '@/types/vocabulary';
import * as field from '../fields';
import { declareKind } from './declare';

export const MOST_KNOWN_CHARGES = 50;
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
    /** The latest charge at the time, by which the row is recognised under any name. */
    chargeId: field.identifier.nullable().meta(CHOICE),
    demo: field.flag.nullable(),
    /** When a row that is now dismissed was marked cancelled. */
    cancelledOn: field.day.notRequired().meta(CHOICE),
    /** The merchant's charges from the day of cancelling on that were there at the marking. */
    knownCharges: field
      .listOf(field.identifier.required(), MOST_KNOWN_CHARGES)
      .nullable()
      .meta(CHOICE),
  },
  { most: 2000 },
);
