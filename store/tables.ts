import { toEntity } from '@/rules/merge';
import type { Entity, Kind } from '@/rules/records';
import type { Change } from '@/rules/wire';
import { partOf } from '@/services/storage/parts';
import type { Table, Tables } from '@/services/storage/state';

export function findEntity<K extends Kind>(
  tables: Tables,
  kind: K,
  id: string,
): Entity<K> | undefined {
  return (tables[kind] as Table<K>)[partOf(kind, id)]?.find((entity) => entity.id === id);
}

function isSame(a: Entity, b: Entity): boolean {
  if (a.updatedAt !== b.updatedAt) return false;
  const text = (entity: Entity, name: string): string =>
    JSON.stringify(Reflect.get(entity, name) ?? null);
  return Object.keys({ ...a, ...b }).every((name) => text(a, name) === text(b, name));
}

/**
 * Parts that nothing changed in keep their reference, which is how storage and selectors know to
 * skip them. That includes the server's echo of this device's own write.
 */
export function applyChanges(tables: Tables, changes: readonly Change[]): Tables {
  const copies: Partial<Record<Kind, (readonly Entity[])[]>> = {};
  for (const change of changes) {
    const { kind, id, data } = change;
    // A newer server may know kinds that this version does not.
    const table = copies[kind] ?? (tables[kind] as Table | undefined);
    if (!table) continue;
    const index = partOf(kind, id);
    const part = table[index] ?? [];
    const existing = part.find((entity) => entity.id === id);
    const entity = data && toEntity(change, data);
    if (existing && entity ? isSame(existing, entity) : !existing && !entity) continue;
    const others = existing ? part.filter((other) => other !== existing) : part;
    (copies[kind] ??= [...table])[index] = entity ? [...others, entity] : others;
  }
  return Object.keys(copies).length > 0 ? ({ ...tables, ...copies } as Tables) : tables;
}
