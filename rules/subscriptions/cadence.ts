import type { Day } from '@/types/values';
import type { Cadence } from '@/types/vocabulary';
import { daysBetween, shiftDays, shiftMonths } from '../days';

export const GAP_DAYS: Record<Cadence, { least: number; usual: number; most: number }> = {
  weekly: { least: 6, usual: 7, most: 8 },
  monthly: { least: 28, usual: 30, most: 32 },
  yearly: { least: 360, usual: 365, most: 370 },
};

/** How early or late a charge may come and still be the one that was due. */
const SLACK_DAYS = 4;

/** How a plan is billed: by the calendar, or every so many days. */
export type Rhythm = { months: number } | { days: number };

const CALENDAR_RHYTHMS: Record<Cadence, Rhythm> = {
  weekly: { days: 7 },
  monthly: { months: 1 },
  yearly: { months: 12 },
};

export function fitsCadence(gap: number, cadence: Cadence): boolean {
  return gap >= GAP_DAYS[cadence].least && gap <= GAP_DAYS[cadence].most;
}

/** Equal gaps that wander through the calendar mean a fixed count of days, such as 28. */
export function rhythmOf(cadence: Cadence, dates: readonly Day[]): Rhythm {
  const [first, second, third] = dates.slice(-3) as [Day, Day, Day];
  const days = daysBetween(second, third);
  const wanders = first.slice(8) !== third.slice(8) && daysBetween(first, second) === days;
  return cadence === 'monthly' && wanders && fitsCadence(days, cadence)
    ? { days }
    : CALENDAR_RHYTHMS[cadence];
}

export function dueDate(from: Day, rhythm: Rhythm, periods: number): Day {
  return 'days' in rhythm
    ? shiftDays(from, rhythm.days * periods)
    : shiftMonths(from, rhythm.months * periods);
}

export function chargesPerYear(rhythm: Rhythm): number {
  return 'days' in rhythm ? Math.floor(365 / rhythm.days) : 12 / rhythm.months;
}

/** Whether `day` is close to any due date but `from` itself, before or after it. */
export function isNearDueDate(day: Day, from: Day, rhythm: Rhythm): boolean {
  const length = 'days' in rhythm ? rhythm.days : (rhythm.months * 365.25) / 12;
  const periods = Math.round(daysBetween(from, day) / length);
  return periods !== 0 && Math.abs(daysBetween(dueDate(from, rhythm, periods), day)) <= SLACK_DAYS;
}

/** Whether a charge on `day` can be the one after a charge on `last`. */
export function isNextCharge(day: Day, last: Day, cadence: Cadence): boolean {
  const offBy = Math.abs(daysBetween(last, day) - GAP_DAYS[cadence].usual);
  return (
    offBy <= SLACK_DAYS ||
    (offBy <= 2 * SLACK_DAYS &&
      Math.abs(daysBetween(dueDate(last, CALENDAR_RHYTHMS[cadence], 1), day)) <= SLACK_DAYS)
  );
}

export function nextExpected(dates: readonly Day[], rhythm: Rhythm): Day {
  const [previous, last] = dates.slice(-2) as [Day, Day];
  // A bill due on the 31st falls on the 28th in February, then goes back to the 31st.
  return dueDate(previous, rhythm, 1) === last
    ? dueDate(previous, rhythm, 2)
    : dueDate(last, rhythm, 1);
}
