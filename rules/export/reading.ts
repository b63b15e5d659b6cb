import type { Day } from '@/types/values';
import { currentResult, endedResults, type GoalResult } from '../goals';
import { foldTwins } from '../imports/twins';
import type { purchaseShower } from '../merchants/read';
import type { ShownPurchase } from '../merchants/shown';
import { newestFirst } from '../purchases';
import type { Entity, Goal, Purchase, Subscription } from '../records';
import { differingFields } from '../records/entity';
import { subscriptionRows, type SubscriptionRow } from '../subscriptions/rows';
import { goalFigure, goalInUnits, inUnits } from './units';

// The part of an export that needs all purchases at once.

export const READ_TOGETHER = ['purchase', 'merchant', 'goal', 'subscription'] as const;
export type ReadKind = (typeof READ_TOGETHER)[number];
export type ReadRecords = { [K in ReadKind]: Entity<K>[] };

/** A purchase's id, and the fields that the app shows otherwise than they are stored. */
export type PurchaseEntry = [id: string, shown?: Partial<Purchase>];

/** Each list comes in pages. */
export interface Reading {
  purchases: Iterable<PurchaseEntry[]>;
  /** Bank rows that a typed purchase stands for. */
  matchedBankRows: Iterable<PurchaseEntry[]>;
  goals: Iterable<object[]>;
  subscriptions: Iterable<object[]>;
}

export const RECORDS_PER_PAGE = 500;

function* pagesOf<Item, Entry>(items: Item[], entryOf: (item: Item) => Entry): Iterable<Entry[]> {
  for (let start = 0; start < items.length; start += RECORDS_PER_PAGE) {
    yield items.slice(start, start + RECORDS_PER_PAGE).map(entryOf);
  }
}

/** What showing adds for the app's own use. */
const WORKING_FIELDS = ['merchantId', 'merchantName', 'isMuted'];

function entryOf(stored: Purchase, shown: ShownPurchase): PurchaseEntry {
  const differing = differingFields(stored, shown)
    .filter((name) => !WORKING_FIELDS.includes(name))
    .map((name) => [name, Reflect.get(shown, name) ?? null]);
  return differing.length > 0 ? [shown.id, Object.fromEntries(differing)] : [shown.id];
}

function withResults(goal: Goal, purchases: ShownPurchase[], today: Day): object {
  const periodOf = ({ from, to, status, target, value, rated }: GoalResult): object => ({
    from,
    to,
    status,
    target: goalFigure(goal, target),
    ...(goal.type === 'regret_rate_below'
      ? { regrets: value, rated }
      : { value: goalFigure(goal, value) }),
  });
  const results = [currentResult(goal, purchases, today), ...endedResults(goal, purchases, today)];
  return { ...goalInUnits(goal), status: 'active', periods: results.map(periodOf) };
}

function withReview({ series, choice, ...row }: SubscriptionRow): object {
  return {
    ...row,
    reviewedAmountMinor: choice?.amountMinor ?? null,
    reviewedOn: choice?.reviewedOn ?? null,
  };
}

/** A choice outlives its row when the charges behind it are deleted. */
function withChoices(rows: SubscriptionRow[], choices: Subscription[]): object[] {
  const shown = new Set(rows.map(({ id }) => id));
  return [...rows.map(withReview), ...choices.filter(({ id }) => !shown.has(id))];
}

export function readAccount(
  records: ReadRecords,
  today: Day,
  showerOf: typeof purchaseShower,
): Reading {
  const show = showerOf(records.merchant, records.purchase);
  const purchases = foldTwins(records.purchase.map((stored) => show(stored))).sort(newestFirst);
  const stored = new Map(records.purchase.map((purchase) => [purchase.id, purchase]));
  const matched = new Set(stored.keys());
  for (const { id } of purchases) matched.delete(id);
  const rows = subscriptionRows(purchases, records.subscription, today, show.idOf);
  return {
    purchases: pagesOf(purchases, (shown) => entryOf(stored.get(shown.id) as Purchase, shown)),
    matchedBankRows: pagesOf([...matched], (id): PurchaseEntry => [id]),
    goals: records.goal.map((goal) => [withResults(goal, purchases, today)]),
    subscriptions: pagesOf(withChoices(rows, records.subscription), inUnits),
  };
}
