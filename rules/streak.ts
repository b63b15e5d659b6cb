import type { Day } from '@/types/values';
import { dayNumber, localDay, localOffset, shiftDays } from './days';
import type { StreakData } from './records';

/** Only a flight west over the date line puts the clock this far forward. */
const DATE_LINE_MINUTES = 12 * 60;

export const NO_STREAK: StreakData = { activeDays: [] };

export interface Streak {
  current: number;
  longest: number;
  lastActiveDate: Day | null;
  activeToday: boolean;
}

/** Marks yesterday as skipped if the user has crossed the date line since the day before it. */
export function afterTravel(streak: StreakData, today: Day, utcOffset: number): StreakData {
  if (utcOffset - (streak.utcOffset ?? utcOffset) < DATE_LINE_MINUTES) return streak;
  if (streak.activeDays.at(-1) !== shiftDays(today, -2)) return streak;
  return { ...streak, skippedDays: [...(streak.skippedDays ?? []), shiftDays(today, -1)] };
}

/** The streak after a daily action. Only the first of a local day changes it. */
export function withAction(streak: StreakData, now: number): StreakData {
  const today = localDay(now);
  if (streak.activeDays.includes(today)) return streak;
  const utcOffset = localOffset(now);
  const { skippedDays } = afterTravel(streak, today, utcOffset);
  return { activeDays: [...streak.activeDays, today], skippedDays, utcOffset };
}

export function streakOf({ activeDays, skippedDays }: StreakData, today: Day): Streak {
  const skipped = new Set(skippedDays?.map(dayNumber));
  const dayAfter = (number: number): number => number + (skipped.has(number + 1) ? 2 : 1);
  const todayNumber = dayNumber(today);
  let run = 0;
  let longest = 0;
  let lastNumber = -Infinity;
  let lastActiveDate: Day | null = null;
  for (const day of [...activeDays].sort()) {
    const number = dayNumber(day);
    // Tomorrow counts, since it may have been lived already before flying east over the date line.
    if (number > todayNumber + 1) break;
    if (number === lastNumber) continue;
    run = number <= dayAfter(lastNumber) ? run + 1 : 1;
    longest = Math.max(longest, run);
    lastNumber = number;
    lastActiveDate = day;
  }
  const current = dayAfter(lastNumber) >= todayNumber ? run : 0;
  return { current, longest, lastActiveDate, activeToday: activeDays.includes(today) };
}
