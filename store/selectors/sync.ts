import { STREAK_ID } from '@/rules/limits';
import type { Kind } from '@/rules/records';
import type { QueuedWrite } from '@/services/storage/state';
import { isUnsent, recordKey } from '../queue';
import { memoised, type Selector } from './records';

/** A download was cut off, or history made room for unsent writes. */
export const selectIsPartial: Selector<boolean> = (state) => !state.saved.hasPulled;

export const selectRejected: Selector<QueuedWrite[]> = memoised(
  [(state) => state.saved.queue],
  (queue) => queue.filter((write) => !isUnsent(write)),
);

/** Counts records, less the streak, which the user never changed as such, unless it is all there is. */
export const selectUnsentCount: Selector<number> = memoised(
  [(state) => state.saved.queue],
  (queue) => {
    const unsent = new Set(queue.filter(isUnsent).map(recordKey));
    const hasStreak = unsent.has(recordKey({ kind: 'streak', id: STREAK_ID }));
    return unsent.size - Number(hasStreak) || unsent.size;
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
