import hash from '@emotion/hash';
import type { Day, Money } from '@/types/values';
import type { Cadence, Category, SubscriptionChoice } from '@/types/vocabulary';
import { daysBetween } from '../days';
import type { ShownPurchase } from '../merchants/shown';
import { totalsOf, type Totals } from '../money';
import type { Subscription } from '../records';
import { chargesPerYear, dueDate, GAP_DAYS, nextExpected } from './cadence';
import { cancelledOn, chargeAfterCancelling, choicesBySeries } from './choices';
import { detectSeries, type DetectedSeries, type MerchantIdOf } from './detect';
import { unitPrice } from './prices';

/** Where people go at a steady pace without being billed. */
const HABIT_CATEGORIES: Category[] = ['dining', 'groceries', 'transport'];

export interface SubscriptionRow extends Money {
  /** The id of its choice. It comes from a charge, never from a merchant's name. */
  id: string;
  merchant: string;
  cadence: Cadence;
  status: SubscriptionChoice;
  /** Why a row that the user had settled is suggested again. */
  flag: 'price_rose' | 'charged_again' | null;
  isCancelled: boolean;
  lastChargeDate: Day;
  nextExpectedDate: Day;
  perYearMinor: number;
  isRecent: boolean;
  mayBeHabit: boolean;
  demo: boolean;
  choice: Subscription | undefined;
  series: DetectedSeries;
}

function flagOf(choice: Subscription | undefined, price: number): SubscriptionRow['flag'] {
  const isSettled = choice?.status === 'kept' || choice?.status === 'dismissed';
  return isSettled && !cancelledOn(choice) && price * 10 > choice.amountMinor * 11
    ? 'price_rose'
    : null;
}

function rowOf(
  series: DetectedSeries,
  choice: Subscription | undefined,
  today: Day,
): SubscriptionRow {
  const { cadence, rhythm, charges } = series;
  const again = choice && chargeAfterCancelling(series, choice);
  const lastInSeries = charges.at(-1) as ShownPurchase;
  const last = again && again.date > lastInSeries.date ? again : lastInSeries;
  const amountMinor = unitPrice(last);
  const flag = again ? 'charged_again' : flagOf(choice, amountMinor);
  const status = choice && !flag ? choice.status : 'detected';
  const varies = charges.some((charge) => unitPrice(charge) !== amountMinor);
  return {
    id: choice?.id ?? `${cadence}-${hash((charges[0] as ShownPurchase).id)}`,
    merchant: (charges.findLast(({ formerName }) => !formerName) ?? last).merchantName,
    amountMinor,
    currency: last.currency,
    cadence,
    status,
    flag,
    isCancelled: !flag && choice !== undefined && cancelledOn(choice) !== null,
    lastChargeDate: last.date,
    nextExpectedDate:
      last === lastInSeries
        ? nextExpected(
            charges.map(({ date }) => date),
            rhythm,
          )
        : dueDate(last.date, rhythm, 1),
    perYearMinor: amountMinor * chargesPerYear(rhythm),
    isRecent: daysBetween(last.date, today) <= 2 * GAP_DAYS[cadence].most,
    mayBeHabit:
      !flag && status === 'detected' && varies && HABIT_CATEGORIES.includes(last.category),
    demo: last.demo === true,
    choice,
    series,
  };
}

function lastSeen({ lastChargeDate, choice }: SubscriptionRow): Day {
  const isReviewed = choice && choice.status !== 'detected' && choice.reviewedOn > lastChargeDate;
  return isReviewed ? choice.reviewedOn : lastChargeDate;
}

/** Recurring charges with the user's choices applied: flagged, then the longest out of mind. */
export function subscriptionRows(
  purchases: readonly ShownPurchase[],
  choices: readonly Subscription[],
  today: Day,
  idOf: MerchantIdOf,
): SubscriptionRow[] {
  const detected = detectSeries(purchases, idOf);
  const chosen = choicesBySeries(detected, choices, idOf);
  return detected
    .map((series) => rowOf(series, chosen.get(series), today))
    .sort(
      (a, b) =>
        Number(!a.flag) - Number(!b.flag) ||
        daysBetween(lastSeen(b), lastSeen(a)) ||
        (a.id < b.id ? -1 : 1),
    );
}

/** What the subscriptions that are still running come to, at their latest prices. */
export function runningCost(rows: readonly SubscriptionRow[]): { month: Totals; year: Totals } {
  const year = totalsOf(
    rows
      .filter(
        (row) => row.isRecent && !row.isCancelled && !row.mayBeHabit && row.status !== 'dismissed',
      )
      .map(({ perYearMinor, currency }) => ({ amountMinor: perYearMinor, currency })),
  );
  const month = Object.entries(year).map(([currency, sum]) => [currency, Math.round(sum / 12)]);
  return { month: Object.fromEntries(month), year };
}
