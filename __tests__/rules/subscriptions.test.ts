import { cancelPageOf } from '@/data/cancelGuides';
import { shiftDays, shiftMonths } from '@/rules/days';
import { merchantKey, readableMerchant } from '@/rules/merchants';
import type { Purchase, Subscription } from '@/rules/records';
import { detectSeries, subscriptionRows, type SubscriptionRow } from '@/rules/subscriptions/rows';
import type { SubscriptionChoice } from '@/types/vocabulary';
import { purchaseOf } from '../harness/device';

function charge(date: string, amountMinor = 999, merchant = 'Streamly'): Purchase {
  return purchaseOf(date, { date, amountMinor, merchant });
}

function monthly(amounts: number[], first = '2026-01-03', merchant?: string): Purchase[] {
  return amounts.map((amount, index) => charge(shiftMonths(first, index), amount, merchant));
}

function rowsOf(purchases: Purchase[], choices: Subscription[] = []): SubscriptionRow[] {
  return subscriptionRows(detectSeries(purchases), choices, '2026-04-20');
}

function choose(purchases: Purchase[], status: SubscriptionChoice): Subscription {
  return { ...rowsOf(purchases)[0]!, status, reviewedOn: '2026-03-10', updatedAt: 1 };
}

describe('detection', () => {
  it('expects a bill of the 31st back on the 31st', () => {
    const purchases = ['2025-12-31', '2026-01-31', '2026-02-28'].map((date) => charge(date));
    expect(rowsOf(purchases)).toMatchObject([
      { cadence: 'monthly', nextExpectedDate: '2026-03-31' },
    ]);
  });

  it('takes exactly the gaps of the three cadences', () => {
    const cadenceAt = (gap: number) =>
      rowsOf([0, 1, 2].map((index) => charge(shiftDays('2024-01-01', index * gap))))[0]?.cadence;
    expect([6, 8, 28, 32, 360, 370].map(cadenceAt)).toEqual([
      'weekly',
      'weekly',
      'monthly',
      'monthly',
      'yearly',
      'yearly',
    ]);
    expect([5, 9, 27, 33, 359, 371].filter(cadenceAt)).toEqual([]);
  });

  it('needs three like amounts in one currency', () => {
    const mixed = [...monthly([999, 999]), { ...charge('2026-03-03'), currency: 'EUR' }];
    const sets = [
      monthly([1000, 1100, 900]),
      monthly([1000, 1000, 1200]),
      monthly([999, 999]),
      mixed,
    ];
    expect(sets.map((purchases) => rowsOf(purchases).length)).toEqual([1, 0, 0, 0]);
  });

  it('passes over a cafe that happens to have two weekly gaps', () => {
    expect(
      rowsOf([0, 1, 2, 9, 16, 17, 19].map((day) => charge(shiftDays('2026-01-01', day)))),
    ).toEqual([]);
  });

  it('tells two plans of one merchant apart from a single purchase', () => {
    const apple = 'APPLE.COM/BILL';
    expect(
      rowsOf([
        ...monthly([299, 299, 299], '2026-01-03', apple),
        ...monthly([1099, 1099, 1099], '2026-01-18', apple),
        charge('2026-02-09', 4900, apple),
      ]),
    ).toMatchObject([
      { merchant: 'Apple', cadence: 'monthly', amountMinor: 299 },
      { merchant: 'Apple', cadence: 'monthly', amountMinor: 1099 },
    ]);
  });

  it('keeps listing one with no charge for two periods', () => {
    expect(rowsOf(monthly([999, 999, 999], '2025-10-03'))).toMatchObject([{ isRecent: false }]);
  });
});

describe('a choice', () => {
  it.each([
    [999, 1098, 'kept', null],
    [999, 1099, 'detected', 'price_rose'],
    [999, 1999, 'detected', 'price_rose'],
    [700, 770, 'kept', null],
  ])('to keep at %i, then charged %i, is %s', (price, next, status, flag) => {
    const names = ['Spotify P1A2B3', 'Spotify P9Z8Y7', 'Spotify P4C5D6', 'Spotify P7E8F9'];
    const purchases = monthly([price, price, price, next]).map((purchase, index) => ({
      ...purchase,
      merchant: names[index]!,
    }));
    const kept = choose(purchases.slice(0, 3), 'kept');
    expect(rowsOf(purchases, [kept])).toMatchObject([
      { id: kept.id, merchant: 'Spotify', status, flag },
    ]);
  });

  it('to cancel is reopened only by a charge dated after it', () => {
    const purchases = monthly([999, 999, 999, 999]);
    const cancelled = choose(purchases.slice(0, 3), 'cancelled');
    expect(rowsOf(purchases, [cancelled])).toMatchObject([
      { status: 'detected', flag: 'charged_again' },
    ]);
    expect(rowsOf(purchases, [{ ...cancelled, reviewedOn: '2026-04-03' }])).toMatchObject([
      { status: 'cancelled' },
    ]);
  });

  it('follows its row when an older charge turns up', () => {
    const purchases = monthly([999, 999, 999]);
    const dismissed = choose(purchases, 'dismissed');
    expect(rowsOf([...purchases, charge('2025-12-03', 949)], [dismissed])).toMatchObject([
      { id: dismissed.id, status: 'dismissed' },
    ]);
  });
});

describe('merchant names', () => {
  /** Model-labelled, with invented shops and numbers. */
  const GROUPS = [
    ['SQ *MAPLE DELI', 'SQ *MAPLE DELI Austin TX', 'Maple Deli', 'TST* MAPLE DELI #204'],
    ['MAPLE RECORDS', 'PAYPAL *MAPLE RECORDS 8005550100', 'DIRECT DEBIT MAPLE RECORDS LTD'],
    ['RIDEO *TRIP', 'RIDEO* TRIP HELP.RIDEO.COM'],
    ['RIDEO *FOOD', 'RIDEO FOOD 8005550101 CA'],
    ['STREAMLY.COM', 'Streamly*4T7LM90', 'Streamly International B.V.'],
    ['12.03 CORNER SHOP', 'CORNER SHOP', 'CARD PAYMENT TO CORNER SHOP 4471'],
    ['GYM 24', 'SQ *GYM 24'],
    ['GYM 51'],
    ['Brötchen König//Ulm/DE', 'BROETCHEN KOENIG 0412'],
    ['ＳＡＫＵＲＡ　１２３４', 'Sakura'],
    ['Покупка БЕРЁЗКА 1234', 'Березка'],
  ];

  it('are one key for a merchant, and another for the next', () => {
    const keys = GROUPS.map((group) => [...new Set(group.map(merchantKey))]);
    expect(keys.filter((ofGroup) => ofGroup.length > 1)).toEqual([]);
    expect(new Set(keys.flat()).size).toBe(GROUPS.length);
  });

  it.each(['76', '***', '🍕', 'PAYPAL *', '#1234'])('are never empty for "%s"', (text) => {
    expect([merchantKey(text), readableMerchant(text)]).not.toContain('');
  });

  it('lead to a cancel page where one is known', () => {
    expect(['PAYPAL *NETFLIX.COM', 'Applebees'].map(cancelPageOf)).toEqual([
      'help.netflix.com/en/node/407',
      undefined,
    ]);
  });
});
