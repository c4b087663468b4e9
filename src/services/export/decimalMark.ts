/** With a comma, the cells of a CSV file are separated by semicolons. */
export type DecimalMark = '.' | ',';

/** That of the device's own locale, unless another is named. */
export const decimalMarkOf = (locale?: string): DecimalMark =>
  (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
