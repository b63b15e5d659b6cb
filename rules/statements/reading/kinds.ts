import type { Direction } from '../cells/amounts';
import type { RowKind } from '../types';
import { COMING_IN, GOING_OUT, LABELS, NAMELESS, NO_NAME, PHRASES } from '../words/kinds';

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
  cash: { out: 'cash', in: 'cash' },
  repayment: { out: 'transfer', in: 'transfer', usually: 'in' },
  interest: { out: 'fee', in: 'income' },
  payment: { out: 'purchase', in: 'refund', usually: 'out' },
  transfer: { out: 'transfer', in: 'transfer' },
  purchase: { out: 'purchase', in: 'refund', usually: 'out' },
  income: { out: 'purchase', in: 'income', usually: 'in' },
};
const SENSES = Object.keys(MEANINGS) as Sense[];

const BANKING_WORDS = [PHRASES, LABELS, NAMELESS, { NO_NAME }]
  .flatMap((lists) => Object.values(lists))
  .map(({ source }) => new RegExp(source, 'g'));

export interface Wording {
  /** Something is left once the bank's own words are taken out. */
  namesSomeone: boolean;
  senses: Sense[];
  direction: Direction | undefined;
}

export function wordingOf(words: string, isLabel: boolean): Wording {
  const sensesIn = (lists: Partial<Record<Sense, RegExp>>): Sense[] =>
    SENSES.filter((sense) => lists[sense]?.test(words));
  const namesSomeone =
    BANKING_WORDS.reduce((rest, list) => rest.replace(list, ''), words).trim() !== '';
  const senses = [...sensesIn(PHRASES), ...(isLabel || !namesSomeone ? sensesIn(LABELS) : [])];
  const direction = GOING_OUT.test(words) ? 'out' : COMING_IN.test(words) ? 'in' : undefined;
  return { namesSomeone, senses, direction };
}

export function strongestSense(wordings: Wording[]): Sense | undefined {
  if (wordings.every(({ senses }) => senses.length === 0)) return undefined;
  return SENSES.find((sense) => wordings.some(({ senses }) => senses.includes(sense)));
}

export function namelessSense(words: string): Sense | undefined {
  if (NAMELESS.cash.test(words)) return 'cash';
  return NAMELESS.transfer.test(words) ? 'transfer' : undefined;
}

export function usualDirection(sense: Sense | undefined): Direction | undefined {
  return sense && MEANINGS[sense].usually;
}

/** Money in that says nothing of itself may be a refund, which only a purchase can confirm. */
export function kindOf(sense: Sense | undefined, direction: Direction): RowKind {
  return MEANINGS[sense ?? 'purchase'][direction];
}
