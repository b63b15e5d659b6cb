import type { Day } from '@/types/values';
import { daysBetween } from '../days';
import { addToList } from '../lists';
import type { Identified } from './twins';
import type { BankRow, Holdings, Origin, Outcome } from './types';

const LONGEST_WAIT_DAYS = 90;

/** A purchase, and how many refunds of one amount it takes to refund it. */
interface Refundable {
  purchase: Identified;
  needs: number;
}

/** The purchases that refunds of one amount and merchant can be of. Ask in the order of the days. */
class Shelf {
  private readonly later: Refundable[];
  /** Bought by the last day asked about, the latest last. */
  private readonly bought: Refundable[] = [];
  private readonly refundsOn = new Map<Day, number>();

  constructor(
    all: readonly Refundable[],
    private readonly marked: Set<Identified>,
  ) {
    for (const { purchase, needs } of all) {
      const day = purchase.refundedOn;
      if (day) this.refundsOn.set(day, this.seenOn(day) + needs);
    }
    const order = ({ purchase }: Refundable): string => purchase.date + purchase.id;
    this.later = all
      .filter(({ purchase }) => !purchase.refundedOn)
      .sort((a, b) => (order(a) < order(b) ? 1 : -1));
  }

  /** How many refunds of that day the purchases already show. */
  seenOn(day: Day): number {
    return this.refundsOn.get(day) ?? 0;
  }

  /** Marks the latest purchase that so many refunds on that day are enough for. */
  take(day: Day, refunds: number): Refundable | undefined {
    const { later, bought, marked } = this;
    for (let next = later.at(-1); next && next.purchase.date <= day; next = later.at(-1)) {
      bought.push(next);
      later.pop();
    }
    for (let at = bought.length - 1; at >= 0; at -= 1) {
      const { purchase, needs } = bought[at] as Refundable;
      if (daysBetween(purchase.date, day) > LONGEST_WAIT_DAYS) break;
      if (needs > refunds || marked.has(purchase)) continue;
      marked.add(purchase);
      return bought.splice(at, 1)[0];
    }
    return undefined;
  }
}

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
  const alike = new Map<string, Refundable[]>();
  for (const purchase of purchases) {
    const { amountMinor, currency, bankText, countedRepeats } = purchase;
    for (const needs of (countedRepeats ?? 1) > 1 ? [1, countedRepeats ?? 1] : [1]) {
      if (!amounts.has(amountMinor / needs)) continue;
      // By the bank's text where there is one, since the user may have renamed the purchase.
      const merchantId = bankText ? merchantOf({ bankText }).id : purchase.merchantId;
      addToList(alike, `${currency} ${amountMinor / needs} ${merchantId}`, { purchase, needs });
    }
  }
  const marked = new Set<Identified>();
  const shelves = new Map([...alike].map(([key, all]) => [key, new Shelf(all, marked)]));

  const keyOf = (row: BankRow): string =>
    `${row.currency} ${row.amountMinor} ${merchantOf(row).id}`;
  const equalRefunds = new Map<string, BankRow[]>();
  for (const row of refunds) addToList(equalRefunds, `${row.date} ${keyOf(row)}`, row);

  for (const dateAndKey of [...equalRefunds.keys()].sort()) {
    const rows = equalRefunds.get(dateAndKey) as [BankRow, ...BankRow[]];
    const { date } = rows[0];
    const shelf = shelves.get(keyOf(rows[0]));
    // Counted both ways: another kind of file words a refund otherwise, and purchases get deleted.
    const applied = Math.max(shelf?.seenOn(date) ?? 0, origin.timesApplied(rows));
    for (const row of rows.splice(0, applied)) outcomes.set(row, { status: 'known' });

    while (rows.length > 0) {
      const taken = shelf?.take(date, rows.length);
      if (!taken) break;
      for (const row of rows.splice(-taken.needs)) {
        outcomes.set(row, { status: 'new', purchaseId: taken.purchase.id });
      }
    }
  }
  return outcomes;
}
