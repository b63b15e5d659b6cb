import type { Account, DataByKind, Kind, WritableKind } from './records';

/** One version of a record. `data` is null once the record is deleted. */
export interface Change<K extends Kind = Kind> {
  kind: K;
  id: string;
  /** Epoch milliseconds. */
  updatedAt: number;
  data: DataByKind[K] | null;
}

export interface Edit<K extends Kind = Kind> extends Change<K> {
  /** The fields that it claims; without this, all. With none, it only creates a missing record. */
  changed?: string[];
}

export interface Write<K extends WritableKind = WritableKind> extends Edit<K> {
  writeId: string;
}

export interface Rejection {
  writeId: string;
  reason: string;
}

export interface PushAnswer {
  rejected: Rejection[];
  /** If asked for, and anything was stored: shown at a pull, it finds out whether that was lost. */
  receipt?: string;
}

export interface PullAnswer {
  changes: Change[];
  cursor: string;
  hasMore: boolean;
  /** How many changes follow this page, for showing progress. */
  remaining: number;
  /** Set when the server may have lost what it had confirmed: the time of the latest of that. */
  lostUpTo?: number;
}

export interface CodeAnswer {
  delivery: 'email' | 'console';
}

export interface SignInAnswer {
  token: string;
  isNew: boolean;
  userId: string;
}

export interface Institution {
  id: string;
  name: string;
  demo: boolean;
}

export interface AccountsAnswer {
  accounts: Account[];
}

export interface ErrorAnswer {
  error: string;
  message: string;
}
