import type {Lap} from './results';
import {counts} from './results';

/** Whether a lap is so far from the athlete's median that it deserves a look. It still counts. */
export const isDoubtful = (lap: Lap, medianMs: number | null): boolean =>
  medianMs !== null &&
  counts(lap) &&
  (lap.lapMs * 100 > medianMs * 180 || lap.lapMs * 100 < medianMs * 55);
