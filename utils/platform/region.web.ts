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
