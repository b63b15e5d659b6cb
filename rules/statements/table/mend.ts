import type { Day } from '@/types/values';
import { readAmountCell } from '../cells/amounts';
import { DATE_ORDERS, dayOf, readDate, spellBareDate, withYear } from '../cells/dates';
import { bestOf, commonestOf, shareOf } from '../lists';
import { REFUSALS, Refused, UNREAD } from '../messages';
import { DATE_ROLES, isAmong, roleOf } from './roles';
import type { Column, TableRow } from './types';

/** The last day that the lines above the header name, such as the end of the period. */
function closingDay(titles: TableRow[]): Day | undefined {
  const text = titles.flatMap((row) => row.cells).join('; ');
  const written = text.match(
    /\d{1,4}[./-]\d\d?[./-]\d{2,4}|(?:\d\d? [a-z]{3,9}|[a-z]{3,9} \d\d?,) \d{4}/gi,
  );
  return (written ?? [])
    .flatMap((cell) => readDate(cell) ?? [])
    .flatMap((date) => [dayOf(date, 'dayFirst') ?? [], dayOf(date, 'monthFirst') ?? []].flat())
    .sort()
    .at(-1);
}

function inYearUpTo(cell: string, closing: Day): string {
  const year = Number(closing.slice(0, 4));
  const date = readDate(withYear(cell, year) ?? '');
  const fits = date && DATE_ORDERS.some((order) => (dayOf(date, order) ?? '9') <= closing);
  return withYear(cell, fits ? year : year - 1) ?? cell;
}

/** Spells out the dates that only their heading, or a year given above it, makes readable. */
export function completeDates(headings: string[], rows: TableRow[], titles: TableRow[]): void {
  const indexes = headings.flatMap((heading, index) =>
    isAmong(DATE_ROLES, roleOf(heading)) ? index : [],
  );
  const yearless = indexes.filter(
    (index) => shareOf(rows.slice(0, 50), ({ cells }) => withYear(cells[index] ?? '', 2000)) >= 0.4,
  );
  const closing = yearless.length > 0 ? closingDay(titles) : undefined;
  if (!closing && yearless.length > 0 && yearless.length === indexes.length) {
    throw new Refused(REFUSALS.noYear);
  }
  for (const index of indexes) {
    for (const { cells } of rows) {
      const cell = cells[index];
      if (cell && /^\d{5}/.test(cell)) cells[index] = spellBareDate(cell);
      else if (cell && closing && yearless.includes(index))
        cells[index] = inYearUpTo(cell, closing);
    }
  }
}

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

/** Mends or marks the rows that are wider than the table, and a last one that was cut short. */
export function alignedRows(rows: TableRow[], columns: Column[]): TableRow[] {
  const isNarrow = (row: TableRow): boolean => row.cells.length < columns.length;
  return rows.map((row, index) => {
    if (row.cells.length > columns.length) return realigned(row, columns);
    const isCutOff =
      index === rows.length - 1 &&
      rows.findIndex(isNarrow) === index &&
      columns.slice(row.cells.length).some(({ filled }) => filled === 1);
    return isCutOff ? { ...row, fault: UNREAD.cutOff } : row;
  });
}
