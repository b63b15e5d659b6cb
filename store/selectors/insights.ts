import { fitFor } from '@/data/steps';
import { spanOf, type Period } from '@/rules/insights/facets';
import {
  findingsIn,
  leadingFindings,
  unlockedFindings,
  type Finding,
} from '@/rules/insights/findings';
import { stepsBeyond, type FollowedStep, type StepContext } from '@/rules/insights/steps';
import { narrowedTo, recount, type Tallies } from '@/rules/insights/tally';
import { trendOf, type Trend } from '@/rules/insights/trend';
import type { ShownPurchase } from '@/rules/merchants/shown';
import type { RootState } from '../types';
import { selectMerchantIdOf } from './merchants';
import { selectPurchaseParts, selectPurchases } from './purchases';
import { allOf, memoised, selectToday, type Selector } from './records';

type Parts = readonly (readonly ShownPurchase[])[];
type ForPeriod<Result> = (state: RootState, period: Period) => Result;

function onlyIn(parts: Parts, otherParts: Parts): ShownPurchase[] {
  return ([] as ShownPurchase[]).concat(
    ...parts.map((part, index) => {
      if (part === otherParts[index]) return [];
      const others = new Set(otherParts[index]);
      return others.size === 0 ? part : part.filter((purchase) => !others.has(purchase));
    }),
  );
}

/** Counts only what changed since the last call, so a rating costs the same in any history. */
function runningTally(): (parts: Parts) => Tallies {
  let counted: Parts = [];
  let tallies: Tallies | undefined;
  return (parts) => {
    tallies = recount(tallies, onlyIn(counted, parts), onlyIn(parts, counted));
    counted = parts;
    return tallies;
  };
}

export const selectAllTime: Selector<Tallies> = memoised([selectPurchaseParts], runningTally());

/** What Home, the cards and Pause quote. */
export const selectAllTimeFindings: Selector<Finding[]> = memoised(
  [selectAllTime],
  unlockedFindings,
);

export const selectTallies: ForPeriod<Tallies> = memoised(
  [selectAllTime, (_state, period: Period) => period, selectToday],
  (allTime, period, today) => narrowedTo(allTime, spanOf(period, today)),
);

export const selectFindings: ForPeriod<Finding[]> = memoised([selectTallies], findingsIn);

export const selectLeadingFindings: ForPeriod<Finding[]> = memoised(
  [selectFindings, selectTallies],
  leadingFindings,
);

export const selectTrend: Selector<Trend> = memoised([selectPurchases, selectToday], trendOf);

export const selectStepContext: Selector<StepContext> = memoised(
  [
    selectPurchases,
    allOf('goal'),
    allOf('challenge'),
    allOf('lessonProgress'),
    selectMerchantIdOf,
    selectToday,
  ],
  (purchases, goals, challenges, lessons, merchantIdOf, today) => ({
    fitFor,
    merchantIdOf,
    purchases,
    goals,
    challenges,
    lessons,
    today,
  }),
);

export const selectStepsBeyond: ForPeriod<FollowedStep[]> = memoised(
  [selectFindings, selectAllTime, selectStepContext],
  stepsBeyond,
);
