import { RECORDS, type Entity, type Kind } from './records';
import { dataOf, differingFields } from './records/entity';
import type { Change } from './wire';

type UndoableKind = 'purchase' | 'merchant';

/** How to take back an edit of one record. */
export interface EditReversal {
  kind: UndoableKind;
  id: string;
  wrote: object;
  found: object;
}

/** A delete is final once sent, so it is taken back by withdrawing its write. */
export interface DeleteReversal {
  writeId: string;
  restore: Change;
}

export interface Reversals {
  edits: EditReversal[];
  deletes: DeleteReversal[];
}

export const NOTHING_TO_REVERSE: Reversals = { edits: [], deletes: [] };

function valuesOf(record: object, names: readonly string[]): object {
  return Object.fromEntries(names.map((name) => [name, Reflect.get(record, name) ?? null]));
}

/** A record that the edit made stays, with only the fields that it cannot do without. */
export function reversalOfEdit(
  kind: UndoableKind,
  before: Entity | undefined,
  after: Entity,
): EditReversal {
  const known = [...RECORDS[kind].fields.values()]
    .filter(({ isOptional }) => before || isOptional)
    .map(({ name }) => name);
  const names = differingFields(before ?? {}, valuesOf(after, known));
  // The mood and the trigger are given after a rating, and go with it.
  const following = names.includes('ratedAt') ? ['rating', 'mood', 'trigger'] : [];
  return {
    kind,
    id: after.id,
    wrote: valuesOf(after, names),
    found: valuesOf(before ?? {}, [...names, ...following]),
  };
}

export function reversalOfDelete(kind: Kind, gone: Entity, writeId: string): DeleteReversal {
  return { writeId, restore: { kind, id: gone.id, updatedAt: gone.updatedAt, data: dataOf(gone) } };
}

/** False once someone else has written over the edit, or deleted its record. */
export function stillStands({ wrote }: EditReversal, record: Entity | undefined): boolean {
  return record !== undefined && differingFields(record, wrote).length === 0;
}
