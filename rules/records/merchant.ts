import { object } from 'yup';
import { CATEGORIES } from '@/types/vocabulary';
import * as field from '../fields';
import { declareKind } from './declare';

export const MOST_SPELLINGS = 200;

/** One purchase's bank text, if it has one, and the name that was read in it at the time. */
const spelling = object({ merchant: field.merchant, bankText: field.bankText.nullable() })
  .typeError(field.WRONG_TYPE)
  .required();

/**
 * What the user said of a merchant. It covers past and future purchases. Each choice has its own
 * time, because several records can turn out to be about one merchant.
 */
export const merchant = declareKind(
  {
    /** Read again by each release, so that a better rule still finds the merchant. */
    spellings: field.listOf(spelling, MOST_SPELLINGS).min(1).required(),
    name: field.merchant.notRequired().meta({ group: 'name' }),
    renamedAt: field.instant.nullable().meta({ group: 'name' }),
    category: field.choice(CATEGORIES).nullable().meta({ group: 'category' }),
    categorisedAt: field.instant.nullable().meta({ group: 'category' }),
    muted: field.flag.nullable().meta({ group: 'mute' }),
    mutedAt: field.instant.nullable().meta({ group: 'mute' }),
  },
  { most: 5000, parts: 4 },
);
