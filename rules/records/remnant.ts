import { mixed } from 'yup';
import { declareKind } from './declare';

/**
 * What a device keeps of a record that it cannot show: a deleted one, or one that only a later
 * release can read. Its id is the record's kind and id. The server has no such kind.
 */
export const remnant = declareKind(
  {
    data: mixed<object>()
      .nullable()
      .meta({ holds: () => true }),
  },
  { most: Infinity, parts: 64 },
);
