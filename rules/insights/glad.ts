import { spendingOf, type Totals } from '../money';
import { inGroup, isSameFacet } from './facets';
import type { Finding } from './findings';
import { categoryOf, purchasesRated, talliesOf, type Tallies, type Tally } from './tally';

const FEWEST_WORTH_IT = 3;
const MOST_SHOWN = { merchant: 3, category: 2 } as const;

export interface Glad extends Tally {
  wellSpent: Totals;
}

/** The share rated worth it, with one rating added each way so that 9 of 10 outranks 3 of 3. */
function steadiedShare({ worthIt, rated }: Tally): number {
  return (worthIt + 1) / (rated + 2);
}

/** The merchants, then the categories, where at least two purchases in three were worth it. */
export function gladOf(tallies: Tallies, findings: readonly Finding[]): Glad[] {
  const best = (kind: keyof typeof MOST_SHOWN, isTelling: (tally: Tally) => boolean): Tally[] =>
    talliesOf(tallies, kind)
      .filter(({ worthIt, rated }) => worthIt >= FEWEST_WORTH_IT && 3 * worthIt >= 2 * rated)
      .filter((tally) => isTelling(tally) && !findings.some((found) => isSameFacet(found, tally)))
      .sort((a, b) => steadiedShare(b) - steadiedShare(a) || (a.value < b.value ? -1 : 1))
      .slice(0, MOST_SHOWN[kind]);

  // Nobody chooses to spend more on bills.
  const merchants = best('merchant', (tally) => categoryOf(tally) !== 'bills');
  // A category that is mostly one of those merchants would only repeat it.
  const categories = best(
    'category',
    ({ value, rated }) =>
      value !== 'bills' &&
      value !== 'other' &&
      !merchants.some((shown) => categoryOf(shown) === value && 2 * shown.rated > rated),
  );
  const worthIt = purchasesRated(tallies, 'worth_it');
  return [...merchants, ...categories].map((tally) => ({
    ...tally,
    wellSpent: spendingOf(inGroup(worthIt, tally)),
  }));
}
