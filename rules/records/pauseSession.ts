import { PAUSE_OUTCOMES } from '@/types/vocabulary';
import * as field from '../fields';
import { declareKind } from './declare';

export const pauseSession = declareKind(
  {
    item: field.item,
    priceMinor: field.typedAmount.meta({ group: 'price' }),
    currency: field.currency.required().meta({ group: 'price' }),
    startedAt: field.instant.required(),
    outcome: field.choice(PAUSE_OUTCOMES).required().meta({ group: 'outcome' }),
    remindAt: field.instant
      .nullable()
      .when('outcome', { is: 'waiting', then: (schema) => schema.required() })
      .meta({ group: 'outcome' }),
    link: field.link.nullable(),
  },
  { most: 10_000, parts: 8 },
);
