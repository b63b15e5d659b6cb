import type { Day } from '@/types/values';
import { isoWeekday, type DaySpan } from '../days';
import type { ShownPurchase } from '../merchants/shown';
import { countRating, noVerdicts, sumOf, type Counts, type Sign, type Verdicts } from './counts';
import { ALL_TIME, FACET_KINDS, windowOf, type Facet, type FacetKind } from './facets';

export { regretPercent } from './counts';

export const RATINGS_TO_UNLOCK = 10;

export interface Tally extends Facet, Verdicts {
  /** The same counts with each sitting taken once, by its majority, so a spree is not a habit. */
  votes: Counts;
  /** For a merchant: one of its purchases, which gives its name and category. */
  example?: ShownPurchase;
}

type Groups = Record<FacetKind, Map<string, Tally>>;

/** Every rating, counted by each kind of group. A group without ratings is left out. */
export interface Tallies {
  groups: Record<FacetKind, ReadonlyMap<string, Tally>>;
  overall: Counts;
  /** Regrets that lack a mood, a trigger or both. */
  untagged: number;
  /** The rated purchases that were counted. */
  days: ReadonlyMap<Day, readonly ShownPurchase[]>;
}

function emptyTally(kind: FacetKind, value: string): Tally {
  return { kind, value, ...noVerdicts(), votes: { rated: 0, regrets: 0 }, example: undefined };
}

function copyOf(earlier: Tallies['groups'] | undefined): Groups {
  const groups = {} as Groups;
  for (const kind of FACET_KINDS) {
    groups[kind] = new Map();
    earlier?.[kind].forEach(({ regretted, wellSpent, votes, ...rest }, value) =>
      groups[kind].set(value, {
        ...rest,
        regretted: { ...regretted },
        wellSpent: { ...wellSpent },
        votes: { ...votes },
      }),
    );
  }
  return groups;
}

function groupIn(groups: Groups, kind: FacetKind, value: string): Tally {
  let tally = groups[kind].get(value);
  if (!tally) groups[kind].set(value, (tally = emptyTally(kind, value)));
  return tally;
}

/** A sitting's lead is its regrets less its other ratings. */
function vote({ votes }: Tally, lead: number, sign: Sign): void {
  votes.rated += sign;
  if (lead > 0) votes.regrets += sign;
}

/** Counts one date's rated purchases in or out, and gives how many are regrets that lack a tag. */
function countDay(
  groups: Groups,
  date: Day,
  purchases: readonly ShownPurchase[],
  sign: Sign,
): number {
  const month = groupIn(groups, 'month', date.slice(0, 7));
  const weekday = groupIn(groups, 'weekday', String(isoWeekday(date)));
  const leads = new Map<Tally, number>();
  /** A weekday has a sitting for each window, and one for purchases without a time. */
  const weekdayLeads = new Map<Tally | undefined, number>();
  let untagged = 0;

  const sit = (kind: FacetKind, value: string, purchase: ShownPurchase, lead: number): Tally => {
    const tally = groupIn(groups, kind, value);
    countRating(tally, purchase, sign);
    leads.set(tally, (leads.get(tally) ?? 0) + lead);
    return tally;
  };

  for (const purchase of purchases) {
    const { time, mood, trigger } = purchase;
    const lead = purchase.rating === 'regret' ? 1 : -1;
    countRating(month, purchase, sign);
    sit('category', purchase.category, purchase, lead);
    const merchant = sit('merchant', purchase.merchantId, purchase, lead);
    if (sign > 0) merchant.example = purchase;
    const window = time ? sit('window', windowOf(time), purchase, lead) : undefined;
    if (!purchase.dateKind) {
      countRating(weekday, purchase, sign);
      weekdayLeads.set(window, (weekdayLeads.get(window) ?? 0) + lead);
    }
    if (lead < 0) continue;

    if (mood) countRating(groupIn(groups, 'mood', mood), purchase, sign);
    if (trigger) countRating(groupIn(groups, 'trigger', trigger), purchase, sign);
    if (!mood || !trigger) untagged += 1;
  }

  leads.forEach((lead, tally) => vote(tally, lead, sign));
  weekdayLeads.forEach((lead) => vote(weekday, lead, sign));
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

  const groups = copyOf(earlier?.groups);
  const days = new Map(earlier?.days);
  let untagged = earlier?.untagged ?? 0;
  touched.forEach((purchases, date) => {
    const counted = days.get(date);
    if (counted) untagged -= countDay(groups, date, counted, -1);
    untagged += countDay(groups, date, purchases, 1);
    days.set(date, purchases);
  });
  for (const group of Object.values(groups)) {
    group.forEach(({ rated }, value) => rated === 0 && group.delete(value));
  }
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

export function tallyOf({ groups }: Tallies, kind: FacetKind, value: string): Tally {
  return groups[kind].get(value) ?? emptyTally(kind, value);
}

export function talliesOf({ groups }: Tallies, kind: FacetKind): Tally[] {
  return [...groups[kind].values()];
}

/** The groups with any regrets, most first; between equals, where they are the larger share. */
export function mostRegretted(tallies: Tallies, kind: FacetKind): Tally[] {
  return talliesOf(tallies, kind)
    .filter(({ regrets }) => regrets > 0)
    .sort((a, b) => b.regrets - a.regrets || a.rated - b.rated || (a.value < b.value ? -1 : 1));
}
