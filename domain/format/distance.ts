import type {DistanceUnit} from '../model';

export const METRES_IN: Record<DistanceUnit, number> = {
  m: 1,
  km: 1000,
  yd: 0.9144,
  mi: 1609.344,
};

/** Enough to show a short sprint in kilometres or miles. */
const DECIMALS: Record<DistanceUnit, number> = {m: 2, km: 3, yd: 2, mi: 3};
const SIGNIFICANT_DIGITS = 3;

/** The bare number, for an input or a CSV cell: no unit, trailing zeros or thousands separator. */
export function formatDistance(
  distanceM: number | null,
  unit: DistanceUnit,
): string {
  if (!distanceM) {
    return '';
  }
  const value = distanceM / METRES_IN[unit];
  const decimalsForDigits =
    SIGNIFICANT_DIGITS - 1 - Math.floor(Math.log10(value));
  return value
    .toFixed(Math.min(20, Math.max(DECIMALS[unit], decimalsForDigits)))
    .replace(/\.?0+$/, '');
}

/** In metres or yards, `1,500` is as likely fifteen hundred as one and a half. */
const mayBeThousands = (typed: string, unit: DistanceUnit): boolean =>
  DECIMALS[unit] < 3 && /^[1-9]\d{0,2},\d{3}$/.test(typed.trim());

/** Metres from a typed distance with a decimal point or comma: null if blank, NaN if unclear. */
export function parseDistance(
  typed: string,
  unit: DistanceUnit,
): number | null {
  const text = typed.trim().replace(',', '.');
  if (text === '') {
    return null;
  }
  if (mayBeThousands(typed, unit) || !/^-?(\d+\.?\d*|\.\d+)$/.test(text)) {
    return NaN;
  }
  // Twelve digits drop the noise of the multiplication: 1.1 km is 1100 m, not 1100.0000000000002.
  return Number((Number(text) * METRES_IN[unit]).toPrecision(12));
}
