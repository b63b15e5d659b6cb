import { account } from './account';
import { challenge } from './challenge';
import type { DataOf, Declaration } from './declare';
import { goal } from './goal';
import { lessonProgress } from './lessonProgress';
import { merchant } from './merchant';
import { pauseSession } from './pauseSession';
import { purchase } from './purchase';
import { remnant } from './remnant';
import { settings } from './settings';
import { statement } from './statement';
import { streak } from './streak';
import { subscription } from './subscription';

const WRITABLE = {
  purchase,
  pauseSession,
  lessonProgress,
  goal,
  challenge,
  streak,
  subscription,
  merchant,
  statement,
  settings,
};
const ALL = { ...WRITABLE, account, remnant };

export type Kind = keyof typeof ALL;
export type WritableKind = keyof typeof WRITABLE;
export type DataByKind = { [K in Kind]: DataOf<(typeof ALL)[K]> };

export const RECORDS: Record<Kind, Declaration> = ALL;
export const KINDS = Object.keys(ALL) as Kind[];
export const WRITABLE_KINDS = Object.keys(WRITABLE) as WritableKind[];

/** A record as the app and the rules hold it: its data beside its id and stamp. */
export type Entity<K extends Kind = Kind> = DataByKind[K] & {
  id: string;
  updatedAt: number;
  /** Fields and values that only a later release knows, as they came. */
  foreign?: Record<string, unknown>;
};

export type PurchaseData = DataByKind['purchase'];
export type PauseSessionData = DataByKind['pauseSession'];
export type GoalData = DataByKind['goal'];
export type ChallengeData = DataByKind['challenge'];
export type StreakData = DataByKind['streak'];
export type SettingsData = DataByKind['settings'];
export type AccountData = DataByKind['account'];

export type Purchase = Entity<'purchase'>;
export type PauseSession = Entity<'pauseSession'>;
export type LessonProgress = Entity<'lessonProgress'>;
export type Goal = Entity<'goal'>;
export type Challenge = Entity<'challenge'>;
export type Subscription = Entity<'subscription'>;
export type Account = Entity<'account'>;
