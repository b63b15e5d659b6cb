import type { Purchase } from '@/rules/records';
import type { Tip } from '@/types/content';
import type { Trigger } from '@/types/vocabulary';

const RECENT_REGRETS = 10;

/** The triggers of the regrets rated last. Keeps a short list as it goes, instead of sorting all. */
export function recentTriggers(purchases: readonly Purchase[]): Trigger[] {
  const recent: { ratedAt: string; trigger: Trigger }[] = [];
  for (const { trigger, ratedAt, date } of purchases) {
    const when = ratedAt ?? date;
    if (!trigger || when <= (recent[RECENT_REGRETS - 1]?.ratedAt ?? '')) continue;
    recent.push({ ratedAt: when, trigger });
    recent.sort((a, b) => (a.ratedAt < b.ratedAt ? 1 : -1)).splice(RECENT_REGRETS);
  }
  return recent.map(({ trigger }) => trigger);
}

/** The unseen tip that answers most of the recent triggers. */
export function chooseTip(
  tips: readonly Tip[],
  seen: readonly string[],
  recentTriggers: readonly Trigger[],
): Tip {
  const fit = ({ id, triggers }: Tip): number => {
    if (seen.includes(id)) return -1;
    // A general tip beats one about a trigger that the user has not named.
    return triggers.length === 0
      ? 0.5
      : recentTriggers.filter((it) => triggers.includes(it)).length;
  };
  return tips.reduce((best, tip) => (fit(tip) > fit(best) ? tip : best));
}

/** Once all were seen a new round starts, remembering the last so it does not come twice running. */
export function withTipSeen(tips: readonly Tip[], seen: readonly string[], id: string): string[] {
  const all = [...seen, id];
  return tips.every((tip) => all.includes(tip.id)) ? [id] : all;
}
