import { DAY_MS, localDay } from '@/rules/days';
import { statementCsv } from '@/bench/statement';
import { confirmImport } from '@/store/actions/importStatement';
import { editPurchase, ratePurchase } from '@/store/actions/purchases';
import { removeImport } from '@/store/actions/removeImport';
import { deleteWithTwin } from '@/store/actions/twins';
import { HOLD_MS } from '@/store/queue';
import { selectPastImports } from '@/store/selectors/imports';
import { selectSetAsideCount, selectToRateCount } from '@/store/selectors/review';
import { selectRejected, selectUnsentCount } from '@/store/selectors/sync';
import { csv, importFile, propose, spent } from '../harness/bank';
import { Disk, NOON, setUpWorld, type Phone } from '../harness/device';

const world = setUpWorld();

const BISTRO = '2026-02-02,BISTRO VERDE,-20.00';
const HATS = '2026-02-20,HAT SHACK,-9.00';
const BOOKS = '2026-03-04,PAPER LANTERN,-14.00';
const FARE = '2026-03-02,CITY TRAM,-2.90';

const at = ({ purchases }: Phone, text: string) =>
  purchases.find(({ bankText }) => bankText === text)!;
const long = (rows: number) => statementCsv({ rows, lastDay: '2026-03-09' });

async function syncAll(...phones: Phone[]) {
  for (const phone of [...phones, ...phones]) {
    expect(await phone.sync()).toBe('synced');
    expect(selectRejected(phone.state)).toEqual([]);
  }
}

describe('a file that was imported before', () => {
  it('adds nothing and keeps ratings, edits and deletes, on any device', async () => {
    const phone = await world.signedIn();
    await importFile(phone, csv(BISTRO, HATS, BOOKS));
    const { id } = at(phone, 'BISTRO VERDE');
    phone.dispatch(ratePurchase(id, 'regret'));
    phone.dispatch(editPurchase(id, { merchant: 'Dinner', amountMinor: 1000, date: '2026-02-01' }));
    phone.dispatch(deleteWithTwin(at(phone, 'HAT SHACK').id));
    const respelt = csv(BOOKS, '2026-02-02,  Bistro   verde ,-20.00', HATS);
    expect((await importFile(phone, respelt)).fates).toEqual({ known: 2, deleted: 1 });

    world.now += HOLD_MS;
    await phone.sync();
    const other = await world.signedIn();
    expect((await importFile(other, respelt)).fates).toEqual({ known: 2, deleted: 1 });
    expect(selectUnsentCount(other.state)).toBe(0);
    expect(other.purchase(id)).toMatchObject({ rating: 'regret', amountMinor: 1000 });
    expect(selectPastImports(other.state)).toMatchObject([{ count: 2 }]);
  });

  it('undoes nothing when a device that had not heard of it imports it too', async () => {
    const [a, b] = [await world.signedIn(), await world.signedIn()];
    await importFile(a, csv(BISTRO, HATS));
    a.dispatch(ratePurchase(at(a, 'BISTRO VERDE').id, 'regret'));
    await a.sync();
    world.now += DAY_MS;
    await importFile(b, csv(BISTRO, HATS, BOOKS));
    b.dispatch(ratePurchase(at(b, 'HAT SHACK').id, 'worth_it'));
    await syncAll(b, a);
    for (const phone of [a, b]) {
      expect(phone.purchases.map(({ rating }) => rating).sort()).toEqual([
        'regret',
        'unrated',
        'worth_it',
      ]);
      expect(selectPastImports(phone.state)).toMatchObject([{ count: 1 }, { count: 2 }]);
    }
  });

  it('is recognised when another kind of file words its rows otherwise', async () => {
    const phone = await world.signedIn();
    await importFile(phone, csv('2026-03-02,SQ *CORNER SHOP,-12.50'));
    const again = await importFile(phone, csv('2026-03-02,CARD PAYMENT TO CORNER SHOP,-12.50'));
    expect([again.fates, spent(phone)]).toEqual([{ known: 1 }, 1250]);
  });

  it('is compared afresh if purchases arrive while its preview is open', async () => {
    const [a, b] = [await world.signedIn(), await world.signedIn()];
    const proposal = await propose(b, csv(BISTRO));
    await importFile(a, csv(BISTRO));
    a.dispatch(ratePurchase(a.purchases[0]!.id, 'regret'));
    await syncAll(a, b);
    await b.dispatch(confirmImport(proposal));
    expect(b.purchases).toMatchObject([{ rating: 'regret' }]);
  });
});

it('makes equal rows one card that counts them all, and adds one that a later file has', async () => {
  const phone = await world.signedIn();
  await importFile(phone, csv(FARE, FARE));
  expect(phone.purchases).toMatchObject([{ amountMinor: 580, source: 'linked' }]);
  expect((await importFile(phone, csv(FARE))).fates).toEqual({ known: 1 });
  expect((await importFile(phone, csv(FARE, FARE, FARE))).fates).toEqual({ known: 2, added: 1 });
  await syncAll(phone);
  expect(await world.stored(phone)).toMatchObject([{ amountMinor: 870, accountId: null }]);
});

it('leaves out what is not a purchase, unless it is taken in', async () => {
  const phone = await world.signedIn();
  const file = csv(
    BISTRO,
    '2026-02-03,ATM WITHDRAWAL,-60.00',
    '2026-02-04,TRANSFER TO SAVINGS,-50.00',
    '2026-02-05,ACME PAYROLL,3000.00',
  );
  expect((await importFile(phone, file)).fates).toEqual({
    added: 1,
    cash: 1,
    transfer: 1,
    income: 1,
  });
  await importFile(phone, file, new Set([1, 3]));
  expect(spent(phone)).toBe(8000);
  expect((await importFile(phone, file, new Set([1]))).fates).toEqual({
    known: 2,
    transfer: 1,
    income: 1,
  });
});

it('marks posting dates, and keeps no filler time, account number or balance', async () => {
  const phone = await world.signedIn();
  await importFile(
    phone,
    'Posting Date,Account,Description,Amount,Balance\n' +
      '2026-03-02 00:00,5500112233,HAT SHACK 4111222233334444,-9.00,7654.32\n' +
      '2026-03-03 00:00,5500112233,BISTRO VERDE,-20.00,7634.32',
  );
  await syncAll(phone);
  const stored = await world.stored(phone);
  expect(stored.map(({ dateKind, time }) => [dateKind, time ?? null])).toEqual([
    ['posted', null],
    ['posted', null],
  ]);
  const kept = JSON.stringify([stored, ...phone.disk.values.values()]);
  expect(kept).not.toMatch(/5500112233|41112222|7654\.?32/);
});

it('asks about the last 90 days of seven years, and about no bills', async () => {
  const phone = await world.signedIn();
  const daysBack = [30, 120, 121, 2500];
  await importFile(
    phone,
    'Date,Description,Amount,Category\n2026-02-01,CITY POWER,-84.00,Bills\n' +
      daysBack.map((days) => `${localDay(NOON - days * DAY_MS)},HAT SHACK,-9.00,`).join('\n'),
  );
  expect([selectToRateCount(phone.state), selectSetAsideCount(phone.state)]).toEqual([2, 3]);
  expect(spent(phone)).toBe(12_000);
});

describe('a refund', () => {
  it.each([
    ['on the 90th day', '2026-03-01,HAT SHACK,9.00', 0],
    ['on the 91st day', '2026-03-02,HAT SHACK,9.00', 900],
    ['before the purchase', '2025-11-30,HAT SHACK,9.00', 900],
    ['of a part', '2025-12-05,HAT SHACK,4.00', 900],
    ['from another merchant', '2025-12-05,REFUND BISTRO VERDE,9.00', 900],
    ['that says so in its text', '2025-12-05,REFUND HAT SHACK,9.00', 0],
  ])('%s', async (_when, refund, left) => {
    const phone = await world.signedIn();
    await importFile(phone, csv('2025-12-01,HAT SHACK,-9.00', refund));
    expect([spent(phone), selectToRateCount(phone.state)]).toEqual([left, 1]);
  });

  it('in a later file marks one purchase once, and goes with that import', async () => {
    const phone = await world.signedIn();
    await importFile(phone, csv(HATS, '2026-02-10,HAT SHACK,-9.00'));
    const later = csv(BOOKS, '2026-03-01,HAT SHACK,9.00');
    const { id, fates } = await importFile(phone, later);
    expect([fates, spent(phone)]).toEqual([{ added: 1, refunding: 1 }, 2300]);
    expect((await importFile(phone, later)).fates).toEqual({ known: 2 });
    await phone.dispatch(removeImport(id));
    await syncAll(phone);
    expect(spent(phone)).toBe(1800);
    await importFile(phone, later);
    await syncAll(phone);
    expect(spent(phone)).toBe(2300);
  });

  it('does not move to another purchase when its own is deleted', async () => {
    const phone = await world.signedIn();
    const file = csv(HATS, '2026-02-10,HAT SHACK,-9.00', '2026-03-01,HAT SHACK,9.00');
    await importFile(phone, file);
    phone.dispatch(deleteWithTwin(phone.purchases.find(({ refundedOn }) => refundedOn)!.id));
    await importFile(phone, file);
    expect(spent(phone)).toBe(900);
  });
});

describe('removing an import', () => {
  it.each([true, false])('lets the file in again, time after time (synced: %s)', async (syncs) => {
    const [a, b] = [await world.signedIn(), await world.signedIn()];
    await importFile(a, csv(BOOKS));
    const file = csv(BISTRO, HATS, BOOKS);
    for (const phone of syncs ? [a, b, a] : [a, a, a]) {
      const { id, fates } = await importFile(phone, file);
      expect(fates).toEqual({ added: 2, known: 1 });
      if (syncs) await syncAll(a, b);
      await phone.dispatch(removeImport(id));
      if (syncs) await syncAll(a, b);
      expect(spent(phone)).toBe(1400);
    }
    await importFile(a, file);
    await a.restart();
    await syncAll(a, b);
    expect([spent(a), spent(b), selectPastImports(b.state).length]).toEqual([4300, 4300, 2]);
  });

  it('works for thousands of purchases', async () => {
    const phone = await world.signedIn();
    const { id, fates } = await importFile(phone, long(2000));
    await phone.dispatch(removeImport(id));
    await syncAll(phone);
    expect(await world.stored(phone)).toHaveLength(0);
    expect((await importFile(phone, long(2000))).fates).toEqual(fates);
  });
});

describe('storing', () => {
  it('leaves all of an import or none after a kill at any point', async () => {
    const phone = await world.signedIn();
    phone.network = 'offline';
    const kills: Disk[] = [];
    phone.disk.afterWrite = () => kills.push(new Disk(phone.disk.values));
    await importFile(phone, long(600));
    const counts = new Set<number>();
    for (const disk of kills.filter((_disk, index) => index < 5 || index % 80 === 0)) {
      counts.add((await world.launch(disk, 'offline')).purchases.length);
    }
    expect([...counts]).toEqual([0, phone.purchases.length]);
  });

  // Until it has synced, an import is stored twice over: as unsent writes and as purchases.
  it.each([
    [1000, false],
    [60_000, false],
    [130_000, true],
    [400_000, true],
  ])('leaves all or none with room for %i characters', async (room, fits) => {
    const phone = await world.signedIn();
    phone.network = 'offline';
    phone.disk.capacity = phone.disk.size + room;
    const proposal = await propose(phone, long(520));
    const count = fits ? proposal.plan.added.size : 0;
    expect((await phone.dispatch(confirmImport(proposal))) === 'deviceFull').toBe(!fits);
    await phone.restart();
    expect(phone.purchases).toHaveLength(count);

    phone.network = 'online';
    await syncAll(phone);
    expect(phone.state.status.isSavingBroken).toBe(false);
    phone.network = 'offline';
    await phone.restart();
    expect([phone.purchases.length, (await world.stored(phone)).length]).toEqual([count, count]);
  });
});
