import { addPurchase, editPurchase, ratePurchase } from '@/store/actions/purchases';
import { removeImport } from '@/store/actions/removeImport';
import { deleteWithTwin, joinTwins, splitTwins } from '@/store/actions/twins';
import { selectBankTwin, selectPossibleTwin } from '@/store/selectors/imports';
import { csv, importFile, spent } from '../harness/bank';
import { COFFEE, setUpWorld, type Phone } from '../harness/device';

const world = setUpWorld();

const ROW = '2026-03-04,NETFLIX.COM,-15.49';
const NETFLIX = { ...COFFEE, merchant: 'Netflix', amountMinor: 1549, date: '2026-03-02' };
const type = (phone: Phone, fields: object = {}) =>
  phone.dispatch(addPurchase({ ...NETFLIX, ...fields }));

async function withTwins(fields?: object) {
  const phone = await world.signedIn();
  const imported = await importFile(phone, csv(ROW));
  const bankId = phone.purchases[0]!.id;
  return { phone, importId: imported.id, bankId, typedId: type(phone, fields) };
}

it.each([
  [{ date: '2026-03-06' }, 2],
  [{ date: '2026-03-05' }, 1],
  [{ date: '2026-02-27' }, 1],
  [{ date: '2026-02-26' }, 2],
  [{ amountMinor: 1550 }, 2],
  [{ currency: 'EUR' }, 2],
])('a row of 4 March and a purchase typed with %j make %i', async (fields, count) => {
  expect((await withTwins(fields)).phone.purchases).toHaveLength(count);
});

it('pairs one typed on a device with a row imported on another', async () => {
  const [a, b] = [await world.signedIn(), await world.signedIn()];
  const id = type(a, { note: 'Film night' });
  await importFile(b, csv(ROW));
  b.dispatch(ratePurchase(b.purchases[0]!.id, 'regret'));
  for (const phone of [a, b, a]) await phone.sync();
  for (const { purchases } of [a, b]) {
    expect(purchases).toMatchObject([{ ...NETFLIX, id, note: 'Film night', rating: 'regret' }]);
  }
});

it('gives each row one typed purchase at most', async () => {
  const phone = await world.signedIn();
  type(phone);
  type(phone);
  const totals = [spent(phone)];
  for (const rows of [[ROW], [ROW, ROW], [ROW, ROW, ROW]]) {
    await importFile(phone, csv(...rows));
    totals.push(spent(phone));
  }
  expect(totals).toEqual([2, 2, 2, 3].map((count) => count * 1549));
});

it('splits two for good', async () => {
  const { phone, typedId, bankId } = await withTwins();
  phone.dispatch(splitTwins(typedId, bankId));
  await importFile(phone, csv(ROW));
  await phone.sync();
  const other = await world.signedIn();
  expect([spent(other), selectPossibleTwin(other.state, bankId)]).toEqual([3098, undefined]);
});

it('asks when only the merchants differ', async () => {
  const { phone, typedId, bankId } = await withTwins({ merchant: 'Films' });
  expect([spent(phone), selectPossibleTwin(phone.state, bankId)?.id]).toEqual([3098, typedId]);
  phone.dispatch(joinTwins(typedId, bankId));
  expect(phone.purchases).toMatchObject([{ merchant: 'Films' }]);
});

it('keeps two together when the typed one is edited', async () => {
  const { phone, typedId, bankId } = await withTwins();
  phone.dispatch(editPurchase(typedId, { merchant: 'Films', amountMinor: 800 }));
  expect([spent(phone), selectBankTwin(phone.state, typedId)?.id]).toEqual([800, bankId]);
});

it('deletes both, and undoes that', async () => {
  const { phone, typedId } = await withTwins();
  const undo = phone.dispatch(deleteWithTwin(typedId));
  expect(phone.purchases).toEqual([]);
  undo();
  expect([phone.purchases.length, phone.records.length]).toEqual([1, 2]);
});

it('takes a refund once', async () => {
  const { phone } = await withTwins();
  type(phone, { date: '2026-02-02' });
  await importFile(phone, csv(ROW, '2026-03-08,NETFLIX.COM,15.49'));
  expect(spent(phone)).toBe(1549);
});

it('leaves the typed one, with the rating of its row, when the import is removed', async () => {
  const { phone, bankId, importId } = await withTwins({ merchant: 'Films' });
  phone.dispatch(ratePurchase(bankId, 'regret'));
  phone.dispatch(joinTwins(selectPossibleTwin(phone.state, bankId)!.id, bankId));
  await phone.dispatch(removeImport(importId));
  expect(phone.records).toMatchObject([{ merchant: 'Films', rating: 'regret' }]);
});
