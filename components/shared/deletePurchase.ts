import { common } from '@/constants/copy/common';
import { purchasesCopy } from '@/constants/copy/purchases';
import type { Purchase } from '@/rules/records';
import { deleteWithTwin } from '@/store/actions/twins';
import { UNDO_MS } from '@/store/queue';
import { selectTopCardId } from '@/store/selectors/review';
import type { Thunk } from '@/store/types';
import { showToast } from '@/utils/toast';

export function deletePurchase({ id, merchant }: Purchase): Thunk {
  return (dispatch, getState) => {
    const isTopCard = selectTopCardId(getState()) === id;
    const undo = dispatch(deleteWithTwin(id));
    // The cards have an Undo of their own, which lasts the whole visit.
    if (isTopCard) return;
    showToast(purchasesCopy.deleted(merchant), {
      action: { label: common.undo, onPress: undo },
      lasts: UNDO_MS,
    });
  };
}
