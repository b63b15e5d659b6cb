import type { NotificationPermission } from './notificationPermission';
import { parseStored, userPrefix, type KeyValueStore } from './storage/keyValue';

export interface Reminders {
  /** Replaces any reminder with that id. Does nothing while permission is denied. */
  schedule(id: string, at: number, text: string): Promise<void>;
  cancel(id: string): Promise<void>;
}

interface Entry {
  id: string;
  at: number;
  text: string;
}

function isEntry(entry: Partial<Entry> | null): entry is Entry {
  return (
    typeof entry?.id === 'string' && typeof entry.at === 'number' && typeof entry.text === 'string'
  );
}

/** Keeps reminders on the device for the open app to fire. Its calls must not overlap. */
export class LocalReminders implements Reminders {
  private readonly key: string;

  constructor(
    private readonly storage: KeyValueStore,
    userId: string,
    private readonly permission: NotificationPermission,
  ) {
    this.key = `${userPrefix(userId)}reminders`;
  }

  async schedule(id: string, at: number, text: string): Promise<void> {
    const entries = await this.pending();
    const isKnown = entries.some((entry) => entry.id === id && entry.at === at);
    if (isKnown || (await this.permission.check()) === 'denied') return;
    await this.keep([...entries.filter((entry) => entry.id !== id), { id, at, text }]);
  }

  async cancel(id: string): Promise<void> {
    await this.keep((await this.pending()).filter((entry) => entry.id !== id));
  }

  async pending(): Promise<Entry[]> {
    const stored = parseStored(await this.storage.getItem(this.key));
    return Array.isArray(stored) ? stored.filter(isEntry) : [];
  }

  /** The texts that are due. They are removed, so each fires once. */
  async takeDue(now: number): Promise<string[]> {
    const entries = await this.pending();
    const due = entries.filter(({ at }) => at <= now);
    if (due.length === 0) return [];
    await this.keep(entries.filter(({ at }) => at > now));
    return (await this.permission.check()) === 'denied' ? [] : due.map(({ text }) => text);
  }

  private keep(entries: Entry[]): Promise<void> {
    return this.storage.setItem(this.key, JSON.stringify(entries));
  }
}
