import {LIMITS} from '../../domain/model';
import {anAthlete, aPlan, course, rosterOf} from './builders';
import {aTimedWorkout} from './manyPasses';

const LONGEST_NAME = '走'.repeat(LIMITS.nameLength);

export const aClub = (length: number) =>
  Array.from({length}, (_, n) =>
    anAthlete({name: LONGEST_NAME, chipId: `A${n}`}),
  );

/** A workout at every limit at once, with the costliest kind of correction. */
export function theLargestWorkout() {
  const roster = rosterOf(aClub(LIMITS.rosterSize));
  return aTimedWorkout(LIMITS.detections, {
    title: LONGEST_NAME,
    note: '走'.repeat(LIMITS.noteLength),
    exercise: aPlan({
      segments: course([...Array(LIMITS.segments + 1).keys()].join('→')),
    }),
    roster,
    corrections: Array.from({length: LIMITS.corrections}, (_, n) => ({
      kind: 'handOver',
      pass: {epoch: 0, chipId: 'A1', seq: n * 30},
      athleteId: roster[n % roster.length].athleteId,
    })),
  });
}
