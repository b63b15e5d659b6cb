import { CATEGORIES } from '@/types/vocabulary';
import * as field from '../fields';
import { declareKind } from './declare';

/** What the user said of a merchant. It covers past and future purchases. */
export const merchant = declareKind(
  {
    /** One purchase's text, by which the merchant is recognised on reading. */
    text: field.bankText.required(),
    name: field.merchant.notRequired(),
    category: field.choice(CATEGORIES).nullable().meta({ group: 'category' }),
    categorisedAt: field.instant.nullable().meta({ group: 'category' }),
    muted: field.flag.nullable(),
  },
  { most: 5000, parts: 4 },
);
