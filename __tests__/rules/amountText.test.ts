import fc from 'fast-check';
import { AMOUNT_PROBLEMS, amountToText, readAmount, type DecimalMark } from '@/rules/amountText';
import { CURRENCIES, currencyOfRegion } from '@/rules/currencies';
import { largestAmountMinor, linesOf, totalsOf } from '@/rules/money';

describe.each<DecimalMark>(['.', ','])('where the decimal mark is "%s"', (mark) => {
  it.each([
    ['EUR', '3,80', 380],
    ['EUR', '3,8', 380],
    ['EUR', '3.80', 380],
    ['EUR', '12,- ', 1200],
    ['EUR', '4,50 €', 450],
    ['USD', '1,234.56', 123456],
    ['USD', '1.234,56', 123456],
    ['USD', '1 234,56', 123456],
    ['USD', '1\u202f234,56', 123456],
    ['USD', '$12', 1200],
    ['USD', ' 12 ', 1200],
    ['USD', '12.', 1200],
    ['USD', '.5', 50],
    ['USD', '١٢', 1200],
    ['USD', '١٢٫٥', 1250],
    ['USD', '1000000', 100_000_000],
    ['CHF', '1’234.50', 123450],
    ['INR', '₹1,23,456', 12345600],
    ['JPY', '4,444', 4444],
    ['JPY', '５００円', 500],
  ])('reads %s "%s"', (currency, text, amountMinor) => {
    expect(readAmount(text, currency, mark)).toEqual({ amountMinor });
  });

  it('reads back every amount it writes', () => {
    const property = fc.property(fc.constantFrom(...CURRENCIES), fc.nat(), (currency, pick) => {
      const amountMinor = 1 + (pick % largestAmountMinor(currency));
      expect(readAmount(amountToText({ amountMinor, currency }, mark), currency, mark)).toEqual({
        amountMinor,
      });
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

it('lets the region decide an amount that reads both ways', () => {
  expect(readAmount('1,200', 'USD', '.')).toEqual({ amountMinor: 120000 });
  expect(readAmount('1.200', 'EUR', ',')).toEqual({ amountMinor: 120000 });
  expect(readAmount('1.255', 'JOD', '.')).toEqual({ amountMinor: 1255 });
});

it.each([
  ['USD', '', AMOUNT_PROBLEMS.missing],
  ['USD', '12.999', AMOUNT_PROBLEMS.decimals('USD')],
  ['USD', '1,2,3', AMOUNT_PROBLEMS.separators],
  ['USD', '1e3', AMOUNT_PROBLEMS.notANumber],
  ['USD', '-5', AMOUNT_PROBLEMS.notPositive],
  ['USD', '0', AMOUNT_PROBLEMS.notPositive],
  ['USD', '1000000.01', AMOUNT_PROBLEMS.tooLarge],
  ['USD', '€5', AMOUNT_PROBLEMS.otherCurrency('USD')],
  ['JPY', '500.5', AMOUNT_PROBLEMS.decimals('JPY')],
])('says what is wrong with %s "%s"', (currency, text, problem) => {
  expect(readAmount(text, currency, '.')).toEqual({ problem });
});

it('never adds currencies together, and lists the user’s own first', () => {
  const totals = totalsOf(['EUR', 'USD', 'EUR'].map((currency) => ({ currency, amountMinor: 10 })));
  expect(linesOf(totals, 'USD')).toEqual([
    { currency: 'USD', amountMinor: 10 },
    { currency: 'EUR', amountMinor: 20 },
  ]);
});

it('suggests a region’s currency', () => {
  expect(['DE', 'GB', 'JP', 'CH', 'EC', null].map(currencyOfRegion)).toEqual([
    'EUR',
    'GBP',
    'JPY',
    'CHF',
    'USD',
    'USD',
  ]);
});
