import { parseStored } from './keyValue';

/** What belongs to this device alone and is not synced. */
export interface Preferences {
  seenTips: string[];
  gesturesExplained: boolean;
  reminderOffered: boolean;
  /** Waits that lapsed up to this time have been told of. */
  lapsesSeenUntil: number;
  /** When this device last had the linked accounts refreshed by themselves. */
  accountsRefreshedAt: number;
}

/** A damaged preference goes back to its default, and an unknown one is kept. */
export function readPreferences(text: string | null): Preferences {
  const stored: Partial<Preferences> = Object(parseStored(text));
  return {
    ...stored,
    seenTips: Array.isArray(stored.seenTips) ? stored.seenTips : [],
    gesturesExplained: stored.gesturesExplained === true,
    reminderOffered: stored.reminderOffered === true,
    lapsesSeenUntil: Number(stored.lapsesSeenUntil) || 0,
    accountsRefreshedAt: Number(stored.accountsRefreshedAt) || 0,
  };
}
