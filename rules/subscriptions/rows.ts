import hash from '@emotion/hash';
import type { Purchase, Subscription } from '@/rules/records';
import type { Day, Money } from '@/types/values';
import type { Cadence, SubscriptionChoice } from '@/types/vocabulary';
import { daysBetween, shiftDays, shiftMonths } from '../days';
import { merchantKey, readableMerchant } from '../merchants';
import { findSeries, GAP_DAYS, isWithinTenPercent, type Series } from './series';

export interface DetectedSeries extends Series {
  id: string;
  /** The merchant's key and the currency. */
  payee: string;
}

export interface SubscriptionRow extends Money {
  id: string;
  merchant: string;
  cadence: Cadence;
  status: SubscriptionChoice | 'detected';
  /** Why a row that the user had settled is suggested again. */
  flag: 'price_rose' | 'charged_again' | null;
  /** The price when the user last decided. */
  reviewedAmountMinor: number | null;
  reviewedOn: Day | null;
  lastChargeDate: Day;
  nextExpectedDate: Day;
  isRecent: boolean;
  demo: boolean;
}

/** The costly half, which depends on the purchases alone. */
export function detectSeries(purchases: readonly Purchase[]): DetectedSeries[] {
  const keys = new Map<string, string>();
  const byPayee = new Map<string, Purchase[]>();
  for (const purchase of purchases) {
    let key = keys.get(purchase.merchant);
    if (key === undefined) keys.set(purchase.merchant, (key = merchantKey(purchase.merchant)));
    const payee = `${key} ${purchase.currency}`;
    const group = byPayee.get(payee);
    if (group) group.push(purchase);
    else byPayee.set(payee, [purchase]);
  }
  return [...byPayee].flatMap(([payee, group]) =>
    findSeries(group).map((series) => {
      const firstAmount = (series.charges[0] as Purchase).amountMinor;
      return { ...series, payee, id: `${series.cadence}-${hash(payee)}-${firstAmount}` };
    }),
  );
}

function nextExpected({ cadence, charges }: Series): Day {
  const [previous, last] = charges.slice(-2).map(({ date }) => date) as [Day, Day];
  if (cadence === 'weekly') return shiftDays(last, 7);
  const months = cadence === 'monthly' ? 1 : 12;
  // A bill due on the 31st falls on the 28th in February, then goes back to the 31st.
  return shiftMonths(previous, months) === last
    ? shiftMonths(previous, 2 * months)
    : shiftMonths(last, months);
}

function flagOf(choice: Subscription, last: Purchase): SubscriptionRow['flag'] {
  if (choice.status === 'cancelled') return last.date > choice.reviewedOn ? 'charged_again' : null;
  const hasRisen = last.amountMinor * 10 > choice.amountMinor * 11;
  return hasRisen && choice.status !== 'cancel_pending' ? 'price_rose' : null;
}

function rowOf(
  series: DetectedSeries,
  choice: Subscription | undefined,
  today: Day,
): SubscriptionRow {
  const last = series.charges.at(-1) as Purchase;
  const flag = choice ? flagOf(choice, last) : null;
  return {
    id: choice?.id ?? series.id,
    merchant: readableMerchant(last.merchant),
    amountMinor: last.amountMinor,
    currency: last.currency,
    cadence: series.cadence,
    status: choice && !flag ? choice.status : 'detected',
    flag,
    reviewedAmountMinor: choice?.amountMinor ?? null,
    reviewedOn: choice?.reviewedOn ?? null,
    lastChargeDate: last.date,
    nextExpectedDate: nextExpected(series),
    isRecent: daysBetween(last.date, today) <= 2 * GAP_DAYS[series.cadence].most,
    demo: last.demo === true,
  };
}

function isAbout(choice: Subscription, series: DetectedSeries): boolean {
  return (
    choice.cadence === series.cadence &&
    `${merchantKey(choice.merchant)} ${choice.currency}` === series.payee &&
    series.charges.some(({ amountMinor }) => isWithinTenPercent(amountMinor, choice.amountMinor))
  );
}

function lastSeen({ lastChargeDate, reviewedOn }: SubscriptionRow): Day {
  return reviewedOn && reviewedOn > lastChargeDate ? reviewedOn : lastChargeDate;
}

/** Detected series with the user's choices applied, the longest out of mind first. */
export function subscriptionRows(
  detected: readonly DetectedSeries[],
  choices: readonly Subscription[],
  today: Day,
): SubscriptionRow[] {
  // An id moves when an older charge turns up or the first is deleted; the choice must follow.
  const strays = new Set(choices.filter(({ id }) => !detected.some((series) => series.id === id)));
  return detected
    .map((series) => {
      const choice =
        choices.find(({ id }) => id === series.id) ??
        [...strays].find((stray) => isAbout(stray, series));
      if (choice) strays.delete(choice);
      return rowOf(series, choice, today);
    })
    .sort((a, b) => daysBetween(lastSeen(b), lastSeen(a)) || (a.id < b.id ? -1 : 1));
}
