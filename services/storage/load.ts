import { KINDS, type Entity, type Kind, type WritableKind } from '@/rules/records';
import { dataOf } from '@/rules/records/entity';
import { BUNDLE_AREA, readChunk, sealOf } from './bundles';
import { userPrefix, type KeyValueStore } from './keyValue';
import * as layout from './layout';
import { emptyState, partOf } from './parts';
import { readPreferences } from './preferences';
import type { QueuedWrite, SavedState } from './state';

export type LoadProblem = 'unreadable' | 'damaged' | 'newer';

export class LoadFailure extends Error {
  constructor(readonly problem: LoadProblem) {
    super(`Device storage is ${problem}`);
  }
}

/**
 * Reads all that is stored, and names the keys whose values are damaged. Writes nothing, and passes
 * over the keys of a later release.
 */
async function read(
  storage: KeyValueStore,
  prefix: string,
): Promise<{ state: SavedState; damaged: string[] }> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const state = emptyState();
  const queue = new Map<string, QueuedWrite>();
  const damaged: string[] = [];

  const take = (key: string, text: string): boolean => {
    const [area, kind, index] = key.split('/') as [string, Kind, string];
    if (area === layout.PREFERENCES_KEY) state.preferences = readPreferences(text);
    if (area === layout.HEAD_KEY) {
      const head = layout.readHead(text);
      if (!head) return false;
      if (head === 'newer') throw new LoadFailure('newer');
      Object.assign(state, head);
    } else if (area === 'queue') {
      const write = layout.readQueuedWrite(text);
      if (!write) return false;
      queue.set(write.writeId, write);
    } else if (area === BUNDLE_AREA) {
      if (key === sealOf(key) || !keys.includes(prefix + sealOf(key))) return true;
      const writes = readChunk(key, text);
      if (!writes) return false;
      // One that the server refused has a key of its own too, which says why.
      for (const write of writes) if (!queue.has(write.writeId)) queue.set(write.writeId, write);
    } else if (area === 'part' && KINDS.includes(kind)) {
      const part = state.tables[kind][+index] && layout.readPart(kind, text);
      if (!part) return false;
      (state.tables[kind] as Entity[][])[+index] = part;
    }
    return true;
  };

  for (const [fullKey, text] of await storage.multiGet(keys)) {
    const key = fullKey.slice(prefix.length);
    // Another tab may have just sent a write and removed it. Nothing else is ever removed.
    if (text === null && /^(queue|bundle)\//.test(key)) continue;
    if (text === null || !take(key, text)) damaged.push(key);
  }
  state.queue = [...queue.values()].sort((a, b) => a.order - b.order);
  return { state, damaged };
}

/** A queued write's key names its record, so a damaged one can be made again from that record. */
function rebuiltWrite(key: string, { tables }: SavedState): QueuedWrite | undefined {
  const [area, kind, id = '', writeId = ''] = key.split('/') as [
    string,
    WritableKind,
    string?,
    string?,
  ];
  if (area !== 'queue' || !KINDS.includes(kind)) return undefined;
  const part: readonly Entity<WritableKind>[] = tables[kind][partOf(kind, id)] ?? [];
  const entity = part.find((candidate) => candidate.id === id);
  return (
    entity && { writeId, kind, id, updatedAt: entity.updatedAt, data: dataOf(entity), order: 0 }
  );
}

/**
 * Loads a user's data, or throws without having changed anything. With `repair`, what is still
 * damaged is let go, and the cursor is reset so that the server sends it again.
 */
export async function loadSavedState(
  storage: KeyValueStore,
  userId: string,
  repair: boolean,
): Promise<SavedState> {
  const prefix = userPrefix(userId);
  const { state, damaged } = await read(storage, prefix);
  if (damaged.length === 0) return state;
  if (!repair) throw new LoadFailure('damaged');

  const rebuilt = damaged.flatMap((key) => rebuiltWrite(key, state) ?? []);
  const repaired = { ...state, queue: [...rebuilt, ...state.queue], cursor: '', hasPulled: false };
  const rewritten = new Map([[layout.HEAD_KEY, layout.writeHead(repaired)]]);
  for (const write of rebuilt) rewritten.set(layout.queueKey(write), JSON.stringify(write));
  await storage.multiSet([...rewritten].map(([key, text]) => [prefix + key, text]));
  const lost = damaged.filter((key) => !rewritten.has(key));
  if (lost.length > 0) await storage.multiRemove(lost.map((key) => prefix + key));
  return repaired;
}
