import type {Edits, RecordsSnapshot} from '../storage/types';
import {planWorkout} from './myFreelap/planWorkout';
import type {ImportFile} from './readImport';
import {planRoster} from './roster/planRoster';
import type {ImportChoices, ImportPreview, Plan, Planned} from './types';

const toSave = <Value>(planned: Planned<Value>[]): Value[] =>
  planned.filter(({status}) => status !== 'present').map(({record}) => record);

function editsOf({athletes, teams, workout, detections}: Plan): Edits | null {
  const edits = {athlete: toSave(athletes), team: toSave(teams)};
  if (workout?.status === 'new') {
    return {
      ...edits,
      workout: [workout.record],
      detections: {[workout.record.id]: detections},
    };
  }
  return edits.athlete.length + edits.team.length > 0 ? edits : null;
}

/**
 * What importing the file would do to these records. Null until they are all loaded: an old
 * workout that seemed to be missing would be saved over, and lose its corrections.
 */
export function previewImport(
  file: ImportFile,
  records: RecordsSnapshot,
  choices: ImportChoices = {},
): ImportPreview | null {
  if (records.loaded !== 'all') {
    return null;
  }
  const plan =
    file.kind === 'roster'
      ? planRoster(file.rows, records)
      : planWorkout(file, records, choices);
  const problems = [...file.problems, ...plan.problems].sort(
    (a, b) => a.line - b.line,
  );
  return {
    ...plan,
    problems,
    notes: [...file.notes, ...plan.notes],
    edits: problems.length > 0 ? null : editsOf(plan),
  };
}
