import type { RegionHabits } from './region';

interface LocaleInfo {
  getWeekInfo?(): { firstDay: number };
  getHourCycles?(): string[];
}

/** expo-localization knows neither in a browser. */
export function readRegionHabits(languageTag: string): RegionHabits {
  const locale = new Intl.Locale(languageTag) as LocaleInfo;
  return {
    uses24HourClock: locale.getHourCycles?.()[0]?.startsWith('h2') ?? false,
    firstWeekday: locale.getWeekInfo?.().firstDay ?? 1,
  };
}

/** Where a language that names no region is most spoken. */
export function likelyRegion(languageTag: string): string | undefined {
  return new Intl.Locale(languageTag).maximize().region;
}
