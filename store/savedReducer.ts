import type { UnknownAction } from '@reduxjs/toolkit';
import { LIMITS } from '@/rules/limits';
import { mergeWrite, type Version } from '@/rules/merge';
import { KINDS } from '@/rules/records';
import { dataOf } from '@/rules/records/entity';
import { emptyState } from '@/services/storage/parts';
import type { QueuedWrite, SavedState, Tables } from '@/services/storage/state';
import * as events from './events';
import { enqueue, isUnsent, recordKey } from './queue';
import { applyChanges, findEntity } from './tables';

type Payload<Event extends (...args: never[]) => { payload: unknown }> =
  ReturnType<Event>['payload'];

/** A record with its unsent writes merged in, unless the server has since sent a later version. */
function replayed(tables: Tables, writes: readonly QueuedWrite[]): Version | undefined {
  const { kind, id } = writes[0] as QueuedWrite;
  if (!KINDS.includes(kind)) return undefined;
  const entity = findEntity(tables, kind, id);
  const latest = Math.max(...writes.map(({ updatedAt }) => updatedAt));
  if (entity && entity.updatedAt > latest) return undefined;
  const held = entity && { kind, id, updatedAt: 0, data: dataOf(entity) };
  return writes.reduce<Version | undefined>(
    (version, write) => mergeWrite(version, write, latest),
    held,
  );
}

function afterFinding(state: SavedState, writes: readonly QueuedWrite[]): SavedState {
  const known = new Set(state.queue.map(({ writeId }) => writeId));
  const queue = [...state.queue, ...writes.filter(({ writeId }) => !known.has(writeId))];
  // A write that only creates has nothing to add to a record that is there.
  const telling = writes.filter(
    ({ kind, id, changed }) =>
      changed?.length !== 0 || !KINDS.includes(kind) || !findEntity(state.tables, kind, id),
  );
  const byRecord = new Map(telling.map((write): [string, QueuedWrite[]] => [recordKey(write), []]));
  for (const write of queue) if (isUnsent(write)) byRecord.get(recordKey(write))?.push(write);
  const versions = [...byRecord.values()].flatMap(
    (unsent) => (unsent.length > 0 && replayed(state.tables, unsent)) || [],
  );
  return { ...state, tables: applyChanges(state.tables, versions), queue };
}

function afterPush(
  state: SavedState,
  { writeIds, rejected, receipt }: Payload<typeof events.pushed>,
): SavedState {
  const sent = new Set(writeIds);
  const reasons = new Map(rejected.map(({ writeId, reason }) => [writeId, reason]));
  const deletes = state.queue.filter(
    ({ writeId, data }) => data === null && sent.has(writeId) && !reasons.has(writeId),
  );
  const deleted = new Set(deletes.map(recordKey));
  const queue = state.queue.flatMap((write) => {
    if (deleted.size > 0 && deleted.has(recordKey(write))) return [];
    const rejection = reasons.get(write.writeId);
    if (rejection !== undefined) return [{ ...write, rejection, chunk: undefined }];
    return sent.has(write.writeId) ? [] : [write];
  });
  return {
    ...state,
    tables: applyChanges(state.tables, deletes, { confirmed: true }),
    queue,
    receipts: receipt
      ? [...state.receipts, receipt].slice(-LIMITS.receiptsPerPull)
      : state.receipts,
  };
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
    tables: applyChanges(state.tables, taken, { confirmed: true }),
    cursor: movesCursor ? cursor : state.cursor,
    // A cursor at the end covers every push so far.
    receipts: movesCursor && !hasMore ? [] : state.receipts,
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
  if (events.deletesPinned.match(action)) {
    const pinned = (write: QueuedWrite): QueuedWrite =>
      action.payload.includes(write.writeId) ? { ...write, isPinned: true } : write;
    return { ...state, queue: state.queue.map(pinned) };
  }
  if (events.deletesReleased.match(action)) {
    const released = (write: QueuedWrite): QueuedWrite =>
      write.isPinned ? { ...write, isPinned: undefined, heldUntil: undefined } : write;
    return { ...state, queue: state.queue.map(released) };
  }
  if (events.rejectionsRetried.match(action)) {
    return { ...state, queue: state.queue.map(({ rejection, ...write }) => write) };
  }
  if (events.serverRefilled.match(action)) {
    return {
      ...state,
      queue: [...action.payload.refused, ...state.queue],
      cursor: '',
      receipts: [],
    };
  }
  if (events.preferencesChanged.match(action)) {
    return { ...state, preferences: { ...state.preferences, ...action.payload } };
  }
  if (events.writesFound.match(action)) return afterFinding(state, action.payload);
  if (events.pushed.match(action)) return afterPush(state, action.payload);
  if (events.pulled.match(action)) return afterPull(state, action.payload);
  return state;
}
