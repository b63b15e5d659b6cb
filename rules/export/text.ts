import type { Day } from '@/types/values';
import { standingOf } from '../challenges';
import { outcomeAt } from '../pauses';
import type { Entity, Kind, Purchase } from '../records';
import { NO_STREAK, streakOf } from '../streak';
import type { PurchaseEntry, Reading } from './reading';
import { inUnits } from './units';

type Pages<Item> = AsyncIterable<readonly Item[]> | Iterable<readonly Item[]>;

/** An account as the server's database or a device's storage holds it. */
export interface HeldAccount {
  user: { id: string; email: string; createdAt?: string };
  pages<K extends Kind>(kind: K): Pages<Entity<K>>;
  /** Those that are still there, in any order. */
  purchases(ids: string[]): Promise<Purchase[]>;
}

async function onlyRecord<Item>(pages: Pages<Item>): Promise<Item | undefined> {
  for await (const [record] of pages) if (record) return record;
  return undefined;
}

async function* list<Item extends object>(
  name: string,
  pages: Pages<Item>,
  show: (item: Item) => object = inUnits,
): AsyncIterable<string> {
  let comma = '';
  yield `,\n"${name}":[`;
  for await (const page of pages) {
    if (page.length === 0) continue;
    yield comma + page.map((item) => `\n${JSON.stringify(show(item))}`).join();
    comma = ',';
  }
  yield ']';
}

function asShown(purchase: Purchase, shown: PurchaseEntry[1]): object {
  if (!shown) return purchase;
  const stored = Object.keys(shown).map((name) => [name, Reflect.get(purchase, name) ?? null]);
  const { currency, ...asStored } = inUnits({
    ...Object.fromEntries(stored),
    currency: purchase.currency,
  });
  return { ...purchase, ...shown, asStored };
}

async function* fetched(
  account: HeldAccount,
  pages: Pages<PurchaseEntry>,
): AsyncIterable<object[]> {
  for await (const entries of pages) {
    const purchases = await account.purchases(entries.map(([id]) => id));
    const byId = new Map(purchases.map((purchase) => [purchase.id, purchase]));
    yield entries.flatMap(([id, shown]) => {
      const purchase = byId.get(id);
      return purchase ? asShown(purchase, shown) : [];
    });
  }
}

/** Everything about a user as JSON, a page at a time, in ordinary units and as the app shows it. */
export async function* exportText(
  account: HeldAccount,
  reading: Reading,
  today: Day,
  now: number,
): AsyncIterable<string> {
  const settings = await onlyRecord(account.pages('settings'));
  const { id, updatedAt, hourlyPay = null, ...preferences } = inUnits(settings ?? {});
  const streak = (await onlyRecord(account.pages('streak'))) ?? NO_STREAK;
  const { activeDays, skippedDays } = streak;
  const opening = {
    exportedAt: new Date(now).toISOString(),
    user: { ...preferences, hourlyPay, ...account.user },
    streak: { ...streakOf(streak, today), activeDays, skippedDays },
  };
  yield JSON.stringify(opening).slice(0, -1);
  yield* list('accounts', account.pages('account'));
  yield* list('purchases', fetched(account, reading.purchases));
  yield* list('matchedBankRows', fetched(account, reading.matchedBankRows));
  yield* list('merchants', account.pages('merchant'));
  yield* list('statements', account.pages('statement'));
  yield* list('pauseSessions', account.pages('pauseSession'), (pause) =>
    inUnits({ ...pause, outcome: outcomeAt(pause, now) }),
  );
  yield* list('lessonProgress', account.pages('lessonProgress'));
  yield* list('goals', reading.goals);
  yield* list('challenges', account.pages('challenge'), (challenge) => ({
    ...challenge,
    status: standingOf(challenge, today).status,
  }));
  yield* list('subscriptions', reading.subscriptions);
  yield '}\n';
}
