import { daysBetween } from '../days';
import { addToList } from './pairUp';
import type { Identified } from './twins';
import type { BankRow, Holdings, Origin, Outcome } from './types';

const LONGEST_WAIT_DAYS = 90;

/**
 * Finds each refund's purchase: the latest before it, of its merchant and amount. A purchase that
 * counts equal rows is also refunded by as many equal refunds on one day.
 */
export function matchRefunds(
  refunds: readonly BankRow[],
  purchases: readonly Identified[],
  origin: Origin,
  { merchantOf }: Holdings,
): Map<BankRow, Outcome> {
  const outcomes = new Map<BankRow, Outcome>(refunds.map((row) => [row, { status: 'unmatched' }]));
  const amounts = new Set(refunds.map(({ amountMinor }) => amountMinor));
  const candidates = new Map<string, { purchase: Identified; needs: number }[]>();
  for (const purchase of purchases) {
    const { amountMinor, currency, bankText, countedRepeats } = purchase;
    for (const needs of (countedRepeats ?? 1) > 1 ? [1, countedRepeats ?? 1] : [1]) {
      if (!amounts.has(amountMinor / needs)) continue;
      // By the bank's text where there is one, since the user may have renamed the purchase.
      const merchantId = bankText ? merchantOf({ bankText }).id : purchase.merchantId;
      addToList(candidates, `${currency} ${amountMinor / needs} ${merchantId}`, {
        purchase,
        needs,
      });
    }
  }
  const order = ({ purchase }: { purchase: Identified }): string => purchase.date + purchase.id;
  for (const list of candidates.values()) list.sort((a, b) => (order(a) < order(b) ? 1 : -1));

  const keyOf = (row: BankRow): string =>
    `${row.currency} ${row.amountMinor} ${merchantOf(row).id}`;
  const equalRefunds = new Map<string, BankRow[]>();
  for (const row of refunds) addToList(equalRefunds, `${row.date} ${keyOf(row)}`, row);

  const marked = new Set<Identified>();
  for (const dateAndKey of [...equalRefunds.keys()].sort()) {
    const rows = equalRefunds.get(dateAndKey) as [BankRow, ...BankRow[]];
    const { date } = rows[0];
    const list = candidates.get(keyOf(rows[0])) ?? [];
    // Counted both ways: another kind of file words a refund otherwise, and purchases get deleted.
    const seen = list.reduce(
      (sum, { purchase, needs }) => sum + (purchase.refundedOn === date ? needs : 0),
      0,
    );
    const applied = Math.max(seen, origin.timesApplied(rows));
    for (const row of rows.splice(0, applied)) outcomes.set(row, { status: 'known' });

    for (const { purchase, needs } of list) {
      if (purchase.date > date || purchase.refundedOn || marked.has(purchase)) continue;
      if (rows.length === 0 || daysBetween(purchase.date, date) > LONGEST_WAIT_DAYS) break;
      if (needs > rows.length) continue;
      marked.add(purchase);
      for (const row of rows.splice(-needs))
        outcomes.set(row, { status: 'new', purchaseId: purchase.id });
    }
  }
  return outcomes;
}
