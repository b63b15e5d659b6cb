import type { ClockTime, Day } from '@/types/values';
import { localDay, localTime } from '../../days';
import { remembered } from '../../remembered';
import { dayOf, readDate, readTime } from '../cells/dates';
import { excerptOf } from '../cells/payee';
import { withoutFillerTimes } from '../fillerTimes';
import { countOf } from '../lists';
import { UNREAD } from '../messages';
import { isFilled, varietyOf } from '../table/columns';
import type { Role } from '../table/roles';
import { cellOf, type Column, type TableRow } from '../table/types';
import type { DateOrder } from '../types';
import { wordsOf } from '../words/list';
import { PENDING } from '../words/rows';
import type { Context } from './context';
import { dateOrderOf } from './dateOrder';

export interface Moment {
  date: Day;
  time: ClockTime | null;
  isPostingDate: boolean;
}

export interface MomentReader {
  order: DateOrder;
  /** The file has the day of purchase in a column of its own, beside the bank's. */
  hasBothDates: boolean;
  momentOf: (row: TableRow) => Moment | undefined;
  /** Why a row has no moment. */
  problemOf: (row: TableRow) => string;
  isUnposted: (row: TableRow) => boolean;
}

const RANKS: Partial<Record<Role, number>> = {
  purchaseDate: 0,
  postingDate: 2,
  valueDate: 3,
  currency: 3,
  unused: 4,
};
const PLAIN_RANK = 1;
const rankOf = ({ role }: Column): number => (role && RANKS[role]) ?? PLAIN_RANK;

export function momentReader(context: Context): MomentReader {
  const { columns, rows } = context.table;
  const written = remembered(readDate);
  const dated = columns.filter(({ holds }) => holds === 'dates');
  const cells = dated.flatMap((column) => [...new Set(rows.map((row) => cellOf(row, column)))]);
  const isDotted = dated.every(({ sample }) => /^\d+\./.test(sample[0] ?? ''));
  const order = dateOrderOf(
    context,
    cells.flatMap((cell) => written(cell) ?? []),
    isDotted,
  );
  const dayIn = remembered((cell: string) => {
    const date = written(cell);
    return date && dayOf(date, order);
  });

  // A purchase comes before its booking. A date that never changes is the statement's own.
  const laterCount = (a: Column, b: Column): number =>
    countOf(rows, (row) => (dayIn(cellOf(row, a)) ?? '') > (dayIn(cellOf(row, b)) ?? '9'));
  const isFixed = (column: Column): number =>
    Number(varietyOf(column) === 1 && column.sample.length > 3);
  const ranked = [...dated].sort(
    (a, b) =>
      (rankOf(a) && isFixed(a)) - (rankOf(b) && isFixed(b)) ||
      rankOf(a) - rankOf(b) ||
      laterCount(a, b) - laterCount(b, a),
  );
  const [main] = ranked;
  const usable = ranked.filter(
    (column) => column === main || (column.role !== 'unused' && !isFixed(column)),
  );
  const booking = columns.find(({ role, holds }) => role === 'postingDate' && holds === 'dates');

  const clock = columns.find(({ holds, role }) => holds === 'times' && role !== 'postingDate');
  const timeIn = (row: TableRow): ClockTime | null =>
    (clock && readTime(cellOf(row, clock))) ?? written(cellOf(row, main))?.time ?? null;
  const realTimes = new Set(withoutFillerTimes(rows.map(timeIn)));
  const isHeadedUtc = /\b(?:UTC|GMT)\b(?![+-])/.test(`${main?.heading} ${clock?.heading}`);
  const saysPending = remembered((cell: string) => !dayIn(cell) && PENDING.test(wordsOf(cell)));
  const mayHoldPending = columns.filter(
    (column) => dated.includes(column) || column.role === 'postingDate',
  );

  return {
    order,
    hasBothDates: main?.role === 'purchaseDate' && booking !== undefined,
    momentOf: (row) => {
      const column = usable.find(
        (one) => isFilled(cellOf(row, one)) && !saysPending(cellOf(row, one)),
      );
      const date = dayIn(cellOf(row, column));
      if (!column || !date) return undefined;
      const isPostingDate = rankOf(column) > PLAIN_RANK;
      const time = column === main && !isPostingDate ? timeIn(row) : null;
      if (!time || !realTimes.has(time)) return { date, time: null, isPostingDate };
      if (!isHeadedUtc && !written(cellOf(row, column))?.isUtc)
        return { date, time, isPostingDate };
      const instant = Date.parse(`${date}T${time}:00Z`);
      return { date: localDay(instant), time: localTime(instant), isPostingDate };
    },
    problemOf: (row) => {
      const cell = cellOf(row, main);
      return isFilled(cell) ? UNREAD.badDate(excerptOf(cell)) : UNREAD.noDate;
    },
    isUnposted: (row) =>
      mayHoldPending.some((column) => saysPending(cellOf(row, column))) ||
      (booking !== undefined &&
        booking.filled >= 0.5 &&
        !isFilled(cellOf(row, booking)) &&
        usable.some((column) => dayIn(cellOf(row, column)))),
  };
}
