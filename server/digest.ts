import { createHash } from 'node:crypto';

/** SHA-256 of the parts, kept apart so that no two lists give the same input. */
export function digest(...parts: (string | number)[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('base64url');
}
