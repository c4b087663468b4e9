import type {Detection} from '../../../domain/model';
import {
  BATCH_SIZE,
  batchCountOf,
  packBatches,
  unpackBatch,
} from '../../../domain/packing';
import type {Change, SafeStorage} from '../disk';
import type {ReceiverCursor} from '../ports';
import {batchChanges, readBatchesSoFar} from './batches';
import {batchKey, receiverCursorKey} from './keys';

interface StoredCursor {
  cursor: ReceiverCursor;
  /** The workout's count when `cursor` was written. It reveals a missing batch or a stale cursor. */
  detectionCount: number;
  /** Where the open batch begins, if in the cursor's epoch: from there it can be fetched again. */
  open?: {index: number; seq: number};
}

/** The growing end of a running workout. A detection rewrites only the last batch. */
export class Recording {
  /** Where the receiver is to carry on. Null if that could not be read. */
  cursor: ReceiverCursor | null = null;
  private closedBatches = 0;
  private tail: readonly Detection[] = [];
  /** The passes of a damaged last batch. They count as unread until the receiver replaces it. */
  private awaited: {epoch: number; count: number} | null = null;

  constructor(private readonly workoutId: string) {}

  get detectionCount(): number {
    return (
      this.closedBatches * BATCH_SIZE +
      (this.awaited?.count ?? this.tail.length)
    );
  }

  async resume(storage: SafeStorage): Promise<this> {
    const stored = await storage.readOne<StoredCursor>(
      receiverCursorKey(this.workoutId),
      text => JSON.parse(text),
    );
    const {cursor = null, detectionCount = 0, open} = stored ?? {};
    const batchCount = Math.max(
      batchCountOf(detectionCount),
      (await readBatchesSoFar(storage, this.workoutId)).length,
    );
    const index = Math.max(batchCount - 1, 0);
    const key = batchKey(this.workoutId, index);
    const tail = batchCount > 0 ? await storage.readOne(key, unpackBatch) : [];

    this.closedBatches = index;
    if (tail) {
      this.tail = tail;
      // A launch that cannot read the cursor's key appends detections without updating it.
      const isCursorStale = detectionCount < this.detectionCount;
      this.cursor = isCursorStale ? null : cursor;
    } else if (cursor && open?.index === index && !storage.isLocked(key)) {
      this.cursor = {...cursor, nextSeq: open.seq};
      this.awaited = {epoch: cursor.epoch, count: cursor.nextSeq - open.seq};
    } else {
      // The batch is left as it is, and a new epoch keeps any lap from spanning it.
      this.cursor = cursor && {...cursor, epoch: cursor.epoch + 1};
      this.closedBatches += 1;
    }
    return this;
  }

  append(detections: readonly Detection[]): Change[] {
    if (detections.length === 0) {
      return [];
    }
    if (this.awaited && this.awaited.epoch !== detections[0]?.epoch) {
      // The receiver no longer had them, so their batch stays as a hole that the user is told of.
      this.closedBatches += 1;
    }
    this.awaited = null;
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

  /** After the detections that the cursor counts have been appended. */
  advance(cursor: ReceiverCursor): Change {
    this.cursor = cursor;
    const {epoch, seq} = this.tail[0] ?? {...cursor, seq: cursor.nextSeq};
    const stored: StoredCursor = {
      cursor,
      detectionCount: this.detectionCount,
      open:
        epoch === cursor.epoch ? {index: this.closedBatches, seq} : undefined,
    };
    return [receiverCursorKey(this.workoutId), JSON.stringify(stored)];
  }
}
