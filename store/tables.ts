import { KINDS, type Entity, type Kind } from '@/rules/records';
import { isSameRecord, readEntity } from '@/rules/records/entity';
import type { Change } from '@/rules/wire';
import { partOf } from '@/services/storage/parts';
import type { Table, Tables } from '@/services/storage/state';
import { recordKey } from './queue';

export function findEntity<K extends Kind>(
  tables: Tables,
  kind: K,
  id: string,
): Entity<K> | undefined {
  return (tables[kind] as Table<K>)[partOf(kind, id)]?.find((entity) => entity.id === id);
}

/**
 * Parts that nothing changed in keep their reference, which is how storage and selectors know to
 * skip them. That includes the server's echo of this device's own write. Of changes that the server
 * has `confirmed`, those that leave nothing to show leave a remnant.
 */
export function applyChanges(
  tables: Tables,
  changes: readonly Change[],
  { confirmed = false } = {},
): Tables {
  const copies: Partial<Record<Kind, (readonly Entity[])[]>> = {};
  function place(kind: Kind, id: string, entity: Entity | undefined): void {
    const original = tables[kind] as Table;
    const index = partOf(kind, id);
    const part = (copies[kind] ?? original)[index] ?? [];
    const at = part.findIndex((other) => other.id === id);
    const existing = at < 0 ? undefined : part[at];
    if (existing && entity ? isSameRecord(existing, entity) : existing === entity) return;
    const copy = part === original[index] ? [...part] : (part as Entity[]);
    if (existing) copy.splice(at, 1);
    if (entity) copy.push(entity);
    (copies[kind] ??= [...original])[index] = copy;
  }

  for (const change of changes) {
    const { kind, id, updatedAt, data } = change;
    const isKnown = KINDS.includes(kind);
    const entity = isKnown && data ? readEntity(kind, change, data) : undefined;
    if (isKnown) place(kind, id, entity);
    if (!confirmed) continue;
    const key = recordKey(change);
    place('remnant', key, entity ? undefined : { id: key, updatedAt, data });
  }
  return Object.keys(copies).length > 0 ? ({ ...tables, ...copies } as Tables) : tables;
}
