import { remembered } from '../../remembered';
import type { Direction } from '../cells/amounts';
import { labelledName } from '../cells/payee';
import { isFilled } from '../table/columns';
import { isAmong, PARTY_ROLES, type Role } from '../table/roles';
import { cellOf, type Column, type TableRow } from '../table/types';
import { wordsOf } from '../words/list';
import { CANCELLED, PENDING } from '../words/rows';
import type { Context } from './context';
import {
  codedSense,
  namelessSense,
  payeeSense,
  strongestSense,
  usualDirection,
  wordingOf,
  type Sense,
  type Wording,
} from './kinds';
import { holdsCodes, payeeColumns } from './payeeColumns';

export interface RowText {
  /** The text that best names who was paid. Empty when the row has no words. */
  payee: string;
  /** The payee's folded words, less the bank's own. */
  name: string;
  /** Who sent the money, where a column says so. */
  payer: string;
  /** All that the bank wrote about the row. */
  whole: string;
  category: string;
  status: 'pending' | 'cancelled' | undefined;
  sense: Sense | undefined;
  /** The way that its words suggest the money went. */
  leaning: Direction | undefined;
}

const REFERENCE =
  /\b[a-z]*\d+[a-z]+\d\w*|\b[a-z]{0,2}\d{6,}[a-z]{0,4}\b|^[A-Z]{2}\d\d[\dA-Z ]{11,}\d$|^[\dx*-]{12,} *\w{0,2}$/gi;
/** "H&M" and "O2" are names, though a letter on its own is none. */
const SHORT_NAME = /^([a-z])(?: ?[&+] ?[a-z]|\d)\b/i;

/** A "yes" states its column's heading, such as "Pending". */
function statedIn(row: TableRow, column: Column): string {
  const cell = cellOf(row, column);
  return /^(?:true|yes|y|1)$/i.test(cell) ? column.heading : cell;
}

function statusIn(text: string): RowText['status'] {
  const words = wordsOf(text);
  return CANCELLED.test(words) ? 'cancelled' : PENDING.test(words) ? 'pending' : undefined;
}

export function textReader(context: Context): (row: TableRow) => RowText {
  const { columns } = context.table;
  const ofWords = remembered((words: string) => wordingOf(words, false));
  const ofText = remembered((cell: string) =>
    ofWords(wordsOf(cell.replace(REFERENCE, ' ').replace(SHORT_NAME, '$1name'))),
  );
  const ofLabel = remembered((cell: string) => wordingOf(wordsOf(cell), true));
  const nameIn = (cell: string): string => (isFilled(cell) ? ofText(cell).name : '');
  const statusOf = remembered(statusIn);

  const headed = (role: Role): Column[] =>
    columns.filter((column) => column.role === role && column.holds !== 'nothing');
  const [categories, statuses, payers] = [headed('category'), headed('status'), headed('payer')];
  const payees = payeeColumns(context, nameIn);
  const codes = columns.filter((column) => column.holds === 'text' && holdsCodes(column));
  const written = [...payees, ...codes];

  const read = (row: TableRow): RowText => {
    const cellsOf = (group: Column[]): string[] => group.map((column) => cellOf(row, column));
    const cells = cellsOf(written);
    const namedAt = cells.findIndex((cell, at) => at < payees.length && nameIn(cell));
    const whole = cells.join('; ');
    const labelled = isAmong(PARTY_ROLES, payees[namedAt]?.role)
      ? undefined
      : cells.map(labelledName).find(nameIn);

    const filed = cellsOf(categories).filter(isFilled);
    // "Fees" is the bank's word on a row, but "School fees" is what was bought.
    const wordings: Wording[] = filed.map(ofText);
    written.forEach((column, at) => {
      const cell = cellOf(row, column);
      if (!cell) return;
      const isLabel = at >= payees.length || (column.role === 'type' && at !== namedAt);
      // What people write in a memo says nothing sure about the kind of payment.
      const isMessage = column.role === 'memo' && at > namedAt && nameIn(cell);
      if (isLabel) wordings.push(ofLabel(cell));
      else if (!isMessage || ofText(cell).isPending) wordings.push(ofText(cell));
    });
    const sense =
      filed.map(codedSense).find(Boolean) ??
      payeeSense(wordsOf(cells[namedAt] ?? '')) ??
      strongestSense(wordings) ??
      (namedAt < 0 ? namelessSense(wordsOf(whole)) : undefined);
    // Cash and fees have no payee, so the description says more than a remark beside it.
    const isDescribed = (sense === 'cash' || sense === 'fee') && payees[0]?.role === 'description';
    const payee =
      labelled ?? (isDescribed ? undefined : cells[namedAt]) ?? cells.find(isFilled) ?? '';

    return {
      payee,
      name: nameIn(payee),
      payer: cellsOf(payers).find(nameIn) ?? '',
      whole,
      category: filed[0] ?? '',
      status:
        statuses.map((column) => statusOf(statedIn(row, column))).find(Boolean) ??
        (wordings.some(({ isPending }) => isPending) ? 'pending' : undefined),
      sense,
      leaning: usualDirection(sense) ?? wordings.find(({ direction }) => direction)?.direction,
    };
  };
  // Most rows repeat the words of another.
  const known = new Map<string, RowText>();
  const used = [...written, ...categories, ...statuses, ...payers];
  return (row) => {
    const key = used.reduce((text, column) => `${text}\0${cellOf(row, column)}`, '');
    const text = known.get(key) ?? read(row);
    known.set(key, text);
    return text;
  };
}
