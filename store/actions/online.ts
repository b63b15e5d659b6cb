import type { Institution } from '@/rules/wire';
import type { Api } from '@/services/api';
import type { SyncOutcome } from '../status';
import type { Thunk } from '../types';

// What needs the server's answer. Each rejects with an `ApiFailure`.

export function syncNow(): Thunk<Promise<SyncOutcome>> {
  return (_dispatch, _getState, { sync }) => sync();
}

/** The server changes the records, and they reach the device as any change does. */
function onServer(call: (api: Api) => Promise<unknown>): Thunk<Promise<void>> {
  return async (_dispatch, _getState, { api, sync }) => {
    await call(api);
    await sync();
  };
}

export function listInstitutions(): Thunk<Promise<Institution[]>> {
  return async (_dispatch, _getState, { api }) => (await api.institutions()).institutions;
}

export function linkInstitution(institutionId: string): Thunk<Promise<void>> {
  return onServer((api) => api.link(institutionId));
}

export function refreshAccounts(accountIds: string[]): Thunk<Promise<void>> {
  return onServer((api) => Promise.all(accountIds.map((id) => api.refresh(id))));
}

export function unlinkAccounts(accountIds: string[]): Thunk<Promise<void>> {
  return onServer((api) => Promise.all(accountIds.map((id) => api.unlink(id))));
}

export function removeDemoData(): Thunk<Promise<void>> {
  return onServer((api) => api.removeDemoData());
}
