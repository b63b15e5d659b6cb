import { DAY_MS, HOUR_MS } from '@/rules/days';
import { addPurchase, editPurchase, ratePurchase } from '@/store/actions/purchases';
import { beginSettings, changeSettings } from '@/store/actions/settings';
import { commitTogether, deleteRecord, type Draft } from '@/store/actions/write';
import { HOLD_MS } from '@/store/queue';
import { selectStage } from '@/store/selectors/settings';
import { selectStreak } from '@/store/selectors/streak';
import { selectIsDeleted, selectIsPartial } from '@/store/selectors/sync';
import { clockTicked } from '@/store/status';
import { backUp } from '../harness/database';
import { COFFEE, Disk, settle, setUpWorld, setZone, type Phone } from '../harness/device';

const world = setUpWorld();

const many = (count: number, prefix = 'p'): Draft[] =>
  Array.from({ length: count }, (_, index) => ({
    kind: 'purchase',
    id: `${prefix}${index}`,
    data: { ...COFFEE, source: 'manual', rating: 'unrated' },
    changed: [],
  }));

async function withHistory(count: number): Promise<Phone> {
  const phone = await world.signedIn();
  phone.dispatch(beginSettings({ currency: 'USD', focusCategories: [] }));
  phone.dispatch(changeSettings({ onboarded: true }));
  await phone.dispatch(commitTogether(many(count)));
  await phone.sync();
  world.now += HOUR_MS;
  return phone;
}

describe('a server restored from a backup', () => {
  it('gets back what a device holds, even if another wrote first', async () => {
    const a = await withHistory(10);
    const b = await world.signedIn();
    const restore = await backUp(world.server);
    await a.dispatch(commitTogether(many(20, 'later')));
    a.dispatch(ratePurchase('p0', 'regret'));
    a.dispatch(deleteRecord('purchase', 'p1'));
    world.now += HOLD_MS;
    await a.sync();
    await restore();

    world.now += HOUR_MS;
    const added = b.dispatch(addPurchase(COFFEE));
    b.dispatch(editPurchase('p0', { note: 'After the restore' }));
    for (const phone of [b, a, b]) expect(await phone.sync()).toBe('synced');
    expect(await world.stored(a)).toHaveLength(30);
    for (const phone of [a, b]) {
      expect(phone.purchases).toHaveLength(30);
      expect(['p0', 'p1', added].map((id) => phone.purchase(id))).toMatchObject([
        { rating: 'regret', note: 'After the restore' },
        undefined,
        COFFEE,
      ]);
    }
  });

  it('is noticed when the lost push was never followed by a pull', async () => {
    const phone = await withHistory(1);
    const restore = await backUp(world.server);
    phone.dispatch(ratePurchase('p0', 'regret'));
    phone.onAnswer = (response) => ((phone.network = 'offline'), response);
    await phone.sync();
    expect(phone.state.saved.queue).toEqual([]);
    await restore();
    world.now += HOUR_MS;
    const relaunched = await world.launch(new Disk(phone.disk.values));
    await relaunched.sync();
    expect(await world.stored(phone)).toMatchObject([{ rating: 'regret' }]);
  });
});

it('makes room for a rating in full storage, and fetches the history again', async () => {
  const phone = await withHistory(400);
  phone.network = 'offline';
  phone.disk.capacity = phone.disk.size;
  phone.dispatch(ratePurchase('p7', 'regret'));
  await phone.restart();
  expect([phone.purchase('p7')?.rating, selectIsPartial(phone.state)]).toEqual(['regret', true]);
  expect(phone.purchases.length).toBeGreaterThan(380);
  Object.assign(phone.disk, { capacity: Infinity });
  phone.network = 'online';
  await phone.sync();
  await phone.restart();
  expect([phone.purchases.length, selectIsPartial(phone.state)]).toEqual([400, false]);
  expect(await world.stored(phone)).toContainEqual(
    expect.objectContaining({ id: 'p7', rating: 'regret' }),
  );
});

it('comes back whole after the site’s data is cleared with the app open', async () => {
  const phone = await withHistory(30);
  phone.disk.values.clear();
  phone.dispatch(ratePurchase('p0', 'neutral'));
  await phone.sync();
  await phone.restart();
  await phone.signIn(world.email);
  expect([selectStage(phone.state), phone.purchases.length]).toEqual(['app', 30]);
  expect(phone.purchase('p0')?.rating).toBe('neutral');
});

it('knows that a first download was cut, and resumes it', async () => {
  await withHistory(2500);
  const phone = world.device();
  const pages: number[] = [];
  phone.onAnswer = async (response) => {
    const { changes } = await response.clone().json();
    if (changes && pages.push(changes.length) === 1) phone.network = 'offline';
    return response;
  };
  await phone.signIn(world.email);
  await phone.restart();
  expect([phone.purchases.length, selectIsPartial(phone.state)]).toEqual([999, true]);
  phone.network = 'online';
  await phone.sync();
  expect([phone.purchases.length, selectIsPartial(phone.state)]).toEqual([2500, false]);
  expect(pages.filter(Boolean)).toEqual([1000, 1000, 501]);
});

describe('writes made together', () => {
  it('are all there or all absent after a kill at any point', async () => {
    const phone = await world.signedIn();
    phone.network = 'offline';
    const kills: Disk[] = [];
    phone.disk.afterWrite = () => kills.length < 8 && kills.push(new Disk(phone.disk.values));
    await phone.dispatch(commitTogether(many(1200)));
    await settle();
    const relaunched = await Promise.all(kills.map((disk) => world.launch(disk, 'offline')));
    expect(relaunched.map(({ purchases }) => purchases.length)).toEqual([
      0, 0, 0, 1200, 1200, 1200, 1200, 1200,
    ]);
    const last = Object.assign(relaunched.at(-1)!, { network: 'online' });
    await last.sync();
    expect(await world.stored(last)).toHaveLength(1200);
    expect([...last.disk.values.keys()].filter((key) => key.includes('/bundle/'))).toEqual([]);
  });

  it('leave nothing when they do not fit', async () => {
    const phone = await withHistory(5);
    const before = new Map(phone.disk.values);
    phone.disk.capacity = 70_000;
    await expect(phone.dispatch(commitTogether(many(1200, 'new')))).rejects.toThrow('Quota');
    expect([phone.purchases.length, phone.disk.values]).toEqual([5, before]);
  });

  it('reach another tab, which sends them if the first is closed', async () => {
    const first = await withHistory(1);
    first.network = 'offline';
    const second = await world.launch(first.disk, 'offline');
    await first.dispatch(
      commitTogether([...many(3, 'new'), { kind: 'purchase', id: 'p0', data: null }]),
    );
    await settle();
    await first.shut();
    await Object.assign(second, { network: 'online' }).sync();
    expect((await world.stored(second)).map(({ id }) => id)).toEqual(['new0', 'new1', 'new2']);
    expect(selectIsDeleted(second.state)('purchase', 'p0')).toBe(true);
  });
});

it('undoes a delete while a second tab opens', async () => {
  const first = await withHistory(1);
  const undo = first.dispatch(deleteRecord('purchase', 'p0'));
  await settle();
  const second = await world.launch(first.disk);
  undo();
  await settle();
  world.now += HOLD_MS;
  for (const tab of [second, first]) await tab.sync();
  await first.restart();
  expect([first.purchases, second.purchases, await world.stored(first)]).toMatchObject([
    [COFFEE],
    [COFFEE],
    [COFFEE],
  ]);
});

it('waits twice as long after each failed sync, up to a minute', async () => {
  const phone = await world.signedIn();
  let tries = 0;
  jest
    .spyOn(phone as any, 'fetch')
    .mockImplementation(() => ((tries += 1), Promise.reject(new Error('Down'))));
  await phone.sync();
  for (const seconds of [2, 4, 8, 16, 32, 60, 60]) {
    const before = tries;
    jest.advanceTimersByTime(seconds * 1000 - 1);
    await settle();
    expect(tries).toBe(before);
    jest.advanceTimersByTime(1);
    await settle();
    expect(tries).toBe(before + 1);
  }
});

it.each([
  ['Australia/Sydney', 3, 4],
  ['Europe/London', 0, 1],
])(
  'after a day without an action on the way to %s, a streak of 3 is %i, then %i',
  async (zone, ...streaks) => {
    const phone = await withHistory(1);
    setZone('America/Los_Angeles');
    world.now = Date.parse('2026-03-14T20:00:00-07:00');
    for (const rating of ['regret', 'neutral', 'worth_it'] as const) {
      phone.dispatch(ratePurchase('p0', rating));
      world.now += DAY_MS;
    }
    setZone(zone);
    world.now = new Date(2026, 2, 18, 21).getTime();
    phone.dispatch(clockTicked(world.now));
    const onLanding = selectStreak(phone.state).current;
    phone.dispatch(ratePurchase('p0', 'regret'));
    await phone.sync();
    expect([onLanding, selectStreak((await world.signedIn()).state).current]).toEqual(streaks);
  },
);
