import {formatDistance, parseDistance} from './format';
import type {DistanceUnit, Segment} from './model';
import {LIMITS} from './model';
import {isClosed, lapDistanceM, stopsOf} from './timing/course';

/** A segment in the editor. One that has no `edit` still has the distance that it came with. */
export interface SegmentDraft extends Segment {
  edit?: {typed: string; beforeM: number | null};
}

type Course = readonly SegmentDraft[];

const leg = (
  fromTx: number,
  toTx: number,
  distanceM: number | null = null,
): Segment => ({fromTx, toTx, distanceM});

const startOf = (course: Course): number => course[0]?.fromTx ?? 1;
const finishOf = (course: Course): number => course.at(-1)?.toTx ?? 1;

/** One segment in place of these, as long as they were together. */
const joined = (course: Course): Segment =>
  leg(startOf(course), finishOf(course), lapDistanceM(course));

/** A course without segments is drawn, and edited, as one lap. */
export const drawnCourse = (course: Course): Course =>
  course.length > 0 ? course : [joined(course)];

export const isFull = (course: Course): boolean =>
  course.length >= LIMITS.segments;

function freeNumber(course: Course): number {
  const used = stopsOf(course);
  let number = Math.max(...used);
  while (used.includes(number)) {
    number = (number % LIMITS.transmitterId) + 1;
  }
  return number;
}

export const typedDistance = (
  {edit, distanceM}: SegmentDraft,
  unit: DistanceUnit,
): string => edit?.typed ?? formatDistance(distanceM, unit);

/** Typing back what was shown restores the exact distance, which the shown one may only round. */
export function withTypedDistance(
  {fromTx, toTx, distanceM, edit}: SegmentDraft,
  typed: string,
  unit: DistanceUnit,
): SegmentDraft {
  const beforeM = edit ? edit.beforeM : distanceM;
  return typed === formatDistance(beforeM, unit)
    ? leg(fromTx, toTx, beforeM)
    : {
        ...leg(fromTx, toTx, parseDistance(typed, unit)),
        edit: {typed, beforeM},
      };
}

/** After the finish; on a loop, into its last segment, whose two parts are yet to be measured. */
export function withTransmitterAdded(course: Course): SegmentDraft[] {
  const added = freeNumber(course);
  return isClosed(course)
    ? [
        ...course.slice(0, -1),
        leg(startOf(course.slice(-1)), added),
        leg(added, startOf(course)),
      ]
    : [...course, leg(finishOf(course), added)];
}

/** For a course of two transmitters or more. The one that is left of two times laps. */
export function withoutTransmitter(
  course: Course,
  number: number,
): SegmentDraft[] {
  const onwards = course.find(({fromTx}) => fromTx === number);
  const rest = course
    .filter(segment => segment !== onwards)
    .flatMap(segment => {
      if (segment.toTx !== number) {
        return segment;
      }
      return onwards ? joined([segment, onwards]) : [];
    });
  const other = onwards ? finishOf(course) : startOf(course);
  return rest.length > 0 ? rest : [leg(other, other)];
}

/** Where the number is taken, the two transmitters change places. */
export function renumbered(
  course: Course,
  from: number,
  to: number,
): SegmentDraft[] {
  const swapped = {[from]: to, [to]: from};
  return course.map(segment => ({
    ...segment,
    fromTx: swapped[segment.fromTx] ?? segment.fromTx,
    toTx: swapped[segment.toTx] ?? segment.toTx,
  }));
}

export const closed = (course: Course): SegmentDraft[] => [
  ...course,
  leg(finishOf(course), startOf(course)),
];

/** A lap on one transmitter keeps its distance, and gains a finish. */
export const opened = (course: Course): SegmentDraft[] =>
  course.length > 1
    ? course.slice(0, -1)
    : course.map(lap => ({...lap, toTx: freeNumber(course)}));
