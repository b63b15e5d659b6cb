import type { Streak } from '@/rules/streak';
import type { SubscriptionRow } from '@/rules/subscriptions/rows';
import { counted } from './common';

export const homeCopy = {
  streakUnit: 'day streak',
  streakNote: ({ current, longest, activeToday }: Streak): string => {
    if (activeToday) return 'Today is done';
    if (current > 0) return 'One action keeps it';
    return longest > 0
      ? `A fresh start. Longest: ${counted(longest, 'day')}`
      : 'One rating starts it';
  },
  unrated: 'to rate',
  rateNow: 'Start swiping',
  nothingToRate: 'Nothing waiting',
  pause: 'Pause',
  pauseNote: 'About to buy? Take a minute first',
  purchases: 'Purchases',
  emptyTitle: 'Start with what you bought',
  emptyBody:
    'Bring a bank statement, add a purchase or link an account. Then swipe to say how each felt.',
  import: 'Import a statement',
  link: 'Link an account',
  expired: (name: string): string => `Access to ${name} has expired.`,
  reconnect: 'Reconnect',
  lesson: 'Today’s lesson',
  noGoal: 'Set a goal',
  waiting: 'Waiting on',
  remindsAt: (when: string): string =>
    `Think again: ${when}. The reminder appears only while the app is open.`,
  due: 'The 24 hours are up. Do you still want it?',
  bought: 'Bought it',
  lapsed: (items: string[], total: string): string =>
    items.length === 1
      ? `You let ${items[0]} go for a week, so it counts as skipped: ${total} added to what you saved.`
      : `${items.length} waits ran out, so they count as skipped: ${total} added to what you saved.`,
  correct: 'Correct it',
  flagged: ([first, ...others]: SubscriptionRow[]): string => {
    if (others.length > 0) return `${others.length + 1} subscriptions need another look`;
    return first?.flag === 'charged_again'
      ? `${first.merchant} charged again after you cancelled`
      : `${first?.merchant} has gone up in price`;
  },
};
