import { LONGEST_CELL, STATEMENT_LIMITS } from '../limits';
import { REFUSALS, Refused } from '../messages';
import type { TableRow } from '../table/types';

/** Banks write `="0042"` or `'0042` to stop a spreadsheet from reading a cell as a number. */
const KEPT_AS_TEXT = /^(?:="(.*)"|'(.*)'|'([\d+-].*))$/;

function tidy(cell: string): string {
  const text = cell.trim().slice(0, LONGEST_CELL);
  return text[0] === '=' || text[0] === "'" ? text.replace(KEPT_AS_TEXT, '$1$2$3').trim() : text;
}

/** Adds a row unless it is empty, and stops a file as soon as it is past a limit. */
export function addRow(rows: TableRow[], line: number, written: string[]): void {
  const cells = written.map(tidy);
  const width = cells.findLastIndex(Boolean) + 1;
  if (width === 0) return;
  if (width > STATEMENT_LIMITS.columns) throw new Refused(REFUSALS.tooWide);
  if (rows.length >= STATEMENT_LIMITS.filledLines) throw new Refused(REFUSALS.tooManyRows);
  cells.length = Math.min(cells.length, STATEMENT_LIMITS.columns);
  rows.push({ line, cells });
}

export function countLineBreaks(text: string): number {
  let count = 0;
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) count += 1;
  return count;
}
