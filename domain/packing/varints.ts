// Whole numbers as URL-safe base64 digits, lowest first: five bits of the number in each, and a
// sixth that says another follows. Arithmetic, not shifts, since those stop at 32 bits.
const DIGITS =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const BASE = 32;
const HIGHEST_PLACE = BASE ** 9;

const DIGIT_VALUES = new Int8Array(128).map((_, code) =>
  DIGITS.indexOf(String.fromCharCode(code)),
);

export class PackingError extends Error {
  override name = 'PackingError';
}

export function writeVarints(numbers: readonly number[]): string {
  const codes: number[] = [];
  for (let index = 0; index < numbers.length; index++) {
    let rest = numbers[index] ?? 0;
    while (rest >= BASE) {
      const low = rest % BASE;
      codes.push(DIGITS.charCodeAt(BASE + low));
      rest = (rest - low) / BASE;
    }
    codes.push(DIGITS.charCodeAt(rest));
  }
  return String.fromCharCode.apply(null, codes);
}

export function readVarints(text: string): number[] {
  const numbers: number[] = [];
  let value = 0;
  let place = 1;
  for (let index = 0; index < text.length; index++) {
    const digit = DIGIT_VALUES[text.charCodeAt(index)] ?? -1;
    if (digit < 0 || place > HIGHEST_PLACE) {
      throw new PackingError(`A batch has no valid number at ${index}`);
    }
    if (digit >= BASE) {
      value += (digit - BASE) * place;
      place *= BASE;
    } else {
      numbers.push(value + digit * place);
      value = 0;
      place = 1;
    }
  }
  if (place > 1) {
    throw new PackingError('A batch ends in the middle of a number');
  }
  return numbers;
}
