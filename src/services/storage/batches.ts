import type {Detection, Stored, Workout} from '../../../domain/model';
import {LIMITS} from '../../../domain/model';
import {
  batchCountOf,
  batchSizeAt,
  countInBatch,
  joinBatches,
  LOST_BATCH,
  packBatches,
  unpackBatch,
  unpackUnlessLost,
} from '../../../domain/packing';
import type {Change, SafeStorage} from '../disk';
import {batchKey, batchKeys} from './keys';
import type {RecordTable} from './RecordTable';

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

/** A recording went on past this batch while it could not be read. Repeats change no time. */
const filledTo = (size: number, passes: Detection[]): Detection[] =>
  passes.length < size
    ? passes.concat(Array(size - passes.length).fill(passes.at(-1)))
    : passes;

const checked = (text: string): {text: string; count: number} | undefined =>
  text === LOST_BATCH ? undefined : {text, count: countInBatch(text)};

/**
 * Each workout's packed text, by its id, with `LOST_BATCH` for what is damaged. A workout with a
 * batch that the device would not read is left out, since that may read well at the next launch.
 */
export async function readBatches(
  storage: SafeStorage,
  workouts: readonly Counted[],
): Promise<Map<string, string[]>> {
  const sound = await storage.read(workouts.flatMap(batchKeysOf), checked);
  const textsOf = (workout: Counted): string[] =>
    batchKeysOf(workout).flatMap((key, index) => {
      const size = batchSizeAt(index, workout.detectionCount);
      const {text = LOST_BATCH, count = size} = sound.get(key) ?? {};
      return count < size
        ? packBatches(filledTo(size, unpackBatch(text)))
        : text;
    });
  return new Map(
    workouts
      .filter(each => !batchKeysOf(each).some(key => storage.isLocked(key)))
      .map(each => [each.id, textsOf(each)]),
  );
}

/** As `readBatches`, but rejects rather than leave a workout out. */
export async function readEveryBatch(
  storage: SafeStorage,
  workouts: readonly Counted[],
): Promise<Map<string, string[]>> {
  const batches = await readBatches(storage, workouts);
  if (batches.size < workouts.length) {
    throw new UnreadableDataError();
  }
  return batches;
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

/** All that can be read of them. */
export async function readDetections(
  {storage, table}: {storage: SafeStorage; table: RecordTable},
  workout: Counted,
): Promise<Detection[]> {
  const keys = batchKeysOf(workout);
  const batches = await storage.read(keys, unpackUnlessLost);
  // A workout that was deleted meanwhile has lost nothing.
  if (table.get('workout', workout.id)) {
    keys
      .filter(key => !batches.has(key))
      .forEach(key => storage.reportMissing(key));
  }
  return joinBatches(
    keys.map((key, index) => {
      const passes = batches.get(key);
      return (
        passes && filledTo(batchSizeAt(index, workout.detectionCount), passes)
      );
    }),
  );
}

/** Whether the last reading missed passes that a sync or another launch may bring back. */
export const awaitsPasses = (
  storage: SafeStorage,
  workout: Stored<Workout>,
): boolean =>
  batchKeysOf(workout).some(key =>
    workout.sync.revision > 0
      ? storage.unreadable.has(key)
      : storage.isLocked(key),
  );
