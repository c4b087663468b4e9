import type {PushedChange, PushResult} from '../../../domain/api';
import {ApiError, BYTES_PER_DETECTION, SYNC_LIMITS} from '../../../domain/api';
import {inSlices} from '../../../domain/inSlices';
import {contentOf, isWorkout} from '../../../domain/model';
import {readEveryBatch, UnreadableDataError} from '../storage/batches';
import type {Entry} from '../storage/types';
import type {Answer} from './settle';
import {settle} from './settle';
import type {SyncRun} from './SyncRun';
import {detectionCountOf, upload, withDetections} from './transfer';

/** Enough for a large workout's copy: the conflict, its batches, then the copy itself. */
const MOST_ROUNDS = 4;

const carriesBatches = ({record}: Entry): boolean =>
  isWorkout(record) &&
  record.sync.revision === 0 &&
  !record.sync.deleted &&
  record.detectionCount <= SYNC_LIMITS.inlineDetections;

const bytesOf = (entry: Entry): number =>
  JSON.stringify(entry.record).length +
  (carriesBatches(entry)
    ? detectionCountOf(entry.record) * BYTES_PER_DETECTION
    : 0);

/** Athletes go together, so that a swap of chips is never cut in two. */
const inPages = (entries: Entry[]): Entry[][] => [
  ...inSlices(
    entries.filter(({kind}) => kind === 'athlete'),
    SYNC_LIMITS.changesPerPush,
  ),
  ...inSlices(
    entries.filter(({kind}) => kind !== 'athlete'),
    SYNC_LIMITS.pageBytes,
    bytesOf,
  ),
];

/** Whether what was sent is at fault, rather than the network, the session or the server. */
const faultsRecord = (error: unknown): error is Error =>
  error instanceof UnreadableDataError ||
  (error instanceof ApiError && ['invalid', 'tooLarge'].includes(error.code));

const refused = (sent: Entry, {message}: Error): Answer => ({
  sent,
  result: {outcome: 'refused', reason: message},
});

export async function push(run: SyncRun): Promise<void> {
  const {ledger} = run;
  for (
    let round = 0;
    round < MOST_ROUNDS && ledger.table.pendingCount;
    round++
  ) {
    const entries = await run.orFail(ledger.takeForPush());
    let done = 0;
    for (const page of inPages(entries)) {
      run.report({phase: 'push', done, total: entries.length});
      await pushOrNarrowDown(run, page);
      done += page.length;
    }
  }
}

/** If a page fails for one record's sake, halving it finds that record and lets the rest pass. */
async function pushOrNarrowDown(run: SyncRun, page: Entry[]): Promise<void> {
  try {
    await pushPage(run, page);
  } catch (error) {
    if (!faultsRecord(error)) {
      throw error;
    }
    if (page.length === 1) {
      return run.commit(
        page.flatMap(sent => settle(run.ledger, refused(sent, error))),
      );
    }
    for (const half of inSlices(page, Math.ceil(page.length / 2))) {
      await pushOrNarrowDown(run, half);
    }
  }
}

async function pushPage(run: SyncRun, page: Entry[]): Promise<void> {
  const batches = await batchesOf(run, page.filter(carriesBatches));
  const {results, cursor} = await run.api.push({
    since: run.since,
    changes: page.map(entry => toChange(entry, batches.get(entry.record.id))),
  });
  const answers: Answer[] = [];
  for (const [index, sent] of page.entries()) {
    const result = results[index];
    answers.push(...(result ? await followUp(run, sent, result) : []));
  }
  await run.commit(
    answers.flatMap(answer => settle(run.ledger, answer)),
    cursor,
  );
}

function toChange({kind, record}: Entry, batches?: string[]): PushedChange {
  const {id, sync} = record;
  const {revision, draft = {id, edits: 1}, updatedAt, deleted} = sync;
  const data = deleted ? undefined : contentOf(record);
  return {
    kind,
    id,
    baseRevision: revision,
    draft,
    updatedAt,
    deleted,
    data,
    batches,
  };
}

/** Moves whatever detections a result calls for. Without an answer, the record stays pending. */
async function followUp(
  run: SyncRun,
  sent: Entry,
  result: PushResult,
): Promise<Answer[]> {
  const {id, sync} = sent.record;
  const ownBatches = async (): Promise<string[]> =>
    (await batchesOf(run, [sent])).get(id) ?? [];
  if (result.outcome === 'incomplete') {
    await upload(run, id, await ownBatches(), result.nextBatch);
    return [];
  }
  if (result.outcome === 'refused' || !result.current) {
    return [{sent, result}];
  }
  const needsCopy = result.outcome === 'conflict' && !sync.deleted;
  const batches = needsCopy ? await ownBatches() : [];
  const current = await withDetections(run, result.current);
  return current ? [{sent, result: {...result, current}, batches}] : [];
}

const batchesOf = (
  {ledger}: SyncRun,
  entries: Entry[],
): Promise<Map<string, string[]>> =>
  readEveryBatch(
    ledger.storage,
    entries.flatMap(({record}) => (isWorkout(record) ? record : [])),
  );
