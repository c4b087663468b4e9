import {formatCount} from '../../../domain/format';

/** A figure, already written the user's way, and what it is. */
export interface Stat {
  value: string;
  label: string;
}

/** Returns a stat for `count`, labelled with the singular `noun` or its plural. */
export const createCountStat = (count: number, noun: string): Stat => ({
  value: formatCount(count),
  label: count === 1 ? noun : `${noun}s`,
});

/** The size at which a long figure takes the room that `digits` characters take at full size. */
export const fittedSize = (
  value: string,
  size: number,
  digits: number,
): number => Math.floor(size * Math.min(1, digits / value.length));

// The widths of the figure font's signs, as shares of its size.
const DIGIT_EM = 0.6;
const POINT_EM = 0.28;

/** The largest size at which a figure is no wider than `width`. */
export function sizeToFit(value: string, width: number): number {
  const digits = value.replace(/[.:]/g, '').length;
  const widthEm = digits * DIGIT_EM + (value.length - digits) * POINT_EM;
  return Math.floor(width / widthEm);
}
