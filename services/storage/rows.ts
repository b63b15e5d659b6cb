import { KINDS, RECORDS, type Entity, type Kind } from '@/rules/records';
import type { Field } from '@/rules/records/declare';
import { readEntity } from '@/rules/records/entity';

// A record is stored as an array: its id, its stamp, then a cell for each declared field. One that
// holds something from a later release has `[stamp, foreign]` in place of its stamp.

export type Row = unknown[];

const FIRST_FIELD = 2;

type Column = Pick<Field, 'name' | 'isOptional' | 'choices' | 'holds'>;

const COLUMNS = Object.fromEntries(
  KINDS.map((kind) => [
    kind,
    // Of one shape, which keeps the loop over every stored cell fast.
    [...RECORDS[kind].fields.values()].map(({ name, isOptional, choices, holds }): Column => ({
      name,
      isOptional,
      choices,
      holds,
    })),
  ]),
) as Record<Kind, Column[]>;

/** Cells of `replaced` past the known columns are a later release's, and are carried over. */
export function toRow(kind: Kind, entity: Entity, replaced: Row = []): Row {
  const { id, updatedAt, foreign } = entity;
  const row: Row = [id, foreign ? [updatedAt, foreign] : updatedAt];
  for (const { name, choices } of COLUMNS[kind]) {
    const value: unknown = Reflect.get(entity, name) ?? null;
    row.push(value !== null && choices ? choices.indexOf(value as string) : value);
  }
  row.push(...replaced.slice(row.length));
  while (row.at(-1) === null) row.pop();
  return row;
}

/** Undefined for a damaged row, and null for a sound one that only a later release can show. */
export function fromRow(kind: Kind, row: unknown): Entity | null | undefined {
  if (!Array.isArray(row)) return undefined;
  const hasForeign = Array.isArray(row[1]);
  const id: unknown = row[0];
  const updatedAt: unknown = hasForeign ? row[1][0] : row[1];
  if (typeof id !== 'string' || typeof updatedAt !== 'number') return undefined;
  let foreign: object | undefined = hasForeign ? row[1][1] : undefined;
  const columns = COLUMNS[kind];
  const entity: Record<string, unknown> = { id, updatedAt };
  for (let index = 0; index < columns.length; index += 1) {
    const { name, isOptional, choices, holds } = columns[index] as Column;
    const cell: unknown = row[FIRST_FIELD + index];
    if (isOptional && (cell === null || cell === undefined)) continue;
    if (choices ? typeof cell !== 'number' : !holds(cell)) return undefined;
    const value = choices ? choices[cell as number] : cell;
    if (value === undefined) foreign = { [name]: cell, ...foreign };
    else entity[name] = value;
  }
  if (!foreign) return entity as Entity;
  // Read afresh, since this release may know what the one that stored it did not.
  const { id: _id, updatedAt: _stamp, ...data } = entity;
  return readEntity(kind, { id, updatedAt }, { ...data, ...foreign }) ?? null;
}
