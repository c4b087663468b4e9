import {
  contentOf,
  copyOf,
  derivedId,
  isRunning,
  isWorkout,
  sameContent,
} from '../../../domain/model';
import type {AnyRecord} from '../../../domain/model';
import type {Change} from '../disk';
import {batchChanges, readBatches} from './batches';
import {MOVING_TO_KEY} from './keys';
import type {Ledger} from './Ledger';
import type {Entry} from './types';

/** Null if the account has it already. Imports derive their ids, so it may have another version. */
function asNewTo(account: Ledger, {kind, record}: Entry): AnyRecord | null {
  const content = contentOf(record);
  const held = account.table.get(kind, record.id);
  if (!held || held.sync.deleted) {
    return content;
  }
  const copyId = derivedId('moved', record.id, record.sync.updatedAt);
  return sameContent(contentOf(held), content) ||
    account.table.get(kind, copyId)
    ? null
    : copyOf(content, copyId);
}

/**
 * Two storages share no transaction. So the guest's notes where its data is going, the account
 * takes all of it in one write, and only then does the guest let go. After a crash the note makes
 * this run again, which adds nothing twice. Resolves as soon as the account shows the data.
 */
export async function moveGuestData(
  guest: Ledger,
  account: Ledger,
  accountId: string,
): Promise<void> {
  void guest.commit({also: [[MOVING_TO_KEY, accountId]]});
  const batches = await readBatches(
    guest.storage,
    guest.table.snapshot.get().workout.filter(workout => !isRunning(workout)),
  );
  const moving = guest.table.where(
    record => !isWorkout(record) || batches.has(record.id),
  );
  const put: Entry[] = [];
  const also: Change[] = [];
  for (const entry of moving) {
    const {kind, record} = entry;
    const content = asNewTo(account, entry);
    if (content) {
      const sync = account.pending(account.table.get(kind, content.id)?.sync);
      put.push({kind, record: {...content, sync}});
      also.push(...batchChanges(content.id, batches.get(record.id) ?? []));
    }
  }
  if (!account.storage.refusal) {
    void account
      .commit({put, also})
      .then(() => guest.commit({purge: moving, also: [[MOVING_TO_KEY, null]]}));
  }
}
