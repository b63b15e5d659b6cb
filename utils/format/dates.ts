import { common, MONTH_NAMES, WEEKDAY_NAMES } from '@/constants/copy/common';
import { daysBetween, isoWeekday, localDay, localTime, type DaySpan } from '@/rules/days';
import type { ClockTime, Day, Instant } from '@/types/values';
import { uses24HourClock } from '../platform/locale';

export function weekdayName(weekday: number): string {
  return WEEKDAY_NAMES[weekday - 1] ?? '';
}

/** Takes a day, or a month as `2026-03`. */
export function monthName(day: Day): string {
  return MONTH_NAMES[Number(day.slice(5, 7)) - 1] ?? '';
}

export function monthAndYear(day: Day): string {
  return `${monthName(day)} ${day.slice(0, 4)}`;
}

/** "1 March", with the year when it is not this one. */
export function dateText(day: Day, today: Day): string {
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return `${Number(day.slice(8))} ${isThisYear ? monthName(day) : monthAndYear(day)}`;
}

export function weekdayAndDate(day: Day, today: Day): string {
  return `${weekdayName(isoWeekday(day))} ${dateText(day, today)}`;
}

/** "Today", "Yesterday" or "Sunday 1 March". */
export function dayText(day: Day, today: Day): string {
  return [common.today, common.yesterday][daysBetween(day, today)] ?? weekdayAndDate(day, today);
}

export function spanText({ from, to }: DaySpan, today: Day): string {
  if (from === to) return dateText(from, today);
  // Once the start has its year, an end without one would seem to share it.
  return `${dateText(from, today)} to ${dateText(to, from.slice(0, 4) === to.slice(0, 4) ? today : from)}`;
}

function twelveHour(hour: number, minutes: string): string {
  return `${hour % 12 || 12}${minutes} ${hour < 12 ? 'am' : 'pm'}`;
}

export function timeText(time: ClockTime): string {
  return uses24HourClock() ? time : twelveHour(Number(time.slice(0, 2)), time.slice(2));
}

/** "9 pm", "noon" or "midnight". */
export function hourText(hour: number): string {
  if (hour % 12 === 0) return hour === 12 ? 'noon' : 'midnight';
  return uses24HourClock() ? `${String(hour).padStart(2, '0')}:00` : twelveHour(hour, '');
}

export function whenText(day: Day, time: ClockTime | null | undefined, today: Day): string {
  return time ? `${dayText(day, today)}, ${timeText(time)}` : dayText(day, today);
}

export function momentText(instant: Instant, today: Day): string {
  const moment = new Date(instant);
  return whenText(localDay(moment), localTime(moment), today);
}
