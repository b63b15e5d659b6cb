import { latestDayOnEarth } from '@/rules/days';
import { IDENTIFIER_RULE, isIdentifier } from '@/rules/fields';
import { LIMITS, SETTINGS_ID, STREAK_ID } from '@/rules/limits';
import { mergeWrite } from '@/rules/merge';
import type { Kind } from '@/rules/records';
import { checkRecord, WRITABLE_KINDS } from '@/rules/schemas';
import type { Rejection, Write } from '@/rules/wire';
import type { Database } from '../db/tables';
import { Ledger } from './ledger';

const ONLY_ID: Partial<Record<Kind, string>> = { settings: SETTINGS_ID, streak: STREAK_ID };
const MOST_RECORD_CHARACTERS = 32_768;

function envelopeProblem({ writeId, kind, id, updatedAt, data }: Write): string | undefined {
  if (!isIdentifier(writeId) || !isIdentifier(id)) {
    return `writeId and id ${IDENTIFIER_RULE}`;
  }
  if (!WRITABLE_KINDS.includes(kind)) return `kind must be one of ${WRITABLE_KINDS.join(', ')}.`;
  if (!Number.isSafeInteger(updatedAt) || updatedAt < 0)
    return 'updatedAt must be epoch milliseconds.';
  const onlyId = ONLY_ID[kind];
  if (onlyId !== undefined && (id !== onlyId || data === null)) {
    return `There is one ${kind} record, with the id "${onlyId}", and it cannot be deleted.`;
  }
  return undefined;
}

/** Applies one write, or says why not. */
function apply(ledger: Ledger, write: Write, now: number): string | undefined {
  const stored = ledger.get(write.kind, write.id);
  if (!stored && ledger.isFull) {
    return `An account holds at most ${LIMITS.recordsPerUser.toLocaleString('en-US')} records.`;
  }
  let data = null;
  // Whatever is sent for a deleted record changes nothing, so it need not be valid.
  if (write.data !== null && stored?.data !== null) {
    const isBankRow =
      write.kind === 'purchase' && ledger.get('purchase', write.id)?.data?.bankText != null;
    const checked = checkRecord(write.kind, write.data, {
      latestDay: latestDayOnEarth(now),
      isBankRow,
    });
    if ('problem' in checked) return checked.problem;
    data = checked.data;
  }
  const merged = mergeWrite(stored, { ...write, data }, now);
  if (write.kind !== 'streak' && JSON.stringify(merged.data).length > MOST_RECORD_CHARACTERS) {
    return 'That record is too large.';
  }
  ledger.put(merged);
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
): Promise<Rejection[]> {
  const rejected: Rejection[] = [];
  const writes = sent.filter((write) => {
    const reason = envelopeProblem(write);
    if (reason) rejected.push({ writeId: write.writeId, reason });
    return !reason;
  });
  if (writes.length === 0) return rejected;

  await Ledger.change(db, userId, now, async (ledger) => {
    const seen = await appliedBefore(ledger, writes);
    for (const kind of new Set(writes.map((write) => write.kind))) {
      await ledger.load(
        kind,
        writes.filter((write) => write.kind === kind).map(({ id }) => id),
      );
    }
    const applied: { user_id: string; write_id: string }[] = [];
    for (const write of writes) {
      if (seen.has(write.writeId)) continue;
      const reason = apply(ledger, write, now);
      if (reason) {
        rejected.push({ writeId: write.writeId, reason });
      } else {
        seen.add(write.writeId);
        applied.push({ user_id: userId, write_id: write.writeId });
      }
    }
    if (applied.length > 0) await ledger.db.insertInto('applied_writes').values(applied).execute();
  });
  return rejected;
}
