import { latestDayOnEarth } from './days';
import { RECORDS, type DataByKind, type Kind } from './records';
import type { Change, Edit } from './wire';

/** Stands for every field that has no stamp of its own. */
const REST = '*';

/** A record with the time at which each field was last written. */
export interface Version<K extends Kind = Kind> extends Change<K> {
  /** Absent when every field is as old as the record. */
  stamps?: Record<string, number>;
}

/** An edit must beat the version it was made on, even on a device whose clock is slow. */
export function stampAfter(edited: { updatedAt: number } | undefined, now: number): number {
  return Math.max(now, (edited?.updatedAt ?? 0) + 1);
}

/** A later release's field is kept, unless its name could be taken for something else. */
function canNameField(name: string): boolean {
  return /^(?!(?:id|updatedAt|userId|foreign)$)[a-z]\w{0,63}$/i.test(name) && !(name in {});
}

function withTheirGroups(kind: Kind, changed: readonly string[]): string[] {
  const { fields } = RECORDS[kind];
  const names = new Set(changed.filter(canNameField));
  const groups = new Set(changed.map((name) => fields.get(name)?.group));
  for (const { name, group } of fields.values()) if (group && groups.has(group)) names.add(name);
  return [...names];
}

/** The fields that an edit would set: those it names, or all if it names none or is the first. */
export function claimedFields(stored: object | undefined, { kind, data, changed }: Edit): string[] {
  const { fields } = RECORDS[kind];
  const names =
    stored && changed
      ? withTheirGroups(kind, changed)
      : new Set([...fields.keys(), ...Object.keys({ ...stored, ...data }).filter(canNameField)]);
  return [...names].filter((name) => {
    const setBy = fields.get(name)?.setBy;
    if (setBy === 'server') return false;
    return !setBy || !stored || (setBy === 'import' && changed !== undefined);
  });
}

function compacted(stamps: Record<string, number>, updatedAt: number): Version['stamps'] {
  const rest = stamps[REST] ?? 0;
  const own = Object.entries(stamps).filter(([, stamp]) => stamp !== rest);
  if (own.length === 0 && rest === updatedAt) return undefined;
  return { [REST]: rest, ...Object.fromEntries(own) };
}

/**
 * The version to keep when an edit meets what is stored. Each field goes to the last edit that
 * claimed it, a tie goes to the later arrival, and a delete is final whatever its stamp.
 */
export function mergeWrite<K extends Kind>(
  stored: Version<K> | undefined,
  edit: Edit<K>,
  now: number,
): Version<K> {
  if (stored?.data === null) return stored;
  const { kind, id, changed } = edit;
  const storedAt = stored?.updatedAt ?? 0;
  // A stamp from the future would beat every honest edit until that day came.
  const sentAt = Math.min(edit.updatedAt, Math.max(now, storedAt));
  const updatedAt = Math.max(sentAt, storedAt);
  if (edit.data === null) return { kind, id, updatedAt, data: null };

  const declared = RECORDS[kind];
  const stamps: Record<string, number> = { [REST]: storedAt, ...stored?.stamps };
  const stampOf = (name: string): number => stamps[name] ?? stamps[REST] ?? 0;
  const data: Record<string, unknown> = { ...stored?.data };
  for (const name of claimedFields(stored?.data, edit)) {
    const sent: unknown = Reflect.get(edit.data, name);
    const field = declared.fields.get(name);
    if (field?.grows) data[name] = field.grows(data[name], sent, latestDayOnEarth(now));
    else if (sentAt >= stampOf(name)) data[name] = sent;
  }
  for (const name of changed ? withTheirGroups(kind, changed) : Object.keys(stamps)) {
    stamps[name] = Math.max(stampOf(name), sentAt);
  }
  const settled = (declared.settle?.(data) ?? data) as DataByKind[K];
  return { kind, id, updatedAt, data: settled, stamps: compacted(stamps, updatedAt) };
}
