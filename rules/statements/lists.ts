export function countOf<Item>(
  items: readonly Item[],
  test: (item: Item, index: number) => unknown,
): number {
  return items.reduce((count, item, index) => (test(item, index) ? count + 1 : count), 0);
}

/** From 0 to 1, and 0 of nothing. */
export function shareOf<Item>(
  items: readonly Item[],
  test: (item: Item, index: number) => unknown,
): number {
  return countOf(items, test) / (items.length || 1);
}

/** The first of those that score highest. */
export function bestOf<Item>(
  items: readonly Item[],
  score: (item: Item) => number,
): Item | undefined {
  const scores = items.map(score);
  return items[scores.indexOf(scores.reduce((most, one) => Math.max(most, one), -Infinity))];
}

export function commonestOf<Item>(items: readonly Item[]): Item | undefined {
  const counts = new Map<Item, number>();
  for (const item of items) counts.set(item, (counts.get(item) ?? 0) + 1);
  return bestOf([...counts], ([, count]) => count)?.[0];
}

/** At most `size` items, taken evenly from start to end. */
export function sampleOf<Item>(items: Item[], size: number): Item[] {
  const step = Math.ceil(items.length / size);
  return step > 1 ? items.filter((_, index) => index % step === 0) : items;
}
