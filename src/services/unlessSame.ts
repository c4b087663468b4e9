/** `next`, or `previous` if it has the same fields, so that what shows it need not redraw. */
export function unlessSame<T extends object>(
  next: T,
  previous: T | undefined,
): T {
  if (!previous || Object.keys(previous).length !== Object.keys(next).length) {
    return next;
  }
  for (const key in next) {
    if (next[key] !== previous[key]) {
      return next;
    }
  }
  return previous;
}

/** `unlessSame` for a list and for each of its items, wherever in the list they have moved. */
export function keepUnchanged<T extends object>(
  next: readonly T[],
  previous: readonly T[] | undefined,
  keyOf: (item: T) => string,
): readonly T[] {
  const before = new Map(previous?.map(item => [keyOf(item), item]));
  return unlessSame<readonly T[]>(
    next.map(item => unlessSame(item, before.get(keyOf(item)))),
    previous,
  );
}
