import type { Day } from '@/types/values';
import { isCurrency } from '../../currencies';
import { daysBetween, isoWeekday } from '../../days';
import { remembered } from '../../remembered';
import { DATE_ORDERS, dayOf, readDate, readTime, spellBareDate, withYear } from '../cells/dates';
import { shareOf } from '../lists';
import type { DateOrder, StatementRow } from '../types';
import type { MomentReader } from './moments';

/** A bank books a card payment within this many days, holidays included. */
const MOST_DAYS_TO_POST = 10;
const FEWEST_TO_JUDGE_WEEKENDS = 30;
const MOST_AT_WEEKENDS = 0.03;

const DATE_IN_TEXT = new RegExp(
  String.raw`(^|[^\d.,/@#*…-]|[a-z ][.,/-])(` +
    [
      String.raw`\d{4}[./-]\d\d[./-]\d\d`,
      String.raw`\d\d?[./-]\d\d?[./-](?:20)?\d\d`,
      String.raw`\d\d[./-]\d\d`,
      String.raw`\d\d?[ -]?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?![a-z])(?:[ -]?20\d\d|-?\d\d)?`,
      String.raw`\d{6}|\d{4}`,
    ].join('|') +
    String.raw`)(?![\d@%]|[.,/-]\d\d(?!:))\.?(?:(?:[ T/,]+|,? (?:kl\.?|um|at|om|a|ore) ?)(\d\d[:.h]\d\d)(?!\.\d{4}))?`,
  'gi',
);
/** Bare digits are a branch's number, except after these words. */
const BEFORE_BARE_DATE = /\b(?:checkcard|purchase|carte|du|cb|fact|kortköp|ostopvm) $/i;

function dayNear(written: string, posted: Day, fileOrder: DateOrder): Day | undefined {
  const year = Number(posted.slice(0, 4));
  const spelt = spellBareDate(written).replace(/^(\d\d)(\d\d)$/, '$1/$2');
  // A file of ISO dates says nothing of the order within its texts.
  const orders = [fileOrder, ...DATE_ORDERS];
  return [spelt, withYear(spelt, year), withYear(spelt, year - 1)]
    .flatMap((text) => readDate(text ?? '') ?? [])
    .flatMap((date) => orders.flatMap((order) => dayOf(date, order) ?? []))
    .find((day) => day <= posted && daysBetween(day, posted) <= MOST_DAYS_TO_POST);
}

/** "USD 12.03" and "12.03 €" are prices, but "12.03 NOK 45.00" begins with a date. */
function isBesideCurrency(before: string, after: string): boolean {
  return [/(\w+|[$€£]) ?$/.exec(before.slice(-6)), /^ ?(\w+\b|[$€£])(?! ?\d)/.exec(after)].some(
    (word) => word?.[1] && (isCurrency(word[1]) || /\W/.test(word[1])),
  );
}

type Found = Pick<StatementRow, 'date' | 'time'>;

function momentInText(
  text: string,
  dayFor: (written: string) => Day | undefined,
): Found | undefined {
  if (!/\d[./ -]?(?:\d\d|[a-z]{3})/i.test(text)) return undefined;
  for (const match of text.matchAll(DATE_IN_TEXT)) {
    const [whole, lead = '', written = '', time = ''] = match;
    const before = text.slice(0, match.index + lead.length);
    if (/^\d+$/.test(written) && !BEFORE_BARE_DATE.test(before)) continue;
    const isPrice =
      /^\d\d\.\d\d$/.test(written) &&
      isBesideCurrency(before, text.slice(match.index + whole.length));
    const date = isPrice ? undefined : dayFor(written);
    if (date) return { date, time: /^00.00$/.test(time) ? null : readTime(time) };
  }
  return undefined;
}

/** People shop at weekends and banks do not book then, whether those start on Friday or Saturday. */
function skipWeekends(purchases: StatementRow[]): boolean {
  if (purchases.length < FEWEST_TO_JUDGE_WEEKENDS) return false;
  const weekdayOf = remembered(isoWeekday);
  const weekdays = purchases.map(({ date }) => weekdayOf(date));
  return [5, 6].some(
    (first) => shareOf(weekdays, (day) => day === first || day === first + 1) <= MOST_AT_WEEKENDS,
  );
}

/** Moves each purchase to the day that its text gives, and marks the rest if they are posting days. */
export function settlePurchaseDays(
  purchases: { row: StatementRow; text: string }[],
  { order, hasBothDates }: MomentReader,
): void {
  const dayFor = remembered((key: string) => dayNear(key.slice(10), key.slice(0, 10), order));
  const unsure: StatementRow[] = [];
  for (const { row, text } of purchases) {
    const isSure = hasBothDates && !row.isPostingDate;
    const found = isSure ? undefined : momentInText(text, (written) => dayFor(row.date + written));
    if (!found) {
      unsure.push(row);
      continue;
    }
    row.time = found.time ?? (found.date === row.date ? row.time : null);
    row.date = found.date;
    row.isPostingDate = false;
  }
  if (!skipWeekends(unsure)) return;
  for (const row of unsure) Object.assign(row, { isPostingDate: true, time: null });
}
