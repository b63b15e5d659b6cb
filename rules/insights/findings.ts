import { MOODS, TRIGGERS } from '@/types/vocabulary';
import type { ShownPurchase } from '../merchants/shown';
import { sumOf, type Counts } from './counts';
import { FACET_KINDS, inGroup, isSameFacet } from './facets';
import { logBinomialTail, logFisherTail } from './statistics';
import {
  purchasesRated,
  RATINGS_TO_UNLOCK,
  recount,
  talliesOf,
  type Tallies,
  type Tally,
} from './tally';

export const FEWEST_REGRETS = 3;
const LEADING = 3;
/** Strict, because 28 weekdays, windows and categories are each given a try. */
const CLEAR_CHANCE = 0.001;
/** Shared out between the merchants that have enough ratings to be a finding. */
const CLEAR_MERCHANT_CHANCE = 0.02;
/** Shared out between the chips. */
const CLEAR_TAG_CHANCE = 0.05;

export interface Finding extends Tally {
  isClear: boolean;
  /** The logarithm of how often chance alone would give this much. Lower is stronger. */
  logChance: number;
  /** What it was set against: the other purchases of its kind, or the other tagged regrets. */
  others: Counts;
}

/** At least 1.5 times the other rate, compared in integers so that exactly 1.5 counts. */
function exceeds({ rated, regrets }: Counts, other: Counts): boolean {
  return 2 * regrets * other.rated >= 3 * other.regrets * rated;
}

function without(all: Counts, { rated, regrets }: Counts): Counts {
  return { rated: all.rated - rated, regrets: all.regrets - regrets };
}

function wholeVotes({ sittings, halfVotes }: Tally): Counts {
  return { rated: sittings, regrets: Math.ceil(halfVotes / 2) };
}

function rateFindings(tallies: Tally[], clearChance: number = CLEAR_CHANCE): Finding[] {
  const overall = sumOf(tallies);
  const all = sumOf(tallies.map(wholeVotes));
  return tallies.flatMap((tally) => {
    const others = without(overall, tally);
    // Whatever exceeds the overall rate exceeds the others' too.
    if (tally.regrets < FEWEST_REGRETS || !exceeds(tally, others)) return [];
    const votes = wholeVotes(tally);
    const logChance = logFisherTail(votes.regrets, votes.rated, all.regrets, all.rated);
    const isClear = logChance <= Math.log(clearChance);
    // A habit that covers most purchases lifts the overall rate, so being clear is enough.
    return isClear || exceeds(tally, overall) ? { ...tally, others, logChance, isClear } : [];
  });
}

function merchantFindings(tallies: Tally[]): Finding[] {
  const tried = tallies.filter(({ rated }) => rated >= FEWEST_REGRETS).length;
  return rateFindings(tallies, Math.min(CLEAR_CHANCE, CLEAR_MERCHANT_CHANCE / tried));
}

/** Only regrets carry tags, so the evidence is a tag's share of them, against an even share. */
function tagFindings(tallies: Tally[], chips: number): Finding[] {
  const tagged = sumOf(tallies);
  const even = { regrets: 1, rated: chips };
  return tallies
    .filter(
      ({ regrets }) => regrets >= FEWEST_REGRETS && exceeds({ regrets, rated: tagged.rated }, even),
    )
    .map((tally) => {
      const logChance = logBinomialTail(tally.regrets, tagged.regrets, 1 / chips);
      const isClear = logChance <= Math.log(CLEAR_TAG_CHANCE / chips);
      return { ...tally, others: without(tagged, tally), logChance, isClear };
    });
}

/** Between equals the more particular comes first: a merchant before its category. */
function strongestFirst(a: Finding, b: Finding): number {
  return (
    Number(b.isClear) - Number(a.isClear) ||
    a.logChance - b.logChance ||
    FACET_KINDS.indexOf(a.kind) - FACET_KINDS.indexOf(b.kind) ||
    b.regrets - a.regrets ||
    (a.value < b.value ? -1 : 1)
  );
}

/** Clear ones first, then the strongest evidence. */
export function findingsIn(tallies: Tallies): Finding[] {
  return [
    ...merchantFindings(talliesOf(tallies, 'merchant')),
    ...rateFindings(talliesOf(tallies, 'category')),
    ...rateFindings(talliesOf(tallies, 'window')),
    ...rateFindings(talliesOf(tallies, 'weekday')),
    ...tagFindings(talliesOf(tallies, 'trigger'), TRIGGERS.length),
    ...tagFindings(talliesOf(tallies, 'mood'), MOODS.length),
  ].sort(strongestFirst);
}

/** The findings over all time, of which there are none until Insights unlocks. */
export function unlockedFindings(allTime: Tallies): Finding[] {
  return allTime.overall.rated < RATINGS_TO_UNLOCK ? [] : findingsIn(allTime);
}

/** The strongest three, leaving out one that shares most of its regrets, and theirs, with them. */
export function leadingFindings(findings: readonly Finding[], tallies: Tallies): Finding[] {
  const regrets = purchasesRated(tallies, 'regret');
  const leading: { finding: Finding; own: ShownPurchase[] }[] = [];
  for (const finding of findings) {
    if (leading.length === LEADING) break;
    const repeatsOne = leading.some(
      ({ own }) => 2 * inGroup(own, finding).length > Math.max(own.length, finding.regrets),
    );
    if (!repeatsOne) leading.push({ finding, own: inGroup(regrets, finding) });
  }
  return leading.map(({ finding }) => finding);
}

export interface News {
  finding: Finding;
  /** False for one that is new altogether. */
  wasEarlySign: boolean;
}

/** The findings that would not be there, or not be clear, without these purchases' ratings. */
export function newsFrom(allTime: Tallies, justRated: readonly ShownPurchase[]): News[] {
  const earlier = unlockedFindings(recount(allTime, justRated, []));
  return unlockedFindings(allTime).flatMap((finding) => {
    const known = earlier.find((other) => isSameFacet(other, finding));
    const isNews = !known || (finding.isClear && !known.isClear);
    return isNews ? { finding, wasEarlySign: Boolean(known) } : [];
  });
}

export type NoFindingReason =
  'no_ratings' | 'no_regrets' | 'few_regrets' | 'mostly_regret' | 'even';

export function whyNoFinding({ rated, regrets }: Counts): NoFindingReason {
  if (rated === 0) return 'no_ratings';
  if (regrets === 0) return 'no_regrets';
  if (regrets < FEWEST_REGRETS) return 'few_regrets';
  return 3 * regrets > 2 * rated ? 'mostly_regret' : 'even';
}
