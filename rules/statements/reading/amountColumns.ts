import { bestOf, shareOf } from '../lists';
import { varietyOf } from '../table/columns';
import { AMOUNT_ROLES, headingWords, isAmong, type Role } from '../table/roles';
import type { Column } from '../table/types';
import { BILLED } from '../words/headings';
import { askColumn, type Context } from './context';
import { currencyColumnOf, currencyInHeading } from './currency';
import { balanceSteps, figuresOf, type Figures } from './figures';

/** Where a table keeps its amounts. */
export type Layout =
  /** One column for both directions, or one such column for each currency. */
  | { shape: 'signed'; amounts: Figures[] }
  /** Money out, then money in if it has a column. Without headings, which is which is still open. */
  | { shape: 'split' | 'splitUnheaded'; amounts: Figures[] };

export interface AmountColumns {
  layout: Layout;
  /** The table's other figures, any of which may be its balance. */
  others: Figures[];
}

const neverMeet = (a: Figures, b: Figures): boolean =>
  a !== b && shareOf(a.values, (value, index) => value && b.values[index]) <= 0.05;

const differ = (a: Figures, b: Figures): boolean =>
  a.values.some(
    (value, index) => value && b.values[index] && Math.abs(value) !== Math.abs(b.values[index]),
  );

const isSigned = ({ values }: Figures): boolean => values.some((value) => value < 0);

const looksLikeMoney = ({ column }: Figures): boolean =>
  column.sample.some((cell) => /[^\d０-９]/.test(cell));

/** Account, cheque and row numbers: padded, long and of one length, fixed, or counting up. */
function looksLikeNumbering(column: Column): boolean {
  const { sample } = column;
  if (!sample.every((cell) => /^[\d０-９]+$/.test(cell))) return false;
  const [first = ''] = sample;
  return (
    sample.some((cell) => /^0\d/.test(cell)) ||
    sample.every((cell) => cell.length >= 7 && cell.length === first.length) ||
    (sample.length > (first.length > 1 ? 2 : 1) && varietyOf(column) === 1) ||
    (sample.length > 2 &&
      sample.every((cell, index) => Math.abs(Number(cell) - Number(first)) === index))
  );
}

function askAmong(context: Context, rivals: Figures[], proposed: Figures): Figures {
  if (!rivals.some((rival) => differ(rival, proposed))) return proposed;
  const answer = askColumn(
    context,
    'amountColumn',
    rivals.map(({ column }) => column),
    proposed.column,
  );
  return rivals.find(({ column }) => column === answer) ?? proposed;
}

function movesABalance(amounts: Figures[], all: Figures[]): boolean {
  const [first, second] = amounts;
  const values = first?.values.map((value, index) => value || (second?.values[index] ?? 0)) ?? [];
  return all.some((other) => !amounts.includes(other) && balanceSteps(values, other));
}

/** Of several columns headed alike, the one in the account's own currency. */
function billedAmong(context: Context, rivals: Figures[], all: Figures[]): Figures | undefined {
  if (rivals.length < 2) return rivals[0];
  const scores = new Map(
    rivals.map((figures) => {
      const { column } = figures;
      const named = currencyInHeading(column.heading, context.currency);
      const currencies = currencyColumnOf(context.table, column);
      const signs: [unknown, number][] = [
        [column.filled > 0.9, 8],
        [movesABalance([figures], all), 4],
        [BILLED.test(headingWords(column.heading)), 2],
        [named, 1],
        [named === context.currency, 2],
        [!currencies || varietyOf(currencies) === 1, 1],
      ];
      return [figures, signs.reduce((sum, [holds, worth]) => sum + (holds ? worth : 0), 0)];
    }),
  );
  const scoreOf = (figures: Figures): number => scores.get(figures) ?? 0;
  const best = bestOf(rivals, (figures) => scoreOf(figures) + figures.column.filled / 2);
  const close = rivals.filter((figures) => best && scoreOf(best) - scoreOf(figures) <= 1);
  return best && askAmong(context, close, best);
}

function byHeadings(context: Context, all: Figures[]): Layout | undefined {
  const headed = (role: Role | undefined): Figures[] =>
    all.filter(({ column }) => column.role === role);
  const signed = headed('amount');
  const moneyOut = billedAmong(context, headed('out'), all);
  const moneyIn = billedAmong(context, headed('in'), all);
  const partnerOf = (one: Figures | undefined): Figures | undefined =>
    one &&
    [...signed, ...headed(undefined)].find(
      (other) => Math.abs(other.column.index - one.column.index) === 1 && neverMeet(one, other),
    );
  const [out, into] = [moneyOut ?? partnerOf(moneyIn), moneyIn ?? partnerOf(moneyOut)];
  const splitShare = (out?.column.filled ?? 0) + (into?.column.filled ?? 0);
  if (
    out &&
    (signed.length === 0 ? splitShare > 0 : signed.length === 1 && into && splitShare > 0.9)
  ) {
    return { shape: 'split', amounts: into ? [out, into] : [out] };
  }

  const amount = billedAmong(context, signed.length > 0 ? signed : headed('perhapsAmount'), all);
  if (!amount) return undefined;
  return {
    shape: 'signed',
    amounts: [
      amount,
      ...signed.filter((other) => neverMeet(amount, other) && !differ(amount, other)),
    ],
  };
}

function byContent(context: Context, all: Figures[]): Layout | undefined {
  const open = all.filter(({ column }) => column.role !== 'balance' && column.holds === 'figures');
  const covers = (group: Figures[]): boolean =>
    group.reduce((sum, { column }) => sum + column.filled, 0) >= 0.8;
  const pairs = open
    .flatMap((first, at) =>
      open
        .slice(at + 1, at + 2)
        .filter((second) => neverMeet(first, second))
        .map((second) => [first, second]),
    )
    .filter((pair) => covers(pair) && pair.every(({ values }) => values.some(Boolean)));
  const likelihood = (one: Figures): number => Number(isSigned(one)) + Number(looksLikeMoney(one));
  const singles = open
    .filter((one) => covers([one]) && one.values.some(Boolean))
    .sort((a, b) => likelihood(b) - likelihood(a));

  const proven = [...pairs, ...singles.map((one) => [one])].find((group) =>
    movesABalance(group, all),
  );
  const amounts = proven ?? pairs[0];
  if (amounts) return { shape: amounts.length > 1 ? 'splitUnheaded' : 'signed', amounts };

  const [likeliest] = singles;
  if (!likeliest) return undefined;
  const rivals = isSigned(likeliest) ? singles.filter(looksLikeMoney) : singles;
  return { shape: 'signed', amounts: [askAmong(context, rivals, likeliest)] };
}

/** The last resort is a column of money whose heading was taken for something else. */
function despiteHeadings(context: Context): Layout | undefined {
  const columns = context.table.columns.filter(
    ({ holds, role, sample }) =>
      holds === 'figures' && role !== 'balance' && sample.some((cell) => /\d[.,]\d/.test(cell)),
  );
  const fullest = bestOf(columns, ({ filled }) => filled);
  if (!fullest) return undefined;
  const column = askColumn(context, 'amountColumn', columns, fullest);
  return { shape: 'signed', amounts: [figuresOf(context, column)] };
}

/** No statement has more columns of money, and comparing them all with each other is costly. */
const MOST_COMPARED = 12;

export function amountColumnsOf(context: Context): AmountColumns | undefined {
  const { columns } = context.table;
  const headed = columns.filter(({ index, role, holds }) =>
    holds === 'nothing'
      ? role === 'out' || role === 'in' || (!role && columns[index + 1]?.role === 'in')
      : holds === 'figures' && isAmong([...AMOUNT_ROLES, 'balance'], role),
  );
  const unheaded = columns.filter(
    (column) => !column.role && column.holds === 'figures' && !looksLikeNumbering(column),
  );
  const all = [...headed, ...unheaded]
    .slice(0, MOST_COMPARED)
    .sort((a, b) => a.index - b.index)
    .map((column) => figuresOf(context, column));
  const layout = byHeadings(context, all) ?? byContent(context, all) ?? despiteHeadings(context);
  return layout && { layout, others: all.filter((figures) => !layout.amounts.includes(figures)) };
}
