import { suggestedCategory, recentMerchants } from '@/rules/merchants/recent';
import { MerchantStudy, readTypedName } from '@/rules/merchants/read';
import {
  categoriseMerchant,
  muteMerchant,
  renameMerchant,
  restoreMerchantName,
} from '@/store/actions/merchants';
import { addPurchase, editPurchase, ratePurchase } from '@/store/actions/purchases';
import { pulled } from '@/store/events';
import { AFTER_CHANGE_MS } from '@/store/merchantKeeper';
import { selectFormerNames, selectMerchantBook } from '@/store/selectors/merchants';
import { selectPurchaseParts, selectPurchases } from '@/store/selectors/purchases';
import { selectToRateCount } from '@/store/selectors/review';
import { selectRejected, selectUnsentCount } from '@/store/selectors/sync';
import { csv, importFile } from '../harness/bank';
import { COFFEE, purchaseOf, settle, setUpWorld, type Phone } from '../harness/device';

const world = setUpWorld();
afterEach(() => jest.restoreAllMocks());

const inOrder = (phone: Phone) =>
  [...selectPurchases(phone.state)].sort((a, b) => a.amountMinor - b.amountMinor);
const shown = (phone: Phone) =>
  inOrder(phone).map(({ merchant, category }) => `${merchant}: ${category}`);
const merchantCount = (phone: Phone) =>
  new Set(inOrder(phone).map(({ merchantId }) => merchantId)).size;
/** Each row's amount is its place in `inOrder`. */
const rows = (first: number, ...texts: string[]) =>
  csv(...texts.map((text, index) => `2026-03-0${first + index},${text},-${first + index}.00`));

async function letRuleRun() {
  jest.advanceTimersByTime(AFTER_CHANGE_MS);
  await settle();
}

async function rename(phone: Phone, index: number, name: string) {
  const { merchantId, merchantName } = inOrder(phone)[index]!;
  phone.dispatch(renameMerchant({ id: merchantId, name: merchantName }, name));
  await letRuleRun();
}

async function syncAll(...phones: Phone[]) {
  for (const phone of [...phones, ...phones]) {
    await phone.sync();
    expect(selectRejected(phone.state)).toEqual([]);
  }
  await letRuleRun();
}

it('takes a correction as one write, which shows on another device and in its next import', async () => {
  const [a, b] = [await world.signedIn(), await world.signedIn()];
  await importFile(a, rows(1, 'SQ *WREN WORKS 2210', 'WREN WORKS LTD', 'LIDL GB LEEDS'));
  await syncAll(a, b);

  a.network = 'offline';
  await rename(a, 0, 'Pottery class');
  expect(selectUnsentCount(a.state)).toBe(1);
  a.network = 'online';
  a.dispatch(categoriseMerchant(inOrder(a)[0]!.merchantId, 'entertainment'));
  a.dispatch(muteMerchant(inOrder(a)[0]!.merchantId, true));
  await syncAll(a, b);
  await importFile(b, rows(4, 'CARD PAYMENT TO WREN WORKS'));
  await syncAll(b, a);

  const pottery = 'Pottery class: entertainment';
  for (const phone of [a, b]) {
    expect(shown(phone)).toEqual([pottery, pottery, 'Lidl: groceries', pottery]);
    expect(selectToRateCount(phone.state)).toBe(1);
  }
  b.dispatch(muteMerchant(inOrder(b)[0]!.merchantId, false));
  await syncAll(b, a);
  expect(selectToRateCount(a.state)).toBe(4);
});

it('keeps both of two corrections made apart, and lets a later one win on a slow clock', async () => {
  const [a, b] = [await world.signedIn(), await world.signedIn()];
  await importFile(a, rows(1, 'WREN WORKS'));
  await syncAll(a, b);
  await rename(a, 0, 'Pottery');
  b.dispatch(categoriseMerchant(inOrder(b)[0]!.merchantId, 'health'));
  await syncAll(a, b);
  expect([...shown(a), ...shown(b)]).toEqual(['Pottery: health', 'Pottery: health']);

  b.clockError = -3_600_000;
  await rename(b, 0, 'Clay');
  await syncAll(b, a);
  expect(shown(a)).toEqual(['Clay: health']);
});

it("lets a category picked later on one purchase win, until the merchant's is picked again", async () => {
  const phone = await world.signedIn();
  await importFile(phone, rows(1, 'AMZN Mktp', 'AMAZON.COM'));
  const { id, merchantId } = inOrder(phone)[0]!;
  phone.dispatch(categoriseMerchant(merchantId, 'electronics'));
  phone.dispatch(editPurchase(id, { category: 'clothing' }));
  expect(shown(phone)).toEqual(['Amazon: clothing', 'Amazon: electronics']);
  phone.dispatch(categoriseMerchant(merchantId, 'health'));
  expect(shown(phone)).toEqual(['Amazon: health', 'Amazon: health']);
});

it('joins two merchants that are given one name, and parts them again', async () => {
  const phone = await world.signedIn();
  await importFile(phone, rows(1, 'WW HOLDINGS', 'WREN WORKS'));
  await rename(phone, 0, 'Wren Works');
  expect(merchantCount(phone)).toBe(1);

  const former = selectFormerNames(phone.state, inOrder(phone)[0]!.merchantId);
  expect(former).toMatchObject([{ ownName: 'WW Holdings' }]);
  phone.dispatch(restoreMerchantName(former[0]!.ownKey));
  expect(shown(phone)).toEqual(['WW Holdings: other', 'Wren Works: other']);
});

it('does not take a name that the user gave for the brand that it starts with', async () => {
  const phone = await world.signedIn();
  await importFile(phone, rows(1, 'WW HOLDINGS', 'TESCO STORES 2210'));
  await rename(phone, 0, 'Tesco corner');
  phone.dispatch(addPurchase({ ...COFFEE, merchant: 'Tesco corner' }));
  await letRuleRun();
  await rename(phone, 0, 'Kiosk');
  expect(shown(phone)).toEqual(['Kiosk: other', 'Tesco: groceries', 'Kiosk: dining']);
});

it('gives a name that one import cut short the whole name from the next', async () => {
  const phone = await world.signedIn();
  await importFile(phone, rows(1, 'IZ *Harrowgate Bak'));
  phone.dispatch(muteMerchant(inOrder(phone)[0]!.merchantId, true));
  await importFile(phone, rows(2, 'HARROWGATE BAKERY'));
  await letRuleRun();
  expect(shown(phone)).toEqual(Array(2).fill('Harrowgate Bakery: dining'));
  expect(selectToRateCount(phone.state)).toBe(0);
});

it('reads what an earlier release named without rewriting it, and knows it at the next launch', async () => {
  const phone = await world.signedIn();
  const stored = [
    { merchant: 'Sainsburys', bankText: 'SAINSBURYS S/MKTS' },
    { merchant: 'Big shop', bankText: 'SAINSBURYS S/MKT' },
  ];
  const changes = stored.map((fields, index) => {
    const { id, updatedAt, ...data } = purchaseOf(`old-${index}`, {
      ...fields,
      source: 'linked',
      category: 'other',
      amountMinor: index + 1,
    });
    return { kind: 'purchase' as const, id, updatedAt, data };
  });
  phone.network = 'offline';
  phone.dispatch(pulled({ changes, since: '', cursor: '', hasMore: false, remaining: 0 }));
  await letRuleRun();
  const expected = ["Sainsbury's: groceries", 'Big shop: groceries'];
  expect([shown(phone), merchantCount(phone)]).toEqual([expected, 1]);
  expect(selectUnsentCount(phone.state)).toBe(0);

  const studied = jest.spyOn(MerchantStudy.prototype, 'add');
  await phone.restart();
  expect(shown(phone)).toEqual(expected);
  expect(studied).not.toHaveBeenCalled();
});

it('runs the rule after a launch only if a merchant was left unread', async () => {
  const phone = await world.signedIn();
  const studied = jest.spyOn(MerchantStudy.prototype, 'add');
  async function studiesAfterLaunch() {
    await phone.restart();
    studied.mockClear();
    jest.advanceTimersByTime(10_000);
    await settle();
    return studied.mock.calls.length > 0;
  }
  phone.network = 'offline';
  phone.dispatch(addPurchase(COFFEE));
  await letRuleRun();
  expect(await studiesAfterLaunch()).toBe(false);
  phone.dispatch(addPurchase({ ...COFFEE, merchant: 'AMZN Mktp' }));
  expect([await studiesAfterLaunch(), await studiesAfterLaunch()]).toEqual([true, false]);
});

it('reads nothing again for a rating', async () => {
  const phone = await world.signedIn();
  await importFile(phone, rows(1, 'LIDL', 'WREN WORKS'));
  await syncAll(phone);
  const [first, second] = inOrder(phone);
  const studied = jest.spyOn(MerchantStudy.prototype, 'add');
  phone.dispatch(ratePurchase(first!.id, 'regret'));
  await syncAll(phone);
  expect(studied).not.toHaveBeenCalled();
  expect(inOrder(phone)[1]).toBe(second);
});

it("suggests the user's category for a typed name, then the rule's", async () => {
  const phone = await world.signedIn();
  const suggest = (typed: string) =>
    suggestedCategory(
      typed,
      readTypedName,
      selectMerchantBook(phone.state),
      recentMerchants(selectPurchaseParts(phone.state)),
    );
  expect(['amazon', 'Quill Barbers', 'Quill'].map(suggest)).toEqual([
    'shopping',
    'beauty',
    undefined,
  ]);
  await importFile(phone, rows(1, 'AMZN Mktp'));
  phone.dispatch(categoriseMerchant(inOrder(phone)[0]!.merchantId, 'electronics'));
  expect(suggest('amazon.com')).toBe('electronics');
});
