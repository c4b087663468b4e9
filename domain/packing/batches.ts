import type {Detection, PassRef} from '../model';
import {derivedId} from '../model';
import {BATCH_SIZE, countInBatch, packBatch, unpackBatch} from './batch';
import {PackingError} from './varints';

/** A repeat has the same id, and the id is neither stored nor sent. */
export const detectionId = (
  workoutId: string,
  {epoch, chipId, seq}: PassRef,
): string => derivedId('detection', workoutId, epoch, chipId, seq);

export const batchCountOf = (detectionCount: number): number =>
  Math.ceil(detectionCount / BATCH_SIZE);

/** How many of a workout's detections its batch `index` holds. */
export const batchSizeAt = (index: number, detectionCount: number): number =>
  Math.min(BATCH_SIZE, detectionCount - index * BATCH_SIZE);

export const packBatches = (detections: readonly Detection[]): string[] =>
  Array.from({length: batchCountOf(detections.length)}, (_, index) =>
    packBatch(detections.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE)),
  );

/** Keeps the place of a batch that was damaged before it could sync. */
export const LOST_BATCH = 'lost';

/** A workout's detections. A missing batch leaves a hole, which those after it tell of. */
export function joinBatches(
  batches: readonly (Detection[] | undefined)[],
): Detection[] {
  let unreadBefore = 0;
  const marked = batches.map((batch = []) => {
    unreadBefore += batch.length === 0 ? BATCH_SIZE : 0;
    return unreadBefore ? batch.map(pass => ({...pass, unreadBefore})) : batch;
  });
  return Array.of<Detection>().concat(...marked);
}

export const unpackUnlessLost = (batch: string): Detection[] | undefined =>
  batch === LOST_BATCH ? undefined : unpackBatch(batch);

export const unpackBatches = (batches: readonly string[]): Detection[] =>
  joinBatches(batches.map(unpackUnlessLost));

/** Throws a PackingError unless these are all the batches of so many detections. */
export function checkBatches(
  batches: readonly string[],
  detectionCount: number,
): void {
  if (
    batches.length !== batchCountOf(detectionCount) ||
    batches.some(
      (batch, index) =>
        batch !== LOST_BATCH &&
        countInBatch(batch) !== batchSizeAt(index, detectionCount),
    )
  ) {
    throw new PackingError(
      `The batches do not hold the workout's ${detectionCount} detections`,
    );
  }
}
