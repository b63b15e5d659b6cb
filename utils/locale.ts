import { getCalendars, getLocales } from 'expo-localization';
import type { DecimalMark } from '@/rules/amountText';
import { currencyOfRegion, isCurrency } from '@/rules/currencies';

// The device's regional habits. Each is read once, when first needed, since asking is slow.

function once<Value>(read: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= read());
}

const locale = once(() => getLocales()[0]);
const calendar = once(() => getCalendars()[0]);

export const languageTag = (): string => locale().languageTag;
export const decimalMark = (): DecimalMark => (locale().decimalSeparator === ',' ? ',' : '.');
export const uses24HourClock = (): boolean => calendar().uses24hourClock ?? false;

export function deviceCurrency(): string {
  const { currencyCode, regionCode } = locale();
  return currencyCode && isCurrency(currencyCode) ? currencyCode : currencyOfRegion(regionCode);
}

/** Monday is 1 and Sunday is 7. */
export function firstWeekday(): number {
  // The library counts from Sunday as 1.
  return (((calendar().firstWeekday ?? 2) + 5) % 7) + 1;
}
