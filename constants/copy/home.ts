import type { Streak } from '@/rules/streak';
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
  pauseNote: 'About to buy something? Take a minute first.',
  purchases: 'Purchases',
  emptyTitle: 'Start with one purchase',
  emptyBody: 'Add something you bought lately, or link an account. Then swipe to say how it felt.',
  link: 'Link an account',
  expired: (name: string): string => `Access to ${name} has expired.`,
  reconnect: 'Reconnect',
  lesson: 'Today’s lesson',
  noGoal: 'Set a goal',
  waiting: 'Waiting on',
  remindsAt: (when: string): string => `Think again: ${when}`,
  due: 'The 24 hours are up. Do you still want it?',
  bought: 'Bought it',
};
