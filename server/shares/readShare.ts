import type {ShareKind, SharePreview, WorkoutPayload} from '../../domain/api';
import {
  ApiError,
  exerciseShareSchema,
  workoutShareSchema,
} from '../../domain/api';
import type {Detection, Exercise, Workout} from '../../domain/model';
import {newId} from '../../domain/model';
import {
  checkBatches,
  packBatches,
  PackingError,
  unpackBatches,
} from '../../domain/packing';
import {
  previewExercise,
  previewWorkout,
  takeSnapshot,
} from '../../domain/sharing';
import {parse} from '../http/parse';

/** The recipient's copy, ready to be added. */
export interface SharedRecord {
  kind: ShareKind;
  data: Exercise | Workout;
  batches?: string[];
}

interface CleanShare {
  record: SharedRecord;
  preview: SharePreview;
}

function unpack({workout, batches}: WorkoutPayload): Detection[] {
  try {
    checkBatches(batches, workout.detectionCount);
    return unpackBatches(batches);
  } catch (error) {
    throw error instanceof PackingError
      ? new ApiError('invalid', error.message, 'payload.batches')
      : error;
  }
}

function readExercise(body: unknown): CleanShare {
  const data = {...parse(exerciseShareSchema, body).payload, id: newId()};
  return {record: {kind: 'exercise', data}, preview: previewExercise(data)};
}

function readWorkout(body: unknown): CleanShare {
  const {payload} = parse(workoutShareSchema, body);
  const {workout, detections} = takeSnapshot(
    {workout: payload.workout, detections: unpack(payload)},
    payload,
  );
  return {
    record: {kind: 'workout', data: workout, batches: packBatches(detections)},
    preview: previewWorkout(workout),
  };
}

/** Does not trust the sender's snapshot to be clean, and takes its own. */
export function readShare(kind: ShareKind, body: unknown): CleanShare {
  return kind === 'exercise' ? readExercise(body) : readWorkout(body);
}
