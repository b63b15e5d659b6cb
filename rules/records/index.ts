import type { ClockTime, Day, Instant, Money } from '@/types/values';
import type {
  AccountStatus,
  AccountType,
  Cadence,
  Category,
  ChallengeChoice,
  GoalPeriod,
  GoalType,
  Mood,
  PauseOutcome,
  Rating,
  Source,
  SubscriptionChoice,
  Trigger,
} from '@/types/vocabulary';

export interface PurchaseData extends Money {
  source: Source;
  merchant: string;
  date: Day;
  time?: ClockTime | null;
  category: Category;
  rating: Rating;
  mood?: Mood | null;
  trigger?: Trigger | null;
  ratedAt?: Instant | null;
  note?: string | null;
  /** How many of the `repeats` are included in `amountMinor`. Absent means one. */
  countedRepeats?: number | null;
  /** Set by the server, like the three fields after it. */
  accountId?: string | null;
  /** The payee as the bank wrote it. */
  bankText?: string | null;
  /** How many equal rows the bank delivered at once. Absent means one. */
  repeats?: number | null;
  demo?: boolean | null;
}

export interface PauseSessionData {
  item: string;
  priceMinor: number;
  currency: string;
  link?: string | null;
  startedAt: Instant;
  outcome: PauseOutcome;
  remindAt?: Instant | null;
}

/** Its id is the lesson's id. */
export interface LessonProgressData {
  lessonId: string;
  /** The page that was open last, counted from 0. */
  lastPage: number;
  completedAt?: Instant | null;
}

export interface EarlierTarget {
  /** Periods that start before this day are judged by `target`. */
  before: Day;
  target: number;
}

export interface GoalData {
  type: GoalType;
  category?: Category | null;
  /** Minor units for a cap, days for no-spend days, whole percent for a regret rate. */
  target: number;
  currency?: string | null;
  period: GoalPeriod;
  startDate: Day;
  createdAt?: Instant | null;
  /** Oldest first. Kept so that editing a target does not rewrite past results. */
  earlierTargets?: EarlierTarget[] | null;
}

export interface ChallengeData {
  templateId: string;
  title: string;
  durationDays: number;
  startDate: Day;
  status: ChallengeChoice;
  dailyChecks: Day[];
}

export interface StreakData {
  activeDays: Day[];
}

/** A user's choice about a recurring charge, with the price it had then. */
export interface SubscriptionData extends Money {
  merchant: string;
  cadence: Cadence;
  status: SubscriptionChoice;
  reviewedOn: Day;
}

export interface SettingsData {
  currency: string;
  reminderTime: ClockTime;
  focusCategories: Category[];
  onboarded: boolean;
  hourlyPayMinor?: number | null;
  hourlyPayCurrency?: string | null;
  /** Off unless true. */
  dailyReminder?: boolean | null;
  /** On unless false. */
  pauseReminders?: boolean | null;
}

export interface AccountData {
  institutionId: string;
  institutionName: string;
  accountName: string;
  type: AccountType;
  balanceMinor: number;
  currency: string;
  status: AccountStatus;
  lastSyncedAt: Instant;
  /** When expired access was last granted again. */
  reconnectedAt?: Instant | null;
  demo?: boolean | null;
}

export interface DataByKind {
  purchase: PurchaseData;
  pauseSession: PauseSessionData;
  lessonProgress: LessonProgressData;
  goal: GoalData;
  challenge: ChallengeData;
  streak: StreakData;
  subscription: SubscriptionData;
  settings: SettingsData;
  account: AccountData;
}

export type Kind = keyof DataByKind;
export type WritableKind = Exclude<Kind, 'account'>;

/** A record as the app and the rules hold it: its data beside its id and stamp. */
export type Entity<K extends Kind = Kind> = DataByKind[K] & { id: string; updatedAt: number };

export type Purchase = Entity<'purchase'>;
export type PauseSession = Entity<'pauseSession'>;
export type LessonProgress = Entity<'lessonProgress'>;
export type Goal = Entity<'goal'>;
export type Challenge = Entity<'challenge'>;
export type Subscription = Entity<'subscription'>;
export type Account = Entity<'account'>;
