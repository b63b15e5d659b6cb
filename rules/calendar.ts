import type { ClockTime, Day, Instant } from '@/types/values';

export interface CalendarEntry {
  /** Adding an entry with the same id again replaces it. */
  id: string;
  title: string;
  /** One moment, or every day from `from` at a local time, wherever the user is. */
  when: Instant | { from: Day; dailyAt: ClockTime };
}

/** A line may hold 75 bytes, and a character takes up to 4. */
const LINE = /[ -~]{1,72}(?![^ -~])|.{1,18}/gsu;

function compact(moment: string): string {
  return moment.replace(/[-:]|\.\d+/g, '');
}

function escaped(text: string): string {
  return text.replace(/[\\;,]/g, '\\$&').replace(/\p{Cc}+/gu, ' ');
}

/** An iCalendar file (RFC 5545) of one short event with an alarm at its start. */
export function calendarFile({ id, title, when }: CalendarEntry, now: number): string {
  const inUtc = (moment: Instant | number): string => compact(new Date(moment).toISOString());
  const timing =
    typeof when === 'string'
      ? [`DTSTART:${inUtc(when)}`]
      : [`DTSTART:${compact(`${when.from}T${when.dailyAt}:00`)}`, 'RRULE:FREQ=DAILY'];
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Spending Habit Coach//EN',
    'BEGIN:VEVENT',
    `UID:${id}@spending-habit-coach`,
    `DTSTAMP:${inUtc(now)}`,
    ...timing,
    'DURATION:PT5M',
    `SUMMARY:${escaped(title)}`,
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    `DESCRIPTION:${escaped(title)}`,
    'TRIGGER:PT0S',
    'END:VALARM',
    'END:VEVENT',
    'END:VCALENDAR',
  ]
    .map((line) => `${line.match(LINE)?.join('\r\n ')}\r\n`)
    .join('');
}
