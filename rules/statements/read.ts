import { bankTextOf } from './cells/payee';
import { NO_PAYEE, REFUSALS, UNREAD } from './messages';
import type { Context } from './reading/context';
import { kindOf } from './reading/kinds';
import { momentReader } from './reading/moments';
import { moneyOfRows } from './reading/money';
import { settlePurchaseDays } from './reading/purchaseDays';
import { textReader } from './reading/texts';
import type { TableRow } from './table/types';
import type {
  Answers,
  OpenedStatement,
  ReaderSettings,
  Reading,
  Refusal,
  StatementRow,
} from './types';

/** A refund seldom repeats a purchase's text, but it starts with the same name. */
const firstWordOf = (name: string): string => /\S{3,}/.exec(name)?.[0] ?? name;

/** Adds each of a table's rows to the reading, as a transaction or as a line that was not read. */
function readTable(context: Context, reading: Reading): void {
  const { table, today } = context;
  const dates = momentReader(context);
  const moments = table.rows.map(dates.momentOf);
  const texts = table.rows.map(textReader(context));
  const amounts = moneyOfRows(
    context,
    texts.map(({ leaning }) => leaning),
  );
  const paid = new Set(
    texts.flatMap(({ name }, index) => {
      const money = amounts[index];
      return name && money && 'amountMinor' in money && money.amountMinor > 0
        ? firstWordOf(name)
        : [];
    }),
  );
  const latest = moments.reduce(
    (last, one) => (one && one.date > last && one.date <= today ? one.date : last),
    '',
  );
  const undated = { date: latest || today, time: null, isPostingDate: true };
  const purchases: { row: StatementRow; text: string }[] = [];

  const addRow = (source: TableRow, index: number): string | undefined => {
    const [money, text] = [amounts[index], texts[index]];
    const isPending = source.isPending || text?.status === 'pending' || dates.isUnposted(source);
    const moment = moments[index] ?? (isPending ? undated : undefined);
    if (source.fault) return source.fault;
    if (text?.status === 'cancelled') return UNREAD.cancelled;
    if (!moment) return dates.problemOf(source);
    if (moment.date > today) return UNREAD.future;
    if (!money || !text) return UNREAD.noAmount;
    if ('problem' in money) return money.problem;

    const direction = money.amountMinor > 0 ? 'out' : 'in';
    const wasPaid = direction === 'in' && paid.has(firstWordOf(text.name));
    const row: StatementRow = {
      line: source.line,
      date: moment.date,
      isPostingDate: moment.isPostingDate,
      time: moment.time,
      amountMinor: money.amountMinor,
      currency: money.currency,
      bankText: bankTextOf((direction === 'in' && text.payer) || text.payee) || NO_PAYEE,
      bankCategory: bankTextOf(text.category) || null,
      kind: isPending ? 'pending' : kindOf(text.sense, direction, wasPaid),
    };
    reading.rows.push(row);
    if (row.kind === 'purchase') purchases.push({ row, text: text.whole });
    if (money.isCurrencyAssumed) reading.assumedCurrency = money.currency;
    return undefined;
  };

  table.rows.forEach((source, index) => {
    const reason = addRow(source, index);
    if (reason) reading.unread.push({ line: source.line, reason });
  });
  settlePurchaseDays(purchases, dates);
}

/** Reads an opened file under the user's answers, and under the proposed ones where none is given. */
export function readStatement(
  { tables }: OpenedStatement,
  settings: ReaderSettings,
  answers: Answers = {},
): Reading | Refusal {
  const reading: Reading = { rows: [], questions: [], unread: [], assumedCurrency: null };
  const currency = answers.currency ?? settings.currency;
  for (const table of tables) {
    readTable({ ...settings, currency, table, answers, questions: reading.questions }, reading);
  }
  if (reading.rows.length > 0) return reading;
  const [unread] = reading.unread;
  return { refused: unread ? REFUSALS.allUnread(unread.line, unread.reason) : REFUSALS.noRows };
}
