import type {SpeedUnit} from '../model';
import {METRES_IN} from './distance';
import {clockFields} from './time';

/** The speed as a number in the unit. A pace comes in seconds a kilometre. */
export function speedIn(unit: SpeedUnit, speedMps: number): number {
  switch (unit) {
    case 'm/s':
      return speedMps;
    case 'km/h':
      return (speedMps * 3600) / METRES_IN.km;
    case 'mph':
      return (speedMps * 3600) / METRES_IN.mi;
    case 'min/km':
      return METRES_IN.km / speedMps;
  }
}

/** Half up, also where the nearest float lies a hair under the half, as that of 1.005 does. */
const roundHalfUp = (value: number): number => Math.round(value + 1e-9);

/** The figure alone. */
export function formatSpeed(speedMps: number | null, unit: SpeedUnit): string {
  if (!speedMps) {
    return '';
  }
  const value = speedIn(unit, speedMps);
  return unit === 'min/km'
    ? clockFields(roundHalfUp(value))
    : (roundHalfUp(value * 100) / 100).toFixed(2);
}
