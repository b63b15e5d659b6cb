import type { Period } from '@/rules/insights/facets';
import { findPatterns, type Pattern } from '@/rules/insights/patterns';
import { tallyRatings, type Figures } from '@/rules/insights/tally';
import { detectSeries, subscriptionRows, type SubscriptionRow } from '@/rules/subscriptions/rows';
import type { RootState } from '../types';
import { selectPurchases } from './purchases';
import { allOf, memoised, selectToday, type Selector } from './records';

export const selectFigures: (state: RootState, period: Period) => Figures = memoised(
  [selectPurchases, (_state, period: Period) => period, selectToday],
  tallyRatings,
);

export const selectPatterns: (state: RootState, period: Period) => Pattern[] = memoised(
  [selectFigures],
  findPatterns,
);

export const selectSubscriptions: Selector<SubscriptionRow[]> = memoised(
  [memoised([selectPurchases], detectSeries), allOf('subscription'), selectToday],
  subscriptionRows,
);
