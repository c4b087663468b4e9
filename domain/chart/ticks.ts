const CLOCK_STEPS_S = [15, 30, 60, 120, 300, 600, 900, 1800, 3600];

function stepFor(roughStep: number, onClock: boolean): number {
  const power = 10 ** Math.floor(Math.log10(roughStep));
  const steps = [
    ...(onClock && roughStep > 10 ? CLOCK_STEPS_S : []),
    ...[1, 2, 5].map(digit => digit * power),
  ];
  return steps.find(step => step >= roughStep) ?? 10 * power;
}

/**
 * The round values from `low` to `high`, at most `gaps` steps apart in all. Seconds that are
 * shown `onClock` step by quarters, halves and whole minutes.
 */
export function niceTicks(
  low: number,
  high: number,
  gaps: number,
  onClock = false,
): number[] {
  if (high <= low) {
    return [low];
  }
  const step = stepFor((high - low) / gaps, onClock);
  const first = Math.ceil(low / step - 1e-9);
  const last = Math.floor(high / step + 1e-9);
  return Array.from({length: last - first + 1}, (_, index) =>
    Number(((first + index) * step).toPrecision(12)),
  );
}
