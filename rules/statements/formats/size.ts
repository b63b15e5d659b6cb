import { STATEMENT_LIMITS } from '../limits';
import { REFUSALS, Refused } from '../messages';

const [LINE_FEED, QUOTE, TAG_START, ZERO, NINE] = [0x0a, 0x22, 0x3c, 0x30, 0x39];

/** Counts the rows that hold a digit. It stops at a tag, since OFX takes many lines for a row. */
function countRowsAtLeast(bytes: Uint8Array): number {
  let [rows, isQuoted, hasDigit, hasTag] = [0, false, false, false];
  for (let at = 0; at < bytes.length && !hasTag; at += 1) {
    const byte = bytes[at] as number;
    if (byte >= ZERO && byte <= NINE) hasDigit = true;
    else if (byte === QUOTE) isQuoted = !isQuoted;
    else if (byte === TAG_START && !isQuoted) hasTag = true;
    else if (byte === LINE_FEED && hasDigit && !isQuoted) {
      rows += 1;
      hasDigit = false;
    }
  }
  return rows;
}

/** Turning megabytes into text takes seconds, so a list that is plainly too long is stopped first. */
export function refuseLongList(bytes: Uint8Array): void {
  if (countRowsAtLeast(bytes) > STATEMENT_LIMITS.filledLines) {
    throw new Refused(REFUSALS.tooManyRows);
  }
}
