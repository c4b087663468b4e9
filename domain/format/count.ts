/** Separates the thousands of the integer part: `1500.125` becomes `1,500.125`. */
export const groupThousands = (figure: string): string =>
  figure.replace(/\d+/, digits => digits.replace(/\B(?=(\d{3})+$)/g, ','));

/** A whole number with thousands marked: `200,000`. */
export const formatCount = (count: number): string =>
  groupThousands(String(count));

/** `1 lap`, `2 laps`. */
export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${formatCount(count)} ${count === 1 ? one : many}`;
