import type { Direction } from '../cells/amounts';
import { countOf } from '../lists';
import type { Table } from '../table/types';
import type { OutSign } from '../types';
import { ask, type Context } from './context';

function isAccount({ columns }: Table): boolean {
  return columns.some(
    ({ role, heading }) => role === 'balance' || role === 'valueDate' || /iban/i.test(heading),
  );
}

/** How many more positive than negative amounts make a table read as a card's. */
function leadNeeded(table: Table, negatives: number): number {
  const isCard = table.columns.some(
    ({ role, heading }) => role === 'merchant' || /card/i.test(heading),
  );
  if (isAccount(table)) return isCard && negatives === 0 ? 0 : 3 * negatives + 4;
  return isCard ? 0 : negatives;
}

/**
 * Accounts write money out as negative, and many cards as positive. Each row whose words suggest a
 * direction has a vote, and the user is asked unless the votes and the counts leave no doubt.
 */
export function outSignOf(
  context: Context,
  values: number[],
  leanings: (Direction | undefined)[],
): OutSign {
  const { table } = context;
  const negatives = countOf(values, (value) => value < 0);
  const positives = countOf(values, (value) => value > 0);
  const votesFor = (sign: number): number =>
    countOf(
      values,
      (value, index) => value && leanings[index] === (value * sign > 0 ? 'out' : 'in'),
    );
  const [forNegative, forPositive] = [votesFor(-1), votesFor(1)];

  // With no sign anywhere, a vote speaks only for its own row.
  const votesNeeded = negatives === 0 ? Math.max(1, positives / 2) : 1;
  const wins = (votes: number, against: number): boolean =>
    votes > 2 * against && votes >= votesNeeded;
  const isMostlyNegative = negatives > positives * (isAccount(table) ? 1 : 2) || table.isOfx;
  if (wins(forNegative, forPositive) && (positives <= 2 * negatives + 2 || forNegative >= 3)) {
    return 'negative';
  }
  if (isMostlyNegative && forNegative >= forPositive) return 'negative';
  const isPlainlyCard = positives >= 2 * negatives || forPositive >= 3;
  if (wins(forPositive, forNegative) && isPlainlyCard && !table.isOfx) return 'positive';

  const lead = positives - negatives;
  const isPositive =
    forPositive > forNegative
      ? Math.max(positives, forPositive) * 3 >= negatives
      : lead > leadNeeded(table, negatives) + 8 * (forNegative - forPositive);
  return ask(context, {
    about: 'outSign',
    options: [{ value: 'negative' }, { value: 'positive' }],
    proposed: isPositive ? 'positive' : 'negative',
  });
}
