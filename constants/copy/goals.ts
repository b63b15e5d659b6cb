import type { ChallengeStanding } from '@/rules/challenges';
import type { GoalResult } from '@/rules/goals';
import type { GoalPeriod, GoalType } from '@/types/vocabulary';
import { counted } from './common';

export const goalsCopy = {
  title: 'Challenges & Goals',
  noGoals: 'No goals yet. A small one is a good start.',
  add: 'Add a goal',
  newTitle: 'New goal',
  editTitle: 'Edit goal',
  type: 'Type',
  types: {
    spend_cap_category: 'Spending cap',
    no_spend_days: 'No-spend days',
    regret_rate_below: 'Regret rate',
  } satisfies Record<GoalType, string>,
  category: 'Category',
  period: 'Period',
  periods: { week: 'Week', month: 'Month' } satisfies Record<GoalPeriod, string>,
  target: (type: GoalType, currency: string): string =>
    ({
      spend_cap_category: `Target: spend at most (${currency})`,
      no_spend_days: 'Target: days without spending',
      regret_rate_below: 'Target: regret rate below (%)',
    })[type],
  editNote:
    'A new target applies from this period on. Changing the type, category, currency or period starts the goal afresh today.',
  restart: {
    title: 'Restart this goal?',
    body: (results: number): string =>
      `This change starts the goal afresh today, and drops its progress so far${
        results > 0 ? ` and the results of ${counted(results, 'earlier period')}` : ''
      }. You can add a second goal instead.`,
    confirm: 'Restart goal',
  },
  goneNote: 'This goal was deleted on another device, so your changes were not saved.',
  saveAsNew: 'Save as a new goal',
  deleteGoal: 'Delete goal',
  deleted: 'Goal deleted',
  goneTitle: 'This goal is gone',
  goneBody: 'It may have been deleted on another device.',

  cap: (amount: string, category: string, period: GoalPeriod): string =>
    `≤ ${amount} ${category.toLowerCase()} per ${period}`,
  noSpend: (days: number, period: GoalPeriod): string =>
    `${counted(days, 'no-spend day')} per ${period}`,
  regretBelow: (percent: number, period: GoalPeriod): string =>
    `Regret rate under ${percent}% each ${period}`,
  spent: (spent: string, target: string): string => `${spent} of ${target}`,
  left: (amount: string): string => `${amount} left`,
  over: (amount: string): string => `${amount} over`,
  daysFree: (days: number, target: number): string => `${days} of ${counted(target, 'day')}`,
  regretted: (regrets: number, rated: number): string =>
    rated === 0 ? 'No ratings' : `${regrets} of ${rated} regretted`,
  notCounted: (amounts: string): string => `Not counted, in other currencies: ${amounts}`,
  statuses: {
    active: 'Running',
    met: 'Met',
    missed: 'Missed',
    no_ratings: 'No result',
  } satisfies Record<GoalResult['status'], string>,
  tally: (met: number, ended: number): string =>
    `Met in ${met} of ${counted(ended, 'earlier period')}`,
};

export const challengesCopy = {
  active: 'Active challenges',
  templates: 'Start a challenge',
  finished: 'Past challenges',
  rule: 'Check in each day. One missed day is allowed.',
  length: (days: number): string => counted(days, 'day'),
  start: 'Start',
  startNamed: (title: string): string => `Start ${title}`,
  progress: ({ dayOfChallenge, missed }: ChallengeStanding, days: number): string =>
    `Day ${dayOfChallenge} of ${days}${missed > 0 ? ' · 1 missed, none to spare' : ''}`,
  checks: (checks: number, days: number): string => `${checks} of ${counted(days, 'check')}`,
  checkIn: 'Check in',
  checked: 'Checked in today',
  abandon: 'Abandon',
  abandonTitle: 'Abandon this challenge?',
  abandonBody: 'Your streak stays, and you can start the challenge again whenever you like.',
  statuses: {
    active: 'Active',
    completed: 'Completed',
    failed: 'Failed',
    abandoned: 'Abandoned',
  } satisfies Record<ChallengeStanding['status'], string>,
};

export const streakCopy = {
  title: 'Streak',
  current: 'Current streak',
  longest: 'Longest streak',
  days: (count: number): string => counted(count, 'day'),
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  reading: (month: string, days: number[]): string =>
    `${month}: ${days.length === 0 ? 'no active days' : `active on ${days.join(', ')}`}`,
  rule: 'A day counts when you rate a purchase, finish a Pause or a lesson page, or check in.',
};
