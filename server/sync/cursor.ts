import {string} from 'yup';

export interface Cursor {
  /** The device has every revision up to this one. */
  position: number;
  /** Where it last had everything. A workout made later may still be new to it. */
  caughtUpAt: number;
}

export const cursorField = string()
  .matches(/^(\d{1,10}\.\d{1,10})?$/, 'That is no cursor from this server')
  .nullable()
  .default(null);

export const writeCursor = (position: number, caughtUpAt = position): string =>
  `${position}.${caughtUpAt}`;

/** A cursor ahead of the counter, as after a restore from backup, starts over. */
export function readCursor(text: string | null, lastRevision: number): Cursor {
  const [position = 0, caughtUpAt = 0] = text?.split('.').map(Number) ?? [];
  return position > lastRevision
    ? {position: 0, caughtUpAt: 0}
    : {position, caughtUpAt};
}
