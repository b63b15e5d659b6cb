import { localDay } from '@/rules/days';
import { withTerms, type GoalTerms } from '@/rules/goals';
import type { Thunk } from '../types';
import { addRecord, updateRecord } from './write';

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
