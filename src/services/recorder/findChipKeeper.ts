import type {Athlete, Correction, Workout} from '../../../domain/model';
import type {RecordLists} from '../storage';

/**
 * Returns the library athlete who got their chip through `correction`, by "Keep it as their chip".
 * That choice is not stored, so it is inferred: they have the chip now, joined `workout` without
 * one, and were last saved while it ran. After a later workout with the chip, it is their own.
 */
export function findChipKeeper(
  records: Pick<RecordLists, 'athlete' | 'workout'>,
  {roster, startedAt, endedAt}: Workout,
  correction: Correction,
): Athlete | undefined {
  if (correction.kind !== 'assignChip') {
    return undefined;
  }
  const {athleteId, chipId} = correction;
  const athlete = records.athlete.find(({id}) => id === athleteId);
  if (athlete?.chipId !== chipId) {
    return undefined;
  }

  const {updatedAt} = athlete.sync;
  const wasSavedDuringWorkout =
    updatedAt >= startedAt && updatedAt <= (endedAt ?? Infinity);
  const joinedWithoutChip = roster.some(
    entry => entry.athleteId === athleteId && entry.chipId === null,
  );
  const isChipOnRoster = roster.some(entry => entry.chipId === chipId);
  const wasUsedLater = records.workout
    .filter(workout => workout.startedAt > startedAt)
    .flatMap(workout => workout.roster)
    .some(entry => entry.athleteId === athleteId && entry.chipId === chipId);

  const wasKept = wasSavedDuringWorkout && joinedWithoutChip && !isChipOnRoster;
  return wasKept && !wasUsedLater ? athlete : undefined;
}
