/** Inserts into a sorted list, after any equal items, and returns the place. */
export function insertSorted<T>(
  list: T[],
  item: T,
  compare: (a: T, b: T) => number,
): number {
  let low = 0;
  let high = list.length;
  // Nearly every item belongs at the end, so the search looks there first.
  let middle = high - 1;
  while (low < high) {
    if (compare(list[middle] as T, item) <= 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
    middle = Math.floor((low + high) / 2);
  }
  if (low === list.length) {
    list.push(item);
  } else {
    list.splice(low, 0, item);
  }
  return low;
}
