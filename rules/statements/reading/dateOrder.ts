import { dayNumber } from '../../days';
import { DATE_ORDERS, dayOf, type WrittenDate } from '../cells/dates';
import { bestOf, countOf } from '../lists';
import type { DateOrder } from '../types';
import { ask, type Context } from './context';

/** No account goes this long between transactions, on average. */
const IMPLAUSIBLE_GAP_DAYS = 300;

function localOrder(locale: string): DateOrder {
  if (/^en$|[-_](?:US|PH|PR|GU)\b|^en[-_]CA/i.test(locale)) return 'monthFirst';
  return /^(?:zh|ja|ko|hu|sv|lt|mn)\b/i.test(locale) ? 'yearFirst' : 'dayFirst';
}

interface Trial {
  order: DateOrder;
  days: number[];
  meanGap: number;
  /** How often the dates step against their main direction. */
  turns: number;
}

function tryOrder(dates: WrittenDate[], order: DateOrder): Trial {
  const days = dates.flatMap((date) => dayOf(date, order) ?? []).map(dayNumber);
  const steps = days.slice(1).map((day, index) => day - (days[index] ?? day));
  const sorted = [...new Set(days)].sort((a, b) => a - b);
  return {
    order,
    days,
    meanGap: ((sorted.at(-1) ?? 0) - (sorted[0] ?? 0)) / Math.max(1, sorted.length - 1),
    turns: Math.min(
      countOf(steps, (step) => step > 0),
      countOf(steps, (step) => step < 0),
    ),
  };
}

/** Settled when only one order makes dates of them all. Otherwise the user is asked. */
export function dateOrderOf(
  context: Context,
  written: WrittenDate[],
  isDotted: boolean,
): DateOrder {
  const local = localOrder(context.locale);
  const dates = written.filter(({ orders }) => orders.length > 1);
  const trials = DATE_ORDERS.filter((order) =>
    dates.some(({ orders }) => orders.includes(order)),
  ).map((order) => tryOrder(dates, order));
  const mostRead = Math.max(...trials.map(({ days }) => days.length));
  const readable = trials.filter(({ days }) => days.length === mostRead);

  const today = dayNumber(context.today);
  // Nobody puts the month first between dots.
  const isCustomary = ({ order }: Trial): boolean =>
    order === 'dayFirst' || (order === 'monthFirst' ? !isDotted : local === order);
  const likeliest = bestOf(readable, (trial) => {
    const spread = Math.log2(1 + trial.meanGap) * Math.min(1, new Set(trial.days).size / 8);
    const doubts = [
      trial.meanGap > IMPLAUSIBLE_GAP_DAYS,
      trial.days.some((day) => day > today + 1),
    ];
    const custom = (trial.order === local ? 2 : 0) + (isCustomary(trial) ? 3 : 0);
    return custom - 6 * countOf(doubts, Boolean) - Math.min(trial.turns, 3) - spread;
  });
  if (!likeliest) return local;

  // 26-03-14 is 26 March 2014 to most, but people import recent statements.
  const isMoreRecent = ({ days: [day = 0] }: Trial): boolean =>
    day <= today && day > (likeliest.days[0] ?? 0) + 365;
  const rivals = readable.filter(
    (trial) =>
      (isCustomary(trial) || isMoreRecent(trial)) &&
      trial.days.some((day, index) => day !== likeliest.days[index]) &&
      trial.meanGap <= Math.max(IMPLAUSIBLE_GAP_DAYS, likeliest.meanGap * 2),
  );
  if (rivals.length === 0) return likeliest.order;
  const options = [likeliest, ...rivals].map(({ order }) => ({ value: order }));
  return ask(context, { about: 'dateOrder', options, proposed: likeliest.order });
}
