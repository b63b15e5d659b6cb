import { remembered } from '../../remembered';
import { readAmountCell } from '../cells/amounts';
import { readDate } from '../cells/dates';
import { LONGEST_CELL } from '../limits';
import { UNREAD } from '../messages';
import { wordsOf } from '../words/list';
import { PENDING, PERHAPS_SUMMARY, SUMMARY } from '../words/rows';
import { isAmong, PARTY_ROLES } from './roles';
import { filledCount } from './rowShapes';
import { cellOf, type Column, type TableRow } from './types';

const LONGEST_TITLE = 40;
/** This near to either end of a table, a date may be that of a balance, in another column. */
const EDGE_ROWS = 3;

function isPendingTitle(row: TableRow | undefined): boolean {
  if (!row || filledCount(row) > 1) return false;
  const text = row.cells.join('');
  return text.length <= LONGEST_TITLE && PENDING.test(wordsOf(text));
}

function summaryIn(cell: string): 'sure' | 'perhaps' | undefined {
  const words = wordsOf(cell);
  if (SUMMARY.test(words)) return 'sure';
  return PERHAPS_SUMMARY.test(words) && !/\d/.test(cell) ? 'perhaps' : undefined;
}

function runsOn({ cells }: TableRow, columns: Column[]): boolean {
  return cells.every((cell, index) => !cell || (index > 0 && columns[index]?.holds === 'text'));
}

/**
 * The rows that are, or should have been, transactions. Balances, totals and notes are taken out,
 * a payee that runs on over several rows is joined, and a title marks the pending rows below it.
 */
export function bodyOf(
  rows: TableRow[],
  columns: Column[],
  titles: TableRow[],
  transactionLines: Set<number>,
): TableRow[] {
  const holding = (content: Column['holds']): Column[] =>
    columns.filter(({ holds }) => holds === content);
  const [dates, figures] = [holding('dates'), holding('figures')];
  const texts = holding('text').filter(({ role }) => role !== 'unused');
  const payees = texts.filter(({ role }) => isAmong([...PARTY_ROLES, 'description'], role));
  const hasHeader = columns.some(({ heading }) => heading);
  const summaryOf = remembered(summaryIn);
  const first = rows.findIndex(({ line }) => transactionLines.has(line));
  const last = rows.findLastIndex(({ line }) => transactionLines.has(line));

  const body: TableRow[] = [];
  let isPending = isPendingTitle(titles.at(-1));
  let isInSummary = false;
  let runningOn: TableRow | undefined;
  rows.forEach((row, index) => {
    const isTransaction = transactionLines.has(row.line);
    const hasDate =
      (isTransaction && index >= first + EDGE_ROWS && index <= last - EDGE_ROWS) ||
      dates.some((column) => readDate(cellOf(row, column)));
    const hasFigure =
      isTransaction || figures.some((column) => readAmountCell(cellOf(row, column)));
    // Beside a payee, "Balance" is a message and not what the row is.
    const named = payees.map((column) => cellOf(row, column));
    const telling = hasDate && named.some(Boolean) ? named : row.cells;
    const summary = telling.map(summaryOf).find(Boolean);
    const isInside = index >= first && index <= last;
    const above = runningOn;
    runningOn = undefined;

    if (summary === 'sure' || (!hasDate && (summary || isInSummary))) {
      isInSummary = index > last;
    } else if (hasDate || (hasFigure && (isInside || filledCount(row) > 2))) {
      if (!hasFigure && (filledCount(row) === 1 || (!hasHeader && index < first - 1))) return;
      const isTotal = summary && index === last && filledCount(row) <= 3;
      const fault = isTotal ? UNREAD.total : row.fault;
      runningOn = { line: row.line, cells: row.cells, isPending, fault };
      body.push(runningOn);
    } else if (above && row.line === (rows[index - 1]?.line ?? 0) + 1 && runsOn(row, columns)) {
      above.cells = columns.map((column) =>
        `${cellOf(above, column)}\n${cellOf(row, column)}`.trim().slice(0, LONGEST_CELL),
      );
      runningOn = above;
    } else if (filledCount(row) === 1 && !/\d[.,]\d/.test(row.cells.join(''))) {
      isPending = isPendingTitle(row);
    } else if (isInside || (hasFigure && texts.some((column) => cellOf(row, column)))) {
      body.push({ ...row, isPending });
    }
  });
  return body;
}
