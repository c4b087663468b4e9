/** Half up, in integers: dividing seconds by 0.02 misplaces one half-way case in nine. */
export const roundMs = (timeMs: number, resolutionMs: number): number =>
  Math.floor((2 * timeMs + resolutionMs) / (2 * resolutionMs)) * resolutionMs;

/** The difference of two times as they are shown, so that a screen agrees with itself. */
export const shownGapMs = (
  timeMs: number,
  fromMs: number,
  resolutionMs: number,
): number => roundMs(timeMs, resolutionMs) - roundMs(fromMs, resolutionMs);
