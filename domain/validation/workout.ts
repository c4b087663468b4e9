import {array, boolean, lazy, mixed, number, object, string} from 'yup';
import type {ISchema, ObjectSchema, StringSchema} from 'yup';
import {formatCount} from '../format/count';
import type {
  AthleteSummary,
  Correction,
  PassRef,
  RosterEntry,
  Workout,
} from '../model';
import {LIMITS} from '../model';
import {exercisePlanSchema} from './exercise';
import {
  chipIdField,
  idField,
  maxHrField,
  nameField,
  noteField,
  UUID,
  wholeNumberField,
} from './fields';

/** The range of a JavaScript date. */
const FURTHEST_DATE_MS = 8.64e15;
const COARSEST_RESOLUTION_MS = 60_000;

const atMost = (limit: number, things: string): [number, string] => [
  limit,
  `A workout has at most ${formatCount(limit)} ${things}`,
];

const countField = number().integer().min(0).required();
const dateField = wholeNumberField(-FURTHEST_DATE_MS, FURTHEST_DATE_MS);
const chipId = chipIdField.required('A chip id is missing');

const pass: ObjectSchema<PassRef> = object({
  epoch: countField,
  chipId,
  seq: countField,
});

const kind = <Kind extends string>(name: Kind): StringSchema<Kind> =>
  string<Kind>().defined().oneOf([name], 'A correction is of an unknown kind');

const CORRECTIONS: Record<Correction['kind'], ISchema<Correction>> = {
  excludeLap: object({kind: kind('excludeLap'), pass}),
  excludeRun: object({kind: kind('excludeRun'), pass}),
  giveRun: object({kind: kind('giveRun'), pass, athleteId: idField}),
  assignChip: object({
    kind: kind('assignChip'),
    chipId,
    athleteId: idField,
    isKept: boolean(),
  }),
  handOver: object({kind: kind('handOver'), pass, athleteId: idField}),
  hideChip: object({kind: kind('hideChip'), chipId}),
};
const correctionsByKind = new Map(Object.entries(CORRECTIONS));
const correctionSchema = lazy(
  value => correctionsByKind.get(value?.kind) ?? CORRECTIONS.hideChip,
);

const rosterEntrySchema: ObjectSchema<RosterEntry> = object({
  athleteId: idField,
  name: nameField,
  chipId: chipIdField,
  maxHr: maxHrField,
  viaCorrection: boolean(),
});

// A schema takes microseconds a field, and rosters and summaries are most of a season's fields.
// So an athlete whom many workouts share is checked once, and a summary's line in one step.
const soundEntries = new WeakSet<RosterEntry>();
const exactEntry = rosterEntrySchema.required().noUnknown().strict();
const soundEntry = mixed<RosterEntry>().defined();
const rosterEntry = lazy(entry => {
  if (
    soundEntries.has(entry) ||
    exactEntry.isValidSync(entry, {disableStackTrace: true})
  ) {
    soundEntries.add(entry);
    return soundEntry;
  }
  return rosterEntrySchema;
});

const summaryLine = mixed(
  (line): line is AthleteSummary =>
    Object.keys(line).length === 5 &&
    typeof line.athleteId === 'string' &&
    UUID.test(line.athleteId) &&
    [line.lapCount, line.bestMs, line.slowestMs, line.averageMs].every(
      figure => Number.isFinite(figure) && figure >= 0,
    ),
).defined();

/** A workout that has ended. The end may lie before the start: a phone's clock can be set back. */
export const workoutSchema: ObjectSchema<Workout> = object({
  id: idField,
  title: nameField,
  note: noteField,
  exerciseId: idField.nullable(),
  exercise: exercisePlanSchema,
  teamId: idField.nullable(),
  teamName: nameField.nullable(),
  roster: array(rosterEntry)
    .required()
    .max(...atMost(LIMITS.rosterSize, 'athletes')),
  startedAt: dateField,
  endedAt: dateField,
  localDate: string()
    .required()
    .matches(/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/),
  localTime: string()
    .required()
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/),
  resolutionMs: wholeNumberField(1, COARSEST_RESOLUTION_MS),
  corrections: array(correctionSchema)
    .required()
    .max(...atMost(LIMITS.corrections, 'corrections')),
  detectionCount: countField.max(...atMost(LIMITS.detections, 'detections')),
  summary: array(summaryLine)
    .required()
    .max(...atMost(LIMITS.rosterSize, 'athletes')),
});
