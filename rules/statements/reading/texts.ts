import type { Direction } from '../cells/amounts';
import { remembering } from '../lists';
import { isFilled, varietyOf } from '../table/columns';
import { isAmong, TEXT_ROLES } from '../table/roles';
import { cellOf, type Column, type TableRow } from '../table/types';
import { wordsOf } from '../words/list';
import { askColumn, type Context } from './context';
import {
  namelessSense,
  strongestSense,
  usualDirection,
  wordingOf,
  type Sense,
  type Wording,
} from './kinds';

export interface RowText {
  /** The cell that best names who was paid. Empty when the row has no words. */
  payee: string;
  /** Who sent the money, where a column says so. */
  payer: string;
  /** All that the bank wrote about the row. */
  whole: string;
  sense: Sense | undefined;
  /** The way that its words suggest the money went. */
  leaning: Direction | undefined;
}

/** How much a column tells rows apart by words, as payees do and types and references do not. */
function wordiness({ sample, filled }: Column): number {
  const texts = new Set(sample.map((cell) => wordsOf(cell.replace(/\S*\d\S*/g, '')).trim()));
  return (
    ([...texts].reduce((sum, text) => sum + Math.min(text.length, 40), 0) / sample.length) * filled
  );
}

/** The columns that may name the payee, best first. */
function payeeColumns(context: Context, namesSomeone: (cell: string) => boolean): Column[] {
  const texts = context.table.columns.filter(({ holds }) => holds === 'text');
  const headed = TEXT_ROLES.flatMap((role) => texts.filter((column) => column.role === role));
  const unheaded = texts
    .filter(({ role, sample }) => !role && sample.some(namesSomeone))
    .sort((a, b) => wordiness(b) - wordiness(a));

  // A bare "Name" is the account holder's if it never changes, or if the payee has a column too.
  const parties = context.table.columns.filter(({ role }) => role === 'payee');
  const isHolder = (column: Column): boolean => {
    const isFixed = varietyOf(column) === 1 && column.filled === 1 && column.sample.length > 2;
    return column.role === 'name'
      ? isFixed || parties.length > 0
      : column.role === 'payee' && isFixed && parties.length > 1;
  };
  const named = headed.filter((column) => column.role !== 'memo' && !isHolder(column));
  const memos = headed.filter(({ role }) => role === 'memo');
  const ranked = [
    ...named,
    ...(named.length > 0
      ? [...memos, ...unheaded]
      : [...unheaded, ...memos].sort((a, b) => wordiness(b) - wordiness(a))),
    ...headed.filter(isHolder),
  ];

  const [best] = ranked;
  const rivals =
    best && unheaded.includes(best)
      ? unheaded.filter((column) => wordiness(column) >= wordiness(best) * 0.6)
      : [];
  if (!best || rivals.length < 2) return ranked;
  return [...new Set([askColumn(context, 'textColumn', rivals, best), ...ranked])];
}

export function textReader(context: Context): (row: TableRow) => RowText {
  const { columns } = context.table;
  const ofWords = remembering((words) => wordingOf(words, false));
  const ofText = remembering((cell) =>
    ofWords(wordsOf(cell.replace(/[a-z]*\d+[a-z]+\d\w*|^[A-Z]{2}\d\d[\dA-Z ]{11,}\d$/gi, ' '))),
  );
  const ofLabel = remembering((cell) => wordingOf(wordsOf(cell), true));

  const payees = payeeColumns(context, (cell) => ofText(cell).namesSomeone);
  const types = columns
    .filter(({ role, holds }) => holds === 'text' && (role === 'type' || !role))
    .filter((column) => !payees.includes(column));
  const categories = columns.filter(({ role, holds }) => holds === 'text' && role === 'category');
  const payerColumn = columns.find(({ role, holds }) => role === 'payer' && holds === 'text');

  return (row) => {
    const cells = payees.map((column) => cellOf(row, column));
    const namedAt = cells.findIndex((cell) => isFilled(cell) && ofText(cell).namesSomeone);
    const labels = types.map((column) => cellOf(row, column));
    const wordings: Wording[] = labels.map(ofLabel);
    // "Fees" is the bank's word on a row, but "School fees" is what was bought.
    for (const column of categories) wordings.push(ofText(cellOf(row, column)));
    cells.forEach((cell, at) => {
      // What people write in a memo says nothing sure about the kind of payment.
      const isBanks =
        at <= namedAt || !isAmong(['memo'], payees[at]?.role) || !ofText(cell).namesSomeone;
      if (cell && isBanks) wordings.push(ofText(cell));
    });

    const whole = cells.concat(labels).join('; ');
    const sense =
      strongestSense(wordings) ?? (namedAt < 0 ? namelessSense(wordsOf(whole)) : undefined);
    const payer = cellOf(row, payerColumn);
    return {
      payee: cells[namedAt] ?? cells.concat(labels).find(isFilled) ?? '',
      payer: ofText(payer).namesSomeone ? payer : '',
      whole,
      sense,
      leaning: usualDirection(sense) ?? wordings.find(({ direction }) => direction)?.direction,
    };
  };
}
