import { varietyOf } from '../table/columns';
import { isAmong, PARTY_ROLES, type Role } from '../table/roles';
import type { Column } from '../table/types';
import { askColumn, type Context } from './context';

const LONGEST_NAME_COUNTED = 24;
/** An unheaded column at least this wordy, beside the wordiest, may be the payee's too. */
const RIVAL_WORDINESS = 0.4;
const CODE = /^[A-Z/]{1,4}$|^[^\u3040-\ud7af]{1,2}$/;

/** A column of codes such as "POS" and "DD" gives each row's type, whatever its heading. */
export function holdsCodes({ role, sample }: Column): boolean {
  return (!role || role === 'memo') && sample.every((cell) => CODE.test(cell));
}

const neverChanges = (column: Column): boolean => varietyOf(column) === 1 && column.filled === 1;
const isFixed = (column: Column): boolean => neverChanges(column) && column.sample.length > 2;

/** The columns that may name the payee, best first. `nameIn` strips the bank's words from a cell. */
export function payeeColumns(context: Context, nameIn: (cell: string) => string): Column[] {
  const { columns } = context.table;
  const texts = columns.filter((column) => column.holds === 'text' && !holdsCodes(column));
  const headed = (role: Role): Column[] => texts.filter((column) => column.role === role);

  // A bare "Name" is the account holder's if it never changes, or hardly does beside a payee.
  const parties = columns.filter(({ role }) => role === 'merchant' || role === 'payee');
  const isHolder = (column: Column): boolean =>
    column.role === 'name'
      ? isFixed(column) || (parties.length > 0 && varietyOf(column) <= 2)
      : column.role === 'payee' && isFixed(column) && parties.length > 1;
  // Of several descriptions, one that never changes is the account's own.
  const descriptions = headed('description').sort(
    (a, b) => Number(neverChanges(a)) - Number(neverChanges(b)),
  );
  const candidates = [...PARTY_ROLES.flatMap(headed), ...descriptions];
  const named = candidates.filter((column) => !isHolder(column));

  // Payees tell rows apart by their words, as types and references do not.
  const others = texts
    .filter(({ role }) => !role || isAmong(['memo', 'type'], role))
    .map((column) => {
      const names = [...new Set(column.sample.map(nameIn))];
      const letters = names.reduce(
        (sum, name) => sum + Math.min(name.length, LONGEST_NAME_COUNTED),
        0,
      );
      const weight = column.role === 'type' ? 0.5 : 1;
      return { column, wordiness: (letters / column.sample.length) * column.filled * weight };
    })
    .filter(({ column }) => column.role || named.length === 0 || !isFixed(column));
  const ranked = [...others].sort((a, b) => b.wordiness - a.wordiness);

  const [best] = ranked;
  const rivals =
    named.length === 0 && best?.wordiness && !best.column.role
      ? others
          .filter(
            ({ column, wordiness }) =>
              !column.role && wordiness >= best.wordiness * RIVAL_WORDINESS,
          )
          .map(({ column }) => column)
      : [];
  // Banks put the payee before the message.
  const chosen =
    rivals[0] && rivals.length > 1 ? [askColumn(context, 'textColumn', rivals, rivals[0])] : [];
  return [
    ...new Set([
      ...named,
      ...chosen,
      ...ranked.map(({ column }) => column),
      ...candidates.filter(isHolder),
    ]),
  ];
}
