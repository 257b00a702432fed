/** Returns the value at `fraction` (0 to 1) of the sorted `values`, or 0 if there are none. */
export function getPercentile(
  values: ArrayLike<number>,
  fraction: number,
): number {
  const sorted = Float64Array.from(values).sort();
  return sorted[Math.round((sorted.length - 1) * fraction)] ?? 0;
}

export function getMedian(values: ArrayLike<number>): number {
  return getPercentile(values, 0.5);
}

/** Returns the fraction of `items` that pass `predicate`, or 0 if there are none. */
export function getShare<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): number {
  return items.filter(predicate).length / Math.max(1, items.length);
}
