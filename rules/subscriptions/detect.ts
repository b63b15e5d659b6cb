import type { ShownPurchase } from '../merchants/shown';
import { rhythmOf, type Rhythm } from './cadence';
import { findSeries, type Series } from './series';

/** The merchant that a stored name belongs to today. */
export type MerchantIdOf = (name: string) => string;

export interface DetectedSeries extends Series {
  rhythm: Rhythm;
  merchantId: string;
  /** Everything bought from the merchant in this currency, and every series among that. */
  payee: { purchases: ShownPurchase[]; series: Series[] };
}

export function detectSeries(
  purchases: readonly ShownPurchase[],
  idOf: MerchantIdOf,
): DetectedSeries[] {
  const merchants = new Set<string>();
  for (const { formerName, merchantId } of purchases) if (!formerName) merchants.add(merchantId);

  const payees = new Map<string, { merchantId: string; purchases: ShownPurchase[] }>();
  for (const purchase of purchases) {
    const { formerName, currency, demo } = purchase;
    // A charge under a name of its own is still that charge. Under another merchant's, it has moved.
    const merchantId =
      formerName && !merchants.has(purchase.merchantId) ? idOf(formerName) : purchase.merchantId;
    const key = `${currency}${demo ? '+' : ' '}${merchantId}`;
    const payee = payees.get(key);
    if (payee) payee.purchases.push(purchase);
    else payees.set(key, { merchantId, purchases: [purchase] });
  }
  return [...payees.values()].flatMap(({ merchantId, purchases: bought }) => {
    const payee = { purchases: bought, series: findSeries(bought) };
    return payee.series.map((series) => {
      const dates = series.charges.map(({ date }) => date);
      return { ...series, rhythm: rhythmOf(series.cadence, dates), merchantId, payee };
    });
  });
}
