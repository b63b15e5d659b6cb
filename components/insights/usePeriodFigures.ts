import type { DaySpan } from '@/rules/days';
import { spanOf, type Period } from '@/rules/insights/facets';
import type { Finding } from '@/rules/insights/findings';
import type { Tallies } from '@/rules/insights/tally';
import { useAppSelector } from '@/store/hooks';
import { selectFindings, selectTallies } from '@/store/selectors/insights';
import { selectToday } from '@/store/selectors/records';
import { selectCurrency } from '@/store/selectors/settings';

export interface PeriodFigures {
  tallies: Tallies;
  findings: Finding[];
  span: DaySpan;
  currency: string;
}

export function usePeriodFigures(period: Period): PeriodFigures {
  return {
    tallies: useAppSelector((state) => selectTallies(state, period)),
    findings: useAppSelector((state) => selectFindings(state, period)),
    span: spanOf(period, useAppSelector(selectToday)),
    currency: useAppSelector(selectCurrency),
  };
}
