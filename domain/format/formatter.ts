import type {Units} from '../model';
import {groupThousands} from './count';
import {formatDistance} from './distance';
import {formatSpeed} from './speed';
import {formatGap, formatTime} from './time';

/** Writes one workout's figures the user's way. A missing figure is the empty string. */
export interface Formatter extends Units {
  time(timeMs: number | null): string;
  gap(gapMs: number | null): string;
  speed(speedMps: number | null): string;
  speedWithUnit(speedMps: number | null): string;
  distance(distanceM: number | null): string;
  distanceWithUnit(distanceM: number | null): string;
  /** As a share of the athlete's maximum, like `87%`. */
  hrShare(hr: number | null, maxHr: number | null): string;
}

const withUnit = (figure: string, unit: string): string =>
  figure && `${figure} ${unit}`;

export function createFormatter(
  {timeFormat, distanceUnit, speedUnit}: Units,
  resolutionMs: number,
): Formatter {
  const distance: Formatter['distance'] = distanceM =>
    groupThousands(formatDistance(distanceM, distanceUnit));
  return {
    timeFormat,
    distanceUnit,
    speedUnit,
    time: timeMs => formatTime(timeMs, timeFormat, resolutionMs),
    gap: gapMs => formatGap(gapMs, timeFormat, resolutionMs),
    speed: speedMps => formatSpeed(speedMps, speedUnit),
    speedWithUnit: speedMps =>
      withUnit(formatSpeed(speedMps, speedUnit), speedUnit),
    distance,
    distanceWithUnit: distanceM => withUnit(distance(distanceM), distanceUnit),
    hrShare: (hr, maxHr) =>
      hr && maxHr ? `${Math.round((hr * 100) / maxHr)}%` : '',
  };
}

/** For a column headed Gap, where a `gapMs` of 0 is a dash. */
export const formatGapCell = (
  format: Formatter,
  gapMs: number | null,
): string => (gapMs === 0 ? '–' : format.gap(gapMs));
