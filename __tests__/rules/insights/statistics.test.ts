import { logBinomialTail, logFisherTail } from '@/rules/insights/statistics';

it.each([
  ['the lady tasting tea, all four', [4, 4, 4, 8], 1 / 70],
  ['the lady tasting tea, three', [3, 4, 4, 8], 17 / 70],
  ['four aces in a hand', [4, 5, 4, 52], 48 / 2_598_960],
  ['a table that leaves no other way', [3, 5, 8, 10], 1],
] as const)('Fisher’s test matches %s', (_name, [hits, size, totalHits, total], expected) => {
  expect(logFisherTail(hits, size, totalHits, total)).toBeCloseTo(Math.log(expected), 9);
});

it('the binomial test matches coins and dice', () => {
  expect(Math.exp(logBinomialTail(8, 10, 0.5))).toBeCloseTo(56 / 1024, 12);
  expect(Math.exp(logBinomialTail(51, 235, 1 / 6))).toBeCloseTo(0.02654, 5);
});

it('both hold for counts whose factorials and chances overflow', () => {
  expect(Math.exp(logBinomialTail(5001, 10_001, 0.5))).toBeCloseTo(0.5, 7);
  expect(logBinomialTail(3, 10_000, 0.5)).toBeCloseTo(0, 7);
  expect(logBinomialTail(5000, 5000, 0.5)).toBeCloseTo(5000 * Math.log(0.5), 6);
  expect(Math.exp(logFisherTail(2501, 5001, 5000, 10_000))).toBeCloseTo(0.5, 7);
});
