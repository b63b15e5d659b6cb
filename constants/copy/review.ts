import type { Outcome } from '@/rules/visit';
import { counted, RATING_NAMES } from './common';

export const reviewCopy = {
  title: 'Rate your purchases',
  position: (position: number, total: number): string => `${position} of ${total}`,
  later: 'Later',
  cardHint: 'Rate it with the actions, or with the buttons below.',
  gestures: {
    regret: 'Swipe left',
    neutral: 'Tap the card',
    worth_it: 'Swipe right',
    tip: 'Swipe either way',
  },
  handled: (merchant: string, outcome: Outcome): string =>
    outcome === 'later'
      ? `${merchant} put off until later.`
      : `${merchant}: ${RATING_NAMES[outcome]}.`,
  undone: (merchant: string): string => `Undone. ${merchant} is back.`,
  nextUp: (description: string): string => `Next: ${description}`,
  lastCard: 'That was the last card.',
  gone: 'That purchase was deleted on another device.',
  tip: 'A tip',
  tipLesson: 'Read the lesson',
  tipNext: 'Continue',
  doneTitle: 'All caught up',
  doneForNowTitle: 'Done for now',
  nothingBody: 'New purchases will wait here for your swipe.',
  ratedBody: (count: number): string => `You rated ${counted(count, 'purchase')}.`,
  regretted: 'Regretted',
  streak: 'Streak',
  days: (count: number): string => counted(count, 'day'),
  rateLater: (count: number): string => `Rate the ${count} you put off`,
  seeInsights: 'See Insights',
  loadFailed: 'The cards could not be loaded.',
};
