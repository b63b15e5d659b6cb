import type { Purchase } from '@/rules/records';
import { CADENCES, type Cadence } from '@/types/vocabulary';
import { dayNumber } from '../days';

export const GAP_DAYS: Record<Cadence, { least: number; most: number }> = {
  weekly: { least: 6, most: 8 },
  monthly: { least: 28, most: 32 },
  yearly: { least: 360, most: 370 },
};

interface Charge {
  purchase: Purchase;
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
  charges: Purchase[];
}

export function isWithinTenPercent(amount: number, reference: number): boolean {
  return Math.abs(amount - reference) * 10 <= reference;
}

function fits(gap: number, cadence: Cadence): boolean {
  return gap >= GAP_DAYS[cadence].least && gap <= GAP_DAYS[cadence].most;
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
  const charges = band.sort((a, b) => a.day - b.day);
  const gaps = charges.slice(1).map(({ day }, index) => day - (charges[index] as Charge).day);
  const cadence = CADENCES.find((candidate) => {
    const fitting = gaps.map((gap) => fits(gap, candidate));
    const hasThreeInARow = fitting.some((isFit, index) => isFit && fitting[index + 1]);
    return hasThreeInARow && fitting.filter(Boolean).length * 2 >= gaps.length;
  });
  return cadence && { cadence, charges };
}

/** Follows a run through a change of price, taking over what continues it from `unclaimed`. */
function extend(run: Run, unclaimed: Set<Charge>, laterRuns: Set<Run>): void {
  for (;;) {
    const last = run.charges.at(-1) as Charge;
    const isNext = (charge: Charge): boolean => fits(charge.day - last.day, run.cadence);
    const distance = (charge: Charge): number => Math.abs(charge.amount - last.amount);
    const sequel = [...laterRuns].find(
      ({ cadence, charges }) => cadence === run.cadence && isNext(charges[0] as Charge),
    );
    const [single] = [...unclaimed].filter(isNext).sort((a, b) => distance(a) - distance(b));
    if (sequel) {
      laterRuns.delete(sequel);
      run.charges.push(...sequel.charges);
    } else if (single) {
      unclaimed.delete(single);
      run.charges.push(single);
    } else return;
  }
}

/** The recurring charges among one merchant's purchases in one currency. */
export function findSeries(purchases: readonly Purchase[]): Series[] {
  const charges = purchases
    .map((purchase) => ({ purchase, day: dayNumber(purchase.date), amount: purchase.amountMinor }))
    .sort((a, b) => a.amount - b.amount);
  const runs = bandsOf(charges)
    .flatMap((band) => runOf(band) ?? [])
    .sort((a, b) => (a.charges[0] as Charge).day - (b.charges[0] as Charge).day);
  if (runs.length === 0) return [];

  const unclaimed = new Set(charges);
  for (const run of runs) for (const charge of run.charges) unclaimed.delete(charge);
  const waiting = new Set(runs);
  const series: Series[] = [];
  for (const run of runs) {
    if (!waiting.delete(run)) continue;
    extend(run, unclaimed, waiting);
    series.push({ cadence: run.cadence, charges: run.charges.map(({ purchase }) => purchase) });
  }
  return series;
}
