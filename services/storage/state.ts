import type { Entity, Kind } from '@/rules/records';
import type { Write } from '@/rules/wire';
import type { Preferences } from './preferences';

/** A kind's records, split into parts that are stored under one key each. */
export type Table<K extends Kind = Kind> = readonly (readonly Entity<K>[])[];
export type Tables = { [K in Kind]: Table<K> };

export interface QueuedWrite extends Write {
  /** Sorts the queue after loading. */
  order: number;
  /** The key of the chunk that holds it, if it came in a bundle. */
  chunk?: string;
  /** A delete is held until then, so that it can be undone. */
  heldUntil?: number;
  /** Held for longer, by the running app alone: it does not outlast a restart. */
  isPinned?: boolean;
  /** Why the server refused it. It is kept aside until the user deals with it. */
  rejection?: string;
}

/** Everything a device keeps for one user. */
export interface SavedState {
  tables: Tables;
  queue: readonly QueuedWrite[];
  cursor: string;
  /** For pushes that no pull has followed yet. */
  receipts: readonly string[];
  /** Whether a pull has ever reached the end, so that a missing record is really missing. */
  hasPulled: boolean;
  preferences: Preferences;
}

export interface Session {
  userId: string;
  email: string;
  token: string;
}
