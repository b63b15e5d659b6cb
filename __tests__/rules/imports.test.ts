import fc from 'fast-check';
import { shiftDays } from '@/rules/days';
import { planImport } from '@/rules/imports/plan';
import { statementOrigin } from '@/rules/imports/statementOrigin';
import { findTwins, foldTwins, type Identified } from '@/rules/imports/twins';
import type { BankRow } from '@/rules/imports/types';
import { COFFEE, purchaseOf } from '../harness/device';

const SEEDED = { seed: 13, numRuns: 200 };

// Few values, so that rows are often equal or nearly so. The first letter names the merchant.
const charge = {
  date: fc.integer({ min: 1, max: 9 }).map((day) => `2026-03-0${day}`),
  amountMinor: fc.constantFrom(290, 580),
  currency: fc.constant('USD'),
  bankText: fc.constantFrom('A 1', 'A 2', 'B 1'),
};
const rowsOf = (...kinds: BankRow['kind'][]) =>
  fc.array(fc.record({ ...charge, kind: fc.constantFrom(...kinds) }), {
    maxLength: 30,
    size: 'max',
  });

function purchase(id: string, fields: Partial<Identified>): Identified {
  return { ...purchaseOf(id), merchantId: 'A', ...fields };
}

function imported(rows: BankRow[], purchases: Identified[] = []) {
  const plan = planImport(rows, statementOrigin('file', []), {
    purchases,
    isDeleted: () => false,
    merchantOf: ({ bankText }) => ({
      id: bankText[0]!,
      fields: { merchant: bankText[0]!, category: 'other' },
    }),
  });
  const after = [
    ...purchases.map((each) => ({ ...each, ...plan.changed.get(each.id) })),
    ...[...plan.added].map(([id, data]) => ({
      ...data,
      id,
      updatedAt: 1,
      merchantId: data.merchant,
    })),
  ];
  return { plan, after };
}

const total = (list: { amountMinor: number }[]) =>
  list.reduce((sum, { amountMinor }) => sum + amountMinor, 0);

it('changes nothing with the same rows again, in any order', () => {
  fc.assert(
    fc.property(rowsOf('purchase', 'purchase', 'refund'), (rows) => {
      const { plan } = imported(rows.toReversed(), imported(rows).after);
      expect([plan.added.size, plan.changed.size]).toEqual([0, 0]);
    }),
    SEEDED,
  );
});

it('counts every row once from files that overlap, wherever they are cut', () => {
  fc.assert(
    fc.property(rowsOf('purchase'), fc.nat(30), fc.nat(30), (unsorted, end, start) => {
      const rows = unsorted.toSorted((a, b) => a.date.localeCompare(b.date));
      // The first download may stop within a day. The next starts with a whole one.
      const from = rows[Math.min(start, end)]?.date ?? '';
      const first = imported(rows.slice(0, end)).after;
      const { after } = imported(
        rows.filter(({ date }) => date >= from),
        first,
      );
      expect(total(after)).toBe(total(rows));
    }),
    SEEDED,
  );
});

it('folds the same twins in any order, and takes off only what they count twice', () => {
  fc.assert(
    fc.property(rowsOf('purchase'), rowsOf('purchase'), (rows, typedRows) => {
      const typed = typedRows.map(({ bankText, date, amountMinor }, index) =>
        purchase(`typed${index}`, { date, amountMinor, merchantId: bankText[0] }),
      );
      const all = [...imported(rows).after, ...typed];
      const { bankOf } = findTwins(all);
      expect(findTwins(all.toReversed()).bankOf).toEqual(bankOf);
      const paired = typed.filter(({ id }) => bankOf.has(id));
      expect(total(foldTwins(all))).toBe(total(all) - total(paired));
    }),
    SEEDED,
  );
});

it('makes as many pairs as a search of every way does, and none that was split', () => {
  const days = fc.array(fc.integer({ min: 10, max: 24 }), { maxLength: 6 });
  const most = ([first, ...rest]: number[], rows: number[]): number =>
    first === undefined
      ? 0
      : Math.max(
          most(rest, rows),
          ...rows.map((day, at) =>
            day >= first - 1 && day <= first + 5 ? 1 + most(rest, rows.toSpliced(at, 1)) : 0,
          ),
        );
  const on = (source: 'manual' | 'linked') => (day: number, index: number) =>
    purchase(`${source}${index}`, { source, date: `2026-03-${day}` });
  fc.assert(
    fc.property(days, days, (typedDays, rowDays) => {
      const [typed, rows] = [typedDays.map(on('manual')), rowDays.map(on('linked'))];
      const { bankOf, typedOf, doubts } = findTwins([...typed, ...rows]);
      const best = most(typedDays, rowDays);
      expect([bankOf.size, typedOf.size, doubts.size]).toEqual([best, best, 0]);

      const split = typed.map((one) => ({ ...one, apartFrom: [bankOf.get(one.id) ?? ''] }));
      for (const [typedId, bankId] of findTwins([...split, ...rows]).bankOf) {
        expect(bankId).not.toBe(bankOf.get(typedId));
      }
    }),
    SEEDED,
  );
});

it('gives a typed purchase the row of its own day before any other', () => {
  const rows = [1, 2, 3].map((day) =>
    purchase(`row${day}`, { source: 'linked', date: `2026-03-0${day}` }),
  );
  const { bankOf } = findTwins([...rows, purchase('typed', { date: '2026-03-02' })]);
  expect([...bankOf]).toEqual([['typed', 'row2']]);
});

it('pairs and refunds tens of thousands of equal purchases', () => {
  const many = <Each>(make: (index: number) => Each) =>
    Array.from({ length: 10_000 }, (_, index) => make(index));
  const typed = many((index) =>
    purchase(`typed${index}`, { date: index % 2 ? '2026-03-01' : '2026-03-05' }),
  );
  const rows = many((index) =>
    purchase(`row${index}`, { source: 'linked', date: index % 2 ? '2026-03-05' : '2026-03-09' }),
  );
  expect(findTwins([...typed, ...rows]).typedOf.size).toBe(10_000);
  const refunds = many((index): BankRow => ({
    ...COFFEE,
    kind: 'refund',
    bankText: 'A',
    date: shiftDays('2026-03-09', index % 80),
  }));
  expect(imported(refunds, [...typed, ...rows]).plan.changed.size).toBe(10_000);
});
