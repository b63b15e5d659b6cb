import { createAction } from '@reduxjs/toolkit';
import type { Change, PullAnswer, PushAnswer } from '@/rules/wire';
import type { Preferences } from '@/services/storage/preferences';
import type { QueuedWrite } from '@/services/storage/state';

// Everything that changes what a device saves.

/** The user changed records. One event updates the records and the queue together. */
export const written = createAction<{ writes: QueuedWrite[]; now: number }>('written');
/** Writes turned up in storage: at launch, or from another tab. */
export const writesFound = createAction<readonly QueuedWrite[]>('writesFound');
/** A write is taken back, and its record is put as given. */
export const writeWithdrawn = createAction<{
  writeId: string;
  restore: Change;
  pullAgain?: boolean;
}>('writeWithdrawn');
/** The deletes with these write ids are held until they are released, or the app is closed. */
export const deletesPinned = createAction<string[]>('deletesPinned');
export const deletesReleased = createAction('deletesReleased');
export const rejectionsRetried = createAction('rejectionsRetried');
export const pushed = createAction<PushAnswer & { writeIds: string[] }>('pushed');
export const pulled = createAction<PullAnswer & { since: string }>('pulled');
/** The server had lost writes and now has them again, apart from those it refused. */
export const serverRefilled = createAction<{ refused: QueuedWrite[] }>('serverRefilled');
export const preferencesChanged = createAction<Partial<Preferences>>('preferencesChanged');
