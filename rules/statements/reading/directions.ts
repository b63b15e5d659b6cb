import { remembered } from '../../remembered';
import type { Direction } from '../cells/amounts';
import { bestOf, countOf, shareOf } from '../lists';
import { varietyOf } from '../table/columns';
import { isAmong, TEXT_ROLES } from '../table/roles';
import { cellOf, type Column } from '../table/types';
import { MARKERS } from '../words/kinds';
import { wordsOf } from '../words/list';
import { askColumn, type Context } from './context';
import { balanceSteps, type BalanceSteps, type Figures } from './figures';
import { outSignOf } from './outSign';

/** One for each of the table's rows. */
export type Directions = (Direction | undefined)[];

export const opposite = (direction: Direction): Direction => (direction === 'out' ? 'in' : 'out');

function markerOf(cell: string): Direction | undefined {
  if (cell === '-' || cell === '+') return cell === '-' ? 'out' : 'in';
  if (cell.length > 20 || /\d/.test(cell)) return undefined;
  const words = wordsOf(cell);
  return MARKERS.out.test(words) ? 'out' : MARKERS.in.test(words) ? 'in' : undefined;
}

/** What a column of "Debit" and "Credit", or the like, says of each row. */
function markersOf({ table: { columns, rows } }: Context): Directions | undefined {
  const read = remembered(markerOf);
  const shareMarked = ({ sample }: Column): number => shareOf(sample, read);
  const column = bestOf(
    columns
      .filter(
        ({ holds, role }) =>
          holds === 'text' && !isAmong(['status', 'category', ...TEXT_ROLES], role),
      )
      // A letter on its own is a marker only if every other letter in its column is one too.
      .filter(
        (one) => shareMarked(one) >= (one.sample.every((cell) => cell.length <= 2) ? 1 : 0.5),
      ),
    shareMarked,
  );
  if (!column) return undefined;
  const meansDeposit = column.sample.includes('W');
  return rows.map((row) =>
    meansDeposit && cellOf(row, column) === 'D' ? 'in' : read(cellOf(row, column)),
  );
}

function stepsOf(values: number[], others: Figures[]): BalanceSteps | undefined {
  return others.map((other) => balanceSteps(values, other)).find(Boolean);
}

/** A column of two values, in any language, that agrees with every direction already known. */
function learntMarkers({ table }: Context, known: Directions): Directions | undefined {
  if (!known.includes('out') || !known.includes('in')) return undefined;
  return table.columns
    .filter((column) => column.holds === 'text' && varietyOf(column) === 2)
    .filter(({ role }) => !isAmong(TEXT_ROLES, role))
    .map((column) => {
      const cells = table.rows.map((row) => cellOf(row, column));
      const meanings = new Map(
        cells.flatMap((cell, index) => (known[index] ? [[cell, known[index]]] : [])),
      );
      return cells.map((cell) => meanings.get(cell));
    })
    .find((guesses) => known.every((one, index) => !one || one === guesses[index]));
}

/** Unsigned amounts take the sign of their step in the balance. NaN where nothing tells. */
function signedByBalance(context: Context, values: number[], steps: BalanceSteps): number[] {
  const stepped: Directions = steps.map((step) => (step ? (step < 0 ? 'out' : 'in') : undefined));
  // The oldest row has no balance before it.
  const directions = learntMarkers(context, stepped) ?? stepped;
  return values.map((value, index) => {
    const direction = directions[index];
    return direction ? (direction === 'out' ? -value : value) : NaN;
  });
}

/** For amounts that share a column. Markers decide, then a running balance, then signs. */
export function signedDirections(
  context: Context,
  { values, written }: Omit<Figures, 'column'>,
  others: Figures[],
  leanings: Directions,
): Directions {
  const inCells = written.map((one) => one?.direction);
  const negatives = countOf(values, (value) => value < 0);
  const markers = inCells.some(Boolean)
    ? inCells
    : (markersOf(context) ?? (negatives === 0 ? learntMarkers(context, leanings) : undefined));
  const marksPositive = (direction: Direction): boolean =>
    values.some((value, index) => value > 0 && markers?.[index] === direction);
  const marksBothWays = marksPositive('out') && marksPositive('in');

  if (markers && (negatives === 0 || (marksBothWays && negatives < values.length / 5))) {
    const unmarked = marksPositive('in') || markers !== inCells ? 'out' : 'in';
    return values.map((value, index) => {
      const direction = markers[index] ?? leanings[index] ?? unmarked;
      return value < 0 ? opposite(direction) : direction;
    });
  }

  const plusCount = countOf(written, (one) => one?.hasPlus);
  if (negatives === 0 && plusCount > 0) return written.map((one) => (one?.hasPlus ? 'in' : 'out'));

  const steps = negatives === 0 ? stepsOf(values, others) : undefined;
  const falls = steps?.some((step) => step && step < 0);
  const signed = steps && falls ? signedByBalance(context, values, steps) : values;
  const votes = leanings.map(
    (leaning, index) => markers?.[index] ?? leaning ?? (written[index]?.hasPlus ? 'in' : undefined),
  );
  const isOutNegative = outSignOf(context, signed, votes) === 'negative';
  const onlyFalls = falls && !signed.some((value) => value > 0);
  return signed.map((value, index) => {
    if (Number.isNaN(value)) return leanings[index] ?? (onlyFalls ? 'out' : undefined);
    // With no sign anywhere, a salary or a refund is told only by its words.
    if (negatives === 0 && !falls && !isOutNegative) return leanings[index] ?? 'out';
    return value < 0 === isOutNegative ? 'out' : 'in';
  });
}

/** Of two columns without headings, the one for money out. */
export function outColumnOf(
  context: Context,
  pair: Figures[],
  others: Figures[],
  leanings: Directions,
): Figures | undefined {
  const [first, second] = pair;
  if (!first || !second) return first;
  const steps = stepsOf(
    first.values.map((value, index) => value || (second.values[index] ?? 0)),
    others,
  );
  const signs: ((value: number, index: number) => number)[] = [
    (value) => Number(value < 0),
    (_, index) => -Math.sign(steps?.[index] ?? 0),
    (_, index) => (leanings[index] ? (leanings[index] === 'out' ? 1 : -1) : 0),
    () => 1,
  ];
  const votesForFirst = signs.reduce((votes, sign) => {
    const [a = 0, b = 0] = pair.map(({ values }) =>
      values.reduce((sum, value, index) => sum + (value && sign(value, index)), 0),
    );
    return votes + Math.sign(a - b);
  }, 0);
  const likelier = votesForFirst >= 0 ? first : second;
  if (Math.abs(votesForFirst) >= 2) return likelier;
  const answer = askColumn(context, 'outColumn', [first.column, second.column], likelier.column);
  return answer === first.column ? first : second;
}
