import { READING_LISTS, type ReadingRow, type Readings } from '@/rules/merchants/readings';
import { CATEGORIES } from '@/types/vocabulary';
import { parseStored, userPrefix, type KeyValueStore } from './storage/keyValue';

const PAYEES_KEY = 'payees';

function keyOf(userId: string, list: string): string {
  return `${userPrefix(userId)}readings/${list}`;
}

function isRow(row: unknown): row is ReadingRow {
  return (
    Array.isArray(row) &&
    CATEGORIES.includes(row[1]) &&
    row.every((cell) => typeof cell === 'string')
  );
}

/** Undefined if none were kept or any is damaged. They can always be worked out again. */
export async function loadReadings(
  storage: KeyValueStore,
  userId: string,
): Promise<Readings | undefined> {
  const stored = await storage.multiGet(READING_LISTS.map((list) => keyOf(userId, list)));
  const lists = stored.map(([, text]) => parseStored(text));
  if (!lists.every((rows) => Array.isArray(rows) && rows.every(isRow))) return undefined;
  return Object.fromEntries(READING_LISTS.map((list, index) => [list, lists[index]])) as Record<
    keyof Readings,
    ReadingRow[]
  >;
}

/** The mark of the payees that the kept readings were made from. */
export function loadPayeesRead(storage: KeyValueStore, userId: string): Promise<string | null> {
  return storage.getItem(keyOf(userId, PAYEES_KEY));
}

/** A key for each list, so that a typed purchase does not rewrite what was read of the bank's. */
export function saveReadings(
  storage: KeyValueStore,
  userId: string,
  lists: Partial<Readings>,
  payeesRead: string,
): Promise<void> {
  return storage.multiSet([
    ...Object.entries(lists).map(([list, rows]): [string, string] => [
      keyOf(userId, list),
      JSON.stringify(rows),
    ]),
    [keyOf(userId, PAYEES_KEY), payeesRead],
  ]);
}
