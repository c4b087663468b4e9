import {string} from 'yup';
import type {LostRevisions} from '../../domain/api';
import type {Db} from '../db/database';
import {lastKeptUpTo} from './counter';

export interface Cursor {
  /** The device has every revision up to this one. */
  position: number;
  /** Where it last had everything. A workout made later may still be new to it. */
  caughtUpAt: number;
  /** The latest revision that it has heard of, also by a push. */
  heardOf: number;
}

export const cursorField = string()
  .matches(/^(\d{1,16}(\.\d{1,16}){2})?$/, 'That is no cursor from this server')
  .nullable()
  .default(null);

export const upToDateAt = (revision: number): Cursor => ({
  position: revision,
  caughtUpAt: revision,
  heardOf: revision,
});

export const writeCursor = ({position, caughtUpAt, heardOf}: Cursor): string =>
  `${position}.${caughtUpAt}.${heardOf}`;

export function readCursor(text: string | null): Cursor {
  const [position = 0, caughtUpAt = 0, heardOf = 0] =
    text?.split('.').map(Number) ?? [];
  return {position, caughtUpAt, heardOf};
}

/** What the device has heard of and this database has not, since it was restored from a backup. */
export async function lostRevisions(
  db: Db,
  ownerId: string,
  {heardOf}: Cursor,
): Promise<LostRevisions | undefined> {
  const after = await lastKeptUpTo(db, ownerId, heardOf);
  return after < heardOf ? {after, upTo: heardOf} : undefined;
}
