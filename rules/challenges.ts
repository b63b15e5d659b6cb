import type { ChallengeData } from '@/rules/records';
import type { Day } from '@/types/values';
import type { ChallengeChoice } from '@/types/vocabulary';
import { daysBetween } from './days';

export const MISSES_ALLOWED = 1;

export interface ChallengeStanding {
  status: ChallengeChoice | 'completed' | 'failed';
  /** Counted from 1. */
  dayOfChallenge: number;
  checks: number;
  missed: number;
  checkedToday: boolean;
}

export function standingOf(challenge: ChallengeData, today: Day): ChallengeStanding {
  const { startDate, durationDays } = challenge;
  const elapsed = Math.max(0, daysBetween(startDate, today));
  const checked = new Set(
    challenge.dailyChecks
      .map((day) => daysBetween(startDate, day))
      .filter((offset) => offset >= 0 && offset < durationDays),
  );
  const finishedDays = Math.min(elapsed, durationDays);
  const missed = finishedDays - [...checked].filter((offset) => offset < finishedDays).length;
  const isOver = elapsed >= durationDays || checked.has(durationDays - 1);

  let status: ChallengeStanding['status'] = isOver ? 'completed' : 'active';
  if (missed > MISSES_ALLOWED) status = 'failed';
  if (challenge.status === 'abandoned') status = 'abandoned';
  return {
    status,
    dayOfChallenge: Math.min(elapsed + 1, durationDays),
    checks: checked.size,
    missed,
    checkedToday: checked.has(elapsed),
  };
}
