import { TextDecoder } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';
import { csvRows } from './formats/csv';
import { isOfx, ofxRows } from './formats/ofx';
import { refuseOtherBytes, refuseOtherText } from './formats/others';
import { refuseLongList } from './formats/size';
import { isZip, sheetsOf } from './formats/xlsx';
import { STATEMENT_LIMITS } from './limits';
import { REFUSALS, Refused } from './messages';
import { findTables } from './table/find';
import type { Table } from './table/types';
import type { OpenedStatement, Refusal } from './types';

async function tablesOf(bytes: Uint8Array): Promise<Table[]> {
  if (bytes.length > STATEMENT_LIMITS.bytes) throw new Refused(REFUSALS.tooLarge);
  if (isZip(bytes)) return findTables(await sheetsOf(bytes));
  refuseOtherBytes(bytes);
  refuseLongList(bytes);
  const text = new TextDecoder(detect(bytes) ?? undefined).decode(bytes).replace(/\r\n?/g, '\n');
  if (isOfx(text)) return findTables([ofxRows(text)]).map((table) => ({ ...table, isOfx: true }));
  refuseOtherText(text);
  return findTables([csvRows(text)]);
}

/** Takes a file apart, whatever its name says that it is. */
export async function openStatement(bytes: Uint8Array): Promise<OpenedStatement | Refusal> {
  try {
    return { tables: await tablesOf(bytes) };
  } catch (error) {
    return { refused: error instanceof Refused ? error.message : REFUSALS.damaged };
  }
}
