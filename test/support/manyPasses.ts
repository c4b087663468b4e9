import type {Detection, Workout} from '../../domain/model';
import {aWorkout} from './builders';

/** Three chips lapping at an uneven pace, so that no column is steady but `seq`. */
export const manyPasses = (count: number, firstSeq = 0): Detection[] =>
  Array.from({length: count}, (_, index) => {
    const seq = firstSeq + index;
    return {
      epoch: 0,
      chipId: `A${1 + (seq % 3)}`,
      seq,
      transmitterId: 1,
      tMs: seq * 4_000 + ((seq * 7_919) % 1_000),
      hr: 140 + (seq % 37),
    };
  });

/** A finished workout, and the `edits` that save it with its detections. */
export function aTimedWorkout(count: number, changes: Partial<Workout> = {}) {
  const detections = manyPasses(count);
  const workout = aWorkout(
    {...changes, detectionCount: count},
    detections.slice(0, 9),
  );
  const edits = {workout: [workout], detections: {[workout.id]: detections}};
  return {id: workout.id, workout, detections, edits};
}
