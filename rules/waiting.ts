import type { Day } from '@/types/values';
import { shiftDays } from './days';
import type { ShownPurchase } from './merchants/shown';
import { newestFirst } from './purchases';

// Which unrated purchases the cards ask about, and which they set aside.

/** Counted back from the newest bank row, not from today, so an old statement still has cards. */
export const DAYS_REMEMBERED = 90;

/** Both lists are newest first. */
export interface Waiting {
  toRate: ShownPurchase[];
  setAside: ShownPurchase[];
}

export function laterDay(one: Day, other: Day): Day {
  return one > other ? one : other;
}

/** Empty without a bank row. */
export function newestBankDay(purchases: readonly ShownPurchase[]): Day {
  let newest = '';
  for (const { source, date } of purchases)
    if (source === 'linked') newest = laterDay(newest, date);
  return newest;
}

export function firstRememberedDay(newestBankRow: Day): Day {
  return newestBankRow && shiftDays(newestBankRow, -DAYS_REMEMBERED);
}

export function isSetAside(purchase: ShownPurchase, rememberedFrom: Day): boolean {
  const { isMuted, source, category, date } = purchase;
  return isMuted || (source === 'linked' && (category === 'bills' || date < rememberedFrom));
}

export function waitingAmong(purchases: readonly ShownPurchase[], rememberedFrom: Day): Waiting {
  const waiting: Waiting = { toRate: [], setAside: [] };
  for (const purchase of purchases.filter(({ rating }) => rating === 'unrated').sort(newestFirst)) {
    waiting[isSetAside(purchase, rememberedFrom) ? 'setAside' : 'toRate'].push(purchase);
  }
  return waiting;
}

/** The first few entries of many sorted lists. It reads each list only as far as it has to. */
export function firstAmong<Entry>(
  lists: readonly (readonly Entry[])[],
  count: number,
  order: (a: Entry, b: Entry) => number,
  isWanted: (entry: Entry) => boolean = () => true,
): Entry[] {
  const first: Entry[] = [];
  for (const list of lists) {
    for (const entry of list) {
      const last = first[count - 1];
      if (last && order(entry, last) > 0) break;
      if (!isWanted(entry)) continue;
      const at = first.findIndex((other) => order(entry, other) < 0);
      first.splice(at < 0 ? first.length : at, 0, entry);
      first.splice(count);
    }
  }
  return first;
}
