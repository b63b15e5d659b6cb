import fc from 'fast-check';
import { GROUP_KINDS, PERIODS, spanOf, type Period } from '@/rules/insights/facets';
import { findingsIn } from '@/rules/insights/findings';
import { purchasesIn } from '@/rules/insights/scope';
import {
  narrowedTo,
  recount,
  talliesOf,
  tallyOfMonth,
  tallyRatings,
  type Tallies,
} from '@/rules/insights/tally';
import type { ShownPurchase as Purchase } from '@/rules/merchants/shown';
import { RATINGS } from '@/types/vocabulary';
import { setZone } from '../../harness/device';
import { shown } from './histories';

afterEach(() => setZone('UTC'));

const utc = (day: string) => new Date(`${day}T00:00:00Z`);
const regretsOf = (purchases: Purchase[]) => purchases.filter(({ rating }) => rating === 'regret');
const GROUPS = {
  weekday: ({ date, dateKind }: Purchase) => (dateKind ? null : utc(date).getUTCDay() || 7),
  window: ({ time }: Purchase) => time && parseInt(time, 10) - (parseInt(time, 10) % 3),
  mood: ({ mood }: Purchase) => mood,
  trigger: ({ trigger }: Purchase) => trigger,
  category: ({ category }: Purchase) => category,
  merchant: ({ merchant }: Purchase) => merchant.toLowerCase(),
};

function isIn(period: Period, date: string, today: string) {
  const age = (+utc(today) - +utc(date)) / 86_400_000;
  if (period === 'days90') return age >= 0 && age < 90;
  return period === 'all' || date.slice(0, 7) === today.slice(0, 7);
}

function countsOf(purchases: Purchase[]) {
  const regretted: Record<string, number> = {};
  for (const { currency, amountMinor, refundedOn } of regretsOf(purchases)) {
    if (!refundedOn) regretted[currency] = (regretted[currency] ?? 0) + amountMinor;
  }
  return [purchases.length, regretsOf(purchases).length, regretted];
}

function votesOf(purchases: Purchase[], kind: string) {
  const sittingOf = (it: Purchase) => `${it.date} ${kind === 'weekday' && GROUPS.window(it)}`;
  const leads = [...new Set(purchases.map(sittingOf))]
    .map((key) => purchases.filter((it) => sittingOf(it) === key))
    .map((all) => Math.sign(2 * regretsOf(all).length - all.length));
  return [leads.length, leads.reduce((sum, lead) => sum + lead + 1, 0)];
}

const history = fc.array(
  fc
    .record({
      date: fc.constantFrom(
        ...['2025-09-30', '2025-12-31', '2026-01-01', '2026-02-28'],
        ...['2026-03-01', '2026-03-08', '2026-03-31', '2026-04-01'],
      ),
      dateKind: fc.constantFrom(null, null, null, 'posted'),
      time: fc.constantFrom(null, '00:00', '02:59', '03:00', '21:00', '23:59'),
      rating: fc.constantFrom(...RATINGS),
      mood: fc.constantFrom(null, 'sad', 'happy'),
      trigger: fc.constantFrom(null, 'sale', 'ad'),
      category: fc.constantFrom('dining', 'travel'),
      merchant: fc.constantFrom('Inn', 'INN', 'Shop', 'Kiosk'),
      currency: fc.constantFrom('USD', 'JPY'),
      amountMinor: fc.integer({ min: 1, max: 9999 }),
      refundedOn: fc.constantFrom(null, null, null, '2026-04-01'),
    })
    .map((fields) =>
      shown({ ...fields, ...(fields.rating !== 'regret' && { mood: null, trigger: null }) }),
    ),
  { maxLength: 40, size: 'max' },
);

it.each(['America/Chicago', 'Pacific/Kiritimati'])(
  'in %s, each figure is a naive count of the purchases that it opens',
  (zone) => {
    setZone(zone);
    let onBoundary = 0;
    const check = (purchases: Purchase[], period: Period, today: string) => {
      const span = spanOf(period, today);
      const tallies = narrowedTo(tallyRatings(purchases), span);
      const findings = findingsIn(tallies);
      const isRated = ({ rating }: Purchase) => rating !== 'unrated';
      const rated = purchases.filter((it) => isRated(it) && isIn(period, it.date, today));
      const untagged = regretsOf(rated).filter(({ mood, trigger }) => !mood || !trigger);
      const found: unknown[] = [tallies.overall.rated, tallies.overall.regrets, tallies.untagged];
      const expected: unknown[] = [rated.length, regretsOf(rated).length, untagged.length];

      for (const kind of GROUP_KINDS) {
        const entering = rated.filter((it) => GROUPS[kind](it) !== null);
        found.push(talliesOf(tallies, kind).length);
        expected.push(new Set(entering.map((it) => GROUPS[kind](it))).size);
        for (const tally of talliesOf(tallies, kind)) {
          const own = entering.filter((it) => String(GROUPS[kind](it)) === tally.value);
          const opened = purchasesIn(purchases, { facet: tally, span });
          found.push(
            [tally.rated, tally.regrets, tally.regretted],
            countsOf(opened.own.filter(isRated)),
          );
          expected.push(countsOf(own), countsOf(own));

          const finding = findings.find((it) => it.kind === kind && it.value === tally.value);
          const chips = { mood: 6, trigger: 8 }[kind as string];
          const regrets = regretsOf(own).length;
          const times = chips
            ? (regrets * chips) / entering.length
            : (regrets * entering.length) / (own.length * regretsOf(entering).length);
          if (regrets >= 3 && times === 1.5) onBoundary += 1;
          found.push(Boolean(finding), chips || [tally.sittings, tally.halfVotes]);
          expected.push(
            (regrets >= 3 && times >= 1.5) || Boolean(finding?.isClear),
            chips || votesOf(own, kind),
          );
          if (!finding) continue;
          found.push([finding.others.rated, finding.others.regrets]);
          expected.push(countsOf(opened.others.filter(isRated)).slice(0, 2));
        }
      }
      const march = tallyOfMonth(tallies, '2026-03');
      found.push([march.rated, march.regrets, march.regretted]);
      expected.push(countsOf(rated.filter(({ date }) => date.startsWith('2026-03'))));
      expect(found).toEqual(expected);
    };
    const todays = fc.constantFrom('2026-03-01', '2026-03-31', '2026-04-01');
    fc.assert(fc.property(history, fc.constantFrom(...PERIODS), todays, check), {
      seed: 4,
      numRuns: 300,
    });
    expect(onBoundary).toBeGreaterThan(0);
  },
);

it('counting what changed gives what counting afresh does, and leaves the earlier count alone', () => {
  const figuresOf = (tallies: Tallies) => [
    tallies.overall,
    tallies.untagged,
    GROUP_KINDS.flatMap((kind) =>
      talliesOf(tallies, kind)
        .sort((a, b) => (a.value < b.value ? -1 : 1))
        .map((tally) => ({ ...tally, name: tally.name.toLowerCase() })),
    ),
  ];
  const check = (staying: Purchase[], gone: Purchase[], come: Purchase[]) => {
    const earlier = tallyRatings([...staying, ...gone]);
    const afresh = tallyRatings([...come, ...staying]);
    expect(figuresOf(recount(earlier, gone, come))).toEqual(figuresOf(afresh));
    expect(figuresOf(earlier)).toEqual(figuresOf(tallyRatings([...gone, ...staying])));
  };
  fc.assert(fc.property(history, history, history, check), { seed: 4, numRuns: 100 });
});
