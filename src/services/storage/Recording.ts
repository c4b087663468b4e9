import type {Detection} from '../../../domain/model';
import {BATCH_SIZE, packBatches, unpackBatch} from '../../../domain/packing';
import type {Change, SafeStorage} from '../disk';
import {batchChanges, readBatchesSoFar} from './batches';
import {batchKey} from './keys';

/** The growing end of a running workout. A detection rewrites only the last batch. */
export class Recording {
  constructor(
    private readonly workoutId: string,
    private closedBatches = 0,
    private tail: readonly Detection[] = [],
  ) {}

  static async resume(
    storage: SafeStorage,
    workoutId: string,
  ): Promise<Recording> {
    const {length} = await readBatchesSoFar(storage, workoutId);
    const tail = await storage.readOne(
      batchKey(workoutId, length - 1),
      unpackBatch,
    );
    // A damaged last batch is left as it is, and the recording goes on in the next.
    return new Recording(workoutId, tail ? length - 1 : length, tail);
  }

  get detectionCount(): number {
    return this.closedBatches * BATCH_SIZE + this.tail.length;
  }

  append(detections: readonly Detection[]): Change[] {
    if (detections.length === 0) {
      return [];
    }
    const open = this.tail.concat(detections);
    const changes = batchChanges(
      this.workoutId,
      packBatches(open),
      this.closedBatches,
    );
    const filled = Math.floor(open.length / BATCH_SIZE);
    this.closedBatches += filled;
    this.tail = open.slice(filled * BATCH_SIZE);
    return changes;
  }
}
