import type { Day } from '@/types/values';
import { remembered } from '../../remembered';
import { DATE_ORDERS, dayOf, readDate, spellBareDate, withYear } from '../cells/dates';
import { countOf } from '../lists';
import { REFUSALS, Refused } from '../messages';
import { DATE_PARTS } from '../words/headings';
import { DATE_ROLES, headingWords, isAmong, roleOf } from './roles';
import { cellOf, type Column, type TableRow } from './types';

const ROWS_TRIED = 50;
const DATE_IN_TITLE =
  /\d{1,4}[./-]\d\d?[./-]\d{2,4}|(?:\d\d? [a-z]{3,9}|[a-z]{3,9} \d\d?,) \d{4}|\d{4}年\d\d?月\d\d?日/gi;

/** The last day that the lines above the header name, such as the end of the period. */
function closingDay(titles: TableRow[]): Day | undefined {
  return titles
    .flatMap(({ cells }) => cells.join('; ').match(DATE_IN_TITLE) ?? [])
    .flatMap((text) => readDate(text) ?? [])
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

/** Where the year, the month and the day have a column each, the day's gets the whole date. */
function joinDateParts(headings: string[], rows: TableRow[]): void {
  const words = headings.map(headingWords);
  const indexes = DATE_PARTS.map((part) => words.findIndex((one) => part.test(one)));
  const dayIndex = indexes.at(-1) ?? -1;
  if (indexes.includes(-1)) return;
  for (const { cells } of rows) {
    const date = indexes.map((index) => cells[index]).join('-');
    if (!/^\d{4}-\d\d?-\d\d?$/.test(date)) continue;
    for (const index of indexes) cells[index] = index === dayIndex ? date : '';
  }
}

function startWithSixDigitDates(rows: TableRow[]): boolean {
  return rows
    .slice(0, ROWS_TRIED)
    .every(
      ({ cells: [first = '', ...rest] }) =>
        /^\d{6}$/.test(first) && readDate(spellBareDate(first)) && !rest.some(readDate),
    );
}

/** Spells out the dates that only their heading, or a year given above it, makes readable. */
export function completeDates(headings: string[], rows: TableRow[], titles: TableRow[]): void {
  joinDateParts(headings, rows);
  const headed = headings.flatMap((heading, index) =>
    isAmong(DATE_ROLES, roleOf(heading)) ? index : [],
  );
  const indexes = headings.length === 0 && startWithSixDigitDates(rows) ? [0] : headed;
  const yearless = indexes.filter((index) => {
    const cells = rows.slice(0, ROWS_TRIED).map((row) => row.cells[index] ?? '');
    return countOf(cells, (cell) => withYear(cell, 2000)) > countOf(cells, readDate);
  });
  const closing = yearless.length > 0 ? closingDay(titles) : undefined;
  if (!closing && yearless.length > 0 && yearless.length === indexes.length) {
    throw new Refused(REFUSALS.noYear);
  }
  const dated = remembered((cell: string) => (closing ? inYearUpTo(cell, closing) : cell));
  for (const index of indexes) {
    for (const { cells } of rows) {
      const cell = cells[index];
      if (cell && /^\d{5}/.test(cell)) cells[index] = spellBareDate(cell);
      else if (cell && yearless.includes(index)) cells[index] = dated(cell);
    }
  }
}

/** Some banks write a date only on the first row of its day, and so never twice in a row. */
export function carryDatesDown(rows: TableRow[], columns: Column[]): void {
  const [column, another] = columns.filter(({ holds }) => holds === 'dates');
  if (!column || another) return;
  const cells = rows.map((row) => cellOf(row, column));
  const given = cells.filter(Boolean);
  const blanks = cells.length - given.length;
  const isSparse = blanks >= Math.max(2, cells.length / 4);
  if (!isSparse || given.some((cell, at) => cell === given[at - 1])) return;
  const named = columns.filter(({ holds, filled }) => holds === 'text' && filled === 1);
  let date = '';
  for (const row of rows) {
    date = cellOf(row, column) || date;
    if (named.some((one) => cellOf(row, one))) row.cells[column.index] = date;
  }
}
