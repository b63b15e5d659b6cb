// Two exact one-sided tests. Each gives the logarithm of its chance, because a long history's
// chances are too small for a number to hold, and still have to be put in order.

/** From here on, Stirling's series is right to 13 digits. */
const SERIES_FROM = 20;

function logFactorial(n: number): number {
  if (n < SERIES_FROM) {
    let product = 1;
    for (let factor = 2; factor <= n; factor += 1) product *= factor;
    return Math.log(product);
  }
  const correction = 1 / (12 * n) - 1 / (360 * n ** 3) + 1 / (1260 * n ** 5);
  return n * Math.log(n) - n + Math.log(2 * Math.PI * n) / 2 + correction;
}

function logChoose(n: number, k: number): number {
  return logFactorial(n) - logFactorial(k) - logFactorial(n - k);
}

/** Sums the terms for `from` to `to`, given the first and each one's ratio to the next. */
function logTail(
  from: number,
  to: number,
  logFirst: number,
  ratioAfter: (count: number) => number,
): number {
  let sum = 1;
  // Terms rise to one peak and then fall, so once one is lost in the sum the rest are too.
  for (let count = from, term = 1; count < to && term > sum * Number.EPSILON; count += 1) {
    term *= ratioAfter(count);
    sum += term;
  }
  return Math.min(0, logFirst + Math.log(sum));
}

/** For `hits` or more in a group of `size`, drawn from `total` that hold `totalHits`. */
export function logFisherTail(
  hits: number,
  size: number,
  totalHits: number,
  total: number,
): number {
  const misses = total - totalHits;
  return logTail(
    hits,
    Math.min(size, totalHits),
    logChoose(totalHits, hits) + logChoose(misses, size - hits) - logChoose(total, size),
    (count) => ((totalHits - count) * (size - count)) / ((count + 1) * (misses - size + count + 1)),
  );
}

/** For `hits` or more in `trials`, each with the given chance. */
export function logBinomialTail(hits: number, trials: number, chance: number): number {
  return logTail(
    hits,
    trials,
    logChoose(trials, hits) + hits * Math.log(chance) + (trials - hits) * Math.log(1 - chance),
    (count) => ((trials - count) * chance) / ((count + 1) * (1 - chance)),
  );
}
