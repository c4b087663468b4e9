/** From 0 up to, but not including, 1. */
export type Random = () => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Lehmer's generator. The same seed always gives the same numbers. */
export function seededRandom(seed: string | number): Random {
  let state = 1;
  for (const sign of `${seed}..`) {
    state = (state * MULTIPLIER + sign.charCodeAt(0)) % MODULUS || 1;
  }
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

export const between = (random: Random, low: number, high: number): number =>
  low + random() * (high - low);

export function pick<T>(random: Random, items: readonly T[]): T {
  const item = items[Math.floor(random() * items.length)];
  if (item === undefined) {
    throw new Error('There is nothing to pick from');
  }
  return item;
}
