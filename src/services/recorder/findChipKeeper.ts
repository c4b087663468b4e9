import type {Athlete, Correction, Workout} from '../../../domain/model';
import type {RecordLists} from '../storage';

/**
 * Returns the library athlete who got their current chip through `correction`. Once they have
 * started a workout after `startedAt` with it, the chip no longer depends on the correction.
 */
export function findChipKeeper(
  records: Pick<RecordLists, 'athlete' | 'workout'>,
  {startedAt}: Workout,
  correction: Correction,
): Athlete | undefined {
  if (correction.kind !== 'assignChip' || !correction.isKept) {
    return undefined;
  }
  const {athleteId, chipId} = correction;
  const wasUsedLater = records.workout
    .filter(workout => workout.startedAt > startedAt)
    .flatMap(workout => workout.roster)
    .some(entry => entry.athleteId === athleteId && entry.chipId === chipId);
  return wasUsedLater
    ? undefined
    : records.athlete.find(
        athlete => athlete.id === athleteId && athlete.chipId === chipId,
      );
}
