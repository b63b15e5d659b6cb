import type { Entity, Kind } from '@/rules/records';
import type { QueuedWrite, SavedState, Table } from '@/services/storage/state';
import { parseStored, userPrefix, type KeyValueStore } from './keyValue';
import * as layout from './layout';
import { KINDS } from './parts';
import { toRow, type Row } from './rows';

interface ChangedPart {
  key: string;
  kind: Kind;
  before: readonly Entity[];
  after: readonly Entity[];
}

/** Applies only this tab's changes to what is stored now, so that another tab's are kept. */
function patchPart(
  { kind, before, after }: ChangedPart,
  storedText: string | null | undefined,
): string {
  const stored = parseStored(storedText);
  const isUsable = Array.isArray(stored) && stored.every(Array.isArray);
  const rows = new Map((isUsable ? (stored as Row[]) : []).map((row) => [row[0], row]));
  const unchanged = new Set(isUsable ? before : []);
  const remaining = new Set(after.map(({ id }) => id));
  for (const { id } of before) if (!remaining.has(id)) rows.delete(id);
  for (const entity of after) if (!unchanged.has(entity)) rows.set(entity.id, toRow(kind, entity));
  return JSON.stringify([...rows.values()]);
}

/** Writes what changed between two states, found by comparing references. One save at a time. */
export class Saver {
  private readonly prefix: string;
  /** What this tab knows to be in storage. A failed step leaves it behind, to be tried again. */
  private saved: SavedState;
  private readonly savedWrites: Map<string, QueuedWrite>;
  private latest: SavedState;
  private running: Promise<void> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStore,
    userId: string,
    loaded: SavedState,
  ) {
    this.prefix = userPrefix(userId);
    this.saved = loaded;
    this.latest = loaded;
    this.savedWrites = new Map(loaded.queue.map((write) => [write.writeId, write]));
  }

  save(state: SavedState): Promise<void> {
    this.latest = state;
    const done = this.running.then(() => this.write(this.latest));
    this.running = done.catch(() => undefined);
    return done;
  }

  /**
   * The order makes a kill at any point harmless. A write is stored before its record and removed
   * after it, and the cursor moves only once all it covers is there.
   */
  private async write(state: SavedState): Promise<void> {
    if (state === this.saved) return;
    const added = state.queue.filter((write) => this.savedWrites.get(write.writeId) !== write);
    await this.set(added.map((write) => [layout.queueKey(write), JSON.stringify(write)]));
    for (const write of added) this.savedWrites.set(write.writeId, write);

    await this.writeParts(state);

    const queued = new Set(state.queue.map(({ writeId }) => writeId));
    const gone = [...this.savedWrites.values()].filter(({ writeId }) => !queued.has(writeId));
    if (gone.length > 0)
      await this.storage.multiRemove(gone.map((write) => this.prefix + layout.queueKey(write)));
    for (const { writeId } of gone) this.savedWrites.delete(writeId);

    if (state.cursor !== this.saved.cursor || state.hasPulled !== this.saved.hasPulled) {
      await this.set([[layout.HEAD_KEY, layout.writeHead(state)]]);
    }
    if (state.preferences !== this.saved.preferences) {
      await this.set([[layout.PREFERENCES_KEY, JSON.stringify(state.preferences)]]);
    }
    this.saved = state;
  }

  private async writeParts({ tables }: SavedState): Promise<void> {
    const changed = KINDS.flatMap((kind) =>
      (tables[kind] as Table).flatMap((after, index): ChangedPart[] => {
        const before = this.saved.tables[kind][index] ?? [];
        return before === after ? [] : [{ key: layout.partKey(kind, index), kind, before, after }];
      }),
    );
    if (changed.length === 0) return;
    const stored = new Map(
      await this.storage.multiGet(changed.map(({ key }) => this.prefix + key)),
    );
    await this.set(
      changed.map((part) => [part.key, patchPart(part, stored.get(this.prefix + part.key))]),
    );
    this.saved = { ...this.saved, tables };
  }

  private async set(entries: [string, string][]): Promise<void> {
    if (entries.length === 0) return;
    await this.storage.multiSet(entries.map(([key, text]) => [this.prefix + key, text]));
  }
}

export async function wipeUserData(storage: KeyValueStore, userId: string): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(userPrefix(userId)));
  // The cursor goes first: left behind by a kill, it would hide the removed records from a pull.
  await storage.multiRemove([userPrefix(userId) + layout.HEAD_KEY, ...keys]);
}
