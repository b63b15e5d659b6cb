import { randomUUID } from 'node:crypto';
import { runInThisContext } from 'node:vm';
import type { Purchase, PurchaseData } from '@/rules/records';
import type { Change } from '@/rules/wire';
import type { Device } from '@/services/device';
import type { TextFile } from '@/services/saveFile';
import type { KeyValueStore } from '@/services/storage/keyValue';
import { syncNow } from '@/store/actions/online';
import type { PurchaseDetails } from '@/store/actions/purchases';
import { selectPurchase, selectPurchases } from '@/store/selectors/purchases';
import { SessionKeeper } from '@/store/sessionKeeper';
import type { SyncOutcome } from '@/store/status';
import type { AppDispatch, AppStore, RootState } from '@/store/types';
import { startServer, type TestServer } from './server';

export const NOON = Date.parse('2026-03-10T12:00:00Z');

export const COFFEE: PurchaseDetails = {
  merchant: 'Corner Coffee',
  amountMinor: 380,
  currency: 'USD',
  date: '2026-03-01',
  category: 'dining',
};

export function purchaseOf(id: string, fields: Partial<Purchase> = {}): Purchase {
  return { ...COFFEE, source: 'manual', rating: 'unrated', id, updatedAt: 1, ...fields };
}

/** Jest hands tests a copy of `process.env`, and only the real one moves the time zone. */
export function setZone(zone: string): void {
  (runInThisContext('process') as NodeJS.Process).env.TZ = zone;
}

type StorageListener = (key: string, text: string | null) => void;

/** What outlives the app. Tabs share one. Keys are written one by one, as in a browser. */
export class Disk {
  readonly values: Map<string, string>;
  readonly listeners = new Map<StorageListener, Phone>();
  /** Refuses every write. */
  isFull = false;
  /** Refuses, as a browser does, a write that grows it past this many characters. */
  capacity = Infinity;
  /** Runs before each read of a user's data, and may throw or wait. */
  beforeRead: (key: string) => void | Promise<void> = () => undefined;
  afterWrite: () => void = () => undefined;

  constructor(values: Iterable<[string, string]> = []) {
    this.values = new Map(values);
  }

  get size(): number {
    return [...this.values].reduce((sum, [key, text]) => sum + key.length + text.length, 0);
  }

  private refuses(key: string, text: string): boolean {
    const growth = text.length - (this.values.get(key)?.length ?? -key.length);
    return (
      this.isFull || (this.capacity < Infinity && growth > 0 && this.size + growth > this.capacity)
    );
  }

  seenBy(writer: Phone): KeyValueStore {
    const get = async (key: string): Promise<string | null> => {
      if (key.startsWith('coach/')) await this.beforeRead(key);
      return this.values.get(key) ?? null;
    };
    const put = (key: string, text: string | null): void => {
      if (text !== null && this.refuses(key, text)) throw new Error('QuotaExceededError');
      if ((this.values.get(key) ?? null) === text) return;
      if (text === null) this.values.delete(key);
      else this.values.set(key, text);
      this.afterWrite();
      for (const [listener, phone] of this.listeners) {
        if (phone !== writer)
          setImmediate(() => this.listeners.has(listener) && listener(key, text));
      }
    };
    return {
      getAllKeys: async () => [...this.values.keys()],
      getItem: get,
      setItem: async (key, text) => put(key, text),
      multiGet: (keys) =>
        Promise.all(
          keys.map(async (key): Promise<[string, string | null]> => [key, await get(key)]),
        ),
      multiSet: async (entries) => entries.forEach(([key, text]) => put(key, text)),
      multiRemove: async (keys) => keys.forEach((key) => put(key, null)),
    };
  }
}

export type Network = 'online' | 'offline' | 'losesAnswers' | 'repeatsRequests';

/** Lets storage finish. Its work is all promises and zero-length timers. */
export async function settle(): Promise<void> {
  for (let turn = 0; turn < 4; turn += 1) {
    jest.advanceTimersByTime(0);
    await new Promise((resolve) => setImmediate(resolve));
  }
}

/** The app's store on an in-memory device. */
export class Phone {
  readonly device: Device;
  keeper: SessionKeeper;
  network: Network = 'online';
  /** How far this device's clock is from the true one. */
  clockError = 0;
  permission: 'granted' | 'denied' = 'granted';
  /** Runs once the server has answered, and may wait or give another answer. */
  onAnswer: (response: Response, init: RequestInit) => Response | Promise<Response> = (it) => it;
  readonly files: TextFile[] = [];
  readonly reported: string[] = [];
  private readonly wakeListeners = new Set<() => void>();

  constructor(
    private readonly world: World,
    readonly disk: Disk,
  ) {
    const storage = disk.seenBy(this);
    const permission = async () => this.permission;
    this.device = {
      storage,
      secrets: { ...storage, removeItem: (key) => storage.multiRemove([key]) },
      connection: { baseUrl: world.server.url, fetch: (url, init) => this.fetch(url, init) },
      events: {
        onWake: (listener) => {
          this.wakeListeners.add(listener);
          return () => this.wakeListeners.delete(listener);
        },
        onStorageChange: (listener) => {
          disk.listeners.set(listener, this);
          return () => disk.listeners.delete(listener);
        },
      },
      notifications: { check: permission, request: permission },
      now: () => world.now + this.clockError,
      newId: () => randomUUID(),
      saveFile: async (file) => void this.files.push(file),
      discardSavedFiles: () => void this.files.splice(0),
      reportFailure: (code) => void this.reported.push(code),
    };
    this.keeper = new SessionKeeper(this.device);
  }

  get session() {
    const session = this.keeper.getState();
    if (session.phase !== 'ready') throw new Error(`Not signed in: ${JSON.stringify(session)}`);
    return session;
  }

  get store(): AppStore {
    return this.session.store;
  }

  get dispatch(): AppDispatch {
    return this.store.dispatch;
  }

  get state(): RootState {
    return this.store.getState();
  }

  get purchases(): Purchase[] {
    return [...selectPurchases(this.state)].sort((a, b) => (a.id < b.id ? -1 : 1));
  }

  /** The purchases as stored, before anything is worked out for showing them. */
  get records(): Purchase[] {
    return this.state.saved.tables.purchase.flat().sort((a, b) => (a.id < b.id ? -1 : 1));
  }

  purchase(id: string): Purchase | undefined {
    return selectPurchase(this.state, id);
  }

  async signIn(email: string): Promise<void> {
    await this.keeper.api.requestCode(email);
    await this.keeper.signIn(email, this.world.server.codeFor(email));
    await this.sync();
  }

  async sync(): Promise<SyncOutcome> {
    const outcome = await this.dispatch(syncNow());
    await settle();
    return outcome;
  }

  wake(): void {
    for (const listener of this.wakeListeners) listener();
  }

  async restart(): Promise<void> {
    await this.shut();
    this.keeper = new SessionKeeper(this.device);
    await this.keeper.start();
  }

  async shut(): Promise<void> {
    for (const [listener, phone] of this.disk.listeners) {
      if (phone === this) this.disk.listeners.delete(listener);
    }
    await this.keeper.stop();
  }

  private async fetch(url: string, init: RequestInit): Promise<Response> {
    const { network } = this;
    if (network === 'offline') throw new TypeError('Network request failed');
    if (network === 'repeatsRequests') await (await fetch(url, init)).text();
    const sent = await fetch(url, init);
    const response = new Response(await sent.text(), { status: sent.status });
    if (network === 'losesAnswers') throw new TypeError('Network request failed');
    return this.onAnswer(response, init);
  }
}

/** The real server, the true time, and the devices of one test. */
export class World {
  server!: TestServer;
  now = NOON;
  email = '';
  private phones: Phone[] = [];

  device(disk: Disk = new Disk()): Phone {
    const phone = new Phone(this, disk);
    this.phones.push(phone);
    return phone;
  }

  async signedIn(): Promise<Phone> {
    const phone = this.device();
    await phone.signIn(this.email);
    return phone;
  }

  /** Launches the app on storage that is already there. */
  async launch(disk: Disk, network: Network = 'online'): Promise<Phone> {
    const phone = this.device(disk);
    phone.network = network;
    await phone.keeper.start();
    return phone;
  }

  /** What the server holds for the user that a device is signed in as. */
  async stored({ disk }: Phone): Promise<Purchase[]> {
    const { token } = JSON.parse(disk.values.get('coach.session') ?? '');
    const changes: Change[] = [];
    for (let page = { cursor: '', hasMore: true, changes }; page.hasMore;) {
      page = (await this.server.call(token, 'GET', `/sync?since=${page.cursor}`)).body;
      changes.push(...page.changes);
    }
    return changes
      .filter(({ kind, data }) => kind === 'purchase' && data)
      .map(({ id, updatedAt, data }) => ({ ...(data as PurchaseData), id, updatedAt }))
      .sort((a, b) => (a.id < b.id ? -1 : 1));
  }

  /** Shuts every device, and moves on to a new user. */
  async reset(): Promise<void> {
    await Promise.all(this.phones.splice(0).map((phone) => phone.shut()));
    this.email = `${randomUUID()}@example.com`;
    this.now = NOON;
  }
}

/** Timers only run when a test moves them, so nothing syncs behind its back. */
export function setUpWorld(serve = (now: () => number) => startServer({ now })): World {
  const world = new World();
  beforeAll(async () => {
    world.server = await serve(() => world.now);
    jest.useFakeTimers({
      doNotFake: [
        'Date',
        'hrtime',
        'nextTick',
        'performance',
        'queueMicrotask',
        'setImmediate',
        'clearImmediate',
      ],
    });
  });
  beforeEach(() => {
    setZone('UTC');
    return world.reset();
  });
  afterAll(async () => {
    await world.reset();
    jest.useRealTimers();
    await world.server.close();
  });
  return world;
}

/** Storage leaves out a field that is null, so records are compared without those. */
export function withoutNulls<T>(value: T): T {
  return JSON.parse(JSON.stringify(value, (_name, field) => field ?? undefined));
}
