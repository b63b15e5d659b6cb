import type { WritableKind } from '@/rules/records';
import { counted } from './common';

export const settingsCopy = {
  money: 'Money',
  currency: 'Currency',
  currencyNote: 'Used for what you add from now on. Earlier amounts keep their currency.',
  hourlyPay: 'Hourly pay',
  hourlyPayField: (currency: string): string => `Hourly pay (${currency})`,
  hourlyPayNote: 'Pause uses it to show a price in hours of work. Leave it empty to turn that off.',
  notSet: 'Not set',
  accounts: 'Accounts',

  reminders: 'Reminders',
  dailyReminder: 'Daily reminder',
  pauseReminders: 'Wait 24h reminders',
  reminderTime: 'Reminder time',
  denied: 'Reminders are off because notifications are blocked.',
  allowOnPhone: 'To turn them on, open your phone’s settings for this app and allow notifications.',
  allowInBrowser:
    'To turn them on, allow notifications for this site in your browser’s site settings.',
  openSystemSettings: 'Open phone settings',

  data: 'Your data',
  signedInAs: (email: string): string => `Signed in as ${email}`,
  export: 'Export data',
  exportFormat: 'JSON',
  exportAgain: 'Retry the export',
  signOut: 'Sign out',
  signOutTitle: 'Sign out before syncing?',
  signOutBody: (count: number): string =>
    `${counted(count, 'change')} on this device ${count === 1 ? 'has' : 'have'} not reached the server. Unsent changes stay here, and are sent when you sign in again on this device.`,
  signOutAnyway: 'Sign out anyway',
  deleteAccount: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteBody:
    'Your purchases, ratings, goals and everything else are removed from the server and this device at once. This cannot be undone.',
  deleteStopsExport: 'Your export has not finished, and will not be saved.',
  deleteAgain: 'Retry deleting the account',
  deleteConfirm: 'Delete everything',

  rejected: 'Changes not accepted',
  rejectedNote: 'These are on this device only. Edit them, send them again, or discard them.',
  sendAgain: 'Send again',
  discard: 'Discard',
  kinds: {
    purchase: 'Purchase',
    pauseSession: 'Pause',
    lessonProgress: 'Lesson progress',
    goal: 'Goal',
    challenge: 'Challenge',
    streak: 'Streak',
    subscription: 'Subscription',
    merchant: 'Merchant',
    statement: 'Statement',
    settings: 'Settings',
  } satisfies Record<WritableKind, string>,
};
