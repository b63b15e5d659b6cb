import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { localDay } from '@/rules/days';
import type { Day } from '@/types/values';
import { written } from './events';

export type SyncOutcome = 'synced' | 'offline' | 'failed';

export interface Status {
  /** Moves once a minute, and with every write. */
  now: number;
  today: Day;
  /** How the last sync ended; null before the first has. */
  syncOutcome: SyncOutcome | null;
  /** Set while a pull takes more than one page. */
  download: { done: number; total: number } | null;
  /** The sync under way has taken longer than one usually does. */
  isSyncSlow: boolean;
  isSavingBroken: boolean;
}

export function statusAt(now: number): Status {
  return {
    now,
    today: localDay(now),
    syncOutcome: null,
    download: null,
    isSyncSlow: false,
    isSavingBroken: false,
  };
}

function setClock(status: Status, now: number): void {
  status.now = now;
  status.today = localDay(now);
}

const slice = createSlice({
  name: 'status',
  initialState: () => statusAt(0),
  reducers: {
    clockTicked: (status, { payload }: PayloadAction<number>) => setClock(status, payload),
    downloadProgressed(status, { payload }: PayloadAction<Status['download']>) {
      status.download = payload;
    },
    syncDragged(status) {
      status.isSyncSlow = true;
    },
    syncEnded(status, { payload }: PayloadAction<SyncOutcome>) {
      status.syncOutcome = payload;
      status.download = null;
      status.isSyncSlow = false;
    },
    saveEnded(status, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      status.isSavingBroken = payload.hasFailed;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(written, (status, { payload }) => setClock(status, payload.now)),
});

export const statusReducer = slice.reducer;
export const { clockTicked, downloadProgressed, syncDragged, syncEnded, saveEnded } = slice.actions;
