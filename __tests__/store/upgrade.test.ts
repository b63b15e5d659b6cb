import { KINDS, type Kind } from '@/rules/records';
import { refreshAccounts } from '@/store/actions/online';
import { HOLD_MS } from '@/store/queue';
import { selectLinkedAccounts } from '@/store/selectors/purchases';
import { selectStage } from '@/store/selectors/settings';
import { selectSubscriptions } from '@/store/selectors/subscriptions';
import { selectRejected, selectUnsentCount } from '@/store/selectors/sync';
import { findEntity } from '@/store/tables';
import fixture from '../fixtures/upgrade-0.1.0.json';
import { serveFixture } from '../harness/database';
import { Disk, setUpWorld, withoutNulls, type Phone } from '../harness/device';

const world = setUpWorld((now) => serveFixture('upgrade-0.1.0.sql', now));

function expectEverything(phone: Phone, records = fixture.records) {
  for (const { kind, entity } of records) {
    expect(withoutNulls(findEntity(phone.state.saved.tables, kind as Kind, entity.id))).toEqual(
      entity,
    );
  }
  expect(phone.purchases).toHaveLength(records.filter(({ kind }) => kind === 'purchase').length);
  expect(phone.purchases).toContainEqual(
    expect.objectContaining({ merchant: 'My own name', category: 'travel' }),
  );
  expect(selectSubscriptions(phone.state)).toEqual(
    expect.arrayContaining(fixture.subscriptions.map((row) => expect.objectContaining(row))),
  );
}

it('opens what release 0.1.0 stored, sends its unsent writes, and refreshes without doubling', async () => {
  const kinds = new Set(fixture.records.map(({ kind }) => kind));
  expect(KINDS.filter((kind) => !kinds.has(kind))).toEqual(['merchant', 'statement', 'remnant']);
  world.now = fixture.now + HOLD_MS;
  const phone = await world.launch(new Disk(fixture.storage as [string, string][]), 'offline');
  expectEverything(phone);
  expect([selectStage(phone.state), selectUnsentCount(phone.state)]).toEqual(['app', 6]);

  phone.network = 'online';
  await phone.sync();
  await phone.restart();
  expectEverything(phone);
  expect(selectRejected(phone.state)).toMatchObject([{ data: { merchant: 'Refused' } }]);

  const other = world.device();
  await other.signIn(phone.session.email);
  expectEverything(
    other,
    fixture.records.filter(({ entity }) => entity.merchant !== 'Refused'),
  );

  // The fixture was linked on 10 March, so only that day's rows can be new. Two were deleted.
  const known = new Set(other.purchases.map(({ id }) => id));
  await other.dispatch(refreshAccounts(selectLinkedAccounts(other.state).map(({ id }) => id)));
  const added = other.purchases.filter(({ id }) => !known.has(id));
  expect(added.filter(({ date }) => date < '2026-03-10')).toEqual([]);
  expect(other.purchases).toHaveLength(known.size + added.length);
});
