import type { Move } from '@/rules/visit';
import { DAYS_REMEMBERED } from '@/rules/waiting';
import { counted, RATING_NAMES } from './common';

function ordinal(number: number): string {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  return `${number}${(!isTeen && ['st', 'nd', 'rd'][(number % 10) - 1]) || 'th'}`;
}

const moves: Record<Move['what'], (merchant: string) => string> = {
  worth_it: (merchant) => `${merchant}: ${RATING_NAMES.worth_it}.`,
  neutral: (merchant) => `${merchant}: ${RATING_NAMES.neutral}.`,
  regret: (merchant) => `${merchant}: ${RATING_NAMES.regret}.`,
  later: (merchant) => `${merchant} put off until later.`,
  deleted: (merchant) => `Deleted ${merchant}.`,
  muted: (merchant) => `No more cards from ${merchant}.`,
  edited: () => 'Saved.',
  tipPassed: () => '',
  gone: () => 'That purchase was deleted on another device.',
  kept: (merchant) => `${merchant} was changed elsewhere, so it stays as it is.`,
  undone: (merchant) => `Undone. ${merchant} is back.`,
  editUndone: () => 'Your last change is undone.',
};

export const reviewCopy = {
  title: 'Rate your purchases',
  position: (position: number, total: number): string => `${position} of ${total}`,
  later: 'Later',
  muteShort: "Don't ask",
  mute: "Don't ask about this merchant",
  unmuteShort: 'Ask again',
  unmute: 'Ask again about this merchant',
  cardHint: 'Rate it with the actions, or with the buttons below.',
  gestures: {
    regret: 'Swipe left',
    neutral: 'Tap the card',
    worth_it: 'Swipe right',
    tip: 'Swipe either way',
  },
  moves,
  nextUp: (description: string): string => `Next: ${description}`,
  lastCard: 'That was the last card.',
  loadFailed: 'The cards could not be loaded.',

  posted: 'Posted',
  refunded: 'Refunded',
  placeThisMonth: (place: number): string => `${ordinal(place)} this month`,
  placeIn: (place: number, month: string): string => `${ordinal(place)} in ${month}`,
  usually: (amount: string): string => `Usually ${amount}`,
  aboutMerchant: 'About this merchant',
  noteHint: 'Opens the whole note.',

  tip: 'A tip',
  tipLesson: 'Read the lesson',
  tipNext: 'Continue',
  roundDone: 'Round done',
  leftToRate: (count: number): string => `${count} left to rate`,
  stop: 'Stop for now',
  regretted: 'Regretted',
  streak: 'Streak',
  days: (count: number): string => counted(count, 'day'),

  doneTitle: 'All caught up',
  doneForNowTitle: 'Done for now',
  nothingBody: 'New purchases will wait here for your swipe.',
  ratedBody: (count: number): string => `You rated ${counted(count, 'purchase')}.`,
  waitingBody: (count: number): string => `${count} left to rate.`,
  rateLater: (count: number): string => `Rate the ${count} you put off`,
  rateSetAside: (count: number): string => `Rate the ${count} set aside`,
  setAsideNote: `Bills, bank rows over ${DAYS_REMEMBERED} days old and merchants you muted. They still count as spending.`,
  seeInsights: 'See Insights',
};

export const regretCopy = {
  title: 'What was going on?',
  mood: 'Mood',
  trigger: 'Trigger',
  addNote: 'Add a note',
  note: 'Note',
  noteExample: 'What to remember',
};
