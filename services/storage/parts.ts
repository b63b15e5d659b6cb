import hash from '@emotion/hash';
import type { Kind } from '@/rules/records';
import type { SavedState, Tables } from '@/services/storage/state';

/** A rating rewrites one part, about 15 kB at 20,000 purchases. Part of the stored format. */
const PART_COUNTS: Record<Kind, number> = {
  purchase: 256,
  pauseSession: 8,
  lessonProgress: 1,
  goal: 1,
  challenge: 1,
  streak: 1,
  subscription: 1,
  settings: 1,
  account: 1,
};

export const KINDS = Object.keys(PART_COUNTS) as Kind[];

export function partOf(kind: Kind, id: string): number {
  return parseInt(hash(id), 36) % PART_COUNTS[kind];
}

export function emptyState(): SavedState {
  const tables = Object.fromEntries(
    KINDS.map((kind) => [kind, Array.from({ length: PART_COUNTS[kind] }, () => [])]),
  );
  return {
    tables: tables as unknown as Tables,
    queue: [],
    cursor: '',
    hasPulled: false,
    preferences: { seenTips: [], gesturesExplained: false },
  };
}
