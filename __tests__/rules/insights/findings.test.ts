import { ITEM_WORDS } from '@/data/itemWords';
import { shiftDays } from '@/rules/days';
import { regretPercent, sumOf } from '@/rules/insights/counts';
import { WINDOWS } from '@/rules/insights/facets';
import { findingsIn, leadingFindings, newsFrom, whyNoFinding } from '@/rules/insights/findings';
import { gladOf } from '@/rules/insights/glad';
import { findingsAbout } from '@/rules/insights/ownRecord';
import { talliesOf, tallyRatings } from '@/rules/insights/tally';
import { trendOf } from '@/rules/insights/trend';
import type { ShownPurchase } from '@/rules/merchants/shown';
import { MOODS, TRIGGERS } from '@/types/vocabulary';
import { daily, findingsOf, FRIDAY, MONDAY, shown, weekly } from './histories';

const SATURDAY = '2026-01-03';
const named = (findings: { kind: string; value: string }[]) =>
  findings.map(({ kind, value }) => `${kind} ${value}`);

describe('histories that mislead a plain rule', () => {
  it('finds no chip where moods and triggers are spread evenly', () => {
    const regrets = daily(MONDAY, 240, 240).map((purchase, index) => ({
      ...purchase,
      mood: MOODS[index % 6],
      trigger: TRIGGERS[index % 8],
    }));
    expect(findingsOf([...regrets, ...daily(MONDAY, 0, 760)], 'mood', 'trigger')).toEqual([]);
  });

  it('shows the window that holds most purchases and most regrets', () => {
    const purchases = [
      ...daily(MONDAY, 48, 80, { time: '01:10' }),
      ...daily(MONDAY, 2, 20, { time: '13:00' }),
    ];
    expect(findingsOf(purchases, 'window')).toMatchObject([
      { value: '0', regrets: 48, rated: 80, others: { regrets: 2, rated: 20 }, isClear: true },
    ]);
  });

  it('finds no window where having a time is all that differs', () => {
    const timed = WINDOWS.flatMap((hour) =>
      daily(MONDAY, 10, 20, { time: `${hour.padStart(2, '0')}:30` }),
    );
    expect(findingsOf([...timed, ...daily(MONDAY, 10, 400)], 'window')).toEqual([]);
  });

  it('keeps posting dates out of the weekdays, and out of their overall rate', () => {
    const posted = weekly(MONDAY, 20, 20, { dateKind: 'posted' });
    const dated = [...weekly(SATURDAY, 4, 10), ...weekly(MONDAY, 1, 20)];
    expect(findingsOf([...posted, ...dated], 'weekday')).toMatchObject([
      { value: '6', others: { regrets: 1, rated: 20 } },
    ]);
    expect(sumOf(talliesOf(tallyRatings(posted), 'weekday')).rated).toBe(0);
  });
});

describe('a finding', () => {
  it('needs 3 regrets and 1.5 times the overall rate, exactly', () => {
    expect(findingsOf([...weekly(FRIDAY, 3, 10), ...weekly(MONDAY, 1, 10)])).toMatchObject([
      { kind: 'weekday', value: '5', isClear: false },
    ]);
    expect(findingsOf([...weekly(FRIDAY, 3, 10), ...weekly(MONDAY, 1, 9)])).toEqual([]);
    expect(findingsOf([...weekly(FRIDAY, 2, 2), ...weekly(MONDAY, 0, 20)])).toEqual([]);
  });

  it('is clear over many weeks, but not from one spree', () => {
    const habit = { merchant: 'Dashbite', category: 'shopping', time: '22:00' } as const;
    const labels = (fields: object) =>
      findingsOf([
        ...weekly(FRIDAY, 8, 8, { ...habit, ...fields }),
        ...weekly(MONDAY, 2, 30, { time: '12:00' }),
      ]).map(({ isClear }) => isClear);
    expect(labels({})).toEqual([true, true, true, true]);
    expect(labels({ date: FRIDAY })).toEqual([false, false, false, false]);
  });

  it('of a merchant takes more to be clear, the more merchants were tried', () => {
    const isClearAmong = (merchants: number) =>
      findingsOf(
        [
          ...daily(MONDAY, 4, 4, { merchant: 'Dashbite' }),
          ...daily(MONDAY, 40, 300).map((purchase, index) =>
            shown({ ...purchase, merchant: `Shop ${index % merchants}` }),
          ),
        ],
        'merchant',
      )[0]?.isClear;
    // p is 0.00039, between 0.02 / 101 and 0.001.
    expect([10, 100].map(isClearAmong)).toEqual([true, false]);
  });

  it('of a chip is judged by its share of tagged regrets', () => {
    const purchases = [
      ...daily(FRIDAY, 9, 9, { trigger: 'stress' }),
      ...daily(FRIDAY, 3, 3, { trigger: 'ad' }),
      ...daily(FRIDAY, 4, 4, { trigger: 'sale' }),
      ...daily(MONDAY, 30, 30),
    ];
    expect(findingsOf(purchases, 'trigger')).toMatchObject([
      { value: 'stress', regrets: 9, others: { regrets: 7 }, isClear: true },
      { value: 'sale', isClear: false },
      { value: 'ad', isClear: false },
    ]);
    const oneMore = daily(FRIDAY, 1, 1, { trigger: 'friends' });
    expect(named(findingsOf([...purchases, ...oneMore], 'trigger'))).not.toContain('trigger ad');
  });

  it('has a reason for being absent', () => {
    const reason = (regrets: number, rated: number) => whyNoFinding({ regrets, rated });
    expect([reason(0, 0), reason(0, 9), reason(2, 9), reason(6, 9), reason(7, 10)]).toEqual([
      'no_ratings',
      'no_regrets',
      'few_regrets',
      'even',
      'mostly_regret',
    ]);
    expect(regretPercent({ regrets: 0, rated: 0 })).toBeNull();
  });
});

const HABITS = [
  ...daily(MONDAY, 14, 14, { merchant: 'Corner Shop', category: 'groceries', time: '12:00' }),
  ...daily(MONDAY, 7, 14, { time: '22:30' }),
  ...daily('2026-01-12', 7, 7, { merchant: 'Shell', category: 'clothing', time: '07:00' }),
  ...daily(MONDAY, 0, 70, { merchant: 'Pool', category: 'health', time: '12:00' }),
  ...daily(MONDAY, 0, 7, { merchant: 'Water Board', category: 'bills', time: '07:00' }),
];

it('of two findings on the same regrets, only the stronger leads', () => {
  const tallies = tallyRatings(HABITS);
  const all = findingsIn(tallies);
  expect(named(all.slice(0, 2))).toEqual(['merchant cornershop', 'category groceries']);
  expect(named(leadingFindings(all, tallies))).toEqual([
    'merchant cornershop',
    'merchant shell',
    'window 21',
  ]);
});

it('what the user is glad of leaves out bills, and a category that only repeats a merchant', () => {
  const tallies = tallyRatings(HABITS);
  expect(gladOf(tallies, findingsIn(tallies))).toMatchObject([
    { name: 'Pool', worthIt: 70, wellSpent: { USD: 70 * 380 } },
  ]);
});

it.each([
  ['Snacks from the corner shop', undefined, '15:00', ['merchant cornershop']],
  ['A gift', 'https://www.cornershop.example/shell', '15:00', ['merchant cornershop']],
  ['New jackets', undefined, '23:59', ['category clothing', 'window 21']],
  ['Seashell lamp', undefined, '21:00', ['window 21']],
  ['Pool pass', 'https://gifts.example/shell', '12:00', []],
])('Pause quotes what applies to "%s"', (item, link, time, expected) => {
  expect(named(findingsAbout({ item, link, time }, findingsOf(HABITS), ITEM_WORDS))).toEqual(
    expected,
  );
});

it('a round is news when it brings a finding or makes one clear, and not otherwise', () => {
  const fridays = weekly(FRIDAY, 9, 9);
  const news = (before: number, after: number) =>
    newsFrom(
      tallyRatings([...weekly(MONDAY, 2, 20), ...fridays.slice(0, after)]),
      fridays.slice(before, after),
    ).map(({ finding, wasEarlySign }) => ({ isClear: finding.isClear, wasEarlySign }));
  expect(news(2, 3)).toEqual([{ isClear: false, wasEarlySign: false }]);
  expect(news(3, 8)).toEqual([{ isClear: true, wasEarlySign: true }]);
  expect(news(8, 9)).toEqual([]);
  expect(newsFrom(tallyRatings(fridays), fridays)).toEqual([]);
});

describe('the trend', () => {
  const TODAY = '2026-03-31';
  const ago = (days: number) => shiftDays(TODAY, -days);
  const changeWith = (recent: ShownPurchase[]) =>
    trendOf([...daily(ago(40), 4, 10), ...recent], TODAY).change;

  it('sets the 28 days up to today beside the 28 before', () => {
    const purchases = [0, 27, 28, 55, 56].map((days, index) =>
      shown({ date: ago(days), rating: 'regret', amountMinor: 10 ** index }),
    );
    expect(trendOf(purchases, TODAY)).toMatchObject({
      recent: { rated: 2, regretted: { USD: 11 } },
      earlier: { rated: 2, regretted: { USD: 1100 } },
    });
  });

  it('gives no change while a side has under 5 ratings or is mostly unrated', () => {
    const unrated = (count: number) => daily(ago(9), 0, count, { rating: 'unrated' });
    expect(changeWith(daily(ago(9), 1, 4))).toBe('few_ratings');
    expect(changeWith([...daily(ago(9), 1, 5), ...unrated(5)])).toBe(-20);
    expect(changeWith([...daily(ago(9), 1, 5), ...unrated(6)])).toBe('mostly_unrated');
  });
});
