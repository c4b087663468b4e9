import type {Athlete, Correction, Workout} from '../../../domain/model';
import type {RecordLists} from '../storage';

/**
 * Returns the library athlete who got their chip through `correction`, by "Keep it as their chip".
 * That choice is not stored, so it is inferred: they have the chip now, and nobody joined `workout`
 * with it. Once they have started a later workout with the chip, it counts as their own.
 */
export function findChipKeeper(
  records: Pick<RecordLists, 'athlete' | 'workout'>,
  workout: Pick<Workout, 'roster' | 'startedAt'>,
  correction: Correction,
): Athlete | undefined {
  if (correction.kind !== 'assignChip') {
    return undefined;
  }
  const {athleteId, chipId} = correction;
  const isOnRoster = workout.roster.some(entry => entry.chipId === chipId);
  const isOnLaterRoster = records.workout
    .filter(({startedAt}) => startedAt > workout.startedAt)
    .flatMap(({roster}) => roster)
    .some(entry => entry.athleteId === athleteId && entry.chipId === chipId);
  if (isOnRoster || isOnLaterRoster) {
    return undefined;
  }
  return records.athlete.find(
    athlete => athlete.id === athleteId && athlete.chipId === chipId,
  );
}
