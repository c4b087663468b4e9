import type {ExercisePreview, WorkoutPreview} from '../api';
import type {ExercisePlan, Workout} from '../model';

const LEADERS = 3;

export const previewExercise = ({
  name,
  sport,
  mode,
  segments,
}: ExercisePlan): ExercisePreview => ({
  kind: 'exercise',
  name,
  sport,
  mode,
  segments,
});

export const previewWorkout = (workout: Workout): WorkoutPreview => ({
  kind: 'workout',
  name: workout.title,
  sport: workout.exercise.sport,
  mode: workout.exercise.mode,
  teamName: workout.teamName,
  localDate: workout.localDate,
  resolutionMs: workout.resolutionMs,
  athleteCount: workout.roster.length,
  leaders: workout.summary.slice(0, LEADERS).map(figures => ({
    ...figures,
    name:
      workout.roster.find(({athleteId}) => athleteId === figures.athleteId)
        ?.name ?? '',
  })),
});
