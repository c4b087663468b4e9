import type {Detection, Workout} from '../../../domain/model';
import {LIMITS} from '../../../domain/model';
import {batchCountOf, unpackBatch} from '../../../domain/packing';
import type {Change, SafeStorage} from '../disk';
import {batchKey, batchKeys} from './keys';

type Counted = Pick<Workout, 'id' | 'detectionCount'>;

export class UnreadableDataError extends Error {
  override name = 'UnreadableDataError';

  constructor(what = 'Some of this workout’s passes') {
    super(
      `${what} cannot be read on this device. Open Lapbeam again, or sync.`,
    );
  }
}

export const batchKeysOf = ({id, detectionCount}: Counted): string[] =>
  batchKeys(id, batchCountOf(detectionCount));

export const batchChanges = (
  workoutId: string,
  batches: readonly string[],
  from = 0,
): Change[] =>
  batches.map((batch, index) => [batchKey(workoutId, from + index), batch]);

/** Each workout's packed text, by its id. One that cannot be read whole is left out. */
export async function readBatches(
  storage: SafeStorage,
  workouts: readonly Counted[],
): Promise<Map<string, string[]>> {
  const texts = await storage.read(workouts.flatMap(batchKeysOf), String);
  const whole = new Map<string, string[]>();
  for (const workout of workouts) {
    const batches = batchKeysOf(workout).map(key => texts.get(key));
    if (batches.every(batch => batch !== undefined)) {
      whole.set(workout.id, batches);
    }
  }
  return whole;
}

/** For a workout that no record counts: its batches so far, an unreadable one as empty text. */
export async function readBatchesSoFar(
  storage: SafeStorage,
  workoutId: string,
): Promise<string[]> {
  for (let count = 8; ; count += batchCountOf(LIMITS.detections)) {
    const keys = batchKeys(workoutId, count);
    const texts = await storage.read(keys, String);
    const end = keys.findIndex(
      key => !texts.has(key) && !storage.unreadable.has(key),
    );
    if (end >= 0 || count > batchCountOf(LIMITS.detections)) {
      return keys.slice(0, end).map(key => texts.get(key) ?? '');
    }
  }
}

/** A lap across missing passes would be a wrong time, so it is all of them or an error. */
export async function readDetections(
  storage: SafeStorage,
  workout: Counted,
): Promise<Detection[]> {
  const batches = await storage.read(batchKeysOf(workout), unpackBatch);
  const detections = Array.of<Detection>().concat(...batches.values());
  if (detections.length < workout.detectionCount) {
    throw new UnreadableDataError();
  }
  return detections;
}
