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
export function isHeld({ heldUntil = 0, isPinned = false }: QueuedWrite, now: number): boolean {
  return isPinned || (heldUntil > now && heldUntil - now <= HOLD_MS);
}

export function isUnsent({ rejection }: QueuedWrite): boolean {
  return rejection === undefined;
}

export function nextOrder(queue: readonly QueuedWrite[], now: number): number {
  return Math.max(now, (queue.at(-1)?.order ?? 0) + 1);
}

function claimsAllOf({ changed }: Write, earlier: Write): boolean {
  return !changed || (earlier.changed?.every((name) => changed.includes(name)) ?? false);
}

/**
 * A write replaces an earlier one whose every field it claims. Others keep their place, and with it
 * the time at which they were made. A refused one is tried again as part of the new write, which may
 * have mended it. A delete may be undone, so it replaces nothing.
 */
export function enqueue(
  queue: readonly QueuedWrite[],
  writes: readonly QueuedWrite[],
): QueuedWrite[] {
  const ids = new Set(writes.map(({ id }) => id));
  const added = new Map(writes.map((write) => [recordKey(write), write]));
  const kept = queue.filter((earlier) => {
    const write = ids.has(earlier.id) && added.get(recordKey(earlier));
    if (!write || write.data === null) return true;
    if (isUnsent(earlier)) return !claimsAllOf(write, earlier);
    const changed = earlier.changed &&
      write.changed && [...new Set([...earlier.changed, ...write.changed])];
    added.set(recordKey(write), { ...write, changed, chunk: undefined });
    return false;
  });
  return [...kept, ...added.values()];
}

export function nextBatch(queue: readonly QueuedWrite[], now: number): Write[] {
  const batch: Write[] = [];
  let characters = 0;
  for (const queued of queue) {
    if (!isUnsent(queued) || isHeld(queued, now)) continue;
    const { writeId, kind, id, updatedAt, data, changed } = queued;
    batch.push({ writeId, kind, id, updatedAt, data, changed });
    characters += JSON.stringify(data).length;
    if (batch.length === LIMITS.writesPerPush || characters > CHARACTERS_PER_PUSH) break;
  }
  return batch;
}
