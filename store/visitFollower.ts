import type { Middleware } from '@reduxjs/toolkit';
import { reversalOfDelete, reversalOfEdit, type Reversals } from '@/rules/undo';
import { afterWriting, refresh } from '@/rules/visit';
import type { QueuedWrite, Tables } from '@/services/storage/state';
import { changeVisit } from './actions/review';
import { deletesPinned, written } from './events';
import { recordKey } from './queue';
import { selectPile } from './selectors/review';
import { findEntity } from './tables';
import type { AppDispatch, RootState, Thunk } from './types';

/** Undefined where the writes changed no merchant, and no purchase that was there before. */
function reversalsOf(writes: QueuedWrite[], before: Tables, after: Tables): Reversals | undefined {
  const { edits, deletes }: Reversals = { edits: [], deletes: [] };
  for (const { kind, id, writeId } of new Map(writes.map((it) => [recordKey(it), it])).values()) {
    if (kind !== 'purchase' && kind !== 'merchant') continue;
    const [found, left] = [findEntity(before, kind, id), findEntity(after, kind, id)];
    if (left && (found || kind === 'merchant')) edits.push(reversalOfEdit(kind, found, left));
    else if (found) deletes.push(reversalOfDelete(kind, found, writeId));
  }
  return edits.length + deletes.length > 0 ? { edits, deletes } : undefined;
}

function recordStep(reversals: Reversals): Thunk {
  return (dispatch, getState) => {
    dispatch(changeVisit((visit, pile) => afterWriting(visit, reversals, pile)));
    const { deletes } = reversals;
    if (deletes.length > 0 && getState().visit?.steps.at(-1)?.deletes === deletes) {
      dispatch(deletesPinned(deletes.map(({ writeId }) => writeId)));
    }
  };
}

/**
 * Keeps an open visit in step with the records, so that no other feature has to know of it. It comes
 * before the thunk middleware: all that one thunk writes is then one step for Undo.
 */
export const visitFollower: Middleware<object, RootState, AppDispatch> = (store) => {
  let writes: QueuedWrite[] | undefined;
  return (next) => (action) => {
    const before = store.getState();
    if (writes && written.match(action)) writes = writes.concat(action.payload.writes);
    if (writes || !before.visit) return next(action);

    const pile = selectPile(before);
    writes = [];
    try {
      const result = next(action);
      const after = store.getState();
      // An action that moved the visit itself, as Undo does, has said all there is to say.
      if (after.visit !== before.visit) return result;
      const reversals = reversalsOf(writes, before.saved.tables, after.saved.tables);
      if (reversals) store.dispatch(recordStep(reversals));
      else if (selectPile(after) !== pile) store.dispatch(changeVisit(refresh));
      return result;
    } finally {
      writes = undefined;
    }
  };
};
