import type { Category, Mood, Rating, Trigger } from '@/types/vocabulary';

export function counted(count: number, one: string, many: string = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

export const common = {
  appName: 'Spending Habit Coach',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  next: 'Next',
  ok: 'OK',
  retry: 'Retry',
  save: 'Save',
  skip: 'Skip',
  undo: 'Undo',
  loading: 'Loading',
  settings: 'Settings',
  today: 'Today',
  yesterday: 'Yesterday',
  demo: 'Demo data',
  addPurchase: 'Add a purchase',
  startPause: 'Start a Pause',
  offline: "You're offline",
  failed: 'That did not work. Try again in a moment.',
  tabs: { home: 'Home', insights: 'Insights', learn: 'Learn', goals: 'Goals' },
  unlock: (left: number): string => `${counted(left, 'more rating')} to unlock`,
  discard: {
    title: 'Discard your changes?',
    body: 'What you typed will not be saved.',
    confirm: 'Discard',
    keep: 'Keep editing',
  },
};

export const CATEGORY_NAMES: Record<Category, string> = {
  dining: 'Dining',
  groceries: 'Groceries',
  shopping: 'Shopping',
  clothing: 'Clothing',
  beauty: 'Beauty',
  electronics: 'Electronics',
  entertainment: 'Entertainment',
  transport: 'Transport',
  travel: 'Travel',
  subscriptions: 'Subscriptions',
  bills: 'Bills',
  health: 'Health',
  other: 'Other',
};

export const MOOD_NAMES: Record<Mood, string> = {
  bored: 'Bored',
  stressed: 'Stressed',
  sad: 'Sad',
  tired: 'Tired',
  excited: 'Excited',
  happy: 'Happy',
};

export const TRIGGER_NAMES: Record<Trigger, string> = {
  sale: 'Sale',
  boredom: 'Boredom',
  social_media: 'Social media',
  stress: 'Stress',
  ad: 'Ad',
  friends: 'Friends',
  convenience: 'Convenience',
  reward: 'Reward',
};

export const RATING_NAMES: Record<Rating, string> = {
  unrated: 'Unrated',
  worth_it: 'Worth it',
  neutral: 'Neutral',
  regret: 'Regret',
};

/** Monday first. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
