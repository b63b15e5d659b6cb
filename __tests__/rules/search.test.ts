import fc from 'fast-check';
import { inLocale } from '../harness/locale';

const TODAY = '2026-01-01';
const usual = {
  amountMinor: 500,
  currency: 'USD',
  date: '2025-06-10',
  category: 'other',
  rating: 'unrated',
};
const PURCHASES = [
  { merchant: 'McDonald’s', amountMinor: 8919, date: '2025-12-31', time: '21:40' },
  { merchant: 'Żabka Łódź', amountMinor: 8919, currency: 'PLN', date: '2025-12-13' },
  { merchant: 'Smørrebrød', amountMinor: 129900, date: '2025-12-03', time: '09:40' },
  { merchant: 'Straße 9', date: TODAY, currency: 'EUR', category: 'dining' },
  { merchant: 'Kırtasiye', note: 'Pens for Zoë', refundedOn: '2025-06-12' },
  { merchant: 'H&M', amountMinor: 5, rating: 'regret', mood: 'bored', trigger: 'social_media' },
  { merchant: 'Müller' },
  { merchant: 'セブンイレブン' },
].map((purchase) => ({ ...usual, ...purchase }));

function searchIn(tag) {
  const app = inLocale(tag);
  const { selectSearchOf } = require('@/store/selectors/search');
  const search = (purchases, query, today = TODAY) =>
    selectSearchOf({ status: { today } })(purchases).find(query);
  return { ...app, search };
}

describe('a search', () => {
  let search;
  beforeAll(() => void ({ search } = searchIn('en-US')));

  it.each([
    ['mcdonalds', ['McDonald’s']],
    ["MCDONALD'S", ['McDonald’s']],
    ['zabka lodz', ['Żabka Łódź']],
    ['łódź żabka', ['Żabka Łódź']],
    ['smorrebrod', ['Smørrebrød']],
    ['strasse', ['Straße 9']],
    ['kirtasiye', ['Kırtasiye']],
    ['hm', ['H&M']],
    ['mueller', ['Müller']],
    ['muller', ['Müller']],
    ['ｾﾌﾞﾝ', ['セブンイレブン']],
    ['zoe', ['Kırtasiye']],
    ['$89.19', ['McDonald’s']],
    ['89.19', ['McDonald’s', 'Żabka Łódź']],
    ['89,19 pln', ['Żabka Łódź']],
    ['1,299.00', ['Smørrebrød']],
    ['$1299', ['Smørrebrød']],
    ['0.05', ['H&M']],
    ['€', ['Straße 9']],
    ['december', ['McDonald’s', 'Żabka Łódź', 'Smørrebrød']],
    ['3 december', ['Smørrebrød']],
    ['Dec 3, 2025', ['Smørrebrød']],
    ['Saturday 13 December 2025', ['Żabka Łódź']],
    ['2025-12-13', ['Żabka Łódź']],
    ['yesterday', ['McDonald’s']],
    ['today', ['Straße 9']],
    ['9:40 pm', ['McDonald’s']],
    ['9:40am', ['Smørrebrød']],
    ['21:40', ['McDonald’s']],
    ['December 13th', ['Żabka Łódź']],
    ['dining', ['Straße 9']],
    ['Bored · Social media', ['H&M']],
    ['regret', ['H&M']],
    ['refunded', ['Kırtasiye']],
    ['mcdonalds today', []],
    ['.*', []],
  ])('for "%s" finds %j', (query, merchants) => {
    expect(search(PURCHASES, query).map(({ merchant }) => merchant)).toEqual(merchants);
  });

  it('for nothing leaves the list as it is', () => {
    expect(search(PURCHASES, '  ')).toBe(PURCHASES);
  });
});

it('moves "yesterday" with the day', () => {
  const { search } = searchIn('en-US');
  expect(search(PURCHASES, 'yesterday')).toEqual([PURCHASES[0]]);
  expect(search(PURCHASES, 'yesterday', '2026-01-02')).toEqual([PURCHASES[3]]);
});

it.each([
  'en-US',
  'en-IN',
  'de-DE',
  'de-CH',
  'fr-FR',
  'fr-CA',
  'pl-PL',
  'he-IL',
  'ar-EG',
  'ja-JP',
  'km-KH',
])('finds any price as it is printed in %s, and not one a cent away', (tag) => {
  const { search, priceText } = searchIn(tag);
  const currencies = fc.constantFrom('USD', 'EUR', 'JPY', 'KWD', 'PLN', 'XOF');
  const property = fc.property(
    fc.integer({ min: 1, max: 1e8 }),
    currencies,
    (amountMinor, currency) => {
      const sought = { ...usual, merchant: 'Shop', amountMinor, currency };
      const other = { ...sought, amountMinor: amountMinor + 1 };
      expect(search([sought, other], priceText(sought))).toEqual([sought]);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});
