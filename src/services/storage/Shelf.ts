import type {AnyRecord, Stored} from '../../../domain/model';
import {isWorkout} from '../../../domain/model';

interface Row<T> {
  place: string | number;
  record: Stored<T>;
}

/** Without case or accents, and "30 m" before "100 m". `localeCompare` is too slow on Hermes. */
const placeOfName = (name: string): string =>
  name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\d+/g, digits => digits.padStart(9, '0'));

const placeOf = (record: AnyRecord): string | number =>
  isWorkout(record) ? -record.startedAt : placeOfName(record.name);

const isBefore = (a: Row<{id: string}>, b: Row<{id: string}>): boolean =>
  a.place === b.place ? a.record.id < b.record.id : a.place < b.place;

/** The records of one kind. Only what changed is sorted, and merged into the rest. */
export class Shelf<T extends AnyRecord> {
  /** With the deleted ones that wait for their push. */
  readonly byId = new Map<string, Stored<T>>();
  private readonly changedIds = new Set<string>();
  private rows: Row<T>[] = [];
  private shown: readonly Stored<T>[] = [];

  set(id: string, record: Stored<T> | null): void {
    if (record) {
      this.byId.set(id, record);
    } else {
      this.byId.delete(id);
    }
    this.changedIds.add(id);
  }

  shows(id: string): boolean {
    return this.byId.get(id)?.sync.deleted === false;
  }

  /** The same list until something changes. */
  list(): readonly Stored<T>[] {
    if (this.changedIds.size > 0) {
      this.rows = this.mergedRows();
      this.shown = this.rows.map(row => row.record);
      this.changedIds.clear();
    }
    return this.shown;
  }

  private mergedRows(): Row<T>[] {
    const lastFirst = [...this.changedIds]
      .flatMap(id => (this.shows(id) && this.byId.get(id)) || [])
      .map(record => ({place: placeOf(record), record}))
      .sort((a, b) => (isBefore(a, b) ? 1 : -1));
    const merged: Row<T>[] = [];
    let next = lastFirst.pop();
    for (const row of this.rows) {
      for (; next && isBefore(next, row); next = lastFirst.pop()) {
        merged.push(next);
      }
      if (!this.changedIds.has(row.record.id)) {
        merged.push(row);
      }
    }
    return merged.concat(next ?? [], lastFirst.reverse());
  }
}
