import type { Changes } from '@/rules/imports/types';
import { mergeWrite, stampAfter } from '@/rules/merge';
import type { Ledger } from '../sync/ledger';

/** Each change claims only its own fields, so a rating made offline before it still wins. */
export function changePurchases(ledger: Ledger, changes: Changes, now: number): void {
  for (const [id, change] of changes) {
    const stored = ledger.get('purchase', id);
    if (!stored?.data) continue;
    // No write can set the account, so it needs no stamp.
    const { accountId = stored.data.accountId, ...fields } = change;
    const moved = { ...stored, data: { ...stored.data, accountId } };
    const changed = Object.keys(fields);
    const edit = {
      ...moved,
      updatedAt: stampAfter(stored, now),
      data: { ...moved.data, ...fields },
      changed,
    };
    ledger.put(changed.length > 0 ? mergeWrite(moved, edit, now) : moved);
  }
}
