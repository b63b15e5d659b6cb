import type { DaySpan } from '@/rules/days';
import { spanOf } from '@/rules/imports/statementRows';
import { addToList } from '@/rules/lists';
import type { Purchase } from '@/rules/records';
import type { Instant } from '@/types/values';
import { findEntity } from '../tables';
import type { RootState } from '../types';
import { selectTwins } from './purchases';
import { allOf, memoised, type Selector } from './records';

export interface PastImport {
  id: string;
  importedAt: Instant;
  /** The purchases that it added and that are still there. */
  count: number;
  /** Of those, or else of the purchases that it marked refunded. */
  span: DaySpan;
}

export const selectStatements = allOf('statement');

/** The latest first. One that has nothing left to remove is not among them. */
export const selectPastImports: Selector<PastImport[]> = memoised(
  [selectStatements, allOf('purchase')],
  (statements, purchases) => {
    const added = new Map<string, Purchase[]>();
    const refunded = new Map<string, Purchase[]>();
    for (const purchase of purchases) {
      if (purchase.statementId) addToList(added, purchase.statementId, purchase);
      if (purchase.refundedBy) addToList(refunded, purchase.refundedBy, purchase);
    }
    return statements
      .flatMap(({ id, importedAt }) => {
        const touched = added.get(id) ?? refunded.get(id);
        const count = (added.get(id) ?? []).reduce(
          (sum, each) => sum + (each.countedRepeats ?? 1),
          0,
        );
        return touched ? { id, importedAt, count, span: spanOf(touched) } : [];
      })
      .sort((a, b) => (a.importedAt < b.importedAt ? 1 : -1));
  },
);

function stored(state: RootState, id: string | undefined): Purchase | undefined {
  return id === undefined ? undefined : findEntity(state.saved.tables, 'purchase', id);
}

/** The bank purchase that a typed one stands for. */
export function selectBankTwin(state: RootState, id: string): Purchase | undefined {
  return stored(state, selectTwins(state).bankOf.get(id));
}

/** A purchase that may be the same as this one, under another merchant's name. */
export function selectPossibleTwin(state: RootState, id: string): Purchase | undefined {
  return stored(state, selectTwins(state).doubts.get(id));
}

/** The bank purchase behind this one, if it has equal rows that no total includes. */
export function selectUncountedRepeats(state: RootState, id: string): Purchase | undefined {
  const row = selectBankTwin(state, id) ?? stored(state, id);
  if (!row?.repeats) return undefined;
  const typedRows = selectTwins(state).typedOf.get(row.id)?.length ?? 0;
  return row.repeats > Math.max(row.countedRepeats ?? 1, typedRows) ? row : undefined;
}
