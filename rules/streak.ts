import type { Day } from '@/types/values';
import { dayNumber } from './days';

export interface Streak {
  current: number;
  longest: number;
  lastActiveDate: Day | null;
  activeToday: boolean;
}

export function streakOf(activeDays: readonly Day[], today: Day): Streak {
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
    run = number === lastNumber + 1 ? run + 1 : 1;
    longest = Math.max(longest, run);
    lastNumber = number;
    lastActiveDate = day;
  }
  const current = lastNumber >= todayNumber - 1 ? run : 0;
  return { current, longest, lastActiveDate, activeToday: activeDays.includes(today) };
}
