import { readAmountCell } from '../cells/amounts';
import { readDate } from '../cells/dates';
import { bestOf, commonestOf } from '../lists';
import { UNREAD } from '../messages';
import { cellOf, type Column, type TableRow } from './types';

function fits(cells: string[], columns: Column[]): boolean {
  return columns.every(({ index, holds }) => {
    const cell = cells[index];
    if (!cell) return true;
    return holds === 'figures' ? readAmountCell(cell) : holds !== 'dates' || readDate(cell);
  });
}

/** A separator inside an unquoted payee splits it in two, and pushes the amount along. */
function realigned(row: TableRow, columns: Column[]): TableRow {
  const { line, cells } = row;
  const extra = cells.length - columns.length;
  if (!cells.slice(columns.length).some(Boolean) && fits(cells, columns)) return row;
  const mends = columns
    .filter(({ holds }) => holds === 'text')
    .filter(
      ({ index }) =>
        !cells.slice(index + 1, index + extra + 1).some((cell) => /^\W*\d[\d.]*\W*$/.test(cell)),
    )
    .map(({ index, sample }) => {
      const mended = [...cells];
      mended.splice(
        index,
        extra + 1,
        cells
          .slice(index, index + extra + 1)
          .filter(Boolean)
          .join(', '),
      );
      return { mended, wordiness: sample.join('').length };
    })
    .filter(({ mended }) => fits(mended, columns));
  const best = bestOf(mends, ({ wordiness }) => wordiness);
  return best ? { line, cells: best.mended } : { ...row, fault: UNREAD.misaligned };
}

/** It lacks cells that every other row fills, and may have lost an amount or the end of one. */
function isCutOff({ cells }: TableRow, others: TableRow[], columns: Column[]): boolean {
  return (
    others.length > 0 &&
    !/\d[.,]\d\d$/.test(cells.at(-1) ?? '') &&
    columns
      .slice(cells.length - 1)
      .some(({ holds, role }) => holds === 'figures' && role !== 'unused') &&
    columns.slice(cells.length).some((column) => others.every((row) => cellOf(row, column)))
  );
}

/** Mends or marks the rows that are wider than the table, and a last one that was cut short. */
export function alignedRows(rows: TableRow[], columns: Column[]): TableRow[] {
  return rows.map((row, index) => {
    if (row.cells.length > columns.length) return realigned(row, columns);
    const isLast = index === rows.length - 1;
    return isLast && isCutOff(row, rows.slice(0, -1), columns)
      ? { ...row, fault: UNREAD.cutOff }
      : row;
  });
}

/**
 * A file with no header may open or close on a line about the account, with a date and a balance.
 * That line is short and has no words, or spells its date in another way than the rows do.
 */
export function markAccountLines(rows: TableRow[], columns: Column[]): void {
  const [first, last] = [rows[0], rows.at(-1)];
  if (!first || !last || rows.length < 3) return;
  const dates = columns.find(({ holds }) => holds === 'dates');
  const yearAt = (row: TableRow): number => Math.sign(cellOf(row, dates).search(/\d{4}/));
  const usual = commonestOf(rows.slice(1, 50).map(yearAt));
  if (yearAt(first) === 0 && usual === 1) first.fault = UNREAD.total;
  for (const row of [first, last]) {
    const isShort = row.cells.length < columns.length;
    if (isShort && !/[^\d\s!-@]{2}/.test(row.cells.join(' '))) row.fault = UNREAD.total;
  }
}
