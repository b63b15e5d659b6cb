import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { addToList } from '../lists';
import type { DataByKind } from '../records';
import { fingerprint, packFingerprints, removedWith, unpackFingerprints } from './fingerprints';
import type { BankRow, ImportPlan, Origin } from './types';

/** 64 bits: enough for one user's purchases, and short enough to store 20,000 on a device. */
const ID_BYTES = 8;

/** The hash of a row's duplicate key. Stored ids are made of it, so it never changes. */
function hashOf({ currency, date, amountMinor, bankText }: BankRow, generation: number): string {
  const text = bankText.normalize('NFC').toLowerCase().replace(/\s+/g, ' ').trim();
  const key = `${generation} ${currency} ${date} ${amountMinor} ${text}`;
  return bytesToHex(sha256(new TextEncoder().encode(key)).subarray(0, ID_BYTES));
}

/** For the statement's record. Past what fits, a refund is known by its purchase's mark alone. */
export function appliedRefunds({ outcomes }: ImportPlan): string | undefined {
  const pairs = [...outcomes].flatMap(([row, { purchaseId }]) =>
    row.kind === 'refund' && purchaseId ? [hashOf(row, 0), purchaseId] : [],
  );
  return packFingerprints(pairs)[0];
}

/**
 * A file as the importer's origin. Every device derives the same ids, offline too. A delete is
 * final, so a row whose purchase was removed with its import takes the id of the next generation.
 * One that was deleted by itself keeps its id, and so stays away.
 */
export function statementOrigin(
  id: string,
  statements: readonly DataByKind['statement'][],
): Origin {
  const wasRemoved = removedWith(statements);
  const refunded = new Map<string, string[]>();
  statements
    .flatMap(({ refunds }) => unpackFingerprints(refunds))
    .forEach((purchase, index, pairs) => {
      if (index % 2 === 1 && !wasRemoved(purchase)) addToList(refunded, pairs[index - 1], purchase);
    });
  const ids = new Map<BankRow, string>();

  return {
    id,
    fields: { statementId: id },
    isFinal: true,
    mayHold: () => true,
    purchaseIdOf(row) {
      let purchaseId = ids.get(row);
      for (let generation = 0; !purchaseId || wasRemoved(purchaseId); generation++) {
        purchaseId = hashOf(row, generation);
      }
      ids.set(row, purchaseId);
      return purchaseId;
    },
    timesApplied(refunds) {
      const prints = new Set(refunds.map((row) => fingerprint(hashOf(row, 0))));
      return new Set([...prints].flatMap((print) => refunded.get(print) ?? [])).size;
    },
  };
}
