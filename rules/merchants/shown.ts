import type { Entity, Purchase } from '../records';
import { nameKey } from './identity';

/** A purchase with the `merchant` and `category` to show, which may not be the stored ones. */
export interface ShownPurchase extends Purchase {
  /** Equal for the purchases of one merchant. Changes with a rename, so it is never stored. */
  merchantId: string;
  isMuted: boolean;
}

type Correction = Entity<'merchant'>;

export interface MerchantBook {
  of(name: string): { id: string; named?: Correction; categorised?: Correction; isMuted: boolean };
}

function latestBy(
  corrections: readonly Correction[],
  time: 'renamedAt' | 'categorisedAt' | 'mutedAt',
  idOf: (name: string) => string,
): Map<string, Correction> {
  const inOrder = corrections
    .filter((each) => each[time])
    .sort((a, b) => (`${a[time]}${a.id}` < `${b[time]}${b.id}` ? -1 : 1));
  return new Map(inOrder.flatMap((each) => each.spellings.map(({ name }) => [idOf(name), each])));
}

export function merchantBook(corrections: readonly Correction[]): MerchantBook {
  const names = latestBy(corrections, 'renamedAt', nameKey);
  const idOf = (name: string): string => nameKey(names.get(nameKey(name))?.name ?? name);
  const categories = latestBy(corrections, 'categorisedAt', idOf);
  const mutes = latestBy(corrections, 'mutedAt', idOf);
  const known = new Map<string, ReturnType<MerchantBook['of']>>();
  return {
    of(name) {
      let entry = known.get(name);
      if (entry) return entry;
      const id = idOf(name);
      entry = {
        id,
        named: names.get(nameKey(name)),
        categorised: categories.get(id),
        isMuted: mutes.get(id)?.muted === true,
      };
      known.set(name, entry);
      return entry;
    },
  };
}

export function showPurchase(purchase: Purchase, book: MerchantBook): ShownPurchase {
  const { id, named, categorised, isMuted } = book.of(purchase.merchant);
  const isCovered = (categorised?.categorisedAt ?? '') > (purchase.categorisedAt ?? '');
  return {
    ...purchase,
    merchant: named?.name ?? purchase.merchant,
    category: (isCovered && categorised?.category) || purchase.category,
    merchantId: id,
    isMuted,
  };
}
