import type { Institution } from '@/rules/wire';
import { ApiFailure, type Api } from '@/services/api';
import { selectUnsentCount } from '../selectors/sync';
import type { SyncOutcome } from '../status';
import type { Thunk } from '../types';

// What needs the server's answer. Each rejects with an `ApiFailure`.

export function syncNow(): Thunk<Promise<SyncOutcome>> {
  return (_dispatch, _getState, { sync }) => sync();
}

/**
 * The server changes the records, and they reach the device as any change does. Until they have,
 * the work counts as cut off. Every call is safe to repeat.
 */
function onServer(call: (api: Api) => Promise<unknown>): Thunk<Promise<void>> {
  return async (_dispatch, getState, { api, sync }) => {
    async function syncOrFail(): Promise<void> {
      const outcome = await sync();
      if (outcome !== 'synced') throw new ApiFailure(outcome, 0, 'The sync did not finish');
    }
    // The server can only match a bank's rows with the purchases that it has.
    if (selectUnsentCount(getState()) > 0) await syncOrFail();
    await call(api);
    await syncOrFail();
  };
}

/** Passes over an account that is unlinked already: by another device, or a call whose answer was lost. */
function forLinked(accountIds: string[], call: (id: string) => Promise<unknown>): Promise<unknown> {
  const unlessUnlinked = (failure: ApiFailure): void => {
    if (failure.code !== 'unknown_account') throw failure;
  };
  return Promise.all(accountIds.map((id) => call(id).catch(unlessUnlinked)));
}

export function listInstitutions(): Thunk<Promise<Institution[]>> {
  return async (_dispatch, _getState, { api }) => (await api.institutions()).institutions;
}

export function linkInstitution(institutionId: string): Thunk<Promise<void>> {
  return onServer((api) => api.link(institutionId));
}

export function refreshAccounts(accountIds: string[]): Thunk<Promise<void>> {
  return onServer((api) => forLinked(accountIds, api.refresh));
}

export function unlinkAccounts(accountIds: string[]): Thunk<Promise<void>> {
  return onServer((api) => forLinked(accountIds, api.unlink));
}

export function removeDemoData(): Thunk<Promise<void>> {
  return onServer((api) => api.removeDemoData());
}
