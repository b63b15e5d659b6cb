import { LESSONS } from '@/data/lessons';
import { fitFor } from '@/data/steps';
import { shiftDays } from '@/rules/days';
import { suggestedCap } from '@/rules/insights/cap';
import { WINDOWS, type GroupKind } from '@/rules/insights/facets';
import { stepFor, type OfferedStep } from '@/rules/insights/steps';
import { tallyOf, tallyRatings } from '@/rules/insights/tally';
import type { Purchase } from '@/rules/records';
import { abandonChallenge } from '@/store/actions/challenges';
import { addGoal } from '@/store/actions/goals';
import { moveInLesson } from '@/store/actions/lessons';
import { renameMerchant } from '@/store/actions/merchants';
import { addPurchase, ratePurchase, tagRegret } from '@/store/actions/purchases';
import { startChallengeFor } from '@/store/actions/steps';
import { selectChallenges } from '@/store/selectors/habits';
import { selectAllTime, selectStepContext, selectStepsBeyond } from '@/store/selectors/insights';
import { clockTicked } from '@/store/status';
import { CATEGORIES, MOODS, TRIGGERS } from '@/types/vocabulary';
import { COFFEE, setUpWorld, type Phone } from '../harness/device';
import { daily, MONDAY, weekly } from '../rules/insights/histories';

const world = setUpWorld();
let phone: Phone;

function goTo(moment: string) {
  world.now = Date.parse(`${moment}:00Z`);
  phone.dispatch(clockTicked(world.now));
}

function buy({ rating = 'unrated', trigger, ...details }: Partial<Purchase>) {
  const id = phone.dispatch(addPurchase({ ...COFFEE, ...details }));
  phone.dispatch(ratePurchase(id, rating));
  if (trigger) phone.dispatch(tagRegret(id, { trigger }));
}

const JACKETS = { merchant: 'Thread & Hem', category: 'clothing', amountMinor: 4000 } as const;
const tally = (kind: GroupKind, value: string) => tallyOf(selectAllTime(phone.state), kind, value);
const step = (kind: GroupKind, value: string) =>
  stepFor(tally(kind, value), selectStepContext(phone.state));

function take(kind: GroupKind, value: string) {
  const offered = step(kind, value) as OfferedStep;
  if (offered.type === 'cap') phone.dispatch(addGoal(offered.cap.terms));
  else if (offered.type === 'challenge')
    phone.dispatch(startChallengeFor(tally(kind, value), offered.template));
  else phone.dispatch(moveInLesson(offered.lesson.id, 0, { hasFinishedLesson: true }));
  return offered.type;
}

describe('a step', () => {
  beforeEach(async () => {
    phone = await world.signedIn();
    goTo('2026-03-10T12:00');
    for (let day = 0; day < 14; day += 1) {
      const date = shiftDays('2026-03-10', -day);
      buy({ date, time: '09:00', rating: 'worth_it' });
      if (day < 4) buy({ ...JACKETS, date, time: '01:00', rating: 'regret', trigger: 'sale' });
    }
  });

  it.each([
    ['category', 'clothing', 'cap'],
    ['merchant', 'threadhem', 'challenge'],
    ['window', '0', 'challenge'],
    ['trigger', 'sale', 'lesson'],
  ] as const)('for %s %s is a %s, followed on any device', async (kind, value, type) => {
    expect(take(kind, value)).toBe(type);
    expect(step(kind, value)).toMatchObject({
      before: { regrets: 4, rated: 4, regretted: { USD: 16_000 } },
      since: { rated: 0, regretted: {} },
    });

    goTo('2026-03-12T12:00');
    const again = { ...JACKETS, time: '01:00', rating: 'regret', trigger: 'sale' } as const;
    buy({ ...again, date: '2026-03-11' });
    // Bought before the step on the same day, and only entered now.
    buy({ ...again, date: '2026-03-10' });
    await phone.sync();
    phone = await world.signedIn();
    expect(step(kind, value)).toMatchObject({
      type,
      before: { regrets: 5, rated: 5 },
      since: { regrets: 1, rated: 1, regretted: { USD: 4000 } },
    });
  });

  it('is offered again once abandoned, and one merchant’s break is not another’s', () => {
    take('merchant', 'threadhem');
    expect(step('merchant', 'cornercoffee')).not.toHaveProperty('since');
    const { id, title } = selectChallenges(phone.state)[0]!.challenge;
    expect(title).toBe('Two weeks without Thread & Hem');
    phone.dispatch(abandonChallenge(id));
    expect(step('merchant', 'threadhem')).not.toHaveProperty('since');
  });

  it('for a merchant goes by most of its purchases, not by the latest', () => {
    take('merchant', 'threadhem');
    buy({ ...JACKETS, category: 'health', date: '2026-03-10', rating: 'neutral' });
    expect(step('merchant', 'threadhem')).toMatchObject({ template: { id: 'merchant-break' } });
  });

  it('follows its merchant through a rename', () => {
    take('merchant', 'threadhem');
    phone.dispatch(renameMerchant({ id: 'threadhem', name: JACKETS.merchant }, 'Tailor'));
    expect(tally('merchant', 'tailor').name).toBe('Tailor');
    expect(step('merchant', 'tailor')).toMatchObject({ before: { regrets: 4 } });
  });

  it('stays in view after it has ended its own finding', () => {
    take('category', 'clothing');
    expect(selectStepsBeyond(phone.state, 'all')).toEqual([]);
    goTo('2026-04-30T12:00');
    for (let day = 0; day < 30; day += 1)
      buy({ ...JACKETS, date: shiftDays('2026-04-01', day), rating: 'worth_it' });
    expect(selectStepsBeyond(phone.state, 'all')).toMatchObject([
      { tally: { value: 'clothing' }, step: { since: { regrets: 0, rated: 30 } } },
    ]);
  });
});

it('every finding has a challenge, and no cap rations health or bills', () => {
  const fits = (kind: GroupKind, values: readonly string[]) =>
    values.map((value) => fitFor(tallyOf(tallyRatings([]), kind, value)));
  const timed = [...fits('weekday', [...'1234567']), ...fits('window', WINDOWS)];
  const others = [
    ...fits('category', CATEGORIES),
    ...fits('mood', MOODS),
    ...fits('trigger', TRIGGERS),
  ];
  expect(new Set(timed.map(({ challenge }) => challenge.id)).size).toBe(15);
  expect(others.filter(({ challenge }) => !challenge)).toEqual([]);
  expect(fits('category', ['health', 'bills', 'dining']).map(({ cap }) => cap)).toEqual([
    undefined,
    undefined,
    'dining',
  ]);
  expect(fits('trigger', ['sale'])[0]?.lesson).toBe(
    LESSONS.find(({ id }) => id === 'endless-sale'),
  );
});

describe('a suggested cap', () => {
  const tenner = { amountMinor: 1000 };
  it.each([
    ['is spending less regrets', daily(MONDAY, 7, 28, tenner), 'week', 5200],
    ['is at least half of spending', daily(MONDAY, 28, 28, tenner), 'week', 3500],
    ['does not scale up a few days', daily(MONDAY, 1, 3, tenner), 'week', 2000],
    [
      'looks back 12 weeks',
      [...daily('2025-01-01', 0, 9), ...weekly(MONDAY, 0, 12, tenner)],
      'week',
      1000,
    ],
    [
      'is monthly for rare purchases',
      [...weekly(MONDAY, 0, 2, tenner), ...daily(MONDAY, 0, 60, { category: 'travel' })],
      'month',
      1000,
    ],
  ])('%s', (_name, purchases, period, target) => {
    expect(suggestedCap(purchases, 'dining')?.terms).toMatchObject({ period, target });
  });

  it('is in the currency most used, and absent when all was refunded', () => {
    const yen = daily(MONDAY, 0, 7, { currency: 'JPY', amountMinor: 555 });
    expect(suggestedCap([...yen, ...daily(MONDAY, 0, 2)], 'dining')?.terms).toMatchObject({
      currency: 'JPY',
      target: 3800,
    });
    expect(
      suggestedCap(daily(MONDAY, 3, 3, { refundedOn: '2026-02-01' }), 'dining'),
    ).toBeUndefined();
  });
});
