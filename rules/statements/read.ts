import { bankTextOf } from './cells/payee';
import { remembering } from './lists';
import { NO_PAYEE, REFUSALS, UNREAD } from './messages';
import type { Context } from './reading/context';
import { kindOf } from './reading/kinds';
import { momentReader } from './reading/moments';
import { moneyOfRows } from './reading/money';
import { settlePurchaseDays } from './reading/purchaseDays';
import { textReader } from './reading/texts';
import { cellOf, type TableRow } from './table/types';
import type {
  Answers,
  OpenedStatement,
  ReaderSettings,
  Reading,
  Refusal,
  StatementRow,
} from './types';
import { wordsOf } from './words/list';
import { CANCELLED, PENDING } from './words/rows';

function statusReader({ table }: Context): (row: TableRow) => 'pending' | 'cancelled' | undefined {
  const columns = table.columns.filter(({ role, holds }) => holds === 'text' && role === 'status');
  const statusIn = remembering((cell) => {
    const words = wordsOf(cell);
    return CANCELLED.test(words) ? 'cancelled' : PENDING.test(words) ? 'pending' : undefined;
  });
  return (row) => columns.map((column) => statusIn(cellOf(row, column))).find(Boolean);
}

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
  const statusOf = statusReader(context);
  const categories = table.columns.filter(({ role }) => role === 'category');
  const latest = moments.reduce(
    (last, one) => (one && one.date > last && one.date <= today ? one.date : last),
    '',
  );
  const undated = { date: latest || today, time: null, isPostingDate: true };
  const purchases: { row: StatementRow; text: string }[] = [];

  const addRow = (source: TableRow, index: number): string | undefined => {
    const [money, text, status] = [amounts?.[index], texts[index], statusOf(source)];
    const isPending = source.isPending || status === 'pending' || dates.isUnposted(source);
    const moment = moments[index] ?? (isPending ? undated : undefined);
    if (source.fault) return source.fault;
    if (status === 'cancelled') return UNREAD.cancelled;
    if (!moment) return dates.problemOf(source);
    if (moment.date > today) return UNREAD.future;
    if (!money || !text) return UNREAD.noAmount;
    if ('problem' in money) return money.problem;

    const direction = money.amountMinor > 0 ? 'out' : 'in';
    const category = categories.map((column) => cellOf(source, column)).find(Boolean);
    const row: StatementRow = {
      line: source.line,
      date: moment.date,
      isPostingDate: moment.isPostingDate,
      time: moment.time,
      amountMinor: money.amountMinor,
      currency: money.currency,
      bankText: bankTextOf((direction === 'in' && text.payer) || text.payee) || NO_PAYEE,
      bankCategory: category ? bankTextOf(category) : null,
      kind: isPending ? 'pending' : kindOf(text.sense, direction),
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
