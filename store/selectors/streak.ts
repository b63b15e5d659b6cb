import { localOffset } from '@/rules/days';
import type { StreakData } from '@/rules/records';
import { afterTravel, NO_STREAK, streakOf, type Streak } from '@/rules/streak';
import type { Day } from '@/types/values';
import { memoised, selectNow, selectToday, type Selector } from './records';

export const selectStreakData: Selector<StreakData> = (state) =>
  state.saved.tables.streak[0]?.[0] ?? NO_STREAK;

export const selectActiveDays: Selector<Day[]> = (state) => selectStreakData(state).activeDays;

export const selectStreak: Selector<Streak> = memoised(
  [selectStreakData, selectToday, memoised([selectNow], localOffset)],
  (streak, today, utcOffset) => streakOf(afterTravel(streak, today, utcOffset), today),
);
