import { readDate } from '../cells/dates';
import { STATEMENT_LIMITS } from '../limits';
import { bestOf, commonestOf, sampleOf } from '../lists';
import { REFUSALS, Refused } from '../messages';
import { bodyOf } from './body';
import { columnsOf } from './columns';
import { alignedRows, markAccountLines } from './mend';
import { carryDatesDown, completeDates } from './partialDates';
import { isAmong, TEXT_ROLES } from './roles';
import { filledCount, hasOnlyWords, looksLikeHeader, looksLikeTransaction } from './rowShapes';
import type { Table, TableRow } from './types';

interface Section {
  headings: string[];
  titles: TableRow[];
  rows: TableRow[];
}

const MOST_TITLES = 60;
/** Judging a row as a header is costly, and a statement has few rows of words alone. */
const MOST_HEADERS_TRIED = 300;
const FEWEST_ROWS_WITHOUT_HEADER = 8;

/** A header in words that no list has is the fullest row of words above the transactions. */
function withHeaderByShape(rows: TableRow[]): Section {
  const head = rows.slice(0, MOST_TITLES);
  const header = bestOf(head.filter(hasOnlyWords), filledCount);
  const at = header ? head.indexOf(header) : -1;
  const first = head.slice(at + 1).find(looksLikeTransaction);
  const titles = head.slice(0, at);
  const isHeader =
    header &&
    first &&
    filledCount(header) >= Math.max(2, filledCount(first) * 0.8) &&
    !titles.some((row) => looksLikeTransaction(row) && filledCount(row) >= filledCount(first));
  return isHeader
    ? { headings: header.cells, titles, rows: rows.slice(at + 1) }
    : { headings: [], titles: [], rows };
}

/** Splits a sheet at its headers. One that comes again, as on each page, continues its table. */
function sectionsOf(rows: TableRow[]): Section[] {
  const leading: TableRow[] = [];
  const headed = new Map<string, Section>();
  let current = leading;
  let tried = 0;
  for (const row of rows) {
    const key = hasOnlyWords(row) ? row.cells.join('\n').trim() : '';
    if (key && !headed.has(key) && (tried += 1) <= MOST_HEADERS_TRIED && looksLikeHeader(row)) {
      const title = current === leading ? [] : current.slice(-1).filter(hasOnlyWords);
      headed.set(key, {
        headings: row.cells,
        titles: [...leading.slice(-MOST_TITLES), ...title],
        rows: [],
      });
    }
    const section = headed.get(key);
    if (section) current = section.rows;
    else current.push(row);
  }
  return [withHeaderByShape(leading), ...headed.values()];
}

/** With no header, a line about the account gives itself away by where its date stands. */
function datedAlike(rows: TableRow[]): TableRow[] {
  const dateIndex = ({ cells }: TableRow): number => cells.findIndex(readDate);
  const usual = commonestOf(sampleOf(rows.slice(1), 50).map(dateIndex));
  return rows.filter((row, at) => at > 0 || usual === undefined || dateIndex(row) === usual);
}

function tableOf({ headings, titles, rows }: Section): Table[] {
  completeDates(headings, rows, titles);
  const transactions = rows.filter(looksLikeTransaction);
  if (transactions.length === 0) return [];
  const widths = transactions.map(({ cells }) => cells.length);
  const width = widths.includes(headings.length)
    ? headings.length
    : Math.max(headings.length, commonestOf(widths.sort((a, b) => a - b)) ?? 0);
  const fitting = transactions.filter(({ cells }) => cells.length <= width);
  const columns = columnsOf(headings, headings.length > 0 ? fitting : datedAlike(fitting));
  const lines = new Set(transactions.map(({ line }) => line));
  const body = bodyOf(alignedRows(rows, columns), columns, titles, lines);
  carryDatesDown(body, columns);
  if (headings.length === 0) markAccountLines(body, columns);
  return [{ columns, rows: body, titles, transactionCount: transactions.length }];
}

const hasHeader = ({ columns }: Table): boolean => columns.some(({ heading }) => heading);
const hasPayees = ({ columns }: Table): boolean =>
  columns.some(({ holds, role }) => holds === 'text' && role !== 'unused');

/** The lists of transactions in a file's sheets, without the summaries that stand around them. */
export function findTables(sheets: TableRow[][]): Table[] {
  const found = sheets.flatMap(sectionsOf).flatMap(tableOf);
  const isListing = (table: Table): boolean =>
    hasPayees(table) && (hasHeader(table) || table.transactionCount >= FEWEST_ROWS_WITHOUT_HEADER);
  const main = bestOf(
    [...found].reverse(),
    (table) => (isListing(table) ? STATEMENT_LIMITS.filledLines : 0) + table.transactionCount,
  );
  if (!main) throw new Refused(REFUSALS.noRows);

  // One row above the main table describes the account, unless its header promises a payee.
  const isAboutAccount = (table: Table, index: number): boolean =>
    table.transactionCount === 1 &&
    index < found.indexOf(main) &&
    !table.columns.some(({ role }) => role !== 'name' && isAmong([...TEXT_ROLES, 'type'], role));
  const tables = found.filter(
    (table, index) => table === main || (isListing(table) && !isAboutAccount(table, index)),
  );
  const count = tables.reduce((sum, table) => sum + table.transactionCount, 0);
  if (count > STATEMENT_LIMITS.rows) throw new Refused(REFUSALS.tooManyRows);
  return tables;
}
