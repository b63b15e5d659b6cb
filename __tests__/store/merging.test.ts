import { CHALLENGE_TEMPLATES } from '@/data/challenges';
import type { PullAnswer } from '@/rules/wire';
import { abandonChallenge, checkIn, startChallenge } from '@/store/actions/challenges';
import { addPurchase, editPurchase, ratePurchase } from '@/store/actions/purchases';
import { beginSettings, changeSettings } from '@/store/actions/settings';
import { selectSettings } from '@/store/selectors/settings';
import { findEntity } from '@/store/tables';
import type { Thunk } from '@/store/types';
import { withDatabase } from '../harness/database';
import { COFFEE, settle, setUpWorld, type Phone } from '../harness/device';

const world = setUpWorld();

describe.each(['earlier', 'later'])('an offline edit made %s than one elsewhere', (when) => {
  /** Both devices start from what `make` made. Gives them once they have synced. */
  async function editApart(
    make: Thunk<any>,
    offline: (id: string) => Thunk,
    online: (id: string) => Thunk,
  ) {
    const [a, b] = [await world.signedIn(), await world.signedIn()];
    const id = a.dispatch(make);
    for (const phone of [a, b]) await phone.sync();
    const edits = [() => a.dispatch(offline(id)), () => b.dispatch(online(id))];
    for (const edit of when === 'earlier' ? edits : edits.reverse()) {
      world.now += 60_000;
      edit();
    }
    for (const phone of [b, a, b]) await phone.sync();
    return { id, phones: [a, b] };
  }

  it.each([
    ['a corrected amount', { amountMinor: 8800 }],
    ['a note', { note: 'A gift' }],
  ])('keeps a swipe and %s', async (_name, edit) => {
    const { id, phones } = await editApart(
      addPurchase(COFFEE),
      (id) => ratePurchase(id, 'regret'),
      (id) => editPurchase(id, edit),
    );
    for (const phone of phones)
      expect(phone.purchase(id)).toMatchObject({ ...edit, rating: 'regret' });
  });

  it('keeps two settings', async () => {
    const { phones } = await editApart(
      beginSettings({ currency: 'USD', focusCategories: [] }),
      () => changeSettings({ reminderTime: '08:00' }),
      () => changeSettings({ currency: 'EUR' }),
    );
    for (const { state } of phones) {
      expect(selectSettings(state)).toMatchObject({ reminderTime: '08:00', currency: 'EUR' });
    }
  });

  it('keeps a check-in and the abandoning of its challenge', async () => {
    const { id, phones } = await editApart(
      startChallenge(CHALLENGE_TEMPLATES[0]!),
      checkIn,
      abandonChallenge,
    );
    for (const { state } of phones) {
      expect(findEntity(state.saved.tables, 'challenge', id)).toMatchObject({
        status: 'abandoned',
        dailyChecks: ['2026-03-10'],
      });
    }
  });

  it('never pairs one edit’s amount with the other’s currency', async () => {
    const { id, phones } = await editApart(
      addPurchase(COFFEE),
      (id) => editPurchase(id, { amountMinor: 500 }),
      (id) => editPurchase(id, { currency: 'JPY' }),
    );
    expect(phones[0]!.purchase(id)).toMatchObject(
      when === 'later'
        ? { amountMinor: 500, currency: 'USD' }
        : { amountMinor: 380, currency: 'JPY' },
    );
  });
});

it('does not renew an old offline edit by rating the purchase afterwards', async () => {
  const [a, b] = [await world.signedIn(), await world.signedIn()];
  const id = a.dispatch(addPurchase(COFFEE));
  for (const phone of [a, b]) await phone.sync();
  a.dispatch(editPurchase(id, { amountMinor: 100 }));
  world.now += 1000;
  b.dispatch(editPurchase(id, { amountMinor: 8800 }));
  world.now += 1000;
  a.dispatch(ratePurchase(id, 'neutral'));
  for (const phone of [b, a]) await phone.sync();
  expect(a.purchase(id)).toMatchObject({ amountMinor: 8800, rating: 'neutral' });
});

it('keeps what two tabs changed in one purchase at once, offline and after a restart', async () => {
  const first = await world.signedIn();
  const id = first.dispatch(addPurchase(COFFEE));
  await first.sync();
  first.network = 'offline';
  const second = await world.launch(first.disk, 'offline');
  first.dispatch(editPurchase(id, { note: 'A gift' }));
  world.now += 5;
  second.dispatch(ratePurchase(id, 'worth_it'));
  await settle();
  const both = { note: 'A gift', rating: 'worth_it' };
  expect([first.purchase(id), second.purchase(id)]).toMatchObject([both, both]);
  await second.shut();
  await first.restart();
  expect(first.purchase(id)).toMatchObject(both);
  first.network = 'online';
  await first.sync();
  expect(await world.stored(first)).toMatchObject([both]);
});

it('fetches again what a tab of an earlier release stored without its new fields', async () => {
  const phone = await world.signedIn();
  const id = phone.dispatch(addPurchase(COFFEE));
  phone.dispatch(editPurchase(id, { merchant: 'Kiosk' }));
  await phone.sync();
  const { values } = phone.disk;
  for (const [key, text] of values) {
    if (key.includes('/part/purchase/')) {
      values.set(key, JSON.stringify([JSON.parse(text)[0].slice(0, 19)]));
    } else if (key.endsWith('/head')) {
      values.set(key, JSON.stringify({ ...JSON.parse(text), version: 1, knows: undefined }));
    }
  }
  phone.dispatch(beginSettings({ currency: 'USD', focusCategories: [] }));
  await phone.sync();
  await phone.restart();
  await phone.sync();
  expect(phone.purchase(id)?.formerName).toBe(COFFEE.merchant);
});

describe('what a later release wrote', () => {
  const LATER = { category: 'pets', mood: 'hungry', rating: 'regret', receipt: { pages: [1, 2] } };
  const keyIn = ({ disk }: Phone, area: string) =>
    [...disk.values.keys()].find((key) => key.includes(area))!;

  it('passes through storage and an edit, and is shown as something known', async () => {
    const phone = await world.signedIn();
    const id = phone.dispatch(addPurchase(COFFEE));
    await phone.sync();
    const data = JSON.stringify({ ...COFFEE, source: 'manual', ...LATER });
    await withDatabase(world.server.settings, (db) =>
      db.updateTable('records').set({ data }).where('id', '=', id).execute(),
    );
    const other = await world.signedIn();
    other.network = 'offline';
    await other.restart();
    expect(other.purchase(id)).toMatchObject({ category: 'other', mood: undefined });
    other.dispatch(editPurchase(id, { note: 'Seen' }));
    expect(other.state.saved.queue).toMatchObject([{ data: LATER, changed: ['note'] }]);
    other.network = 'online';
    await other.restart();
    await other.sync();
    expect(await world.stored(other)).toMatchObject([{ ...LATER, note: 'Seen' }]);
  });

  it('is kept when it is of an unknown kind, or cannot be shown', async () => {
    const phone = await world.signedIn();
    const changes = [
      { kind: 'wish', id: 'w', updatedAt: 1, data: { item: 'Kayak' } },
      {
        kind: 'goal',
        id: 'g',
        updatedAt: 1,
        data: { type: 'save_up', target: 5, period: 'week', startDate: '2026-03-01' },
      },
    ];
    phone.onAnswer = async (response) =>
      Response.json({ ...((await response.json()) as PullAnswer), changes });
    await phone.sync();
    phone.network = 'offline';
    await phone.restart();
    const { goal, remnant } = phone.state.saved.tables;
    expect(goal.flat()).toEqual([]);
    expect(remnant.flat().map(({ data }) => data)).toEqual(
      expect.arrayContaining(changes.map(({ data }) => data)),
    );
  });

  it('stays in storage, where it is not taken for damage', async () => {
    const phone = await world.signedIn();
    const id = phone.dispatch(addPurchase(COFFEE));
    await phone.sync();
    phone.network = 'offline';
    const key = keyIn(phone, '/part/purchase/');
    const [row] = JSON.parse(phone.disk.values.get(key)!);
    row[60] = 'a later column';
    const wishes = key.replace(/purchase\/\d+/, 'wish/0');
    phone.disk.values.set(key, JSON.stringify([row])).set(wishes, '[["w",1,"Kayak"]]');
    await phone.restart();
    phone.dispatch(ratePurchase(id, 'neutral'));
    await phone.restart();
    expect(phone.purchase(id)?.rating).toBe('neutral');
    expect(JSON.parse(phone.disk.values.get(key)!)[0][60]).toBe('a later column');
    expect(phone.disk.values.get(wishes)).toBe('[["w",1,"Kayak"]]');
  });
});
