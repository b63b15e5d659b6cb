import { WRITABLE_KINDS, type Entity, type WritableKind } from '@/rules/records';
import { dataOf, isSameRecord } from '@/rules/records/entity';
import type { Change } from '@/rules/wire';
import type { Table, Tables } from '@/services/storage/state';
import { recordKey } from './queue';

function everythingHeld(tables: Tables): Change[] {
  const shown = WRITABLE_KINDS.flatMap((kind) =>
    (tables[kind] as Table).flat().map((entity: Entity) => ({
      kind,
      id: entity.id,
      updatedAt: entity.updatedAt,
      data: dataOf(entity),
    })),
  );
  const remnants = tables.remnant.flat().map(({ id: key, updatedAt, data = null }) => {
    const [kind, id] = key.split('/');
    return { kind, id, updatedAt, data } as Change;
  });
  return [...shown, ...remnants];
}

/**
 * What to send a server that has lost confirmed writes. No stamp is later than `lostUpTo`, when
 * this device last heard from it, so that what others have written since still wins.
 */
export function lostRecords(
  tables: Tables,
  onServer: readonly Change[],
  lostUpTo: number,
): Change<WritableKind>[] {
  const kept = new Map(onServer.map((change) => [recordKey(change), change.data]));
  return everythingHeld(tables)
    .filter((held): held is Change<WritableKind> => {
      const data = kept.get(recordKey(held));
      if (data === null || held.kind === 'account') return false;
      return !data || !held.data || !isSameRecord(data, held.data);
    })
    .map((held) => ({ ...held, updatedAt: Math.min(held.updatedAt, lostUpTo) }));
}
