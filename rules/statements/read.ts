import { decimalsOf } from '../currencies';
import { isDay } from '../days';
import { LIMITS } from '../limits';
import { shorten } from '../text';
import { REFUSALS } from './messages';
import type { Answers, OpenedStatement, ReaderSettings, Reading, Refusal } from './types';

export function readStatement(
  { table: [header, ...body] }: OpenedStatement,
  settings: ReaderSettings,
  answers: Answers = {},
): Reading | Refusal {
  const currency = answers.currency ?? settings.currency;
  const reading: Reading = { rows: [], questions: [], unread: [], assumedCurrency: currency };
  const columns = [/date/i, /description/i, /amount/i].map(
    (name) => header?.cells.findIndex((cell) => name.test(cell)) ?? -1,
  );
  for (const { line, cells } of body.filter((row) => row.cells.some(Boolean))) {
    const [date = '', text = '', amount = ''] = columns.map((column) => cells[column]);
    const amountMinor = -Math.round(Number(amount) * 10 ** decimalsOf(currency));
    if (!isDay(date) || date > settings.today || !amountMinor || !text) {
      reading.unread.push({ line, reason: 'It lacks a past date, a payee or an amount.' });
      continue;
    }
    reading.rows.push({
      line,
      date,
      isPostingDate: false,
      time: null,
      amountMinor,
      currency,
      bankText: shorten(text.replace(/\d{4,}(\d{4})/g, '…$1'), LIMITS.bankText),
      bankCategory: null,
      kind: amountMinor > 0 ? 'purchase' : 'income',
    });
  }
  return reading.rows.length > 0 ? reading : { refused: REFUSALS.noRows };
}
