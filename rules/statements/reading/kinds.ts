import type { Direction } from '../cells/amounts';
import type { RowKind } from '../types';
import {
  COMING_IN,
  GOING_OUT,
  LABELS,
  MERCHANT_CODES,
  MONEY_KEEPERS,
  NAMELESS,
  NO_NAME,
  PHRASES,
} from '../words/kinds';
import { PENDING_ANYWHERE } from '../words/rows';

/** What a row's words say that it is, before its direction is known. */
export type Sense = keyof typeof PHRASES | keyof typeof LABELS;

interface Meaning {
  out: RowKind;
  in: RowKind;
  /** The way that such money nearly always goes. */
  usually?: Direction;
}

/** In order of precedence: a "card purchase fee" is a fee, and its refund a refund. */
const MEANINGS: Record<Sense, Meaning> = {
  refund: { out: 'transfer', in: 'refund', usually: 'in' },
  fee: { out: 'fee', in: 'income', usually: 'out' },
  payment: { out: 'purchase', in: 'refund', usually: 'out' },
  cash: { out: 'cash', in: 'cash' },
  repayment: { out: 'transfer', in: 'transfer', usually: 'in' },
  interest: { out: 'fee', in: 'income' },
  transfer: { out: 'transfer', in: 'transfer' },
  purchase: { out: 'purchase', in: 'refund', usually: 'out' },
  moved: { out: 'transfer', in: 'transfer' },
  income: { out: 'purchase', in: 'income', usually: 'in' },
  settlement: { out: 'purchase', in: 'transfer' },
};
const SENSES = Object.keys(MEANINGS) as Sense[];

const SENSE_WORDS = new RegExp(
  [PHRASES, LABELS, NAMELESS]
    .flatMap((lists) => Object.values(lists).map(({ source }) => source))
    .join('|'),
  'g',
);
const FILLER_WORDS = new RegExp(NO_NAME.source, 'g');

export interface Wording {
  /** What is left once the bank's own words are taken out. Empty if the cell names nobody. */
  name: string;
  senses: Sense[];
  direction: Direction | undefined;
  isPending: boolean;
}

export function wordingOf(words: string, isLabel: boolean): Wording {
  const rest = words.replace(SENSE_WORDS, '');
  const name = rest.replace(FILLER_WORDS, '').trim();
  // Most payees hold none of the words, which spares a search of each list.
  const sensesIn = (lists: Partial<Record<Sense, RegExp>>): Sense[] =>
    rest === words ? [] : SENSES.filter((sense) => lists[sense]?.test(words));
  return {
    name,
    senses: [...sensesIn(PHRASES), ...(isLabel || !name ? sensesIn(LABELS) : [])],
    direction: GOING_OUT.test(words) ? 'out' : COMING_IN.test(words) ? 'in' : undefined,
    isPending: PENDING_ANYWHERE.test(words),
  };
}

export function strongestSense(wordings: Wording[]): Sense | undefined {
  if (wordings.every(({ senses }) => senses.length === 0)) return undefined;
  return SENSES.find((sense) => wordings.some(({ senses }) => senses.includes(sense)));
}

function cashOrTransfer(text: string, signs: typeof NAMELESS): Sense | undefined {
  if (signs.cash.test(text)) return 'cash';
  return signs.transfer.test(text) ? 'transfer' : undefined;
}

export const namelessSense = (words: string): Sense | undefined => cashOrTransfer(words, NAMELESS);
export const payeeSense = (words: string): Sense | undefined =>
  MONEY_KEEPERS.test(words) ? 'transfer' : undefined;
export const codedSense = (code: string): Sense | undefined => cashOrTransfer(code, MERCHANT_CODES);

export function usualDirection(sense: Sense | undefined): Direction | undefined {
  return sense && MEANINGS[sense].usually;
}

/** Money in that says nothing of itself is a refund only if it comes from someone who was paid. */
export function kindOf(sense: Sense | undefined, direction: Direction, wasPaid: boolean): RowKind {
  return MEANINGS[sense ?? (wasPaid ? 'purchase' : 'income')][direction];
}
