import { WEEKDAY_NAMES } from '@/constants/copy/common';
import type { ChallengeTemplate } from '@/types/content';

/** Offered to everyone. */
export const CHALLENGE_TEMPLATES: ChallengeTemplate[] = [
  {
    id: 'essentials-only',
    title: 'Three days of essentials',
    description: 'Buy only what you had already planned to.',
    durationDays: 3,
  },
  {
    id: 'no-delivery',
    title: 'A week without delivery',
    description: 'Cook it, or go and fetch it yourself.',
    durationDays: 7,
  },
  {
    id: 'quiet-evenings',
    title: 'Quiet evenings',
    description: 'No shopping apps or sites after 9 pm.',
    durationDays: 7,
  },
  {
    id: 'unsubscribe',
    title: 'One less e-mail a day',
    description: 'Leave one shop’s mailing list or alerts each day.',
    durationDays: 5,
  },
  {
    id: 'sleep-on-it',
    title: 'Sleep on it',
    description: 'Wait a night before anything you had not planned.',
    durationDays: 14,
  },
  {
    id: 'use-what-you-own',
    title: 'Use what you own',
    description: 'No new clothes, gadgets or beauty products.',
    durationDays: 30,
  },
];

const forAWeek = (id: string, title: string, description: string): ChallengeTemplate => ({
  id,
  title,
  description,
  durationDays: 7,
});

/** Offered only by the finding that each one fits. */
export const FITTED_TEMPLATES: ChallengeTemplate[] = [
  forAWeek('window-0', 'Nights off', 'From midnight to 3 am, note it down and decide by day.'),
  forAWeek('window-3', 'Not before dawn', 'From 3 to 6 am, note it down and decide by day.'),
  forAWeek('window-6', 'A planned start', 'From 6 to 9 am, buy only what you chose last night.'),
  forAWeek('window-9', 'Mornings by the list', 'From 9 am to noon, buy only what is on your list.'),
  forAWeek('window-12', 'A planned midday', 'From noon to 3 pm, buy only what you had planned.'),
  forAWeek('window-15', 'Afternoon breaks', 'From 3 to 6 pm, take a break that costs nothing.'),
  forAWeek('window-18', 'Planned evenings', 'From 6 to 9 pm, buy only what you had planned.'),
  ...WEEKDAY_NAMES.map((name, index) =>
    forAWeek(
      `weekday-${index + 1}`,
      `A list for ${name}`,
      `Note what you want each day. On ${name}, buy only from that list.`,
    ),
  ),
  forAWeek('not-from-the-feed', 'Nothing from the feed', 'Save the post, and leave the link.'),
  forAWeek('something-else', 'Something else first', 'When bored, walk, call or read. No shops.'),
  forAWeek('free-treats', 'Treats that cost nothing', 'Mark each good moment without buying.'),
  forAWeek('own-limit', 'Your own limit', 'Settle what you will spend before you meet anyone.'),
  forAWeek(
    'plan-tomorrow',
    'Plan tomorrow',
    'Each evening, settle the next day’s food and travel.',
  ),
  {
    id: 'one-charge-a-day',
    title: 'One charge a day',
    description: 'Look at one regular charge each day: keep, change or cancel it.',
    durationDays: 5,
  },
  {
    id: 'merchant-break',
    title: 'Two weeks without',
    description: 'Buy nothing there, and see what you miss.',
    durationDays: 14,
  },
];

export function challengeTemplate(id: string): ChallengeTemplate | undefined {
  return [...CHALLENGE_TEMPLATES, ...FITTED_TEMPLATES].find((template) => template.id === id);
}
