import { standingOf } from '@/rules/challenges';
import { currentResult, endedResults, type GoalResult } from '@/rules/goals';
import { toUnits } from '@/rules/money';
import { outcomeAt } from '@/rules/pauses';
import { newestFirst } from '@/rules/purchases';
import type { Entity, Goal, Kind, Purchase } from '@/rules/records';
import { NO_STREAK, streakOf } from '@/rules/streak';
import { detectSeries, subscriptionRows } from '@/rules/subscriptions/rows';
import type { Day, Money } from '@/types/values';
import { accountDeleted } from '../auth/sessions';
import type { Database } from '../db/tables';
import { readAll } from '../sync/ledger';

function withAmount({ amountMinor, ...rest }: Money): object {
  return { ...rest, amount: toUnits(amountMinor, rest.currency) };
}

function exportGoal(goal: Goal, purchases: Purchase[], today: Day): object {
  const units = (value: number): number =>
    goal.type === 'spend_cap_category' ? toUnits(value, goal.currency ?? '') : value;
  const period = ({ from, to, status, target, value, rated }: GoalResult): object => ({
    from,
    to,
    status,
    target: units(target),
    ...(goal.type === 'regret_rate_below' ? { regrets: value, rated } : { value: units(value) }),
  });
  return {
    ...goal,
    status: 'active',
    target: units(goal.target),
    earlierTargets: goal.earlierTargets?.map(({ before, target }) => ({
      before,
      target: units(target),
    })),
    periods: [currentResult(goal, purchases, today), ...endedResults(goal, purchases, today)].map(
      period,
    ),
  };
}

/** Everything held about a user, in ordinary units, with the automatic states worked out. */
export async function exportUser(
  db: Database,
  userId: string,
  today: Day,
  now: number,
): Promise<object> {
  const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  if (!user) throw accountDeleted();
  const all = <K extends Kind>(kind: K): Promise<Entity<K>[]> => readAll(db, userId, kind);

  const purchases = (await all('purchase')).sort(newestFirst);
  const [settings] = await all('settings');
  const { id, updatedAt, hourlyPayMinor, ...preferences } = settings ?? {};
  const [streak = NO_STREAK] = await all('streak');
  const choices = await all('subscription');
  const rows = subscriptionRows(detectSeries(purchases), choices, today);

  return {
    exportedAt: new Date(now).toISOString(),
    user: {
      id: userId,
      email: user.email,
      createdAt: new Date(user.created_at).toISOString(),
      ...preferences,
      hourlyPay: hourlyPayMinor ? toUnits(hourlyPayMinor, settings?.hourlyPayCurrency ?? '') : null,
    },
    accounts: (await all('account')).map(({ balanceMinor, ...account }) => ({
      ...account,
      balance: toUnits(balanceMinor, account.currency),
    })),
    purchases: purchases.map(withAmount),
    pauseSessions: (await all('pauseSession')).map((pause) => {
      const { priceMinor, ...rest } = pause;
      return {
        ...rest,
        price: toUnits(priceMinor, pause.currency),
        outcome: outcomeAt(pause, now),
      };
    }),
    lessonProgress: await all('lessonProgress'),
    goals: (await all('goal')).map((goal) => exportGoal(goal, purchases, today)),
    challenges: (await all('challenge')).map((challenge) => ({
      ...challenge,
      status: standingOf(challenge, today).status,
    })),
    streak: { ...streakOf(streak, today), activeDays: streak.activeDays },
    subscriptions: [
      ...rows.map(({ reviewedAmountMinor, ...row }) =>
        Object.assign(withAmount(row), {
          reviewedAmount: reviewedAmountMinor && toUnits(reviewedAmountMinor, row.currency),
        }),
      ),
      // A choice outlives its row when the charges behind it are deleted.
      ...choices.filter((choice) => !rows.some((row) => row.id === choice.id)).map(withAmount),
    ],
  };
}
