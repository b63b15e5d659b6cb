import fc from 'fast-check';
import { DAY_MS, HOUR_MS, shiftDays } from '@/rules/days';
import { TIMEOUT_MS } from '@/services/api';
import { exportData } from '@/store/actions/export';
import * as online from '@/store/actions/online';
import { addPurchase, editPurchase, ratePurchase, tagRegret } from '@/store/actions/purchases';
import { deleteRecord, discardWrite } from '@/store/actions/write';
import { rejectionsRetried } from '@/store/events';
import { HOLD_MS, UNDO_MS } from '@/store/queue';
import { selectStreak } from '@/store/selectors/streak';
import { selectLinkedAccounts } from '@/store/selectors/purchases';
import { selectRejected, selectUnsentCount } from '@/store/selectors/sync';
import {
  COFFEE,
  settle,
  setUpWorld,
  withoutNulls,
  type Network,
  type Phone,
} from '../harness/device';

const world = setUpWorld();

function nextChange(phone: Phone, isDone: () => boolean): Promise<void> {
  return new Promise((resolve) => {
    const stop = phone.store.subscribe(() => {
      if (!isDone()) return;
      stop();
      resolve();
    });
  });
}

describe('wrong clocks', () => {
  it('delivers a purchase from a device that is an hour slow', async () => {
    const [a, b] = [await world.signedIn(), await world.signedIn()];
    a.clockError = -HOUR_MS;
    b.dispatch(addPurchase(COFFEE));
    await b.sync();
    const id = a.dispatch(addPurchase({ ...COFFEE, merchant: 'Late' }));
    await a.sync();
    await b.sync();
    expect(b.purchase(id)?.merchant).toBe('Late');
  });

  it('lets an honest rating replace one made in 2036, and the streak grow', async () => {
    const [a, b] = [await world.signedIn(), await world.signedIn()];
    const id = a.dispatch(addPurchase(COFFEE));
    a.clockError = 3653 * DAY_MS;
    a.dispatch(ratePurchase(id, 'regret'));
    await a.sync();
    await b.sync();
    b.dispatch(ratePurchase(id, 'worth_it'));
    await b.sync();
    a.clockError = 0;
    await a.sync();
    expect([a.purchase(id)?.rating, b.purchase(id)?.rating]).toEqual(['worth_it', 'worth_it']);
    world.now += DAY_MS;
    a.dispatch(ratePurchase(id, 'neutral'));
    expect(selectStreak(a.state)).toMatchObject({ current: 2, longest: 2 });
  });
});

describe('the queue', () => {
  it('is sent by itself after a change, and on waking', async () => {
    const a = await world.signedIn();
    const isSent = () => a.state.saved.queue.length === 0;
    a.dispatch(addPurchase(COFFEE));
    jest.advanceTimersByTime(500);
    await nextChange(a, isSent);
    a.network = 'offline';
    a.dispatch(addPurchase(COFFEE));
    expect(await a.sync()).toBe('offline');
    expect(selectUnsentCount(a.state)).toBe(1);
    a.network = 'online';
    a.wake();
    await nextChange(a, isSent);
    expect(await world.stored(a)).toHaveLength(2);
    expect(a.reported).toEqual([]);
  });

  it('keeps a write whose call times out', async () => {
    const a = await world.signedIn();
    a.onAnswer = (_response, { signal }) =>
      new Promise((_resolve, reject) => {
        signal?.addEventListener('abort', reject);
        a.network = 'offline';
        jest.advanceTimersByTime(TIMEOUT_MS);
      });
    a.dispatch(addPurchase(COFFEE));
    expect(await a.sync()).toBe('offline');
    expect(selectUnsentCount(a.state)).toBe(1);
  });

  it('reports a server error and keeps the write', async () => {
    const a = await world.signedIn();
    a.onAnswer = () => Response.json({ error: 'server_error' }, { status: 500 });
    a.dispatch(addPurchase(COFFEE));
    expect(await a.sync()).toBe('failed');
    expect([a.reported, selectUnsentCount(a.state)]).toEqual([['sync_server_error'], 1]);
  });

  it('is not undone by a pull that was under way', async () => {
    const a = await world.signedIn();
    const id = a.dispatch(addPurchase(COFFEE));
    a.onAnswer = (response, { method }) => {
      if (method === 'GET') a.dispatch(ratePurchase(id, 'regret'));
      return response;
    };
    await a.sync();
    expect(a.purchase(id)?.rating).toBe('regret');
  });

  it('sets a rejected write aside across a restart, until it is retried or given up', async () => {
    const a = await world.signedIn();
    const early = a.dispatch(addPurchase({ ...COFFEE, date: '2026-03-13' }));
    const good = a.dispatch(addPurchase(COFFEE));
    await a.sync();
    expect((await world.stored(a)).map(({ id }) => id)).toEqual([good]);
    await a.restart();
    expect(selectRejected(a.state)).toMatchObject([
      { id: early, rejection: 'The date cannot be in the future.' },
    ]);
    world.now += 3 * DAY_MS;
    a.dispatch(rejectionsRetried());
    a.dispatch(editPurchase(good, { amountMinor: 0 }));
    await a.sync();
    expect(await world.stored(a)).toHaveLength(2);
    a.dispatch(discardWrite(selectRejected(a.state)[0]!));
    await a.sync();
    expect([a.purchase(good)?.amountMinor, a.state.saved.queue]).toEqual([380, []]);
  });
});

describe('deleting', () => {
  it('can be undone, even after a sync', async () => {
    const a = await world.signedIn();
    const id = a.dispatch(addPurchase(COFFEE));
    const undo = a.dispatch(deleteRecord('purchase', id));
    await a.sync();
    expect(a.purchases).toEqual([]);
    world.now += UNDO_MS;
    undo();
    await a.restart();
    world.now += HOLD_MS;
    await a.sync();
    expect(a.purchase(id)).toMatchObject(COFFEE);
    expect(await world.stored(a)).toHaveLength(1);
  });

  it('is final once Undo has lapsed, even against a later edit', async () => {
    const [a, b] = [await world.signedIn(), await world.signedIn()];
    const id = a.dispatch(addPurchase(COFFEE));
    await a.sync();
    await b.sync();
    const undo = a.dispatch(deleteRecord('purchase', id));
    world.now += HOLD_MS;
    undo();
    await a.sync();
    b.dispatch(ratePurchase(id, 'regret'));
    await b.sync();
    expect([a.purchases, b.purchases, await world.stored(a)]).toEqual([[], [], []]);
  });
});

it.each([
  ['refreshed', online.refreshAccounts],
  ['unlinked', online.unlinkAccounts],
])('keeps a rating made offline when its account is %s', async (_name, change) => {
  const [a, b] = [await world.signedIn(), await world.signedIn()];
  const [bank] = await b.dispatch(online.listInstitutions());
  await b.dispatch(online.linkInstitution(bank!.id));
  await a.sync();
  const { id } = a.purchases[0]!;
  a.network = 'offline';
  a.dispatch(ratePurchase(id, 'regret'));
  a.dispatch(tagRegret(id, { mood: 'tired', trigger: 'sale' }));
  world.now += HOUR_MS;
  await b.dispatch(change(selectLinkedAccounts(b.state).map((account) => account.id)));
  await a.restart();
  a.network = 'online';
  await a.sync();
  await b.sync();
  expect(b.purchase(id)).toMatchObject({ rating: 'regret', mood: 'tired', trigger: 'sale' });
  expect(withoutNulls(a.purchases)).toEqual(withoutNulls(b.purchases));
});

it('stores and exports odd names as typed, and exports nothing while offline', async () => {
  const names = ["<b>=1+1</b>'; --", '👩‍👩‍👧 🍕', 'ファミリーマート'].sort();
  const a = await world.signedIn();
  for (const merchant of names) a.dispatch(addPurchase({ ...COFFEE, merchant }));
  a.network = 'offline';
  await a.restart();
  await expect(a.dispatch(exportData())).rejects.toMatchObject({ code: 'offline' });
  expect(a.purchases.map(({ merchant }) => merchant).sort()).toEqual(names);
  a.network = 'online';
  await a.dispatch(exportData());
  expect(a.files).toHaveLength(1);
  for (const name of names) expect(a.files[0]!.text).toContain(name);
});

it('brings three devices level with the server, losing a field only to a later write of it', async () => {
  const FIELDS = ['note', 'merchant', 'date'] as const;
  const step = fc.record({
    device: fc.nat(2),
    does: fc.constantFrom(
      'add',
      'edit',
      'edit',
      'edit',
      'delete',
      'sync',
      'sync',
      'sync',
      'restart',
    ),
    pick: fc.nat(),
    field: fc.constantFrom(...FIELDS),
    network: fc.constantFrom<Network>(
      'online',
      'online',
      'offline',
      'losesAnswers',
      'repeatsRequests',
    ),
    clockError: fc.constantFrom(0, 0, -HOUR_MS, HOUR_MS, 3653 * DAY_MS),
  });
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 30, maxLength: 50 }),
    async (steps) => {
      await world.reset();
      const phones = [await world.signedIn(), await world.signedIn(), await world.signedIn()];
      /** For each field of each purchase, the values that no edit was made on top of. */
      const newest = new Map<string, Set<string>>();
      const added: string[] = [];
      const deleted = new Set<string>();
      for (const [index, { device, does, pick, field, network, clockError }] of steps.entries()) {
        const phone = Object.assign(phones[device]!, { network, clockError });
        const held = phone.records.sort((a, b) => a.amountMinor - b.amountMinor);
        const target = held[pick % held.length];
        const values = {
          note: `Note ${index}`,
          merchant: `Shop ${index}`,
          date: shiftDays('2026-01-01', index),
        };
        world.now += 1000;
        if (does === 'restart') await phone.restart();
        if (does === 'restart' || does === 'sync') await phone.sync();
        else if (does === 'add' || !target) {
          const id = phone.dispatch(addPurchase({ ...COFFEE, amountMinor: index + 1, ...values }));
          for (const name of FIELDS) newest.set(`${id}/${name}`, new Set([values[name]]));
          added.push(id);
        } else if (does === 'edit') {
          phone.dispatch(editPurchase(target.id, { [field]: values[field] }));
          newest.get(`${target.id}/${field}`)!.add(values[field]).delete(target[field]!);
        } else {
          phone.dispatch(deleteRecord('purchase', target.id));
          deleted.add(target.id);
        }
      }
      world.now += HOLD_MS;
      for (const phone of [...phones, ...phones]) {
        await Object.assign(phone, { network: 'online', clockError: 0 }).sync();
      }

      const stored = await world.stored(phones[0]!);
      expect(stored.map(({ id }) => id)).toEqual(added.filter((id) => !deleted.has(id)).sort());
      for (const purchase of stored) {
        for (const name of FIELDS)
          expect(newest.get(`${purchase.id}/${name}`)).toContain(purchase[name]);
      }
      for (const phone of phones) {
        phone.network = 'offline';
        await phone.restart();
        await settle();
        expect(phone.state.saved.queue).toEqual([]);
        expect(withoutNulls(phone.records)).toEqual(withoutNulls(stored));
      }
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 20, endOnFailure: true });
});
