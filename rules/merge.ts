import type { DataByKind, Entity, Kind, PurchaseData } from '@/rules/records';
import type { Change } from '@/rules/wire';
import type { Day } from '@/types/values';
import { latestDayOnEarth } from './days';

/** An edit must beat the version it was made on, even on a device whose clock is slow. */
export function stampAfter(edited: { updatedAt: number } | undefined, now: number): number {
  return Math.max(now, (edited?.updatedAt ?? 0) + 1);
}

export function toEntity<K extends Kind>(
  { id, updatedAt }: Pick<Change, 'id' | 'updatedAt'>,
  data: DataByKind[K],
): Entity<K> {
  return { ...data, id, updatedAt };
}

export function dataOf<K extends Kind>(entity: Entity<K>): DataByKind[K] {
  const { id, updatedAt, ...data } = entity;
  return data as unknown as DataByKind[K];
}

function unionOfDays(a: Day[] = [], b: Day[], latestDay: Day): Day[] {
  return [...new Set([...a, ...b])].filter((day) => day <= latestDay).sort();
}

/** A device can change what the user said about a purchase, but not where it came from. */
function withServerFields(winner: PurchaseData, stored: PurchaseData | undefined): PurchaseData {
  const { source = winner.source, accountId = null, bankText, repeats, demo } = stored ?? {};
  const purchase = { ...winner, source, accountId, bankText, repeats, demo };
  if (purchase.rating === 'regret') return purchase;
  return { ...purchase, mood: purchase.mood && null, trigger: purchase.trigger && null };
}

type Combiner<Data> = (winner: Data, stored: Data | undefined, sent: Data, latestDay: Day) => Data;

/** What outlives last-write-wins: the things that only grow, and the server's own fields. */
const COMBINERS: { [K in Kind]?: Combiner<DataByKind[K]> } = {
  purchase: withServerFields,
  streak: (_winner, stored, sent, latestDay) => ({
    activeDays: unionOfDays(stored?.activeDays, sent.activeDays, latestDay),
  }),
  challenge: (winner, stored, sent, latestDay) => ({
    ...winner,
    dailyChecks: unionOfDays(stored?.dailyChecks, sent.dailyChecks, latestDay),
  }),
  lessonProgress: (winner, stored, sent) => ({
    ...winner,
    completedAt: stored?.completedAt ?? sent.completedAt,
  }),
};

/**
 * The version to keep when a write meets what is stored. The last write wins, a tie goes to the
 * later arrival, and a delete is final whatever its stamp.
 */
export function mergeWrite<K extends Kind>(
  stored: Change<K> | undefined,
  write: Change<K>,
  now: number,
): Change<K> {
  if (stored?.data === null) return stored;
  const { kind, id } = write;
  const storedAt = stored?.updatedAt ?? 0;
  // A stamp from the future would beat every honest edit until that day came.
  const sentAt = Math.min(write.updatedAt, Math.max(now, storedAt));
  const updatedAt = Math.max(sentAt, storedAt);
  if (write.data === null) return { kind, id, updatedAt, data: null };

  const winner = stored && storedAt > sentAt ? stored.data : write.data;
  const combine = COMBINERS[kind] as Combiner<DataByKind[K]> | undefined;
  const data = combine?.(winner, stored?.data, write.data, latestDayOnEarth(now)) ?? winner;
  return { kind, id, updatedAt, data };
}
