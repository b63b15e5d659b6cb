import { readAmountCell } from '../cells/amounts';
import { readDate } from '../cells/dates';
import { remembering } from '../lists';
import { UNREAD } from '../messages';
import { wordsOf } from '../words/list';
import { PENDING, PERHAPS_SUMMARY, SUMMARY } from '../words/rows';
import { filledCount } from './rowShapes';
import { cellOf, type Column, type TableRow } from './types';

const LONGEST_TITLE = 40;

function isPendingTitle(row: TableRow | undefined): boolean {
  const text = row?.cells.join('') ?? '';
  return (
    row !== undefined &&
    filledCount(row) === 1 &&
    text.length <= LONGEST_TITLE &&
    PENDING.test(wordsOf(text))
  );
}

/**
 * The rows that are, or should have been, transactions. Balances, totals and notes are taken out,
 * a payee that runs on over several rows is joined, and a title marks the pending rows below it.
 */
export function bodyOf(
  rows: TableRow[],
  columns: Column[],
  titles: TableRow[],
  transactions: Set<number>,
): TableRow[] {
  const holding = (content: Column['holds']): Column[] =>
    columns.filter(({ holds }) => holds === content);
  const [dates, figures] = [holding('dates'), holding('figures')];
  const texts = holding('text').filter(
    ({ role }) => role !== 'memo' && role !== 'category' && role !== 'unused',
  );
  const summaryIn = remembering((cell) => {
    const words = wordsOf(cell);
    return SUMMARY.test(words)
      ? 'sure'
      : PERHAPS_SUMMARY.test(words) && !/\d/.test(cell)
        ? 'perhaps'
        : undefined;
  });
  const first = rows.findIndex(({ line }) => transactions.has(line));
  const last = rows.findLastIndex(({ line }) => transactions.has(line));

  const body: TableRow[] = [];
  let isPending = isPendingTitle(titles.at(-1));
  let runningOn: TableRow | undefined;
  rows.forEach((row, index) => {
    const isTransaction = transactions.has(row.line);
    const hasDate =
      (isTransaction && index > first + 2 && index < last - 2) ||
      dates.some((column) => readDate(cellOf(row, column)));
    const hasFigure =
      isTransaction || figures.some((column) => readAmountCell(cellOf(row, column)));
    const named = texts.map((column) => cellOf(row, column));
    const summary = (hasDate && named.some(Boolean) ? named : row.cells)
      .map(summaryIn)
      .find(Boolean);
    const isInside = index >= first && index <= last;
    const above = runningOn;
    runningOn = undefined;

    if (summary === 'sure' || (summary && !hasDate)) return;
    if (hasDate || (hasFigure && (isInside || filledCount(row) > 2))) {
      const isTotal = summary && index === last && filledCount(row) <= 3;
      if (!hasFigure && (filledCount(row) === 1 || index < first - 1)) return;
      runningOn = { ...row, isPending, fault: isTotal ? UNREAD.total : row.fault };
      body.push(runningOn);
    } else if (above && row.line === (rows[index - 1]?.line ?? 0) + 1 && runsOn(row, columns)) {
      above.cells = columns.map((column) =>
        `${cellOf(above, column)}\n${cellOf(row, column)}`.trim().slice(0, 500),
      );
      runningOn = above;
    } else if (filledCount(row) === 1 && !/\d[.,]\d/.test(row.cells.join(''))) {
      isPending = isPendingTitle(row);
    } else if (isInside || (hasFigure && named.some(Boolean))) {
      body.push({ ...row, isPending });
    }
  });
  return body;
}

function runsOn({ cells }: TableRow, columns: Column[]): boolean {
  return cells.every((cell, index) => !cell || (index > 0 && columns[index]?.holds === 'text'));
}
