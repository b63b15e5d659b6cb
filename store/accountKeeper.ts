import { HOUR_MS } from '@/rules/days';
import { ApiFailure } from '@/services/api';
import type { Device } from '@/services/device';
import { preferencesChanged } from './events';
import { selectLinkedAccounts } from './selectors/purchases';
import type { AppStore, RootState, Thunk } from './types';

const FRESH_FOR_MS = 6 * HOUR_MS;

function staleAccountIds(state: RootState, now: number): string[] {
  // Either way, so that a clock that was or is wrong cannot stop refreshes for good.
  const isOld = (moment: number): boolean => Math.abs(now - moment) >= FRESH_FOR_MS;
  if (!isOld(state.saved.preferences.accountsRefreshedAt)) return [];
  return selectLinkedAccounts(state)
    .filter(({ status, lastSyncedAt }) => status === 'active' && isOld(Date.parse(lastSyncedAt)))
    .map(({ id }) => id);
}

/** Fails quietly: Accounts shows when each was last synced, and Refresh there gives the cause. */
export function refreshStaleAccounts(): Thunk<Promise<void>> {
  return async (dispatch, getState, { api, device, sync }) => {
    // Another device may have refreshed them since this one last heard.
    if (staleAccountIds(getState(), device.now()).length === 0 || (await sync()) !== 'synced')
      return;
    const answers = await Promise.allSettled(
      staleAccountIds(getState(), device.now()).map((id) => api.refresh(id)),
    );
    const wasNotHeard = (answer: PromiseSettledResult<unknown>): boolean =>
      answer.status === 'rejected' &&
      answer.reason instanceof ApiFailure &&
      answer.reason.isOffline;
    if (answers.every(wasNotHeard)) return;
    dispatch(preferencesChanged({ accountsRefreshedAt: device.now() }));
    await sync();
  };
}

/** Refreshes linked accounts now and on each return to the app, when due. Returns the way to stop. */
export function keepAccountsFresh(store: AppStore, device: Device): () => void {
  let running: Promise<void> | undefined;
  function check(): void {
    running ??= store.dispatch(refreshStaleAccounts()).finally(() => (running = undefined));
  }
  check();
  return device.events.onWake(check);
}
