import { STREAK_ID } from '@/rules/limits';
import { stampAfter } from '@/rules/merge';
import type { DataByKind, WritableKind } from '@/rules/records';
import { dataOf, differingFields } from '@/rules/records/entity';
import { withAction } from '@/rules/streak';
import { reversalOfDelete, type DeleteReversal } from '@/rules/undo';
import type { Edit } from '@/rules/wire';
import { toBundle } from '@/services/storage/bundles';
import type { QueuedWrite, Tables } from '@/services/storage/state';
import { deletesReleased, writeWithdrawn, written } from '../events';
import { HOLD_MS, isHeld, nextOrder } from '../queue';
import { selectStreakData } from '../selectors/streak';
import { findEntity } from '../tables';
import type { Thunk } from '../types';

/** An edit that has yet to be stamped. */
export type Draft<K extends WritableKind = WritableKind> = Omit<Edit<K>, 'updatedAt'>;

export interface WriteOptions {
  /** Counts as the day's action for the streak. */
  isDailyAction?: boolean;
  /** Stamped just after what it takes back, so that a newer edit from elsewhere still wins. */
  isUndo?: boolean;
}

export const DAILY_ACTION: WriteOptions = { isDailyAction: true };

/** Sets fields on a record as it is now, and claims only those that this changes. */
export function draftOf<K extends WritableKind>(
  tables: Tables,
  kind: K,
  id: string,
  fields: Partial<DataByKind[K]>,
): Draft<K> {
  const entity = findEntity(tables, kind, id);
  const changed = differingFields(entity ?? {}, fields);
  const data = (entity ? dataOf<K>(entity) : {}) as DataByKind[K];
  for (const name of changed) Reflect.set(data, name, Reflect.get(fields, name) ?? null);
  return { kind, id, data, changed };
}

function stamped(tables: Tables, draft: Draft, now: number): Edit<WritableKind> {
  return { ...draft, updatedAt: stampAfter(findEntity(tables, draft.kind, draft.id), now) };
}

function commit(draft: Draft, { isDailyAction, isUndo }: WriteOptions = {}): Thunk<QueuedWrite[]> {
  return (dispatch, getState, { device }) => {
    const { tables, queue } = getState().saved;
    const now = device.now();
    const drafts = [draft];
    if (isDailyAction) {
      drafts.push(
        draftOf(tables, 'streak', STREAK_ID, withAction(selectStreakData(getState()), now)),
      );
    }
    const writes = drafts
      .filter(({ changed }) => changed?.length !== 0)
      .map((each, index) => ({
        ...stamped(tables, each, isUndo ? 0 : now),
        writeId: device.newId(),
        order: nextOrder(queue, now) + index,
        ...(each.data === null && { heldUntil: now + HOLD_MS }),
      }));
    if (writes.length > 0) dispatch(written({ writes, now }));
    return writes;
  };
}

/**
 * Makes any number of edits and deletes whole or not at all. Rejects, with nothing changed, if the
 * device has no room. A draft with `changed: []` makes a record only where there is none.
 */
export function commitTogether(drafts: readonly Draft[]): Thunk<Promise<void>> {
  return async (dispatch, getState, { device, saveBundle }) => {
    const { tables, queue } = getState().saved;
    const now = device.now();
    const edits = drafts.map((draft) => stamped(tables, draft, now));
    const writes = toBundle(edits, device.newId(), nextOrder(queue, now));
    await saveBundle(writes);
    dispatch(written({ writes, now }));
  };
}

/** For a record whose id other devices can derive too. Fields that are not given stay as they are. */
export function putRecord<K extends WritableKind>(
  kind: K,
  id: string,
  data: DataByKind[K],
  options?: WriteOptions,
): Thunk {
  return (dispatch, getState) =>
    void dispatch(commit(draftOf(getState().saved.tables, kind, id, data), options));
}

/** Gives the new record's id. */
export function addRecord<K extends WritableKind>(kind: K, data: DataByKind[K]): Thunk<string> {
  return (dispatch, _getState, { device }) => {
    const id = device.newId();
    dispatch(commit({ kind, id, data }));
    return id;
  };
}

/** Changes the record as it is now. If it is gone, does nothing. */
export function updateRecord<K extends WritableKind>(
  kind: K,
  id: string,
  change: (data: DataByKind[K], now: number) => Partial<DataByKind[K]>,
  options?: WriteOptions,
): Thunk {
  return (dispatch, getState, { device }) => {
    const { tables } = getState().saved;
    const entity = findEntity(tables, kind, id);
    if (entity) dispatch(commit(draftOf(tables, kind, id, change(entity, device.now())), options));
  };
}

/** Says whether the delete was still held. */
export function undoDelete(held: DeleteReversal): Thunk<boolean> {
  return (dispatch, getState, { device }) => {
    const isStillHeld = getState().saved.queue.some(
      (write) => write.writeId === held.writeId && isHeld(write, device.now()),
    );
    if (isStillHeld) dispatch(writeWithdrawn(held));
    return isStillHeld;
  };
}

export function releaseDeletes(): Thunk {
  return (dispatch, getState, { sync }) => {
    if (!getState().saved.queue.some(({ isPinned }) => isPinned)) return;
    dispatch(deletesReleased());
    void sync();
  };
}

/** Gives the way to undo it, which works until the delete is sent. */
export function deleteRecord(kind: WritableKind, id: string): Thunk<() => void> {
  return (dispatch, getState) => {
    const entity = findEntity(getState().saved.tables, kind, id);
    if (!entity) return () => undefined;
    const [{ writeId }] = dispatch(commit({ kind, id, data: null })) as [QueuedWrite];
    return () => void dispatch(undoDelete(reversalOfDelete(kind, entity, writeId)));
  };
}

/** Gives up a write. Its record is fetched again as the server has it, if it has it. */
export function discardWrite({ writeId, kind, id }: QueuedWrite): Thunk {
  return (dispatch) =>
    void dispatch(
      writeWithdrawn({ writeId, restore: { kind, id, updatedAt: 0, data: null }, pullAgain: true }),
    );
}
