import type { Counts } from '@/rules/insights/counts';
import type { Period } from '@/rules/insights/facets';
import { FEWEST_TO_COMPARE, type Trend } from '@/rules/insights/trend';
import { counted } from './common';

function changeText(change: Trend['change']): string {
  if (change === 'few_ratings') return `Comparing takes ${FEWEST_TO_COMPARE} ratings on each side.`;
  if (change === 'mostly_unrated') return 'Too much is unrated to compare the two.';
  if (change === 0) return 'Your regret rate has not changed.';
  return `Your regret rate is ${change < 0 ? 'down' : 'up'} ${counted(Math.abs(change), 'point')}.`;
}

function leftOut(count: number, why: string): string {
  return count === 0 ? '' : ` Leaves out ${count} ${why}.`;
}

export const insightsCopy = {
  lockedBody: 'Your regret rate, patterns and charts appear after 10 ratings.',
  lockedProgress: (rated: number, needed: number): string => `${rated} of ${needed} rated`,
  rateNow: (count: number): string => `Rate ${counted(count, 'purchase')}`,

  monthTitle: 'Regret rate this month',
  monthCounts: ({ rated, regrets }: Counts): string =>
    `${regrets} of ${counted(rated, 'rated purchase')}`,
  monthEmpty: 'No ratings this month yet',
  includesDemo: 'Includes demo data',
  noRatings: 'no ratings',
  dash: '–',

  earlierWeeks: '4 weeks before',
  recentWeeks: 'Last 4 weeks',
  change: changeText,
  regrettedOf: ({ rated, regrets }: Counts): string => `${regrets} of ${rated} regretted`,
  noPurchases: 'No purchases',
  unrated: (count: number): string => `${count} unrated`,
  amountRegretted: (amount: string): string => `${amount} regretted`,

  period: 'Period',
  periods: { all: 'All time', days90: '90 days', month: 'This month' } satisfies Record<
    Period,
    string
  >,

  pattern: 'Pattern',
  charts: 'Your ratings',
  triggers: 'Triggers behind regrets',
  moods: 'Moods behind regrets',
  weekdays: 'Regret rate by weekday',
  windows: 'Regret rate by time of day',
  more: 'By category, merchant and month',
  categories: 'Most regretted categories',
  merchants: 'Most regretted merchants',
  months: 'Regret rate by month',
  monthsNote: 'The last six months. A dash is a month without ratings.',
  ofRated: (count: number, rated: number): string => `${count} of ${rated}`,
  regrets: (count: number): string => counted(count, 'regret'),
  tagCoverage: (tag: string, tagged: number, regrets: number): string =>
    tagged === 0
      ? `No regret has a ${tag} yet.`
      : `From ${counted(tagged, 'regret')} with a ${tag}.${leftOut(regrets - tagged, 'without one')}`,
  timeCoverage: (timed: number, rated: number): string =>
    `From ${counted(timed, 'purchase')} with a time.${leftOut(rated - timed, 'without one')}`,
  weekdayCoverage: (dated: number, rated: number): string =>
    `From ${counted(dated, 'rated purchase')}.${leftOut(rated - dated, 'with only the bank’s posting date')}`,
  noRegrets: 'No regrets in this period.',
  tagRegrets: (count: number): string => `Tag ${counted(count, 'regret')}`,
  tagPosition: (position: number, total: number): string => `${position} of ${total}`,

  saved: 'Saved by pausing',
  savedNote: 'The price of everything you skipped after a Pause.',
  subscriptions: 'Subscriptions',
  subscriptionsNote: 'Recurring charges you may have forgotten',
};

export const evidenceCopy = {
  title: 'Purchases',
  before: (date: string): string => `Before your step on ${date}`,
  since: (date: string): string => `Since your step on ${date}`,
  lists: 'Purchases to show',
  rated: (count: number): string => `${count} rated`,
  others: (count: number): string => counted(count, 'other'),
  counts: ({ rated, regrets }: Counts): string =>
    `${counted(regrets, 'regret')} in ${counted(rated, 'rated purchase')}`,
  wellSpent: (amount: string): string => `${amount} worth it`,
  spent: (amount: string): string => `${amount} spent in all`,
  emptyTitle: 'No purchases here',
  emptyBody: 'Nothing rated in this period belongs to this figure.',
};
