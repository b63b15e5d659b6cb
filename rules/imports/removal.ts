import { findTwins, lentByTwin, type Identified } from './twins';
import type { Changes } from './types';

/**
 * What becomes of the purchases that stay when an import goes. A typed one keeps the rating and
 * note that its bank row lent it, and the refunds that came with the import are taken back.
 */
export function changesOnRemoval(
  purchases: readonly Identified[],
  removed: readonly Identified[],
  originIds: readonly string[],
): Changes {
  const twins = findTwins(purchases);
  const going = new Map(removed.map((purchase) => [purchase.id, purchase]));
  const changes: Changes = new Map();
  for (const purchase of purchases) {
    const { id, refundedBy } = purchase;
    if (going.has(id)) continue;
    const row = going.get(twins.bankOf.get(id) ?? '');
    const { refundedOn, ...said } = row ? lentByTwin(purchase, row, twins) : {};
    const losesRefund = refundedBy && originIds.includes(refundedBy);
    const change = { ...said, ...(losesRefund && { refundedOn: null, refundedBy: null }) };
    if (Object.keys(change).length > 0) changes.set(id, change);
  }
  return changes;
}
