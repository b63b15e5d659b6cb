import { HOUR_MS } from '@/rules/days';
import { refreshStaleAccounts } from '@/store/accountKeeper';
import {
  linkInstitution,
  refreshAccounts,
  removeDemoData,
  unlinkAccounts,
} from '@/store/actions/online';
import { addPurchase, ratePurchase, tagRegret } from '@/store/actions/purchases';
import { removeImport } from '@/store/actions/removeImport';
import { countRows } from '@/store/actions/twins';
import { selectUncountedRepeats } from '@/store/selectors/imports';
import { selectLinkedAccounts } from '@/store/selectors/purchases';
import { selectToRateCount } from '@/store/selectors/review';
import { selectSubscriptions } from '@/store/selectors/subscriptions';
import { account, csv, importFile, row, setUpBankFile, spent } from '../harness/bank';
import { COFFEE, setUpWorld, type Phone } from '../harness/device';
import { startServer } from '../harness/server';

const { file, setBank, setRows } = setUpBankFile();
const world = setUpWorld((now) => startServer({ now, env: { BANK_FILE: file } }));

const REGRET = { rating: 'regret', mood: 'bored', trigger: 'sale' } as const;
const accountIds = ({ state }: Phone) => selectLinkedAccounts(state).map(({ id }) => id);
const refresh = (phone: Phone) => phone.dispatch(refreshAccounts(accountIds(phone)));
const unlink = (phone: Phone) => phone.dispatch(unlinkAccounts(accountIds(phone)));

async function linked(...rows: object[]): Promise<Phone> {
  setRows(...rows);
  const phone = await world.signedIn();
  await phone.dispatch(linkInstitution('demo'));
  return phone;
}

function regret(phone: Phone, { id } = phone.purchases[0]!) {
  phone.dispatch(ratePurchase(id, 'regret'));
  phone.dispatch(tagRegret(id, { mood: 'bored', trigger: 'sale' }));
}

describe('bank rows', () => {
  it('two equal fares are one purchase until both are counted', async () => {
    const phone = await linked(row('t1', 'METRO', 290), row('t2', 'METRO', 290));
    await refresh(phone);
    await refresh(phone);
    expect(phone.purchases).toMatchObject([{ amountMinor: 290 }]);
    const { id } = phone.purchases[0]!;
    expect(selectUncountedRepeats(phone.state, id)?.repeats).toBe(2);
    phone.dispatch(countRows(id, 2));
    await refresh(phone);
    await refresh(phone);
    expect(phone.purchases).toMatchObject([{ amountMinor: 580 }]);
    expect(selectUncountedRepeats(phone.state, id)).toBeUndefined();
  });

  it.each([
    ['with a new id and text', '12.03 CORNER SHOP', row('t9', 'CORNER SHOP', 2000)],
    ['under its id with a new amount', 'BISTRO', row('t1', 'BISTRO', 2400)],
  ])('a regret survives its row coming again %s', async (_how, text, again) => {
    const phone = await linked(row('t1', text, 2000));
    regret(phone);
    setRows(again);
    await refresh(phone);
    expect(phone.purchases).toMatchObject([{ ...REGRET, amountMinor: again.amountMinor }]);
    expect(phone.purchases[0]!.repeats).toBeUndefined();
  });

  it.each(['t1', 't2'])('a pending row counts once it posts, as %s', async (id) => {
    const phone = await linked(row('t1', 'BISTRO', 2000, { date: '2026-03-06', pending: true }));
    expect(phone.purchases).toEqual([]);
    setRows(row(id, 'BISTRO', 2400, { date: '2026-03-09' }));
    await refresh(phone);
    expect(phone.purchases).toMatchObject([{ amountMinor: 2400 }]);
  });

  it('a typed regret and its bank row are one, also once the bank corrects it', async () => {
    const phone = await linked();
    const typed = { merchant: 'Netflix', amountMinor: 1549, date: '2026-03-07' };
    phone.dispatch(addPurchase({ ...COFFEE, ...typed }));
    regret(phone);
    await phone.sync();
    for (const amountMinor of [1549, 1799]) {
      setRows(row('t1', 'NETFLIX.COM', amountMinor, { date: '2026-03-09' }));
      await refresh(phone);
      expect(phone.purchases).toMatchObject([{ ...typed, ...REGRET, amountMinor }]);
      expect(selectToRateCount(phone.state)).toBe(0);
    }
    const { token } = JSON.parse(phone.disk.values.get('coach.session')!);
    const exported = await world.server.call(token, 'GET', '/me/export');
    expect(exported.body.purchases).toMatchObject([{ ...REGRET, amount: 17.99 }]);
  });

  it.each([
    ['refreshed', refresh],
    ['unlinked', unlink],
  ])('a rating made offline survives the account being %s', async (_how, act) => {
    const phone = await linked(row('t1', 'BISTRO', 2000));
    const other = await world.signedIn();
    phone.network = 'offline';
    regret(phone);
    world.now += HOUR_MS;
    setRows(row('t1', 'BISTRO', 2400));
    await act(other);
    phone.network = 'online';
    await phone.sync();
    expect(await world.stored(phone)).toMatchObject([
      { ...REGRET, accountId: accountIds(other)[0] ?? null },
    ]);
    await phone.dispatch(linkInstitution('demo'));
    expect(phone.purchases).toMatchObject([{ ...REGRET, amountMinor: 2400 }]);
  });

  it('a card purchase counts once, and its repayment and savings not at all', async () => {
    const savings = ['01', '02', '03'].map((month) =>
      row(month, 'SAVINGS', 5000, { kind: 'transfer', date: `2026-${month}-01` }),
    );
    const repayment = row('t2', 'CARD REPAYMENT', 10_000, { kind: 'transfer' });
    const pay = row('t3', 'PAYROLL', 300_000, { kind: 'income' });
    setBank({
      accounts: [
        account('card', 'credit', [row('t1', 'SHOES', 10_000)]),
        account('main', 'checking', [repayment, pay, ...savings]),
      ],
    });
    const phone = await world.signedIn();
    await phone.dispatch(linkInstitution('demo'));
    expect([selectToRateCount(phone.state), spent(phone)]).toEqual([1, 10_000]);
    expect(selectSubscriptions(phone.state)).toEqual([]);
  });
});

describe('a statement of a linked account', () => {
  const STATEMENT = csv('2026-03-02,SQ *CORNER SHOP,-12.50');

  it('adds nothing that the link brought', async () => {
    const phone = await linked(row('t1', 'CORNER SHOP', 1250));
    expect((await importFile(phone, STATEMENT)).fates).toEqual({ known: 1 });
    expect(phone.purchases).toHaveLength(1);
  });

  it('is not doubled by a later link, which brings the row once the import is removed', async () => {
    const phone = await linked();
    const { id } = await importFile(phone, STATEMENT);
    regret(phone);
    await phone.sync();
    setRows(row('t1', 'CORNER SHOP', 1250));
    await refresh(phone);
    expect(phone.purchases).toMatchObject([REGRET]);
    await phone.dispatch(removeImport(id));
    await phone.sync();
    await refresh(phone);
    expect(phone.purchases).toMatchObject([{ accountId: accountIds(phone)[0] }]);
  });

  it('is not doubled by a link made before it has synced', async () => {
    setRows(row('t1', 'CORNER SHOP', 1250));
    const phone = await world.signedIn();
    await importFile(phone, STATEMENT);
    await phone.dispatch(linkInstitution('demo'));
    expect(phone.purchases).toHaveLength(1);
  });
});

it('leaves a typed purchase its rating, and no demo refund, when demo data is removed', async () => {
  const refund = row('r1', 'CORNER COFFEE', 380, { kind: 'refund', date: '2026-03-04' });
  const phone = await linked(row('t1', 'CORNER COFFEE', 380), refund);
  regret(phone);
  phone.dispatch(addPurchase(COFFEE));
  await phone.sync();
  expect(spent(phone)).toBe(0);
  await phone.dispatch(removeDemoData());
  expect(phone.records).toMatchObject([{ ...COFFEE, ...REGRET }]);
  expect(spent(phone)).toBe(380);
});

it('finishes a link that was cut off, with nothing doubled', async () => {
  setRows(row('t1', 'BISTRO', 2000), row('t2', 'HATS', 900));
  const phone = await world.signedIn();
  const link = () => phone.dispatch(linkInstitution('demo'));
  phone.network = 'losesAnswers';
  await expect(link()).rejects.toMatchObject({ isOffline: true });
  phone.network = 'online';
  phone.onAnswer = (response, { body }) => {
    if (String(body).includes('institutionId')) phone.network = 'offline';
    return response;
  };
  await expect(link()).rejects.toMatchObject({ isOffline: true });
  phone.onAnswer = (response) => response;
  phone.network = 'repeatsRequests';
  await link();
  expect([accountIds(phone).length, phone.purchases.length, spent(phone)]).toEqual([1, 2, 2900]);
});

describe('refreshing by itself', () => {
  const rows = [1, 2, 3].map((number) => row(`t${number}`, 'BISTRO', number * 100));
  async function comeBack(phone: Phone, afterHours: number, delivered: number) {
    world.now += afterHours * HOUR_MS;
    setRows(...rows.slice(0, delivered));
    await phone.dispatch(refreshStaleAccounts());
    return phone.purchases.length;
  }

  it('happens at most every 6 hours, across restarts and devices', async () => {
    const phone = await linked(rows[0]!);
    const other = await world.signedIn();
    expect(await comeBack(phone, 5.9, 2)).toBe(1);
    expect(await comeBack(phone, 0.1, 2)).toBe(2);
    await phone.restart();
    expect(await comeBack(phone, 1, 3)).toBe(2);
    expect(await comeBack(other, 0, 3)).toBe(2);
    expect(await comeBack(other, 5, 3)).toBe(3);
  });

  it('is not put off by an attempt made offline', async () => {
    const phone = await linked(rows[0]!);
    phone.network = 'offline';
    expect(await comeBack(phone, 7, 2)).toBe(1);
    phone.network = 'online';
    expect(await comeBack(phone, 0, 2)).toBe(2);
  });

  it('notices that access has expired', async () => {
    const phone = await linked(rows[0]!);
    setBank({ needsReauth: true });
    world.now += 6 * HOUR_MS;
    await phone.dispatch(refreshStaleAccounts());
    expect(selectLinkedAccounts(phone.state)).toMatchObject([{ status: 'needs_reauth' }]);
  });
});
