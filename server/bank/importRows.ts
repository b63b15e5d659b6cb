import { latestDayOnEarth } from '@/rules/days';
import { removedWith } from '@/rules/imports/fingerprints';
import { planImport } from '@/rules/imports/plan';
import type { BankRow, Origin } from '@/rules/imports/types';
import { LIMITS } from '@/rules/limits';
import { shorten } from '@/rules/text';
import { ApiError } from '../errors';
import type { Ledger } from '../sync/ledger';
import { changePurchases } from './changePurchases';
import { loadHoldings } from './holdings';
import { derivedId, duplicateKeyOf } from './ids';
import type { BankAccount, BankTransaction } from './provider';
import { RowMemory } from './rowMemory';

/** A row with the two names that it can be recognised by. */
interface LinkedRow extends BankRow {
  providerId: string;
  duplicateKey: string;
}

/** A bank that knows no time of purchase gives one of these for every row. */
const FILLER_TIMES = ['00:00', '12:00'];

function hasFillerTimes(transactions: readonly BankTransaction[]): boolean {
  const times = transactions.flatMap(({ time }) => time ?? []);
  return times.length > 2 && FILLER_TIMES.some((filler) => times.every((time) => time === filler));
}

function postedRows(
  accountId: string,
  { transactions, currency }: BankAccount,
  now: number,
): LinkedRow[] {
  const latestDay = latestDayOnEarth(now);
  const keepsTimes = !hasFillerTimes(transactions);
  const rows = new Map<string, LinkedRow>();
  for (const transaction of transactions) {
    const { id, kind, date, time, pending, merchant, category } = transaction;
    if ((kind !== 'purchase' && kind !== 'refund') || pending || date > latestDay) continue;
    const amountMinor =
      kind === 'refund' ? Math.abs(transaction.amountMinor) : transaction.amountMinor;
    if (amountMinor <= 0) continue;
    // The later of two rows with one id corrects the earlier, unless they cannot be the same charge.
    const bankText = shorten(merchant, LIMITS.bankText);
    const isIdTaken = (rows.get(`${kind} ${id}`)?.bankText ?? bankText) !== bankText;
    const providerId = isIdTaken ? `${kind} ${id} ${bankText}` : `${kind} ${id}`;
    const signed = { ...transaction, amountMinor: kind === 'refund' ? -amountMinor : amountMinor };
    rows.set(providerId, {
      providerId,
      duplicateKey: duplicateKeyOf(accountId, signed),
      kind,
      date,
      time: keepsTimes ? time : null,
      amountMinor,
      currency,
      bankText,
      bankCategory: category,
    });
  }
  return [...rows.values()];
}

function accountOrigin(accountId: string, demo: boolean, memory: RowMemory): Origin {
  // An unlinked account's purchases no longer name it.
  const own = memory.purchaseIds();
  return {
    id: accountId,
    fields: { accountId, demo: demo || undefined },
    isFinal: false,
    purchaseIdOf: (row: LinkedRow, attempt) =>
      attempt > 0
        ? derivedId(row.duplicateKey, row.providerId, attempt)
        : (memory.recall(row.duplicateKey, row)?.purchaseId ?? row.duplicateKey),
    mayHold: (purchase) =>
      purchase.accountId === accountId || own.has(purchase.id) || Boolean(purchase.statementId),
    timesApplied: (refunds: readonly LinkedRow[]) =>
      refunds.filter(({ earlier }) => earlier).length ||
      Number(refunds.some((row) => memory.recall(row.duplicateKey, row))),
  };
}

export async function importRows(
  ledger: Ledger,
  accountId: string,
  account: BankAccount,
  demo: boolean,
  now: number,
): Promise<void> {
  const rows = postedRows(accountId, account, now);
  if (rows.length === 0) return;
  const memory = await RowMemory.load(
    ledger,
    accountId,
    removedWith(await ledger.loadAll('statement')),
  );
  for (const row of rows) row.earlier = memory.recall(row.providerId, row);
  const origin = accountOrigin(accountId, demo, memory);
  const namedIds = rows.flatMap((row) => [
    ...(row.earlier ? [row.earlier.purchaseId] : []),
    origin.purchaseIdOf(row, 0),
    origin.purchaseIdOf(row, 1),
  ]);
  const plan = planImport(rows, origin, await loadHoldings(ledger, rows, namedIds));

  for (const [id, data] of plan.added) {
    const noRoom = await ledger.roomProblem('purchase');
    if (noRoom) throw new ApiError(413, 'too_large', noRoom);
    ledger.put({ kind: 'purchase', id, updatedAt: now, data });
  }
  changePurchases(ledger, plan.changed, now);
  for (const row of rows) {
    const purchaseId = plan.outcomes.get(row)?.purchaseId;
    if (!purchaseId) continue;
    memory.note(row.providerId, row, purchaseId);
    if (purchaseId !== row.duplicateKey) memory.note(row.duplicateKey, row, purchaseId);
  }
  await memory.save();
}
