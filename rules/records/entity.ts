import { RECORDS, type DataByKind, type Entity, type Kind } from '.';

type Identity = Pick<Entity, 'id' | 'updatedAt'>;

export function toEntity<K extends Kind>(
  { id, updatedAt }: Identity,
  data: DataByKind[K],
): Entity<K> {
  return { ...data, id, updatedAt };
}

/** The record as it travels, with what this release does not know put back. */
export function dataOf<K extends Kind>(entity: Entity<K>): DataByKind[K] {
  const { id, updatedAt, foreign, ...data } = entity;
  return Object.assign(data, foreign) as unknown as DataByKind[K];
}

/**
 * Makes data from any release safe to show, and keeps the rest aside. Undefined if a field that the
 * record needs has a value with nothing to stand in for it.
 */
export function readEntity(
  kind: Kind,
  { id, updatedAt }: Identity,
  data: object,
): Entity | undefined {
  const { fields } = RECORDS[kind];
  const entity: Record<string, unknown> = { id, updatedAt };
  const foreign = Object.entries(data).filter(([name]) => !fields.has(name));
  for (const { name, isOptional, holds, otherwise } of fields.values()) {
    const value: unknown = Reflect.get(data, name) ?? null;
    if (value === null) {
      if (!isOptional) return undefined;
    } else if (holds(value)) {
      entity[name] = value;
    } else {
      if (!isOptional && otherwise === undefined) return undefined;
      entity[name] = otherwise;
      foreign.push([name, value]);
    }
  }
  if (foreign.length > 0) entity.foreign = Object.fromEntries(foreign);
  return entity as Entity;
}

/** The fields of `edit` that `record` has otherwise. Null and absent are the same. */
export function differingFields(record: object, edit: object): string[] {
  return Object.keys(edit).filter((name) => {
    const before: unknown = Reflect.get(record, name) ?? null;
    const after: unknown = Reflect.get(edit, name) ?? null;
    return before !== after && JSON.stringify(before) !== JSON.stringify(after);
  });
}

export function isSameRecord(a: object, b: object): boolean {
  return differingFields(a, b).length === 0 && differingFields(b, a).length === 0;
}
