import type { UnknownAction } from '@reduxjs/toolkit';
import { emptyState } from '@/services/storage/parts';
import type { QueuedWrite, SavedState } from '@/services/storage/state';
import * as events from './events';
import { enqueue, isUnsent, recordKey } from './queue';
import { applyChanges, findEntity } from './tables';

type Payload<Event extends (...args: never[]) => { payload: unknown }> =
  ReturnType<Event>['payload'];

function afterFinding(state: SavedState, writes: readonly QueuedWrite[]): SavedState {
  const known = new Set(state.queue.map(({ writeId }) => writeId));
  const added = writes.filter(({ writeId }) => !known.has(writeId));
  const latest = new Map(writes.filter(isUnsent).map((write) => [recordKey(write), write]));
  const newer = [...latest.values()].filter(
    ({ kind, id, updatedAt }) => updatedAt >= (findEntity(state.tables, kind, id)?.updatedAt ?? 0),
  );
  return { ...state, tables: applyChanges(state.tables, newer), queue: [...state.queue, ...added] };
}

function afterPush(
  state: SavedState,
  { writeIds, rejected }: Payload<typeof events.pushed>,
): SavedState {
  const sent = new Set(writeIds);
  const reasons = new Map(rejected.map(({ writeId, reason }) => [writeId, reason]));
  const deleted = new Set(
    state.queue
      .filter(({ writeId, data }) => data === null && sent.has(writeId) && !reasons.has(writeId))
      .map(recordKey),
  );
  const queue = state.queue.flatMap((write) => {
    if (deleted.has(recordKey(write))) return [];
    const rejection = reasons.get(write.writeId);
    if (rejection !== undefined) return [{ ...write, rejection }];
    return sent.has(write.writeId) ? [] : [write];
  });
  return { ...state, queue };
}

/**
 * A pull never undoes an unsent edit: that change is passed over. The cursor then stays where it
 * was, so the next pull brings the record again, whatever became of the edit.
 */
function afterPull(
  state: SavedState,
  { changes, since, cursor, hasMore }: Payload<typeof events.pulled>,
): SavedState {
  const unsent = new Set(state.queue.filter(isUnsent).map(recordKey));
  const taken = changes.filter((change) => !unsent.has(recordKey(change)));
  const movesCursor = since === state.cursor && taken.length === changes.length;
  return {
    ...state,
    tables: applyChanges(state.tables, taken),
    cursor: movesCursor ? cursor : state.cursor,
    hasPulled: state.hasPulled || !hasMore,
  };
}

/** A plain reducer, since Immer would walk and freeze every purchase. */
export function savedReducer(state: SavedState = emptyState(), action: UnknownAction): SavedState {
  if (events.written.match(action)) {
    const { writes } = action.payload;
    return {
      ...state,
      tables: applyChanges(state.tables, writes),
      queue: enqueue(state.queue, writes),
    };
  }
  if (events.writeWithdrawn.match(action)) {
    const { writeId, restore, pullAgain } = action.payload;
    return {
      ...state,
      tables: applyChanges(state.tables, [restore]),
      queue: state.queue.filter((write) => write.writeId !== writeId),
      ...(pullAgain && { cursor: '', hasPulled: false }),
    };
  }
  if (events.rejectionsRetried.match(action)) {
    return { ...state, queue: state.queue.map(({ rejection, ...write }) => write) };
  }
  if (events.preferencesChanged.match(action)) {
    return { ...state, preferences: { ...state.preferences, ...action.payload } };
  }
  if (events.writesFound.match(action)) return afterFinding(state, action.payload);
  if (events.pushed.match(action)) return afterPush(state, action.payload);
  if (events.pulled.match(action)) return afterPull(state, action.payload);
  return state;
}
