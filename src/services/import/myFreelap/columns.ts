import {parseDistance} from '../../../../domain/format';
import type {DistanceUnit} from '../../../../domain/model';
import {LIMITS} from '../../../../domain/model';
import {ImportRefusal, quoted} from '../problems';
import type {Table} from '../table';
import {cellAt, columnOf} from '../table';

const TIME_HEADINGS = ['time', 'temps', 'zeit', 'tempo', 'tiempo'];
const DISTANCE_HEADINGS = ['dist', 'distance', 'distanz'];
const LEG_HEADING = /^L ?(\d+)[ _–—-]*(.*)$/i;
const UNIT_SPELLINGS: [DistanceUnit, RegExp][] = [
  ['m', /^m$/i],
  ['km', /^km$/i],
  ['yd', /^y(ds?|ards?)?$/i],
  ['mi', /^mi(les?)?$/i],
];

interface LegColumns {
  time: number;
  /** The time since the start, at the leg's end. */
  split: number;
  distanceM: number | null;
}

/** Places in a row. A column that the file lacks is at -1. */
export interface Columns {
  order: number;
  athlete: number;
  time: number;
  distance: number;
  unit: DistanceUnit;
  legs: LegColumns[];
}

export const isMyFreelapHeader = (keys: string[]): boolean =>
  keys.includes('id') &&
  keys.some(key => /^(n$|gap$|l1)/.test(key)) &&
  keys.some(key => TIME_HEADINGS.includes(key));

/** Null where none is set. NaN where it is no distance, or one like 1,000 that reads two ways. */
export function readDistanceM(cell: string, unit: DistanceUnit): number | null {
  const distanceM =
    cell === '-'
      ? null
      : parseDistance(cell.replace(new RegExp(`${unit}$`), ''), unit);
  if (distanceM === null || distanceM === 0) {
    return null;
  }
  return distanceM > 0 && distanceM <= LIMITS.distanceM ? distanceM : NaN;
}

export function findColumns(table: Table): Columns {
  const {header} = table;
  const refusal = (cause: string): ImportRefusal =>
    new ImportRefusal(`Line ${header.line}: ${cause}`);

  const distance = columnOf(table, DISTANCE_HEADINGS);
  const spelling = /\(([^()]*)\)/.exec(cellAt(header, distance))?.[1] ?? 'm';
  const unit = UNIT_SPELLINGS.find(([, pattern]) =>
    pattern.test(spelling),
  )?.[0];
  if (!unit) {
    throw refusal(
      `distances are in ${quoted(spelling)}. Export the workout in metres or yards.`,
    );
  }

  const legs = header.cells
    .flatMap((heading, time) => {
      const [, number, length = ''] = LEG_HEADING.exec(heading) ?? [];
      return number
        ? {
            number: Number(number),
            heading,
            time,
            distanceM: readDistanceM(length, unit),
          }
        : [];
    })
    .sort((a, b) => a.number - b.number);
  if (legs.length > LIMITS.segments) {
    throw refusal(
      `there are ${legs.length} legs, and a course has at most ${LIMITS.segments}.`,
    );
  }
  const wrong = legs.find(
    ({number, distanceM}, index) =>
      number !== index + 1 || Number.isNaN(distanceM),
  );
  if (wrong) {
    throw refusal(
      `the leg ${quoted(wrong.heading)} is unclear. Legs are numbered from 1, with their distance, like “L1 - 20.0”.`,
    );
  }

  return {
    order: columnOf(table, ['n']),
    athlete: columnOf(table, ['id']),
    time: columnOf(table, TIME_HEADINGS),
    distance,
    unit,
    legs: legs.map(({number, time, distanceM}) => ({
      time,
      distanceM,
      split: columnOf(table, [`total${number}`]),
    })),
  };
}
