import * as field from '../fields';
import { LIMITS, STREAK_ID } from '../limits';
import { declareKind } from './declare';

const BYTES_PER_DAY = '"2026-03-01",'.length;
const MINUTES_PER_DAY = 24 * 60;

export const streak = declareKind(
  {
    activeDays: field.dayList.required(),
    /** Dates that a flight over the date line took away. */
    skippedDays: field.dayList.nullable(),
    /** Minutes ahead of UTC on the last active day. */
    utcOffset: field.wholeNumber().min(-MINUTES_PER_DAY).max(MINUTES_PER_DAY).nullable(),
  },
  { most: 1, onlyId: STREAK_ID, mostBytes: LIMITS.bytesPerRecord + LIMITS.days * BYTES_PER_DAY },
);
