import { getLocales } from 'expo-localization';
import type { DecimalMark } from '@/rules/amountText';
import { currencyOfRegion, isCurrency } from '@/rules/currencies';
import { likelyRegion, readRegionHabits } from './region';

// The device's regional habits. Each is read once, when first needed, since asking is slow.

function once<Value>(read: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= read());
}

const locale = once(() => getLocales()[0]);
const habits = once(() => readRegionHabits(locale().languageTag));

export const languageTag = (): string => locale().languageTag;
export const decimalMark = (): DecimalMark => (locale().decimalSeparator === ',' ? ',' : '.');
export const uses24HourClock = (): boolean => habits().uses24HourClock;

export function deviceCurrency(): string {
  const { currencyCode, regionCode } = locale();
  return currencyCode && isCurrency(currencyCode) ? currencyCode : currencyOfRegion(regionCode ?? likelyRegion(languageTag()));
}

/** Monday is 1 and Sunday is 7. */
export const firstWeekday = (): number => habits().firstWeekday;
