import { standingOf } from '@/rules/challenges';
import { DAY_MS, isDay, isoWeekday, shiftDays } from '@/rules/days';
import { currentResult, endedResults, resultsLostTo, withTerms } from '@/rules/goals';
import { minutesOfWork, outcomeAt, reminderAfterWait, savedTotals } from '@/rules/pauses';
import type { ChallengeData, GoalData, PauseSessionData, Purchase } from '@/rules/records';
import { countTargetProblem } from '@/rules/records/goal';
import { streakOf } from '@/rules/streak';
import { NOON, purchaseOf, setZone } from '../harness/device';

const march = (day: number): string => shiftDays('2026-02-28', day);
const bought = (date: string, fields: Partial<Purchase> = {}) =>
  purchaseOf(date, { date, ...fields });
afterEach(() => setZone('UTC'));

describe('goals', () => {
  const cap: GoalData = {
    type: 'spend_cap_category',
    category: 'dining',
    currency: 'USD',
    target: 20000,
    period: 'month',
    startDate: '2026-02-01',
  };
  const weekly = { period: 'week', startDate: march(1) } as const;

  it.each(['America/Chicago', 'Pacific/Kiritimati'])(
    'keep Sunday 1 March in March in %s',
    (zone) => {
      setZone(zone);
      const purchases = [bought(march(1), { amountMinor: 5000 })];
      expect(isoWeekday(march(1))).toBe(7);
      expect(currentResult(cap, purchases, march(1))).toMatchObject({
        from: march(1),
        share: 0.25,
      });
      expect(endedResults(cap, purchases, march(1))).toMatchObject([{ share: 0, status: 'met' }]);
    },
  );

  it('meet a cap at its target and miss it a cent over, catching up after an absence', () => {
    const purchases = [
      bought('2026-01-31', { amountMinor: 999 }),
      bought('2026-02-28', { amountMinor: 20000 }),
      bought('2026-02-10', { currency: 'EUR' }),
      bought('2026-02-10', { category: 'travel' }),
      bought(march(31), { amountMinor: 20001 }),
    ];
    expect(endedResults(cap, purchases, '2026-04-01')).toMatchObject([
      { status: 'missed' },
      { status: 'met', value: 20000, otherCurrencies: { EUR: 380 } },
    ]);
  });

  it('leave a refunded purchase out of a cap', () => {
    const purchases = ['USD', 'EUR'].map((currency) =>
      bought(march(1), { currency, refundedOn: march(2) }),
    );
    const { value, otherCurrencies } = currentResult(
      cap,
      [...purchases, bought(march(2))],
      march(2),
    );
    expect([value, otherCurrencies]).toEqual([380, {}]);
  });

  it('say what an edit would drop', () => {
    const lost = (change: Partial<GoalData>, today: string) =>
      resultsLostTo({ ...cap, ...change }, cap, today);
    expect(lost({ currency: 'EUR' }, '2026-04-02')).toBe(2);
    expect(lost({ period: 'week' }, '2026-02-02')).toBe(0);
    expect(lost({ period: 'week' }, cap.startDate)).toBeUndefined();
    expect(lost({ target: 1 }, '2026-04-02')).toBeUndefined();
  });

  it('return to the 31st after February', () => {
    const periods = endedResults({ ...cap, startDate: '2026-01-31' }, [], march(31));
    expect(periods).toMatchObject([{ from: '2026-02-28', to: march(30) }, { to: '2026-02-27' }]);
  });

  it('count only finished days as no-spend days', () => {
    const goal: GoalData = { ...weekly, type: 'no_spend_days', target: 5 };
    const purchases = [2, 2, 4].map((day) => bought(march(day)));
    expect(currentResult(goal, [], march(1)).value).toBe(0);
    expect(currentResult(goal, purchases, march(4)).value).toBe(2);
    expect(endedResults(goal, purchases, march(8))).toMatchObject([{ value: 5, status: 'met' }]);
  });

  it('need a regret rate strictly under the target, over rated purchases', () => {
    const purchases = (['regret', 'neutral', 'unrated'] as const).map((rating) =>
      bought(march(2), { rating }),
    );
    const statuses = (target: number) =>
      endedResults({ ...weekly, type: 'regret_rate_below', target }, purchases, march(15)).map(
        ({ status }) => status,
      );
    expect([statuses(50), statuses(51)]).toEqual([
      ['no_ratings', 'missed'],
      ['no_ratings', 'met'],
    ]);
  });

  it('judge past periods by the target they had', () => {
    const edited = [5, 7].reduce(
      (goal, target) => withTerms(goal, { ...cap, target }, march(9)),
      cap,
    );
    expect(endedResults(edited, [], '2026-04-02').map(({ target }) => target)).toEqual([7, 20000]);
    expect(withTerms(cap, { ...cap, period: 'week' }, march(9)).startDate).toBe(march(9));
  });

  it('take only targets that fit', () => {
    expect(
      [0, 1, 7, 8, 1.5].filter((days) => !countTargetProblem('no_spend_days', 'week', days)),
    ).toEqual([1, 7]);
    expect(
      [0, 1, 100, 101].filter((rate) => !countTargetProblem('regret_rate_below', 'week', rate)),
    ).toEqual([1, 100]);
  });
});

it.each([
  [[], 2, 'active'],
  [[], 3, 'failed'],
  [[1, 3], 4, 'active'],
  [[1, 3], 5, 'failed'],
  [[1, 3, 4, 5], 5, 'completed'],
  [[1, 2, 3, 4], 5, 'active'],
  [[1, 2, 3, 4], 30, 'completed'],
  [[1, 2, 3, 6], 30, 'failed'],
])('a five-day challenge checked on %j is, on day %i, %s', (checks, today, status) => {
  const challenge: ChallengeData = {
    templateId: 'any',
    title: 'Any',
    durationDays: 5,
    startDate: march(1),
    status: 'active',
    dailyChecks: checks.map(march),
  };
  expect(standingOf(challenge, march(today)).status).toBe(status);
});

it.each([
  [[], 1, 0, 0],
  [[2, 1, 2, 3], 4, 3, 3],
  [[1, 2, 3], 5, 0, 3],
  [[1, 2, 3, 5], 5, 1, 3],
  [[1, 3000], 1, 1, 1],
])(
  'active days %j give, on day %i, a streak of %i and a longest of %i',
  (days, today, current, longest) => {
    expect(streakOf({ activeDays: days.map(march) }, march(today))).toMatchObject({
      current,
      longest,
    });
  },
);

describe('pauses', () => {
  const waiting: PauseSessionData = {
    item: 'Boots',
    priceMinor: 9000,
    currency: 'USD',
    startedAt: new Date(NOON).toISOString(),
    outcome: 'waiting',
    remindAt: reminderAfterWait(NOON),
  };

  it('become a skip seven days after the reminder', () => {
    expect([-1, 0].map((offset) => outcomeAt(waiting, NOON + 8 * DAY_MS + offset))).toEqual([
      'waiting',
      'skipped',
    ]);
  });

  it('count as saved only when skipped', () => {
    const pauses = (['waiting', 'skipped', 'bought', 'abandoned'] as const).map((outcome) => ({
      ...waiting,
      outcome,
    }));
    expect([NOON, NOON + 8 * DAY_MS].map((now) => savedTotals(pauses, now))).toEqual([
      { USD: 9000 },
      { USD: 18000 },
    ]);
  });

  it('give working time only for pay in the same currency', () => {
    const pays = [
      { amountMinor: 2000, currency: 'USD' },
      { amountMinor: 2000, currency: 'EUR' },
      null,
    ];
    expect(pays.map((pay) => minutesOfWork({ amountMinor: 9000, currency: 'USD' }, pay))).toEqual([
      270,
      null,
      null,
    ]);
  });
});

it('knows which days exist', () => {
  expect(['2028-02-29', '2026-02-29', '2026-13-01', '2026-3-1'].filter(isDay)).toEqual([
    '2028-02-29',
  ]);
});
