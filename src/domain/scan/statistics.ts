/** Returns the element of `values` at rank `fraction` (0 to 1), or 0 if `values` is empty. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  const sortedValues = new Float64Array(values).sort();
  return sortedValues[Math.floor((sortedValues.length - 1) * fraction)] ?? 0;
}

/** Returns the lower median of `values`, or 0 if `values` is empty. */
export function getMedian(values: ArrayLike<number>): number {
  return getQuantile(values, 0.5);
}

/** Returns the fraction of `items` that satisfy `predicate`, or 0 if `items` is empty. */
export function getFraction<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}
