// Two exact one-sided tests. Terms are summed from logarithms, so large counts do not overflow.

const logFactorials: number[] = [0];

function logFactorial(n: number): number {
  for (let next = logFactorials.length; next <= n; next += 1) {
    logFactorials.push((logFactorials[next - 1] as number) + Math.log(next));
  }
  return logFactorials[n] as number;
}

function logChoose(n: number, k: number): number {
  return logFactorial(n) - logFactorial(k) - logFactorial(n - k);
}

function tail(from: number, to: number, logTerm: (count: number) => number): number {
  let sum = 0;
  for (let count = from; count <= to; count += 1) {
    const term = Math.exp(logTerm(count));
    // Terms rise to one peak and then fall, so the rest can no longer change the sum.
    if (term < sum * Number.EPSILON) break;
    sum += term;
  }
  return Math.min(1, sum);
}

/** The chance of `hits` or more in a group of `size`, drawn from `total` that hold `totalHits`. */
export function fisherTail(hits: number, size: number, totalHits: number, total: number): number {
  const ways = logChoose(total, size);
  return tail(
    hits,
    Math.min(size, totalHits),
    (count) => logChoose(totalHits, count) + logChoose(total - totalHits, size - count) - ways,
  );
}

/** The chance of `hits` or more in `trials`, each with the given chance. */
export function binomialTail(hits: number, trials: number, chance: number): number {
  return tail(
    hits,
    trials,
    (count) =>
      logChoose(trials, count) + count * Math.log(chance) + (trials - count) * Math.log(1 - chance),
  );
}
