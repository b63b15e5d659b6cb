import { isCurrency } from '../../currencies';
import { currenciesOf, isGarbledSign, readAmountCell } from '../cells/amounts';
import { readDate, readTime } from '../cells/dates';
import { commonestOf, sampleOf, shareOf } from '../lists';
import { AMOUNT_ROLES, DATE_ROLES, isAmong, roleOf, TEXT_ROLES, type Role } from './roles';
import type { Column, TableRow } from './types';

const SAMPLE_SIZE = 150;

/** Banks fill a cell that has no value with a dash or the like. */
export function isFilled(cell: string): boolean {
  return cell.length > 4 || !/^(?:[-–—.*/ ]*|n\/?a|null|none)$/i.test(cell);
}

const hasWord = (cell: string): boolean => /[a-z]{4}/i.test(cell);

function holdsFigures(sample: string[], enough: number): boolean {
  const amounts = sample.map(readAmountCell);
  if (shareOf(amounts, Boolean) < enough) return false;
  const mark = commonestOf(amounts.filter(Boolean).map((amount) => amount?.currencyMark));
  return !mark || isGarbledSign(mark) || currenciesOf(mark, 'USD').length > 0;
}

function contentOf(sample: string[], role: Role | undefined): Column['holds'] {
  if (sample.length === 0) return 'nothing';
  // A heading makes up for more bad cells.
  if (isAmong([...AMOUNT_ROLES, 'balance'], role) && holdsFigures(sample, 0.5)) return 'figures';
  if (shareOf(sample, readDate) >= (isAmong(DATE_ROLES, role) ? 0.3 : 0.8)) return 'dates';
  const isTime = (cell: string): unknown =>
    (role === 'time' || /^\d\d?:/.test(cell)) && readTime(cell);
  if (shareOf(sample, isTime) >= 0.8) return 'times';
  if (holdsFigures(sample, 0.8)) return 'figures';
  const isHeadedCurrency = role === 'currency' || role === 'originalCurrency';
  const isCode = (cell: string): boolean =>
    isCurrency(cell) || (isHeadedCurrency && cell.length <= 20);
  return shareOf(sample, isCode) >= 0.8 ? 'currencies' : 'text';
}

export function columnsOf(headings: string[], transactions: TableRow[]): Column[] {
  const width = transactions.reduce(
    (most, row) => Math.max(most, row.cells.length),
    headings.length,
  );
  const roles = headings.map(roleOf);
  const hasDateHeading = roles.some((role) => isAmong(DATE_ROLES, role));
  return Array.from({ length: width }, (_, index) => {
    const cells = transactions.map((row) => row.cells[index] ?? '').filter(isFilled);
    const heading = headings[index] ?? '';
    const said = roles[index];
    const sample = sampleOf(cells, SAMPLE_SIZE);
    // "Rent 1 May 2026" reads as a date, and "Payee data" as a date's heading.
    const isPayee = hasDateHeading && isAmong(TEXT_ROLES, said) && sample.some(hasWord);
    const holds = isPayee ? 'text' : contentOf(sample, said);
    const role =
      holds === 'text' &&
      isAmong(['date', 'out', 'in'], said) &&
      !sample.every((cell) => /^\W*\d/.test(cell))
        ? undefined
        : said;
    return { index, heading, role, holds, sample, filled: cells.length / transactions.length };
  });
}

export function varietyOf({ sample }: Column): number {
  return new Set(sample).size;
}
