import { strFromU8, Unzip, UnzipInflate, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { STATEMENT_LIMITS } from '../limits';
import { REFUSALS, Refused } from '../messages';
import type { TableRow } from '../table/types';
import { withPackedLinesSplit } from './csv';
import { addRow } from './rows';

/** A packed byte unpacks to about 1,000 at most, so no step overshoots the limit by much. */
const STEP_BYTES = 8192;
const MOST_CELLS = 5_000_000;
/** A sheet formatted down to its last row lists that row, and is still a fair statement. */
const MOST_LISTED_ROWS = 1_100_000;
const MOST_SHEETS = 100;
const ROW_TAG = /<(?:\w+:)?row\b/;
const ADDRESSED =
  /<(?:\w+:)?(?:c|row)\s(?:[^<>]*?\s)?r\s*=\s*["']([^"'\d<>]*)([^"'<>]*)["'][^<>]*?(\/?)>/g;

export function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] ?? 9) < 9;
}

function joined(chunks: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let filled = 0;
  for (const chunk of chunks) {
    whole.set(chunk, filled);
    filled += chunk.length;
  }
  return whole;
}

/** Counts the bytes as they come out, since an archive can understate its size. */
function unpack(bytes: Uint8Array): Record<string, Uint8Array> {
  const parts: Record<string, Uint8Array> = {};
  let room = STATEMENT_LIMITS.unpackedBytes;
  const archive = new Unzip((file) => {
    if (!/\.(?:xml|rels)$/.test(file.name)) return;
    if ((file.originalSize ?? 0) > room) room = -1;
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      room -= chunk.length;
      chunks.push(chunk);
      if (isLast) parts[file.name] = joined(chunks);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += STEP_BYTES) {
    archive.push(bytes.subarray(start, start + STEP_BYTES), start + STEP_BYTES >= bytes.length);
    if (room < 0) throw new Refused(REFUSALS.tooLargeUnpacked);
  }
  return parts;
}

/** The library fills in every gap, so one far cell in a small file would use up all memory. */
function refuseSprawl(parts: Uint8Array[]): void {
  let [cells, listedRows, filledRows] = [0, 0, 0];
  for (const xml of parts.map((part) => strFromU8(part))) {
    if (!xml.includes('sheetData')) continue;
    let [width, height, lastListed] = [0, 0, 0];
    for (const [, letters = '', digits, emptyMark] of xml.matchAll(ADDRESSED)) {
      lastListed = Math.max(lastListed, Number(digits));
      if (letters === '' || emptyMark) continue;
      if (lastListed > height) filledRows += 1;
      if (filledRows > STATEMENT_LIMITS.filledLines) throw new Refused(REFUSALS.tooManyRows);
      const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
      [width, height] = [Math.max(width, column), lastListed];
    }
    cells += width * height;
    listedRows += Math.max(lastListed, xml.split(ROW_TAG, MOST_LISTED_ROWS + 2).length - 1);
  }
  const fits = cells <= MOST_CELLS && listedRows <= MOST_LISTED_ROWS;
  if (!fits) throw new Refused(REFUSALS.tooManyCells);
}

function cellText(value: unknown): string {
  if (value instanceof Date) {
    // A sheet's dates have no zone, and the library hands them over as if they were in UTC.
    const nearestSecond = new Date(value.getTime() + 500).toJSON() ?? '';
    const isTimeAlone = value.getUTCFullYear() <= 1904;
    return nearestSecond.slice(isTimeAlone ? 11 : 0, 16).replace('T00:00', '');
  }
  // With four decimals, 1.255 cannot be taken for a thousand and more.
  if (typeof value === 'number' && !Number.isInteger(value)) return value.toFixed(4);
  return String(value ?? '');
}

export async function sheetsOf(bytes: Uint8Array): Promise<TableRow[][]> {
  const parts = unpack(bytes);
  if (!parts['xl/workbook.xml']) throw new Refused(REFUSALS.archive);
  refuseSprawl(Object.values(parts));
  // Handed packed parts, the library would start a worker, which phones and our web policy lack.
  const sheets = await readWorkbook(zipSync(parts, { level: 0 }).buffer);
  if (sheets.length > MOST_SHEETS) throw new Refused(REFUSALS.tooManyCells);
  return sheets.map(({ data }) => {
    const rows: TableRow[] = [];
    data.forEach((cells, index) => addRow(rows, index + 1, cells.map(cellText)));
    return withPackedLinesSplit(rows);
  });
}
