import type { PurchaseData } from '@/rules/records';
import { onTop, progressOf, slotKey, type Outcome } from '@/rules/visit';
import { editPurchase, ratePurchase, tagRegret } from '@/store/actions/purchases';
import {
  answerCard,
  closeDeck,
  openDeck,
  showSheet,
  takeUpCards,
  undoStep,
} from '@/store/actions/review';
import { deleteWithTwin, joinTwins } from '@/store/actions/twins';
import { putRecord } from '@/store/actions/write';
import { selectPurchase } from '@/store/selectors/purchases';
import { selectCardFacts, selectSetAsideCount, selectToRateCount } from '@/store/selectors/review';
import { COFFEE, settle, setUpWorld, type Phone } from '../harness/device';

const world = setUpWorld();
const FROM_BANK = { source: 'linked' } as const;

/** Their ids are p1, p2 and so on, and that is their order unless they are given dates. */
async function withDeck(purchases: number | Partial<PurchaseData>[]): Promise<Phone> {
  const phone = await world.signedIn();
  const list = typeof purchases === 'number' ? Array(purchases).fill({}) : purchases;
  for (const [index, fields] of list.entries()) {
    const time = `10:${59 - index}`;
    const data = {
      ...COFFEE,
      amountMinor: 100 + index,
      time,
      source: 'manual',
      rating: 'unrated',
      ...fields,
    };
    phone.dispatch(putRecord('purchase', `p${index + 1}`, data));
  }
  await phone.sync();
  phone.dispatch(openDeck());
  return phone;
}

function answer(phone: Phone, ...answers: (Outcome | 'muted')[]): void {
  for (const each of answers) {
    world.now += 1000;
    phone.dispatch(answerCard(phone.state.visit!.place, each));
    phone.dispatch(showSheet(undefined));
  }
}

/** A purchase's id, or a tip's. */
function topOf({ state: { visit } }: Phone): string | undefined {
  const top = onTop(visit!);
  return top?.slot ? visit!.tips[slotKey(top.slot)]!.id : top?.purchase.id;
}

const ratingsOn = async (phone: Phone) => (await world.stored(phone)).map(({ rating }) => rating);

describe('rounds', () => {
  it.each([
    [5, []],
    [10, ['5 of 10']],
    [17, ['5 of 10', '10 of 10', '5 of 7']],
  ])('give a deck of %i its tips at %j, and never one last', async (size, expected) => {
    const phone = await withDeck(size);
    const tips: string[] = [];
    while (topOf(phone)) {
      const { passed, size: ofRound } = progressOf(phone.state.visit!);
      if (onTop(phone.state.visit!)!.slot) tips.push(`${passed} of ${ofRound}`);
      answer(phone, 'neutral');
    }
    expect(tips).toEqual(expected);
  });

  it('bring a tip again after an Undo across it', async () => {
    const phone = await withDeck(8);
    answer(phone, ...Array(5).fill('worth_it'));
    const tip = topOf(phone);
    answer(phone, 'neutral', 'neutral');
    phone.dispatch(undoStep());
    phone.dispatch(undoStep());
    expect(topOf(phone)).toBe('p5');
    answer(phone, 'neutral');
    expect([topOf(phone), phone.state.saved.preferences.seenTips]).toEqual([tip, [tip]]);
  });

  it('take a gesture that is reported twice only once', async () => {
    const phone = await withDeck(2);
    for (const report of [1, 2])
      phone.dispatch(answerCard(0, report === 1 ? 'worth_it' : 'neutral'));
    expect(phone.purchases.map(({ rating }) => rating)).toEqual(['worth_it', 'unrated']);
  });
});

describe('Undo', () => {
  it('clears the tags of a regret, and keeps its note', async () => {
    const phone = await withDeck(1);
    phone.dispatch(answerCard(0, 'regret'));
    phone.dispatch(tagRegret('p1', { mood: 'sad', trigger: 'ad' }));
    phone.dispatch(editPurchase('p1', { note: 'Cold' }));
    await phone.sync();
    phone.dispatch(undoStep());
    await phone.sync();
    const [{ rating, mood, trigger, note }] = (await world.stored(phone)) as any;
    expect([rating, mood ?? null, trigger ?? null, note]).toEqual(['unrated', null, null, 'Cold']);
  });

  it.each(['has', 'has not'])('leaves alone a newer rating that it %s heard of', async (heard) => {
    const phone = await withDeck(2);
    answer(phone, 'worth_it');
    await phone.sync();
    const other = await world.signedIn();
    world.now += 5000;
    other.dispatch(ratePurchase('p1', 'regret'));
    await other.sync();
    if (heard === 'has') await phone.sync();
    world.now += 5000;
    phone.dispatch(undoStep());
    await phone.sync();
    expect(await ratingsOn(phone)).toEqual(['regret', 'unrated']);
    expect(phone.purchase('p1')?.rating).toBe('regret');
  });

  it('brings back a delete an hour and several syncs later', async () => {
    const phone = await withDeck(3);
    phone.dispatch(deleteWithTwin('p1'));
    answer(phone, 'later');
    world.now += 3_600_000;
    await phone.sync();
    phone.dispatch(undoStep());
    phone.dispatch(undoStep());
    answer(phone, 'worth_it');
    phone.dispatch(closeDeck());
    await phone.sync();
    expect(await ratingsOn(phone)).toEqual(['worth_it', 'unrated', 'unrated']);
  });

  it.each(['closed', 'killed'])('lets a delete take effect once the visit is %s', async (end) => {
    const phone = await withDeck(2);
    phone.dispatch(deleteWithTwin('p1'));
    await settle();
    world.now += 60_000;
    if (end === 'closed') phone.dispatch(closeDeck());
    else await phone.restart();
    await phone.sync();
    expect(await world.stored(phone)).toMatchObject([{ id: 'p2' }]);
  });

  it('says so when a second tab has sent the delete in the meantime', async () => {
    const phone = await withDeck(2);
    phone.dispatch(deleteWithTwin('p1'));
    await settle();
    world.now += 60_000;
    const secondTab = await world.launch(phone.disk);
    await secondTab.sync();
    await settle();
    phone.dispatch(undoStep());
    expect([phone.state.visit!.move?.what, topOf(phone)]).toEqual(['kept', 'p2']);
    await phone.sync();
    expect([phone.purchases, await world.stored(phone)]).toMatchObject([
      [{ id: 'p2' }],
      [{ id: 'p2' }],
    ]);
  });

  it('leaves the delete of another purchase to the list that it was made in', async () => {
    const phone = await withDeck(3);
    const undo = phone.dispatch(deleteWithTwin('p3'));
    expect([phone.state.visit!.steps, progressOf(phone.state.visit!).size]).toEqual([[], 2]);
    undo();
    expect(progressOf(phone.state.visit!).size).toBe(3);
  });

  it('takes back "Same", and the delete of a purchase with its bank row, in one step each', async () => {
    const phone = await withDeck([{ ...FROM_BANK, merchant: 'Ccs Ltd' }, { amountMinor: 100 }]);
    phone.dispatch(joinTwins('p2', 'p1'));
    expect([topOf(phone), progressOf(phone.state.visit!).size]).toEqual(['p2', 1]);
    phone.dispatch(deleteWithTwin('p2'));
    expect(topOf(phone)).toBeUndefined();
    phone.dispatch(undoStep());
    expect(topOf(phone)).toBe('p2');
    phone.dispatch(undoStep());
    expect([topOf(phone), selectToRateCount(phone.state)]).toEqual(['p1', 2]);
  });
});

describe('set aside', () => {
  const counts = ({ state }: Phone) => [selectToRateCount(state), selectSetAsideCount(state)];

  it('are bills from a bank, and rows over 90 days older than its newest', async () => {
    const phone = await withDeck([
      { ...FROM_BANK, date: '2025-06-30', rating: 'neutral' },
      { ...FROM_BANK, date: '2025-06-01', category: 'bills' },
      { ...FROM_BANK, date: '2025-04-01' },
      { ...FROM_BANK, date: '2025-03-31' },
      { date: '2020-01-01', category: 'bills' },
    ]);
    expect(counts(phone)).toEqual([2, 2]);
    expect(phone.state.visit!.cards.map(({ id }) => id)).toEqual(['p3', 'p5']);
    answer(phone, 'neutral', 'neutral');
    phone.dispatch(takeUpCards('setAside'));
    expect(phone.state.visit!.cards.map(({ id }) => id)).toEqual(['p2', 'p4']);
  });

  it('are the purchases of a muted merchant, on every device, until Undo', async () => {
    const phone = await withDeck([{}, { merchant: 'Bakery' }, {}]);
    answer(phone, 'muted');
    await phone.sync();
    const other = await world.signedIn();
    expect([topOf(phone), counts(phone), counts(other)]).toEqual(['p2', [1, 2], [1, 2]]);
    phone.dispatch(undoStep());
    await phone.sync();
    await other.sync();
    expect([topOf(phone), counts(phone), counts(other)]).toEqual(['p1', [3, 0], [3, 0]]);
  });
});

it("gives a card its place in its month, and the merchant's usual amount in its currency", async () => {
  const phone = await withDeck([
    { date: '2026-03-09', amountMinor: 9000 },
    { date: '2026-03-05', amountMinor: 400, currency: 'EUR' },
    { date: '2026-03-04', amountMinor: 500 },
    { date: '2026-03-01', amountMinor: 450 },
    { date: '2026-02-28', amountMinor: 3000 },
    { date: '2026-03-02', merchant: 'Bakery' },
  ]);
  const facts = (id: string) => selectCardFacts(phone.state, selectPurchase(phone.state, id)!);
  expect(facts('p1')).toEqual({ placeInMonth: 4, usual: { amountMinor: 500, currency: 'USD' } });
  expect(facts('p2')).toEqual({ placeInMonth: 3, usual: undefined });
  expect(facts('p6')).toEqual({ placeInMonth: 1, usual: undefined });
});
