import type { SubscriptionRow } from '@/rules/subscriptions/rows';
import type { Cadence } from '@/types/vocabulary';

export const subscriptionsCopy = {
  title: 'Subscriptions',
  emptyTitle: 'No subscriptions found',
  emptyBody:
    'One shows up after three similar charges from a merchant, a week, a month or a year apart.',
  perMonth: 'A month',
  perYear: 'A year',
  totalNote: 'The ones still running, at their latest prices.',
  habits: 'Maybe just a habit',
  stale: 'No recent charge',
  showDismissed: (count: number): string => `Show ${count} dismissed`,
  dismissed: 'Dismissed',
  cadences: { weekly: 'Weekly', monthly: 'Monthly', yearly: 'Yearly' } satisfies Record<
    Cadence,
    string
  >,
  statuses: {
    detected: 'Detected',
    kept: 'Kept',
    cancel_pending: 'Cancelling',
    cancelled: 'Cancelled',
    dismissed: 'Dismissed',
  } satisfies Record<SubscriptionRow['status'], string>,
  last: (day: string): string => `Last charged ${day}`,
  next: (day: string): string => `Next expected ${day}`,
  chargedAgain: 'Charged again after you cancelled',
  priceRose: (before: string): string => `The price went up from ${before}`,
  chosen: (merchant: string, status: string): string => `${merchant}: ${status.toLowerCase()}`,
  keep: 'Keep',
  cancel: 'Cancel',
  markCancelled: 'Mark cancelled',
  dismiss: 'Dismiss',
  howTo: (merchant: string): string => `How to cancel ${merchant}`,
  openPage: 'Open their cancel page',
};
