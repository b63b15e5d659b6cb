import fc from 'fast-check';
import type { PurchaseData } from '@/rules/records';
import { upcoming } from '@/rules/visit';
import { addPurchase, ratePurchase, tagRegret } from '@/store/actions/purchases';
import {
  dismissTip,
  handleCard,
  openDeck,
  resumeDeck,
  takeUpPostponed,
  undoCard,
} from '@/store/actions/review';
import { deleteRecord } from '@/store/actions/write';
import { pulled } from '@/store/events';
import { MOODS, TRIGGERS, type Rating } from '@/types/vocabulary';
import { COFFEE, purchaseOf, setUpWorld, type Phone } from '../harness/device';

const world = setUpWorld();

async function withDeck(size: number): Promise<Phone> {
  const phone = await world.signedIn();
  phone.network = 'offline';
  for (let index = 0; index < size; index += 1) {
    phone.dispatch(addPurchase({ ...COFFEE, time: `10:${10 + index}` }));
  }
  phone.dispatch(openDeck());
  return phone;
}

function arrive(phone: Phone, id: string, data: PurchaseData | null): void {
  const changes = [{ kind: 'purchase' as const, id, updatedAt: 1, data }];
  phone.dispatch(pulled({ changes, since: '', cursor: '', hasMore: false, remaining: 0 }));
}

const topOf = (phone: Phone): string => phone.state.visit!.cards[0]!.id;

it.each([
  [5, []],
  [10, [5]],
  [11, [5, 10]],
])('shows a deck of %i its tips after %j, never last', async (size, expected) => {
  const phone = await withDeck(size);
  const tips: number[] = [];
  for (let rated = 1; rated <= size; rated += 1) {
    phone.dispatch(handleCard(topOf(phone), 'neutral'));
    if (phone.state.visit!.showsTip) tips.push(rated);
    phone.dispatch(dismissTip());
  }
  expect(tips).toEqual(expected);
});

it('takes a gesture that is reported twice only once', async () => {
  const phone = await withDeck(2);
  const id = topOf(phone);
  expect([1, 2].map(() => phone.dispatch(handleCard(id, 'regret')))).toEqual([true, false]);
  expect(phone.state.visit!.cards).toHaveLength(1);
});

it('clears the tags of a regret that is undone or rated anew', async () => {
  const phone = await withDeck(1);
  const id = topOf(phone);
  for (const change of [undoCard(), ratePurchase(id, 'worth_it')]) {
    phone.dispatch(handleCard(id, 'regret'));
    phone.dispatch(tagRegret(id, { mood: 'sad' }));
    phone.dispatch(tagRegret(id, { trigger: 'ad' }));
    expect(phone.purchase(id)).toMatchObject({ mood: 'sad', trigger: 'ad' });
    phone.dispatch(change);
    expect([phone.purchase(id)?.mood ?? null, phone.purchase(id)?.trigger ?? null]).toEqual([
      null,
      null,
    ]);
  }
});

it('never skips, repeats or loses a purchase', async () => {
  const step = fc.record({
    does: fc.oneof(
      { weight: 5, arbitrary: fc.constantFrom('worth_it', 'neutral', 'regret', 'later') },
      {
        weight: 4,
        arbitrary: fc.constantFrom(
          'undo',
          'undo',
          'arrives',
          'arrives',
          'ratedElsewhere',
          'deletedElsewhere',
        ),
      },
      { weight: 3, arbitrary: fc.constantFrom('mood', 'trigger', 'undoneDelete', 'takeUpLater') },
      { weight: 1, arbitrary: fc.constantFrom('restart', 'undo', 'arrives') },
    ),
    pick: fc.nat(),
  });
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 55, maxLength: 90 }),
    async (steps) => {
      await world.reset();
      const phone = await withDeck(3);
      const ratings = new Map<string, Rating>(phone.purchases.map(({ id }) => [id, 'unrated']));
      const receive = (id: string): void => {
        arrive(phone, id, purchaseOf(id));
        ratings.set(id, 'unrated');
      };
      for (let index = 0; index < 12; index += 1) receive(`bank-${index}`);
      let history: { id: string; before: Rating; wasRated: boolean }[] = [];
      let tipsShown = 0;
      const tags: Record<string, object | undefined> = {};

      for (const [index, { does, pick }] of steps.entries()) {
        const { cards, showsTip } = phone.state.visit!;
        const top = cards[0]?.id;
        const untouched = [...ratings.keys()].filter(
          (id) =>
            id.startsWith('bank') && !phone.state.saved.queue.some((write) => write.id === id),
        );
        const other = untouched[pick % untouched.length];
        if (does === 'restart') {
          await phone.restart();
          phone.dispatch(openDeck());
          [history, tipsShown] = [[], 0];
        } else if (does === 'undo') {
          history = history.slice(0, history.findLastIndex(({ id }) => ratings.has(id)) + 1);
          const last = history.pop();
          expect(phone.dispatch(undoCard())?.before.id).toBe(last?.id);
          if (last?.wasRated) ratings.set(last.id, last.before);
          if (last) delete tags[last.id];
          if (last) expect(topOf(phone)).toBe(last.id);
        } else if (does === 'mood' || does === 'trigger') {
          const id = history.at(-1)?.id ?? '';
          const chips = does === 'mood' ? MOODS : TRIGGERS;
          const chip = { [does]: chips[pick % chips.length] };
          if (ratings.get(id) === 'regret') {
            phone.dispatch(tagRegret(id, chip));
            tags[id] = { ...tags[id], ...chip };
          }
        } else if (does === 'undoneDelete') {
          const undoDelete = phone.dispatch(deleteRecord('purchase', top ?? ''));
          phone.dispatch(resumeDeck());
          undoDelete();
        } else if (does === 'takeUpLater') {
          phone.dispatch(takeUpPostponed());
          history = history.filter(({ wasRated }) => wasRated);
        } else if (does === 'arrives' || does === 'ratedElsewhere' || does === 'deletedElsewhere') {
          if (does === 'arrives' || !other) receive(`bank-new-${index}`);
          else if (does === 'ratedElsewhere') {
            arrive(phone, other, purchaseOf(other, { rating: 'neutral' }));
            ratings.set(other, 'neutral');
          } else {
            arrive(phone, other, null);
            ratings.delete(other);
          }
          if (top && !showsTip) expect(topOf(phone)).toBe(top);
        } else if (showsTip) phone.dispatch(dismissTip());
        else if (top) {
          const before = ratings.get(top);
          const [, ...foreseen] = upcoming(phone.state.visit!, 3);
          expect(phone.dispatch(handleCard(top, does))).toBe(before !== undefined);
          if (before) history.push({ id: top, before, wasRated: does !== 'later' });
          if (before && does !== 'later') {
            ratings.set(top, does);
            expect(upcoming(phone.state.visit!, 2)).toEqual(foreseen);
          }
          if (phone.state.visit!.showsTip) {
            tipsShown += 1;
            expect(history.filter(({ wasRated }) => wasRated).length).toBeGreaterThanOrEqual(
              5 * tipsShown,
            );
          }
        }

        const visit = phone.state.visit!;
        const dealt = visit.cards.map(({ id }) => id);
        const isDue = (id: string) =>
          ratings.get(id) === 'unrated' && !history.some((it) => it.id === id);
        expect(new Map(phone.purchases.map(({ id, rating }) => [id, rating]))).toEqual(ratings);
        const tagged = phone.purchases
          .filter(({ mood, trigger }) => mood || trigger)
          .map(({ id, mood, trigger }) => [
            id,
            { mood: mood ?? undefined, trigger: trigger ?? undefined },
          ]);
        expect(Object.fromEntries(tagged)).toEqual(tags);
        // Only the top card may be one that was settled elsewhere.
        expect(dealt.filter((id, position) => position > 0 || isDue(id)).sort()).toEqual(
          [...ratings.keys()].filter(isDue).sort(),
        );
        expect(visit.showsTip && dealt.length === 0).toBe(false);
      }
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 40, endOnFailure: true });
});
