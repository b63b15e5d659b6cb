import { stampAfter } from '@/rules/merge';
import type { Account, AccountData } from '@/rules/records';
import { dataOf, toEntity } from '@/rules/records/entity';
import { ApiError } from '../errors';
import type { Services } from '../services';
import { Ledger, readAll } from '../sync/ledger';
import { changePurchases } from './changePurchases';
import { derivedId } from './ids';
import { importRows } from './importRows';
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
    const id = derivedId(ledger.userId, institution.id, account.id, removals);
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

function changeAccount(
  ledger: Ledger,
  account: Account,
  fields: Partial<AccountData>,
  now: number,
): Account {
  return putAccount(ledger, account.id, { ...dataOf<'account'>(account), ...fields }, now);
}

async function takeAccount(
  ledger: Ledger,
  id: string,
  { institution }: Delivery,
  account: BankAccount,
  isNewlyOpened: boolean,
  now: number,
): Promise<Account> {
  const earlier = ledger.get('account', id)?.data;
  const noRoom = earlier ? undefined : await ledger.roomProblem('account');
  if (noRoom) throw new ApiError(413, 'too_large', noRoom);
  const lastSyncedAt = new Date(now).toISOString();
  await importRows(ledger, id, account, institution.demo, now);
  const data: AccountData = {
    ...earlier,
    institutionId: institution.id,
    institutionName: institution.name,
    accountName: account.name,
    type: account.type,
    balanceMinor: account.balanceMinor,
    currency: account.currency,
    status: 'active',
    lastSyncedAt,
    demo: institution.demo,
    closedAt: undefined,
    ...(earlier?.status === 'needs_reauth' && { reconnectedAt: lastSyncedAt }),
    ...(isNewlyOpened && { openedAt: lastSyncedAt }),
  };
  return putAccount(ledger, id, data, now);
}

/**
 * Takes all of a bank's accounts, or the one to refresh and any that are new. Those that it no
 * longer lists are marked closed, and come last.
 */
async function takeDelivery(
  ledger: Ledger,
  delivery: Delivery,
  now: number,
  refreshedId?: string,
): Promise<Account[]> {
  const taken: Account[] = [];
  const listed = new Set<string>();
  for (const account of delivery.accounts) {
    const id = await accountIdOf(ledger, delivery, account);
    listed.add(id);
    const isNewlyOpened = refreshedId !== undefined && !ledger.get('account', id);
    if (isNewlyOpened || id === (refreshedId ?? id)) {
      taken.push(await takeAccount(ledger, id, delivery, account, isNewlyOpened, now));
    }
  }
  const lastSyncedAt = new Date(now).toISOString();
  for (const account of await ledger.loadAll('account')) {
    const { id, institutionId, status } = account;
    if (institutionId !== delivery.institution.id || status === 'unlinked' || listed.has(id))
      continue;
    const closedAt = account.closedAt ?? lastSyncedAt;
    taken.push(
      changeAccount(
        ledger,
        account,
        { status: 'active', balanceMinor: 0, closedAt, lastSyncedAt },
        now,
      ),
    );
  }
  return taken;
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
  return Ledger.change(db, userId, now(), (ledger) => takeDelivery(ledger, delivery, now()));
}

/** Gives that account first, then any that the bank opened or closed. */
export async function refreshAccount(
  { db, bank, now }: Services,
  userId: string,
  accountId: string,
): Promise<Account[]> {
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
      return [changeAccount(ledger, account, { status: 'needs_reauth' }, now())];
    }
    const accounts = await takeDelivery(ledger, delivery, now(), accountId);
    return accounts.sort((a, b) => Number(b.id === accountId) - Number(a.id === accountId));
  });
}

export function unlinkAccount(
  { db, now }: Services,
  userId: string,
  accountId: string,
): Promise<void> {
  return Ledger.change(db, userId, now(), async (ledger) => {
    const account = linkedAccount(await ledger.loadAll('account'), accountId);
    changeAccount(ledger, account, { status: 'unlinked', balanceMinor: 0 }, now());
    const own = (await ledger.loadAll('purchase')).filter((each) => each.accountId === accountId);
    changePurchases(ledger, new Map(own.map(({ id }) => [id, { accountId: null }])), now());
  });
}
