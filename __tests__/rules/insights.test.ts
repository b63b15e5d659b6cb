import fc from 'fast-check';
import { shiftDays } from '@/rules/days';
import { PERIODS, purchasesBehind, spanOf, type Period } from '@/rules/insights/facets';
import { findPatterns, whyNoPattern } from '@/rules/insights/patterns';
import { binomialTail, fisherTail } from '@/rules/insights/statistics';
import { regretPercent, tallyRatings } from '@/rules/insights/tally';
import type { Purchase } from '@/rules/records';
import { RATINGS } from '@/types/vocabulary';
import { purchaseOf, setZone } from '../harness/device';

const FRIDAY = '2026-01-02';
const MONDAY = '2026-01-05';
afterEach(() => setZone('UTC'));

/** One purchase a week from a day on, the first of them regrets. */
function weekly(
  first: string,
  regrets: number,
  rated: number,
  fields: Partial<Purchase> = {},
): Purchase[] {
  return Array.from({ length: rated }, (_, week) =>
    purchaseOf(`${first}-${week}`, {
      date: shiftDays(first, 7 * week),
      rating: week < regrets ? 'regret' : 'worth_it',
      ...fields,
    }),
  );
}

const patternsOf = (purchases: Purchase[]) =>
  findPatterns(tallyRatings(purchases, 'all', '2026-12-31'));

describe('the statistics', () => {
  it.each([
    ['the lady tasting tea, all four', [4, 4, 4, 8], 1 / 70],
    ['the lady tasting tea, three', [3, 4, 4, 8], 17 / 70],
    ['four aces in a hand', [4, 5, 4, 52], 48 / 2_598_960],
    ['a table that leaves no other way', [3, 5, 8, 10], 1],
  ] as const)('match %s', (_name, [hits, size, totalHits, total], expected) => {
    expect(fisherTail(hits, size, totalHits, total) / expected).toBeCloseTo(1, 9);
  });

  it('match coins and dice', () => {
    expect(binomialTail(8, 10, 0.5)).toBeCloseTo(56 / 1024, 12);
    expect(binomialTail(51, 235, 1 / 6)).toBeCloseTo(0.02654, 5);
  });

  it('hold for counts whose factorials overflow', () => {
    expect(binomialTail(5001, 10_001, 0.5)).toBeCloseTo(0.5, 7);
    expect(binomialTail(3, 10_000, 0.5)).toBeCloseTo(1, 7);
    expect(fisherTail(2501, 5001, 5000, 10_000)).toBeCloseTo(0.5, 7);
  });
});

describe('a pattern', () => {
  it('needs 3 regrets and 1.5 times the overall rate, exactly', () => {
    expect(patternsOf([...weekly(FRIDAY, 3, 10), ...weekly(MONDAY, 1, 10)])).toMatchObject([
      { kind: 'weekday', value: '5', isClear: false },
    ]);
    expect(patternsOf([...weekly(FRIDAY, 3, 10), ...weekly(MONDAY, 1, 9)])).toEqual([]);
    expect(patternsOf([...weekly(FRIDAY, 2, 2), ...weekly(MONDAY, 0, 20)])).toEqual([]);
  });

  it('is clear over many weeks, but not from one spree', () => {
    const others = weekly(MONDAY, 2, 30);
    expect(patternsOf([...weekly(FRIDAY, 8, 8), ...others])).toMatchObject([{ isClear: true }]);
    expect(patternsOf([...weekly(FRIDAY, 8, 8, { date: FRIDAY }), ...others])).toMatchObject([
      { isClear: false },
    ]);
  });

  it('of a trigger is judged by its share of tagged regrets', () => {
    const purchases = [
      ...weekly(FRIDAY, 9, 9, { trigger: 'stress' }),
      ...weekly(MONDAY, 3, 3, { trigger: 'ad' }),
      ...weekly(MONDAY, 2, 30),
    ];
    expect(patternsOf(purchases).filter(({ kind }) => kind === 'trigger')).toMatchObject([
      { value: 'stress', regrets: 9, tagged: 12, isClear: true },
      { value: 'ad', isClear: false },
    ]);
  });

  it('has a reason for being absent', () => {
    const counts = [
      [0, 0],
      [0, 9],
      [2, 9],
      [6, 9],
      [7, 10],
    ] as const;
    expect(counts.map(([regrets, rated]) => whyNoPattern({ regrets, rated }))).toEqual([
      'no_ratings',
      'no_regrets',
      'few_regrets',
      'even',
      'mostly_regret',
    ]);
    expect(regretPercent({ regrets: 0, rated: 0 })).toBeNull();
  });
});

describe('against a naive reference', () => {
  const utc = (day: string): Date => new Date(`${day}T00:00:00Z`);
  const regretsOf = (purchases: Purchase[]) =>
    purchases.filter(({ rating }) => rating === 'regret');
  const FACETS = {
    weekday: ({ date }: Purchase) => utc(date).getUTCDay() || 7,
    window: ({ time }: Purchase) => time && parseInt(time, 10) - (parseInt(time, 10) % 3),
    mood: ({ mood }: Purchase) => mood,
    trigger: ({ trigger }: Purchase) => trigger,
    category: ({ category }: Purchase) => category,
    month: ({ date }: Purchase) => date.slice(0, 7),
  };

  function isIn(period: Period, date: string, today: string): boolean {
    const age = (+utc(today) - +utc(date)) / 86_400_000;
    if (period === 'days90') return age >= 0 && age < 90;
    return period === 'all' || date.slice(0, 7) === today.slice(0, 7);
  }

  const purchase = fc
    .record({
      date: fc.constantFrom(
        '2025-09-30',
        '2025-10-01',
        '2025-12-31',
        '2026-01-01',
        '2026-02-28',
        '2026-03-01',
        '2026-03-08',
        '2026-03-31',
        '2026-04-01',
      ),
      time: fc.constantFrom(null, '00:00', '02:59', '03:00', '21:00', '23:59'),
      rating: fc.constantFrom(...RATINGS),
      mood: fc.constantFrom(null, 'sad', 'happy'),
      trigger: fc.constantFrom(null, 'sale', 'ad'),
      category: fc.constantFrom('dining', 'travel'),
      merchant: fc.constantFrom('Café', 'CAFE', 'Shop'),
      currency: fc.constantFrom('USD', 'JPY'),
      amountMinor: fc.integer({ min: 1, max: 9999 }),
    })
    .map((fields) =>
      purchaseOf('any', {
        ...fields,
        ...(fields.rating !== 'regret' && { mood: null, trigger: null }),
      }),
    );

  it.each(['America/Chicago', 'Pacific/Kiritimati'])('agrees in %s', (zone) => {
    setZone(zone);
    let onBoundary = 0;
    const property = fc.property(
      fc.array(purchase, { maxLength: 40, size: 'max' }),
      fc.constantFrom(...PERIODS),
      fc.constantFrom('2026-03-01', '2026-03-31', '2026-04-01'),
      (purchases, period, today) => {
        const figures = tallyRatings(purchases, period, today);
        const everRated = purchases.filter(({ rating }) => rating !== 'unrated');
        const rated = everRated.filter(({ date }) => isIn(period, date, today));
        const overall = { rated: rated.length, regrets: regretsOf(rated).length };
        const { weekdays, windows, moods, triggers, categories, months, merchants } = figures;
        const [found, expected, patterns]: [unknown[], unknown[], string[]] = [[], [], []];

        for (const tally of [
          ...weekdays,
          ...windows,
          ...moods,
          ...triggers,
          ...categories,
          ...months,
        ]) {
          const { kind, value } = tally;
          const own = (kind === 'month' ? everRated : rated).filter(
            (it) => String(FACETS[kind](it)) === value,
          );
          const regrets = regretsOf(own);
          const regretted: Record<string, number> = {};
          for (const { currency, amountMinor } of regrets)
            regretted[currency] = (regretted[currency] ?? 0) + amountMinor;
          const behind = purchasesBehind(
            purchases,
            tally,
            spanOf(kind === 'month' ? 'all' : period, today),
          );
          found.push([kind, value, tally.rated, tally.regrets, tally.regretted, behind.length]);
          expected.push([kind, value, own.length, regrets.length, regretted, own.length]);
          if (kind === 'category' || kind === 'month') continue;

          const times = (regrets.length * overall.rated) / (own.length * overall.regrets);
          if (regrets.length >= 3 && times >= 1.5) patterns.push(`${kind} ${value}`);
          if (regrets.length === 3 && times === 1.5) onBoundary += 1;
          if (kind === 'mood' || kind === 'trigger') continue;

          const sittingOf = (it: Purchase) => `${it.date} ${FACETS.window(it)}`;
          const sittings = [...new Set(own.map(sittingOf))].map((key) =>
            own.filter((it) => sittingOf(it) === key),
          );
          found.push(tally.votes);
          expected.push({
            rated: sittings.length,
            regrets: sittings.filter((all) => regretsOf(all).length > all.length / 2).length,
          });
        }
        expect(found).toEqual(expected);
        expect(figures.overall).toEqual(overall);
        expect(figures.untagged).toBe(
          regretsOf(rated).filter(({ mood, trigger }) => !mood || !trigger).length,
        );
        expect(months[5]?.value).toBe(today.slice(0, 7));
        expect(merchants).toHaveLength(new Set(rated.map(({ merchant }) => merchant[0])).size);
        expect(
          findPatterns(figures)
            .map(({ kind, value }) => `${kind} ${value}`)
            .sort(),
        ).toEqual(patterns.sort());
      },
    );
    fc.assert(property, { seed: 4, numRuns: 400 });
    expect(onBoundary).toBeGreaterThan(0);
  });
});
