import hash from '@emotion/hash';
import { KINDS, RECORDS, type Entity, type Kind } from '@/rules/records';
import { parseStored } from './keyValue';
import { fromRow } from './rows';
import type { QueuedWrite, SavedState } from './state';

// The keys under a user's prefix, and how each value is checked. A reader gives undefined for a
// value that is damaged.

export const STORAGE_VERSION = 2;
export const HEAD_KEY = 'head';
export const PREFERENCES_KEY = 'preferences';

export type Progress = Pick<SavedState, 'cursor' | 'receipts' | 'hasPulled'>;

interface Head extends Progress {
  version: number;
  knows?: string;
}

/** Changes when a release gains a kind, a field or a value. */
const KNOWS = hash(
  KINDS.map((kind) => [
    kind,
    [...RECORDS[kind].fields.values()].map(({ name, choices }) => [name, choices?.length]),
  ]).join(),
);

/** The head of storage that lacks some of the history. No head is shorter, so it always fits. */
export const PARTIAL_HEAD = JSON.stringify({
  version: STORAGE_VERSION,
  cursor: '',
  hasPulled: false,
});

export function partKey(kind: Kind, index: number): string {
  return `part/${kind}/${index}`;
}

/** A key for each write: adding one costs the same however many wait, and tabs cannot collide. */
export function queueKey({ kind, id, writeId }: QueuedWrite): string {
  return `queue/${kind}/${id}/${writeId}`;
}

export function writeHead({ cursor, receipts, hasPulled }: Progress): string {
  const head: Head = { version: STORAGE_VERSION, knows: KNOWS, cursor, receipts, hasPulled };
  return JSON.stringify(head);
}

export function readHead(text: string | null): Progress | 'newer' | undefined {
  const {
    version,
    knows,
    cursor,
    receipts = [],
    hasPulled,
  } = (parseStored(text) ?? {}) as Partial<Head>;
  if (typeof version !== 'number') return undefined;
  if (version > STORAGE_VERSION) return 'newer';
  if (typeof cursor !== 'string' || typeof hasPulled !== 'boolean' || !Array.isArray(receipts)) {
    return undefined;
  }
  // What another release pulled is pulled again, since it may have passed over what this one knows.
  return { cursor: knows === KNOWS ? cursor : '', receipts, hasPulled };
}

export function readPart(kind: Kind, text: string | null): Entity[] | undefined {
  const rows = parseStored(text);
  if (!Array.isArray(rows)) return undefined;
  const entities = rows.map((row) => fromRow(kind, row));
  if (entities.includes(undefined)) return undefined;
  return (entities.includes(null) ? entities.filter(Boolean) : entities) as Entity[];
}

function hasRequiredFields(kind: Kind, data: unknown): boolean {
  return [...RECORDS[kind].fields.values()].every(
    ({ name, isOptional }) => isOptional || name in Object(data),
  );
}

export function readQueuedWrite(text: string | null): QueuedWrite | undefined {
  const { isPinned, ...write } = (parseStored(text) ?? {}) as QueuedWrite;
  const { kind, data, changed = [] } = write;
  const isWhole =
    [write.writeId, kind, write.id].every((value) => typeof value === 'string') &&
    [write.order, write.updatedAt].every(Number.isFinite) &&
    Array.isArray(changed) &&
    // A later release's kind is sent as it is.
    (data === null || !KINDS.includes(kind) || hasRequiredFields(kind, data));
  return isWhole ? write : undefined;
}
