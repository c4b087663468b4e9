import type {
  Athlete,
  Detection,
  Exercise,
  Sport,
  Team,
  Workout,
} from '../../../domain/model';
import type {Edits} from '../storage/types';
import type {RowProblem} from './problems';

export interface Findings {
  /** One is enough to stop the import. */
  problems: RowProblem[];
  /** What was assumed or left out, in sentences for the user. They stop nothing. */
  notes: string[];
}

/** A record as it will be after the import. */
export type Planned<Value> =
  | {status: 'new' | 'present'; record: Value}
  | {status: 'changed'; record: Value; before: Value};

export interface Plan extends Findings {
  athletes: Planned<Athlete>[];
  teams: Planned<Team>[];
  /** Null for a roster. */
  workout: Planned<Workout> | null;
  /** Of a new workout. */
  detections: Detection[];
  /** The library's exercises over the workout's course: what `exerciseId` may name. */
  fittingExercises: Exercise[];
}

export interface ImportPreview extends Plan {
  /** For one `LocalStore.save`. Null where there is a problem, or nothing to add. */
  edits: Edits | null;
}

/** What a MyFreelap export does not say, and the user may. */
export interface ImportChoices {
  /** Files the workout under one of `fittingExercises`, which then gives the sport. */
  exerciseId?: string | null;
  sport?: Sport;
}
