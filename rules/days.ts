import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ClockTime, Day } from '@/types/values';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

/** Both ends are included. */
export interface DaySpan {
  from: Day;
  to: Day;
}

export function localDay(moment: number | Date): Day {
  return lightFormat(moment, 'yyyy-MM-dd');
}

export function localTime(moment: number | Date): ClockTime {
  return lightFormat(moment, 'HH:mm');
}

/** Minutes that the local clock is ahead of UTC. */
export function localOffset(moment: number): number {
  return 0 - new Date(moment).getTimezoneOffset();
}

export function localMoment(day: Day, time: ClockTime = '12:00'): Date {
  return parseISO(`${day}T${time}`);
}

/** Days since 1970. Cheap enough for loops, and free of time zones and daylight saving. */
export function dayNumber(day: Day): number {
  return Date.UTC(+day.slice(0, 4), +day.slice(5, 7) - 1, +day.slice(8, 10)) / DAY_MS;
}

function dayFromNumber(number: number): Day {
  return new Date(number * DAY_MS).toISOString().slice(0, 10);
}

export function shiftDays(day: Day, count: number): Day {
  return dayFromNumber(dayNumber(day) + count);
}

/** A day past the end of a shorter month becomes that month's last day. */
export function shiftMonths(day: Day, count: number): Day {
  return localDay(addMonths(localMoment(day), count));
}

export function daysBetween(earlier: Day, later: Day): number {
  return dayNumber(later) - dayNumber(earlier);
}

export function monthStart(day: Day): Day {
  return `${day.slice(0, 7)}-01`;
}

/** Monday is 1 and Sunday is 7. */
export function isoWeekday(day: Day): number {
  return ((dayNumber(day) + 3) % 7) + 1;
}

export function weekdaysFrom(firstIsoWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, offset) => ((firstIsoWeekday + offset - 1) % 7) + 1);
}

export function isDay(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && dayFromNumber(dayNumber(text)) === text;
}

export function isClockTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

/** The date at UTC+14. The server cannot know a user's zone, so it allows any that exists. */
export function latestDayOnEarth(now: number): Day {
  return dayFromNumber(Math.floor((now + 14 * HOUR_MS) / DAY_MS));
}
