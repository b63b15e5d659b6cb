import { getCalendars } from 'expo-localization';

export interface RegionHabits {
  uses24HourClock: boolean;
  /** Monday is 1 and Sunday is 7. */
  firstWeekday: number;
}

export const readRegionHabits: (languageTag: string) => RegionHabits = () => {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  // The library counts from Sunday as 1.
  return {
    uses24HourClock: uses24hourClock ?? false,
    firstWeekday: (((firstWeekday ?? 2) + 5) % 7) + 1,
  };
};

/** A phone's settings name its region, so none is guessed from the language. */
export const likelyRegion: (languageTag: string) => string | undefined = () => undefined;
