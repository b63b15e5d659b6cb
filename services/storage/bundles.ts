import { LIMITS } from '@/rules/limits';
import { KINDS, type WritableKind } from '@/rules/records';
import { dataOf, readEntity } from '@/rules/records/entity';
import type { Edit } from '@/rules/wire';
import { parseStored } from './keyValue';
import { fromRow, toRow, type Row } from './rows';
import type { QueuedWrite } from './state';

// A bundle is many writes that count only together, as an import's do. They are stored in compact
// chunks, and then a seal: chunks without their seal were cut off, and are not read.

export const BUNDLE_AREA = 'bundle';
const SEAL = 'seal';

/** Each write is its kind, the fields it claims and its row. A delete claims none. */
type Entry = [WritableKind, string[] | null, Row];
type Chunk = [firstOrder: number, entries: Entry[]];

export function sealOf(key: string): string {
  return key.replace(/[^/]+$/, SEAL);
}

function queued(edit: Edit<WritableKind>, chunk: string, order: number): QueuedWrite {
  return { ...edit, chunk, order, writeId: `${chunk.split('/')[1]}.${order}` };
}

export function toBundle(
  edits: readonly Edit<WritableKind>[],
  bundleId: string,
  firstOrder: number,
): QueuedWrite[] {
  return edits.map((edit, index) => {
    const chunk = `${BUNDLE_AREA}/${bundleId}/${Math.floor(index / LIMITS.writesPerPush)}`;
    return queued(edit, chunk, firstOrder + index);
  });
}

function entryOf(write: QueuedWrite): Entry {
  const { kind, id, updatedAt, data, changed = [] } = write;
  if (data === null) return [kind, null, [id, updatedAt]];
  const entity = readEntity(kind, write, data);
  if (!entity) throw new Error(`A ${kind} lacks a field`);
  return [kind, changed, toRow(kind, entity)];
}

/** The keys and texts of a bundle's chunks. */
export function writeChunks(writes: readonly QueuedWrite[]): [string, string][] {
  const chunks = new Map<string, Chunk>();
  for (const write of writes) {
    const { chunk = '', order } = write;
    if (!chunks.has(chunk)) chunks.set(chunk, [order, []]);
    chunks.get(chunk)?.[1].push(entryOf(write));
  }
  return [...chunks].map(([key, chunk]) => [key, JSON.stringify(chunk)]);
}

function editOf(entry: unknown): Edit<WritableKind> | undefined {
  const [kind, changed, row] = (Array.isArray(entry) ? entry : []) as Entry;
  if (!KINDS.includes(kind) || !Array.isArray(row)) return undefined;
  if (changed === null) return { kind, id: String(row[0]), updatedAt: Number(row[1]), data: null };
  const entity = fromRow(kind, row);
  if (!entity) return undefined;
  const { id, updatedAt } = entity;
  return { kind, id, updatedAt, changed, data: dataOf(entity) } as Edit<WritableKind>;
}

/** Undefined for a chunk that is damaged. */
export function readChunk(key: string, text: string): QueuedWrite[] | undefined {
  const stored = parseStored(text);
  const [firstOrder, entries] = (Array.isArray(stored) ? stored : []) as Chunk;
  if (!Number.isFinite(firstOrder) || !Array.isArray(entries)) return undefined;
  const edits = entries.map(editOf).filter((edit) => edit !== undefined);
  if (edits.length < entries.length) return undefined;
  return edits.map((edit, index) => queued(edit, key, firstOrder + index));
}
