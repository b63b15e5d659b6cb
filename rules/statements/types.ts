import type { ClockTime, Day } from '@/types/values';
import type { Table } from './table/types';

/** A card repayment is a `transfer`. Only a `purchase` becomes a card. */
export type RowKind = 'purchase' | 'refund' | 'transfer' | 'cash' | 'fee' | 'income' | 'pending';

export interface StatementRow {
  /** Where the row starts in the file, from 1. An OFX file can hold several rows on one line. */
  line: number;
  /** Never after today. A pending row that has no date gets the file's latest. */
  date: Day;
  /** The date is the day the bank booked the row, and may be later than the purchase. */
  isPostingDate: boolean;
  /** Only ever the time of purchase. */
  time: ClockTime | null;
  /** Positive for money out, negative for money in, never 0. */
  amountMinor: number;
  currency: string;
  /** The payee as the bank wrote it, with long numbers masked. Never empty, at most 140 long. */
  bankText: string;
  /** The bank's own category or merchant code, as written. */
  bankCategory: string | null;
  kind: RowKind;
}

export interface UnreadLine {
  line: number;
  /** A sentence for the user. */
  reason: string;
}

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';
export type OutSign = 'negative' | 'positive';
export type DecimalMarkName = 'point' | 'comma';

export interface ColumnOption {
  value: string;
  /** Null when the file has no header. */
  heading: string | null;
  /** One of its cells, with long numbers masked. */
  example: string;
}

interface Asked<About extends string, Option extends { value: string }> {
  about: About;
  options: Option[];
  /** The likeliest answer, which holds until the user gives another. */
  proposed: Option['value'];
}

export type ColumnTopic = 'amountColumn' | 'outColumn' | 'textColumn';

/** Something that the file cannot settle. */
export type Question =
  | Asked<'dateOrder', { value: DateOrder }>
  | Asked<'outSign', { value: OutSign }>
  | Asked<'decimalMark', { value: DecimalMarkName }>
  | Asked<ColumnTopic, ColumnOption>;

/** An option's value for each question answered. `currency` covers the rows that name none. */
export type Answers = Partial<Record<Question['about'] | 'currency', string>>;

/** The user's own, for what the file does not say. */
export interface ReaderSettings {
  locale: string;
  currency: string;
  today: Day;
}

export interface Reading {
  /** Every transaction, in the file's order. At least one. */
  rows: StatementRow[];
  /** A question stays listed once it is answered. */
  questions: Question[];
  unread: UnreadLine[];
  /** The currency given to rows that name none, or null when the file names every row's. */
  assumedCurrency: string | null;
}

export interface Refusal {
  /** For the user: names the cause and what to do. */
  refused: string;
}

/** A file taken apart, to be read under any answers. It holds account numbers: never store it. */
export interface OpenedStatement {
  tables: Table[];
}
