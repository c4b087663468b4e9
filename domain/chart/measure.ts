import type {Formatter} from '../format';
import {speedIn} from '../format';
import type {Lap} from '../timing';

/** What a chart's height stands for. */
export interface Measure {
  name: string;
  unit: string;
  /** Whether its values are seconds that are read as minutes and seconds. */
  onClock: boolean;
  lowerIsFaster: boolean;
  valueOf(lap: Lap): number | null;
  figureOf(lap: Lap): string;
}

/** Speed in the user's unit, or time where the course has no distance. */
export function measureFor(laps: readonly Lap[], format: Formatter): Measure {
  if (laps.some(({speedMps}) => speedMps !== null)) {
    const isPace = format.speedUnit === 'min/km';
    return {
      name: isPace ? 'Pace' : 'Speed',
      unit: format.speedUnit,
      onClock: isPace,
      lowerIsFaster: isPace,
      valueOf: ({speedMps}) =>
        speedMps === null ? null : speedIn(format.speedUnit, speedMps),
      figureOf: ({speedMps}) => format.speed(speedMps),
    };
  }
  const onClock = format.timeFormat === 'mm:ss.hh';
  return {
    name: 'Time',
    unit: onClock ? 'min:s' : 's',
    onClock,
    lowerIsFaster: true,
    valueOf: ({lapMs}) => (lapMs === null ? null : lapMs / 1000),
    figureOf: ({lapMs}) => format.time(lapMs),
  };
}
