import type { GoalData, PurchaseData } from '@/rules/records';
import type { Day } from '@/types/values';
import { daysBetween, shiftDays, shiftMonths, type DaySpan } from './days';
import { addTo, spentOn, type Totals } from './money';

export interface GoalResult extends DaySpan {
  target: number;
  /** Minor units spent, days without spending, or regrets, by the goal's type. */
  value: number;
  /** Rated purchases, which a regret rate is taken over. */
  rated: number;
  /** Spending in a cap's category that it cannot count, being in another currency. */
  otherCurrencies: Totals;
  /** How much of the target is used or reached; past 1 when over. */
  share: number;
  /** A regret goal has no result for a period without ratings. */
  status: 'active' | 'met' | 'missed' | 'no_ratings';
}

/** Months are counted from the start each time, so a goal begun on the 31st returns to the 31st. */
function periodStart({ startDate, period }: GoalData, index: number): Day {
  return period === 'week' ? shiftDays(startDate, 7 * index) : shiftMonths(startDate, index);
}

function periodsOf(goal: GoalData, today: Day): DaySpan[] {
  const periods: DaySpan[] = [];
  let from = goal.startDate;
  do {
    const next = periodStart(goal, periods.length + 1);
    periods.push({ from, to: shiftDays(next, -1) });
    from = next;
  } while (from <= today);
  return periods;
}

export function runningPeriod(goal: GoalData, today: Day): DaySpan {
  return periodsOf(goal, today).at(-1) as DaySpan;
}

function resultOf(
  goal: GoalData,
  span: DaySpan,
  purchases: readonly PurchaseData[],
  today: Day,
): GoalResult {
  const target =
    goal.earlierTargets?.find(({ before }) => span.from < before)?.target ?? goal.target;
  const hasEnded = span.to < today;
  const otherCurrencies: Totals = {};
  const result = (value: number, share: number, isMet: boolean, rated: number = 0): GoalResult => {
    const status = !hasEnded ? 'active' : isMet ? 'met' : 'missed';
    return { ...span, target, value, rated, otherCurrencies, share, status };
  };

  if (goal.type === 'spend_cap_category') {
    let spent = 0;
    for (const purchase of purchases) {
      const money = spentOn(purchase);
      if (purchase.category !== goal.category || money.amountMinor === 0) continue;
      if (money.currency === goal.currency) spent += money.amountMinor;
      else addTo(otherCurrencies, money);
    }
    return result(spent, spent / target, spent <= target);
  }

  if (goal.type === 'no_spend_days') {
    const finished = Math.max(0, daysBetween(span.from, hasEnded ? shiftDays(span.to, 1) : today));
    const spendingDays = new Set(purchases.map(({ date }) => date).filter((date) => date < today));
    const free = finished - spendingDays.size;
    return result(free, free / target, free >= target);
  }

  const rated = purchases.filter(({ rating }) => rating !== 'unrated').length;
  const regrets = purchases.filter(({ rating }) => rating === 'regret').length;
  if (rated === 0) return { ...result(0, 0, false), status: hasEnded ? 'no_ratings' : 'active' };
  return result(regrets, (regrets * 100) / (rated * target), regrets * 100 < target * rated, rated);
}

/** The running period alone, which is all that Home needs. */
export function currentResult(
  goal: GoalData,
  purchases: readonly PurchaseData[],
  today: Day,
): GoalResult {
  const span = runningPeriod(goal, today);
  const inPeriod = purchases.filter(({ date }) => date >= span.from && date <= span.to);
  return resultOf(goal, span, inPeriod, today);
}

/** A result for each period that has ended, newest first. */
export function endedResults(
  goal: GoalData,
  purchases: readonly PurchaseData[],
  today: Day,
): GoalResult[] {
  const periods = periodsOf(goal, today)
    .slice(0, -1)
    .map((span) => ({ span, within: [] as PurchaseData[] }));
  const periodOfDay = new Map<Day, (typeof periods)[number] | undefined>();
  for (const purchase of purchases) {
    const { date } = purchase;
    if (date < goal.startDate) continue;
    if (!periodOfDay.has(date)) {
      periodOfDay.set(
        date,
        periods.find(({ span }) => date <= span.to),
      );
    }
    periodOfDay.get(date)?.within.push(purchase);
  }
  return periods.map(({ span, within }) => resultOf(goal, span, within, today)).reverse();
}

export type GoalTerms = Pick<GoalData, 'type' | 'category' | 'currency' | 'target' | 'period'>;

function startsAfresh(goal: GoalData, terms: GoalTerms): boolean {
  return (['type', 'category', 'currency', 'period'] as const).some(
    (name) => (goal[name] ?? null) !== (terms[name] ?? null),
  );
}

/** How many ended periods these terms would drop. Undefined if they cost the goal not even a day. */
export function resultsLostTo(terms: GoalTerms, goal: GoalData, today: Day): number | undefined {
  const losesDays = startsAfresh(goal, terms) && goal.startDate < today;
  return losesDays ? periodsOf(goal, today).length - 1 : undefined;
}

/** A new target applies from the running period on. Any other change starts the goal afresh. */
export function withTerms(goal: GoalData, terms: GoalTerms, today: Day): GoalData {
  if (startsAfresh(goal, terms)) return { ...goal, ...terms, startDate: today, earlierTargets: null };
  const { from } = runningPeriod(goal, today);
  const earlier = goal.earlierTargets ?? [];
  const keepsPast =
    terms.target !== goal.target && from > (earlier.at(-1)?.before ?? goal.startDate);
  return {
    ...goal,
    target: terms.target,
    earlierTargets: keepsPast ? [...earlier, { before: from, target: goal.target }] : goal.earlierTargets,
  };
}
