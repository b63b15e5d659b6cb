import type { Money } from '@/types/values';
import { decimalsOf } from '../../currencies';
import { readAmountCell } from '../cells/amounts';
import { excerptOf } from '../cells/payee';
import { countOf } from '../lists';
import { UNREAD } from '../messages';
import { isFilled } from '../table/columns';
import { AMOUNT_ROLES, isAmong } from '../table/roles';
import { cellOf, type Column, type TableRow } from '../table/types';
import { amountColumnsOf, type AmountColumns } from './amountColumns';
import type { Context } from './context';
import { currencyReader } from './currency';
import { opposite, outColumnOf, signedDirections, type Directions } from './directions';
import { decimalMarkOf, type Figures } from './figures';

/** Positive for money out. */
export type RowMoney = (Money & { isCurrencyAssumed: boolean }) | { problem: string };

function directionsOf(
  context: Context,
  { layout: { shape, amounts }, others }: AmountColumns,
  sources: (Figures | undefined)[],
  leanings: Directions,
): Directions {
  const values = sources.map((source, index) => source?.values[index] ?? 0);
  if (shape === 'signed') {
    const written = sources.map((source, index) => source?.written[index]);
    return signedDirections(context, { values, written }, others, leanings);
  }
  const out = shape === 'split' ? amounts[0] : outColumnOf(context, amounts, others, leanings);
  const negative = amounts.filter(
    (one) => countOf(one.values, (value) => value < 0) > countOf(one.values, (value) => value > 0),
  );
  return sources.map((source, index) => {
    const direction = source === out ? 'out' : 'in';
    // A sign against the rest of its column is a reversal.
    const isReversal = source && (values[index] ?? 0) < 0 !== negative.includes(source);
    return isReversal ? opposite(direction) : direction;
  });
}

/** Quotes the cell that should have held the amount, if there is one. */
function whyNoAmount(row: TableRow, columns: Column[]): string {
  const cells = columns.map((column) => cellOf(row, column)).filter(isFilled);
  const unreadable = cells.find((cell) => {
    const amount = readAmountCell(cell);
    return !amount || amount.point !== 0;
  });
  if (unreadable) return UNREAD.badAmount(excerptOf(unreadable));
  return cells.length > 0 ? UNREAD.zero : UNREAD.noAmount;
}

/** The money of each of the table's rows. */
export function moneyOfRows(context: Context, leanings: Directions): RowMoney[] {
  const { rows, columns } = context.table;
  const found = amountColumnsOf(context);
  if (!found) {
    const headed = columns.filter(({ role }) => isAmong(AMOUNT_ROLES, role));
    return rows.map((row) => ({ problem: whyNoAmount(row, headed) }));
  }
  const { shape, amounts } = found.layout;
  const sources = rows.map((_, index) => amounts.find(({ values }) => values[index]));
  const directions = directionsOf(context, found, sources, leanings);

  const readers = new Map(
    amounts.map((figures) => [figures, currencyReader(context, figures.column)]),
  );
  const currencies = rows.map((row, index) => {
    const source = sources[index];
    return source && readers.get(source)?.(row, source.written[index]?.currencyMark);
  });
  const first = currencies.find((currency) => currency && 'code' in currency);
  const mark = decimalMarkOf(
    context,
    amounts,
    found.others,
    first && 'code' in first ? first.code : context.currency,
  );

  const amountColumns = amounts.map(({ column }) => column);
  // An unquoted decimal comma leaves the cents in a column past the last heading.
  const lastHeaded = columns.findLastIndex(({ heading }) => heading);
  const isTorn = (row: TableRow, { column }: Figures): boolean =>
    lastHeaded >= 0 &&
    Boolean(row.cells[lastHeaded + 1]) &&
    /^\d\d?$/.test(row.cells[column.index + 1] ?? '') &&
    !/[.,]\d\d?$/.test(cellOf(row, column));

  return rows.map((row, index): RowMoney => {
    const [source, currency, direction] = [sources[index], currencies[index], directions[index]];
    if (!source || !currency) return { problem: whyNoAmount(row, amountColumns) };
    if (isTorn(row, source)) return { problem: UNREAD.misaligned };
    if ('unknown' in currency) return { problem: UNREAD.badCurrency(excerptOf(currency.unknown)) };
    if (shape !== 'signed' && amounts[0]?.values[index] && amounts[1]?.values[index])
      return { problem: UNREAD.bothWays };
    if (!direction) return { problem: UNREAD.noDirection };
    const size = Math.round(
      Math.abs(source.written[index]?.[mark] ?? 0) * 10 ** decimalsOf(currency.code),
    );
    if (size === 0) return { problem: UNREAD.zero };
    return {
      amountMinor: direction === 'out' ? size : -size,
      currency: currency.code,
      isCurrencyAssumed: currency.isAssumed,
    };
  });
}
