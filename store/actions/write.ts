import { localDay } from '@/rules/days';
import { STREAK_ID } from '@/rules/limits';
import { dataOf, stampAfter } from '@/rules/merge';
import type { DataByKind, WritableKind } from '@/rules/records';
import type { QueuedWrite } from '@/services/storage/state';
import { writeWithdrawn, written } from '../events';
import { HOLD_MS, isHeld } from '../queue';
import { findEntity } from '../tables';
import type { Thunk } from '../types';

interface Edit<K extends WritableKind = WritableKind> {
  kind: K;
  id: string;
  data: DataByKind[K] | null;
}

export interface WriteOptions {
  /** Counts as the day's action for the streak. */
  isDailyAction?: boolean;
}

export const DAILY_ACTION: WriteOptions = { isDailyAction: true };

function commit(edit: Edit, { isDailyAction }: WriteOptions): Thunk<QueuedWrite> {
  return (dispatch, getState, { device }) => {
    const { tables, queue } = getState().saved;
    const now = device.now();
    const today = localDay(now);
    const edits = [edit];
    const activeDays = findEntity(tables, 'streak', STREAK_ID)?.activeDays ?? [];
    if (isDailyAction && !activeDays.includes(today)) {
      edits.push({ kind: 'streak', id: STREAK_ID, data: { activeDays: [...activeDays, today] } });
    }
    const order = Math.max(now, (queue.at(-1)?.order ?? 0) + 1);
    const writes = edits.map((each, index) => ({
      ...each,
      writeId: device.newId(),
      updatedAt: stampAfter(findEntity(tables, each.kind, each.id), now),
      order: order + index,
      ...(each.data === null && { heldUntil: now + HOLD_MS }),
    }));
    dispatch(written({ writes, now }));
    return writes[0] as QueuedWrite;
  };
}

export function putRecord<K extends WritableKind>(
  kind: K,
  id: string,
  data: DataByKind[K],
  options: WriteOptions = {},
): Thunk {
  return (dispatch) => void dispatch(commit({ kind, id, data }, options));
}

/** Gives the new record's id. */
export function addRecord<K extends WritableKind>(kind: K, data: DataByKind[K]): Thunk<string> {
  return (dispatch, _getState, { device }) => {
    const id = device.newId();
    dispatch(putRecord(kind, id, data));
    return id;
  };
}

/** Changes the record as it is now, so a field that synced in meanwhile is kept. If it is gone, does nothing. */
export function updateRecord<K extends WritableKind>(
  kind: K,
  id: string,
  change: (data: DataByKind[K], now: number) => Partial<DataByKind[K]>,
  options?: WriteOptions,
): Thunk {
  return (dispatch, getState, { device }) => {
    const entity = findEntity(getState().saved.tables, kind, id);
    if (!entity) return;
    const data = dataOf<K>(entity);
    dispatch(putRecord(kind, id, { ...data, ...change(data, device.now()) }, options));
  };
}

/** Gives the way to undo it, which works until the delete is sent. */
export function deleteRecord(kind: WritableKind, id: string): Thunk<() => void> {
  return (dispatch, getState, { device }) => {
    const entity = findEntity(getState().saved.tables, kind, id);
    if (!entity) return () => undefined;
    const write = dispatch(commit({ kind, id, data: null }, {}));
    const restore = { kind, id, updatedAt: entity.updatedAt, data: dataOf(entity) };
    return () => {
      if (isHeld(write, device.now()))
        dispatch(writeWithdrawn({ writeId: write.writeId, restore }));
    };
  };
}

/** Gives up a write. Its record is fetched again as the server has it, if it has it. */
export function discardWrite({ writeId, kind, id }: QueuedWrite): Thunk {
  return (dispatch) =>
    void dispatch(
      writeWithdrawn({ writeId, restore: { kind, id, updatedAt: 0, data: null }, pullAgain: true }),
    );
}
