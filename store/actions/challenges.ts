import { localDay } from '@/rules/days';
import type { ChallengeTemplate } from '@/types/content';
import type { Thunk } from '../types';
import { addRecord, DAILY_ACTION, updateRecord } from './write';

export function startChallenge(
  { id: templateId, title, durationDays }: ChallengeTemplate,
  merchant?: string,
): Thunk<string> {
  return (dispatch, _getState, { device }) => {
    const now = device.now();
    return dispatch(
      addRecord('challenge', {
        templateId,
        title,
        durationDays,
        startDate: localDay(now),
        status: 'active',
        dailyChecks: [],
        createdAt: new Date(now).toISOString(),
        ...(merchant && { merchant }),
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
