import { stampAfter } from '@/rules/merge';
import type { Account, AccountData } from '@/rules/records';
import { dataOf, toEntity } from '@/rules/records/entity';
import { digest } from '../digest';
import { ApiError } from '../errors';
import type { Services } from '../services';
import { Ledger, readAll } from '../sync/ledger';
import { DERIVED_ID_LENGTH, importRows } from './importRows';
import type { BankAccount, Delivery } from './provider';

/**
 * Derived, so that linking again finds the same account and the same purchases. An account that
 * was removed with its purchases starts afresh under the next id, since deletes are final.
 */
async function accountIdOf(
  ledger: Ledger,
  { institution }: Delivery,
  account: BankAccount,
): Promise<string> {
  for (let removals = 0; ; removals++) {
    const id = digest(ledger.userId, institution.id, account.id, removals).slice(
      0,
      DERIVED_ID_LENGTH,
    );
    await ledger.load('account', [id]);
    if (ledger.get('account', id)?.data !== null) return id;
  }
}

function putAccount(ledger: Ledger, id: string, data: AccountData, now: number): Account {
  const change = {
    kind: 'account',
    id,
    updatedAt: stampAfter(ledger.get('account', id), now),
    data,
  } as const;
  ledger.put(change);
  return toEntity<'account'>(change, data);
}

async function takeDelivery(
  ledger: Ledger,
  delivery: Delivery,
  account: BankAccount,
  now: number,
): Promise<Account> {
  const id = await accountIdOf(ledger, delivery, account);
  const { institution } = delivery;
  const earlier = ledger.get('account', id)?.data;
  const lastSyncedAt = new Date(now).toISOString();
  await importRows(ledger, id, account, institution.demo, now);
  const data: AccountData = {
    institutionId: institution.id,
    institutionName: institution.name,
    accountName: account.name,
    type: account.type,
    balanceMinor: account.balanceMinor,
    currency: account.currency,
    status: 'active',
    lastSyncedAt,
    reconnectedAt: earlier?.status === 'needs_reauth' ? lastSyncedAt : earlier?.reconnectedAt,
    demo: institution.demo,
  };
  return putAccount(ledger, id, data, now);
}

function linkedAccount(accounts: Account[], accountId: string): Account {
  const account = accounts.find(({ id, status }) => id === accountId && status !== 'unlinked');
  if (!account) throw new ApiError(404, 'unknown_account', 'That account is not linked.');
  return account;
}

export async function linkInstitution(
  { db, bank, now }: Services,
  userId: string,
  institutionId: string,
): Promise<Account[]> {
  const delivery = await bank.link(institutionId, now());
  return Ledger.change(db, userId, now(), async (ledger) => {
    const accounts: Account[] = [];
    for (const account of delivery.accounts) {
      accounts.push(await takeDelivery(ledger, delivery, account, now()));
    }
    return accounts;
  });
}

export async function refreshAccount(
  { db, bank, now }: Services,
  userId: string,
  accountId: string,
): Promise<Account> {
  const { institutionId, reconnectedAt } = linkedAccount(
    await readAll(db, userId, 'account'),
    accountId,
  );
  const delivery = await bank.refresh(
    { institutionId, wasReconnected: Boolean(reconnectedAt) },
    now(),
  );
  return Ledger.change(db, userId, now(), async (ledger) => {
    // Looked up again, since it may have been unlinked while the bank was answering.
    const account = linkedAccount(await ledger.loadAll('account'), accountId);
    if (delivery === 'needs_reauth') {
      return putAccount(
        ledger,
        accountId,
        { ...dataOf<'account'>(account), status: 'needs_reauth' },
        now(),
      );
    }
    for (const delivered of delivery.accounts) {
      if ((await accountIdOf(ledger, delivery, delivered)) === accountId) {
        return takeDelivery(ledger, delivery, delivered, now());
      }
    }
    throw new ApiError(404, 'unknown_account', 'The bank no longer lists this account.');
  });
}

/** The stamps stay, so a rating made offline before the unlinking still wins. */
function detach(ledger: Ledger, purchaseId: string): void {
  const stored = ledger.get('purchase', purchaseId);
  if (stored?.data) ledger.put({ ...stored, data: { ...stored.data, accountId: null } });
}

export function unlinkAccount(
  { db, now }: Services,
  userId: string,
  accountId: string,
): Promise<void> {
  return Ledger.change(db, userId, now(), async (ledger) => {
    const account = dataOf<'account'>(linkedAccount(await ledger.loadAll('account'), accountId));
    putAccount(ledger, accountId, { ...account, status: 'unlinked', balanceMinor: 0 }, now());
    for (const purchase of await ledger.loadAll('purchase')) {
      if (purchase.accountId === accountId) detach(ledger, purchase.id);
    }
  });
}

export function removeDemoData({ db, now }: Services, userId: string): Promise<void> {
  return Ledger.change(db, userId, now(), async (ledger) => {
    for (const kind of ['account', 'purchase'] as const) {
      for (const record of await ledger.loadAll(kind)) {
        if (!record.demo) continue;
        ledger.put({ kind, id: record.id, updatedAt: stampAfter(record, now()), data: null });
      }
    }
  });
}
