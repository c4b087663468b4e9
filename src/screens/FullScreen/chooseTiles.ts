export interface TileWishes {
  count: number;
  rosterIds: readonly string[];
  pinnedIds: readonly string[];
  /** The latest first. */
  latestFinisherIds: readonly string[];
}

/**
 * Whom full screen shows: the pinned, then the latest finishers, then the first of the roster.
 * Whoever stays keeps their tile, so a coach's eye never has to hunt. Gives `shown` if all stay.
 */
export function chooseTiles(
  shown: readonly string[],
  {count, rosterIds, pinnedIds, latestFinisherIds}: TileWishes,
): readonly string[] {
  const pinned = pinnedIds.filter(id => rosterIds.includes(id));
  const wanted = [
    ...new Set([...pinned, ...latestFinisherIds, ...rosterIds]),
  ].slice(0, count);
  const arriving = rosterIds.filter(
    id => wanted.includes(id) && !shown.includes(id),
  );
  if (arriving.length === 0 && wanted.length === shown.length) {
    return shown;
  }
  const kept = shown.flatMap(id =>
    wanted.includes(id) ? id : (arriving.shift() ?? []),
  );
  return [...kept, ...arriving];
}
