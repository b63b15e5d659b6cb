import { findEntity } from '../tables';
import type { Thunk } from '../types';
import { putRecord } from './write';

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
