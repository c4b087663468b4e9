/** Hebrew, Arabic and the scripts between them, with their presentation forms. */
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LEFT_TO_RIGHT_MARK = '\u200e';
const SEPARATOR = ' · ';

/**
 * Keeps the parts of a line like `name · 100 m laps` in left-to-right order. A right-to-left name
 * would otherwise reverse the line and pull the `100` away from its unit.
 */
export const preservePartOrder = (text: string): string =>
  RIGHT_TO_LEFT_LETTER.test(text) && text.includes(SEPARATOR)
    ? LEFT_TO_RIGHT_MARK +
      text.replaceAll(SEPARATOR, LEFT_TO_RIGHT_MARK + SEPARATOR)
    : text;
