import type {ExercisePlan, Workout} from '../model';
import {isRunning} from '../model';
import {nameKey} from '../search';
import {isClosed, lapDistanceM, stopsOf} from '../timing/course';

interface Timed {
  exerciseId: string | null;
  exercise: Pick<ExercisePlan, 'name' | 'sport' | 'segments'>;
}

/** One exercise over one course: the workouts whose laps may be compared. */
export interface Discipline extends Pick<Workout, 'exerciseId' | 'exercise'> {
  key: string;
  /** Finished ones, oldest first. `exercise` is the copy that the newest keeps. */
  workouts: Workout[];
}

/**
 * The same for two workouts only if their laps compare.
 * - The exercise counts, since a flying and a standing 30 m have one course. Without an exercise
 *   of the library, as after an import, its name stands for it.
 * - Distances count to the centimetre, so one that is retyped in another unit is the same.
 * - Transmitter numbers count only where a distance is blank: then they alone tell the course.
 */
export function disciplineKey({exerciseId, exercise}: Timed): string {
  const {name, sport, segments} = exercise;
  return [
    exerciseId ?? nameKey(name),
    sport,
    isClosed(segments),
    segments.map(({distanceM}) => Math.round((distanceM ?? 0) * 100)),
    lapDistanceM(segments) === null ? stopsOf(segments) : '',
  ].join('|');
}

/** The one that was last used comes first. */
export function disciplinesOf(workouts: readonly Workout[]): Discipline[] {
  const newestFirst = workouts
    .filter(workout => !isRunning(workout) && workout.summary.length > 0)
    .sort((a, b) => b.startedAt - a.startedAt);
  const byKey = new Map<string, Discipline>();
  for (const workout of newestFirst) {
    const {exerciseId, exercise} = workout;
    const key = disciplineKey(workout);
    const discipline = byKey.get(key) ?? {
      key,
      exerciseId,
      exercise,
      workouts: [],
    };
    discipline.workouts.push(workout);
    byKey.set(key, discipline);
  }
  byKey.forEach(discipline => discipline.workouts.reverse());
  return [...byKey.values()];
}

/** More than one where the exercise's course was edited between workouts. */
export const disciplinesOfExercise = (
  workouts: readonly Workout[],
  exerciseId: string | null,
): Discipline[] =>
  disciplinesOf(workouts.filter(workout => workout.exerciseId === exerciseId));
