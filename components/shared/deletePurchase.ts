import { common } from '@/constants/copy/common';
import { purchasesCopy } from '@/constants/copy/purchases';
import type { Purchase } from '@/rules/records';
import { deleteRecord } from '@/store/actions/write';
import { UNDO_MS } from '@/store/queue';
import type { Thunk } from '@/store/types';
import { showToast } from '@/utils/toast';

export function deletePurchase({ id, merchant }: Purchase): Thunk {
  return (dispatch) => {
    const undo = dispatch(deleteRecord('purchase', id));
    showToast(purchasesCopy.deleted(merchant), {
      action: { label: common.undo, onPress: undo },
      lasts: UNDO_MS,
    });
  };
}
