import { addToList } from '../lists';
import { amountPerRow } from './repeats';
import type { Identified } from './twins';
import type { BankRow, Holdings, Origin } from './types';

/** One purchase, stored or not, with the delivered rows that belong to it. */
export interface Lot {
  id: string;
  held: Identified | undefined;
  isDeleted: boolean;
  rows: BankRow[];
  /** How many rows the stored purchase stands for, less those that a correction took away. */
  knownRows: number;
}

function isSameCharge(a: BankRow, b: BankRow): boolean {
  return a.date === b.date && a.amountMinor === b.amountMinor;
}

function hasRoom({ isDeleted, rows, knownRows }: Lot): boolean {
  return isDeleted || rows.length < knownRows;
}

function isCorrected({ earlier }: BankRow): boolean {
  return Boolean(earlier?.hasNewAmount || earlier?.hasNewDate);
}

/** Sorts a delivery's rows into purchases, going by the surest sign first. */
class Sorter {
  readonly lots = new Map<string, Lot>();
  private readonly held: Map<string, Identified>;

  constructor(
    private readonly origin: Origin,
    private readonly holdings: Holdings,
  ) {
    this.held = new Map(holdings.purchases.map((purchase) => [purchase.id, purchase]));
  }

  // Each step gives back the rows that it could not place.

  byProviderId(rows: readonly BankRow[]): BankRow[] {
    const rest: BankRow[] = [];
    const corrected = new Map<Lot, BankRow[]>();
    for (const row of rows) {
      const lot = row.earlier && this.lotOf(row.earlier.purchaseId);
      if (!lot) rest.push(row);
      else if (isCorrected(row) && !lot.isDeleted) addToList(corrected, lot, row);
      else lot.rows.push(row);
    }
    // A purchase follows its rows if they all changed. Otherwise those that did leave it.
    for (const [lot, moved] of corrected) {
      const follows = lot.rows.length === 0 && moved.length >= lot.knownRows;
      for (const row of moved) {
        if (follows && this.fits(lot, row)) {
          lot.rows.push(row);
        } else {
          lot.knownRows = Math.max(1, lot.knownRows - 1);
          rest.push(row);
        }
      }
    }
    return rest;
  }

  byDuplicateKey(rows: readonly BankRow[]): BankRow[] {
    return this.place(rows, (row) => [this.ownLot(row)].find(hasRoom));
  }

  /** A bank may word a row otherwise when it sends it again, or in another kind of file. */
  byMerchant(rows: readonly BankRow[]): BankRow[] {
    const amounts = new Set(rows.map(({ amountMinor }) => amountMinor));
    const alike = new Map<string, Lot[]>();
    for (const purchase of this.held.values()) {
      const { source, currency, date, bankText, merchant } = purchase;
      const amountMinor = amountPerRow(purchase);
      if (source === 'manual' || !amounts.has(amountMinor) || !this.origin.mayHold(purchase))
        continue;
      const likeness = this.likenessOf({
        currency,
        date,
        amountMinor,
        bankText: bankText ?? merchant,
      });
      addToList(alike, likeness, this.lotOf(purchase.id));
    }
    if (alike.size === 0) return [...rows];
    return this.place(rows, (row) => {
      const lots = alike.get(this.likenessOf(row)) ?? [];
      for (let lot = lots.at(-1); lot; lots.pop(), lot = lots.at(-1)) {
        if (hasRoom(lot) && this.fits(lot, row)) return lot;
      }
      return undefined;
    });
  }

  /** What is left is one more of a purchase's equal rows, or a new purchase. */
  asNew(rows: readonly BankRow[]): void {
    if (this.origin.isFinal || rows.length === 0) {
      this.place(rows, (row) => this.ownLot(row));
      return;
    }
    const alike = new Map<string, Lot>();
    for (const lot of this.lots.values()) {
      if (lot.rows[0] && !lot.held?.statementId) alike.set(this.likenessOf(lot.rows[0]), lot);
    }
    this.place(rows, (row) => {
      const likeness = this.likenessOf(row);
      if (!alike.has(likeness)) alike.set(likeness, this.ownLot(row));
      return alike.get(likeness);
    });
  }

  private place(rows: readonly BankRow[], find: (row: BankRow) => Lot | undefined): BankRow[] {
    const rest: BankRow[] = [];
    for (const row of rows) (find(row)?.rows ?? rest).push(row);
    return rest;
  }

  private likenessOf(row: Pick<BankRow, 'currency' | 'date' | 'amountMinor' | 'bankText'>): string {
    return `${row.currency} ${row.date} ${row.amountMinor} ${this.holdings.merchantOf(row).id}`;
  }

  private fits({ rows: [first] }: Lot, row: BankRow): boolean {
    return !first || isSameCharge(first, row);
  }

  /** A corrected purchase keeps the id of what it was, so a row that is that now needs another. */
  private ownLot(row: BankRow): Lot {
    for (let attempt = 0; ; attempt += 1) {
      const lot = this.lotOf(this.origin.purchaseIdOf(row, attempt));
      if (this.fits(lot, row)) return lot;
    }
  }

  private lotOf(id: string): Lot {
    let lot = this.lots.get(id);
    if (!lot) {
      const held = this.held.get(id);
      const isDeleted = !held && this.holdings.isDeleted(id);
      lot = { id, held, isDeleted, rows: [], knownRows: held ? (held.repeats ?? 1) : 0 };
      this.lots.set(id, lot);
    }
    return lot;
  }
}

export function sortIntoLots(rows: readonly BankRow[], origin: Origin, holdings: Holdings): Lot[] {
  const sorter = new Sorter(origin, holdings);
  sorter.asNew(sorter.byMerchant(sorter.byDuplicateKey(sorter.byProviderId(rows))));
  return [...sorter.lots.values()];
}
