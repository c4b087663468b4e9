import {formatTime} from '../../../../domain/format';
import {nameField} from '../../../../domain/validation';
import {checked} from '../cells';
import {quoted, RowError} from '../problems';
import type {Row} from '../table';
import {cellAt, nameless} from '../table';
import type {Columns} from './columns';
import {readDistanceM} from './columns';

export const MYFREELAP_RESOLUTION_MS = 10;

// With colons the fraction is required: 1:05 could be hours and minutes.
const TIME =
  /^(?:(?:(\d{1,2}):(?=[0-5]\d:))?(\d{1,3}):(?=[0-5]\d[.,]))?(\d{1,5})(?:[.,](\d{1,3}))?$/;
const LEG_COUNT_OR_UNIT = / ?(\(\d+\)|s)$/;

export interface Run {
  line: number;
  /** MyFreelap's running number. NaN where it is missing. */
  order: number;
  name: string;
  /** Null where MyFreelap recorded no time. */
  timeMs: number | null;
  /** From the start to the end of each leg, the last being `timeMs`. Empty where none is given. */
  splitsMs: number[];
  distanceM: number | null;
}

function readTimeMs(cell: string): number | null {
  const text = cell.replace(LEG_COUNT_OR_UNIT, '');
  if (/^([-–—]*|DN[FS])$/i.test(text)) {
    return null;
  }
  const [, hours = 0, minutes = 0, seconds, fraction = ''] =
    TIME.exec(text) ?? [];
  if (seconds === undefined) {
    throw new RowError(
      `${quoted(cell)} is not a clear time. Write it like 5.63 or 1:05.63.`,
    );
  }
  const wholeSeconds =
    (Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds);
  return wholeSeconds * 1000 + Number(fraction.padEnd(3, '0')) || null;
}

const shown = (timeMs: number): string =>
  formatTime(timeMs, 'ss.hh', MYFREELAP_RESOLUTION_MS);

/** Each leg was rounded by itself, so the file's own totals are nearer the truth than their sum. */
function readSplitsMs(row: Row, {legs}: Columns, timeMs: number): number[] {
  const given = legs.flatMap(({time, split}) => {
    const legMs = readTimeMs(cellAt(row, time));
    return legMs === null
      ? []
      : {legMs, totalMs: readTimeMs(cellAt(row, split))};
  });
  let sumMs = 0;
  let lastMs = 0;
  return given.map(({legMs, totalMs}, index) => {
    sumMs += legMs;
    const splitMs = index === given.length - 1 ? timeMs : (totalMs ?? sumMs);
    if (
      Math.abs(splitMs - sumMs) > (index + 1) * MYFREELAP_RESOLUTION_MS ||
      splitMs <= lastMs
    ) {
      throw new RowError(
        `The legs add up to ${shown(sumMs)} s, but the row says ${shown(splitMs)} s. Mend the row, or export the workout again.`,
      );
    }
    lastMs = splitMs;
    return splitMs;
  });
}

export function readRun(row: Row, columns: Columns): Run {
  const name = cellAt(row, columns.athlete);
  if (!name) {
    throw nameless(row, 'ID');
  }
  const distance = cellAt(row, columns.distance);
  const distanceM = readDistanceM(distance, columns.unit);
  if (Number.isNaN(distanceM)) {
    throw new RowError(
      `${quoted(distance)} is not a clear distance. Write it like 40 or 1500.`,
    );
  }
  const timeMs = readTimeMs(cellAt(row, columns.time));
  return {
    line: row.line,
    order: Number(cellAt(row, columns.order) || NaN),
    name: checked('ID', name, nameField),
    timeMs,
    splitsMs: timeMs === null ? [] : readSplitsMs(row, columns, timeMs),
    distanceM,
  };
}
