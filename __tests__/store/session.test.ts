import { syncNow } from '@/store/actions/online';
import { addPurchase } from '@/store/actions/purchases';
import { beginSettings, changeSettings } from '@/store/actions/settings';
import { selectCurrency, selectStage } from '@/store/selectors/settings';
import { backUp } from '../harness/database';
import { COFFEE, settle, setUpWorld, type Phone } from '../harness/device';

const world = setUpWorld();

/** Starts a sync whose first answer is kept back. Gives the way to deliver it. */
async function holdAnswer(phone: Phone, instead?: Response): Promise<() => Promise<void>> {
  let deliver!: () => void;
  const hasArrived = new Promise<void>((arrive) => {
    phone.onAnswer = (response) => {
      phone.onAnswer = (next) => next;
      arrive();
      return new Promise((resolve) => (deliver = () => resolve(instead ?? response)));
    };
  });
  const syncing = phone.dispatch(syncNow());
  await hasArrived;
  return async () => {
    deliver();
    await syncing;
    await settle();
  };
}

it('keeps the queue after a 401, hidden from a second user, until its own returns', async () => {
  const phone = await world.signedIn();
  const { token } = JSON.parse(phone.disk.values.get('coach.session')!);
  await world.server.call(token, 'POST', '/auth/logout');
  const id = phone.dispatch(addPurchase(COFFEE));
  await phone.sync();
  expect(phone.keeper.getState()).toEqual({ phase: 'signedOut', reason: 'expired' });

  await phone.signIn(`other-${world.email}`);
  expect([phone.purchases, await world.stored(phone)]).toEqual([[], []]);
  await phone.keeper.signOut();
  await phone.signIn(world.email);
  expect(await world.stored(phone)).toMatchObject([{ id }]);
});

it('refills a restored server from a session that is newer than the backup', async () => {
  await world.server.signIn(world.email);
  const restore = await backUp(world.server);
  const phone = await world.signedIn();
  const id = phone.dispatch(addPurchase(COFFEE));
  await phone.sync();
  await restore();
  await phone.sync();
  expect(phone.keeper.getState()).toEqual({ phase: 'signedOut', reason: 'expired' });
  await phone.signIn(world.email);
  expect(await world.stored(phone)).toMatchObject([{ id }]);
});

it('clears the device on signing out, unless writes are unsent', async () => {
  const phone = await world.signedIn();
  const id = phone.dispatch(addPurchase(COFFEE));
  await phone.keeper.signOut();
  await phone.signIn(world.email);
  expect(await world.stored(phone)).toMatchObject([{ id }]);
  await phone.keeper.signOut();
  expect([phone.keeper.getState().phase, phone.disk.values.size]).toEqual(['signedOut', 0]);
});

it('deletes an account only with the server, then wipes every device', async () => {
  const [a, b] = [await world.signedIn(), await world.signedIn()];
  for (const phone of [a, b]) phone.dispatch(addPurchase(COFFEE));
  a.network = 'offline';
  await expect(a.keeper.deleteAccount()).rejects.toMatchObject({ code: 'offline' });
  expect(a.purchases).toHaveLength(1);
  a.network = 'online';
  await a.keeper.deleteAccount();
  await b.sync();
  for (const { keeper, disk } of [a, b]) {
    expect([keeper.getState(), disk.values.size]).toEqual([
      { phase: 'signedOut', reason: 'deleted' },
      0,
    ]);
  }
  await b.signIn(world.email);
  expect(b.purchases).toEqual([]);
});

it.each(['signOut', 'deleteAccount'] as const)('drops a pull that ends after %s', async (end) => {
  const [a, b] = [await world.signedIn(), await world.signedIn()];
  b.dispatch(addPurchase(COFFEE));
  await b.sync();
  const deliver = await holdAnswer(a);
  await a.keeper[end]();
  await deliver();
  expect(a.disk.values.size).toBe(0);
});

it('does not let a late 401 end the next session', async () => {
  const phone = await world.signedIn();
  const deliver = await holdAnswer(
    phone,
    Response.json({ error: 'account_deleted' }, { status: 401 }),
  );
  await phone.keeper.signOut();
  await phone.signIn(`other-${world.email}`);
  await deliver();
  expect(phone.session.email).toBe(`other-${world.email}`);
});

it('resumes onboarding, and never shows it to a returning user', async () => {
  const a = await world.signedIn();
  a.dispatch(beginSettings({ currency: 'EUR', focusCategories: ['dining'] }));
  await a.restart();
  expect(selectStage(a.state)).toBe('onboarding');
  a.dispatch(changeSettings({ onboarded: true }));
  await a.sync();

  const b = world.device();
  await b.keeper.api.requestCode(world.email);
  await b.keeper.signIn(world.email, world.server.codeFor(world.email));
  expect(selectStage(b.state)).toBe('firstSync');
  await b.sync();
  expect([selectStage(b.state), selectCurrency(b.state)]).toEqual(['app', 'EUR']);
});
