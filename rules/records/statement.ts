import * as field from '../fields';
import { declareKind } from './declare';

const fingerprints = field.text().matches(/^[\w.:@-]*$/, field.WRONG_TYPE);

/** One import of a statement file, or a part of what is remembered of one that was removed. */
export const statement = declareKind(
  {
    importedAt: field.instant.required(),
    /** In pairs: each refund that it applied, and that refund's purchase. */
    refunds: fingerprints.nullable(),
    /** The purchases that were deleted with it, and so may be imported again. */
    removed: fingerprints.nullable(),
  },
  { most: 2000, parts: 4 },
);
