import type {PushResult} from '../../domain/api';
import {isWorkout, sameContent} from '../../domain/model';
import type {Change} from './readChanges';
import {refusal} from './readChanges';
import {columnsOf, dataOf, toServerRecord} from './records';
import type {Receipt, RecordRow} from './tables';

/** A device that lost a reply is known again until so many other edits have come. */
const RECEIPTS_KEPT = 50;

/** `apply` stores the change; `agree` only notes it, since the server has that content. */
export function judge(
  change: Change,
  stored: RecordRow | undefined,
): 'apply' | 'agree' | PushResult {
  if (!stored) {
    return 'apply';
  }
  if (stored.kind !== change.kind) {
    return refusal('Another kind of record has this id');
  }
  const {draft, data} = change;
  const receipt = stored.receipts.find(({id}) => id === draft.id);
  if (receipt && receipt.edits >= draft.edits) {
    return acceptance(change, receipt, stored);
  }
  // After a lost reply, the device has not heard of the revision that it made itself.
  const base = receipt?.revision ?? change.baseRevision;
  const madeAnew = base === 0 && stored.data === null && data !== null;
  // A base beyond the stored revision was lost in a restore, and already includes what is stored.
  if (base < stored.revision && !madeAnew) {
    return sameContent(data, dataOf(stored))
      ? 'agree'
      : {outcome: 'conflict', current: toServerRecord(stored)};
  }
  return stored.data &&
    data &&
    isWorkout(data) &&
    data.detectionCount !== stored.detection_count
    ? refusal('The passes of a saved workout cannot change')
    : 'apply';
}

export function acceptance(
  {tidied}: Change,
  {revision, chipTaken}: Receipt,
  row: RecordRow,
): PushResult {
  const differs = tidied || chipTaken || revision !== row.revision;
  return {
    outcome: 'accepted',
    revision,
    updatedAt: row.updated_at.getTime(),
    chipTaken,
    current: differs ? toServerRecord(row) : undefined,
  };
}

export const withReceipt = (row: RecordRow, receipt: Receipt): RecordRow => ({
  ...row,
  receipts: [
    receipt,
    ...row.receipts.filter(({id}) => id !== receipt.id),
  ].slice(0, RECEIPTS_KEPT),
});

/** The device's clock is believed only between the stored time and now. */
export function changedRow(
  ownerId: string,
  {kind, id, data, updatedAt}: Change,
  stored: RecordRow | undefined,
  revision: number,
): RecordRow {
  const earliest = stored ? stored.updated_at.getTime() + 1 : 0;
  return {
    ...columnsOf(data),
    owner_id: ownerId,
    id,
    kind,
    revision,
    created_revision: stored?.data ? stored.created_revision : revision,
    updated_at: new Date(Math.max(earliest, Math.min(updatedAt, Date.now()))),
    receipts: stored?.receipts ?? [],
  };
}
