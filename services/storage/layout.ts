import { toEntity } from '@/rules/merge';
import type { Entity, Kind } from '@/rules/records';
import type { Preferences, QueuedWrite, SavedState } from '@/services/storage/state';
import { parseStored } from './keyValue';
import { KINDS } from './parts';
import { fromRow, toRow } from './rows';

// The keys under a user's prefix, and how each value is checked. A reader gives undefined for a
// value that is damaged.

export const STORAGE_VERSION = 1;
export const HEAD_KEY = 'head';
export const PREFERENCES_KEY = 'preferences';

export interface Head extends Pick<SavedState, 'cursor' | 'hasPulled'> {
  version: number;
}

export function partKey(kind: Kind, index: number): string {
  return `part/${kind}/${index}`;
}

/** A key for each write: adding one costs the same however many wait, and tabs cannot collide. */
export function queueKey({ kind, id, writeId }: QueuedWrite): string {
  return `queue/${kind}/${id}/${writeId}`;
}

export function writeHead({ cursor, hasPulled }: Omit<Head, 'version'>): string {
  return JSON.stringify({ version: STORAGE_VERSION, cursor, hasPulled });
}

export function readHead(text: string | null): Head | undefined {
  const { version, cursor, hasPulled } = (parseStored(text) ?? {}) as Partial<Head>;
  if (typeof version !== 'number') return undefined;
  const isWhole = typeof cursor === 'string' && typeof hasPulled === 'boolean';
  if (isWhole) return { version, cursor, hasPulled };
  return version > STORAGE_VERSION ? { version, cursor: '', hasPulled: false } : undefined;
}

export function readPart(kind: Kind, text: string | null): Entity[] | undefined {
  const rows = parseStored(text);
  if (!Array.isArray(rows)) return undefined;
  const entities = rows.map((row) => fromRow(kind, row));
  return entities.includes(undefined) ? undefined : (entities as Entity[]);
}

export function readQueuedWrite(text: string | null): QueuedWrite | undefined {
  const write = (parseStored(text) ?? {}) as QueuedWrite;
  const isWhole =
    KINDS.includes(write.kind) &&
    [write.writeId, write.id].every((value) => typeof value === 'string') &&
    [write.order, write.updatedAt].every(Number.isFinite) &&
    (write.data === null || fromRow(write.kind, toRow(write.kind, toEntity(write, write.data))));
  return isWhole ? write : undefined;
}

export function readPreferences(text: string | null): Preferences {
  const { seenTips, gesturesExplained } = (parseStored(text) ?? {}) as Partial<Preferences>;
  return {
    seenTips: Array.isArray(seenTips) ? seenTips : [],
    gesturesExplained: gesturesExplained === true,
  };
}
