import type {
  AnyRecord,
  Detection,
  RecordKind,
  Stored,
  Workout,
} from '../../../domain/model';
import {
  contentOf,
  isRunning,
  isWorkout,
  RECORD_KINDS,
  sameContent,
} from '../../../domain/model';
import type {Change} from '../disk';
import type {Observable} from '../observable';
import type {ReceiverCursor} from '../ports';
import {
  awaitsPasses,
  readDetections,
  readEveryBatch,
  UnreadableDataError,
} from './batches';
import type {Edit} from './copies';
import {keepAsCopy} from './copies';
import {receiverCursorKey} from './keys';
import type {Commit, Ledger} from './Ledger';
import {Recording} from './Recording';
import {keepBesideNewer, setStaleApart} from './staleEdits';
import type {Edits, Entry, LocalStore, RecordsSnapshot} from './types';

/** What the user does to one account's data, or to the guest's. Use it once `opened` resolves. */
export class AccountStore implements LocalStore {
  readonly records: Observable<RecordsSnapshot>;
  readonly opened: Promise<void>;
  readonly loaded: Promise<void>;
  private readonly recordings = new Map<string, Recording>();

  constructor(
    readonly ledger: Ledger,
    private readonly syncs: boolean,
  ) {
    this.records = ledger.table.snapshot;
    this.opened = ledger.loadFirst().then(() => this.show('recent'));
    this.loaded = this.opened
      .then(() => ledger.loadRest())
      .then(() => this.show('all'));
  }

  async save(asked: Edits): Promise<void> {
    if (
      asked.workout?.some(one => !isRunning(one) && this.mayBeUnread(one.id))
    ) {
      await this.loaded;
    }
    // Whatever can throw, packing too, comes before any change.
    const {table, storage} = this.ledger;
    this.ledger.assertWritable(asked);
    const {edits, stale} = setStaleApart(table, asked);
    const copied = stale.map(({record}) => record).filter(isWorkout);
    const batches =
      copied.length > 0 ? await readEveryBatch(storage, copied) : null;
    await this.ledger.commit(
      this.applied(edits),
      ...stale.flatMap(edit => this.copied(edit, batches?.get(edit.record.id))),
    );
  }

  async remove(kind: RecordKind, id: string): Promise<void> {
    if (kind === 'workout' && this.mayBeUnread(id)) {
      await this.loaded;
    }
    const record =
      kind === 'workout'
        ? this.heldWorkout(id)
        : this.ledger.table.get(kind, id);
    if (!record || record.sync.deleted) {
      return;
    }
    const sync = {...this.ledger.pending(record.sync), deleted: true};
    await this.ledger.commit(
      this.ledger.neverLeftDevice(record.sync)
        ? {purge: [{kind, record}], also: this.endRecording(id)}
        : {put: [{kind, record: {...record, sync}}]},
    );
  }

  async appendDetections(
    workoutId: string,
    detections: readonly Detection[],
    cursor: ReceiverCursor,
  ): Promise<void> {
    const recording = this.recordings.get(workoutId);
    if (!recording) {
      throw new Error(`The workout ${workoutId} is not running`);
    }
    await this.ledger.commit({
      also: [...recording.append(detections), recording.advance(cursor)],
    });
  }

  async loadDetections(
    workoutId: string,
    {final = false} = {},
  ): Promise<Detection[]> {
    if (this.mayBeUnread(workoutId)) {
      await this.loaded;
    }
    const {ledger} = this;
    const workout = this.heldWorkout(workoutId);
    const detections = workout ? await readDetections(ledger, workout) : [];
    if (final && workout && awaitsPasses(ledger.storage, workout)) {
      throw new UnreadableDataError();
    }
    return detections;
  }

  async loadCursor(workoutId: string): Promise<ReceiverCursor | null> {
    return this.recordings.get(workoutId)?.cursor ?? null;
  }

  private applied(edits: Edits): Commit {
    const also: Change[] = [];
    const workouts = (edits.workout ?? []).map(workout => {
      const fresh = new Recording(workout.id);
      const held = this.heldWorkout(workout.id);
      if (!held || held.sync.deleted) {
        also.push(...fresh.append(edits.detections?.[workout.id] ?? []));
      }
      const {detectionCount} = held && !fresh.detectionCount ? held : fresh;
      return {fresh, workout: {...workout, detectionCount}};
    });
    for (const {workout, fresh} of workouts) {
      if (!isRunning(workout)) {
        also.push(...this.endRecording(workout.id));
      } else if (!this.heldWorkout(workout.id)) {
        this.recordings.set(workout.id, fresh);
      }
    }
    const stored = {
      ...edits,
      team: edits.team?.map(team => this.ledger.table.teamAsStored(team)),
      workout: workouts.map(({workout}) => workout),
    };
    const put = RECORD_KINDS.flatMap(kind =>
      (stored[kind] ?? []).flatMap(record => this.edited(kind, record)),
    );
    return {put, also};
  }

  /** A guest has no other device to be in conflict with, so the copy goes unmarked. */
  private copied(edit: Edit, batches?: string[]): Commit[] {
    return this.syncs
      ? keepBesideNewer(this.ledger, edit, batches)
      : [keepAsCopy(edit, this.ledger.local(), {batches}).commit];
  }

  private async show(loaded: RecordsSnapshot['loaded']): Promise<void> {
    const {table, storage} = this.ledger;
    for (const id of table.where(isRunning).map(({record}) => record.id)) {
      if (!this.recordings.has(id)) {
        this.recordings.set(id, await new Recording(id).resume(storage));
      }
    }
    table.publish(loaded);
  }

  private mayBeUnread(workoutId: string): boolean {
    return this.records.get().loaded !== 'all' && !this.heldWorkout(workoutId);
  }

  /** With the count of the detections that it has now. */
  private heldWorkout(id: string): Stored<Workout> | undefined {
    const workout = this.ledger.table.get('workout', id);
    const recording = this.recordings.get(id);
    return workout && recording
      ? {...workout, detectionCount: recording.detectionCount}
      : workout;
  }

  private endRecording(workoutId: string): Change[] {
    return this.recordings.delete(workoutId)
      ? [[receiverCursorKey(workoutId), null]]
      : [];
  }

  /** Saving a record as it is makes no edit, and so no conflict with another device's. */
  private edited(kind: RecordKind, edit: AnyRecord): Entry[] {
    const held = this.ledger.table.get(kind, edit.id);
    if (
      held &&
      !held.sync.deleted &&
      sameContent(contentOf(held), contentOf(edit))
    ) {
      return [];
    }
    const sync =
      this.syncs && !isRunning(edit)
        ? this.ledger.pending(held?.sync)
        : this.ledger.local();
    return [{kind, record: {...edit, sync}}];
  }
}
