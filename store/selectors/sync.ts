import type { Kind } from '@/rules/records';
import type { QueuedWrite } from '@/services/storage/state';
import { isUnsent, recordKey } from '../queue';
import { memoised, type Selector } from './records';

export const selectRejected: Selector<QueuedWrite[]> = memoised(
  [(state) => state.saved.queue],
  (queue) => queue.filter((write) => !isUnsent(write)),
);

/** Leaves out the streak, which the user never changed as such, unless it is all there is. */
export const selectUnsentCount: Selector<number> = memoised(
  [(state) => state.saved.queue],
  (queue) => {
    const unsent = queue.filter(isUnsent);
    return unsent.filter(({ kind }) => kind !== 'streak').length || unsent.length;
  },
);

/** Tells whether a record was deleted, here or elsewhere. */
export const selectIsDeleted: Selector<(kind: Kind, id: string) => boolean> = memoised(
  [(state) => state.saved.tables.remnant, (state) => state.saved.queue],
  (remnants, queue) => {
    const deleted = new Set([
      ...remnants.flat().flatMap(({ id, data }) => (data ? [] : id)),
      ...queue.filter(({ data }) => data === null).map(recordKey),
    ]);
    return (kind, id) => deleted.has(recordKey({ kind, id }));
  },
);
