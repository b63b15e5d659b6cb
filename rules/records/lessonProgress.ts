import * as field from '../fields';
import { declareKind } from './declare';

/** Its id is the lesson's id. */
export const lessonProgress = declareKind(
  {
    lessonId: field.identifier.required(),
    /** The page that was open last, counted from 0. */
    lastPage: field.wholeNumber().min(0).max(100).required(),
    completedAt: field.instant.nullable().meta({ grows: (stored, sent) => stored ?? sent }),
  },
  { most: 500 },
);
