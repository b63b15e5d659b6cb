import { decimalsOf } from '../../currencies';
import { readAmountCell, type WrittenAmount } from '../cells/amounts';
import { commonestOf, countOf } from '../lists';
import { cellOf, type Column } from '../table/types';
import type { DecimalMarkName } from '../types';
import { ask, type Context } from './context';

/** A column that may hold money, with an entry for each of the table's rows. */
export interface Figures {
  column: Column;
  written: (WrittenAmount | undefined)[];
  /** Signed as written, and 0 where there is none. */
  values: number[];
}

/** How each row moved the balance, where the balances around it agree with its amount. */
export type BalanceSteps = (number | undefined)[];

export function figuresOf({ table }: Context, column: Column): Figures {
  const written = table.rows.map((row) => readAmountCell(cellOf(row, column)));
  // Until the decimal mark is settled, "1,200" and "1.200" are both whole.
  const values = written.map((one) =>
    !one ? 0 : Math.abs(one.point) > Math.abs(one.comma) ? one.point : one.comma,
  );
  return { column, written, values };
}

/** Only matters to the likes of "1,200". Any other figure in the file that shows its mark decides. */
export function decimalMarkOf(
  context: Context,
  amounts: Figures[],
  others: Figures[],
  currency: string,
): DecimalMarkName {
  const unsure = amounts
    .map(({ written }) => written.find((one) => one && one.point !== one.comma))
    .find(Boolean);
  if (!unsure) return 'point';
  const [proven] = [amounts, others].flatMap(
    (group) =>
      commonestOf(group.flatMap(({ written }) => written.flatMap((one) => one?.proves ?? []))) ??
      [],
  );
  if (proven) return proven;

  const [asWhole, asDecimals] =
    Math.abs(unsure.point) > Math.abs(unsure.comma)
      ? (['point', 'comma'] as const)
      : (['comma', 'point'] as const);
  if (decimalsOf(currency) === 0) return asWhole;
  return ask(context, {
    about: 'decimalMark',
    options: [{ value: 'point' }, { value: 'comma' }],
    proposed: decimalsOf(currency) === 3 ? asDecimals : asWhole,
  });
}

/** Undefined unless `balance` runs along with `amounts`, whether oldest or newest comes first. */
export function balanceSteps(amounts: number[], balance: Figures): BalanceSteps | undefined {
  const filled = balance.written.flatMap((one, index) => (one ? index : []));
  const stepsFrom = (offset: number): BalanceSteps => {
    const steps: BalanceSteps = amounts.map(() => undefined);
    filled.forEach((index, at) => {
      const step =
        (balance.values[index] ?? NaN) - (balance.values[filled[at + offset] ?? -1] ?? NaN);
      if (step && Math.abs(Math.abs(step) - Math.abs(amounts[index] ?? 0)) < 0.0005)
        steps[index] = step;
    });
    return steps;
  };
  const [oldestFirst, newestFirst] = [stepsFrom(-1), stepsFrom(1)];
  const steps =
    countOf(oldestFirst, Boolean) >= countOf(newestFirst, Boolean) ? oldestFirst : newestFirst;
  return countOf(steps, Boolean) >= Math.max(1, (filled.length - 1) * 0.5) ? steps : undefined;
}
