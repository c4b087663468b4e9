import type {ServerRecord} from '../../../domain/api';
import {SYNC_LIMITS} from '../../../domain/api';
import type {AnyRecord, Workout} from '../../../domain/model';
import {isWorkout} from '../../../domain/model';
import {batchCountOf} from '../../../domain/packing';
import {batchChanges, readBatchesSoFar} from '../storage/batches';
import {workoutIdOfBatchKey} from '../storage/keys';
import type {SyncRun} from './SyncRun';

export const detectionCountOf = (record?: AnyRecord | null): number =>
  record && isWorkout(record) ? record.detectionCount : 0;

export async function upload(
  {api, report}: SyncRun,
  workoutId: string,
  batches: string[],
  first: number,
): Promise<void> {
  const step = SYNC_LIMITS.batchesPerRequest;
  for (let from = first; from < batches.length; from += step) {
    report({phase: 'upload', done: from, total: batches.length});
    await api.sendBatches(workoutId, {
      from,
      batches: batches.slice(from, from + step),
    });
  }
}

/** Null if the workout has been deleted meanwhile. A new workout's download resumes. */
async function download(
  run: SyncRun,
  {id, detectionCount}: Workout,
): Promise<string[] | null> {
  const {table, storage} = run.ledger;
  const total = batchCountOf(detectionCount);
  const isNew = !table.get('workout', id);
  const soFar = isNew ? await readBatchesSoFar(storage, id) : [];
  const batches = soFar.includes('') || soFar.length >= total ? [] : soFar;
  while (batches.length < total) {
    run.report({phase: 'download', done: batches.length, total});
    const page = await run.api.fetchBatches(id, batches.length);
    if (page.batches.length === 0) {
      return null;
    }
    batches.push(...page.batches);
    if (isNew && batches.length < total) {
      await run.commit([{also: batchChanges(id, page.batches, page.from)}]);
    }
  }
  return batches;
}

/** The record with any detections that this device lacks. Null if they are no longer to be had. */
export async function withDetections(
  run: SyncRun,
  record: ServerRecord,
): Promise<ServerRecord | null> {
  const {id, data} = record;
  const heldCount = detectionCountOf(run.ledger.table.get('workout', id));
  if (
    !data ||
    !isWorkout(data) ||
    record.batches ||
    data.detectionCount === heldCount
  ) {
    return record;
  }
  const batches = await download(run, data);
  return batches && {...record, batches};
}

/** Fetches again the detections that were found damaged, where the server has them. */
export async function repair(run: SyncRun): Promise<void> {
  const {table, storage} = run.ledger;
  const ids = [...storage.unreadable]
    .filter(([, damagedText]) => damagedText !== null)
    .flatMap(([key]) => workoutIdOfBatchKey(key) ?? []);
  for (const id of new Set(ids)) {
    const workout = table.get('workout', id);
    const batches = workout?.sync.revision && (await download(run, workout));
    if (batches) {
      await run.commit([{also: batchChanges(id, batches)}]);
    }
  }
}
