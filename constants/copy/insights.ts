import type { Period } from '@/rules/insights/facets';
import type { NoPatternReason } from '@/rules/insights/patterns';
import type { Counts } from '@/rules/insights/tally';
import { counted } from './common';

const NO_PATTERN: Record<NoPatternReason, string> = {
  no_ratings: 'Nothing is rated in this period. Rate a few purchases, or choose a longer period.',
  no_regrets:
    'No regrets in this period, so there is nothing to explain. A pattern takes at least 3.',
  few_regrets:
    'A pattern takes at least 3 regrets with a day, time, mood or trigger in common, and this period has fewer.',
  mostly_regret:
    'More than two in three of these purchases were regrets, so nothing can stand 1.5 times above the rest. The charts still show where they fall. Rating everyday purchases too gives a fuller picture.',
  even: 'Nothing stands out: no day, time, mood or trigger has 3 regrets at 1.5 times your overall rate. More ratings, with times and tags, may change that.',
};

export const insightsCopy = {
  lockedBody: 'Your regret rate, patterns and charts appear after 10 ratings.',
  lockedProgress: (rated: number, needed: number): string => `${rated} of ${needed} rated`,
  rateNow: (count: number): string => `Rate ${counted(count, 'purchase')}`,

  monthTitle: 'Regret rate this month',
  monthCounts: ({ rated, regrets }: Counts): string =>
    `${regrets} of ${counted(rated, 'rated purchase')}`,
  monthEmpty: 'No ratings this month yet',
  regretted: 'Regretted',
  lastMonth: 'Last month',
  trend: 'Regret rate by month',
  trendNote: 'The last six months. A dash is a month without ratings.',
  includesDemo: 'Includes demo data',
  noRatings: 'no ratings',
  dash: '–',

  period: 'Period',
  periods: { all: 'All time', days90: '90 days', month: 'This month' } satisfies Record<
    Period,
    string
  >,

  patterns: 'Your patterns',
  clear: 'Clear pattern',
  early: 'Early sign',
  pattern: 'Pattern',
  earlyNote: 'An early sign could still be chance. A clear pattern is very unlikely to be.',
  noPatternTitle: 'No pattern yet',
  noPattern: NO_PATTERN,
  showAll: 'Show all',
  showFewer: 'Show fewer',
  timePattern: (when: string, { rated, regrets }: Counts, overall: number | null): string =>
    `${when} you regretted ${regrets} of ${rated} purchases, against ${overall}% overall.`,
  onWeekday: (name: string): string => `On ${name}s`,
  inWindow: (from: string, to: string): string => `Between ${from} and ${to}`,
  tagPattern: (name: string, regrets: number, tagged: number): string =>
    `${name}: ${regrets} of ${tagged} tagged regrets.`,
  patternKinds: { weekday: 'Weekday', window: 'Time of day', mood: 'Mood', trigger: 'Trigger' },
  amountRegretted: (amount: string): string => `${amount} regretted`,
  pauseNextTime: 'Next time, start a Pause',

  triggers: 'Triggers behind regrets',
  moods: 'Moods behind regrets',
  weekdays: 'Regret rate by weekday',
  windows: 'Regret rate by time of day',
  categories: 'Most regretted categories',
  merchants: 'Most regretted merchants',
  worthIt: 'Most worth it',
  ofRated: (count: number, rated: number): string => `${count} of ${rated}`,
  regrets: (count: number): string => counted(count, 'regret'),
  rateReading: ({ rated, regrets }: Counts, percent: number | null): string =>
    `${regrets} of ${rated} regretted, ${percent}%`,
  tagCoverage: (tag: string, tagged: number, regrets: number): string =>
    tagged === regrets
      ? `Every regret has a ${tag}.`
      : `Leaves out ${counted(regrets - tagged, 'regret')} without a ${tag}.`,
  timeCoverage: (timed: number, rated: number): string =>
    `From ${counted(timed, 'purchase')} with a time.${timed < rated ? ` Leaves out ${rated - timed} without one.` : ''}`,
  weekdayCoverage: (rated: number): string =>
    `From ${counted(rated, 'rated purchase')}. Leaves out unrated ones.`,
  noRegrets: 'No regrets in this period.',
  tagRegrets: (count: number): string => `Tag ${counted(count, 'regret')}`,
  tagPosition: (position: number, total: number): string => `${position} of ${total}`,

  saved: 'Saved by pausing',
  savedNote: 'The price of everything you skipped after a Pause.',
  subscriptions: 'Subscriptions',
  subscriptionsNote: 'Recurring charges you may have forgotten',

  evidenceSummary: ({ rated, regrets }: Counts): string =>
    `${counted(regrets, 'regret')} in ${counted(rated, 'rated purchase')}`,
  evidenceEmptyTitle: 'No purchases here',
  evidenceEmptyBody: 'Nothing rated in this period belongs to this figure.',
};
