import type { DaySpan } from '@/rules/days';
import { currentResult, runningPeriod, type GoalResult } from '@/rules/goals';
import type { Goal, Purchase } from '@/rules/records';
import { findEntity } from '../tables';
import type { RootState } from '../types';
import { selectPurchaseParts } from './purchases';
import { allOf, byPart, memoised, selectToday, unlessSame, type Selector } from './records';

export function selectGoal(state: RootState, id: string): Goal | undefined {
  return findEntity(state.saved.tables, 'goal', id);
}

/** Newest first. */
export const selectGoals: Selector<Goal[]> = memoised([allOf('goal')], (goals) =>
  [...goals].sort((a, b) => ((a.createdAt ?? a.startDate) < (b.createdAt ?? b.startDate) ? 1 : -1)),
);

const selectNewest: Selector<Goal | undefined> = (state) => selectGoals(state)[0];

const selectRunningParts = byPart(
  selectPurchaseParts,
  (part, span: DaySpan | undefined, before: readonly Purchase[] | undefined): readonly Purchase[] =>
    unlessSame(span ? part.filter(({ date }) => date >= span.from && date <= span.to) : [], before),
  memoised([selectNewest, selectToday], (goal, today) => goal && runningPeriod(goal, today)),
);

export const selectNewestGoal: Selector<{ goal: Goal; result: GoalResult } | undefined> = memoised(
  [selectNewest, selectRunningParts, selectToday],
  (goal, parts, today) => goal && { goal, result: currentResult(goal, parts.flat(), today) },
);
