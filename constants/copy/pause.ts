import type { PauseOutcome } from '@/types/vocabulary';
import { counted } from './common';

export const pauseCopy = {
  title: 'Pause',
  intro: 'One minute between the urge and the checkout. You can still buy it afterwards.',
  item: 'Item',
  itemExample: 'What do you want to buy?',
  price: (currency: string): string => `Price (${currency})`,
  link: 'Link (optional)',
  start: 'Start',
  breatheIn: 'Breathe in',
  breatheOut: 'Breathe out',
  secondsLeft: (seconds: number): string => `${counted(seconds, 'second')} left`,
  breatheNote: 'Look away from the shop, and follow the words.',
  need: {
    question: 'Is it a need or a want?',
    body: 'Wants are allowed. What would happen if you went without it this month?',
    answers: ['A need', 'A want', 'Not sure'],
  },
  work: {
    question: (duration: string): string => `That is ${duration} of work`,
    body: 'If you were offered the thing or that much time off, which would you take?',
    answers: ['The thing', 'The time off'],
  },
  duration: (minutes: number): string =>
    [
      minutes >= 60 && counted(Math.floor(minutes / 60), 'hour'),
      minutes % 60 > 0 && counted(minutes % 60, 'minute'),
    ]
      .filter(Boolean)
      .join(' '),
  week: {
    question: 'How will you feel in a week?',
    body: 'Picture it at home, unwrapped, with the charge on your statement.',
    answers: ['Glad I bought it', 'I will have forgotten it', 'Sorry I bought it'],
  },
  choose: 'What will you do?',
  youSaid: (answers: string[]): string => `You said: ${answers.join(' · ')}`,
  wait: 'Wait 24h',
  buy: 'Buy anyway',
  skipped: (price: string): string => `${price} added to what you saved.`,
  bought: 'Noted. Add it to rate it later?',
  addPurchase: 'Add purchase',
  waitNote:
    'Waiting keeps it on Home. Its reminder appears only while the app is open, so Home offers a calendar entry too.',
  waiting: 'It is waiting on Home. The reminder appears only while the app is open.',
  waitingQuietly: 'It is waiting on Home. Reminders are off, so look there tomorrow.',
  past: 'Past pauses',
  noPastTitle: 'No pauses yet',
  noPastBody: 'Each Pause you take is listed here, where you can correct how it ended.',
  outcome: (item: string): string => `How ${item} ended`,
  outcomes: {
    skipped: 'Skipped',
    bought: 'Bought',
    abandoned: 'Abandoned',
    waiting: 'Waiting',
  } satisfies Record<PauseOutcome, string>,
  lapsed: 'Skipped by itself after 7 days',
};
