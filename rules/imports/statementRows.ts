import type { DaySpan } from '../days';
import { addToList } from '../lists';
import { totalsOf, type Totals } from '../money';
import type { RowKind, StatementRow } from '../statements/types';
import type { BankRow, ImportPlan } from './types';

/** What becomes of a file's row. A kind stands for being left out as that. */
export type Fate = 'added' | 'refunding' | 'known' | 'deleted' | Exclude<RowKind, 'purchase'>;

/** A row with its place in the file, by which the user can take it in. */
export interface PlacedRow extends StatementRow {
  index: number;
}

export interface StatementSummary {
  rowsBy: ReadonlyMap<Fate, readonly PlacedRow[]>;
  /** Of the rows that are added. */
  totals: Totals;
  /** Of all rows. */
  span: DaySpan;
}

export function canBeTakenIn({ kind, amountMinor }: StatementRow): boolean {
  return kind !== 'purchase' && amountMinor > 0;
}

/** In the file's order, with a gap for each row that can be neither a purchase nor a refund. */
export function bankRowsOf(
  rows: readonly StatementRow[],
  takenIn: ReadonlySet<number>,
): (BankRow | undefined)[] {
  return rows.map((row, index): BankRow | undefined => {
    const { kind, amountMinor } = row;
    if (amountMinor < 0) {
      // Only an earlier file's purchase may show that what reads as income is a refund.
      const mayRefund = kind === 'refund' || kind === 'income';
      return mayRefund ? { ...row, kind: 'refund', amountMinor: -amountMinor } : undefined;
    }
    return kind === 'purchase' || takenIn.has(index) ? { ...row, kind: 'purchase' } : undefined;
  });
}

export function spanOf(dated: readonly { date: string }[]): DaySpan {
  const days = dated.map(({ date }) => date).sort();
  return { from: days[0] ?? '', to: days.at(-1) ?? '' };
}

function fateOf(row: StatementRow, bankRow: BankRow | undefined, plan: ImportPlan): Fate {
  const status = bankRow && plan.outcomes.get(bankRow)?.status;
  if (status === 'new') return row.amountMinor > 0 ? 'added' : 'refunding';
  if (status === 'known' || status === 'deleted') return status;
  return row.kind === 'purchase' ? 'income' : row.kind;
}

export function summaryOf(
  rows: readonly StatementRow[],
  bankRows: readonly (BankRow | undefined)[],
  plan: ImportPlan,
): StatementSummary {
  const rowsBy = new Map<Fate, PlacedRow[]>();
  rows.forEach((row, index) =>
    addToList(rowsBy, fateOf(row, bankRows[index], plan), { ...row, index }),
  );
  return { rowsBy, totals: totalsOf(rowsBy.get('added') ?? []), span: spanOf(rows) };
}
