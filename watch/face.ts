import {darkColors} from '../src/utils/colors';

/** Faces are drawn for the smallest Wear OS screen, and scaled up to the real one. */
export const FACE_SIZE = 192;

/** Beyond this, text would leave the screen. Times already fill it, and do not scale. */
export const LARGEST_TEXT_SCALE = 1.2;

/** On black, a watch's pixels are off. */
export const colors = {...darkColors, page: '#000000'};

// Nunito Sans, in ems.
const DIGIT_WIDTH = 0.6;
const SEPARATOR_WIDTH = 0.27;

/** The largest font size, up to `largest`, at which a time fits in `width`. */
export function fittedSize(
  time: string,
  width: number,
  largest: number,
): number {
  const digits = time.replace(/\D/g, '').length;
  const ems = digits * DIGIT_WIDTH + (time.length - digits) * SEPARATOR_WIDTH;
  return Math.min(largest, Math.floor(width / ems));
}
