import type { Day } from '@/types/values';
import { CATEGORIES, type Category, type Verdict } from '@/types/vocabulary';
import { isoWeekday, type DaySpan } from '../days';
import type { ShownPurchase } from '../merchants/shown';
import { countRating, noVerdicts, sumOf, type Counts, type Sign, type Verdicts } from './counts';
import {
  ALL_TIME,
  GROUP_KINDS,
  windowIndex,
  WINDOWS,
  type Facet,
  type FacetKind,
  type GroupKind,
} from './facets';

export const RATINGS_TO_UNLOCK = 10;

export interface Tally extends Facet, Verdicts {
  /** Each sitting has one vote, by its majority, so that a spree is not a habit. */
  sittings: number;
  /** The votes for regret, doubled: to count an evenly split one as none would hide busy habits. */
  halfVotes: number;
  /** For a merchant: its name, and how many of its ratings each of `CATEGORIES` has. */
  name: string;
  categories: number[];
}

/** Every rating, counted by each kind of group. A group without ratings is left out. */
export interface Tallies {
  groups: Record<GroupKind, ReadonlyMap<string, Tally>>;
  overall: Counts;
  /** Regrets that lack a mood, a trigger or both. */
  untagged: number;
  /** The rated purchases that were counted. */
  days: ReadonlyMap<Day, readonly ShownPurchase[]>;
}

/** A tally being counted, and how its latest sitting stands. */
interface Counter {
  tally: Tally;
  sitting: object | null;
  /** The sitting's regrets less its other ratings. */
  lead: number;
}

interface Draft {
  of(value: string): Counter;
  finished(): ReadonlyMap<string, Tally>;
}

function emptyTally(kind: FacetKind, value: string): Tally {
  return {
    kind,
    value,
    ...noVerdicts(),
    sittings: 0,
    halfVotes: 0,
    name: '',
    categories: kind === 'merchant' ? CATEGORIES.map(() => 0) : [],
  };
}

function copyOf(tally: Tally): Tally {
  const { regretted, categories } = tally;
  return {
    ...tally,
    regretted: { ...regretted },
    categories: [...categories],
  };
}

function counterFor(tally: Tally): Counter {
  return { tally, sitting: null, lead: 0 };
}

/** Changes one kind's tallies on copies, each made when it is first asked for. */
function draftOf(kind: FacetKind, earlier: ReadonlyMap<string, Tally> | undefined): Draft {
  const counters = new Map<string, Counter>();
  const begin = (value: string): Counter => {
    const original = earlier?.get(value);
    const counter = counterFor(original ? copyOf(original) : emptyTally(kind, value));
    counters.set(value, counter);
    return counter;
  };
  return {
    of: (value) => counters.get(value) ?? begin(value),
    finished() {
      const all = new Map(earlier);
      counters.forEach(({ tally }, value) =>
        tally.rated > 0 ? all.set(value, tally) : all.delete(value),
      );
      return all;
    },
  };
}

function byKind<Value>(make: (kind: GroupKind) => Value): Record<GroupKind, Value> {
  const entries = GROUP_KINDS.map((kind) => [kind, make(kind)]);
  return Object.fromEntries(entries) as Record<GroupKind, Value>;
}

/** Counts one date's rated purchases in or out, and gives how many are regrets that lack a tag. */
function countDay(
  { weekday, window, merchant, category, mood, trigger }: Record<GroupKind, Draft>,
  date: Day,
  purchases: readonly ShownPurchase[],
  sign: Sign,
): number {
  const countWithVote = (counter: Counter, purchase: ShownPurchase, way: Sign): void => {
    const { tally } = counter;
    countRating(tally, purchase, sign);
    if (counter.sitting === purchases) {
      const { lead } = counter;
      counter.lead = lead + way;
      // The vote moves by a half whenever the sitting leaves level or regains it.
      if (lead === 0 || lead === -way) tally.halfVotes += way * sign;
    } else {
      counter.sitting = purchases;
      counter.lead = way;
      tally.sittings += sign;
      if (way > 0) tally.halfVotes += 2 * sign;
    }
  };
  const thisWeekday = weekday.of(String(isoWeekday(date))).tally;
  /** A weekday has a sitting for each window, and one for purchases without a time. */
  const weekdaySittings: Counter[] = [];
  let untagged = 0;

  for (const purchase of purchases) {
    const way = purchase.rating === 'regret' ? 1 : -1;
    const slot = purchase.time ? windowIndex(purchase.time) : WINDOWS.length;
    const hours = WINDOWS[slot];
    const shop = merchant.of(purchase.merchantId);
    if (sign > 0) shop.tally.name = purchase.merchantName;
    shop.tally.categories[CATEGORIES.indexOf(purchase.category)]! += sign;
    countWithVote(shop, purchase, way);
    countWithVote(category.of(purchase.category), purchase, way);
    if (hours) countWithVote(window.of(hours), purchase, way);
    if (!purchase.dateKind) {
      countWithVote((weekdaySittings[slot] ??= counterFor(thisWeekday)), purchase, way);
    }
    if (way < 0) continue;

    if (purchase.mood) countRating(mood.of(purchase.mood).tally, purchase, sign);
    if (purchase.trigger) countRating(trigger.of(purchase.trigger).tally, purchase, sign);
    if (!purchase.mood || !purchase.trigger) untagged += 1;
  }
  return untagged;
}

/**
 * The tallies once some purchases have gone and others have come. No vote spans two dates, so only
 * their dates are counted again. Unrated purchases change nothing, not even the reference.
 */
export function recount(
  earlier: Tallies | undefined,
  gone: readonly ShownPurchase[],
  come: readonly ShownPurchase[],
): Tallies {
  const leaving = new Set(gone);
  const touched = new Map<Day, ShownPurchase[]>();
  const staying = (date: Day): ShownPurchase[] => {
    let list = touched.get(date);
    if (!list) {
      list = earlier?.days.get(date)?.filter((purchase) => !leaving.has(purchase)) ?? [];
      touched.set(date, list);
    }
    return list;
  };
  for (const purchase of gone) if (purchase.rating !== 'unrated') staying(purchase.date);
  for (const purchase of come) {
    if (purchase.rating !== 'unrated') staying(purchase.date).push(purchase);
  }
  if (earlier && touched.size === 0) return earlier;

  const drafts = byKind((kind) => draftOf(kind, earlier?.groups[kind]));
  const days = new Map(earlier?.days);
  let untagged = earlier?.untagged ?? 0;
  touched.forEach((purchases, date) => {
    const counted = days.get(date);
    if (counted) untagged -= countDay(drafts, date, counted, -1);
    untagged += countDay(drafts, date, purchases, 1);
    days.set(date, purchases);
  });
  const groups = byKind((kind) => drafts[kind].finished());
  return { groups, overall: sumOf(groups.category.values()), untagged, days };
}

export function tallyRatings(purchases: readonly ShownPurchase[]): Tallies {
  return recount(undefined, [], purchases);
}

export function narrowedTo(tallies: Tallies, span: DaySpan): Tallies {
  if (span === ALL_TIME) return tallies;
  return tallyRatings(
    [...tallies.days].flatMap(([date, purchases]) =>
      date >= span.from && date <= span.to ? purchases : [],
    ),
  );
}

export function purchasesRated({ days }: Tallies, verdict: Verdict): ShownPurchase[] {
  return ([] as ShownPurchase[])
    .concat(...days.values())
    .filter(({ rating }) => rating === verdict);
}

export function tallyOf({ groups }: Tallies, kind: GroupKind, value: string): Tally {
  return groups[kind].get(value) ?? emptyTally(kind, value);
}

export function tallyOfMonth({ days }: Tallies, month: string): Tally {
  const tally = emptyTally('month', month);
  for (let day = 1; day <= 31; day += 1) {
    const purchases = days.get(`${month}-${String(day).padStart(2, '0')}`);
    purchases?.forEach((purchase) => countRating(tally, purchase, 1));
  }
  return tally;
}

export function talliesOf({ groups }: Tallies, kind: GroupKind): Tally[] {
  return [...groups[kind].values()];
}

/** A category itself, or the one that most of a merchant's ratings are in. */
export function categoryOf({ kind, value, categories }: Tally): Category | undefined {
  if (kind === 'category') return value as Category;
  return CATEGORIES[categories.indexOf(Math.max(...categories))];
}

/** The groups with any regrets, most first; between equals, where they are the larger share. */
export function mostRegretted(tallies: Tallies, kind: GroupKind): Tally[] {
  return talliesOf(tallies, kind)
    .filter(({ regrets }) => regrets > 0)
    .sort((a, b) => b.regrets - a.regrets || a.rated - b.rated || (a.value < b.value ? -1 : 1));
}
