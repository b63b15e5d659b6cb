import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Readings } from '@/rules/merchants/readings';
import type { Visit } from '@/rules/visit';
import type { Api } from '@/services/api';
import type { Device } from '@/services/device';
import type { QueuedWrite, SavedState } from '@/services/storage/state';
import type { Status, SyncOutcome } from './status';

export interface RootState {
  saved: SavedState;
  status: Status;
  readings: Readings;
  /** The open deck, if any. It is never stored. */
  visit: Visit | null;
}

/** What actions can reach beyond the state. */
export interface Tools {
  device: Device;
  api: Api;
  /** Resolves once all that was queued before the call has been tried. */
  sync(): Promise<SyncOutcome>;
  /** Stores writes whole or not at all, before they enter the state. */
  saveBundle(writes: readonly QueuedWrite[]): Promise<void>;
}

export type Thunk<Result = void> = ThunkAction<Result, RootState, Tools, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Tools, UnknownAction>;

export interface AppStore {
  getState(): RootState;
  dispatch: AppDispatch;
  subscribe(listener: () => void): () => void;
}
