/** A figure, already written the user's way, and what it is. */
export interface Stat {
  value: string;
  label: string;
}

/** The size at which a long figure takes the room that `digits` characters take at full size. */
export const fittedSize = (
  value: string,
  size: number,
  digits: number,
): number => Math.floor(size * Math.min(1, digits / value.length));
