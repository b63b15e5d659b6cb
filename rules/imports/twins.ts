import { addToList } from '../lists';
import type { Purchase, PurchaseData } from '../records';
import { pairByDate } from './pairByDate';
import { amountPerRow, counting } from './repeats';

// A typed purchase and its bank row are twins. Both stay stored, and are paired on reading: so it
// does not matter which came first or on which device, and splitting them loses nothing.

/** All that pairing reads. A rating changes none of it. */
export const PAIRING_FIELDS = [
  'id',
  'source',
  'merchantId',
  'amountMinor',
  'currency',
  'date',
  'repeats',
  'countedRepeats',
  'sameAs',
  'apartFrom',
] as const;

export type Identified = Purchase & { merchantId: string };
export type Pairable = Pick<Identified, (typeof PAIRING_FIELDS)[number]>;

/** By purchase id. */
export interface Twins {
  bankOf: ReadonlyMap<string, string>;
  /** Several, where the bank purchase stands for equal rows. */
  typedOf: ReadonlyMap<string, readonly string[]>;
  /** Pairs in which only the merchants differ, from either side. */
  doubts: ReadonlyMap<string, string>;
}

/** Most purchases have no equal on the other side, and need no closer look. */
function withAmountIn(others: readonly Pairable[], purchases: readonly Pairable[]): Pairable[] {
  const amounts = new Set(others.map(amountPerRow));
  return purchases.filter((purchase) => amounts.has(amountPerRow(purchase)));
}

export function findTwins(purchases: readonly Pairable[]): Twins {
  const bankOf = new Map<string, string>();
  const typedOf = new Map<string, string[]>();
  const doubts = new Map<string, string>();
  const typed = purchases.filter(({ source }) => source === 'manual');
  if (typed.length === 0 || typed.length === purchases.length) return { bankOf, typedOf, doubts };
  const fromBank = purchases.filter(({ source }) => source !== 'manual');
  function join(typedId: string, bankId: string): void {
    bankOf.set(typedId, bankId);
    addToList(typedOf, bankId, typedId);
  }

  const confirmed = new Map<string, string[]>();
  for (const { id, sameAs } of typed) if (sameAs) addToList(confirmed, sameAs, id);
  for (const { id, repeats } of fromBank) {
    const typedIds = confirmed.get(id);
    // Two typed purchases never merge, even if two devices each gave one to the same row.
    if (typedIds) for (const typedId of typedIds.sort().slice(0, repeats ?? 1)) join(typedId, id);
  }

  const rows = withAmountIn(typed, fromBank);
  const seekers = withAmountIn(rows, typed);
  const price = (purchase: Pairable): string => `${purchase.currency} ${amountPerRow(purchase)}`;
  const pairsBy = (likenessOf: (purchase: Pairable) => string): [Pairable, Pairable][] =>
    pairByDate(
      seekers.filter(({ id }) => !bankOf.has(id)),
      rows,
      likenessOf,
      ({ id, repeats }) => (repeats ?? 1) - (typedOf.get(id)?.length ?? 0),
    );
  const sure = pairsBy((purchase) => `${price(purchase)} ${purchase.merchantId}`);
  for (const [one, row] of sure) join(one.id, row.id);
  for (const [one, row] of pairsBy(price)) doubts.set(one.id, row.id).set(row.id, one.id);
  return { bankOf, typedOf, doubts };
}

/** How many of a bank purchase's counted rows no typed purchase stands for. */
function rowsLeft({ id, countedRepeats }: Purchase, { typedOf }: Twins): number {
  return (countedRepeats ?? 1) - (typedOf.get(id)?.length ?? 0);
}

/** What a typed purchase lacks and its bank row has: a refund, or what was said before they met. */
export function lentByTwin(
  typed: PurchaseData,
  row: Purchase,
  twins: Twins,
): Partial<PurchaseData> {
  const { rating, ratedAt, mood, trigger, note, refundedOn } = row;
  const isHidden = rowsLeft(row, twins) <= 0;
  const lendsRating = isHidden && typed.rating === 'unrated' && rating !== 'unrated';
  return {
    ...(lendsRating && { rating, ratedAt, mood, trigger }),
    ...(isHidden && note && !typed.note && { note }),
    ...(refundedOn && { refundedOn }),
  };
}

/** A purchase as it counts. Undefined for a bank purchase that typed ones stand for. */
export function foldPurchase<Shown extends Purchase>(
  purchase: Shown,
  twins: Twins,
  find: (bankId: string) => Purchase | undefined,
): Shown | undefined {
  const typedIds = twins.typedOf.get(purchase.id);
  if (typedIds) {
    const left = rowsLeft(purchase, twins);
    const repeats = (purchase.repeats ?? 1) - typedIds.length;
    return left > 0 ? { ...purchase, ...counting(purchase, left), repeats } : undefined;
  }
  const bankId = twins.bankOf.get(purchase.id);
  const row = bankId && find(bankId);
  if (!row) return purchase;
  const lent = lentByTwin(purchase, row, twins);
  return Object.keys(lent).length > 0 ? { ...purchase, ...lent } : purchase;
}

/** Each real purchase once. */
export function foldTwins<Shown extends Identified>(purchases: readonly Shown[]): Shown[] {
  const twins = findTwins(purchases);
  const rows = new Map(
    purchases.filter(({ id }) => twins.typedOf.has(id)).map((row) => [row.id, row]),
  );
  return purchases.flatMap((each) => foldPurchase(each, twins, (id) => rows.get(id)) ?? []);
}
