import { readAmountCell } from '../cells/amounts';
import { readDate } from '../cells/dates';
import { countOf } from '../lists';
import { AMOUNT_ROLES, DATE_ROLES, isAmong, roleOf } from './roles';
import type { TableRow } from './types';

const FIGURE = /^[\s!-/£¥€]{0,2}\d[\s!-@£¥€]*$|\d[.,]\d\d/;

export function filledCount({ cells }: TableRow): number {
  return countOf(cells, Boolean);
}

export function looksLikeTransaction({ cells }: TableRow): boolean {
  const dated = cells.findIndex(readDate);
  return (
    dated >= 0 && cells.findLastIndex((cell, index) => index !== dated && readAmountCell(cell)) >= 0
  );
}

export function hasOnlyWords({ cells }: TableRow): boolean {
  return !cells.some((cell) => FIGURE.test(cell) || readDate(cell));
}

export function looksLikeHeader({ cells }: TableRow): boolean {
  const roles = cells.map(roleOf);
  const hasDate = roles.some((role) => isAmong(DATE_ROLES, role) || role === 'time');
  const hasAmount = roles.some((role) => isAmong(AMOUNT_ROLES, role));
  return hasDate && hasAmount;
}
