import hash from '@emotion/hash';
import { selectPurchases } from '../selectors/purchases';
import { findEntity } from '../tables';
import type { Thunk } from '../types';
import { putRecord } from './write';

export function muteMerchant(merchantId: string, muted: boolean): Thunk {
  return (dispatch, getState, { device }) => {
    const shown = selectPurchases(getState()).find((each) => each.merchantId === merchantId);
    const stored = shown && findEntity(getState().saved.tables, 'purchase', shown.id);
    if (!stored) return;
    const text = stored.bankText ?? stored.merchant;
    const spellings = [{ text, name: stored.merchant }];
    const mutedAt = new Date(device.now()).toISOString();
    dispatch(putRecord('merchant', hash(text), { spellings, muted, mutedAt }));
  };
}
