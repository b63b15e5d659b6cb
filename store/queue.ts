import { LIMITS } from '@/rules/limits';
import type { Change, Write } from '@/rules/wire';
import type { QueuedWrite } from '@/services/storage/state';

export const UNDO_MS = 6000;
/** A little longer than Undo is shown, so that a last-moment tap still works. */
export const HOLD_MS = UNDO_MS + 1000;
/** Well under the server's limit, and small enough for a weak connection. */
const CHARACTERS_PER_PUSH = 400_000;

export function recordKey({ kind, id }: Pick<Change, 'kind' | 'id'>): string {
  return `${kind}/${id}`;
}

/** A hold further off than any can be was made under a wrong clock, and has lapsed. */
export function isHeld({ heldUntil = 0 }: QueuedWrite, now: number): boolean {
  return heldUntil > now && heldUntil - now <= HOLD_MS;
}

export function isUnsent({ rejection }: QueuedWrite): boolean {
  return rejection === undefined;
}

/** A write holds its whole record, so it replaces earlier ones. A delete may be undone, so does not. */
export function enqueue(
  queue: readonly QueuedWrite[],
  writes: readonly QueuedWrite[],
): QueuedWrite[] {
  const isReplaced = (earlier: QueuedWrite): boolean =>
    writes.some(
      ({ kind, id, data }) => data !== null && id === earlier.id && kind === earlier.kind,
    );
  return [...queue.filter((earlier) => !isReplaced(earlier)), ...writes];
}

export function nextBatch(queue: readonly QueuedWrite[], now: number): Write[] {
  const batch: Write[] = [];
  let characters = 0;
  for (const queued of queue) {
    if (!isUnsent(queued) || isHeld(queued, now)) continue;
    const { writeId, kind, id, updatedAt, data } = queued;
    batch.push({ writeId, kind, id, updatedAt, data });
    characters += JSON.stringify(data).length;
    if (batch.length === LIMITS.writesPerPush || characters > CHARACTERS_PER_PUSH) break;
  }
  return batch;
}
