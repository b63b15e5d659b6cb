import type { DataByKind } from '../records';

// A statement's record names purchases and refunds by the start of their hashes, run together.

const LENGTH = 8;
/** What fits in one record. It is even, so that pairs are not parted. */
const PER_RECORD = 1800;

export function fingerprint(hash: string): string {
  return hash.slice(0, LENGTH).padEnd(LENGTH, '-');
}

/** One text for each record that is needed. */
export function packFingerprints(hashes: readonly string[]): string[] {
  return Array.from({ length: Math.ceil(hashes.length / PER_RECORD) }, (_, index) =>
    hashes
      .slice(index * PER_RECORD, (index + 1) * PER_RECORD)
      .map(fingerprint)
      .join(''),
  );
}

export function unpackFingerprints(text: string | null | undefined): string[] {
  return text?.match(new RegExp(`.{${LENGTH}}`, 'g')) ?? [];
}

/** Tells a purchase that went with its import from one that was deleted by itself. */
export function removedWith(
  statements: readonly DataByKind['statement'][],
): (purchaseId: string) => boolean {
  const removed = new Set(statements.flatMap((each) => unpackFingerprints(each.removed)));
  return (purchaseId) => removed.has(fingerprint(purchaseId));
}
