// Device storage keeps a value as its position in its list, so a list may only grow at its end.

export const CATEGORIES = [
  'dining',
  'groceries',
  'shopping',
  'clothing',
  'beauty',
  'electronics',
  'entertainment',
  'transport',
  'travel',
  'subscriptions',
  'bills',
  'health',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const MOODS = ['bored', 'stressed', 'sad', 'tired', 'excited', 'happy'] as const;
export type Mood = (typeof MOODS)[number];

export const TRIGGERS = [
  'sale',
  'boredom',
  'social_media',
  'stress',
  'ad',
  'friends',
  'convenience',
  'reward',
] as const;
export type Trigger = (typeof TRIGGERS)[number];

export const RATINGS = ['unrated', 'worth_it', 'neutral', 'regret'] as const;
export type Rating = (typeof RATINGS)[number];
export type Verdict = Exclude<Rating, 'unrated'>;

export const SOURCES = ['manual', 'linked'] as const;
export type Source = (typeof SOURCES)[number];

export const DATE_KINDS = ['posted'] as const;

export const PAUSE_OUTCOMES = ['abandoned', 'skipped', 'bought', 'waiting'] as const;
export type PauseOutcome = (typeof PAUSE_OUTCOMES)[number];

export const GOAL_TYPES = ['spend_cap_category', 'no_spend_days', 'regret_rate_below'] as const;
export type GoalType = (typeof GOAL_TYPES)[number];

export const GOAL_PERIODS = ['week', 'month'] as const;
export type GoalPeriod = (typeof GOAL_PERIODS)[number];

/** What a user can choose for a challenge. Completed and failed are worked out on reading. */
export const CHALLENGE_CHOICES = ['active', 'abandoned'] as const;
export type ChallengeChoice = (typeof CHALLENGE_CHOICES)[number];

export const CADENCES = ['weekly', 'monthly', 'yearly'] as const;
export type Cadence = (typeof CADENCES)[number];

/** What a user can choose for a subscription. A stored `detected` is a choice taken back. */
export const SUBSCRIPTION_CHOICES = [
  'kept',
  'cancel_pending',
  'cancelled',
  'dismissed',
  'detected',
] as const;
export type SubscriptionChoice = (typeof SUBSCRIPTION_CHOICES)[number];

export const ACCOUNT_TYPES = ['checking', 'credit', 'savings'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

export const ACCOUNT_STATUSES = ['active', 'needs_reauth', 'unlinked'] as const;
