import type { PurchaseData } from '../records';
import { differingFields } from '../records/entity';
import { sortIntoLots, type Lot } from './lots';
import { matchRefunds } from './refunds';
import { amountPerRow, counting } from './repeats';
import { findTwins, type Identified, type Twins } from './twins';
import type { BankRow, Holdings, ImportPlan, Origin } from './types';

function aboveOne(count: number): number | undefined {
  return count > 1 ? count : undefined;
}

function newPurchase(row: BankRow, rows: number, origin: Origin, holdings: Holdings): PurchaseData {
  const counted = origin.isFinal ? rows : 1;
  return {
    source: 'linked',
    accountId: null,
    ...holdings.merchantOf(row).fields,
    bankText: row.bankText,
    amountMinor: row.amountMinor * counted,
    currency: row.currency,
    date: row.date,
    dateKind: row.isPostingDate ? 'posted' : undefined,
    time: row.time ?? undefined,
    rating: 'unrated',
    repeats: aboveOne(rows),
    countedRepeats: aboveOne(counted),
    ...origin.fields,
  };
}

/** The bank's facts about a stored purchase. An amount or date that it did not change is the user's. */
function bankFacts(
  { rows, knownRows }: Lot,
  held: Identified,
  origin: Origin,
): Partial<PurchaseData> {
  const [row] = rows;
  const repeats = Math.max(rows.length, knownRows);
  const further = origin.isFinal ? repeats - knownRows : 0;
  const counted = Math.min(repeats, (held.countedRepeats ?? 1) + further);
  const { amountMinor } = counting(row?.earlier?.hasNewAmount ? row : held, counted);
  const { accountId } = origin.fields;
  return {
    amountMinor,
    repeats: aboveOne(repeats),
    countedRepeats: counted === (held.countedRepeats ?? 1) ? held.countedRepeats : counted,
    ...(row?.earlier?.hasNewDate && { date: row.date, time: row.time }),
    ...(row && accountId && !held.statementId && { accountId }),
  };
}

/** Collects what an import does, beside the purchases as they will then be. */
class Planner {
  readonly plan: ImportPlan = {
    added: new Map(),
    changed: new Map(),
    outcomes: new Map(),
    typedCount: 0,
  };
  private readonly after: Map<string, Identified>;
  private readonly twinsBefore: Twins;

  constructor(
    private readonly origin: Origin,
    private readonly holdings: Holdings,
  ) {
    this.after = new Map(holdings.purchases.map((purchase) => [purchase.id, purchase]));
    this.twinsBefore = findTwins(holdings.purchases);
  }

  takeLot(lot: Lot): void {
    const { id, held, isDeleted, rows, knownRows } = lot;
    rows.forEach((row, index) => {
      const status = index < knownRows ? 'known' : 'new';
      this.plan.outcomes.set(row, { status: isDeleted ? 'deleted' : status, purchaseId: id });
    });
    const [row] = rows;
    if (held) {
      this.change(id, bankFacts(lot, held, this.origin));
      if (row) this.correctTwins(held, row);
    } else if (row && !isDeleted) {
      const data = newPurchase(row, rows.length, this.origin, this.holdings);
      this.plan.added.set(id, data);
      this.after.set(id, {
        ...data,
        id,
        updatedAt: 0,
        merchantId: this.holdings.merchantOf(row).id,
      });
    }
  }

  /** Comes last, since a refund may be of a purchase in the same delivery. */
  takeRefunds(refunds: readonly BankRow[]): void {
    const purchases = [...this.after.values()];
    const { bankOf } = findTwins(purchases);
    this.plan.typedCount = Math.max(0, bankOf.size - this.twinsBefore.bankOf.size);
    // Twins take one refund: on the bank's record, unless the typed one had it before they met.
    const passedOver = new Set(
      [...bankOf].map(([typedId, bankId]) =>
        this.after.get(typedId)?.refundedOn ? bankId : typedId,
      ),
    );
    const refundable = purchases.filter(({ id }) => !passedOver.has(id));
    for (const [row, outcome] of matchRefunds(refunds, refundable, this.origin, this.holdings)) {
      this.plan.outcomes.set(row, outcome);
      const { purchaseId } = outcome;
      if (purchaseId) this.change(purchaseId, { refundedOn: row.date, refundedBy: this.origin.id });
    }
  }

  /** Left alone, a typed purchase would part from its corrected row and count beside it. */
  private correctTwins(held: Identified, { earlier, amountMinor }: BankRow): void {
    if (!earlier?.hasNewAmount && !earlier?.hasNewDate) return;
    for (const typedId of this.twinsBefore.typedOf.get(held.id) ?? []) {
      const follows =
        earlier.hasNewAmount && this.after.get(typedId)?.amountMinor === amountPerRow(held);
      this.change(typedId, { sameAs: held.id, ...(follows && { amountMinor }) });
    }
  }

  private change(id: string, fields: Partial<PurchaseData>): void {
    const before = this.after.get(id) as Identified;
    const names = differingFields(before, fields);
    if (names.length === 0) return;
    const edit = Object.fromEntries(names.map((name) => [name, Reflect.get(fields, name) ?? null]));
    this.after.set(id, { ...before, ...edit });
    const { added, changed } = this.plan;
    const unsaved = added.get(id);
    if (unsaved) added.set(id, { ...unsaved, ...edit });
    else changed.set(id, { ...changed.get(id), ...edit });
  }
}

/** What a bank's rows add to the user's purchases. The same rows a second time add nothing. */
export function planImport(
  rows: readonly BankRow[],
  origin: Origin,
  holdings: Holdings,
): ImportPlan {
  const planner = new Planner(origin, holdings);
  const purchases = rows.filter(({ kind }) => kind === 'purchase');
  for (const lot of sortIntoLots(purchases, origin, holdings)) planner.takeLot(lot);
  planner.takeRefunds(rows.filter(({ kind }) => kind === 'refund'));
  return planner.plan;
}
