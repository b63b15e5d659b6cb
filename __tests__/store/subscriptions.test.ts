import { cancelPageOf } from '@/data/cancelGuides';
import { shiftDays, shiftMonths } from '@/rules/days';
import type { ShownPurchase } from '@/rules/merchants/shown';
import type { Purchase } from '@/rules/records';
import { runningCost, subscriptionRows } from '@/rules/subscriptions/rows';
import { editPurchase } from '@/store/actions/purchases';
import { reviewSubscription } from '@/store/actions/subscriptions';
import { pulled } from '@/store/events';
import { selectPurchases } from '@/store/selectors/purchases';
import { selectFlaggedSubscriptions, selectSubscriptions } from '@/store/selectors/subscriptions';
import { clockTicked } from '@/store/status';
import { readMerchants } from '@/rules/merchants/read';
import type { SubscriptionChoice } from '@/types/vocabulary';
import { purchaseOf, setUpWorld, type Phone } from '../harness/device';

const world = setUpWorld();
let phone: Phone;
let count = 0;

beforeEach(async () => {
  phone = await world.signedIn();
  phone.network = 'offline';
  goTo('2026-03-25');
});

function goTo(day: string) {
  world.now = Date.parse(`${day}T12:00:00Z`);
  phone.dispatch(clockTicked(world.now));
}

function charge(date: string, amountMinor = 999, fields: Partial<Purchase> = {}) {
  const plan = { merchant: 'Streamly', category: 'subscriptions' } as const;
  const { id, updatedAt, ...data } = purchaseOf(`charge-${count++}`, {
    ...plan,
    date,
    amountMinor,
    ...fields,
  });
  const changes = [{ kind: 'purchase' as const, id, updatedAt, data }];
  phone.dispatch(pulled({ changes, since: '', cursor: '', hasMore: false, remaining: 0 }));
  return id;
}

const monthly = (amounts: number[], first = '2026-01-20', fields?: Partial<Purchase>) =>
  amounts.map((amount, index) => charge(shiftMonths(first, index), amount, fields));
const fromBank = (bankText: string) => ({
  source: 'linked' as const,
  bankText,
  ...readMerchants([bankText])(bankText),
});
const rows = () => selectSubscriptions(phone.state);
const rowsAt = (merchant: string) => rows().filter((row) => row.merchant === merchant);
const choose = (status: SubscriptionChoice, row = rows()[0]!) =>
  phone.dispatch(reviewSubscription(row, status));

describe('detection', () => {
  it.each([
    [['2025-12-31', '2026-01-31', '2026-02-28'], '2026-03-31'],
    [['2025-07-15', '2025-08-15', '2025-09-15'], '2025-10-15'],
    [['2026-01-05', '2026-02-02', '2026-03-02'], '2026-03-30'],
    [['2026-01-05', '2026-02-02', '2026-03-02', '2026-03-30'], '2026-04-27'],
  ])('expects the charge after %j on %s', (dates, nextExpectedDate) => {
    for (const date of dates) charge(date);
    expect(rows()).toMatchObject([{ cadence: 'monthly', nextExpectedDate }]);
  });

  it('takes exactly the gaps of the three cadences', () => {
    const cadenceAt = (gap: number) => {
      const merchant = `Every ${gap}`;
      for (const index of [0, 1, 2])
        charge(shiftDays('2024-01-01', index * gap), 999, { merchant });
      return rowsAt(merchant)[0]?.cadence;
    };
    expect([6, 8, 28, 32, 360, 370].map(cadenceAt).join()).toBe(
      'weekly,weekly,monthly,monthly,yearly,yearly',
    );
    expect([5, 9, 27, 33, 359, 371].filter(cadenceAt)).toEqual([]);
  });

  it('needs three like amounts in one currency', () => {
    monthly([1000, 1100, 900], undefined, { merchant: 'Alike' });
    monthly([1000, 1000, 1200], undefined, { merchant: 'Unlike' });
    monthly([999, 999]);
    charge('2026-03-20', 999, { currency: 'EUR' });
    expect(rows()).toMatchObject([{ merchant: 'Alike' }]);
  });

  it('passes over a cafe that happens to have two weekly gaps', () => {
    for (const day of [0, 1, 2, 9, 16, 17, 19]) charge(shiftDays('2026-01-01', day));
    expect(rows()).toEqual([]);
  });

  it('tells two plans of one merchant apart from a single purchase', () => {
    const apple = fromBank('APPLE.COM/BILL');
    monthly([299, 299, 299], '2026-01-03', apple);
    monthly([1099, 1099, 1099], '2026-01-18', apple);
    charge('2026-02-09', 4900, apple);
    expect(rows()).toMatchObject([
      { merchant: 'Apple', cadence: 'monthly', amountMinor: 299 },
      { merchant: 'Apple', cadence: 'monthly', amountMinor: 1099 },
    ]);
  });

  it('is hidden by neither a stray purchase nor a second plan at a like price', () => {
    monthly([999, 999, 999]);
    charge('2026-02-11', 1049);
    expect(rows()).toMatchObject([{ amountMinor: 999 }]);
    monthly([1099, 1099, 1099], '2026-01-05');
    expect(rows()).toMatchObject([{ amountMinor: 1099 }, { amountMinor: 999 }]);
  });

  it('keeps two weekly plans apart', () => {
    for (const day of [0, 7, 14]) {
      charge(shiftDays('2026-03-02', day), 500);
      charge(shiftDays('2026-03-05', day), 700);
    }
    expect(rows()).toMatchObject([{ amountMinor: 500 }, { amountMinor: 700 }]);
  });

  it('follows one bill whose price goes back and forth', () => {
    monthly([5000, 5000, 5000, 5200, 5200, 5200, 5000, 5100], '2025-08-20');
    expect(rows()).toMatchObject([{ amountMinor: 5100, lastChargeDate: '2026-03-20' }]);
  });

  it('keeps a row when one charge is renamed, unless to another merchant', () => {
    const [, , last] = monthly([999, 999, 999]);
    charge('2026-01-02', 400, { merchant: 'Kiosk' });
    choose('kept');
    phone.dispatch(editPurchase(last!, { merchant: 'Family plan' }));
    expect(rows()).toMatchObject([{ merchant: 'Streamly', status: 'kept' }]);
    phone.dispatch(editPurchase(last!, { merchant: 'Kiosk' }));
    expect(rows()).toEqual([]);
  });

  it('totals what is running, by currency, and leaves out habits and the lapsed', () => {
    monthly([1000, 1000, 1000]);
    monthly([700, 700, 700], '2025-09-03', { merchant: 'Lapsed' });
    monthly([300, 300, 300], undefined, { merchant: 'Abroad', currency: 'EUR' });
    for (const [index, amount] of [5000, 5200, 4900].entries()) {
      charge(shiftDays('2026-03-07', 7 * index), amount, {
        merchant: 'Market',
        category: 'groceries',
      });
      charge(shiftDays('2026-01-05', 28 * index), 1200, { merchant: 'Gym' });
    }
    expect([rowsAt('Lapsed'), rowsAt('Market')]).toMatchObject([
      [{ isRecent: false }],
      [{ mayBeHabit: true }],
    ]);
    expect(runningCost(rows())).toEqual({
      month: { USD: 2300, EUR: 300 },
      year: { USD: 27_600, EUR: 3600 },
    });
  });
});

describe('a kept plan', () => {
  it.each([
    [999, 1098, 'kept', null],
    [999, 1099, 'detected', 'price_rose'],
    [999, 1998, 'detected', 'price_rose'],
    [700, 770, 'kept', null],
  ])('at %i, then charged %i, is %s', (price, next, status, flag) => {
    for (const [index, reference] of ['P1A2B3', 'P9Z8Y7', 'P4C5D6'].entries()) {
      charge(shiftMonths('2026-01-03', index), price, fromBank(`Spotify ${reference}`));
    }
    const { id } = rows()[0]!;
    choose('kept');
    charge('2026-04-03', next, fromBank('Spotify P7E8F9'));
    expect(rows()).toMatchObject([{ id, merchant: 'Spotify', status, flag }]);
    expect(selectFlaggedSubscriptions(phone.state)).toHaveLength(flag ? 1 : 0);
  });

  it('shows a rise that came after 33 days', () => {
    for (const date of ['2026-01-01', '2026-01-31', '2026-03-02']) charge(date, 1200);
    choose('kept');
    charge('2026-04-04', 1500);
    expect(rows()).toMatchObject([{ flag: 'price_rose', amountMinor: 1500 }]);
  });

  it('takes a far larger charge for a rise only once it has repeated', () => {
    monthly([299, 299, 299]);
    choose('kept');
    charge('2026-04-18', 4999);
    expect(rows()).toMatchObject([{ status: 'kept', amountMinor: 299 }]);
    charge('2026-05-18', 4999);
    expect(rows()).toMatchObject([{ flag: 'price_rose', amountMinor: 4999 }]);
  });

  it('does not rise when two equal charges are both counted', () => {
    monthly([999, 999, 999]);
    choose('kept');
    charge('2026-04-20', 1998, { repeats: 2, countedRepeats: 2 });
    expect(rows()).toMatchObject([
      { status: 'kept', amountMinor: 999, lastChargeDate: '2026-04-20' },
    ]);
  });
});

describe('a cancelled plan', () => {
  beforeEach(() => void monthly([999, 999, 999]));

  it('is flagged, and sorted first, for a late charge at a new price', () => {
    choose('cancelled');
    monthly([500, 500, 500], '2026-01-02', { merchant: 'Older' });
    charge('2026-04-25', 1299);
    expect(rows()).toMatchObject([
      {
        status: 'detected',
        flag: 'charged_again',
        amountMinor: 1299,
        lastChargeDate: '2026-04-25',
      },
      { merchant: 'Older' },
    ]);
    goTo('2026-04-25');
    choose('cancelled');
    expect(selectFlaggedSubscriptions(phone.state)).toEqual([]);
  });

  it('is flagged by a charge of that day only if it was not there yet', () => {
    goTo('2026-03-20');
    choose('cancelled');
    expect(rows()).toMatchObject([{ status: 'cancelled' }]);
    charge('2026-03-20');
    expect(rows()).toMatchObject([{ flag: 'charged_again' }]);
  });

  it('at a merchant that sells the user more, is flagged only by a like price when due', () => {
    charge('2026-02-02', 4500);
    choose('cancelled');
    charge('2026-04-08', 1099);
    charge('2026-04-20', 6000);
    expect(rows()).toMatchObject([{ status: 'cancelled' }]);
    charge('2026-06-23', 1299);
    expect(rows()).toMatchObject([{ flag: 'charged_again' }]);
  });

  it('is not flagged by the merchant’s other plan', () => {
    choose('cancelled');
    monthly([1099, 1099, 1099, 1099], '2026-01-18');
    expect(rows().map(({ status }) => status)).toEqual(['cancelled', 'detected']);
  });

  it('stays cancelled when dismissed', () => {
    choose('cancelled');
    choose('dismissed');
    expect(rows()).toMatchObject([{ status: 'dismissed', isCancelled: true }]);
    charge('2026-04-20');
    expect(rows()).toMatchObject([{ status: 'detected', flag: 'charged_again' }]);
  });
});

describe('a choice', () => {
  it('can be undone, back to none', () => {
    monthly([999, 999, 999]);
    const undos = (['kept', 'cancelled', 'dismissed'] as const).map((status) => choose(status));
    const statuses = undos.reverse().map((undo) => (undo(), rows()[0]!.status));
    expect(statuses).toEqual(['cancelled', 'kept', 'detected']);
  });

  it('follows its row when an older charge turns up', () => {
    monthly([999, 999, 999]);
    const { id } = rows()[0]!;
    choose('dismissed');
    charge('2025-12-20');
    expect(rows()).toMatchObject([{ id, status: 'dismissed' }]);
  });

  it('keeps its id and its row under another rule for merchants', () => {
    monthly([999, 999, 999]);
    const { id } = rows()[0]!;
    choose('kept');
    const reread = selectPurchases(phone.state).map((purchase): ShownPurchase => ({
      ...purchase,
      merchant: 'Streamly TV',
      merchantId: 'new key',
    }));
    for (const choices of [[], [rows()[0]!.choice!]]) {
      expect(subscriptionRows(reread, choices, '2026-03-25', (name) => name)).toMatchObject([
        { id, status: choices[0]?.status ?? 'detected' },
      ]);
    }
  });

  it('on a demo row says nothing of a real plan of that name', () => {
    monthly([999, 999, 999], undefined, { source: 'linked', demo: true });
    choose('dismissed');
    const choice = rows()[0]!.choice!;
    monthly([999, 999, 999]);
    const real = selectPurchases(phone.state).filter(({ demo }) => !demo);
    expect(subscriptionRows(real, [choice], '2026-03-25', () => real[0]!.merchantId)).toMatchObject(
      [{ status: 'detected' }],
    );
  });
});

it('leads to a cancel page where one is known', () => {
  const pages = ['PAYPAL *NETFLIX.COM', 'Applebees'].map((text) =>
    cancelPageOf(fromBank(text).merchant),
  );
  expect(pages).toEqual(['help.netflix.com/en/node/407', undefined]);
});
