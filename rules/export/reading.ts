import type { Day } from '@/types/values';
import { currentResult, endedResults, type GoalResult } from '../goals';
import { foldTwins } from '../imports/twins';
import type { PurchaseShower, purchaseShower } from '../merchants/read';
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

type Changes = Map<string, Partial<Purchase>>;

function noteChanges(changes: Changes, before: Purchase, after: ShownPurchase): void {
  for (const name of differingFields(before, after)) {
    if (WORKING_FIELDS.includes(name)) continue;
    changes.set(after.id, { ...changes.get(after.id), [name]: Reflect.get(after, name) ?? null });
  }
}

/** Each real purchase once, what showing changed in them, and the ids that were folded away. */
function showAll(
  stored: Purchase[],
  show: PurchaseShower,
): { purchases: ShownPurchase[]; changes: Changes; matched: string[] } {
  const changes: Changes = new Map();
  const unfolded: ShownPurchase[] = [];
  for (let next = stored.pop(); next; next = stored.pop()) {
    const shown = show(next);
    noteChanges(changes, next, shown);
    unfolded.push(shown);
  }
  const purchases = foldTwins(unfolded).sort(newestFirst);
  const kept = new Set(purchases);
  const replaced = new Map(unfolded.filter((it) => !kept.has(it)).map((it) => [it.id, it]));
  for (const folded of purchases) {
    const before = replaced.get(folded.id);
    if (before) noteChanges(changes, before, folded);
    replaced.delete(folded.id);
  }
  return { purchases, changes, matched: [...replaced.keys()] };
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

/** Empties `records.purchase` as it goes, so that a large account is not held twice. */
export function readAccount(
  records: ReadRecords,
  today: Day,
  showerOf: typeof purchaseShower,
): Reading {
  const show = showerOf(records.merchant, records.purchase);
  const { purchases, changes, matched } = showAll(records.purchase, show);
  const entryOf = ({ id }: Purchase): PurchaseEntry =>
    changes.has(id) ? [id, changes.get(id)] : [id];
  const rows = subscriptionRows(purchases, records.subscription, today, show.idOf);
  return {
    purchases: pagesOf(purchases, entryOf),
    matchedBankRows: pagesOf(matched, (id): PurchaseEntry => [id]),
    goals: records.goal.map((goal) => [withResults(goal, purchases, today)]),
    subscriptions: pagesOf(withChoices(rows, records.subscription), inUnits),
  };
}
