import {passKey} from '../../../domain/model';
import type {Lap} from '../../../domain/timing';

/**
 * Finds `lap` in a newer list of its athlete's `laps`. A late pass can change its `number`, and the
 * next pass of an unfinished lap changes its `pass`.
 */
export const findUpdatedLap = (
  laps: readonly Lap[],
  lap: Lap,
): Lap | undefined =>
  laps.find(({pass}) => passKey(pass) === passKey(lap.pass)) ??
  laps[lap.number - 1];
