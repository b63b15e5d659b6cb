import type { MerchantReader } from '../merchants/identity';
import type { Purchase } from '../records';
import { amountPerRow } from './repeats';
import type { BankRow, Holdings } from './types';

/** Reads the rows' merchants together with those of the stored purchases that they could match. */
export function merchantLookup(
  readMerchants: MerchantReader,
  idOf: (name: string) => string,
  rows: readonly BankRow[],
  purchases: readonly Purchase[],
): Holdings['merchantOf'] {
  const amounts = new Set(rows.map(({ amountMinor }) => amountMinor));
  const near = purchases.filter(
    (purchase) => amounts.has(purchase.amountMinor) || amounts.has(amountPerRow(purchase)),
  );
  const read = readMerchants([...rows, ...near].flatMap(({ bankText }) => bankText ?? []));
  const known = new Map<string, ReturnType<Holdings['merchantOf']>>();
  return ({ bankText, bankCategory }) => {
    const key = `${bankCategory ?? ''}\n${bankText}`;
    let merchant = known.get(key);
    if (!merchant) {
      const fields = read(bankText, bankCategory);
      known.set(key, (merchant = { id: idOf(fields.merchant), fields }));
    }
    return merchant;
  };
}
