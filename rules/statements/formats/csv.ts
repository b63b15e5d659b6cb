import Papa from 'papaparse';
import { LONGEST_CELL, STATEMENT_LIMITS } from '../limits';
import { REFUSALS, Refused } from '../messages';
import { looksLikeTransaction } from '../table/rowShapes';
import type { TableRow } from '../table/types';
import { addRow, countLineBreaks } from './rows';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LINES = 120;
const MOST_LINES_IN_A_ROW = 30;

/** A row as the format defines it, short of the quotes that are never closed. */
function wellQuotedRow(separator: string): RegExp {
  const inQuotes = '[^"\\n]*(?:""[^"\\n]*)*';
  const quoted = `"${inQuotes}(?:\\n${inQuotes}){0,${MOST_LINES_IN_A_ROW}}" *`;
  const cell = `(?:${quoted}|[^"\\n${separator}][^\\n${separator}]*|)`;
  return new RegExp(`${cell}(?:[${separator}]${cell})*(?=\\n|$)`, 'y');
}

/** Quotes each cell anew, taking a quote as the end of a cell only before a separator. */
function requoted(line: string, separator: string): string {
  if (line.split(separator).length > STATEMENT_LIMITS.columns) throw new Refused(REFUSALS.tooWide);
  const cell = new RegExp(
    `(^|[${separator}])(?:"(.{0,${LONGEST_CELL}}?)"(?=[${separator}]|$)|"?([^${separator}]*))`,
    'g',
  );
  return line.replace(
    cell,
    (_, before: string, quoted?: string, bare?: string) =>
      `${before}"${(quoted ?? bare ?? '').replace(/"+/g, '""')}"`,
  );
}

/**
 * Banks write a payee's quotes unescaped. A parser then takes the following lines for part of that
 * cell, so each such line is mended first. This also finds the line on which each row starts.
 */
function mendedRows(text: string, separator: string): { line: number; text: string }[] {
  const wellQuoted = wellQuotedRow(separator);
  const filled = new RegExp(`[^\\s"${separator}]`);
  const rows = [];
  for (let start = 0, line = 1; start < text.length; line += 1) {
    const lineEnd = text.indexOf('\n', start);
    const oneLine = text.slice(start, lineEnd < 0 ? undefined : lineEnd);
    if (oneLine.length > STATEMENT_LIMITS.lineLength) throw new Refused(REFUSALS.tooWide);
    if (rows.length > STATEMENT_LIMITS.filledLines) throw new Refused(REFUSALS.tooManyRows);
    wellQuoted.lastIndex = start;
    const whole = oneLine.includes('"') ? wellQuoted.exec(text)?.[0] : oneLine;
    const row = whole ?? oneLine;
    if (filled.test(row)) rows.push({ line, text: whole ?? requoted(oneLine, separator) });
    start += row.length + 1;
    line += countLineBreaks(row);
  }
  return rows;
}

function split(text: string, separator: string): TableRow[] {
  const mended = mendedRows(text.replaceAll(`${separator} "`, `${separator}"`), separator);
  const { data } = Papa.parse<string[]>(mended.map((row) => row.text).join('\n'), {
    delimiter: separator,
    newline: '\n',
  });
  const rows: TableRow[] = [];
  mended.forEach(({ line }, index) => addRow(rows, line, data[index] ?? []));
  return rows;
}

/** The one that gives most transactions. Titles and decimal commas mislead a count of cells. */
function separatorOf(text: string): string {
  const sample = text.trimStart().split('\n', SAMPLE_LINES).join('\n');
  const used = SEPARATORS.filter((separator) => sample.includes(separator));
  const scores = used.map((separator) => {
    const rows = split(sample, separator);
    const cells = rows.reduce((sum, row) => sum + row.cells.length, 0);
    return rows.filter(looksLikeTransaction).length + cells / (sample.length + 1);
  });
  return used[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** A spreadsheet that expected another separator saves each whole line as one cell. */
export function withPackedLinesSplit(rows: TableRow[]): TableRow[] {
  if (rows.slice(0, SAMPLE_LINES).some(looksLikeTransaction)) return rows;
  const packed = rows.filter(({ cells }) => cells.findLastIndex(Boolean) === 0);
  if (packed.length <= rows.length * 0.9) return rows;
  const text = rows.map(({ cells }) => cells.join(' ').trim().replaceAll('\n', ' ')).join('\n');
  return split(text, separatorOf(text)).map(({ line, cells }) => ({
    line: rows[line - 1]?.line ?? line,
    cells,
  }));
}

export function csvRows(text: string): TableRow[] {
  return withPackedLinesSplit(split(text, separatorOf(text)));
}
