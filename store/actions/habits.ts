import { localDay } from '@/rules/days';
import { withTerms, type GoalTerms } from '@/rules/goals';
import { reminderAfterWait } from '@/rules/pauses';
import type { SubscriptionRow } from '@/rules/subscriptions/rows';
import type { ChallengeTemplate } from '@/types/content';
import type { PauseSessionData } from '@/types/records';
import type { PauseOutcome, SubscriptionChoice } from '@/types/vocabulary';
import { findEntity } from '../tables';
import type { Thunk } from '../types';
import { addRecord, putRecord, updateRecord } from './write';

const DAILY_ACTION = { isDailyAction: true };

/** Stored as abandoned from the start, so that it stays so if the app is killed. */
export function startPause(
  details: Pick<PauseSessionData, 'item' | 'priceMinor' | 'currency' | 'link'>,
): Thunk<string> {
  return (dispatch, _getState, { device }) => {
    const startedAt = new Date(device.now()).toISOString();
    return dispatch(addRecord('pauseSession', { ...details, startedAt, outcome: 'abandoned' }));
  };
}

export function decidePause(id: string, outcome: Exclude<PauseOutcome, 'abandoned'>): Thunk {
  return updateRecord(
    'pauseSession',
    id,
    (_pause, now) =>
      outcome === 'waiting' ? { outcome, remindAt: reminderAfterWait(now) } : { outcome },
    DAILY_ACTION,
  );
}

export function moveInLesson(
  lessonId: string,
  lastPage: number,
  { hasFinishedPage = false, hasFinishedLesson = false } = {},
): Thunk {
  return (dispatch, getState, { device }) => {
    const earlier = findEntity(getState().saved.tables, 'lessonProgress', lessonId);
    const completedAt =
      earlier?.completedAt ?? (hasFinishedLesson ? new Date(device.now()).toISOString() : null);
    const options = { isDailyAction: hasFinishedPage || hasFinishedLesson };
    dispatch(putRecord('lessonProgress', lessonId, { lessonId, lastPage, completedAt }, options));
  };
}

export function addGoal(terms: GoalTerms): Thunk<string> {
  return (dispatch, _getState, { device }) => {
    const now = device.now();
    return dispatch(
      addRecord('goal', {
        ...terms,
        startDate: localDay(now),
        createdAt: new Date(now).toISOString(),
      }),
    );
  };
}

export function editGoal(id: string, terms: GoalTerms): Thunk {
  return updateRecord('goal', id, (goal, now) => withTerms(goal, terms, localDay(now)));
}

export function startChallenge({
  id: templateId,
  title,
  durationDays,
}: ChallengeTemplate): Thunk<string> {
  return (dispatch, _getState, { device }) => {
    const startDate = localDay(device.now());
    return dispatch(
      addRecord('challenge', {
        templateId,
        title,
        durationDays,
        startDate,
        status: 'active',
        dailyChecks: [],
      }),
    );
  };
}

export function checkIn(challengeId: string): Thunk {
  return updateRecord(
    'challenge',
    challengeId,
    ({ dailyChecks }, now) => ({ dailyChecks: [...new Set([...dailyChecks, localDay(now)])] }),
    DAILY_ACTION,
  );
}

export function abandonChallenge(id: string): Thunk {
  return updateRecord('challenge', id, () => ({ status: 'abandoned' as const }));
}

export function reviewSubscription(row: SubscriptionRow, status: SubscriptionChoice): Thunk {
  return (dispatch, _getState, { device }) => {
    const { merchant, amountMinor, currency, cadence } = row;
    const reviewedOn = localDay(device.now());
    dispatch(
      putRecord('subscription', row.id, {
        merchant,
        amountMinor,
        currency,
        cadence,
        status,
        reviewedOn,
      }),
    );
  };
}
