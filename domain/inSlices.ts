/** Cuts a list into slices that weigh at most `limit`. An item that is heavier goes alone. */
export function inSlices<T>(
  items: readonly T[],
  limit: number,
  weightOf: (item: T) => number = () => 1,
): T[][] {
  const slices: T[][] = [];
  let slice: T[] = [];
  let weight = Infinity;
  for (const item of items) {
    const itemWeight = weightOf(item);
    if (weight + itemWeight > limit) {
      slice = [];
      slices.push(slice);
      weight = 0;
    }
    slice.push(item);
    weight += itemWeight;
  }
  return slices;
}
