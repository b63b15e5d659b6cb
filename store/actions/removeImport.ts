import { packFingerprints } from '@/rules/imports/fingerprints';
import { changesOnRemoval } from '@/rules/imports/removal';
import { selectUnfoldedParts } from '../selectors/purchases';
import { findEntity } from '../tables';
import type { Thunk } from '../types';
import { commitTogether, draftOf, type Draft } from './write';

/** Deletes what an import added, and notes that it may come again. Rejects if there is no room. */
export function removeImport(statementId: string): Thunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const { tables } = getState().saved;
    const { importedAt } = findEntity(tables, 'statement', statementId) ?? {};
    if (!importedAt) return;
    const purchases = selectUnfoldedParts(getState()).flat();
    const going = purchases.filter((purchase) => purchase.statementId === statementId);
    const ids = going.map(({ id }) => id);
    const changes = changesOnRemoval(purchases, going, [statementId]);
    await dispatch(
      commitTogether([
        ...packFingerprints(ids).map((removed): Draft => ({
          kind: 'statement',
          id: device.newId(),
          data: { importedAt, removed },
          changed: [],
        })),
        ...[...changes].map(([id, fields]) => draftOf(tables, 'purchase', id, fields)),
        ...ids.map((id): Draft => ({ kind: 'purchase', id, data: null })),
        { kind: 'statement', id: statementId, data: null },
      ]),
    );
  };
}
