import type { QueuedWrite } from '@/services/storage/state';
import { isUnsent } from '../queue';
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
