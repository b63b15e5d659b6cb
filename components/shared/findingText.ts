import { CATEGORY_NAMES, MOOD_NAMES, TRIGGER_NAMES } from '@/constants/copy/common';
import { findingsCopy as copy } from '@/constants/copy/findings';
import { insightsCopy } from '@/constants/copy/insights';
import { regretPercent, type Counts } from '@/rules/insights/counts';
import { isTag, WINDOW_HOURS, type Facet } from '@/rules/insights/facets';
import type { Finding } from '@/rules/insights/findings';
import type { Tally } from '@/rules/insights/tally';
import { hourText, monthAndYear, weekdayName } from '@/utils/format/dates';
import { isolated } from '@/utils/format/isolated';

function windowName(hour: number): string {
  const name = `${hourText(hour)} to ${hourText(hour + WINDOW_HOURS)}`;
  return name.charAt(0).toUpperCase() + name.slice(1);
}

export function facetName({ kind, value, name }: Facet & Pick<Tally, 'name'>): string {
  if (kind === 'merchant') return isolated(name);
  if (kind === 'weekday') return weekdayName(Number(value));
  if (kind === 'window') return windowName(Number(value));
  if (kind === 'month') return monthAndYear(value);
  const names = { mood: MOOD_NAMES, trigger: TRIGGER_NAMES, category: CATEGORY_NAMES }[kind];
  return (names as Record<string, string>)[value] ?? '';
}

export function percentText(counts: Counts): string {
  const percent = regretPercent(counts);
  return percent === null ? insightsCopy.dash : `${percent}%`;
}

/** "Corner Shop: 9 of 11 were regrets". */
export function findingSentence(finding: Finding): string {
  const { kind, regrets, others } = finding;
  const name = facetName(finding);
  if (isTag(kind)) return copy.ofTagged(name, regrets, regrets + others.regrets);
  return copy.ofRated(kind === 'weekday' ? copy.weekdays(name) : name, finding);
}

/** "82%, against 12% elsewhere". */
export function findingContrast(finding: Finding): string {
  const { kind, regrets, others } = finding;
  return isTag(kind)
    ? copy.shareOfTags(percentText({ regrets, rated: regrets + others.regrets }), kind)
    : copy.againstOthers(percentText(finding), percentText(others), kind);
}

export function findingLabel({ isClear }: Finding): string {
  return isClear ? copy.clear : copy.early;
}
