import { reminderAfterWait } from '@/rules/pauses';
import type { PauseSessionData } from '@/rules/records';
import type { PauseOutcome } from '@/types/vocabulary';
import type { Thunk } from '../types';
import { addRecord, DAILY_ACTION, updateRecord } from './write';

/** Stored as abandoned from the start, so that it stays so if the app is killed. */
export function startPause(
  details: Pick<PauseSessionData, 'item' | 'priceMinor' | 'currency' | 'link'>,
): Thunk<string> {
  return (dispatch, _getState, { device }) => {
    const startedAt = new Date(device.now()).toISOString();
    return dispatch(addRecord('pauseSession', { ...details, startedAt, outcome: 'abandoned' }));
  };
}

/** Putting the record right is no daily action. */
export function correctPause(id: string, outcome: Exclude<PauseOutcome, 'waiting'>): Thunk {
  return updateRecord('pauseSession', id, () => ({ outcome }));
}

export function decidePause(id: string, outcome: Exclude<PauseOutcome, 'abandoned'>): Thunk {
  return updateRecord(
    'pauseSession',
    id,
    (_pause, now) =>
      outcome === 'waiting' ? { outcome, remindAt: reminderAfterWait(now) } : { outcome },
    DAILY_ACTION,
  );
}
