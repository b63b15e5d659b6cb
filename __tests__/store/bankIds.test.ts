import { DAY_MS } from '@/rules/days';
import * as textRule from '@/rules/merchants/text';
import { linkInstitution, refreshAccounts } from '@/store/actions/online';
import { deleteWithTwin } from '@/store/actions/twins';
import { HOLD_MS } from '@/store/queue';
import { selectLinkedAccounts } from '@/store/selectors/purchases';
import fixture from '../fixtures/upgrade-0.1.0.json';
import { csv, importFile } from '../harness/bank';
import { serveFixture } from '../harness/database';
import { Disk, setUpWorld, type Phone } from '../harness/device';

jest.mock('@/rules/merchants/text', () => {
  const rule = jest.requireActual('@/rules/merchants/text');
  return { ...rule, bankTextReader: jest.fn() };
});

const readBankText = jest.requireActual<typeof textRule>('@/rules/merchants/text').bankTextReader();
const RULES: Record<string, typeof readBankText> = {
  "today's rule": readBankText,
  'a rule that renames all': (text) => ({ ...readBankText(text), name: `New ${text}` }),
  'a rule that joins all': (text) => ({ ...readBankText(text), name: 'Shop' }),
};
const applyRule = (name: string) =>
  jest.mocked(textRule.bankTextReader).mockReturnValue(RULES[name]!);

const world = setUpWorld((now) => serveFixture('upgrade-0.1.0.sql', now));
beforeEach(() => applyRule("today's rule"));

const idsOf = ({ records }: Phone) => records.map(({ id }) => id);
const refresh = (phone: Phone) =>
  phone.dispatch(refreshAccounts(selectLinkedAccounts(phone.state).map(({ id }) => id)));

it('doubles and revives nothing that release 0.1.0 linked, under any merchant rule', async () => {
  world.now = fixture.now + HOLD_MS;
  const phone = await world.launch(new Disk(fixture.storage as [string, string][]));
  await phone.sync();
  const said = () =>
    phone.records.map(({ id, merchant, amountMinor, date, rating, note, repeats }) =>
      [id, merchant, amountMinor, date, rating, note, repeats].join(),
    );
  const before = said();
  expect(phone.state.saved.tables.remnant.flat()).toHaveLength(2);
  // The changed rules come first, while the server has nothing but the ids to go by.
  for (const name of Object.keys(RULES).reverse()) {
    applyRule(name);
    await refresh(phone);
    await phone.dispatch(linkInstitution('demo-harbor'));
    expect(said()).toEqual(before);
  }
});

it.each(Object.keys(RULES))('imports nothing twice after a change to %s', async (name) => {
  const file = csv('2026-03-02,SQ *CORNER SHOP,-12.51', '2026-03-03,HAT SHACK 40718,-9.01');
  const phone = await world.signedIn();
  await phone.dispatch(linkInstitution('demo-harbor'));
  await importFile(phone, file);
  for (const from of ['accountId', 'statementId'] as const) {
    phone.dispatch(deleteWithTwin(phone.records.find((purchase) => purchase[from])!.id));
  }
  world.now += HOLD_MS;
  await phone.sync();
  const before = idsOf(phone);

  applyRule(name);
  await refresh(phone);
  expect((await importFile(phone, file)).fates).toEqual({ known: 1, deleted: 1 });
  expect(idsOf(phone)).toEqual(before);

  world.now += 7 * DAY_MS;
  await refresh(phone);
  const added = phone.records.filter(({ id }) => !before.includes(id));
  expect(added.length).toBeGreaterThan(0);
  expect(added.map(({ merchant }) => merchant)).toEqual(
    added.map(({ bankText }) => RULES[name]!(bankText!).name),
  );
});

it("gives a statement's row the id that it has always had", async () => {
  const phone = await world.signedIn();
  await importFile(phone, csv('2026-03-02,SQ *Corner  CAFÉ,-12.50'));
  expect(idsOf(phone)).toEqual(['b987a4ce0239f8d2']);
});
