import { merchantLookup } from '@/rules/imports/merchantLookup';
import { planImport } from '@/rules/imports/plan';
import { appliedRefunds, statementOrigin } from '@/rules/imports/statementOrigin';
import { bankRowsOf, summaryOf, type StatementSummary } from '@/rules/imports/statementRows';
import type { Holdings, ImportPlan } from '@/rules/imports/types';
import { LIMITS } from '@/rules/limits';
import { KINDS, RECORDS, type Kind } from '@/rules/records';
import type { StatementRow } from '@/rules/statements/types';
import type { Tables } from '@/services/storage/state';
import { loadMerchantRule } from '../merchantRule';
import { selectStatements } from '../selectors/imports';
import { selectMerchantIdOf } from '../selectors/merchants';
import { selectUnfoldedParts } from '../selectors/purchases';
import { selectIsDeleted } from '../selectors/sync';
import type { Thunk } from '../types';
import { commitTogether, draftOf, type Draft } from './write';

/** Every purchase carries it, so it is short. It need only differ among one user's imports. */
const STATEMENT_ID_LENGTH = 8;
const REFUND_FIELDS = ['refundedOn', 'refundedBy'];

/** What importing a file's rows would do. Nothing is stored yet. */
export interface Proposal extends StatementSummary, Pick<Holdings, 'merchantOf'> {
  statementId: string;
  rows: readonly StatementRow[];
  /** Positions of the rows that count as purchases although they were not read as such. */
  takenIn: ReadonlySet<number>;
  plan: ImportPlan;
  /** What the plan was made against. */
  tables: Tables;
}

export function proposeImport(
  rows: readonly StatementRow[],
  takenIn: ReadonlySet<number> = new Set(),
): Thunk<Promise<Proposal>> {
  return async (_dispatch, getState, { device }) => {
    const { readMerchants } = await loadMerchantRule();
    const state = getState();
    const statementId = device.newId().slice(0, STATEMENT_ID_LENGTH);
    const inPlace = bankRowsOf(rows, takenIn);
    const bankRows = inPlace.filter((row) => row !== undefined);
    const purchases = selectUnfoldedParts(state).flat();
    const isDeleted = selectIsDeleted(state);
    const merchantOf = merchantLookup(
      readMerchants,
      selectMerchantIdOf(state),
      bankRows,
      purchases,
    );
    const plan = planImport(bankRows, statementOrigin(statementId, selectStatements(state)), {
      purchases,
      isDeleted: (id) => isDeleted('purchase', id),
      merchantOf,
    });
    const { tables } = state.saved;
    return {
      ...summaryOf(rows, inPlace, plan),
      statementId,
      rows,
      takenIn,
      plan,
      merchantOf,
      tables,
    };
  };
}

/** The server would take a part of an import that is over a limit, and refuse the rest. */
function fitsAccount({ tables, plan }: Proposal): boolean {
  const count = (kind: Kind): number => tables[kind].reduce((sum, part) => sum + part.length, 0);
  return (
    count('purchase') + plan.added.size <= RECORDS.purchase.most &&
    count('statement') < RECORDS.statement.most &&
    KINDS.reduce((sum, kind) => sum + count(kind), plan.added.size) < LIMITS.recordsPerUser
  );
}

function draftsOf({ statementId, plan, tables }: Proposal, now: number): Draft[] {
  const statement = { importedAt: new Date(now).toISOString(), refunds: appliedRefunds(plan) };
  return [
    { kind: 'statement', id: statementId, data: statement, changed: [] },
    // Another device may have the purchase already, so this claims nothing that a user can say.
    ...[...plan.added].map(([id, data]): Draft => ({
      kind: 'purchase',
      id,
      data,
      changed: data.refundedOn ? REFUND_FIELDS : [],
    })),
    ...[...plan.changed].map(([id, fields]) => draftOf(tables, 'purchase', id, fields)),
  ];
}

/** Stores an import whole and gives what it did, or stores nothing and says why. */
export function confirmImport(
  proposed: Proposal,
): Thunk<Promise<Proposal | 'accountFull' | 'deviceFull'>> {
  return async (dispatch, getState, { device }) => {
    const isCurrent = proposed.tables === getState().saved.tables;
    const proposal = isCurrent
      ? proposed
      : await dispatch(proposeImport(proposed.rows, proposed.takenIn));
    if (proposal.plan.added.size + proposal.plan.changed.size === 0) return proposal;
    if (!fitsAccount(proposal)) return 'accountFull';
    return dispatch(commitTogether(draftsOf(proposal, device.now()))).then(
      () => proposal,
      () => 'deviceFull',
    );
  };
}
