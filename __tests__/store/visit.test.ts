import fc from 'fast-check';
import type { PurchaseData } from '@/rules/records';
import { onTop, progressOf, upcoming } from '@/rules/visit';
import { tagRegret } from '@/store/actions/purchases';
import { answerCard, openDeck, showSheet, takeUpCards, undoStep } from '@/store/actions/review';
import { deleteWithTwin } from '@/store/actions/twins';
import { pulled, pushed } from '@/store/events';
import { selectToRateCount } from '@/store/selectors/review';
import type { Rating } from '@/types/vocabulary';
import { COFFEE, setUpWorld, type Phone } from '../harness/device';

const world = setUpWorld();

interface Row {
  id: string;
  merchant: string;
  time: string;
  rating: Rating;
  mood?: 'sad';
  isGone?: boolean;
  wasRatedElsewhere?: boolean;
}

/** What a user would expect of a visit, written down as plainly as it can be. */
class Expected {
  rows: Row[] = [];
  muted = new Set<string>();
  putOff: Row[] = [];
  passed = 0;
  isTipDue = false;
  history: { row: Row; act: string; passed: number; putOff: Row[]; found: Partial<Row> }[] = [];

  get toRate(): Row[] {
    return this.rows
      .filter((row) => !row.isGone && row.rating === 'unrated' && !this.muted.has(row.merchant))
      .sort((a, b) => (a.time + a.id < b.time + b.id ? 1 : -1));
  }

  act(row: Row, act: string): void {
    const { passed, putOff } = this;
    this.history.push({ row, act, passed, putOff, found: { rating: row.rating, mood: undefined } });
    if (act === 'muted') this.muted.add(row.merchant);
    else if (act === 'deleted') row.isGone = true;
    else {
      if (act === 'later') this.putOff = [...putOff, row];
      else Object.assign(row, { rating: act, wasRatedElsewhere: false });
      this.passed += 1;
      this.isTipDue = this.passed % 5 === 0;
    }
  }

  /** Gives the card that comes back. */
  undo(): Row | undefined {
    const last = this.history.pop();
    if (!last) return undefined;
    const { row, act, passed, putOff, found } = last;
    Object.assign(this, { passed, putOff, isTipDue: false });
    if (act === 'muted') this.muted.delete(row.merchant);
    else if (act === 'deleted') row.isGone = false;
    else if (act !== 'later' && !row.wasRatedElsewhere) Object.assign(row, found);
    return row.rating === 'unrated' && !row.isGone ? row : undefined;
  }
}

/** As a sync would: this device's edits are sent, and then another's arrives. */
function arrive(phone: Phone, { id, merchant, time, rating, isGone }: Row): void {
  const writeIds = phone.state.saved.queue.filter(({ data }) => data).map(({ writeId }) => writeId);
  phone.dispatch(pushed({ writeIds, rejected: [] }));
  const ratedAt = rating === 'unrated' ? null : new Date(world.now).toISOString();
  const data: PurchaseData = { ...COFFEE, source: 'manual', merchant, time, rating, ratedAt };
  const changes = [
    { kind: 'purchase' as const, id, updatedAt: world.now, data: isGone ? null : data },
  ];
  phone.dispatch(pulled({ changes, since: '', cursor: '', hasMore: false, remaining: 0 }));
}

const OWN = ['worth_it', 'neutral', 'regret', 'later'] as const;
const RARE = [
  'muted',
  'deleted',
  'deleted',
  'ratedElsewhere',
  'ratedElsewhere',
  'deletedElsewhere',
] as const;
const step = fc.record({
  does: fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom(...OWN) },
    { weight: 6, arbitrary: fc.constantFrom('undo', 'arrives') },
    { weight: 3, arbitrary: fc.constantFrom(...RARE) },
  ),
  pick: fc.nat(),
});

it('never skips, repeats or loses a purchase, and its counts agree with Home', async () => {
  const met = new Set<string | number | undefined>();
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 70, maxLength: 110 }),
    async (steps) => {
      await world.reset();
      const phone = await world.signedIn();
      phone.network = 'offline';
      const expected = new Expected();
      const { rows } = expected;
      const receive = (pick: number): void => {
        const merchant = ['Bakery', 'Florist', 'Garage', 'Kiosk', 'Tailor', 'Vintner'][pick % 6]!;
        rows.push({
          id: `p${100 + rows.length}`,
          merchant,
          time: `10:${10 + (pick % 50)}`,
          rating: 'unrated',
        });
        arrive(phone, rows.at(-1)!);
      };
      for (let index = 0; index < 18; index += 1) receive(index * 7);
      phone.dispatch(openDeck());

      for (const { does, pick } of steps) {
        world.now += 1000;
        const before = phone.state.visit!;
        const top = onTop(before);
        const row = rows.find(({ id }) => id === top?.purchase?.id);
        const other = [row, expected.history.at(-1)?.row][pick % 3] ?? rows[pick % rows.length]!;
        let staysOnTop: Row | undefined;
        if (does === 'undo') {
          staysOnTop = expected.history.length > 0 ? expected.undo() : row;
          phone.dispatch(undoStep());
        } else if (does === 'arrives' || does === 'ratedElsewhere' || does === 'deletedElsewhere') {
          staysOnTop = row;
          const change =
            does === 'ratedElsewhere'
              ? { rating: 'neutral', mood: undefined, wasRatedElsewhere: true }
              : { isGone: true };
          if (does === 'arrives' || other.isGone) receive(pick);
          else arrive(phone, Object.assign(other, change));
        } else if (!top) {
          phone.dispatch(takeUpCards('putOff'));
          Object.assign(expected, { putOff: [], passed: 0, isTipDue: false });
        } else if (!row || row.isGone) {
          phone.dispatch(answerCard(before.place, 'neutral'));
          Object.assign(expected, { passed: expected.passed % 10, isTipDue: false });
        } else {
          expected.act(row, does);
          if (does === 'deleted') phone.dispatch(deleteWithTwin(row.id));
          else phone.dispatch(answerCard(before.place, does));
          expect(phone.state.visit!.sheet?.purchase.id).toBe(
            does === 'regret' ? row.id : undefined,
          );
          if (does === 'regret') phone.dispatch(tagRegret(row.id, { mood: (row.mood = 'sad') }));
          phone.dispatch(showSheet(undefined));
          if (does !== 'deleted' && does !== 'muted') {
            expect(upcoming(phone.state.visit!).slice(0, 2)).toEqual(upcoming(before).slice(1, 3));
          }
        }

        const visit = phone.state.visit!;
        const { toRate, putOff, passed, isTipDue } = expected;
        const due = [
          ...new Set([staysOnTop ?? [], toRate.filter((it) => !putOff.includes(it))].flat()),
        ];
        const facts = ({ id, rating, mood }: any) => [id, rating, mood ?? null];
        expect(phone.purchases.map(facts)).toEqual(rows.filter(({ isGone }) => !isGone).map(facts));
        expect(selectToRateCount(phone.state)).toBe(toRate.length);
        expect(visit.cards.slice(0, 10).map(({ id }) => id)).toEqual(
          due.slice(0, 10).map(({ id }) => id),
        );
        expect(progressOf(visit)).toEqual({ passed, size: Math.min(10, passed + due.length) });
        expect(onTop(visit)?.slot?.after).toBe(isTipDue && due.length > 0 ? passed : undefined);
        met.add(visit.move?.what).add(onTop(visit)?.slot?.after);
      }
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 30, endOnFailure: true });
  expect([...met]).toEqual(
    expect.arrayContaining([5, 10, 'muted', 'deleted', 'gone', 'kept', 'undone']),
  );
});
