import { randomUUID } from 'node:crypto';
import type { Change } from '@/rules/wire';
import { addPurchase, ratePurchase } from '@/store/actions/purchases';
import { pulled } from '@/store/events';
import {
  COFFEE,
  Disk,
  NOON,
  settle,
  setUpWorld,
  withoutNulls,
  type Phone,
} from '../harness/device';

const world = setUpWorld();

/** Rated purchases, half from a bank, with ids of the longest kind. */
function receive(phone: Phone, count: number): void {
  const accountId = randomUUID();
  const changes = Array.from({ length: count }, (_, index): Change => ({
    kind: 'purchase',
    id: randomUUID(),
    updatedAt: NOON,
    data: {
      ...COFFEE,
      source: 'manual',
      time: '21:40',
      rating: 'regret',
      mood: 'tired',
      trigger: 'sale',
      ratedAt: new Date(NOON).toISOString(),
      ...(index % 2 === 0 && {
        source: 'linked',
        accountId,
        bankText: 'SQ *CORNER COFFEE Oakland CA',
      }),
    },
  }));
  const { cursor } = phone.state.saved;
  phone.dispatch(pulled({ changes, since: cursor, cursor, hasMore: false, remaining: 0 }));
}

async function withUnsentPurchase(): Promise<{ phone: Phone; id: string }> {
  const phone = await world.signedIn();
  phone.network = 'offline';
  const id = phone.dispatch(addPurchase(COFFEE));
  await settle();
  return { phone, id };
}

function keyWith({ disk }: Phone, area: string, id: string): string {
  return [...disk.values].find(([key, text]) => key.includes(area) && text.includes(id))![0];
}

it('restores 6,000 purchases and a queued write where values over 2 MB cannot be read', async () => {
  const { phone, id } = await withUnsentPurchase();
  phone.disk.beforeRead = (key) => {
    if (Buffer.byteLength(phone.disk.values.get(key) ?? '') > 2e6) throw new Error('Row too big');
  };
  receive(phone, 6000);
  await phone.restart();
  expect(phone.records).toHaveLength(6001);
  expect(phone.state.saved.queue).toMatchObject([{ id }]);
});

it('fits 20,000 purchases in 5 MiB, and rewrites one part for a rating', async () => {
  const phone = await world.signedIn();
  receive(phone, 20_000);
  await settle();
  const before = new Map(phone.disk.values);
  expect(Buffer.byteLength([...before].flat().join(''))).toBeLessThan(5 * 1024 * 1024);
  phone.dispatch(ratePurchase(phone.purchases[0]!.id, 'neutral'));
  await settle();
  const changed = [...phone.disk.values].filter(([key, text]) => before.get(key) !== text);
  expect(changed.filter(([key]) => key.includes('/part/purchase/'))).toHaveLength(1);
  expect(changed.flat().join('').length).toBeLessThan(30_000);
});

it('overwrites nothing after a failed read, and sends the purchase after Retry', async () => {
  const { phone, id } = await withUnsentPurchase();
  const before = new Map(phone.disk.values);
  phone.disk.beforeRead = () => Promise.reject(new Error('Busy'));
  phone.network = 'online';
  await phone.restart();
  expect(phone.keeper.getState()).toEqual({ phase: 'failed', problem: 'unreadable' });
  expect(phone.disk.values).toEqual(before);
  phone.disk.beforeRead = () => undefined;
  await phone.keeper.start();
  await phone.sync();
  expect(await world.stored(phone)).toMatchObject([{ id }]);
});

it('waits for a read that takes 6 s', async () => {
  const { phone, id } = await withUnsentPurchase();
  await phone.shut();
  const before = new Map(phone.disk.values);
  const slowRead = new Promise<void>((resolve) => setTimeout(resolve, 6000));
  phone.disk.beforeRead = () => slowRead;
  phone.network = 'online';
  const restarting = phone.restart();
  await settle();
  jest.advanceTimersByTime(5999);
  await settle();
  expect([phone.keeper.getState().phase, phone.disk.values]).toEqual(['starting', before]);
  jest.advanceTimersByTime(1);
  await restarting;
  await phone.sync();
  expect(await world.stored(phone)).toMatchObject([{ id }]);
});

describe('full storage', () => {
  it('is shown, loses nothing already saved, and catches up with the next change', async () => {
    const { phone } = await withUnsentPurchase();
    const before = new Map(phone.disk.values);
    phone.disk.isFull = true;
    phone.dispatch(addPurchase(COFFEE));
    await settle();
    expect([phone.state.status.isSavingBroken, phone.disk.values]).toEqual([true, before]);
    phone.disk.isFull = false;
    phone.dispatch(addPurchase(COFFEE));
    await settle();
    expect(phone.state.status.isSavingBroken).toBe(false);
    await phone.restart();
    expect(phone.state.saved.queue).toHaveLength(3);
  });

  it.each(['wake', 'shut'] as const)('catches up on %s, with no further change', async (event) => {
    const { phone } = await withUnsentPurchase();
    phone.disk.isFull = true;
    phone.dispatch(addPurchase(COFFEE));
    await settle();
    phone.disk.isFull = false;
    await phone[event]();
    await settle();
    const relaunched = await world.launch(new Disk(phone.disk.values), 'offline');
    expect(relaunched.purchases).toHaveLength(2);
  });
});

describe('a kill between any two storage writes', () => {
  function recordKills({ disk }: Phone): Disk[] {
    const kills: Disk[] = [];
    disk.afterWrite = () => kills.push(new Disk(disk.values));
    return kills;
  }

  it('leaves a rating both shown and queued', async () => {
    const { phone, id } = await withUnsentPurchase();
    const kills = recordKills(phone);
    phone.dispatch(ratePurchase(id, 'regret'));
    await settle();
    expect(kills.length).toBeGreaterThan(3);
    for (const disk of kills) {
      const relaunched = await world.launch(disk, 'offline');
      const queued = relaunched.state.saved.queue.findLast((write) => write.id === id);
      expect([relaunched.purchase(id), queued?.data]).toMatchObject([
        { rating: 'regret' },
        { rating: 'regret' },
      ]);
    }
  });

  it('never leaves the cursor ahead of the records', async () => {
    const other = await world.signedIn();
    const { phone } = await withUnsentPurchase();
    for (let count = 0; count < 5; count += 1) other.dispatch(addPurchase(COFFEE));
    await other.sync();
    const kills = recordKills(phone);
    phone.network = 'online';
    await phone.sync();
    const stored = withoutNulls(await world.stored(phone));
    expect(stored).toHaveLength(6);
    expect(kills.length).toBeGreaterThan(3);
    for (const disk of kills) {
      const relaunched = await world.launch(disk);
      await relaunched.sync();
      expect(withoutNulls(relaunched.records)).toEqual(stored);
    }
  });
});

describe('damage', () => {
  it.each([
    ['cut short', (text: string) => text.slice(0, 20)],
    ['of another shape', () => '[["id",1,"manual"]]'],
  ])('a part that is %s is left alone until Retry, then pulled again', async (_name, spoil) => {
    const phone = await world.signedIn();
    const id = phone.dispatch(addPurchase(COFFEE));
    await phone.sync();
    phone.dispatch(addPurchase(COFFEE));
    await phone.shut();
    const key = keyWith(phone, '/part/', id);
    phone.disk.values.set(key, spoil(phone.disk.values.get(key)!));
    const before = new Map(phone.disk.values);
    await phone.restart();
    expect([phone.keeper.getState(), phone.disk.values]).toEqual([
      { phase: 'failed', problem: 'damaged' },
      before,
    ]);
    await phone.keeper.start();
    await phone.sync();
    await phone.restart();
    expect(phone.purchases).toHaveLength(2);
    expect(await world.stored(phone)).toHaveLength(2);
  });

  it('a queued write is made again from its record', async () => {
    const { phone, id } = await withUnsentPurchase();
    phone.disk.values.set(keyWith(phone, '/queue/', id), '{');
    await phone.restart();
    phone.network = 'online';
    await phone.keeper.start();
    await phone.sync();
    expect(await world.stored(phone)).toMatchObject([{ id, ...COFFEE }]);
  });

  it('storage from a newer version is never repaired', async () => {
    const { phone } = await withUnsentPurchase();
    phone.disk.values.set(keyWith(phone, '/head', 'version'), '{"version":3}');
    const before = new Map(phone.disk.values);
    await phone.restart();
    await phone.keeper.start();
    expect([phone.keeper.getState(), phone.disk.values]).toEqual([
      { phase: 'failed', problem: 'newer' },
      before,
    ]);
  });
});

describe('two tabs', () => {
  it('lose nothing when both write at once, offline', async () => {
    const { phone: first, id } = await withUnsentPurchase();
    const second = await world.launch(first.disk, 'offline');
    for (let count = 0; count < 60; count += 1) {
      for (const tab of [first, second]) tab.dispatch(addPurchase(COFFEE));
    }
    second.dispatch(ratePurchase(id, 'regret'));
    await settle();
    expect(first.purchase(id)?.rating).toBe('regret');
    expect([first.purchases.length, second.purchases.length]).toEqual([121, 121]);
    await second.shut();
    first.network = 'online';
    await first.restart();
    await first.sync();
    expect(await world.stored(first)).toHaveLength(121);
    await first.restart();
    expect([first.purchases.length, first.state.saved.queue]).toEqual([121, []]);
  });

  it('sign out together', async () => {
    const first = await world.signedIn();
    const second = await world.launch(first.disk);
    await second.sync();
    await first.keeper.signOut();
    await settle();
    expect([second.keeper.getState().phase, first.disk.values.size]).toEqual(['signedOut', 0]);
  });
});
