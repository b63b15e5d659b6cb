import type { Purchase } from '@/rules/records';
import type { Day } from '@/types/values';
import { CATEGORIES, MOODS, TRIGGERS } from '@/types/vocabulary';
import { isoWeekday, monthStart, shiftMonths } from '../days';
import { addTo, type Totals } from '../money';
import {
  merchantFacetValue,
  spanOf,
  windowIndex,
  WINDOWS,
  type Facet,
  type FacetKind,
  type Period,
} from './facets';

export const RATINGS_TO_UNLOCK = 10;
export const TREND_MONTHS = 6;

export interface Counts {
  rated: number;
  regrets: number;
}

export interface Tally<K extends FacetKind = FacetKind> extends Facet<K>, Counts {
  worthIt: number;
  regretted: Totals;
  /** For weekdays and windows: the same counts with each sitting taken once, by its majority. */
  votes: Counts;
  /** For a merchant: its name as the user knows it. */
  name?: string;
}

export interface Figures {
  /** Oldest first, ending with this month. Not narrowed by the period. */
  months: Tally<'month'>[];
  overall: Counts;
  /** Regrets that lack a mood, a trigger or both. */
  untagged: number;
  /** Monday first. */
  weekdays: Tally<'weekday'>[];
  windows: Tally<'window'>[];
  moods: Tally<'mood'>[];
  triggers: Tally<'trigger'>[];
  categories: Tally<'category'>[];
  merchants: Tally<'merchant'>[];
}

interface DayEntry {
  month: Tally | undefined;
  /** Undefined for a day outside the period. */
  weekday: Tally | undefined;
  /** The day's purchases by window, then those without a time. */
  sittings: (Counts | undefined)[];
}

function emptyTally<K extends FacetKind>(kind: K, value: string | number): Tally<K> {
  const votes = { rated: 0, regrets: 0 };
  return { kind, value: String(value), rated: 0, regrets: 0, worthIt: 0, regretted: {}, votes };
}

function talliesFor<K extends FacetKind>(
  kind: K,
  values: readonly string[],
): Map<string, Tally<K>> {
  return new Map(values.map((value) => [value, emptyTally(kind, value)]));
}

function count(tally: Tally | undefined, purchase: Purchase): void {
  if (!tally) return;
  tally.rated += 1;
  if (purchase.rating === 'worth_it') tally.worthIt += 1;
  else if (purchase.rating === 'regret') {
    tally.regrets += 1;
    addTo(tally.regretted, purchase);
  }
}

function vote(tally: Tally | undefined, sitting: Counts): void {
  if (!tally) return;
  tally.votes.rated += 1;
  if (sitting.regrets * 2 > sitting.rated) tally.votes.regrets += 1;
}

export function sumOf(all: readonly Counts[]): Counts {
  return all.reduce(
    (sum, { rated, regrets }) => ({ rated: sum.rated + rated, regrets: sum.regrets + regrets }),
    { rated: 0, regrets: 0 },
  );
}

/** A whole percentage, or null where nothing was rated. */
export function regretPercent({ rated, regrets }: Counts): number | null {
  return rated === 0 ? null : Math.round((regrets * 100) / rated);
}

/** Everything Insights shows, in one pass. Work that a day or a name needs is done once for it. */
export function tallyRatings(purchases: readonly Purchase[], period: Period, today: Day): Figures {
  const { from, to } = spanOf(period, today);
  const months = talliesFor(
    'month',
    Array.from({ length: TREND_MONTHS }, (_, index) =>
      shiftMonths(monthStart(today), index + 1 - TREND_MONTHS).slice(0, 7),
    ),
  );
  const weekdays = [1, 2, 3, 4, 5, 6, 7].map((weekday) => emptyTally('weekday', weekday));
  const windows = WINDOWS.map((hour) => emptyTally('window', hour));
  const moods = talliesFor('mood', MOODS);
  const triggers = talliesFor('trigger', TRIGGERS);
  const categories = talliesFor('category', CATEGORIES);
  const merchants = new Map<string, Tally<'merchant'>>();
  const merchantsBySpelling = new Map<string, Tally>();
  const days = new Map<Day, DayEntry>();
  let untagged = 0;

  const addDay = (date: Day): DayEntry => {
    const weekday = date >= from && date <= to ? weekdays[isoWeekday(date) - 1] : undefined;
    const entry = { month: months.get(date.slice(0, 7)), weekday, sittings: [] };
    days.set(date, entry);
    return entry;
  };
  const addSpelling = (name: string): Tally => {
    const value = merchantFacetValue(name);
    const tally = merchants.get(value) ?? { ...emptyTally('merchant', value), name };
    merchants.set(value, tally);
    merchantsBySpelling.set(name, tally);
    return tally;
  };

  for (const purchase of purchases) {
    if (purchase.rating === 'unrated') continue;
    const day = days.get(purchase.date) ?? addDay(purchase.date);
    count(day.month, purchase);
    if (!day.weekday) continue;

    const slot = purchase.time ? windowIndex(purchase.time) : WINDOWS.length;
    const sitting = (day.sittings[slot] ??= { rated: 0, regrets: 0 });
    sitting.rated += 1;
    count(day.weekday, purchase);
    count(windows[slot], purchase);
    count(categories.get(purchase.category), purchase);
    count(merchantsBySpelling.get(purchase.merchant) ?? addSpelling(purchase.merchant), purchase);
    if (purchase.rating !== 'regret') continue;

    sitting.regrets += 1;
    if (purchase.mood) count(moods.get(purchase.mood), purchase);
    if (purchase.trigger) count(triggers.get(purchase.trigger), purchase);
    if (!purchase.mood || !purchase.trigger) untagged += 1;
  }

  for (const { weekday, sittings } of days.values()) {
    sittings.forEach((sitting, slot) => {
      if (!sitting) return;
      vote(weekday, sitting);
      vote(windows[slot], sitting);
    });
  }

  return {
    months: [...months.values()],
    overall: sumOf(weekdays),
    untagged,
    weekdays,
    windows,
    moods: [...moods.values()],
    triggers: [...triggers.values()],
    categories: [...categories.values()],
    merchants: [...merchants.values()],
  };
}

/** The tallies with most of one rating; between equals, the one where it is the larger share. */
export function leaders<T extends Tally>(
  tallies: readonly T[],
  by: 'regrets' | 'worthIt',
  most: number,
): T[] {
  return tallies
    .filter((tally) => tally[by] > 0)
    .sort((a, b) => b[by] - a[by] || a.rated - b.rated || (a.value < b.value ? -1 : 1))
    .slice(0, most);
}
