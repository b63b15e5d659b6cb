import type { Tip } from '@/types/content';
import type { Trigger } from '@/types/vocabulary';
import type { Purchase } from './records';
import { firstAmong } from './waiting';

const RECENT_REGRETS = 10;
/** Once all were seen, a tip still waits for this many others: 150 cards. */
const TIPS_BETWEEN_REPEATS = 30;

function lastRatedFirst(a: Purchase, b: Purchase): number {
  return (a.ratedAt ?? a.date) > (b.ratedAt ?? b.date) ? -1 : 1;
}

/** The regrets with a trigger that were rated last. */
export function latestTagged(purchases: readonly Purchase[]): Purchase[] {
  return purchases
    .filter(({ trigger }) => trigger)
    .sort(lastRatedFirst)
    .slice(0, RECENT_REGRETS);
}

/** Takes `latestTagged` of each part of the purchases. */
export function recentTriggers(parts: readonly (readonly Purchase[])[]): Trigger[] {
  return firstAmong(parts, RECENT_REGRETS, lastRatedFirst).flatMap(({ trigger }) => trigger ?? []);
}

/** The unseen tip that answers most of the recent triggers. `seen` has the latest last. */
export function chooseTip(
  tips: readonly Tip[],
  seen: readonly string[],
  recent: readonly Trigger[],
): Tip {
  const hasUnseen = tips.some(({ id }) => !seen.includes(id));
  const barred = hasUnseen ? seen : seen.slice(-TIPS_BETWEEN_REPEATS);
  const fit = ({ id, triggers }: Tip): number => {
    if (barred.includes(id)) return -1;
    // A general tip beats one about a trigger that the user has not named.
    return triggers.length === 0 ? 0.5 : recent.filter((it) => triggers.includes(it)).length;
  };
  return tips.reduce((best, tip) => (fit(tip) > fit(best) ? tip : best));
}

export function withTipSeen(seen: readonly string[], id: string): string[] {
  return [...seen.filter((other) => other !== id), id];
}
