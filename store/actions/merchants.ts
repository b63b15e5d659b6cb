import type { ChoiceTime, Merchant } from '@/rules/merchants/book';
import { spellingsOf, timeAfter } from '@/rules/merchants/choices';
import type { Payee } from '@/rules/merchants/readings';
import type { DataByKind } from '@/rules/records';
import type { Category } from '@/types/vocabulary';
import { selectCorrections, selectMerchantBook } from '../selectors/merchants';
import type { Thunk } from '../types';
import { putRecord } from './write';

/** One write, to the record that is about this merchant alone if there is one. */
function choose(
  isMeant: (merchant: Merchant) => boolean,
  time: ChoiceTime,
  choice: Partial<DataByKind['merchant']>,
  alsoKnownAs: Payee[] = [],
): Thunk {
  return (dispatch, getState, { device }) => {
    const book = selectMerchantBook(getState());
    const isIts = (payee: Payee): boolean => isMeant(book.of(payee));
    const purchases = getState().saved.tables.purchase.flatMap((part) => part.filter(isIts));
    const records = selectCorrections(getState()).filter(({ spellings }) => spellings.some(isIts));
    const recorded = records.flatMap(({ spellings }) => spellings.filter(isIts));
    const spellings = spellingsOf([...recorded, ...purchases, ...alsoKnownAs], book);
    if (spellings.length === 0) return;
    const id = records.find((each) => each.spellings.every(isIts))?.id ?? device.newId();
    const replaced: Partial<Record<ChoiceTime, string | null>>[] = [...records, ...purchases];
    const at = timeAfter(
      device.now(),
      replaced.map((each) => each[time]),
    );
    dispatch(putRecord('merchant', id, { ...choice, spellings, [time]: at }));
  };
}

/** Giving it another merchant's name joins the two. */
export function renameMerchant(
  { id, name: current }: Pick<Merchant, 'id' | 'name'>,
  name: string,
): Thunk {
  return choose((each) => each.id === id, 'renamedAt', { name }, [{ merchant: current }]);
}

/** Takes back the rename of one of the names that a merchant stands for, which parts it from the rest. */
export function restoreMerchantName(ownKey: string): Thunk {
  return choose((each) => each.ownKey === ownKey, 'renamedAt', { name: null });
}

export function categoriseMerchant(merchantId: string, category: Category): Thunk {
  return choose(({ id }) => id === merchantId, 'categorisedAt', { category });
}

export function muteMerchant(merchantId: string, muted: boolean): Thunk {
  return choose(({ id }) => id === merchantId, 'mutedAt', { muted });
}
