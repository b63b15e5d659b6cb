import type { Purchase } from '@/rules/records';
import { findEntity } from '../tables';
import type { RootState } from '../types';
import { selectPurchaseParts } from './purchases';
import { withTwinsFolded } from './twins';

export const { selectTwins } = withTwinsFolded(selectPurchaseParts);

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
