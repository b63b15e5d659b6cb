import { addHours } from 'date-fns/addHours';
import type { PauseSessionData } from '@/rules/records';
import type { Instant, Money } from '@/types/values';
import type { PauseOutcome } from '@/types/vocabulary';
import { totalsOf, type Totals } from './money';

export const BREATHING_SECONDS = 60;
const WAIT_HOURS = 24;
const HOURS_TO_DECIDE = 7 * 24;

export function reminderAfterWait(now: number): Instant {
  return addHours(now, WAIT_HOURS).toISOString();
}

/** When a waiting pause that nobody marked as bought becomes a skip. */
export function lapsesAt(remindAt: Instant): number {
  return addHours(remindAt, HOURS_TO_DECIDE).getTime();
}

export function outcomeAt({ outcome, remindAt }: PauseSessionData, now: number): PauseOutcome {
  return outcome === 'waiting' && remindAt && now >= lapsesAt(remindAt) ? 'skipped' : outcome;
}

export function priceOf({ priceMinor, currency }: PauseSessionData): Money {
  return { amountMinor: priceMinor, currency };
}

export function savedTotals(pauses: readonly PauseSessionData[], now: number): Totals {
  return totalsOf(pauses.filter((pause) => outcomeAt(pause, now) === 'skipped').map(priceOf));
}

/** Null without an hourly pay in the price's own currency, since nothing is converted. */
export function minutesOfWork(price: Money, hourlyPay: Money | null): number | null {
  if (hourlyPay?.currency !== price.currency) return null;
  return Math.max(1, Math.round((price.amountMinor * 60) / hourlyPay.amountMinor));
}
