import { router } from 'expo-router';
import { CATEGORY_NAMES, MOOD_NAMES, TRIGGER_NAMES } from '@/constants/copy/common';
import { insightsCopy as copy } from '@/constants/copy/insights';
import { WINDOW_HOURS, type Facet, type Period } from '@/rules/insights/facets';
import type { Pattern } from '@/rules/insights/patterns';
import { regretPercent, type Counts, type Tally } from '@/rules/insights/tally';
import { hourText, monthAndYear, weekdayName } from '@/utils/format/dates';

function windowEnds(value: string): [string, string] {
  return [hourText(Number(value)), hourText(Number(value) + WINDOW_HOURS)];
}

export function facetName({ kind, value, name }: Facet & { name?: string }): string {
  if (kind === 'weekday') return weekdayName(Number(value));
  if (kind === 'month') return monthAndYear(value);
  if (kind === 'window')
    return windowEnds(value)
      .join(' to ')
      .replace(/^./, (first) => first.toUpperCase());
  const names: Record<string, string> = {
    mood: MOOD_NAMES,
    trigger: TRIGGER_NAMES,
    category: CATEGORY_NAMES,
    merchant: {},
  }[kind];
  return (Object.hasOwn(names, value) ? names[value] : name) ?? '';
}

export function patternSentence(pattern: Pattern, overall: Counts): string {
  const { kind, value, regrets, tagged } = pattern;
  if (tagged !== undefined) return copy.tagPattern(facetName(pattern), regrets, tagged);
  const when =
    kind === 'weekday' ? copy.onWeekday(facetName(pattern)) : copy.inWindow(...windowEnds(value));
  return copy.timePattern(when, pattern, regretPercent(overall));
}

export function percentText(counts: Counts): string {
  const percent = regretPercent(counts);
  return percent === null ? copy.dash : `${percent}%`;
}

export function rateReading(tally: Tally): string {
  return `${facetName(tally)}: ${tally.rated === 0 ? copy.noRatings : copy.rateReading(tally, regretPercent(tally))}`;
}

/** Opens the purchases behind a figure. Undefined where there are none. */
export function opener({ kind, value, rated }: Tally, period: Period): (() => void) | undefined {
  return rated === 0
    ? undefined
    : () => router.navigate({ pathname: '/evidence', params: { kind, value, period } });
}
