import { DAY_MS } from '@/rules/days';
import { exportData } from '@/store/actions/export';
import { addPurchase } from '@/store/actions/purchases';
import { beginSettings, changeSettings } from '@/store/actions/settings';
import { waitingAmong } from '@/store/keptCopies';
import { keepReminders } from '@/store/reminderKeeper';
import { REVOKE_RETRY_MS } from '@/store/sessionKeeper';
import { COFFEE, Disk, settle, setUpWorld, type Phone } from '../harness/device';
import { gate, until } from '../harness/waiting';

const world = setUpWorld();

const tokenOf = ({ disk }: Phone): string => JSON.parse(disk.values.get('coach.session')!).token;
const statusOf = async (token: string) => (await world.server.call(token, 'GET', '/sync')).status;
const ENDS = ['signOut', 'deleteAccount'] as const;

async function withOnePurchase(): Promise<Phone> {
  const phone = await world.signedIn();
  phone.dispatch(addPurchase(COFFEE));
  await phone.sync();
  return phone;
}

describe('a token that was signed out offline', () => {
  it.each<[string, (phone: Phone) => unknown]>([
    ['the network comes back', (phone) => phone.wake()],
    ['the app is next opened', (phone) => phone.restart()],
    ['the server answers again', () => jest.advanceTimersByTime(REVOKE_RETRY_MS)],
  ])('is revoked when %s', async (_when, connect) => {
    const phone = await withOnePurchase();
    const secrets = [tokenOf(phone), world.email, phone.session.userId];
    phone.network = 'offline';
    await phone.keeper.signOut();
    expect(secrets.filter((it) => [...phone.disk.values].join().includes(it))).toEqual([]);
    expect(await statusOf(secrets[0]!)).toBe(200);

    phone.network = 'online';
    await connect(phone);
    await until(() => phone.disk.values.size === 0);
    expect(await statusOf(secrets[0]!)).toBe(401);
  });
});

describe('a copy that outlived its session', () => {
  it.each<[string, (phone: Phone) => Promise<unknown>]>([
    ['expired', (phone) => ((world.now += 91 * DAY_MS), phone.sync())],
    ['was signed out', (phone) => phone.keeper.signOut()],
  ])(
    'is named while it waits, and wiped with its account, if the session %s',
    async (_how, end) => {
      const idle = await withOnePurchase();
      idle.dispatch(addPurchase(COFFEE));
      await end(idle);
      await idle.restart();
      await idle.keeper.revokeEnded();
      expect(idle.keeper.getState().phase).toBe('signedOut');
      expect(waitingAmong(idle.keeper.getCopies())).toEqual([world.email]);

      await (await world.signedIn()).keeper.deleteAccount();
      idle.wake();
      await until(() => idle.disk.values.size === 0 && idle.keeper.getCopies().length === 0);
    },
  );

  it('is wiped from under another user, whose own data stays', async () => {
    const shared = await withOnePurchase();
    const { userId } = shared.session;
    world.now += 91 * DAY_MS;
    await shared.sync();
    expect(waitingAmong(shared.keeper.getCopies())).toEqual([]);
    await shared.signIn(`other-${world.email}`);
    shared.dispatch(addPurchase(COFFEE));
    expect([...shared.disk.values].join()).toContain(userId);

    await (await world.signedIn()).keeper.deleteAccount();
    await shared.restart();
    await until(() => ![...shared.disk.values].join().includes(userId));
    expect(shared.purchases).toHaveLength(1);
  });

  it('leaves room to sign in again on a device that is full to the brim', async () => {
    const phone = await withOnePurchase();
    phone.dispatch(addPurchase(COFFEE));
    await settle();
    phone.disk.capacity = phone.disk.size;
    world.now += 91 * DAY_MS;
    await phone.sync();
    expect(phone.keeper.getState()).toEqual({ phase: 'signedOut', reason: 'expired' });
    await phone.signIn(world.email);
    expect(await world.stored(phone)).toHaveLength(2);
  });
});

describe.each(ENDS)('nothing stays after %s', (end) => {
  it('with a reminder being scheduled', async () => {
    const phone = await world.signedIn();
    phone.dispatch(beginSettings({ currency: 'USD', focusCategories: [] }));
    phone.dispatch(changeSettings({ dailyReminder: true }));
    await phone.sync();
    const permission = gate();
    phone.device.notifications.check = () => permission.pass().then(() => 'granted');
    const { store, device, userId } = phone.session;
    const stop = keepReminders(store, device, userId, () => undefined);
    await permission.reached;
    await phone.keeper[end]();
    stop();
    permission.open();
    await settle();
    expect([...phone.disk.values]).toEqual([]);
  });

  it('with a slow write already handed to storage', async () => {
    const phone = await withOnePurchase();
    const slowDisk = gate();
    const { setItem } = phone.device.storage;
    phone.device.storage.setItem = (key, text) => slowDisk.pass().then(() => setItem(key, text));
    const { device, userId } = phone.session;
    const saving = device.storage.setItem(`coach/${userId}/reminders`, '[]');
    const ending = phone.keeper[end]();
    await until(() => phone.keeper.getState().phase !== 'ready');
    await settle();
    slowDisk.open();
    await Promise.all([saving, ending]);
    expect([...phone.disk.values]).toEqual([]);
  });

  it('with an export on its way', async () => {
    const phone = await withOnePurchase();
    const download = gate();
    phone.onAnswer = async (response) => {
      if ('exportedAt' in (await response.clone().json())) await download.pass();
      return response;
    };
    const exporting = phone.dispatch(exportData());
    await download.reached;
    await phone.keeper[end]();
    download.open();
    await expect(exporting).rejects.toThrow('The session has ended');
    expect([phone.files, [...phone.disk.values]]).toEqual([[], []]);
  });

  it('with the app killed at any step of it', async () => {
    const phone = await withOnePurchase();
    const token = tokenOf(phone);
    const kills: Disk[] = [];
    phone.disk.afterWrite = () => kills.push(new Disk(phone.disk.values));
    await phone.keeper[end]();
    expect(kills.length).toBeGreaterThan(3);
    for (const disk of kills) {
      // Until the token has gone, a sign-out has not happened, and is asked for again.
      const isRepeated = end === 'signOut' && [...disk.values].join().includes(token);
      const relaunched = await world.launch(disk, isRepeated ? 'offline' : 'online');
      if (isRepeated) await relaunched.keeper.signOut();
      relaunched.network = 'online';
      relaunched.wake();
      await until(() =>
        [...disk.values.values()].every((text) => /^(signedOut|deleted)$/.test(text)),
      );
    }
  });
});

describe('a tab that hears late', () => {
  /** Keeps storage events from a tab, as when the browser has frozen it. Gives the way to thaw it. */
  function freeze(tab: Phone): () => Promise<void> {
    const { listeners } = tab.disk;
    const own = [...listeners.keys()].filter((listener) => listeners.get(listener) === tab);
    const missed: [string, string | null][] = [];
    for (const listener of own) listeners.delete(listener);
    listeners.set((...event) => missed.push(event), tab);
    return async () => {
      await settle();
      for (const event of [...missed]) for (const listener of own) listener(...event);
      await settle();
    };
  }

  async function twoTabs() {
    const first = await withOnePurchase();
    const second = await world.launch(first.disk, 'offline');
    return { first, second, thaw: freeze(second) };
  }

  it('wipes what it wrote after the account was deleted', async () => {
    const { first, second, thaw } = await twoTabs();
    await first.keeper.deleteAccount();
    second.dispatch(addPurchase(COFFEE));
    await settle();
    expect(second.disk.values.size).toBeGreaterThan(0);
    await thaw();
    expect([...second.disk.values]).toEqual([]);
    expect(second.keeper.getState()).toEqual({ phase: 'signedOut', reason: 'deleted' });
  });

  it('keeps a purchase that it took after the sign-out, for the next sign-in', async () => {
    const { first, second, thaw } = await twoTabs();
    await first.keeper.signOut();
    second.dispatch(addPurchase(COFFEE));
    await thaw();
    expect(waitingAmong(first.keeper.getCopies())).toEqual([world.email]);
    await first.signIn(world.email);
    expect([first.purchases.length, (await world.stored(first)).length]).toEqual([2, 2]);
  });

  it('leaves alone the session that has begun since', async () => {
    const { first, second, thaw } = await twoTabs();
    await first.keeper.signOut();
    await first.signIn(world.email);
    await thaw();
    expect([first.purchases.length, second.purchases.length]).toEqual([1, 1]);
    expect(await statusOf(tokenOf(first))).toBe(200);
  });
});
