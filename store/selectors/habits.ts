import { LESSONS } from '@/data/lessons';
import { standingOf, type ChallengeStanding } from '@/rules/challenges';
import { currentResult, type GoalResult } from '@/rules/goals';
import type { Totals } from '@/rules/money';
import { lapsedAt, outcomeAt, savedTotals } from '@/rules/pauses';
import type { Challenge, Goal, LessonProgress, PauseSession } from '@/rules/records';
import type { Lesson } from '@/types/content';
import { findEntity } from '../tables';
import type { RootState } from '../types';
import { selectPurchases } from './purchases';
import { allOf, memoised, selectNow, selectToday, type Selector } from './records';

const selectPauses = allOf('pauseSession');
export const selectSaved: Selector<Totals> = memoised([selectPauses, selectNow], savedTotals);

/** The soonest reminder first. */
export const selectWaitingPauses: Selector<PauseSession[]> = memoised(
  [selectPauses, selectNow],
  (pauses, now) =>
    pauses
      .filter((pause) => outcomeAt(pause, now) === 'waiting')
      .sort((a, b) => ((a.remindAt ?? '') < (b.remindAt ?? '') ? -1 : 1)),
);

/** Newest first. */
export const selectPastPauses: Selector<PauseSession[]> = memoised([selectPauses], (pauses) =>
  [...pauses].sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt)),
);

/** Waits that became skips without the user having been told. */
export const selectUnseenLapses: Selector<PauseSession[]> = memoised(
  [selectPauses, selectNow, (state) => state.saved.preferences.lapsesSeenUntil],
  (pauses, now, seenUntil) => pauses.filter((pause) => (lapsedAt(pause, now) ?? 0) > seenUntil),
);

/** Newest first. */
export const selectGoals: Selector<Goal[]> = memoised([allOf('goal')], (goals) =>
  [...goals].sort((a, b) => ((a.createdAt ?? a.startDate) < (b.createdAt ?? b.startDate) ? 1 : -1)),
);

export const selectNewestGoal: Selector<{ goal: Goal; result: GoalResult } | undefined> = memoised(
  [(state) => selectGoals(state)[0], selectPurchases, selectToday],
  (goal, purchases, today) => goal && { goal, result: currentResult(goal, purchases, today) },
);

export interface ChallengeWithStanding {
  challenge: Challenge;
  standing: ChallengeStanding;
}

/** Newest first. */
export const selectChallenges: Selector<ChallengeWithStanding[]> = memoised(
  [allOf('challenge'), selectToday],
  (challenges, today) =>
    [...challenges]
      .sort((a, b) => (a.startDate + a.id < b.startDate + b.id ? 1 : -1))
      .map((challenge) => ({ challenge, standing: standingOf(challenge, today) })),
);

export function selectLessonProgress(
  state: RootState,
  lessonId: string,
): LessonProgress | undefined {
  return findEntity(state.saved.tables, 'lessonProgress', lessonId);
}

/** One that was left half read, else the next unread, else a different one to revisit each day. */
export const selectSuggestedLesson: Selector<Lesson | undefined> = (state) => {
  const unfinished = LESSONS.filter(({ id }) => !selectLessonProgress(state, id)?.completedAt);
  return (
    unfinished.find(({ id }) => selectLessonProgress(state, id)) ??
    unfinished[0] ??
    LESSONS[Number(selectToday(state).slice(8)) % LESSONS.length]
  );
};
