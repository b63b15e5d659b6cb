import { CADENCES, type Cadence } from '@/types/vocabulary';
import { dayNumber } from '../days';
import { addToList } from '../lists';
import type { ShownPurchase } from '../merchants/shown';
import { fitsCadence, GAP_DAYS, isNextCharge } from './cadence';
import { isHalfToTwice, isWithinTenPercent, unitPrice } from './prices';

interface Charge {
  purchase: ShownPurchase;
  day: number;
  amount: number;
}

interface Run {
  cadence: Cadence;
  charges: Charge[];
}

/** A recurring charge at one merchant, oldest charge first. */
export interface Series {
  cadence: Cadence;
  charges: ShownPurchase[];
}

const byDay = (a: Charge, b: Charge): number => a.day - b.day;

function equalAmounts(charges: Charge[]): Charge[][] {
  const groups = new Map<number, Charge[]>();
  for (const charge of charges) addToList(groups, charge.amount, charge);
  return [...groups.values()].filter((group) => group.length >= 3);
}

/** Splits charges, sorted by amount, into bands of like amounts, the fullest band first. */
function bandsOf(charges: Charge[]): Charge[][] {
  if (charges.length < 3) return [];
  let best = { start: 0, end: 0 };
  let start = 0;
  let end = 0;
  const isLike = (index: number, centre: number): boolean =>
    index < charges.length && isWithinTenPercent((charges[index] as Charge).amount, centre);
  for (const { amount } of charges) {
    while (!isLike(start, amount)) start += 1;
    end = Math.max(end, start);
    while (isLike(end, amount)) end += 1;
    if (end - start > best.end - best.start) best = { start, end };
  }
  if (best.end - best.start < 3) return [];
  return [
    charges.slice(best.start, best.end),
    ...bandsOf(charges.slice(0, best.start)),
    ...bandsOf(charges.slice(best.end)),
  ];
}

/** Three charges in a row must fit, and so must half of all gaps, or every cafe would qualify. */
function runOf(band: Charge[]): Run | undefined {
  const charges = band.sort(byDay);
  const gaps = charges.slice(1).map(({ day }, index) => day - (charges[index] as Charge).day);
  const cadence = CADENCES.find((candidate) => {
    const fitting = gaps.map((gap) => fitsCadence(gap, candidate));
    const hasThreeInARow = fitting.some((isFit, index) => isFit && fitting[index + 1]);
    return hasThreeInARow && fitting.filter(Boolean).length * 2 >= gaps.length;
  });
  return cadence && { cadence, charges };
}

function follows(charge: Charge, last: Charge, cadence: Cadence): boolean {
  const gap = charge.day - last.day;
  const isClose = gap > 0 && gap < 2 * GAP_DAYS[cadence].usual;
  return isClose && isNextCharge(charge.purchase.date, last.purchase.date, cadence);
}

/** One plan at two prices takes turns. Two plans are charged side by side. */
function isSamePlan(run: Run, other: Run): boolean {
  if (run.cadence !== other.cadence) return false;
  const theirs = new Set(other.charges);
  const all = [...run.charges, ...other.charges].sort(byDay);
  const turns = all.slice(1).flatMap((charge, index) => {
    const last = all[index] as Charge;
    return theirs.has(charge) === theirs.has(last) ? [] : [{ charge, last }];
  });
  return turns.every(({ charge, last }, index) =>
    index === 0
      ? follows(charge, last, run.cadence)
      : charge.day - last.day >= GAP_DAYS[run.cadence].least,
  );
}

/** Follows a run through a change of price, taking over what continues it. */
function extend(run: Run, unclaimed: Set<Charge>, laterRuns: Set<Run>): void {
  const after = (last: Charge): Charge[] =>
    [...unclaimed]
      .filter((charge) => follows(charge, last, run.cadence))
      .sort((a, b) => Math.abs(a.amount - last.amount) - Math.abs(b.amount - last.amount));
  const hasRepeated = (charge: Charge): boolean =>
    after(charge).some(({ amount }) => isWithinTenPercent(amount, charge.amount));
  for (;;) {
    const sequel = [...laterRuns].find((other) => isSamePlan(run, other));
    if (sequel) {
      laterRuns.delete(sequel);
      run.charges = [...run.charges, ...sequel.charges].sort(byDay);
      continue;
    }
    const last = run.charges.at(-1) as Charge;
    const candidates = after(last);
    const next =
      candidates.find(({ amount }) => isHalfToTwice(amount, last.amount)) ??
      candidates.find(hasRepeated);
    if (!next) return;
    unclaimed.delete(next);
    run.charges.push(next);
  }
}

/** The recurring charges among one merchant's purchases in one currency. */
export function findSeries(purchases: readonly ShownPurchase[]): Series[] {
  if (purchases.length < 3) return [];
  const unclaimed = new Set(
    purchases
      .map((purchase) => ({ purchase, day: dayNumber(purchase.date), amount: unitPrice(purchase) }))
      .sort((a, b) => a.amount - b.amount || (a.purchase.id < b.purchase.id ? -1 : 1)),
  );
  // Equal amounts go first, so that a second plan or a stray at a like price hides nothing.
  const runs = [equalAmounts, bandsOf].flatMap((groupsOf) => {
    const found = groupsOf([...unclaimed]).flatMap((group) => runOf(group) ?? []);
    for (const run of found) for (const charge of run.charges) unclaimed.delete(charge);
    return found;
  });
  const waiting = new Set(
    runs.sort((a, b) => byDay(a.charges[0] as Charge, b.charges[0] as Charge)),
  );
  const series: Series[] = [];
  for (const run of runs) {
    if (!waiting.delete(run)) continue;
    extend(run, unclaimed, waiting);
    series.push({ cadence: run.cadence, charges: run.charges.map(({ purchase }) => purchase) });
  }
  return series;
}
