import { decimalsOf } from '@/rules/currencies';
import { linesOf, toUnits, type Totals } from '@/rules/money';
import type { Money } from '@/types/values';
import { languageTag } from '../platform/locale';
import { isolated } from './isolated';

const formatters = new Map<string, Intl.NumberFormat>();

function priceIn(digits: number, { amountMinor, currency }: Money): string {
  const key = currency + digits;
  let formatter = formatters.get(key);
  if (!formatter) {
    const decimals = { minimumFractionDigits: digits, maximumFractionDigits: digits };
    formatter = new Intl.NumberFormat(languageTag(), { style: 'currency', currency, ...decimals });
    formatters.set(key, formatter);
  }
  return isolated(formatter.format(toUnits(amountMinor, currency)).replaceAll(' ', '\u00a0'));
}

export function priceText(money: Money): string {
  return priceIn(decimalsOf(money.currency), money);
}

/** Without decimals when they are all zero, as people say a target: "$200". */
export function roundPriceText(money: Money): string {
  return Number.isInteger(toUnits(money.amountMinor, money.currency))
    ? priceIn(0, money)
    : priceText(money);
}

/** Each currency by itself, since they are never added together. */
export function totalsText(totals: Totals, ownCurrency: string, separator: string = '\n'): string {
  return linesOf(totals, ownCurrency).map(priceText).join(separator);
}
