import hash from '@emotion/hash';
import { KINDS, RECORDS, type Kind } from '@/rules/records';
import { readPreferences } from './preferences';
import type { SavedState, Tables } from './state';

export function partOf(kind: Kind, id: string): number {
  return parseInt(hash(id), 36) % RECORDS[kind].parts;
}

export function emptyState(): SavedState {
  const tables = Object.fromEntries(
    KINDS.map((kind) => [kind, Array.from({ length: RECORDS[kind].parts }, () => [])]),
  );
  return {
    tables: tables as unknown as Tables,
    queue: [],
    cursor: '',
    receipts: [],
    hasPulled: false,
    preferences: readPreferences(null),
  };
}
