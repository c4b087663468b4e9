/** How many items at the head of a sorted list pass the test. */
export function countLeading<T>(
  list: readonly T[],
  leads: (item: T) => boolean,
): number {
  let low = 0;
  let high = list.length;
  // The answer is nearly always "all of them", so the search looks at the end first.
  let middle = high - 1;
  while (low < high) {
    if (leads(list[middle] as T)) {
      low = middle + 1;
    } else {
      high = middle;
    }
    middle = Math.floor((low + high) / 2);
  }
  return low;
}

/** Inserts into a sorted list, after any equal items, and returns the place. */
export function insertSorted<T>(
  list: T[],
  item: T,
  compare: (a: T, b: T) => number,
): number {
  const place = countLeading(list, other => compare(other, item) <= 0);
  if (place === list.length) {
    list.push(item);
  } else {
    list.splice(place, 0, item);
  }
  return place;
}
