import {array, number, object, string} from 'yup';
import type {ObjectSchema} from 'yup';
import {formatCount} from '../format/count';
import type {Exercise, ExercisePlan, Segment, TimingMode} from '../model';
import {LIMITS, METRICS, RANKINGS, SPORTS, TIMING_MODES} from '../model';
import {isClosed, stopsOf, transmitterCount} from '../timing/course';
import {allDiffer, idField, nameField, wholeNumberField} from './fields';

export const transmitterField = wholeNumberField(0, LIMITS.transmitterId);

const segmentSchema: ObjectSchema<Segment> = object({
  fromTx: transmitterField,
  toTx: transmitterField,
  distanceM: number()
    .typeError('Enter a number, like 1500 or 2.5')
    .moreThan(0, 'Enter a distance above 0')
    .max(LIMITS.distanceM, `Enter at most ${formatCount(LIMITS.distanceM)} m`)
    .nullable()
    .defined(),
});

function courseProblem(segments: readonly Segment[]): string | null {
  const stops = stopsOf(segments);
  if (segments.some(({fromTx}, index) => !Object.is(fromTx, stops[index]))) {
    return 'Each segment starts where the last one ended';
  }
  return allDiffer(isClosed(segments) ? stops.slice(1) : stops)
    ? null
    : 'Use each transmitter once; only the start may also be the finish';
}

function modeProblem(
  mode: TimingMode,
  segments: readonly Segment[],
): string | null {
  if (mode === 'lap' && !isClosed(segments)) {
    return 'Lap mode needs a course that ends where it starts';
  }
  if (mode === 'intermediate' && transmitterCount(segments) < 2) {
    return 'Intermediate mode needs two different transmitters';
  }
  return null;
}

// A field's own tests run before its items have been checked.
const isSegmentList = (value: unknown): value is Segment[] =>
  Array.isArray(value) &&
  value.every(item => typeof item === 'object' && item !== null);

export const exercisePlanSchema: ObjectSchema<ExercisePlan> = object({
  name: nameField,
  sport: string().required('Choose a sport').oneOf(SPORTS, 'Choose a sport'),
  mode: string()
    .required('Choose a timing mode')
    .oneOf(TIMING_MODES, 'Choose a timing mode')
    .test('fits-course', (mode, {parent, createError}) => {
      const message =
        isSegmentList(parent.segments) && modeProblem(mode, parent.segments);
      return message ? createError({message}) : true;
    }),
  segments: array(segmentSchema.required())
    .required()
    .max(LIMITS.segments, `A course has at most ${LIMITS.segments} segments`)
    .test('course', (segments, {createError}) => {
      const message = isSegmentList(segments) && courseProblem(segments);
      return message ? createError({message}) : true;
    }),
  metrics: array(string().required().oneOf(METRICS))
    .required()
    .min(1, 'Show at least one figure')
    .test('unique', 'A figure is listed twice', allDiffer),
  rankBy: string().required().oneOf(RANKINGS),
  lapsPerRun: wholeNumberField(1, LIMITS.lapsPerRun).nullable(),
  restAfterS: wholeNumberField(1, LIMITS.restAfterS).nullable(),
});

export const exerciseSchema: ObjectSchema<Exercise> = exercisePlanSchema.shape({
  id: idField,
});
