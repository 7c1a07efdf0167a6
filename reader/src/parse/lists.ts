/** The first of the items that score highest. */
export function best<T>(items: Iterable<T>, scoreOf: (item: T) => number): T | undefined {
  let winner: T | undefined;
  let highest = -Infinity;
  for (const item of items) {
    const score = scoreOf(item);
    if (score > highest) [winner, highest] = [item, score];
  }
  return winner;
}

/** From 0 to 1, and 0 of nothing. */
export const shareOf = <T>(items: readonly T[], test: (item: T) => boolean): number =>
  items.filter(test).length / Math.max(1, items.length);

export const median = (values: readonly number[]): number | undefined =>
  values.toSorted((a, b) => a - b)[values.length >> 1];

/** Removes an item from its list, and gives it back. */
export function take<T>(items: T[], item: T | undefined): T | undefined {
  if (item !== undefined) items.splice(items.indexOf(item), 1);
  return item;
}
