import type {
  AnyRecord,
  RecordKind,
  RecordTypes,
  Stored,
  Team,
} from '../../../domain/model';
import {RECORD_KINDS, sameContent} from '../../../domain/model';
import {createObservable} from '../observable';
import {recordKey} from './keys';
import {Shelf} from './Shelf';
import type {Entry, RecordLists, RecordsSnapshot} from './types';

/** Enough to fill the first screen of the list. */
const RECENT_WORKOUTS = 20;

export const NO_RECORDS: RecordsSnapshot = {
  loaded: 'nothing',
  pendingCount: 0,
  athlete: [],
  team: [],
  exercise: [],
  workout: [],
};

export const isPending = (record?: Stored<unknown> | null): boolean =>
  record?.sync.state === 'pending';

/** One store's records in memory. */
export class RecordTable {
  readonly snapshot = createObservable(NO_RECORDS);
  pendingCount = 0;
  private readonly shelves: {[Kind in RecordKind]: Shelf<RecordTypes[Kind]>} = {
    athlete: new Shelf(),
    team: new Shelf(),
    exercise: new Shelf(),
    workout: new Shelf(),
  };
  private publishedTeams: RecordLists['team'] = [];

  /** Also gives a deleted record that waits for its push. */
  get<Kind extends RecordKind>(
    kind: Kind,
    id: string,
  ): Stored<RecordTypes[Kind]> | undefined {
    return this.shelves[kind].byId.get(id);
  }

  set<Kind extends RecordKind>(
    kind: Kind,
    id: string,
    record: Stored<RecordTypes[Kind]> | null,
  ): void {
    this.pendingCount +=
      Number(isPending(record)) - Number(isPending(this.get(kind, id)));
    this.shelves[kind].set(id, record);
  }

  where(matches: (record: Entry['record']) => boolean): Entry[] {
    return RECORD_KINDS.flatMap(kind =>
      [...this.shelves[kind].byId.values()]
        .filter(matches)
        .map(record => ({kind, record})),
    );
  }

  /** The library, a running workout and the newest ones. */
  firstKeys(): string[] {
    const workouts = this.shelves.workout
      .list()
      .filter(
        ({endedAt}, index) => index < RECENT_WORKOUTS || endedAt === null,
      );
    return RECORD_KINDS.flatMap(kind =>
      (kind === 'workout'
        ? workouts.map(({id}) => id)
        : [...this.shelves[kind].byId.keys()]
      ).map(id => recordKey(kind, id)),
    );
  }

  publish(loaded = this.snapshot.get().loaded): void {
    const {athlete, exercise, workout} = this.shelves;
    this.snapshot.set({
      loaded,
      pendingCount: this.pendingCount,
      team: this.teamsAsShown(),
      athlete: athlete.list(),
      exercise: exercise.list(),
      workout: workout.list(),
    });
  }

  /** A team without the athletes who do not exist, and any other record as it is. */
  asShown<T extends AnyRecord>(record: T): T {
    const listed = 'athleteIds' in record ? record.athleteIds : [];
    const athleteIds = this.existing(listed);
    return athleteIds.length < listed.length ? {...record, athleteIds} : record;
  }

  /** A team that is saved with its members as shown keeps the list that it has. */
  teamAsStored(team: Team): Team {
    const stored = this.get('team', team.id)?.athleteIds;
    return stored && sameContent(this.existing(stored), team.athleteIds)
      ? {...team, athleteIds: stored}
      : team;
  }

  private existing(athleteIds: string[]): string[] {
    return athleteIds.filter(id => this.shelves.athlete.shows(id));
  }

  /** Deleting an athlete edits no team, so it conflicts with no edit of that team elsewhere. */
  private teamsAsShown(): RecordLists['team'] {
    const {athlete, team} = this.shelves;
    const shown = this.snapshot.get();
    if (
      athlete.list() === shown.athlete &&
      team.list() === this.publishedTeams
    ) {
      return shown.team;
    }
    this.publishedTeams = team.list();
    return this.publishedTeams.map(each => this.asShown(each));
  }
}
