import * as field from '../fields';
import { declareKind } from './declare';

/** One import of a statement file. */
export const statement = declareKind(
  {
    importedAt: field.instant.required(),
    from: field.day,
    to: field.day,
  },
  { most: 2000 },
);
