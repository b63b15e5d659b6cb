import fc from 'fast-check';
import { AMOUNT_PROBLEMS, withoutMarks } from '@/rules/amountText';
import { CURRENCIES, currencyOfRegion } from '@/rules/currencies';
import { findCurrencies } from '@/rules/currencyMarks';
import { CURRENCY_NAMES } from '@/rules/currencyNames';
import { largestAmountMinor, linesOf, spendingOf, totalsOf } from '@/rules/money';
import { inLocale } from '../harness/locale';

describe.each(['en-US', 'de-DE'])('in %s', (tag) => {
  let app;
  beforeAll(() => void (app = inLocale(tag)));

  it.each([
    ['EUR', '3,80', 380],
    ['EUR', '3,8', 380],
    ['EUR', '3.80', 380],
    ['EUR', '12,- ', 1200],
    ['EUR', '4,50 €', 450],
    ['EUR', '4€50', 450],
    ['USD', '1,234.56', 123456],
    ['USD', '1.234,56', 123456],
    ['USD', '1 234,56', 123456],
    ['USD', '1\u202f234,56', 123456],
    ['USD', '$12', 1200],
    ['USD', '$.50', 50],
    ['USD', '12 dollars', 1200],
    ['USD', ' 12 ', 1200],
    ['USD', '12.', 1200],
    ['USD', '.5', 50],
    ['USD', '١٢', 1200],
    ['USD', '١٢٫٥', 1250],
    ['USD', '1000000', 100_000_000],
    ['CAD', '$12', 1200],
    ['CAD', '12 dollars', 1200],
    ['MXN', '$12', 1200],
    ['MXN', '12 pesos', 1200],
    ['NOK', 'kr 200,-', 20000],
    ['SEK', '200:-', 20000],
    ['EGP', '£12', 1200],
    ['CNY', '¥12', 1200],
    ['TWD', '30元', 3000],
    ['CHF', '1’234.50', 123450],
    ['CHF', 'Fr. 12.–', 1200],
    ['INR', '₹1,23,456', 12345600],
    ['INR', 'Rs.500/-', 50000],
    ['JPY', '4,444', 4444],
    ['JPY', '５００円', 500],
  ])('reads %s "%s"', (currency, amount, amountMinor) => {
    expect(app.readTyped({ amount, currency })).toEqual({ amountMinor, currency });
  });

  it.each([
    ['USD', '2500円', 'JPY', 2500],
    ['USD', '฿500', 'THB', 50000],
    ['USD', 'MX$200', 'MXN', 20000],
    ['USD', 'R$50', 'BRL', 5000],
    ['USD', '₺300', 'TRY', 30000],
    ['USD', '12 GBP', 'GBP', 1200],
    ['USD', 'gbp12', 'GBP', 1200],
    ['USD', '£12', 'GBP', 1200],
    ['USD', '€5', 'EUR', 500],
    ['USD', '5 Euros', 'EUR', 500],
    ['USD', '$12 CAD', 'CAD', 1200],
    ['USD', 'AUD $12', 'AUD', 1200],
    ['USD', '12 Canadian dollars', 'CAD', 1200],
    ['USD', 'S$12', 'SGD', 1200],
    ['USD', '9,000원', 'KRW', 9000],
    ['USD', '50.000đ', 'VND', 50000],
    ['USD', '500 yen', 'JPY', 500],
    ['USD', 'S/. 12', 'PEN', 1200],
    ['USD', 'RM12', 'MYR', 1200],
    ['EUR', '3000 Ft', 'HUF', 300000],
    ['EUR', '50 zł', 'PLN', 5000],
    ['EUR', '50 zl', 'PLN', 5000],
    ['EUR', '300 Kč', 'CZK', 30000],
    ['EUR', '300,- Kč', 'CZK', 30000],
    ['EUR', 'US$12', 'USD', 1200],
    ['CAD', '12 $ US', 'USD', 1200],
  ])('with %s selected, "%s" is in %s', (selected, amount, currency, amountMinor) => {
    expect(app.readTyped({ amount, currency: selected })).toEqual({ amountMinor, currency });
  });

  it.each([
    ['EUR', '$45', '$', ['USD', 'CAD', 'AUD']],
    ['EUR', '200 kr', 'kr', ['SEK', 'NOK', 'DKK']],
    ['USD', '¥500', '¥', ['JPY', 'CNY']],
    ['USD', '200 pesos', 'pesos', ['MXN']],
    ['GBP', '50p', 'p', ['BWP']],
    ['USD', '5m', 'm', ['LSL']],
  ])('with %s selected, asks about "%s"', (currency, amount, mark, likeliest) => {
    const { problem, choices } = app.readTyped({ amount, currency });
    expect(problem).toBe(AMOUNT_PROBLEMS.whichCurrency(mark));
    expect(choices.slice(0, likeliest.length)).toEqual(likeliest);
  });

  it('reads back every amount it offers for editing', () => {
    const property = fc.property(fc.constantFrom(...CURRENCIES), fc.nat(), (currency, pick) => {
      const money = { amountMinor: 1 + (pick % largestAmountMinor(currency)), currency };
      expect(app.readTyped(app.toTyped(money))).toEqual(money);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

it('lets the region decide an amount that reads both ways', () => {
  const read = (tag, amount, currency) => inLocale(tag).readTyped({ amount, currency }).amountMinor;
  expect(read('en-US', '1,200', 'USD')).toBe(120000);
  expect(read('de-DE', '1.200', 'EUR')).toBe(120000);
  expect(read('en-US', '1.255', 'JOD')).toBe(1255);
});

describe('a wrong amount', () => {
  let app;
  beforeAll(() => void (app = inLocale('en-US')));

  it.each([
    ['USD', '', AMOUNT_PROBLEMS.missing],
    ['USD', '12.999', AMOUNT_PROBLEMS.decimals('USD')],
    ['USD', '1,2,3', AMOUNT_PROBLEMS.separators],
    ['USD', '1e3', AMOUNT_PROBLEMS.notANumber],
    ['USD', '12%', AMOUNT_PROBLEMS.notANumber],
    ['USD', '-5', AMOUNT_PROBLEMS.notPositive],
    ['USD', '5-', AMOUNT_PROBLEMS.notPositive],
    ['USD', '0', AMOUNT_PROBLEMS.notPositive],
    ['USD', '$0.00', AMOUNT_PROBLEMS.notPositive],
    ['USD', '1000000.01', AMOUNT_PROBLEMS.tooLarge()],
    ['USD', '$1,000,000.01', AMOUNT_PROBLEMS.tooLarge()],
    ['USD', '9'.repeat(61), AMOUNT_PROBLEMS.tooLong],
    ['USD', '50¢', AMOUNT_PROBLEMS.unknownMark('¢')],
    ['JPY', '5万円', AMOUNT_PROBLEMS.unknownMark('万円')],
    ['USD', '€5 USD', AMOUNT_PROBLEMS.twoCurrencies],
    ['JPY', '500.5', AMOUNT_PROBLEMS.decimals('JPY')],
    ['USD', '500.5円', AMOUNT_PROBLEMS.decimals('JPY')],
  ])('is explained: %s "%s"', (currency, amount, problem) => {
    expect(app.readTyped({ amount, currency })).toMatchObject({ problem });
  });

  it('is never a sign of any script, read as if it were not there', () => {
    const signs = Array.from({ length: 0xffff }, (_, code) => String.fromCharCode(code)).filter(
      (sign) => /\p{Sc}/u.test(sign),
    );
    const dropped = signs.filter((sign) => {
      const { currency, problem } = app.readTyped({ amount: `${sign}12`, currency: 'CHF' });
      return currency === 'CHF' && !problem;
    });
    expect(signs.length).toBeGreaterThan(50);
    expect(dropped).toEqual([]);
  });
});

const LOCALES = `ar-AE ar-EG ar-KW ar-MA ar-SA ar-TN bg-BG bn-BD cs-CZ da-DK de-AT de-CH de-DE el-GR
  en-AU en-CA en-DE en-GB en-IN en-NG en-US en-ZA es-AR es-CL es-ES es-MX es-PE fa-IR fi-FI fil-PH
  fr-CA fr-CH fr-FR he-IL hi-IN hu-HU id-ID is-IS it-IT ja-JP ko-KR mr-IN ms-MY my-MM nb-NO ne-NP
  nl-NL pl-PL pt-BR pt-PT ro-RO ru-RU sv-SE sw-KE th-TH tr-TR uk-UA ur-PK vi-VN zh-CN zh-TW`;

it.each(LOCALES.split(/\s+/))('reads its own printed prices in %s', (tag) => {
  const { priceText, readTyped } = inLocale(tag);
  const prices = CURRENCIES.flatMap((currency) =>
    [1255, 987_654].map((amountMinor) => ({ amountMinor, currency })),
  );
  expect(
    prices.map((price) => readTyped({ amount: priceText(price), currency: price.currency })),
  ).toEqual(prices);
});

it.each([
  ['fr-FR', 'GBP'],
  ['bg-BG', 'USD'],
  ['ar-EG', 'KWD'],
  ['en-CA', 'JPY'],
  ['he-IL', 'ILS'],
])('knows the %s sign for %s while another currency is selected', (tag, currency) => {
  const { priceText, readTyped } = inLocale(tag);
  const price = { amountMinor: 123_456, currency };
  expect(readTyped({ amount: priceText(price), currency: 'EUR' })).toEqual(price);
});

it('isolates a right-to-left price, and adds nothing to any other', () => {
  const price = { amountMinor: 59590, currency: 'ILS' };
  expect(inLocale('he-IL').priceText(price)).toMatch(/^\u200e\u2068.*595\.90.*\u2069$/);
  expect(inLocale('en-US').priceText(price)).toBe('₪595.90');
});

it('takes a mark off when another currency is chosen', () => {
  expect(['MX$1,200.50', '12,5 zł', 'abc'].map(withoutMarks)).toEqual(['1,200.50', '12,5', 'abc']);
});

it('finds a currency by code, name or sign', () => {
  expect(Object.keys(CURRENCY_NAMES)).toEqual(CURRENCIES);
  expect(findCurrencies('peso')).toEqual(['MXN', 'ARS', 'CLP', 'COP', 'CUP', 'DOP', 'PHP', 'UYU']);
  expect(
    ['zł', 'eur', '€', 'swiss', 'new zea', 'krona', 'RON'].map((q) => findCurrencies(q)[0]),
  ).toEqual(['PLN', 'EUR', 'EUR', 'CHF', 'NZD', 'SEK', 'RON']);
  expect(findCurrencies('doubloon')).toEqual([]);
});

it('never adds currencies together, and lists the user’s own first', () => {
  const totals = totalsOf(['EUR', 'USD', 'EUR'].map((currency) => ({ currency, amountMinor: 10 })));
  expect(linesOf(totals, 'USD')).toEqual([
    { currency: 'USD', amountMinor: 10 },
    { currency: 'EUR', amountMinor: 20 },
  ]);
});

it('leaves a refunded purchase out of a total', () => {
  const bought = { currency: 'USD', amountMinor: 10 };
  expect(spendingOf([bought, { ...bought, refundedOn: '2026-03-01' }])).toEqual({ USD: 10 });
});

it('suggests a region’s currency', () => {
  expect(['DE', 'GB', 'JP', 'CH', 'EC', null].map(currencyOfRegion).join(' ')).toBe(
    'EUR GBP JPY CHF USD USD',
  );
});

it('suggests a currency for a language with no region', () => {
  expect(['de', 'ja', 'pl', 'en', 'de-CH'].map((tag) => inLocale(tag).deviceCurrency())).toEqual([
    'EUR',
    'JPY',
    'PLN',
    'USD',
    'CHF',
  ]);
});
