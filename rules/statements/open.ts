import Papa from 'papaparse';
import { STATEMENT_LIMITS } from './limits';
import { REFUSALS } from './messages';
import type { OpenedStatement, Refusal } from './types';

/** Takes a file apart, whatever its name says that it is. */
export async function openStatement(bytes: Uint8Array): Promise<OpenedStatement | Refusal> {
  if (bytes.length > STATEMENT_LIMITS.bytes) return { refused: REFUSALS.tooLarge };
  const { data } = Papa.parse<string[]>(new TextDecoder().decode(bytes));
  return { table: data.map((cells, index) => ({ line: index + 1, cells })) };
}
