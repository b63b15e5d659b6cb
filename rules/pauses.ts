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

/** When a wait ran out and became a skip, if one has. */
export function lapsedAt({ outcome, remindAt }: PauseSessionData, now: number): number | undefined {
  const at = outcome === 'waiting' && remindAt ? lapsesAt(remindAt) : Infinity;
  return at <= now ? at : undefined;
}

export function outcomeAt(pause: PauseSessionData, now: number): PauseOutcome {
  return lapsedAt(pause, now) ? 'skipped' : pause.outcome;
}

/** The web page that a pause's link text names. No other kind of address is ever opened. */
export function webAddressIn(text: string): string | undefined {
  const written = /(?:^|\s)(https?:\/\/[^\s/]\S*)/i.exec(text)?.[1];
  const bare = /^(?:[\p{L}\d-]+\.)+\p{L}{2,}(?:[/?#]\S*)?$/u.exec(text.trim())?.[0];
  return written ?? (bare && `https://${bare}`);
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
