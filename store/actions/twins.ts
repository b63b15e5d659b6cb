import { counting } from '@/rules/imports/repeats';
import { lentByTwin } from '@/rules/imports/twins';
import type { Purchase, PurchaseData } from '@/rules/records';
import { MOST_APART } from '@/rules/records/purchase';
import { selectBankTwin } from '../selectors/imports';
import { selectTwins } from '../selectors/purchases';
import type { Thunk } from '../types';
import { deleteRecord, updateRecord, type WriteOptions } from './write';

const PARTING_FIELDS = ['merchant', 'amountMinor', 'currency', 'date'];

type Change = (purchase: PurchaseData, now: number) => Partial<PurchaseData>;

function updateTyped(id: string, row: Purchase, change: Change, options?: WriteOptions): Thunk {
  return (dispatch, getState) => {
    const twins = selectTwins(getState());
    let fields: Partial<PurchaseData> = {};
    const changeAsShown: Change = (typed, now) => {
      const { refundedOn, ...said } = lentByTwin(typed, row, twins);
      fields = change({ ...typed, ...said }, now);
      const mayPart = PARTING_FIELDS.some((name) => name in fields);
      return { ...said, ...fields, ...(mayPart && { sameAs: row.id }) };
    };
    dispatch(updateRecord('purchase', id, changeAsShown, options));
    // A note that was cleared would otherwise be lent again.
    if ('note' in fields && !fields.note) {
      dispatch(updateRecord('purchase', row.id, () => ({ note: null })));
    }
  };
}

/** Changes a purchase as it is shown, which differs from what is stored if it has a twin. */
export function updatePurchase(id: string, change: Change, options?: WriteOptions): Thunk {
  return (dispatch, getState) => {
    const row = selectBankTwin(getState(), id);
    if (row) return dispatch(updateTyped(id, row, change, options));
    const typedRows = selectTwins(getState()).typedOf.get(id)?.length;
    const changeAsShown: Change = (stored, now) => {
      const fields = change(stored, now);
      const { amountMinor } = fields;
      const rows = stored.countedRepeats ?? 1;
      if (!typedRows || !amountMinor || rows <= typedRows) return fields;
      return { ...fields, ...counting({ amountMinor, countedRepeats: rows - typedRows }, rows) };
    };
    dispatch(updateRecord('purchase', id, changeAsShown, options));
  };
}

/** Deletes a purchase as it is shown, with no row of it left to take its place. Gives the undo. */
export function deleteWithTwin(id: string): Thunk<() => void> {
  return (dispatch, getState) => {
    const row = selectBankTwin(getState(), id);
    const rows = row?.countedRepeats ?? 1;
    const undos = [dispatch(deleteRecord('purchase', id))];
    if (row && rows === 1) undos.push(dispatch(deleteRecord('purchase', row.id)));
    if (row && rows > 1) {
      dispatch(countRows(row.id, rows - 1));
      undos.push(() => dispatch(countRows(row.id, rows)));
    }
    return () => undos.forEach((undo) => undo());
  };
}

/** Sets how many of a bank purchase's equal rows its amount includes. */
export function countRows(bankId: string, rows: number): Thunk {
  return updateRecord('purchase', bankId, (purchase) => counting(purchase, rows));
}

export function joinTwins(typedId: string, bankId: string): Thunk {
  return updateRecord('purchase', typedId, ({ apartFrom }) => ({
    sameAs: bankId,
    apartFrom: apartFrom?.filter((id) => id !== bankId),
  }));
}

export function splitTwins(typedId: string, bankId: string): Thunk {
  return updateRecord('purchase', typedId, ({ apartFrom }) => ({
    sameAs: null,
    apartFrom: [...(apartFrom ?? []), bankId].slice(-MOST_APART),
  }));
}
