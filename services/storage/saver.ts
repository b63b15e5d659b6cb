import { KINDS, type Entity, type Kind } from '@/rules/records';
import { BUNDLE_AREA, sealOf, writeChunks } from './bundles';
import { parseStored, userPrefix, type KeyValueStore } from './keyValue';
import * as layout from './layout';
import { toRow, type Row } from './rows';
import type { QueuedWrite, SavedState, Table } from './state';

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
  for (const entity of after) {
    if (!unchanged.has(entity)) rows.set(entity.id, toRow(kind, entity, rows.get(entity.id)));
  }
  return JSON.stringify([...rows.values()]);
}

/** The keys that hold a queue, with the write under each key that holds one alone. */
function keysOf(queue: readonly QueuedWrite[]): Map<string, QueuedWrite | undefined> {
  const keys = new Map<string, QueuedWrite | undefined>();
  for (const write of queue) {
    if (!write.chunk) keys.set(layout.queueKey(write), write);
    else if (!keys.has(write.chunk))
      keys.set(write.chunk, undefined).set(sealOf(write.chunk), undefined);
  }
  return keys;
}

/** Writes what changed between two states, found by comparing references. One save at a time. */
export class Saver {
  private readonly prefix: string;
  /** What this tab knows to be in storage. A failed step leaves it behind, to be tried again. */
  private saved: SavedState;
  private readonly queueKeys: Map<string, QueuedWrite | undefined>;
  private latest: SavedState;
  /** Storage lacks records that this tab holds, so a cursor stored from here would hide them. */
  private isPartial = false;
  private running: Promise<void> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStore,
    userId: string,
    loaded: SavedState,
  ) {
    this.prefix = userPrefix(userId);
    this.saved = loaded;
    this.latest = loaded;
    this.queueKeys = keysOf(loaded.queue);
  }

  save(state: SavedState): Promise<void> {
    this.latest = state;
    return this.inTurn(() => this.write(this.latest));
  }

  /** Stores a bundle whole, or rejects and leaves none of it. */
  saveBundle(writes: readonly QueuedWrite[]): Promise<void> {
    return this.inTurn(async () => {
      const chunks = writeChunks(writes);
      await this.removeUnsealedChunks();
      try {
        await this.set(chunks);
        await this.set(chunks.slice(0, 1).map(([key]) => [sealOf(key), 'true']));
      } catch (error) {
        await this.removeUnsealedChunks();
        throw error;
      }
    });
  }

  /** Resolves once the saves that have begun are over. */
  idle(): Promise<void> {
    return this.running;
  }

  private inTurn(step: () => Promise<void>): Promise<void> {
    const done = this.running.then(step);
    this.running = done.catch(() => undefined);
    return done;
  }

  /**
   * The order makes a kill at any point harmless. A write is stored before its record and removed
   * after it, and the cursor moves only once all it covers is there.
   */
  private async write(state: SavedState): Promise<void> {
    if (state === this.saved) return;
    const queueKeys = state.queue === this.saved.queue ? this.queueKeys : keysOf(state.queue);
    await this.addWrites(queueKeys);
    try {
      await this.writeParts(state);
    } finally {
      // Even if their records did not fit: the server has them, and this frees room.
      const gone = [...this.queueKeys.keys()].filter((key) => !queueKeys.has(key));
      await this.remove(gone);
      for (const key of gone) this.queueKeys.delete(key);
      this.saved = { ...this.saved, queue: state.queue };
    }
    await this.writeHead(state);
    if (state.preferences !== this.saved.preferences) {
      await this.set([[layout.PREFERENCES_KEY, JSON.stringify(state.preferences)]]);
    }
    this.saved = state;
  }

  private async addWrites(queueKeys: Saver['queueKeys']): Promise<void> {
    const added = [...queueKeys]
      .filter(([key, write]) => write !== this.queueKeys.get(key))
      .map(([key, write]): [string, string] => [key, JSON.stringify(write)]);
    await this.set(added).catch((error: unknown) => this.makeRoomFor(added, error));
    for (const [key, write] of queueKeys) this.queueKeys.set(key, write);
  }

  /** Synced history gives way to unsent writes, a part at a time, since it can be fetched again. */
  private async makeRoomFor(entries: [string, string][], refusal: unknown): Promise<void> {
    // Storage that refuses even this would refuse the writes too, so it keeps its history.
    await this.set([[layout.HEAD_KEY, layout.PARTIAL_HEAD]]);
    this.isPartial = true;
    for (const [index, part] of this.saved.tables.purchase.entries()) {
      if (part.length === 0) continue;
      await this.set([[layout.partKey('purchase', index), '[]']]);
      try {
        return await this.set(entries);
      } catch {
        // Not enough yet.
      }
    }
    throw refusal;
  }

  private async writeParts({ tables }: SavedState): Promise<void> {
    const changed = KINDS.filter((kind) => tables[kind] !== this.saved.tables[kind]).flatMap(
      (kind) =>
        (tables[kind] as Table).flatMap((after, index): ChangedPart[] => {
          const before = this.saved.tables[kind][index] ?? [];
          return before === after
            ? []
            : [{ key: layout.partKey(kind, index), kind, before, after }];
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

  private async writeHead(state: SavedState): Promise<void> {
    const head = layout.writeHead(state);
    if (this.isPartial || head === layout.writeHead(this.saved)) return;
    const stored = layout.readHead(await this.storage.getItem(this.prefix + layout.HEAD_KEY));
    // The site's data was cleared with the app open, or another tab made room or runs another release.
    this.isPartial =
      stored === 'newer' ||
      (this.saved.cursor !== '' && !stored?.cursor) ||
      (this.saved.hasPulled && !stored?.hasPulled);
    if (!this.isPartial) await this.set([[layout.HEAD_KEY, head]]);
  }

  private async removeUnsealedChunks(): Promise<void> {
    const keys = (await this.storage.getAllKeys())
      .filter((key) => key.startsWith(`${this.prefix}${BUNDLE_AREA}/`))
      .map((key) => key.slice(this.prefix.length));
    await this.remove(keys.filter((key) => !keys.includes(sealOf(key))));
  }

  private async set(entries: [string, string][]): Promise<void> {
    if (entries.length === 0) return;
    await this.storage.multiSet(entries.map(([key, text]) => [this.prefix + key, text]));
  }

  private async remove(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.storage.multiRemove(keys.map((key) => this.prefix + key));
  }
}
