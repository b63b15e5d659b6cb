import { latestDayOnEarth } from '@/rules/days';
import { IDENTIFIER_RULE, isIdentifier } from '@/rules/fields';
import { claimedFields, mergeWrite, type Version } from '@/rules/merge';
import { RECORDS, WRITABLE_KINDS } from '@/rules/records';
import { fieldProblem, sizeProblem } from '@/rules/records/check';
import type { PushAnswer, Rejection, Write } from '@/rules/wire';
import type { Database, Tables } from '../db/tables';
import { Ledger } from './ledger';

const MOST_CHANGED = 100;

function isListOfNames(names: unknown): boolean {
  return Array.isArray(names) && names.length <= MOST_CHANGED && names.every(isIdentifier);
}

function envelopeProblem({
  writeId,
  kind,
  id,
  updatedAt,
  data,
  changed,
}: Write): string | undefined {
  if (!isIdentifier(writeId) || !isIdentifier(id)) {
    return `writeId and id ${IDENTIFIER_RULE}`;
  }
  if (!WRITABLE_KINDS.includes(kind)) return `kind must be one of ${WRITABLE_KINDS.join(', ')}.`;
  if (!Number.isSafeInteger(updatedAt) || updatedAt < 0)
    return 'updatedAt must be epoch milliseconds.';
  if (changed !== undefined && !isListOfNames(changed)) return 'changed must be a list of fields.';
  const { onlyId } = RECORDS[kind];
  if (onlyId !== undefined && (id !== onlyId || data === null)) {
    return `There is one ${kind} record, with the id "${onlyId}", and it cannot be deleted.`;
  }
  return data === null ? undefined : sizeProblem(kind, data);
}

/** The version that a write leads to, or what is wrong with the fields that it claims. */
function checkedMerge(stored: Version | undefined, write: Write, now: number): Version | string {
  const { kind, data } = write;
  // Whatever is sent for a deleted record changes nothing, so it need not be valid.
  if (data === null || stored?.data === null) return mergeWrite(stored, write, now);
  const context = { latestDay: latestDayOnEarth(now) };
  const claimed = claimedFields(stored?.data, write);
  const ifItWon: Record<string, unknown> = { ...stored?.data };
  for (const name of claimed) ifItWon[name] = Reflect.get(data, name);
  const problem = fieldProblem(kind, ifItWon, claimed, context);
  if (problem) return problem;

  const merged = mergeWrite(stored, write, now);
  if (!stored) return merged;
  // Writes that are each within the limits could add up past them.
  const grown = claimed.filter((name) => RECORDS[kind].fields.get(name)?.grows);
  return (
    fieldProblem(kind, merged.data ?? {}, grown, context) ??
    sizeProblem(kind, { ...merged.data, '': merged.stamps }) ??
    merged
  );
}

/** Applies one write, or says why not. */
async function apply(ledger: Ledger, write: Write, now: number): Promise<string | undefined> {
  const stored = ledger.get(write.kind, write.id);
  const noRoom = stored ? undefined : await ledger.roomProblem(write.kind);
  const outcome = noRoom ?? checkedMerge(stored, write, now);
  if (typeof outcome === 'string') return outcome;
  ledger.put(outcome);
  return undefined;
}

async function appliedBefore({ db, userId }: Ledger, writes: Write[]): Promise<Set<string>> {
  const rows = await db
    .selectFrom('applied_writes')
    .select('write_id')
    .where('user_id', '=', userId)
    .where(
      'write_id',
      'in',
      writes.map(({ writeId }) => writeId),
    )
    .execute();
  return new Set(rows.map(({ write_id }) => write_id));
}

/** Applies writes in order, in one transaction. A bad one is reported and holds up no other. */
export async function pushWrites(
  db: Database,
  userId: string,
  sent: Write[],
  now: number,
): Promise<PushAnswer> {
  const rejected: Rejection[] = [];
  const writes = sent.filter((write) => {
    const reason = envelopeProblem(write);
    if (reason) rejected.push({ writeId: write.writeId, reason });
    return !reason;
  });
  if (writes.length === 0) return { rejected };

  return Ledger.change(db, userId, now, async (ledger) => {
    const seen = await appliedBefore(ledger, writes);
    for (const kind of new Set(writes.map((write) => write.kind))) {
      await ledger.load(
        kind,
        writes.filter((write) => write.kind === kind).map(({ id }) => id),
      );
    }
    const applied: Tables['applied_writes'][] = [];
    for (const write of writes) {
      if (seen.has(write.writeId)) continue;
      const reason = await apply(ledger, write, now);
      if (reason) {
        rejected.push({ writeId: write.writeId, reason });
      } else {
        seen.add(write.writeId);
        applied.push({ user_id: userId, write_id: write.writeId, write_count: ledger.writeCount });
      }
    }
    if (applied.length > 0) await ledger.db.insertInto('applied_writes').values(applied).execute();
    return { rejected, receipt: ledger.position?.toString() };
  });
}
